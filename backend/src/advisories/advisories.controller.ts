import { Controller, Get, Param } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { notFound } from '../http/refusal';
import { AdvisoryDto, AdvisoryParamsDto } from './dto/advisory.dto';
import { isStale } from './freshness';

const SOURCE = 'Government of Canada';

@Controller('advisories')
export class AdvisoriesController {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  @Get(':countryCode')
  @ApiOkResponse({ type: AdvisoryDto })
  async read(@Param() { countryCode }: AdvisoryParamsDto): Promise<AdvisoryDto> {
    const row = await this.db.advisory.findUnique({ where: { countryCode } });
    if (!row || isStale(row.generatedAt, this.clock.now())) {
      throw notFound('advisory');
    }
    const { level, text, url, publishedAt } = row;
    return {
      countryCode,
      level,
      text,
      url,
      source: SOURCE,
      publishedAt: publishedAt.toISOString(),
    };
  }
}
