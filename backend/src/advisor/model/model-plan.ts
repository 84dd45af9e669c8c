import { DAY_PARTS, slotTextSchema } from '@countdown/core';
import * as z from 'zod';
import { suitableSights } from '../../guide/destinations';
import { mentionedSights } from '../plans/mentions';
import { monthOf } from '../plans/season';
import type { DayIdeas, PlanRequest } from '../trip-brief';
import type { TripFacts } from '../trip-facts';
import { factSheet, refusePricesAndLinks } from './fact-sheet';
import type { ModelServer } from './model-server';

const slot = z.object({ title: z.string(), notes: z.string() });
const planSchema = z.object({
  days: z.array(z.object({ date: z.string(), morning: slot, afternoon: slot, evening: slot })),
});

const TOKENS_PER_DAY = 250;

const INSTRUCTIONS = `You plan a family's holiday, in British English, from the facts below.
Give each date asked for a morning, an afternoon and an evening: a title of at most 60 characters and one sentence of notes.
Group sights by area and use none twice. Keep the first and last days light, and plan nothing before the departure time or after the time to head home.
Give small children a rest and an early evening. Invent no place, and give no prices, opening hours or links.
Reply as JSON: {"days": [{"date", "morning": {"title", "notes"}, "afternoon": {…}, "evening": {…}}]}.`;

const sightsIn = ({ destination }: TripFacts, slots: { title: string }[]): string[] =>
  mentionedSights(destination?.sights ?? [], slots).map(({ name }) => name);

/** Slots are typed by people and may hold names, so the model hears only of the sights in them. */
const sightsInSlots = (trip: TripFacts, { existing }: PlanRequest, kept: boolean): string[] =>
  sightsIn(
    trip,
    existing.filter(slot => slot.kept === kept),
  );

function checkPlan(trip: TripFacts, request: PlanRequest, days: DayIdeas[]): void {
  if (days.map(({ date }) => date).join() !== request.dates.join()) {
    throw new Error('it planned other dates than those asked for');
  }
  const { destination, youngest } = trip;
  const planned = new Set(sightsInSlots(trip, request, true));
  for (const day of days) {
    const slots = DAY_PARTS.map(part => day[part]);
    if (slots.some(({ title }) => title === '')) {
      throw new Error('it left a slot empty');
    }
    slots.forEach(({ title, notes }) => refusePricesAndLinks(`${title} ${notes}`));
    const suitable = destination ? suitableSights(destination, youngest, monthOf(day.date)) : [];
    for (const name of sightsIn(trip, slots)) {
      if (planned.has(name) || !suitable.some(sight => sight.name === name)) {
        throw new Error(`it planned ${name} twice, or for the wrong age or season`);
      }
      planned.add(name);
    }
  }
  const replaced = request.existing.filter(({ kept }) => !kept);
  const unchanged = replaced.every(
    ({ date, part, title }) => days.find(day => day.date === date)?.[part].title === title,
  );
  if (replaced.length > 0 && unchanged) {
    throw new Error('it repeated the plan that it was to replace');
  }
}

export async function modelPlan(
  server: ModelServer,
  trip: TripFacts,
  request: PlanRequest,
  signal: AbortSignal,
): Promise<DayIdeas[]> {
  const [kept, replaced] = [
    sightsInSlots(trip, request, true),
    sightsInSlots(trip, request, false),
  ];
  const user = [
    `Plan these dates: ${request.dates.join(', ')}.`,
    kept.length > 0 && `Already planned, so leave out: ${kept.join('; ')}.`,
    replaced.length > 0 &&
      `Make it different from the last plan, which had: ${replaced.join('; ')}.`,
  ];
  const reply = await server.complete(
    {
      system: `${INSTRUCTIONS}\n\n${await factSheet(trip)}`,
      user: user.filter(Boolean).join('\n'),
      schema: planSchema,
      maxTokens: TOKENS_PER_DAY * (request.dates.length + 1),
      temperature: 0.7,
      seed: request.seed,
    },
    signal,
  );
  const days = reply.days.map(({ date, morning, afternoon, evening }) => ({
    date,
    morning: slotTextSchema.parse(morning),
    afternoon: slotTextSchema.parse(afternoon),
    evening: slotTextSchema.parse(evening),
  }));
  checkPlan(trip, request, days);
  return days;
}
