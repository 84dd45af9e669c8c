import type { DayIdeas, PlanRequest, TripBrief } from '../trip-brief';

export function builtInPlan(brief: TripBrief, request: PlanRequest): DayIdeas[] {
  const free = { title: `Free time in ${brief.destinationCity}`.slice(0, 80), notes: '' };
  return request.dates.map(date => ({ date, morning: free, afternoon: free, evening: free }));
}
