import { addDays, DAY_PARTS, LIMITS, slotTextSchema, tripDates } from '@countdown/core';
import fc from 'fast-check';
import { typicalClimate } from '../../guide/climate';
import { WEEKDAYS } from '../../guide/destination-schema';
import { DESTINATIONS } from '../../guide/destinations';
import { builtInPlan } from './built-in-plan';
import { ideasFile } from './ideas';

const ELSEWHERE = [
  { name: 'Tromsø', countryCode: 'NO', latitude: 69.65, longitude: 18.96 },
  { name: 'Luxor', countryCode: 'EG', latitude: 25.69, longitude: 32.64 },
  { name: 'Winnipeg', countryCode: 'CA', latitude: 49.9, longitude: -97.14 },
  { name: 'x'.repeat(LIMITS.destinationCity), countryCode: 'FR', latitude: null, longitude: null },
];
const ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Calcutta', 'Australia/Sydney'];
const CHILDRENS_WORDS =
  /\b(child(ren)?|kids?|teen\w*|toddlers?|naps?|bedtime|pushchair|playground|toys|pyjamas)\b/i;
const TRAVEL = /^(Set off|Travel to|A quick visit|There and back)/;
const HOMEWARD = /head home|journey home|^(A quick visit|There and back)/i;

const two = number => String(number).padStart(2, '0');
const clock = fc.nat(47).map(half => `${two(half >> 1)}:${half % 2 ? '30' : '00'}`);
const partAt = time => Number(time >= '12:00') + Number(time >= '17:00');

const trips = fc
  .record({
    place: fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...DESTINATIONS) },
      { weight: 1, arbitrary: fc.constantFrom(...ELSEWHERE) },
    ),
    start: fc.nat(364),
    length: fc.integer({ min: 1, max: LIMITS.tripDays }),
    childAges: fc.array(fc.nat(17), { maxLength: 3 }),
    departTime: clock,
    returnTime: clock,
    timeZone: fc.constantFrom(...ZONES),
    homeTimeZone: fc.constantFrom(null, ...ZONES),
    seed: fc.integer(),
  })
  .filter(trip => trip.length > 1 || trip.departTime < trip.returnTime)
  .map(({ place, start, length, childAges, seed, ...times }) => {
    const startDate = addDays('2027-01-01', start);
    const brief = {
      ...times,
      startDate,
      endDate: addDays(startDate, length - 1),
      destinationCity: place.name,
      countryCode: place.countryCode,
      latitude: place.latitude,
      longitude: place.longitude,
      party: { adults: 2, childAges },
    };
    const request = { dates: tripDates(brief), existing: [], seed };
    const plan = builtInPlan(brief, request);
    return { place, brief, request, plan, youngest: Math.min(18, ...childAges) };
  });

const forAllTrips = check => fc.assert(fc.property(trips, check), { seed: 1, numRuns: 250 });

/** Reads the plan back from its text alone. */
const slotsOf = (place, days) =>
  days.flatMap(day =>
    DAY_PARTS.map(part => {
      const named = day[part].title.replace(/^(Nap|Rest), then /, '').toLowerCase();
      return {
        ...day[part],
        date: day.date,
        month: Number(day.date.slice(5, 7)),
        part,
        sight: place.sights?.find(sight => sight.name.toLowerCase() === named),
        idea: ideasFile().ideas.find(idea => idea.title === day[part].title),
      };
    }),
  );
const sightsOf = (place, days) => slotsOf(place, days).flatMap(slot => slot.sight ?? []);
const titlesOf = day => DAY_PARTS.map(part => day[part].title);

it('fills every slot within the limits, the same way for the same seed', () => {
  forAllTrips(({ place, brief, request, plan }) => {
    expect(plan.map(day => day.date)).toEqual(request.dates);
    const invalid = slot => slot.title === '' || !slotTextSchema.safeParse(slot).success;
    expect(slotsOf(place, plan).filter(invalid)).toEqual([]);
    expect(plan.filter(day => new Set(titlesOf(day)).size < 3)).toEqual([]);
    expect(builtInPlan(brief, request)).toEqual(plan);
  });
});

it('uses real sights, one area a day and none twice', () => {
  forAllTrips(({ place, plan }) => {
    const sights = sightsOf(place, plan);
    expect(new Set(sights).size).toBe(sights.length);
    if (place.sights && plan.length >= 7) {
      expect(sights.length).toBeGreaterThanOrEqual(3);
    }
    const mixed = plan.filter(day => {
      const today = sightsOf(place, [day]);
      return today.some(
        sight => sight.area !== today[0].area || (sight.wholeDay && today.length > 1),
      );
    });
    expect(mixed).toEqual([]);
  });
});

