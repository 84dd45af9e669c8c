import { ADULT_AGE, type DayPart } from '@countdown/core';
import type { Sight } from '../../guide/destination-schema';
import { inSeason, suitsAge } from '../../guide/destinations';
import type { Pace } from './pace';
import type { PlanDay } from './plan-day';
import { highestScoring, type Random } from './random';
import { isHot, isScorching } from './season';

export type DaySights = Partial<Record<DayPart, Sight>>;

/** These are counted in places on the guide's list, where the best known come first. */
const CHANCE = 4;
const MADE_FOR_THEIR_AGE = 4;
const HAS_NEIGHBOUR = 2;
const BEST_KNOWN = 4;
const TEENAGE_INTEREST_FROM = 10;
/** In the bathing season, one full day in this many is left free of sights. */
const BEACH_DAY_EVERY = 4;

/** Shares a destination's sights out over the days, one area a day and none twice. */
export class SightPicker {
  /** The sights not yet used, with how much this group would want each. */
  private readonly appeal = new Map<Sight, number>();
  /** How many sights the days so far could have had without starving the later ones. */
  private credit = 0;
  private wholeDayRun = 0;

  constructor(
    sights: readonly Sight[],
    private readonly pace: Pace,
    random: Random,
  ) {
    const { youngest } = pace;
    sights.forEach((sight, rank) => {
      const forThem =
        youngest < ADULT_AGE &&
        (sight.maxAge !== undefined || sight.minAge >= TEENAGE_INTEREST_FROM);
      const tooLate = pace.earlyEvenings && sight.parts.every(part => part === 'evening');
      if (suitsAge(sight, youngest) && !tooLate) {
        const bonus = Number(forThem) * MADE_FOR_THEIR_AGE + Number(rank === 0) * BEST_KNOWN;
        this.appeal.set(sight, bonus + random() * CHANCE - rank);
      }
    });
  }

  /** Full days choose first, so that the best sights are not squeezed in beside a journey. */
  share(days: readonly PlanDay[]): Map<PlanDay, DaySights> {
    const full = days.filter(day => !day.light);
    const chosen = new Map<PlanDay, DaySights>();
    const forLightDays = Number(days.some(day => day.checkedOut && day.open.length > 0));
    full.forEach((day, position) => {
      const inHand = [...this.appeal.keys()].filter(sight => inSeason(sight, day.season.month));
      this.credit += (inHand.length - this.credit) / (full.length - position + forLightDays);
      const beachDay = day.season.beach && (position + 1) % BEACH_DAY_EVERY === 0;
      const due = Math.min(this.pace.sightsPerDay, Math.ceil(this.credit));
      const sights = this.fill(day, beachDay ? 0 : due);
      this.credit -= Object.keys(sights).length;
      this.wholeDayRun = sights.morning?.wholeDay ? this.wholeDayRun + 1 : 0;
      chosen.set(day, sights);
    });
    for (const day of days.filter(({ light }) => light)) {
      chosen.set(day, this.fill(day, day.lightSights));
    }
    return chosen;
  }

  private fill(day: PlanDay, limit: number): DaySights {
    const most = Math.min(
      limit,
      (day.light ? day.lightSights : this.pace.sightsPerDay) - day.keptSights.length,
    );
    const usable = [...this.appeal.keys()].filter(sight => this.partsFor(sight, day).length > 0);
    const hasNeighbour = (sight: Sight): boolean =>
      most > 1 && usable.some(other => other !== sight && other.area === sight.area);
    const score = (sight: Sight): number =>
      this.appeal.get(sight)! + Number(hasNeighbour(sight)) * HAS_NEIGHBOUR;

    const main = most > 0 ? highestScoring(usable, score) : undefined;
    if (!main) {
      return {};
    }
    const group = [main];
    let sights = this.arrange(group, day)!;
    const neighbours = usable
      .filter(sight => sight !== main && sight.area === main.area)
      .filter(sight => !sight.wholeDay && !main.wholeDay)
      .sort((a, b) => this.appeal.get(b)! - this.appeal.get(a)!);
    for (const neighbour of neighbours) {
      const together = group.length < most && this.arrange([...group, neighbour], day);
      if (together) {
        group.push(neighbour);
        sights = together;
      }
    }
    group.forEach(sight => this.appeal.delete(sight));
    return sights;
  }

  /** Gives each sight a part of the day to itself, or null if they cannot all have one. */
  private arrange(group: readonly Sight[], day: PlanDay, placed: DaySights = {}): DaySights | null {
    // In the heat, whatever is outdoors has first claim on the morning.
    const sight = (isHot(day.season) && group.find(({ indoors }) => !indoors)) || group[0];
    if (!sight) {
      return placed;
    }
    const others = group.filter(other => other !== sight);
    for (const part of this.partsFor(sight, day)) {
      const all = !placed[part] && this.arrange(others, day, { ...placed, [part]: sight });
      if (all) {
        return all;
      }
    }
    return null;
  }

  private partsFor(sight: Sight, day: PlanDay): DayPart[] {
    if (!inSeason(sight, day.season.month) || sight.closedOn.includes(day.weekday)) {
      return [];
    }
    if (day.keptSights.some(kept => kept.wholeDay || sight.wholeDay || kept.area !== sight.area)) {
      return [];
    }
    const hasRoom =
      !day.light && day.open.includes('afternoon') && this.wholeDayRun < this.pace.wholeDaysInARow;
    if ((sight.wholeDay && !hasRoom) || (sight.farOut && day.light)) {
      return [];
    }
    return sight.parts.filter(
      part =>
        day.open.includes(part) &&
        !day.oldTitles[part]?.includes(sight.name) &&
        !(part === 'evening' && this.pace.earlyEvenings) &&
        !(part === 'afternoon' && !sight.indoors && isScorching(day.season)),
    );
  }
}
