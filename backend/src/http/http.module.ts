import { Global, Module } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { LoggerModule } from 'nestjs-pino';
import { Settings } from '../settings/settings';
import { loggingOptions } from './logging';
import { RefusalFilter } from './refusal.filter';
import { ReplyCache } from './reply-cache';
import { ServerAddress } from './server-address';
import { InputPipe } from './validation';

@Global()
@Module({
  imports: [LoggerModule.forRootAsync({ useFactory: loggingOptions, inject: [Settings] })],
  providers: [
    ReplyCache,
    ServerAddress,
    { provide: APP_FILTER, useClass: RefusalFilter },
    { provide: APP_PIPE, useClass: InputPipe },
  ],
  exports: [ReplyCache, ServerAddress],
})
export class HttpModule {}
