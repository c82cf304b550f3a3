import { SECOND_MS, type Clock, type Instant } from '@train-times/core/time/instant';

/** The phone's clock, put right by the server's whenever an answer proves it wrong. */
export class ServerClock implements Clock {
  private readonly device: Clock;
  private correctionMs = 0;

  constructor(device: Clock) {
    this.device = device;
  }

  now(): Instant {
    return this.device.now() + this.correctionMs;
  }

  /** Learns from the headers of an answer that has just arrived, `waitedMs` after it was asked for. */
  learn(headers: Headers, waitedMs: number): void {
    const earliest = Date.parse(headers.get('Date') ?? '') + Number(headers.get('Age')) * SECOND_MS;
    const error = earliest - this.now();
    // An answer may have waited in the phone's own cache, so it is weaker proof that the clock is fast than slow.
    if (error > 2 * SECOND_MS || error < -waitedMs - 30 * SECOND_MS) this.correctionMs += error + SECOND_MS / 2;
  }
}
