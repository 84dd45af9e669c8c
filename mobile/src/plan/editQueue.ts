import type { CalendarDate, DayPart, SlotText } from '@countdown/core';
import { create } from 'zustand';
import { tellOtherTabs } from '../device/browserTabs';
import { storage } from '../device/storage';
import { uniqueKey } from '../lib/uniqueKey';
import { useSession } from '../stores/session';

// One row an edit, written once and never changed, so two browser tabs cannot overwrite each other.
const FORMAT = 'edits/1/';

export interface NewEdit {
  userId: string;
  tripId: string;
  slotId: string;
  /** Says what the text was for, should its slot or trip go. */
  place: { tripName: string; date: CalendarDate; part: DayPart };
  text: SlotText;
  baseVersion: number;
  /** The texts that the person saw and wrote over. Finding one on the server is no clash. */
  replaces: SlotText[];
}

export interface QueuedEdit extends NewEdit {
  id: string;
  order: number;
}

/** Why the server would not take an edit. It is found again after a restart, so it isn't stored. */
export type Obstacle = { kind: 'clash' } | { kind: 'refused'; message: string };

interface EditQueue {
  /** The signed-in account's, oldest first. */
  edits: QueuedEdit[];
  obstacles: Record<string, Obstacle>;
}

export const useEditQueue = create<EditQueue>(() => ({ edits: [], obstacles: {} }));

export const useUnsentEditCount = (): number => useEditQueue(queue => queue.edits.length);

/** Edits that storage refused when no editor was left to keep them. */
const unstored = new Map<string, QueuedEdit>();
let lastLoad: Promise<unknown> = Promise.resolve();

const rowOf = ({ userId, id }: QueuedEdit): string => `${FORMAT}${userId}/${id}`;

const rowsOf = async (userId: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter(row => row.startsWith(`${FORMAT}${userId}/`));

async function readQueue(): Promise<void> {
  const userId = useSession.getState().session?.userId;
  const rows = userId ? await storage.getMany(await rowsOf(userId)) : {};
  const known = new Map(useEditQueue.getState().edits.map(edit => [rowOf(edit), edit]));
  const edits = Object.entries(rows)
    .flatMap(([row, text]): QueuedEdit[] => (text ? [known.get(row) ?? JSON.parse(text)] : []))
    .concat([...unstored.values()].filter(edit => edit.userId === userId))
    .sort((a, b) => a.order - b.order);
  useEditQueue.setState({ edits });
}

/** Reads take turns, so that an old one never replaces a newer. */
export function loadEdits(): Promise<void> {
  const load = lastLoad.then(readQueue);
  lastLoad = load.catch(() => undefined);
  return load;
}

async function announce(): Promise<void> {
  tellOtherTabs();
  await loadEdits();
}

function numbered(edit: NewEdit): QueuedEdit {
  const last = useEditQueue.getState().edits.at(-1)?.order ?? 0;
  return { ...edit, id: uniqueKey(), order: Math.max(Date.now(), last + 1) };
}

/** Resolves once the edit is on disk. `merged` is the queued edit that it was typed over. */
export async function queueEdit(newEdit: NewEdit, merged?: QueuedEdit): Promise<QueuedEdit> {
  const edit = numbered(newEdit);
  await storage.setItem(rowOf(edit), JSON.stringify(edit));
  await (merged ? dropEdit(merged) : announce());
  return edit;
}

/** The last resort when storage is full: the edit is sent from memory. */
export function holdEdit(newEdit: NewEdit): void {
  const edit = numbered(newEdit);
  unstored.set(edit.id, edit);
  useEditQueue.setState(({ edits }) => ({ edits: [...edits, edit] }));
}

export async function dropEdit(edit: QueuedEdit): Promise<void> {
  if (!unstored.delete(edit.id)) {
    await storage.removeItem(rowOf(edit));
  }
  await announce();
}

export async function discardEdits(userId: string): Promise<void> {
  unstored.forEach(edit => edit.userId === userId && unstored.delete(edit.id));
  await storage.removeMany(await rowsOf(userId));
  await announce();
}
