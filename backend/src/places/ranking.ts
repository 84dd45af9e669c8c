import type { Gazetteer } from './gazetteer';
import type { Match, Span } from './key-table';
import { MIN_LETTERS_FOR_TYPO, PENALTY } from './penalties';
import type { Reading } from './readings';
import { type Candidate, Shortlist } from './shortlist';
import { withoutKindWords } from './words';

const COMPASS_WORD = /^(central|(north|south|east|west)(ern)?)$/;
const RESULTS = 8;
/** A guess is listed only if it scores nearly as well as the best match. */
const GUESS_MARGIN = 2;
const TOP_WEIGHT = 8.5;
/** Among unknown words, only a well-known name or a long one is more than chance. */
const WELL_KNOWN_WEIGHT = 5.2;
const LONG_NAME_LETTERS = 9;

/** Scores places against readings of one query. Each method takes a further liberty. */
export class Ranking {
  private readonly shortlist = new Shortlist(RESULTS);

  constructor(private readonly gazetteer: Gazetteer) {}

  get candidates(): readonly Candidate[] {
    return this.shortlist.candidates;
  }

  addExact(reading: Reading): void {
    this.addWhole(this.find(reading.name), reading, 0, -Infinity);
  }

  addUnfinished(reading: Reading): void {
    const match = this.find(reading.name);
    if (match) {
      this.add(match, reading, PENALTY.unfinished, reading.where ? this.guessBar : -Infinity);
    }
  }

  addWithoutKindWords(reading: Reading): void {
    const bare = withoutKindWords(reading.name).filter(word => !COMPASS_WORD.test(word));
    if (bare.length > 0 && bare.length < reading.name.length) {
      this.addWhole(this.find(bare), reading, PENALTY.kindWords, this.guessBar);
    }
  }

  addWithTypo(reading: Reading): void {
    const text = reading.name.join('');
    const bestPossible = TOP_WEIGHT - reading.penalty - PENALTY.typo;
    if (text.length < MIN_LETTERS_FOR_TYPO || bestPossible < this.guessBar) {
      return;
    }
    for (const match of this.gazetteer.placeKeys.findWithTypo(text)) {
      this.addWhole(match, reading, PENALTY.typo, this.guessBar);
      if (!reading.where && text.length > MIN_LETTERS_FOR_TYPO) {
        this.add(match, reading, PENALTY.unfinishedTypo, this.guessBar);
      }
    }
  }

  /** Finds a place among other words, such as a hotel's name. */
  addAmongUnknownWords(reading: Reading): void {
    const { name } = reading;
    for (let from = 0; from < name.length; from++) {
      for (let to = from + 1; to <= name.length; to++) {
        const run = name.slice(from, to);
        const unknown = name.length - run.length;
        const letters = withoutKindWords(run).join('').length;
        if (unknown > 0 && letters >= MIN_LETTERS_FOR_TYPO) {
          const penalty = PENALTY.unknownWords + unknown;
          const minWeight = letters >= LONG_NAME_LETTERS ? 0 : WELL_KNOWN_WEIGHT;
          const bar = Math.max(this.guessBar, minWeight - penalty - reading.penalty);
          this.addWhole(this.find(run), reading, penalty, bar);
        }
      }
    }
  }

  private get guessBar(): number {
    return this.shortlist.best - GUESS_MARGIN;
  }

  private find(words: readonly string[]): Match | null {
    return this.gazetteer.placeKeys.find(words.join(''));
  }

  private addWhole(match: Match | null, reading: Reading, penalty: number, bar: number): void {
    if (match) {
      this.add({ from: match.from, to: match.wholeTo }, reading, penalty, bar);
    }
  }

  private add({ from, to }: Span, reading: Reading, penalty: number, lowest: number): void {
    const keys = this.gazetteer.placeKeys;
    let bar = Math.max(lowest, this.shortlist.bar);
    for (let key = from; key < to; key++) {
      const unqualified = keys.weight(key) - reading.penalty - penalty;
      if (unqualified <= bar) {
        continue;
      }
      const score = unqualified - (reading.where?.(keys.row(key)) ?? 0);
      if (score > bar) {
        this.shortlist.offer(keys.row(key), score);
        bar = Math.max(lowest, this.shortlist.bar);
      }
    }
  }
}
