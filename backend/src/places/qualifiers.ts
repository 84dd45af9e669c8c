import { distanceKm } from '../guide/distance';
import type { Gazetteer } from './gazetteer';
import type { Span } from './key-table';
import { MIN_LETTERS_FOR_TYPO, PENALTY } from './penalties';
import { withoutKindWords } from './words';

/** The penalty for taking some words to say where a place is: Infinity if it is not there. */
export type Qualifier = (row: number) => number;

const NEIGHBOUR_KM = 120;
const MIN_NEIGHBOUR_WEIGHT = 5;

/** Reads the words beside a name: "maine", "me", "florida usa", "lanzarote". */
export class QualifierReader {
  private readonly known = new Map<string, Qualifier | null>();

  constructor(private readonly gazetteer: Gazetteer) {}

  /** Null if the words name nowhere. Only the end of the text can be `unfinished`. */
  read(words: readonly string[], unfinished: boolean): Qualifier | null {
    const id = `${words.join(' ')}|${unfinished}`;
    if (!this.known.has(id)) {
      this.known.set(id, this.readEveryWay(words, unfinished));
    }
    return this.known.get(id) ?? null;
  }

  private readEveryWay(words: readonly string[], unfinished: boolean): Qualifier | null {
    const whole = this.readOne(words, unfinished);
    const ways = whole ? [whole] : [];
    for (let cut = 1; cut < words.length; cut++) {
      const outer = this.read(words.slice(cut), unfinished);
      const inner = outer && this.read(words.slice(0, cut), false);
      if (outer && inner) {
        ways.push(row => inner(row) + outer(row));
      }
    }
    return ways.length > 0 ? row => Math.min(...ways.map(way => way(row))) : null;
  }

  private readOne(words: readonly string[], unfinished: boolean): Qualifier | null {
    const text = words.join('');
    const areas = this.areasNamed(text, withoutKindWords(words).join(''), unfinished);
    const neighbours = this.neighboursNamed(text);
    if (areas.size === 0 && neighbours.length === 0) {
      return null;
    }
    const { gazetteer } = this;
    return row => {
      const setting = gazetteer.setting(row);
      const isNear = neighbours.some(
        other =>
          // Rows are in order of weight, and the better known place is the one that locates.
          other < row &&
          gazetteer.setting(other).countryCode === setting.countryCode &&
          distanceKm(gazetteer.point(row), gazetteer.point(other)) <= NEIGHBOUR_KM,
      );
      return setting.areas.reduce(
        (least, area) => Math.min(least, areas.get(area) ?? Infinity),
        isNear ? PENALTY.neighbour : Infinity,
      );
    };
  }

  /** Area numbers with their penalties. */
  private areasNamed(text: string, bareText: string, unfinished: boolean): Map<number, number> {
    const keys = this.gazetteer.areaKeys;
    const areas = new Map<number, number>();
    const add = ({ from, to }: Span, penalty: number): void => {
      for (let key = from; key < to; key++) {
        areas.set(keys.row(key), Math.min(penalty, areas.get(keys.row(key)) ?? Infinity));
      }
    };
    const match = keys.find(text) ?? (bareText ? keys.find(bareText) : null);
    if (match) {
      add({ from: match.from, to: match.wholeTo }, PENALTY.area);
      if (unfinished) {
        add(match, PENALTY.unfinishedArea);
      }
    }
    if (areas.size === 0 && text.length >= MIN_LETTERS_FOR_TYPO) {
      for (const { from, wholeTo } of keys.findWithTypo(text)) {
        add({ from, to: wholeTo }, PENALTY.areaTypo);
      }
    }
    return areas;
  }

  private neighboursNamed(text: string): number[] {
    const keys = this.gazetteer.placeKeys;
    const { from, wholeTo } = keys.find(text) ?? { from: 0, wholeTo: 0 };
    const rows: number[] = [];
    for (let key = from; key < wholeTo; key++) {
      if (keys.weight(key) >= MIN_NEIGHBOUR_WEIGHT) {
        rows.push(keys.row(key));
      }
    }
    return rows;
  }
}
