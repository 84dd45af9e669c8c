import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { Settings } from '../settings/settings';
import { Connection } from './connection';
import { Database } from './database';
import { openDatabase } from './open-database';

@Global()
@Module({
  providers: [{ provide: Connection, useFactory: openDatabase, inject: [Settings] }, Database],
  exports: [Connection, Database],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly connection: Connection) {}

  onApplicationShutdown(): Promise<void> {
    return this.connection.close();
  }
}
