import type { DayPart, SlotText } from '@countdown/core';
import type { Sight } from '../../guide/destination-schema';
import type { Pace } from './pace';
import type { PlanDay } from './plan-day';
import { isCold, isHot, type Season } from './season';

const OLDEST_AT_PLAYGROUNDS = 9;

/** "Rest, then the Louvre", but "Rest, then Tower Bridge". */
const after = (first: string, name: string): string =>
  `${first}, then ${name.replace(/^(The|An?) /, article => article.toLowerCase())}`;

function weatherTip(season: Season, part: DayPart): string {
  if (isHot(season) && part !== 'evening') {
    return part === 'morning'
      ? ' It is usually hot, so take hats and water.'
      : ' It is usually hot, so go late in the afternoon.';
  }
  if (isCold(season)) {
    return ' It is usually cold, so wrap up.';
  }
  return season.wet && part === 'morning' ? ' Rain is common, so take waterproofs.' : '';
}

export function sightSlot(sight: Sight, day: PlanDay, part: DayPart, pace: Pace): SlotText {
  const rest = part === 'afternoon' && day.setsOffIn !== part && pace.afternoonBreak;
  const tip = sight.indoors ? '' : weatherTip(day.season, part);
  const play =
    sight.playground && pace.youngest <= OLDEST_AT_PLAYGROUNDS ? ' It has a playground.' : '';
  const area = sight.name.includes(sight.area) ? '' : ` Area: ${sight.area}.`;
  return {
    title: rest ? after(rest, sight.name) : sight.name,
    notes: `${sight.note}${play}${tip}${area}`,
  };
}

/** The afternoon of a sight that takes all day. */
export function stayOnSlot(sight: Sight, pace: Pace): SlotText {
  return pace.afternoonBreak
    ? {
        title: after(pace.afternoonBreak, 'stay a little longer'),
        notes: 'Find a quiet corner after lunch, and leave before everyone is worn out.',
      }
    : {
        title: 'Stay on for the afternoon',
        notes: `${sight.name} takes the whole day, so stop for a proper lunch and plan nothing else.`,
      };
}
