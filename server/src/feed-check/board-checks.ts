import { MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import { CallBudget } from '../feeds/live-boards/budget.ts';
import { Darwin, MAX_WINDOW_MINUTES } from '../feeds/live-boards/darwin.ts';
import { parseDetails } from '../feeds/live-boards/parse.ts';
import type { Transport } from '../feeds/live-boards/transport.ts';

/** Gatwick Airport has departures all night, so its board is almost never empty. */
const BOARD_WINDOW = { crs: 'GTW', timeOffset: 0, timeWindow: MAX_WINDOW_MINUTES };
const MAX_CLOCK_SKEW_MINUTES = 2;
/** Large enough never to refuse the few calls of a check. */
const CALLS_PER_MONTH = 1000;

const createDarwin = (transport: Transport, clock: Clock) =>
  new Darwin(transport, new CallBudget(CALLS_PER_MONTH, clock), clock);

export async function checkBoards(transport: Transport, clock: Clock): Promise<string> {
  const darwin = createDarwin(transport, clock);
  const detailedBoard = await darwin.board('GetDepBoardWithDetails', BOARD_WINDOW);
  const skewMinutes = Math.round(Math.abs(clock.now() - detailedBoard.generatedAt) / MINUTE_MS);
  if (skewMinutes > MAX_CLOCK_SKEW_MINUTES) {
    throw new Error(`the board's time differs from the system clock by ${skewMinutes} minutes: check the clock`);
  }
  const { rows } = await darwin.board('GetDepartureBoard', BOARD_WINDOW);
  return `${rows.length} departures from ${BOARD_WINDOW.crs}`;
}

export async function checkServiceDetails(transport: Transport, clock: Clock): Promise<string> {
  const darwin = createDarwin(transport, clock);
  const board = await darwin.board('GetDepBoardWithDetails', BOARD_WINDOW).catch(() => null);
  const row = board?.rows.at(-1);
  if (!row) throw new Error(`not checked: the board at ${BOARD_WINDOW.crs} gave no service id to look up`);
  // `darwin.details` sends the same request, but would take the 404 of a wrong URL for an expired id.
  const details = await transport.details?.(row.darwinId, (body) => parseDetails(body, row.bookedAt));
  if (!details) throw new Error('the feed returned no details for a service on the current board');
  return `${details.call.run.points.length} calling points of one service`;
}
