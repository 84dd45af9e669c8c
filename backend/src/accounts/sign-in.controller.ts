import { type SessionGrant, sessionSchema, type SignInRequest } from '@countdown/core';
import { Body, Controller, Delete, Post } from '@nestjs/common';
import { ForAnySession, Public, SessionId, SignInLimited } from '../access/access';
import { SessionsService } from '../access/sessions.service';
import { Replies } from '../http/openapi';
import { RegistrationDto, SignInDto } from './accounts.dto';
import { AccountsService } from './accounts.service';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('register')
  @Public()
  @SignInLimited()
  @Replies(201, sessionSchema)
  register(@Body() credentials: RegistrationDto): Promise<SessionGrant> {
    return this.accounts.register(credentials);
  }

  @Post('session')
  @Public()
  @SignInLimited()
  @Replies(200, sessionSchema)
  signIn(@Body() request: SignInDto): Promise<SessionGrant> {
    return this.accounts.signIn(request as SignInRequest);
  }

  @Delete('session')
  @ForAnySession()
  @Replies(204)
  signOut(@SessionId() sessionId: string): Promise<void> {
    return this.sessions.end(sessionId);
  }
}
