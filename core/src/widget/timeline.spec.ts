import { widgetTrip } from '../../test/widget-trips';
import { dateFormats, widgetEntryAt, widgetTimeline, type WidgetTrip } from '..';

/** What the widget shows at each instant, from one file written at `writtenAt`. */
function widget(trips: WidgetTrip[], writtenAt: string) {
  const timeline = widgetTimeline(trips, Date.parse(writtenAt));
  return (instant: string) => widgetEntryAt(timeline, Date.parse(instant));
}
const shown = (trips: WidgetTrip[], now: string) => widget(trips, now)(now);

describe('the number of days', () => {
  it.each([
    ['counts midnights, not 24-hour spans', '2027-12-25', '2027-12-23T12:00Z', '2 days'],
    ['is singular for one', '2027-12-25', '2027-12-24T07:00Z', '1 day'],
    ['survives the spring clock change', '2027-03-28', '2027-03-27T08:00Z', '1 day'],
    ['survives the autumn clock change', '2027-10-31', '2027-10-30T08:00+01:00', '1 day'],
  ])('%s', (_, startDate, now, figure) => {
    expect(shown([widgetTrip({ startDate })], now)?.figure).toBe(figure);
  });

  it('changes at midnight with the app closed, through a restart', () => {
    const at = widget([widgetTrip({ startDate: '2027-06-10' })], '2027-05-01T10:00Z');
    expect(at('2027-06-01T22:00+01:00')?.days).toBe(9);
    expect(at('2027-06-01T23:59:59.999+01:00')?.days).toBe(9);
    expect(at('2027-06-02T00:00+01:00')?.days).toBe(8);
    expect(at('2027-06-02T07:00+01:00')?.days).toBe(8);
  });

  it('changes on a day that starts at 01:00', () => {
    const trip = widgetTrip({ startDate: '2027-09-10', timeZone: 'America/Santiago' });
    const at = widget([trip], '2027-09-01T12:00Z');
    expect(at('2027-09-04T23:59:59.999-04:00')?.days).toBe(6);
    expect(at('2027-09-05T01:00-03:00')?.days).toBe(5);
  });

  it('changes once on a day whose midnight comes twice', () => {
    const trip = widgetTrip({ startDate: '2027-11-10', timeZone: 'America/Havana' });
    const { entries } = widgetTimeline([trip], Date.parse('2027-11-06T12:00Z'));
    expect(entries.slice(0, 3).map(entry => [entry.at, entry.days])).toEqual([
      [Date.parse('2027-11-06T00:00-04:00'), 4],
      [Date.parse('2027-11-07T00:00-04:00'), 3],
      [Date.parse('2027-11-08T00:00-05:00'), 2],
    ]);
  });
});

describe('from New York to Tokyo, leaving at 11:00 on 10 June at home', () => {
  const tokyo = widgetTrip({
    name: 'Tokyo',
    startDate: '2027-06-11',
    departTime: '00:00',
    timeZone: 'Asia/Tokyo',
    homeTimeZone: 'America/New_York',
  });
  const at = widget([tokyo], '2027-06-01T12:00Z');

  it('changes at midnight at home, never at midday', () => {
    const figures = ['08T00:00', '08T23:59', '09T00:00', '09T23:59', '10T00:00'].map(
      time => at(`2027-06-${time}-04:00`)?.figure,
    );
    expect(figures).toEqual(['2 days', '2 days', '1 day', '1 day', 'Today']);
  });

  it('says whose date it counts to, and gives both clocks on the day', () => {
    expect(at('2027-06-08T12:00-04:00')?.date).toMatch(/^Thu,? 10 Jun in New York$/);
    expect(at('2027-06-10T09:00-04:00')).toMatchObject({
      label: 'You leave at 11:00',
      note: '11:00 New York\n00:00 Tokyo',
    });
  });

  it("follows Tokyo's midnights once away", () => {
    expect(at('2027-06-11T23:59+09:00')).toMatchObject({ days: 6, note: 'Day 1 of 7' });
    expect(at('2027-06-12T00:00+09:00')).toMatchObject({ days: 5, note: 'Day 2 of 7' });
  });
});

