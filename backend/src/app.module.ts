import { Module } from '@nestjs/common';
import { AccessModule } from './access/access.module';
import { AccountsModule } from './accounts/accounts.module';
import { AdvisoriesModule } from './advisories/advisories.module';
import { ClockModule } from './clock/clock.module';
import { CompanionsModule } from './companions/companions.module';
import { DatabaseModule } from './database/database.module';
import { HealthModule } from './health/health.module';
import { HttpModule } from './http/http.module';
import { PlacesModule } from './places/places.module';
import { PlanModule } from './plan/plan.module';
import { PurchasesModule } from './purchases/purchases.module';
import { QuestionsModule } from './questions/questions.module';
import { RemindersModule } from './reminders/reminders.module';
import { SettingsModule } from './settings/settings.module';
import { ShareModule } from './share/share.module';
import { TripsModule } from './trips/trips.module';

@Module({
  imports: [
    SettingsModule,
    ClockModule,
    DatabaseModule,
    HttpModule,
    AccessModule,
    HealthModule,
    TripsModule,
    PlanModule,
    ShareModule,
    QuestionsModule,
    PlacesModule,
    AccountsModule,
    CompanionsModule,
    RemindersModule,
    PurchasesModule,
    AdvisoriesModule,
  ],
})
export class AppModule {}
