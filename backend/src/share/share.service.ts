import { type SharedView, sharedTripSchema, type ShareLink } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { lockTrip } from '../database/locks';
import { linkInactive, notFound } from '../http/refusal';
import { ServerAddress } from '../http/server-address';
import { readDays } from '../plan/plan-view';
import { readQuestions } from '../questions/question-view';
import { readTrips } from '../trips/trip-view';

/** 128 random bits, as 22 characters. */
const newToken = (): string => randomBytes(16).toString('base64url');

@Injectable()
export class ShareService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly address: ServerAddress,
  ) {}

  async find(tripId: string): Promise<ShareLink> {
    const link = await this.db.shareLink.findFirst({ where: { tripId, active: true } });
    if (!link) {
      throw notFound('share link');
    }
    return this.view(link);
  }

  /** Returns the active link, if there is one already. */
  share(tripId: string): Promise<ShareLink> {
    return this.db.$transaction(async tx => {
      await lockTrip(tx, tripId);
      const active = await tx.shareLink.findFirst({ where: { tripId, active: true } });
      const data = { tripId, token: newToken(), createdAt: this.clock.date() };
      return this.view(active ?? (await tx.shareLink.create({ data })));
    });
  }

  revoke(tripId: string): Promise<void> {
    return this.db.$transaction(async tx => {
      await lockTrip(tx, tripId);
      await tx.shareLink.updateMany({ where: { tripId, active: true }, data: { active: false } });
      await tx.session.deleteMany({ where: { shareLink: { tripId } } });
    });
  }

  /** One snapshot, so that the days always match the trip's dates. */
  readAsViewer(id: string): Promise<SharedView> {
    return this.db.$transaction(
      async tx => {
        const [trip] = await readTrips(tx, { id }, this.clock.now());
        if (!trip) {
          throw linkInactive();
        }
        return {
          // Parsing drops every field that is not listed for viewers.
          trip: sharedTripSchema.parse(trip),
          days: await readDays(tx, id),
          questions: await readQuestions(tx, id),
        };
      },
      { isolationLevel: 'RepeatableRead' },
    );
  }

  private view({ token }: { token: string }): ShareLink {
    return { token, url: `${this.address.public}/s/${token}` };
  }
}
