import type { Prisma } from '../generated/client';

/** Every table, each after those that it refers to. */
export const TABLES = [
  'User',
  'Identity',
  'Companion',
  'Trip',
  'TripTraveller',
  'PlanDay',
  'PlanSlot',
  'PlanGeneration',
  'Question',
  'ShareLink',
  'Session',
  'ReminderSetting',
  'Reminder',
  'Device',
  'DeviceMessage',
  'Purchase',
  'Advisory',
  'RateCounter',
] as const satisfies Prisma.ModelName[];
