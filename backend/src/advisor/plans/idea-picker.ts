import type { DayPart } from '@countdown/core';
import { BEACH_THEME, type Idea, suitableIdeas } from './ideas';
import type { Pace } from './pace';
import type { PlanDay } from './plan-day';
import { highestScoring, type Random } from './random';
import { isCold, isHot, type Season } from './season';

/** After this many days, an idea is as good as new. */
const FRESH_DAYS = 30;
/** Nobody on a beach holiday minds going back. */
const BEACH_FRESH_DAYS = 6;
const TOO_SOON_DAYS = 2;
const CHANCE = 10;
const PREFERENCE = 4;
const UNWANTED = 100;

export interface IdeaSlot {
  day: PlanDay;
  part: DayPart;
  /** The day is tiring enough already. */
  easy: boolean;
  /** The day's other ideas. */
  beside: readonly Idea[];
}

/** Hands out general ideas, leaving as long as it can before one comes round again. */
export class IdeaPicker {
  private readonly daysUsed = new Map<string, number[]>();
  private readonly pools = new Map<string, Idea[]>();

  constructor(
    private readonly pace: Pace,
    private readonly random: Random,
  ) {}

  markUsed(title: string, dayIndex: number): void {
    this.daysUsed.set(title, [...(this.daysUsed.get(title) ?? []), dayIndex]);
  }

  pick(slot: IdeaSlot): Idea {
    const { day, part } = slot;
    const pool = this.pool(day.season, part);
    const candidates = day.checkedOut ? pool.filter(idea => !idea.atBase) : pool;
    const idea = highestScoring(candidates, candidate => this.score(candidate, slot));
    if (!idea) {
      throw new Error(`ideas.json has no ${part} idea for age ${this.pace.youngest}`);
    }
    this.markUsed(idea.title, day.index);
    return idea;
  }

  private pool(season: Season, part: DayPart): Idea[] {
    const key = `${season.month} ${part}`;
    let pool = this.pools.get(key);
    if (!pool) {
      const kinds = this.kindsFor(part);
      // In the heat, an afternoon outdoors needs the sea.
      const tooHot = (idea: Idea): boolean =>
        part === 'afternoon' && isHot(season) && !idea.indoors && idea.theme !== BEACH_THEME;
      pool = suitableIdeas(this.pace.youngest, season).filter(
        idea => idea.parts.includes(part) && kinds.includes(idea.kind) && !tooHot(idea),
      );
      this.pools.set(key, pool);
    }
    return pool;
  }

  private kindsFor(part: DayPart): Idea['kind'][] {
    if (part === 'afternoon' && this.pace.afternoonBreak) {
      return ['rest'];
    }
    return part === 'evening' && this.pace.earlyEvenings ? ['early'] : ['outing', 'easy'];
  }

  private score(idea: Idea, { day, part, easy, beside }: IdeaSlot): number {
    const beach = idea.theme === BEACH_THEME;
    const freshAfter = beach ? BEACH_FRESH_DAYS : FRESH_DAYS;
    let gap = freshAfter;
    for (const used of this.daysUsed.get(idea.title) ?? []) {
      gap = Math.min(gap, Math.abs(day.index - used));
    }
    const { season, oldTitles } = day;
    const shelter = season.wet || isCold(season);
    const preferences =
      Number(beach) * 2 +
      Number(idea.indoors === shelter) / 2 +
      Number(!easy && part === 'morning' && idea.kind === 'outing') * 2;
    const objections =
      Number(easy && idea.kind === 'outing') +
      Number(beside.some(other => other.theme === idea.theme)) +
      Number(gap <= TOO_SOON_DAYS) +
      Number(oldTitles[part]?.endsWith(idea.title) ?? false) * 4;
    return (
      (gap / freshAfter) * FRESH_DAYS +
      preferences * PREFERENCE +
      this.random() * CHANCE -
      objections * UNWANTED
    );
  }
}
