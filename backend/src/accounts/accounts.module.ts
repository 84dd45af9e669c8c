import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { IdentityModule } from '../identity/identity.module';
import { AccountsService } from './accounts.service';
import { MeController } from './me.controller';
import { PasswordHasher } from './password-hasher';
import { PasswordsService } from './passwords.service';
import { SignInController } from './sign-in.controller';

@Module({
  imports: [AccessModule, IdentityModule],
  controllers: [SignInController, MeController],
  providers: [AccountsService, PasswordsService, PasswordHasher],
})
export class AccountsModule {}
