import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import type { Request } from 'express';
import { setTimeout as pause } from 'node:timers/promises';
import { invalidInput, Refusal } from '../http/refusal';

const HEADER = 'Idempotency-Key';
const KEY_MAX_LENGTH = 255;
const POLL_MS = 200;

export const AcceptsIdempotencyKey = (): MethodDecorator =>
  ApiHeader({ name: HEADER, required: false });

export const IdempotencyKey = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  const key = context.switchToHttp().getRequest<Request>().get(HEADER) || null;
  if (key && key.length > KEY_MAX_LENGTH) {
    throw invalidInput({ [HEADER]: `Use a key of at most ${KEY_MAX_LENGTH} characters.` });
  }
  return key;
});

export const keyReused = (): Refusal =>
  new Refusal(409, 'key_reused', `This ${HEADER} was already used for a different request.`);

/** A retry waits for the first attempt, which may be running on another replica. */
export async function waitWhile(stillRunning: () => Promise<boolean>): Promise<void> {
  while (await stillRunning()) {
    await pause(POLL_MS);
  }
}
