import { countOf } from '../text';

export function countdownText(city: string, sleeps: number): string {
  if (sleeps > 1) {
    return `${countOf(sleeps, 'day')} until you leave for ${city}.`;
  }
  return `You leave for ${city} ${sleeps === 1 ? 'tomorrow' : 'today'}.`;
}

export const departureText = (city: string, hasLeft: boolean): string =>
  hasLeft ? `Your trip to ${city} has begun.` : `Today's the day: you leave for ${city}.`;

export const dayText = (city: string, day: number): string => `Day ${day} in ${city}.`;

export const morningText = (title: string | undefined): string =>
  title ? `Morning: ${title}` : 'Nothing is planned for the morning yet.';
