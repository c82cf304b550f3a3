import type { RichText } from '@train-times/core/api/common';
import { knownAt, leaving, pointOf } from '@train-times/core/railway/timings';
import { MINUTE_MS, SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { nullIfUnavailable } from '../feed-unavailable.ts';
import { MAX_WINDOW_MINUTES, type Darwin } from './darwin.ts';
import type { Board, Row } from './parse.ts';

/** An answer with calling points is cut at 10 rows or at 25, and does not say so. */
const LOWEST_ROW_CAP = 10;
/** A page that gets fewer rows further than this is choked. */
const LEAST_PROGRESS_ROWS = 3;
const PLAIN_PAGE_MINUTES = 15;
/** Allows for the feed's clock having moved on by the time that it reads the request. */
const OFFSET_MARGIN_MS = 10 * SECOND_MS;
/** The feed keeps a train listed for about two minutes after it leaves. */
const LONG_GONE_MS = 4 * MINUTE_MS;

export interface PageQuery {
  readonly crs: string;
  /** The booked time to start from; minus infinity for the first page, which has the late trains too. */
  readonly from: Instant;
  readonly feedNow: Instant;
}

/** Lists every service that has yet to leave and is booked from `from` up to, but not at, `until`. */
export interface Page<R extends Row = Row> {
  readonly from: Instant;
  readonly until: Instant;
  /** Late trains, or those of one minute, filled it. Asking again from `until` would get much the same rows. */
  readonly isChoked: boolean;
  readonly rows: readonly R[];
  readonly messages: readonly RichText[];
  readonly generatedAt: Instant;
}

const offsetFor = ({ from, feedNow }: PageQuery) =>
  Math.max(0, Math.floor((from - feedNow - OFFSET_MARGIN_MS) / MINUTE_MS));

/** Where an answer may have been cut. Should the cap count trains alone, a late bus says nothing of them. */
function cutAt({ rows }: Board): Instant {
  const trains = rows.filter(({ call }) => call.run.vehicle === 'train');
  return (trains.length >= LOWEST_ROW_CAP ? trains : rows).at(-1)!.bookedAt;
}

/** One call for as many services as the feed will give with their calling points. */
export async function fetchDetailedPage(darwin: Darwin, query: PageQuery): Promise<Page> {
  const { crs, from } = query;
  const timeOffset = offsetFor(query);
  const board = await darwin.board('GetDepBoardWithDetails', { crs, timeOffset, timeWindow: MAX_WINDOW_MINUTES });
  const start = board.generatedAt + timeOffset * MINUTE_MS;
  const end = start + MAX_WINDOW_MINUTES * MINUTE_MS;
  const whole = { ...board, from, until: Math.max(from, end + 1), isChoked: false };
  if (board.sentCount < LOWEST_ROW_CAP) return whole;

  const isChoked = board.rows.filter(({ bookedAt }) => bookedAt > Math.max(from, start)).length < LEAST_PROGRESS_ROWS;
  const isLongGone = ({ call }: Row) => (knownAt(leaving(pointOf(call))) ?? Infinity) < start - LONG_GONE_MS;
  // A feed that ignores the window has no more to give, however it is asked.
  if (isChoked && board.rows.some(isLongGone)) return whole;
  return { ...board, from, until: Math.max(from, cutAt(board)), isChoked };
}

/** Gets past a choked page. The plain board is not cut short, but its calling points cost a call a service. */
export async function fetchPlainPage(darwin: Darwin, query: PageQuery): Promise<Page> {
  const { crs, from, feedNow } = query;
  // The window starts up to two minutes early, from rounding and the margin.
  const window = { crs, timeOffset: offsetFor(query), timeWindow: PLAIN_PAGE_MINUTES + 2 };
  const board = await darwin.board('GetDepartureBoard', window);
  const until = Math.max(from, feedNow) + PLAIN_PAGE_MINUTES * MINUTE_MS;

  async function withCallingPoints(row: Row): Promise<Row> {
    const details = await darwin.details(row).catch(nullIfUnavailable);
    if (!details || leaving(pointOf(details.call)).booked !== row.bookedAt) return row;
    return { ...row, ...details, call: { ...details.call, destinations: row.call.destinations } };
  }
  const wanted = board.rows.filter(({ bookedAt }) => bookedAt >= from && bookedAt < until);
  return { ...board, from, until, isChoked: false, rows: await Promise.all(wanted.map(withCallingPoints)) };
}
