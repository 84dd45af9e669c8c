import { passwordChangeSchema, registrationSchema, signInSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';
import { createUnionDto } from '../http/validation';

export class RegistrationDto extends createZodDto(registrationSchema) {}
export class SignInDto extends createUnionDto(signInSchema) {}
export class PasswordChangeDto extends createZodDto(passwordChangeSchema) {}
