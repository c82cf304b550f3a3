import type { AlertHistory } from '../api/follow.ts';
import { MINUTE_MS } from '../time/instant.ts';
import { railClock } from '../time/rail-time.ts';
import type { FollowState } from './state-schema.ts';

/** A delay alerts each time that it exceeds the last one alerted by this much. */
const DELAY_STEP_MINUTES = 5;
/** On a long last leg, "Your stop is next" waits until the arrival is this close. */
const NEXT_STOP_NOTICE_MS = 10 * MINUTE_MS;

export interface FollowAlert {
  /** A newer alert replaces an older one of the same topic. */
  readonly topic: 'cancellation' | 'platform' | 'delay' | 'nextStop';
  readonly title: string;
  readonly body: string;
  /** Merge this into the history when the alert is delivered, and it is not due again. */
  readonly historyUpdate: Partial<AlertHistory>;
}

type AlertRule = (state: FollowState, history: AlertHistory) => FollowAlert | null;

function getCancellation({ phase }: FollowState): AlertHistory['cancellation'] {
  if (phase === 'cancelled') return 'train';
  return phase === 'stopCancelled' ? 'stop' : null;
}

const isDelayUnknown = ({ row }: FollowState) => row.status === 'Delayed';

const appendReason = (sentence: string, { reason }: FollowState) => (reason ? `${sentence} ${reason}` : sentence);

/** One sentence about the departure, or about the arrival once the train has left. */
function describeNextEvent({ phase, trainName, boardingName, stopName, departsAt, arrivesAt }: FollowState): string {
  const [event, eventAt] =
    phase === 'waiting' ? [`leave ${boardingName}`, departsAt] : [`reach ${stopName}`, arrivesAt];
  if (eventAt === null) return `It is not yet known when the ${trainName} will ${event}.`;
  return `The ${trainName} should ${event} at ${railClock(eventAt)}.`;
}

const getCancellationAlert: AlertRule = (state, history) => {
  const cancellation = getCancellation(state);
  if (cancellation === history.cancellation) return null;
  const alert = { topic: 'cancellation', historyUpdate: { cancellation } } as const;
  if (cancellation === null) {
    const title = history.cancellation === 'train' ? 'No longer cancelled' : `Calls at ${state.stopName} again`;
    return { ...alert, title, body: describeNextEvent(state) };
  }
  const event = cancellation === 'train' ? `run from ${state.boardingName}` : `call at ${state.stopName}`;
  return { ...alert, title: state.headline, body: appendReason(`The ${state.trainName} will not ${event}.`, state) };
};

const getPlatformAlert: AlertRule = (state, history) => {
  const { platform } = state.row;
  if (state.phase !== 'waiting' || platform === null || platform === history.platform) return null;
  const title =
    history.platform === null ? `Platform ${platform}` : `Platform changed from ${history.platform} to ${platform}`;
  return { topic: 'platform', title, body: describeNextEvent(state), historyUpdate: { platform } };
};

const getDelayAlert: AlertRule = (state, history) => {
  const { lateMinutes } = state;
  if (getCancellation(state)) return null;
  const alert = { topic: 'delay', body: appendReason(describeNextEvent(state), state) } as const;
  if (isDelayUnknown(state) && !history.hasAlertedUnknownDelay) {
    return { ...alert, title: 'Delayed', historyUpdate: { hasAlertedUnknownDelay: true } };
  }
  if (lateMinutes === null || lateMinutes < history.lateMinutes + DELAY_STEP_MINUTES) return null;
  return { ...alert, title: `Now ${lateMinutes} min late`, historyUpdate: { lateMinutes } };
};

const getNextStopAlert: AlertRule = ({ phase, stopName, arrivesAt, generatedAt, row }, history) => {
  if (phase !== 'approaching' || history.hasAlertedNextStop) return null;
  if (arrivesAt !== null && arrivesAt - generatedAt > NEXT_STOP_NOTICE_MS) return null;
  const arrival = arrivesAt === null ? `${stopName}, delayed` : `${stopName} at ${railClock(arrivesAt)}`;
  const body = row.platform === null ? `${arrival}.` : `${arrival}, platform ${row.platform}.`;
  return { topic: 'nextStop', title: 'Your stop is next', body, historyUpdate: { hasAlertedNextStop: true } };
};

const ALERT_RULES = [getCancellationAlert, getPlatformAlert, getDelayAlert, getNextStopAlert];

/** The history of a new follow: the user has seen `state`, so only later changes alert. */
export function createAlertHistory(state: FollowState): AlertHistory {
  return {
    platform: state.phase === 'waiting' ? state.row.platform : null,
    lateMinutes: Math.max(0, state.lateMinutes ?? 0),
    hasAlertedUnknownDelay: isDelayUnknown(state),
    cancellation: getCancellation(state),
    hasAlertedNextStop: false,
    generatedAt: state.generatedAt,
  };
}

/**
 * Returns the alerts that `state` calls for and `history` does not record, most urgent first. Only live data that is
 * newer than the last alert's can alert, so a server with an older cache cannot announce a change in reverse.
 */
export function getDueAlerts(state: FollowState, history: AlertHistory): FollowAlert[] {
  const { isLive, hasEnded, generatedAt } = state;
  if (!isLive || hasEnded || generatedAt <= history.generatedAt) return [];
  return ALERT_RULES.flatMap((getAlert) => getAlert(state, history) ?? []).map((alert) => ({
    ...alert,
    historyUpdate: { ...alert.historyUpdate, generatedAt },
  }));
}
