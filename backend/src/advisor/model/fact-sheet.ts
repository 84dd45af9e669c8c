import { suitableSights } from '../../guide/destinations';
import { daylight, holidays, timeDifference, tripSummary } from '../answers/clock';
import { drivingSide, emergencyNumbers, language, money, tipping } from '../answers/country';
import { food, gettingAround, whereToStay } from '../answers/notes';
import { plugs } from '../answers/plugs';
import { seaTemperature, weather } from '../answers/weather';
import type { Answerer, TripFacts } from '../trip-facts';

const FACTS: Answerer[] = [
  ...[tripSummary, weather, seaTemperature, daylight, holidays, timeDifference],
  ...[money, tipping, language, plugs, emergencyNumbers, drivingSide],
  ...[gettingAround, whereToStay, food],
];

/** The facts that the built-in engine works from, as text for a model. It holds no names. */
export async function factSheet(trip: TripFacts): Promise<string> {
  const { destination, youngest, mainMonth, brief } = trip;
  const facts = await Promise.all(FACTS.map(fact => fact(trip, '')));
  const sights = (destination ? suitableSights(destination, youngest, mainMonth) : []).map(
    ({ name, area, indoors, wholeDay, parts, closedOn, note }) => {
      const when = wholeDay ? 'whole day' : parts.join(' or ');
      const closed = closedOn.length > 0 ? `; not on ${closedOn.join(', ')}` : '';
      return `- ${name} (${area}; ${indoors ? 'indoors' : 'outdoors'}; ${when}${closed}): ${note}`;
    },
  );
  return [
    `Trip to ${trip.place}, ${trip.country}, ${brief.startDate} to ${brief.endDate}.`,
    ...facts.filter(Boolean),
    ...(sights.length > 0 ? ['Sights that suit this group and month:', ...sights] : []),
  ].join('\n');
}

const PRICE_OR_LINK =
  /[$€£¥]\s?\d|\d\s?([$€£¥]|(euro|dollar|pound|yen|usd|eur|gbp)s?\b)|https?:|www\./i;

/** The facts hold no price or link, so a model that gives one made it up. */
export function refusePricesAndLinks(text: string): void {
  if (PRICE_OR_LINK.test(text)) {
    throw new Error('it gave a price or a link');
  }
}
