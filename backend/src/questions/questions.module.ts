import { Module } from '@nestjs/common';
import { AdvisorModule } from '../advisor/advisor.module';
import { AllowanceModule } from '../allowance/allowance.module';
import { QuestionsController } from './questions.controller';
import { QuestionsService } from './questions.service';

@Module({
  imports: [AdvisorModule, AllowanceModule],
  controllers: [QuestionsController],
  providers: [QuestionsService],
})
export class QuestionsModule {}
