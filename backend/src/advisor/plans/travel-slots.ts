import {
  ADULT_AGE,
  characterCount,
  countOf,
  type DayPart,
  instantOf,
  LIMITS,
  type SlotText,
  wallClockAt,
} from '@countdown/core';
import type { TripBrief } from '../trip-brief';
import type { Pace } from './pace';
import { hourOf, type TravelStep } from './timetable';

/** Two titles, so that even a day of nothing but travel can be regenerated. */
type Wording = [title: string, otherTitle: string, notes: string];

const DINNER_OVER_HOUR = 20;
const NIGHT_OVER_HOUR = 6;

/** Words the slots that the journeys take up. */
export class TravelSlots {
  private readonly dayTrip: boolean;

  constructor(
    private readonly brief: TripBrief,
    private readonly pace: Pace,
    private readonly journeyHours: number,
  ) {
    this.dayTrip = brief.startDate === brief.endDate;
  }

  text(step: TravelStep, part: DayPart, oldTitle: string | undefined): SlotText {
    const [title, otherTitle, notes] = this[step](part);
    return { title: title === oldTitle ? otherTitle : title, notes };
  }

  leavingNote(): string {
    const { startDate, departTime, timeZone, homeTimeZone } = this.brief;
    const departureMs = instantOf(startDate, departTime, timeZone);
    const atHome = wallClockAt(departureMs, homeTimeZone ?? timeZone).time;
    return atHome === departTime
      ? `Leave at ${departTime}.`
      : `Leave at ${atHome} home time, which is ${departTime} where you are going.`;
  }

  private withPlace(words: string): string {
    const title = `${words} ${this.brief.destinationCity}`;
    const fits = title.length <= LIMITS.slotTitle || characterCount(title) <= LIMITS.slotTitle;
    return fits ? title : `${words} your destination`;
  }

  private forChildren(sentence: string): string {
    return this.pace.earlyEvenings ? ` ${sentence}` : '';
  }

  private getReady(part: DayPart): Wording {
    if (part === 'afternoon') {
      const notes = 'Charge phones, check the route and have something to eat before you go.';
      return ['Last jobs at home', 'Final checks before you go', notes];
    }
    return this.dayTrip
      ? ['Get ready for the day out', 'Pack a day bag', 'Take water, snacks and any tickets.']
      : [
          'Finish packing',
          'Go through the packing list',
          `Keep tickets, ID and medicines in the bag that stays with you.${this.forChildren('Add a favourite toy and a change of clothes.')}`,
        ];
  }

  private setOff(): Wording {
    const hours = countOf(Math.max(1, Math.round(this.journeyHours)), 'hour');
    return [
      this.withPlace('Set off for'),
      this.withPlace('Travel to'),
      `${this.leavingNote()} This plan guesses about ${hours} door to door, so adjust it to your own journey.${this.forChildren('Keep snacks and small toys within reach.')}`,
    ];
  }

  private outbound(part: DayPart): Wording {
    const wordings: Record<DayPart, Wording> = {
      morning: [
        'Still on the way',
        'The journey goes on',
        'Have breakfast, and check how you will get to where you are staying.',
      ],
      afternoon: [
        'On the way',
        'An afternoon of travelling',
        'Drink plenty of water and stretch your legs when you can.',
      ],
      evening: [
        'Travelling through the evening',
        'An evening on the move',
        `Eat when you can and get some sleep.${this.forChildren('Pyjamas and the usual story help.')}`,
      ],
    };
    return wordings[part];
  }

  private arrive(part: DayPart): Wording {
    const { afternoonBreak, earlyEvenings } = this.pace;
    const wordings: Record<DayPart, Wording> = {
      morning: [
        'Settle in after the journey',
        'A slow first morning',
        'Drop the bags, find breakfast and take it gently.',
      ],
      afternoon: [
        afternoonBreak ? 'Arrive, settle in and rest' : 'Arrive and settle in',
        'Check in, unpack and rest',
        `Drop the bags and find the nearest food shop.${this.forChildren('Set up the beds first, before anyone is overtired.')}`,
      ],
      evening: [
        earlyEvenings ? 'Arrive, eat and straight to bed' : 'Arrive and find dinner nearby',
        'Check in and get to bed',
        'Unpack only what you need tonight.',
      ],
    };
    return wordings[part];
  }

  private packUp(part: DayPart): Wording {
    const inTheNight = hourOf(this.brief.returnTime) < NIGHT_OVER_HOUR;
    const wordings: Record<DayPart, Wording> = {
      morning: [
        'Pack up and check out',
        'A last breakfast, then pack',
        `Check drawers, sockets and under the beds.${this.forChildren('Count the soft toys.')}`,
      ],
      afternoon: [
        this.pace.afternoonBreak
          ? 'Lunch and a rest before the journey'
          : 'A last lunch before the journey',
        'Wind down and collect the bags',
        'Buy something to eat on the way, and collect the bags in good time.',
      ],
      evening: [
        'Pack, then an early night',
        'An early dinner and packing',
        `You leave at ${this.brief.returnTime}${inTheNight ? ', during the night' : ' tomorrow'}, so lay out clothes and set an alarm.`,
      ],
    };
    return wordings[part];
  }

  private headHome(): Wording {
    const { returnTime } = this.brief;
    const check = this.dayTrip ? '' : ' Keep tickets, ID and chargers to hand.';
    const leave = `Leave at ${returnTime}.${check}`;
    return hourOf(returnTime) >= DINNER_OVER_HOUR
      ? [
          'Dinner, then head home',
          'A last meal and the journey home',
          `${leave}${this.forChildren('Change into pyjamas before you go.')}`,
        ]
      : ['Head home', 'Start the journey home', leave];
  }

  private homeward(part: DayPart): Wording {
    return part === 'afternoon'
      ? ['On the way home', 'Homeward bound', 'Take turns to name the best moment of the trip.']
      : ['Travelling home', 'The last stretch home', 'Eat on the way and rest when you can.'];
  }

  private backHome(part: DayPart): Wording {
    if (part === 'afternoon') {
      return ['Home again', 'Back home to rest', 'Put the bags down and take it easy.'];
    }
    const young = this.pace.youngest < ADULT_AGE;
    const notes = `A simple dinner, a look through the photos${young ? ' and an early night' : ' and nothing else'}.`;
    return ['A quiet evening at home', 'Wind down at home', notes];
  }

  private thereAndBack(): Wording {
    return [
      this.withPlace('A quick visit to'),
      this.withPlace('There and back to'),
      `${this.leavingNote()} You head home at ${this.brief.returnTime}, so keep to one thing close to where you arrive.`,
    ];
  }
}
