export * from '../schemas/device';
export * from '../schemas/reminder';
export * from './trip-reminders';
