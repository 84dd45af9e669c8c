import type { Question } from '@countdown/core';
import type { Transaction } from '../database/database';
import type { Question as QuestionRow } from '../generated/client';

export const questionView = (row: QuestionRow): Question => ({
  id: row.id,
  tripId: row.tripId,
  askedBy: row.askedBy,
  viewerLabel: row.viewerLabel,
  text: row.text,
  answer: row.answer,
  status: row.status,
  createdAt: row.createdAt.toISOString(),
});

/** Oldest first. */
export async function readQuestions(db: Transaction, tripId: string): Promise<Question[]> {
  const rows = await db.question.findMany({
    where: { tripId },
    orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
  });
  return rows.map(questionView);
}
