import type { RichText } from '@train-times/core/api/common';
import type { Vehicle } from '@train-times/core/railway/run';
import { MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { toRichText } from '../rich-text.ts';
import { parseCall, type UnnamedCall } from './parse-call.ts';
import { bookedDeparture, dated, parseTiming } from './parse-times.ts';
import { wireBoard, wireDetails, wireRow, type WireStation } from './wire.ts';

const WITHHELD_NOTICE = 'National Rail is not showing services at this station at present.';
/** A forecast is moved on when it falls due, so a time this far past is a report. */
const SURELY_GONE_MS = 2 * MINUTE_MS;

/** What one answer said of one service. */
export interface News {
  readonly call: UnnamedCall;
  /** Whether the run's first point is where the service starts. */
  readonly hasOrigin: boolean;
  readonly generatedAt: Instant;
}

/** What Darwin knows one service by at one station, until about two minutes after it leaves. */
export interface Handle {
  readonly darwinId: string;
  readonly bookedAt: Instant;
}

export interface Row extends News, Handle {}

export interface Board {
  readonly generatedAt: Instant;
  /** In booked order. */
  readonly rows: readonly Row[];
  /** How many rows were sent, readable or not. */
  readonly sentCount: number;
  readonly messages: readonly RichText[];
}

function parseRows(sent: readonly unknown[], vehicle: Vehicle, station: WireStation, offsetMinutes: number): Row[] {
  const { generatedAt } = station;
  const rows: Row[] = [];
  // Rows come in booked order, which tells the two halves of autumn's repeated hour apart.
  let notBefore = generatedAt + offsetMinutes * MINUTE_MS;
  for (const each of sent) {
    const row = wireRow.safeParse(each).data;
    const bookedAt = row && bookedDeparture(row.std, row.etd, notBefore);
    if (!row || !bookedAt) continue;
    notBefore = Math.max(notBefore, bookedAt);

    // A board of the past gives the actual departure in the place of the forecast.
    const leaves = parseTiming(bookedAt, row.etd, null).expected ?? Infinity;
    if (offsetMinutes < 0 && leaves <= generatedAt - SURELY_GONE_MS) row.atd = row.etd;
    row.serviceType ??= vehicle;

    const call = parseCall(row, station, bookedAt);
    const hasOrigin = call.index > 0 || row.origin.some(({ crs }) => crs === station.crs);
    rows.push({ call, hasOrigin, generatedAt, darwinId: row.serviceID, bookedAt });
  }
  return rows;
}

/** Reads a board whose window starts `offsetMinutes` from now. A row that cannot be read costs only itself. */
export function parseBoard(answer: unknown, offsetMinutes: number): Board {
  const board = wireBoard.parse(answer);
  const rows: Row[] = [];
  let sentCount = 0;
  for (const vehicle of ['train', 'bus', 'ferry'] as const) {
    const sent = board[`${vehicle}Services`] ?? [];
    rows.push(...parseRows(sent, vehicle, board, offsetMinutes));
    sentCount += sent.length;
  }
  if (sentCount > 0 && rows.length === 0) throw new Error('No row could be read');

  const notices = board.nrccMessages.map(({ Value }) => Value ?? '');
  if (!board.areServicesAvailable) notices.push(WITHHELD_NOTICE);
  return {
    generatedAt: board.generatedAt,
    rows: rows.sort((a, b) => a.bookedAt - b.bookedAt),
    sentCount,
    messages: notices.map(toRichText).filter((blocks) => blocks.length > 0),
  };
}

/** Reads the details of a row booked at `listedAt`. Null for the empty answer that an expired id gets. */
export function parseDetails(answer: unknown, listedAt: Instant): News | null {
  if (answer === null) return null;
  const details = wireDetails.parse(answer);
  const bookedAt = dated(details.std ?? details.sta, 'after', listedAt);
  if (bookedAt === null) throw new Error('The service has no booked time');
  return { call: parseCall(details, details, bookedAt), hasOrigin: true, generatedAt: details.generatedAt };
}
