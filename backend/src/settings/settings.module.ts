import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { join } from 'node:path';
import { ROOT_DIR } from '../paths';
import { Settings } from './settings';
import { ENVIRONMENT, type Environment } from './settings-from';

/** The process's variables, with the root `.env` filling in those that are unset. */
async function readEnvironment(): Promise<Environment> {
  await ConfigModule.forRoot({ envFilePath: join(ROOT_DIR, '.env') });
  return process.env;
}

@Global()
@Module({
  providers: [{ provide: ENVIRONMENT, useFactory: readEnvironment }, Settings],
  exports: [ENVIRONMENT, Settings],
})
export class SettingsModule {}
