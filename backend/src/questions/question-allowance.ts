import { dateAt, instantOf, isLocked, LIMITS } from '@countdown/core';
import type { Transaction } from '../database/database';
import type { LockedTrip } from '../database/locks';
import type { Asker } from '../generated/client';
import { paymentRequired, Refusal } from '../http/refusal';
import { isPremiumTrip } from '../trips/trip-view';

const OUT_OF_QUESTIONS: Record<Asker, string> = {
  owner: `This trip has used its ${LIMITS.freeQuestions} free questions. Upgrade to ask more.`,
  viewer: "This trip has no questions left. For more, ask the trip's owner.",
};

const enoughForToday = (): Refusal =>
  new Refusal(
    429,
    'fair_use',
    `This trip has had its ${LIMITS.premiumQuestionsPerDay} questions for today. Ask again tomorrow.`,
  );

/** Refuses a question that the trip has no room for. Those being answered count as taken. */
export async function checkAllowance(
  tx: Transaction,
  trip: LockedTrip,
  askedBy: Asker,
  now: Date,
): Promise<{ drawsOnFree: boolean }> {
  const { id: tripId, timeZone } = trip;
  const dayStart = new Date(instantOf(dateAt(now.getTime(), timeZone), '00:00', timeZone));
  const today = { tripId, createdAt: { gte: dayStart } };
  const beingAnswered = { deadline: { gt: now } };
  const premium = isPremiumTrip(trip, now.getTime());

  if (premium) {
    const taken = await tx.question.count({
      where: { ...today, OR: [{ status: 'answered' }, beingAnswered] },
    });
    if (taken >= LIMITS.premiumQuestionsPerDay) {
      throw enoughForToday();
    }
  } else {
    const reserved = await tx.question.count({
      where: { tripId, drawsOnFree: true, ...beingAnswered },
    });
    if (isLocked('ask', { ...trip, premium, questionsUsed: trip.questionsUsed + reserved })) {
      throw paymentRequired(OUT_OF_QUESTIONS[askedBy]);
    }
  }
  // Failed questions are free, so without this anyone with the link could fill the thread.
  if (askedBy === 'viewer') {
    const failed = await tx.question.count({ where: { ...today, askedBy, status: 'failed' } });
    if (failed >= LIMITS.premiumQuestionsPerDay) {
      throw enoughForToday();
    }
  }
  return { drawsOnFree: !premium };
}
