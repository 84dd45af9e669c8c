import { type User, userSchema } from '@countdown/core';
import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { SessionId, SignInLimited, UserId } from '../access/access';
import { Replies } from '../http/openapi';
import { PasswordChangeDto } from './accounts.dto';
import { AccountsService } from './accounts.service';
import { PasswordsService } from './passwords.service';

@Controller('me')
export class MeController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly passwords: PasswordsService,
  ) {}

  @Get()
  @Replies(200, userSchema)
  describe(@UserId() userId: string): Promise<User> {
    return this.accounts.describe(userId);
  }

  @Put('password')
  @SignInLimited()
  @Replies(204)
  changePassword(
    @UserId() userId: string,
    @SessionId() sessionId: string,
    @Body() change: PasswordChangeDto,
  ): Promise<void> {
    return this.passwords.change(userId, sessionId, change);
  }

  @Delete()
  @Replies(204)
  remove(@UserId() userId: string): Promise<void> {
    return this.accounts.remove(userId);
  }
}
