import { SECOND_MS } from '@countdown/core';
import { useEffect } from 'react';
import { refreshPlan } from '../api/plan';
import { onWordFromOtherTabs } from '../device/browserTabs';
import { useOffline } from '../stores/connection';
import { useUserId } from '../stores/session';
import { loadEdits, useEditQueue } from './editQueue';
import { nextToSend, sendEdits } from './sendEdits';

const RETRY_MS = 10 * SECOND_MS;

// What fails stays in the queue and on screen as unsent, and is tried again.
const ignore = (): void => undefined;

async function catchUp(): Promise<void> {
  const before = useEditQueue.getState().edits;
  await loadEdits();
  const { edits } = useEditQueue.getState();
  const settled = before.filter(edit => !edits.includes(edit));
  new Set(settled.map(edit => edit.tripId)).forEach(refreshPlan);
}

/** Loads the account's queued edits, and sends them whenever the server can be reached. */
export function useEditReplay(): void {
  const userId = useUserId();
  const offline = useOffline();
  const nextId = useEditQueue(queue => nextToSend(queue)?.id);

  useEffect(() => {
    loadEdits().catch(ignore);
    return onWordFromOtherTabs(() => void catchUp().catch(ignore));
  }, [userId]);

  useEffect(() => {
    if (!userId || offline || !nextId) {
      return undefined;
    }
    const send = (): void => void sendEdits().catch(ignore);
    const timer = setInterval(send, RETRY_MS);
    send();
    return () => clearInterval(timer);
  }, [userId, offline, nextId]);
}
