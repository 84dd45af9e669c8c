import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';

/** Who may call a route. An unmarked route is for signed-in owners. */
export type Access = 'owner' | 'viewer' | 'anySession' | 'public';

const ACCESS = Symbol('access');
const CHECKS_PASSWORD = Symbol('checks password');

export const Public = (): MethodDecorator =>
  applyDecorators(SetMetadata(ACCESS, 'public'), ApiOperation({ security: [] }));
/** Needs a viewer's session for the link named by `:token`. */
export const ForViewers = (): MethodDecorator => SetMetadata(ACCESS, 'viewer');
export const ForAnySession = (): MethodDecorator => SetMetadata(ACCESS, 'anySession');
/** Puts the route under the sign-in limit, which all replicas share. */
export const SignInLimited = (): MethodDecorator => SetMetadata(CHECKS_PASSWORD, true);

export const accessOf = (handler: object): Access =>
  Reflect.getMetadata(ACCESS, handler) ?? 'owner';
export const isSignInLimited = (handler: object): boolean =>
  Reflect.hasMetadata(CHECKS_PASSWORD, handler);

export interface TripStamp {
  id: string;
  /** Changes with anything in the trip, its plan or its questions, and when Premium starts or ends. */
  version: string;
}

export interface Caller {
  sessionId: string;
  userId: string | null;
  shareLinkId: string | null;
  /** Changes when the account's Premium starts, is extended or ends. */
  premiumVersion: string;
  trip: TripStamp | null;
}

export type GuardedRequest = Request & { caller: Caller };

const fromCaller = (pick: (caller: Caller) => unknown): (() => ParameterDecorator) =>
  createParamDecorator((_data: unknown, context: ExecutionContext) =>
    pick(context.switchToHttp().getRequest<GuardedRequest>().caller),
  );

export const UserId = fromCaller(caller => caller.userId);
export const SessionId = fromCaller(caller => caller.sessionId);
export const PremiumVersion = fromCaller(caller => caller.premiumVersion);
/** The trip named by `:tripId` or `:token`. The guard has checked that the caller may use it. */
export const GuardedTrip = fromCaller(caller => caller.trip);
