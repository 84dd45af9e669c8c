import { Module } from '@nestjs/common';
import { AdvisoriesController } from './advisories.controller';

@Module({ controllers: [AdvisoriesController] })
export class AdvisoriesModule {}
