import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import { Clock } from '../clock/clock';
import { Connection } from '../database/connection';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';
import { ExpiryJob } from './expiry.job';
import { rateLimits } from './rate-limits';
import { SessionGuard } from './session.guard';
import { SessionsService } from './sessions.service';
import { signingKey } from './signing-key';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({ useFactory: rateLimits, inject: [Settings, Database, Clock] }),
    JwtModule.registerAsync({
      // The connection is awaited so that the data folder exists and is locked.
      inject: [Settings, Connection],
      useFactory: (settings: Settings) => ({
        secret: signingKey(settings),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  providers: [
    SessionsService,
    ExpiryJob,
    { provide: APP_GUARD, useClass: ThrottlerGuard },
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [SessionsService],
})
export class AccessModule {}