describe('the texts', () => {
  const london = widgetTrip({ id: 'a1', startDate: '2027-06-10', endDate: '2027-06-19' });
  const ski = widgetTrip({ id: 'b2', name: 'Ski week', startDate: '2028-02-12' });
  const at = widget([ski, london], '2027-05-01T10:00Z');

  it.each([
    ['2027-05-29T12:00Z', 'before', '12 days', 'until you leave', '', /10 Jun$/],
    ['2027-06-10T06:59:59.999Z', 'before', 'Today', 'You leave at 08:00', '', /10 Jun$/],
    ['2027-06-10T07:00Z', 'during', '9 days', 'until you head home', 'Day 1 of 10', /19 Jun$/],
    ['2027-06-13T12:00Z', 'during', '6 days', 'until you head home', 'Day 4 of 10', /19 Jun$/],
    ['2027-06-19T16:59:59.999Z', 'during', 'Today', 'You head home at 18:00', '', /19 Jun$/],
    ['2027-06-19T17:00Z', 'before', '238 days', 'until you leave', '', /^12 Feb 2028$/],
    ['2028-02-18T18:00Z', 'none', '', 'Plan your next trip.', '', /^$/],
  ])('at %s', (now, phase, figure, label, note, date) => {
    expect(at(now)).toMatchObject({
      phase,
      figure,
      label,
      note,
      date: expect.stringMatching(date),
    });
  });

  it('add the destination, progress and the following trip', () => {
    expect(at('2027-06-15T12:00Z')).toMatchObject({
      name: 'London with the kids',
      destination: 'London, United Kingdom',
      progress: 0.496,
      following: 'Then Ski week, 12 Feb 2028',
    });
  });

  it('are read out as sentences', () => {
    expect(at('2027-06-13T12:00Z')?.spoken).toMatch(
      /^London with the kids\. 6 days until you head home, Sat,? 19 Jun\. Day 4 of 10\.$/,
    );
    expect(at('2027-06-10T05:00Z')?.spoken).toMatch(/kids\. Today\. You leave at 08:00, Thu/);
  });

  it('link to the trip, or to the editor when there is none', () => {
    expect(at('2027-06-01T12:00Z')?.link).toBe('vacationcountdown://trips/a1');
    expect(at('2030-01-01T12:00Z')?.link).toBe('vacationcountdown://new-trip');
  });

  it("follow the device's customs", () => {
    const now = Date.parse('2027-06-10T05:00Z');
    const [entry] = widgetTimeline([london], now, dateFormats('en-US')).entries;
    expect(entry).toMatchObject({ date: 'Thu, Jun 10' });
    expect(entry?.label).toMatch(/^You leave at 8:00\sAM$/);
  });

  it('say nothing of the travellers', () => {
    const trip = { ...london, ownerId: 'owner-7', travellers: [{ name: 'Maya' }] };
    const file = JSON.stringify(widgetTimeline([trip], Date.parse('2027-06-01T12:00Z')));
    expect(file).not.toMatch(/Maya|owner-7/);
  });
});

describe('the file', () => {
  const now = Date.parse('2027-01-06T12:00Z');

  it('is one lasting entry when every trip has finished', () => {
    for (const trips of [[], [widgetTrip({ startDate: '2026-06-10' })]]) {
      expect(widgetTimeline(trips, now)).toMatchObject({
        version: 1,
        validUntil: null,
        entries: [{ phase: 'none', tripId: null, label: 'Plan your next trip.' }],
      });
    }
  });

  it('covers three years, then asks for the app rather than guess', () => {
    const at = widget([widgetTrip({ startDate: '2035-06-10' })], '2027-01-06T23:59Z');
    expect(at('2030-01-06T23:59Z')?.days).toBe(1981);
    expect(at('2030-01-09T12:00Z')).toBeNull();
  });

  it('has nothing to show for a clock set back before it was written', () => {
    const at = widget([widgetTrip({ startDate: '2027-06-10' })], '2027-01-06T12:00Z');
    expect(at('2027-01-05T23:59Z')).toBeNull();
  });

  it('is the same all day, so it need not be rewritten', () => {
    const trips = [widgetTrip({ startDate: '2027-06-10' })];
    expect(widgetTimeline(trips, now + 11 * 3_600_000)).toEqual(widgetTimeline(trips, now));
  });
});
