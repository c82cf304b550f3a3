import type { CallingPoint, ServiceDetail } from '@train-times/core/api/service';
import { getTrainStatus } from '@train-times/core/railway/train-status';
import { dotted } from '../ui/phrases';
import type { Tone } from '../ui/theme';
import { meetingWords } from './portions';
import { serviceStatus } from './service-status';

/** A length of the line: still to be run, behind the train or not to be run at all, or beyond the end. */
type Stretch = 'ahead' | 'spent' | 'none';

export interface DiagramRow {
  readonly point: CallingPoint;
  readonly status: { tone: Tone; words: string };
  readonly above: Stretch;
  readonly below: Stretch;
  /** The train, if it is at this point or on its way here. */
  readonly train?: { isThere: boolean; tone: Tone; words: string };
  /** The station whose board the user came from. */
  readonly isBoardStation?: boolean;
  readonly notes?: string[];
  /** An Underground line's colour, to draw with in place of ink. */
  readonly colour?: string;
}

/** What happened at a point, or is expected to. Only trouble has colour, so that it stands out of a long list. */
function pointStatus(point: CallingPoint, isArrival: boolean): DiagramRow['status'] {
  const { expected, actual, lateMinutes, isCancelled } = point;
  const isDelayUnknown = expected === 'Delayed';
  if (isCancelled || isDelayUnknown) return getTrainStatus({ lateMinutes: 0, isCancelled, isDelayUnknown });
  const time = actual ?? expected ?? '';
  if (lateMinutes === null || time === 'On time') return { tone: 'muted', words: time };

  const verb = actual === null ? 'Expected' : point.isPass ? 'Passed' : isArrival ? 'Arrived' : 'Left';
  const { tone, words } = getTrainStatus({ lateMinutes });
  return tone === 'good'
    ? { tone: 'muted', words: `${verb} ${time}` }
    : { tone, words: dotted(`${verb} ${time}`, words) };
}

/** A train that has left its last report is drawn on the way to the next point. */
function trainPlace({ callingPoints, lastReportedIndex: index, lastReportedEvent }: ServiceDetail) {
  if (index === null) return null;
  const { name } = callingPoints[index]!;
  const next = callingPoints.slice(index + 1).find(({ isCancelled }) => !isCancelled);
  if (!next || lastReportedEvent === 'arrived') return { index, isThere: true, words: `At ${name}` };
  return { index: index + 1, isThere: false, words: `Between ${name} and ${next.name}` };
}

/** Points joined by a line, which is inked from the last of them that was reached to the last that will be. */
export function lineRows(points: CallingPoint[], boardIndex: number): DiagramRow[] {
  const isServed = ({ isCancelled }: CallingPoint) => !isCancelled;
  const first = Math.max(
    points.findIndex(isServed),
    points.findLastIndex(({ actual }) => actual !== null),
  );
  const last = points.findLastIndex(isServed);
  const stretchTo = (index: number): Stretch => {
    if (index === 0 || index === points.length) return 'none';
    return index > first && index <= last ? 'ahead' : 'spent';
  };
  return points.map((point, index) => ({
    point,
    // Times are departures as far as the board's station, and arrivals from there on.
    status: pointStatus(point, index > boardIndex || index === points.length - 1),
    above: stretchTo(index),
    below: stretchTo(index + 1),
  }));
}

/** A service's own line, with the train and the places where its portions meet it. */
export function serviceRows(service: ServiceDetail): DiagramRow[] {
  const place = trainPlace(service);
  const { tone } = serviceStatus(service);
  return lineRows(service.callingPoints, service.boardIndex).map((row, index) => ({
    ...row,
    above: index > 0 && index <= (service.lastReportedIndex ?? -1) ? 'spent' : row.above,
    below: place && index < place.index ? 'spent' : row.below,
    train: place?.index === index ? { ...place, tone } : undefined,
    isBoardStation: index === service.boardIndex,
    notes: service.portions.filter(({ atIndex }) => atIndex === index).map(meetingWords),
  }));
}

/** A passing point has one line for everything: "pass · on time", "pass · 08:27 (+2)". */
export function passWords({ point: { actual, expected, lateMinutes }, status }: DiagramRow): string {
  if (lateMinutes === null) return dotted('pass', status.words.toLowerCase());
  if (lateMinutes === 0) return 'pass · on time';
  return `pass · ${actual ?? expected ?? ''} (${lateMinutes > 0 ? '+' : '−'}${Math.abs(lateMinutes)})`;
}
