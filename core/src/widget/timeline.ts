import { DAY_MS } from '../time/calendar';
import { unfinishedByNearness } from '../time/countdown';
import { type DateFormats, dateFormats } from '../time/formats';
import { type Timed, withMoments } from '../time/moments';
import { noTripEntry, stretchEntries, type WidgetTrip } from './entries';
import { WIDGET_FILE_VERSION, type WidgetEntry, type WidgetTimeline } from './file';

export type { WidgetTrip };

/** Three years from any hour of any day. */
const DAYS_COVERED = 3 * 366;

/** Intl is slow on a phone, and a timeline repeats few dates many times. */
function remembering(formats: DateFormats): DateFormats {
  const remember = (format: (value: string) => string): typeof format => {
    const known: Record<string, string> = {};
    return value => (known[value] ??= format(value));
  };
  const { day, date, time } = formats;
  return { ...formats, day: remember(day), date: remember(date), time: remember(time) };
}

/** Gives the unfinished trips, nearest first, for instants that only go forward. */
function nearnessWalk(trips: Timed<WidgetTrip>[]): (at: number) => Timed<WidgetTrip>[] {
  const waiting = [...trips].sort((a, b) => a.departureMs - b.departureMs);
  let underway: Timed<WidgetTrip>[] = [];
  return at => {
    const ahead = waiting.findIndex(trip => at < trip.departureMs);
    const departed = waiting.splice(0, ahead < 0 ? waiting.length : ahead);
    underway = [...underway, ...departed].filter(trip => at < trip.returnMs);
    return unfinishedByNearness([...underway, ...waiting.slice(0, 2)], at);
  };
}

/**
 * Everything the widget will show for three years, as finished texts. The same trips give the same
 * timeline from one midnight to the next, so the app rarely has to rewrite the file.
 */
export function widgetTimeline(
  trips: readonly WidgetTrip[],
  nowMs: number,
  formats: DateFormats = dateFormats('en-GB'),
): WidgetTimeline {
  const timed = trips.map(withMoments);
  const moments = [...new Set(timed.flatMap(trip => [trip.departureMs, trip.returnMs]))].sort(
    (a, b) => a - b,
  );
  const horizon = (Math.floor(nowMs / DAY_MS) + DAYS_COVERED) * DAY_MS;
  const lastPassed = moments.filter(at => at <= nowMs).at(-1) ?? 0;
  const starts = [lastPassed, ...moments.filter(at => nowMs < at && at < horizon)];
  const nearestAt = nearnessWalk(timed);
  const words = remembering(formats);

  const entries = starts.flatMap((start, index): WidgetEntry[] => {
    const [trip, following] = nearestAt(index === 0 ? nowMs : start);
    if (!trip) {
      return [noTripEntry(start)];
    }
    // Two days back reaches the midnight at which today's entry began.
    const fromMs = Math.max(start, nowMs - 2 * DAY_MS);
    return stretchEntries({ trip, following, fromMs, toMs: starts[index + 1] ?? horizon }, words);
  });

  return {
    version: WIDGET_FILE_VERSION,
    validUntil: entries.at(-1)?.phase === 'none' ? null : horizon,
    entries: entries.filter((_, index) => (entries[index + 1]?.at ?? Infinity) > nowMs),
  };
}
