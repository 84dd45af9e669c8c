import type { IdentitySignIn } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { invalidInput } from '../http/refusal';

@Injectable()
export class IdentityService {
  /** Returns the account's id. */
  async signIn(request: IdentitySignIn): Promise<string> {
    throw invalidInput({ provider: `This server is not set up for ${request.provider} sign-in.` });
  }

  /** Called just before the account is deleted, outside any transaction. */
  async forget(_userId: string): Promise<void> {}
}
