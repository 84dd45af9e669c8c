import { Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { type AddressInfo, isIPv6 } from 'node:net';
import { Settings } from '../settings/settings';

@Injectable()
export class ServerAddress {
  constructor(
    private readonly settings: Settings,
    private readonly host: HttpAdapterHost,
  ) {}

  get local(): string {
    const { address, port } = this.host.httpAdapter.getHttpServer().address() as AddressInfo;
    const reachable = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
    return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
  }

  /** Never from the Host header, which the caller chooses. */
  get public(): string {
    return this.settings.PUBLIC_URL ?? this.local;
  }
}
