import { Module, type OnApplicationShutdown } from '@nestjs/common';
import { PasswordHasher } from '../accounts/password-hasher';
import { PasswordsService } from '../accounts/passwords.service';
import { ClockModule } from '../clock/clock.module';
import { Connection } from '../database/connection';
import { Database } from '../database/database';
import { borrow, findLender } from '../database/lending';
import { openDatabase } from '../database/open-database';
import { Settings } from '../settings/settings';
import { SettingsModule } from '../settings/settings.module';

async function connect(settings: Settings): Promise<Connection> {
  if (settings.DATABASE_URL) {
    console.log('Using the PostgreSQL database of DATABASE_URL.');
    return openDatabase(settings);
  }
  const lender = await findLender(settings.DATA_DIR);
  const route = lender ? ', through the running server' : '';
  console.log(`Using the embedded database in ${settings.DATA_DIR}${route}.`);
  return lender ? borrow(lender) : openDatabase(settings);
}

/** What commands need, without the server's routes and jobs. */
@Module({
  imports: [SettingsModule, ClockModule],
  providers: [
    { provide: Connection, useFactory: connect, inject: [Settings] },
    Database,
    PasswordsService,
    PasswordHasher,
  ],
})
export class CliModule implements OnApplicationShutdown {
  constructor(private readonly connection: Connection) {}

  onApplicationShutdown(): Promise<void> {
    return this.connection.close();
  }
}
