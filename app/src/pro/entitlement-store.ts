import { entitlement, INSTALL_ID_HEADER, type Entitlement, type Receipt } from '@train-times/core/api/entitlement';
import { isProAt } from '@train-times/core/subscriptions/pro-deadline';
import { MINUTE_MS, SECOND_MS, toIso, type Instant } from '@train-times/core/time/instant';
import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import * as z from 'zod';
import type { Api } from '../model/api';
import { StoredValue } from '../model/stored-value';
import type { TextStorage } from '../platform/storage/types';

/** Leaves the network to the first board. */
export const START_UP_DELAY_MS = 2 * SECOND_MS;
const TICK_MS = MINUTE_MS;
const MAX_AGE_MS = 15 * MINUTE_MS;

const cachedEntitlement = entitlement.extend({ checkedAt: z.iso.datetime() });
export type CachedEntitlement = z.infer<typeof cachedEntitlement>;

export type ReceiptEndpoint = 'purchase' | 'restore';

/** The server's last answer on whether this installation has Pro, cached on the device. */
export class EntitlementStore {
  /** Null until the server has answered once. */
  current: CachedEntitlement | null;
  private now: Instant;
  /** Lets `refresh` discard an answer that was requested before a receipt was accepted. */
  private acceptedReceiptCount = 0;
  private readonly api: Api;
  private readonly headers: Record<string, string>;
  private readonly stored: StoredValue<CachedEntitlement>;

  constructor(api: Api, storage: TextStorage, installId: string) {
    this.api = api;
    this.headers = { [INSTALL_ID_HEADER]: installId };
    this.stored = new StoredValue(storage, { name: 'entitlement', version: 1, schema: cachedEntitlement });
    this.current = this.stored.read();
    this.now = api.clock.now();
    makeObservable<this, 'now' | 'save' | 'tick'>(this, {
      current: observableRef,
      now: observable,
      isPro: computed,
      save: action,
      tick: action,
    });
  }

  get isPro(): boolean {
    return isProAt(this.current, this.now);
  }

  /** Refreshes soon after start-up and then periodically, until the returned function is called. */
  watch(): () => void {
    this.tick();
    const startUpTimer = setTimeout(() => void this.refresh(), START_UP_DELAY_MS);
    const interval = setInterval(() => {
      this.tick();
      if (this.isRefreshDue()) void this.refresh();
    }, TICK_MS);
    return () => {
      clearTimeout(startUpTimer);
      clearInterval(interval);
    };
  }

  /** Never rejects: after any failure the cached entitlement still applies. */
  async refresh(): Promise<void> {
    const countAtRequest = this.acceptedReceiptCount;
    const answer = await this.api
      .requestValid('/entitlement', entitlement, { headers: this.headers })
      .catch(() => null);
    if (answer && countAtRequest === this.acceptedReceiptCount) this.save(answer);
  }

  /** Has the server verify and record `receipt`. Rejects with an `ApiFailure`, of status 422 for a refusal. */
  async submitReceipt(endpoint: ReceiptEndpoint, receipt: Receipt): Promise<void> {
    const answer = await this.api.requestValid(`/entitlement/${endpoint}`, entitlement, {
      method: 'POST',
      headers: { ...this.headers, 'content-type': 'application/json' },
      body: JSON.stringify(receipt),
    });
    this.acceptedReceiptCount += 1;
    this.save(answer);
  }

  private isRefreshDue(): boolean {
    if (!this.current) return true;
    const { checkedAt, expiresAt } = this.current;
    const hasExpired = expiresAt !== null && Date.parse(expiresAt) <= this.now;
    return hasExpired || this.now - Date.parse(checkedAt) >= MAX_AGE_MS;
  }

  private save(answer: Entitlement): void {
    this.tick();
    this.current = { ...answer, checkedAt: toIso(this.now) };
    this.stored.write(this.current);
  }

  private tick(): void {
    this.now = this.api.clock.now();
  }
}
