import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { Settings } from './settings';
import { ENVIRONMENT, type Environment } from './settings-from';

/** The process's variables, with the working folder's `.env` filling in those that are unset. */
async function readEnvironment(): Promise<Environment> {
  await ConfigModule.forRoot();
  return process.env;
}

@Global()
@Module({
  providers: [{ provide: ENVIRONMENT, useFactory: readEnvironment }, Settings],
  exports: [ENVIRONMENT, Settings],
})
export class SettingsModule {}
