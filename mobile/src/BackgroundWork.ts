import { useEffect } from 'react';
import { watchConnection } from './api/connectionWatch';
import { restoreSession } from './api/sessionLifecycle';
import { useEditReplay } from './plan/useEditReplay';
import { useOfflineCopies } from './plan/useOfflineCopies';
import { usePurchaseRecovery } from './purchases/usePurchaseRecovery';
import { useReminderSync } from './reminders/useReminderSync';
import { runClock } from './stores/clock';
import { useWidgetSync } from './widget/useWidgetSync';

/** All that runs for as long as the app does. It draws nothing, so its renders cost nothing. */
export default function BackgroundWork(): null {
  useEffect(runClock, []);
  useEffect(watchConnection, []);
  useEffect(() => void restoreSession(), []);
  useWidgetSync();
  useEditReplay();
  useOfflineCopies();
  useReminderSync();
  usePurchaseRecovery();
  return null;
}
