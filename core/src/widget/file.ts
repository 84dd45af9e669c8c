/** Raise it when an installed widget would misread the file; it then asks to open the app. */
export const WIDGET_FILE_VERSION = 1;

/** What the widget shows from `at` until the next entry. A text that doesn't apply is empty. */
export interface WidgetEntry {
  at: number;
  tripId: string | null;
  phase: 'before' | 'during' | 'none';
  days: number | null;
  /** The departure or the return, for the live timer of the last day. */
  targetAt: number | null;
  /** What a tap opens. */
  link: string;
  /** "12 days" or "Today" */
  figure: string;
  /** The figure in two sizes: "12" and "days", or "Today" alone. */
  count: string;
  unit: string;
  /** "until you leave", "You leave at 08:00" or "Plan your next trip." */
  label: string;
  name: string;
  /** Always shown, so that a stale count can be recognised. */
  date: string;
  /** "Day 4 of 10", or both clocks on the day of departure, a line each. */
  note: string;
  destination: string;
  /** From 0 to 1. */
  progress: number;
  /** "Then Ski week, 12 Feb 2028" */
  following: string;
  /** For VoiceOver and TalkBack. */
  spoken: string;
}

/** The file that the app writes and the widgets read. Instants are epoch milliseconds. */
export interface WidgetTimeline {
  version: number;
  /** Null when the entries run to the end of the last trip. */
  validUntil: number | null;
  entries: WidgetEntry[];
}

/** The entry to show, or null where the widget asks to open the app. */
export function widgetEntryAt(timeline: WidgetTimeline, nowMs: number): WidgetEntry | null {
  if (timeline.validUntil !== null && nowMs >= timeline.validUntil) {
    return null;
  }
  const next = timeline.entries.findIndex(entry => entry.at > nowMs);
  return timeline.entries[(next < 0 ? timeline.entries.length : next) - 1] ?? null;
}
