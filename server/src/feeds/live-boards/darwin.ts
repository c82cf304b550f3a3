import type { Clock } from '@train-times/core/time/instant';
import { FeedCache } from '../feed-cache.ts';
import { nullIfUnknown } from '../feed-unavailable.ts';
import type { CallBudget } from './budget.ts';
import { THRIFTY_REFRESH_MS } from './freshness.ts';
import { parseBoard, parseDetails, type Board, type Handle, type News } from './parse.ts';
import type { BoardOperation, BoardQuery, Transport } from './transport.ts';

export const MAX_WINDOW_MINUTES = 120;
const MOST_ROWS = { GetDepBoardWithDetails: 25, GetDepartureBoard: 150 };

/** Darwin's live boards over either transport, within the budget. */
export class Darwin {
  readonly clock: Clock;
  private readonly transport: Transport;
  private readonly budget: CallBudget;

  constructor(transport: Transport, budget: CallBudget, clock: Clock) {
    this.transport = transport;
    this.budget = budget;
    this.clock = clock;
  }

  get hasDetails(): boolean {
    return this.transport.details !== null;
  }

  async board(operation: BoardOperation, window: Omit<BoardQuery, 'numRows'>): Promise<Board> {
    this.budget.spend();
    const timeOffset = Math.max(-MAX_WINDOW_MINUTES, Math.min(window.timeOffset, MAX_WINDOW_MINUTES - 1));
    const query = { ...window, timeOffset, numRows: MOST_ROWS[operation] };
    return this.transport.board(operation, query, (answer) => parseBoard(answer, timeOffset));
  }

  /** Null if the id has expired, or there is no key for service details. */
  async details({ darwinId, bookedAt }: Handle): Promise<News | null> {
    if (!this.transport.details) return null;
    this.budget.spend();
    return this.transport.details(darwinId, (answer) => parseDetails(answer, bookedAt)).catch(nullIfUnknown);
  }

  /** A cache that serves older answers while the budget is short. */
  createCache<T>(maxEntries: number): FeedCache<T> {
    const shouldMakeDo = (ageMs: number) => ageMs < THRIFTY_REFRESH_MS && this.budget.isShort();
    return new FeedCache({ clock: this.clock, maxEntries, shouldMakeDo });
  }
}
