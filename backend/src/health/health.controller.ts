import { Controller, Get } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import * as z from 'zod';
import { Public } from '../access/access';
import { Database } from '../database/database';
import { Replies } from '../http/openapi';

@Controller('health')
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get()
  @Public()
  @SkipThrottle()
  @Replies(200, z.object({ status: z.literal('ok') }))
  async check(): Promise<{ status: 'ok' }> {
    await this.db.$queryRaw`SELECT 1`;
    return { status: 'ok' };
  }
}
