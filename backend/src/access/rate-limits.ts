import { MINUTE_MS, SECOND_MS } from '@countdown/core';
import type { ExecutionContext } from '@nestjs/common';
import type { ThrottlerModuleOptions, ThrottlerStorage } from '@nestjs/throttler';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../clock/clock';
import type { Database } from '../database/database';
import type { Settings } from '../settings/settings';
import { accessOf, isSignInLimited } from './access';

const SHARE_OF_LIMIT = { signedIn: 1, anonymous: 1 / 4, signIn: 1 / 40 };

function bucketOf(context: ExecutionContext): keyof typeof SHARE_OF_LIMIT {
  const handler = context.getHandler();
  if (isSignInLimited(handler)) {
    return 'signIn';
  }
  return ['public', 'viewer'].includes(accessOf(handler)) ? 'anonymous' : 'signedIn';
}

interface Count {
  hits: number;
  resetsAt: Date;
}

/** Sign-ins are counted in the database. The rest stay in memory, so that a read writes nothing. */
class RequestCounts implements ThrottlerStorage {
  private readonly local = new LRUCache<string, Count>({ max: 50_000 });

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async increment(
    key: string,
    ttl: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const now = this.clock.date();
    const fresh = { hits: 1, resetsAt: new Date(now.getTime() + ttl) };
    const { hits, resetsAt } = key.startsWith('signIn')
      ? await this.countShared(key, now, fresh)
      : this.countLocally(key, now, fresh);
    const seconds = Math.ceil((resetsAt.getTime() - now.getTime()) / SECOND_MS);
    return {
      totalHits: hits,
      isBlocked: hits > limit,
      timeToExpire: seconds,
      timeToBlockExpire: seconds,
    };
  }

  private countLocally(key: string, now: Date, fresh: Count): Count {
    const last = this.local.get(key);
    const count = last && last.resetsAt > now ? { ...last, hits: last.hits + 1 } : fresh;
    this.local.set(key, count);
    return count;
  }

  private async countShared(key: string, now: Date, fresh: Count): Promise<Count> {
    const [count] = await this.db.$queryRaw<[Count]>`
      INSERT INTO "RateCounter" AS c VALUES (${key}, 1, ${fresh.resetsAt})
      ON CONFLICT (key) DO UPDATE SET
        hits = CASE WHEN c."resetsAt" > ${now} THEN c.hits + 1 ELSE 1 END,
        "resetsAt" = CASE WHEN c."resetsAt" > ${now} THEN c."resetsAt" ELSE EXCLUDED."resetsAt" END
      RETURNING hits, "resetsAt"`;
    return count;
  }
}

export const rateLimits = (
  settings: Settings,
  db: Database,
  clock: Clock,
): ThrottlerModuleOptions => ({
  storage: new RequestCounts(db, clock),
  generateKey: (context, address) => `${bucketOf(context)} ${address}`,
  throttlers: [
    {
      ttl: MINUTE_MS,
      limit: context =>
        Math.ceil(settings.RATE_LIMIT_PER_MINUTE * SHARE_OF_LIMIT[bucketOf(context)]),
    },
  ],
});
