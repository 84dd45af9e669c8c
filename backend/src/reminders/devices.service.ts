import type { Device } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { lockAccount } from '../database/locks';

const DEVICES_PER_ACCOUNT = 20;

@Injectable()
export class DevicesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** An uninstalled app cannot say goodbye, so the longest unheard-from makes room. */
  register(userId: string, device: Device): Promise<Device> {
    const { installId } = device;
    const data = { ...device, updatedAt: this.clock.date() };
    return this.db.$transaction(async tx => {
      await lockAccount(tx, userId);
      await tx.device.upsert({
        where: { userId_installId: { userId, installId } },
        create: { ...data, userId },
        update: data,
      });
      const surplus = await tx.device.findMany({
        where: { userId, installId: { not: installId } },
        orderBy: { updatedAt: 'desc' },
        skip: DEVICES_PER_ACCOUNT - 1,
      });
      await tx.device.deleteMany({
        where: { userId, installId: { in: surplus.map(old => old.installId) } },
      });
      return device;
    });
  }

  async remove(userId: string, installId: string): Promise<void> {
    await this.db.device.deleteMany({ where: { userId, installId } });
  }
}
