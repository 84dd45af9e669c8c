import { purchaseInputSchema, unlockTargetSchema } from '@countdown/core';
import { createZodDto } from 'nestjs-zod';
import * as z from 'zod';

export class PurchaseInputDto extends createZodDto(purchaseInputSchema) {}
export class UnlockTargetDto extends createZodDto(unlockTargetSchema) {}

export class AppleNotificationDto extends createZodDto(
  z.object({ signedPayload: z.string('Send a version 2 App Store server notification.') }),
) {}

const PUSH_MESSAGE = 'Send a Pub/Sub push message.';
export class PlayNotificationDto extends createZodDto(
  z.object({ message: z.object({ data: z.string(PUSH_MESSAGE) }, PUSH_MESSAGE) }),
) {}
