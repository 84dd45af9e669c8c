import { Module } from '@nestjs/common';
import { AdvisorModule } from '../advisor/advisor.module';
import { AllowanceModule } from '../allowance/allowance.module';
import { GenerationService } from './generation.service';
import { PlanController } from './plan.controller';
import { PlanService } from './plan.service';

@Module({
  imports: [AdvisorModule, AllowanceModule],
  controllers: [PlanController],
  providers: [PlanService, GenerationService],
})
export class PlanModule {}
