import { idField } from '@countdown/core';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { notFound, unauthorized } from '../http/refusal';
import { accessOf, type Caller, type GuardedRequest } from './access';
import { SessionsService } from './sessions.service';

const bearerToken = (request: Request): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Guards every route, and scopes each one that has a `:tripId` to the trip's owner. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(private readonly sessions: SessionsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<GuardedRequest>();
    switch (accessOf(context.getHandler())) {
      case 'owner':
        request.caller = await this.owner(request);
        break;
      case 'viewer':
        request.caller = await this.viewer(request);
        break;
      case 'anySession':
        request.caller = await this.sessions.callerWith(bearerToken(request), null);
        break;
    }
    return true;
  }

  private async owner(request: Request): Promise<Caller> {
    const { tripId } = request.params;
    const validId = tripId ? idField.safeParse(tripId).data : null;
    const caller = await this.sessions.callerWith(bearerToken(request), validId ?? null);
    if (!caller.userId) {
      throw unauthorized();
    }
    if (tripId && !caller.trip) {
      throw notFound('trip');
    }
    return caller;
  }

  private async viewer(request: Request): Promise<Caller> {
    // The link comes first, so that an open session on a revoked link is told why.
    const link = await this.sessions.activeLink(String(request.params.token));
    const caller = await this.sessions.callerWith(bearerToken(request), null);
    if (caller.shareLinkId !== link.id) {
      throw unauthorized('Open the share link again to continue.');
    }
    return { ...caller, trip: link.trip };
  }
}
