import type { Purchase, PurchaseInput } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import type { Purchase as PurchaseRow } from '../generated/client';
import { Settings } from '../settings/settings';
import { AppStore } from './apple/app-store';
import { PlayStore } from './google/play-store';
import { recordNotification, recordReceipt, spendSpareUnlock } from './ledger';
import { badReceipt } from './refusals';
import { stateAt, type StoreReport } from './store-report';
import { isTestReceipt, readTestReceipt } from './test-receipt';

@Injectable()
export class PurchasesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly appStore: AppStore,
    private readonly playStore: PlayStore,
  ) {}

  async list(userId: string): Promise<Purchase[]> {
    const rows = await this.db.purchase.findMany({
      where: { userId },
      orderBy: [{ reportedAt: 'asc' }, { id: 'asc' }],
    });
    return rows.map(row => this.view(row));
  }

  async submit(userId: string, input: PurchaseInput): Promise<Purchase> {
    const report = await this.verify(input);
    if (report.productId !== input.productId) {
      throw badReceipt('This receipt is for another product.');
    }
    const claim = { userId, tripId: input.tripId };
    return this.view(
      await this.db.$transaction(tx => recordReceipt(tx, report, claim, this.clock.date())),
    );
  }

  async spend(userId: string, id: string, tripId: string): Promise<Purchase> {
    return this.view(await this.db.$transaction(tx => spendSpareUnlock(tx, userId, id, tripId)));
  }

  /** A notification that changes nothing here has no report. */
  async notified(report: StoreReport | null): Promise<void> {
    if (report) {
      await this.db.$transaction(tx => recordNotification(tx, report, this.clock.date()));
    }
  }

  private async verify(input: PurchaseInput): Promise<StoreReport> {
    if (!isTestReceipt(input.receipt)) {
      return input.store === 'apple'
        ? this.appStore.readReceipt(input.receipt)
        : this.playStore.lookUp(input.productId, input.receipt);
    }
    if (this.settings.BILLING !== 'local') {
      throw badReceipt('This server does not accept test receipts.');
    }
    return readTestReceipt(input, this.clock.date());
  }

  private view({ originId, reportedAt, state, expiresAt, ...row }: PurchaseRow): Purchase {
    return {
      ...row,
      expiresAt: expiresAt?.toISOString() ?? null,
      state: stateAt({ refunded: state === 'refunded', expiresAt }, this.clock.date()),
    };
  }
}
