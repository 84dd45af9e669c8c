import type { PlanSlot } from '@countdown/core';
import { hasStatus } from '../api/http';
import { cacheSlot, refreshPlan, saveSlot } from '../api/plan';
import { refreshTrips } from '../api/trips';
import { useSession } from '../stores/session';
import { dropEdit, loadEdits, type Obstacle, type QueuedEdit, useEditQueue } from './editQueue';
import { sameText } from './planWithEdits';

let running: Promise<void> | undefined;

export const nextToSend = ({
  edits,
  obstacles,
}: ReturnType<typeof useEditQueue.getState>): QueuedEdit | undefined =>
  edits.find(({ id }) => !obstacles[id]);

const isStillQueued = ({ id, userId }: QueuedEdit): boolean =>
  useSession.getState().session?.userId === userId &&
  useEditQueue.getState().edits.some(edit => edit.id === id);

/** Throws when the edit should simply be tried again later. */
async function deliver(edit: QueuedEdit, baseVersion: number): Promise<Obstacle | undefined> {
  try {
    await saveSlot(edit.tripId, edit.slotId, { ...edit.text, baseVersion });
  } catch (error) {
    if (hasStatus(error, 409) && error.code === 'slot_changed') {
      const theirs = error.body.slot as PlanSlot;
      await cacheSlot(edit.tripId, theirs);
      await loadEdits();
      // The person's own earlier edit, sent while they typed this one or with its reply lost.
      const alreadySeen = edit.replaces.some(text => sameText(text, theirs));
      return alreadySeen && isStillQueued(edit) ? deliver(edit, theirs.version) : { kind: 'clash' };
    }
    if (hasStatus(error, 404)) {
      await Promise.all([refreshPlan(edit.tripId), refreshTrips()]);
      return { kind: 'refused', message: 'This day is no longer part of the trip.' };
    }
    if (hasStatus(error, 400) || hasStatus(error, 413)) {
      return { kind: 'refused', message: Object.values(error.fields)[0] ?? error.message };
    }
    throw error;
  }
  await dropEdit(edit);
  return undefined;
}

async function sendInOrder(): Promise<void> {
  await loadEdits();
  let edit = nextToSend(useEditQueue.getState());
  while (edit && isStillQueued(edit)) {
    const { id, baseVersion } = edit;
    const obstacle = await deliver(edit, baseVersion);
    if (obstacle) {
      useEditQueue.setState(({ obstacles }) => ({ obstacles: { ...obstacles, [id]: obstacle } }));
    }
    edit = nextToSend(useEditQueue.getState());
  }
}

/** Sends the queue, oldest first. It rejects at a passing failure, which leaves the rest queued. */
export function sendEdits(): Promise<void> {
  running ??= sendInOrder().finally(() => (running = undefined));
  return running;
}
