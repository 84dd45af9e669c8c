import { DAY_MS } from '@countdown/core';

export const FRESH_DAYS = 30;

/** Goes by the file's date: one country's advice can stand unchanged for months. */
export const isStale = (generatedAt: Date, nowMs: number): boolean =>
  nowMs - generatedAt.getTime() > FRESH_DAYS * DAY_MS;
