import type { Question } from '@countdown/core';
import { Injectable, Logger } from '@nestjs/common';
import { Advisor } from '../advisor/advisor';
import type { Reply, TripBrief } from '../advisor/trip-brief';
import { keyReused, waitWhile } from '../allowance/idempotency';
import { NOT_ANSWERED_IN_TIME } from '../allowance/lapsed-reservations.job';
import { TimeLimit } from '../allowance/time-limit';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { lockTrip } from '../database/locks';
import type { Question as QuestionRow } from '../generated/client';
import { readBrief } from '../trips/read-brief';
import { checkAllowance } from './question-allowance';
import { questionView, readQuestions } from './question-view';

export type Asking = Pick<
  QuestionRow,
  'tripId' | 'askedBy' | 'viewerLabel' | 'text' | 'idempotencyKey'
>;

const NO_REPLY: Reply = { answered: false, text: NOT_ANSWERED_IN_TIME };

@Injectable()
export class QuestionsService {
  private readonly logger = new Logger(QuestionsService.name);

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly advisor: Advisor,
    private readonly timeLimit: TimeLimit,
  ) {}

  list(tripId: string): Promise<Question[]> {
    return readQuestions(this.db, tripId);
  }

  /** Reserves, answers outside any transaction, then stores the answer and the charge together. */
  async ask(asking: Asking): Promise<Question> {
    const deadline = this.timeLimit.deadline();
    const { question, brief } = await this.reserve(asking, deadline);
    if (!brief) {
      return this.outcomeOf(question);
    }
    const reply = await this.timeLimit
      .run(deadline, signal => this.advisor.answer(brief, asking.text, signal))
      .catch((error: unknown) => {
        this.logger.warn(error);
        return NO_REPLY;
      });
    return this.settle(question, deadline, reply);
  }

  /** With no brief, the question is an earlier attempt's and is not to be answered again. */
  private reserve(
    asking: Asking,
    deadline: Date,
  ): Promise<{ question: QuestionRow; brief?: TripBrief }> {
    const { tripId, askedBy, idempotencyKey } = asking;
    return this.db.$transaction(async tx => {
      const trip = await lockTrip(tx, tripId);
      const now = this.clock.date();
      const earlier = idempotencyKey
        ? await tx.question.findFirst({ where: { tripId, askedBy, idempotencyKey } })
        : null;
      if (earlier && earlier.text !== asking.text) {
        throw keyReused();
      }
      if (earlier?.status === 'answered' || (earlier?.deadline && earlier.deadline > now)) {
        return { question: earlier };
      }
      const allowance = await checkAllowance(tx, trip, askedBy, now);
      const data = {
        ...asking,
        ...allowance,
        status: 'pending',
        answer: null,
        createdAt: now,
        deadline,
      } as const;
      const question = earlier
        ? await tx.question.update({ where: { id: earlier.id }, data })
        : await tx.question.create({ data });
      return { question, brief: await readBrief(tx, trip) };
    });
  }

  private settle(
    { id, tripId, drawsOnFree }: QuestionRow,
    deadline: Date,
    reply: Reply,
  ): Promise<Question> {
    return this.db.$transaction(async tx => {
      await lockTrip(tx, tripId);
      const { answered, text } = deadline > this.clock.date() ? reply : NO_REPLY;
      // The deadline marks the attempt: if this one lapsed, a retry may have the row by now.
      const { count } = await tx.question.updateMany({
        where: { id, deadline },
        data: { status: answered ? 'answered' : 'failed', answer: text, deadline: null },
      });
      if (count > 0 && answered && drawsOnFree) {
        await tx.trip.update({ where: { id: tripId }, data: { questionsUsed: { increment: 1 } } });
      }
      return questionView(await tx.question.findUniqueOrThrow({ where: { id } }));
    });
  }

  private async outcomeOf({ id }: QuestionRow): Promise<Question> {
    await waitWhile(
      async () => (await this.db.question.count({ where: { id, status: 'pending' } })) > 0,
    );
    return questionView(await this.db.question.findUniqueOrThrow({ where: { id } }));
  }
}
