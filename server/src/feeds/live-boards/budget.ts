import { DAY_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import { FeedUnavailable } from '../feed-unavailable.ts';

const MONTH_DAYS = 31;
/** Even a small budget can be spent this fast, which is enough for one busy board. */
const LEAST_BURST = 50;

/** Spreads a month's calls evenly. A day's share can be saved up, so that the night pays for the rush hour. */
export class CallBudget {
  private readonly clock: Clock;
  private readonly mostSaved: number;
  private readonly callsPerMs: number;
  /** Kept back for what has no older answer to fall back on. */
  private readonly reserve: number;
  private saved: number;
  private countedAt: Instant;

  constructor(callsPerMonth: number, clock: Clock) {
    const burst = Math.min(LEAST_BURST, Math.ceil(callsPerMonth / 2));
    this.clock = clock;
    this.mostSaved = Math.max(burst, callsPerMonth / MONTH_DAYS);
    this.callsPerMs = (callsPerMonth - this.mostSaved) / (MONTH_DAYS * DAY_MS);
    // An hour's share to start with, so that restarts cannot mint much.
    this.saved = Math.max(burst, this.mostSaved / 24);
    this.reserve = this.saved / 4;
    this.countedAt = clock.now();
  }

  isShort(): boolean {
    return this.available() < this.reserve;
  }

  spend(): void {
    if (this.available() < 1) throw new FeedUnavailable('the budget of calls to the feed is spent for now');
    this.saved--;
  }

  private available(): number {
    const now = this.clock.now();
    this.saved = Math.min(this.mostSaved, this.saved + Math.max(0, now - this.countedAt) * this.callsPerMs);
    this.countedAt = now;
    return this.saved;
  }
}
