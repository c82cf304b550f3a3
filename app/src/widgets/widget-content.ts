import type { Tone, WidgetBoard, WidgetRow, WidgetSection, WidgetSummary } from '@train-times/core/api/widget';
import { HOUR_MS, MINUTE_MS, type Instant } from '@train-times/core/time/instant';
import { railClock, railDate } from '@train-times/core/time/rail-time';
import { toneAsOf } from '../ui/tone-as-of';

/** Past this age, a board's `good` tones are drawn as `muted`. */
export const MAX_LIVE_AGE_MS = 10 * MINUTE_MS;
/** Past this age, a clock time alone could be mistaken for today's. */
const MAX_CLOCK_TIME_AGE_MS = 12 * HOUR_MS;

export const MESSAGES = {
  locked: 'Pro required',
  noStation: 'Choose a station',
  noBoard: 'No live data. Try refreshing.',
  noTrains: 'No trains are due',
  expired: 'Refresh for the next trains',
};

export type RefreshState = 'idle' | 'pending' | 'failed';

export interface BoardState {
  readonly stationName: string;
  readonly canSwap: boolean;
  readonly board: WidgetBoard | null;
  readonly refreshState: RefreshState;
}

/** What a widget shows at one instant. `BoardContent.swift` is the iOS counterpart. */
export interface BoardContent {
  readonly stationName: string;
  readonly canSwap: boolean;
  readonly rows: readonly WidgetRow[];
  /** Shown when `rows` is empty. */
  readonly emptyMessage: string;
  readonly freshness: { readonly label: string; readonly dataTime: string; readonly tone: Tone };
  readonly disruption: WidgetSummary | null;
  readonly sections: readonly WidgetSection[];
}

function formatDataTime(generatedAt: Instant, now: Instant): string {
  if (now - generatedAt < MAX_CLOCK_TIME_AGE_MS) return railClock(generatedAt);
  const [, day, month] = new Date(railDate(generatedAt)).toUTCString().split(' ');
  return `${Number(day)} ${month!}`;
}

function getFreshness({ board, refreshState }: BoardState, now: Instant): BoardContent['freshness'] {
  const dataTime = board ? formatDataTime(Date.parse(board.generatedAt), now) : '';
  if (refreshState === 'pending') return { label: 'Updating', dataTime, tone: 'muted' };
  if (refreshState === 'failed' || !board || board.stale) return { label: 'Not live', dataTime, tone: 'warning' };
  return { label: 'Updated', dataTime, tone: 'muted' };
}

function getEmptyMessage({ board, refreshState }: BoardState, isLive: boolean): string {
  if (refreshState === 'pending') return '';
  if (refreshState === 'failed' || !board || board.stale) return MESSAGES.noBoard;
  return isLive && board.rows.length === 0 ? MESSAGES.noTrains : MESSAGES.expired;
}

function isBoardLive({ board, refreshState }: BoardState, now: Instant): boolean {
  if (refreshState === 'failed' || !board || board.stale) return false;
  return now - Date.parse(board.generatedAt) < MAX_LIVE_AGE_MS;
}

export function createBoardContent(state: BoardState, now: Instant): BoardContent {
  const { stationName, canSwap, board } = state;
  const isLive = isBoardLive(state, now);
  const adjustTone = <T extends { tone: Tone }>(item: T): T => ({ ...item, tone: toneAsOf(item.tone, isLive) });
  return {
    stationName,
    canSwap,
    rows: (board?.rows ?? []).filter(({ expiresAt }) => Date.parse(expiresAt) > now).map(adjustTone),
    emptyMessage: getEmptyMessage(state, isLive),
    freshness: getFreshness(state, now),
    disruption: board && adjustTone(board.disruption),
    sections: (board?.sections ?? []).map(({ title, summary, statuses }) => ({
      title,
      summary: adjustTone(summary),
      statuses: statuses.map(adjustTone),
    })),
  };
}
