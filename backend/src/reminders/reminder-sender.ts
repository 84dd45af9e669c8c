import type { OwnedReminder } from './current-reminders';

/** Takes due reminders to their owners' devices. */
export abstract class ReminderSender {
  /** After a failure or a crash it gets the same reminders again, and must not repeat an id. */
  abstract send(due: readonly OwnedReminder[]): Promise<void>;
}
