import {
  HOUR_MS,
  type WidgetEntry,
  widgetEntryAt,
  widgetTimeline,
  type WidgetTrip,
} from '@countdown/core';
import { useMemo } from 'react';
import { formats } from '../lib/formats';
import { useNow } from '../stores/clock';

export interface PreviewMoment {
  title: string;
  entry: WidgetEntry;
}

const LATER: Record<string, (entry: WidgetEntry) => boolean> = {
  Departure: entry => entry.phase === 'before' && entry.days === 0,
  Away: entry => entry.phase === 'during' && entry.days !== 0,
  Return: entry => entry.phase === 'during' && entry.days === 0,
};

/** What the widget shows now, then at each stage that its trip has still to reach. */
export function usePreviewMoments(trips: WidgetTrip[]): PreviewMoment[] {
  const hour = useNow(nowMs => nowMs - (nowMs % HOUR_MS));
  const timeline = useMemo(() => widgetTimeline(trips, hour, formats), [trips, hour]);
  const now = useNow(nowMs => widgetEntryAt(timeline, nowMs));
  if (!now) {
    return [];
  }
  const coming = timeline.entries.filter(entry => entry.tripId === now.tripId && entry.at > now.at);
  const later = Object.entries(LATER).flatMap(([title, matches]) => {
    const entry = !matches(now) && coming.find(matches);
    return entry ? [{ title, entry }] : [];
  });
  return [{ title: 'Now', entry: now }, ...later];
}
