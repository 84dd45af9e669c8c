import { DAY_MS, HOUR_MS, isPremium } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { LRUCache } from 'lru-cache';
import { Clock } from '../clock/clock';
import { Connection } from '../database/connection';
import { Database } from '../database/database';
import { linkInactive, unauthorized } from '../http/refusal';
import type { Caller, TripStamp } from './access';

export const SESSION_LIFE_MS = 366 * DAY_MS;
const SHARE_TOKEN = /^[\w-]{22}$/;

// These two run on nearly every request. Each checks the caller and reads the trip's version at
// once, so that an unchanged trip costs one prepared query.
const CALLER_QUERY = {
  name: 'caller',
  text: `SELECT s."userId", s."shareLinkId", s."lastUsedAt", u."premiumUntil", t.version
    FROM "Session" s
    LEFT JOIN "User" u ON u.id = s."userId"
    LEFT JOIN "Trip" t ON t.id = $2 AND t."ownerId" = s."userId" AND t."deletedAt" IS NULL
    WHERE s.id = $1`,
};
const LINK_QUERY = {
  name: 'link',
  text: `SELECT l.id, l."tripId", t.version, u."premiumUntil"
    FROM "ShareLink" l
    JOIN "Trip" t ON t.id = l."tripId"
    JOIN "User" u ON u.id = t."ownerId"
    WHERE l.token = $1 AND l.active`,
};

interface CallerRow extends Pick<Caller, 'userId' | 'shareLinkId'> {
  lastUsedAt: Date;
  premiumUntil: Date | null;
  version: string | null;
}

interface LinkRow {
  id: string;
  tripId: string;
  version: string;
  premiumUntil: Date | null;
}

@Injectable()
export class SessionsService {
  /** Saves checking a signature again. Whether the session still stands is read every time. */
  private readonly sessionIds = new LRUCache<string, string>({
    max: 10_000,
    memoMethod: token => this.sessionIdIn(token),
  });

  constructor(
    private readonly db: Database,
    private readonly connection: Connection,
    private readonly jwt: JwtService,
    private readonly clock: Clock,
  ) {}

  /** Returns the session's token. */
  async open(holder: { userId: string } | { shareLinkId: string }): Promise<string> {
    const { id } = await this.db.session.create({
      data: { ...holder, lastUsedAt: this.clock.date() },
    });
    return this.jwt.sign({ sid: id });
  }

  async end(id: string): Promise<void> {
    await this.db.session.deleteMany({ where: { id } });
  }

  /** The caller's `trip` is null unless `tripId` is one of their own. */
  async callerWith(token: string, tripId: string | null): Promise<Caller> {
    const sessionId = this.sessionIds.memo(token);
    const { rows } = await this.connection.pool.query<CallerRow>({
      ...CALLER_QUERY,
      values: [sessionId, tripId],
    });
    const [session] = rows;
    const idleMs = session ? this.clock.now() - session.lastUsedAt.getTime() : Infinity;
    if (!session || idleMs > SESSION_LIFE_MS) {
      throw unauthorized();
    }
    if (idleMs > HOUR_MS) {
      await this.db.session.updateMany({
        where: { id: sessionId },
        data: { lastUsedAt: this.clock.date() },
      });
    }
    const { userId, shareLinkId, version } = session;
    const premiumVersion = this.premiumVersion(session);
    const trip = tripId && version ? { id: tripId, version: `${version} ${premiumVersion}` } : null;
    return { sessionId, userId, shareLinkId, premiumVersion, trip };
  }

  /** Revoked, deleted and unknown tokens are refused alike. */
  async activeLink(token: string): Promise<{ id: string; trip: TripStamp }> {
    const [link] = SHARE_TOKEN.test(token)
      ? (await this.connection.pool.query<LinkRow>({ ...LINK_QUERY, values: [token] })).rows
      : [];
    if (!link) {
      throw linkInactive();
    }
    const version = `${link.version} ${this.premiumVersion(link)}`;
    return { id: link.id, trip: { id: link.tripId, version } };
  }

  /** Premium lapses with no write, so the clock is part of its version. */
  private premiumVersion({ premiumUntil }: { premiumUntil: Date | null }): string {
    const untilMs = premiumUntil?.getTime() ?? null;
    return `${untilMs} ${isPremium('free', untilMs, this.clock.now())}`;
  }

  private sessionIdIn(token: string): string {
    try {
      return this.jwt.verify<{ sid: string }>(token).sid;
    } catch {
      throw unauthorized();
    }
  }
}
