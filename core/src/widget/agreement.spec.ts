import fc from 'fast-check';
import { anyTrips } from '../../test/widget-trips';
import {
  DAY_MS,
  nearestTrip,
  phaseAt,
  sleepsLeft,
  targetAt,
  unfinishedByNearness,
  widgetEntryAt,
  widgetTimeline,
  withMoments,
} from '..';

const START = Date.parse('2027-02-15T00:00Z');

it.each([
  ['crowded into two months', 60, 150],
  ['spread past the end of the timeline', 1500, 8],
])('widget and app agree at both ends of every entry, for trips %s', (_, spreadDays, numRuns) => {
  const anyNow = fc.integer({ min: START, max: START + 70 * DAY_MS });
  fc.assert(
    fc.property(anyTrips(spreadDays), anyNow, (trips, now) => {
      const timed = trips.map(withMoments);
      const timeline = widgetTimeline(trips, now);
      const { entries, validUntil } = timeline;
      const inApp = (at: number) => {
        const trip = nearestTrip(timed, at);
        const following = unfinishedByNearness(timed, at)[1]?.name;
        return trip
          ? [trip.id, phaseAt(trip, at), sleepsLeft(trip, at), targetAt(trip, at), following]
          : [null, 'none', null, null, undefined];
      };
      const onWidget = (at: number) => {
        const entry = widgetEntryAt(timeline, at);
        const following = entry?.following.match(/Trip \d/)?.[0];
        return [entry?.tripId, entry?.phase, entry?.days, entry?.targetAt, following];
      };
      const starts = entries.map(entry => entry.at);
      const instants = [
        now,
        ...starts.slice(1).flatMap(at => [at - 1, at]),
        (validUntil ?? now + 9000 * DAY_MS) - 1,
      ];

      expect(starts).toEqual([...new Set(starts)].sort((a, b) => a - b));
      expect(starts.filter(at => at <= now)).toHaveLength(1);
      expect(instants.map(onWidget)).toEqual(instants.map(inApp));
    }),
    { seed: 5, numRuns },
  );
});