it('suits the youngest traveller, the season and the day of the week', () => {
  forAllTrips(({ place, plan, youngest }) => {
    const unsuited = slotsOf(place, plan).filter(({ sight, idea, part, month, date }) => {
      const outing = sight ?? idea;
      const highC = idea?.highC && place.latitude !== null && typicalClimate(place, month)?.highC;
      return (
        outing &&
        (youngest < outing.minAge ||
          youngest > (outing.maxAge ?? 18) ||
          !outing.parts.includes(part) ||
          sight?.months?.includes(month) === false ||
          sight?.closedOn.includes(WEEKDAYS[new Date(date).getUTCDay()]) ||
          (idea?.highC &&
            !(typeof highC === 'number' && highC >= idea.highC[0] && highC <= idea.highC[1])) ||
          (idea && /beach|\bsea\b|sand/i.test(idea.title) && !place.beachMonths?.includes(month)))
      );
    });
    expect(unsuited).toEqual([]);
  });
});

it('keeps the first and last days light and inside the times of the trip', () => {
  forAllTrips(({ place, brief, plan }) => {
    const slots = slotsOf(place, plan);
    const leaving = partAt(brief.departTime);
    const returning = slots.length - 3 + partAt(brief.returnTime);
    const atHome = [...slots.slice(0, leaving), ...slots.slice(returning)];
    expect(atHome.filter(slot => slot.sight || slot.idea)).toEqual([]);
    expect(slots[leaving].notes).toContain(brief.departTime);
    expect(slots[returning].title).toMatch(HOMEWARD);
    expect(slots[returning].notes).toContain(brief.returnTime);
    if (plan.length > 1) {
      expect(slots[leaving].title).toMatch(TRAVEL);
    }
    for (const day of [plan[0], plan.at(-1)]) {
      const sights = sightsOf(place, [day]);
      expect(sights.length).toBeLessThanOrEqual(plan.length > 1 ? 1 : 2);
      expect(sights.filter(sight => sight.wholeDay || sight.farOut)).toEqual([]);
    }
  });
});

it('gives small children rests and early evenings, and adults none of their wording', () => {
  forAllTrips(({ place, plan, youngest }) => {
    const wrong = slotsOf(place, plan.slice(2, -1)).filter(
      ({ part, title }) =>
        (youngest <= 5 && part === 'afternoon' && !/\b(nap|rest)\b/i.test(title)) ||
        (youngest <= 7 && part === 'evening' && !/early/i.test(title)),
    );
    expect(wrong).toEqual([]);
    const childish = slot => CHILDRENS_WORDS.test(`${slot.title} ${slot.notes}`);
    expect(youngest === 18 ? slotsOf(place, plan).filter(childish) : []).toEqual([]);
  });
});

it('varies general ideas and spreads the sights over a long trip', () => {
  forAllTrips(({ place, plan }) => {
    const ideas = slotsOf(place, plan).map(slot => slot.idea);
    const tooSoon = ideas.filter((idea, at) => idea && ideas.slice(at + 1, at + 6).includes(idea));
    expect(tooSoon).toEqual([]);
    if (place.sights && plan.length >= 14) {
      const half = Math.ceil(plan.length / 2);
      const later = sightsOf(place, plan.slice(half)).length;
      expect(later).toBeGreaterThanOrEqual(Math.floor(sightsOf(place, plan).length / 5));
    }
  });
});

it('regenerates any day differently, with no sight that the plan already has', () => {
  forAllTrips(({ place, brief, request, plan }) => {
    for (const day of [plan[0], plan[Math.abs(request.seed) % plan.length], plan.at(-1)]) {
      const existing = slotsOf(place, plan).map(slot => ({
        ...slot,
        kept: slot.date !== day.date,
      }));
      const fresh = builtInPlan(brief, { dates: [day.date], existing, seed: request.seed });
      expect(fresh).toHaveLength(1);
      expect(titlesOf(fresh[0])).not.toEqual(titlesOf(day));
      const before = sightsOf(place, plan);
      expect(sightsOf(place, fresh).filter(sight => before.includes(sight))).toEqual([]);
    }
  });
});

it('rebuilds every day differently, even from the same seed', () => {
  forAllTrips(({ place, brief, request, plan }) => {
    const existing = slotsOf(place, plan).map(slot => ({ ...slot, kept: false }));
    const rebuilt = builtInPlan(brief, { ...request, existing });
    const same = rebuilt.filter((day, at) => `${titlesOf(day)}` === `${titlesOf(plan[at])}`);
    expect(same).toEqual([]);
  });
});
