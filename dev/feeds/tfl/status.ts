import { HOUR_MS, toIso, type Instant } from '@train-times/core/time/instant';
import { undergroundLines, type UndergroundLine } from '@train-times/data/underground-lines';
import type { StandIn } from '../stand-in.ts';

const SEVERITIES = { 6: 'Severe Delays', 9: 'Minor Delays', 10: 'Good Service' };

interface Trouble {
  /** As TfL gives them: not worst first, and all with the same reason. */
  readonly severities: readonly (keyof typeof SEVERITIES)[];
  readonly reason: string;
  readonly stops: readonly string[];
}

const TROUBLES: Record<string, Trouble> = {
  central: {
    severities: [9, 6],
    reason:
      'Severe delays between Leytonstone and Epping after a signal failure. Minor delays on the rest of the line.',
    stops: [],
  },
  district: {
    severities: [9],
    reason: 'Minor delays between Turnham Green and Richmond after a train was taken out of service.',
    stops: ['940GZZLUTNG', '940GZZLUGBY', '940GZZLUKWG', '940GZZLURMD'],
  },
};

const severity = (level: keyof typeof SEVERITIES) => ({
  statusSeverity: level,
  statusSeverityDescription: SEVERITIES[level],
});

function statusesOf({ id, name }: UndergroundLine, now: Instant) {
  const trouble = TROUBLES[id];
  if (!trouble) return [{ ...severity(10), validityPeriods: [] }];
  const reason = `${name} Line: ${trouble.reason} `;
  return trouble.severities.map((level) => ({
    lineId: id,
    ...severity(level),
    reason,
    validityPeriods: [
      { fromDate: toIso(now - (now % HOUR_MS) - HOUR_MS / 3), toDate: toIso(now + 3 * HOUR_MS), isNow: true },
    ],
    disruption: {
      category: 'RealTime',
      description: reason,
      affectedStops: trouble.stops.map((naptanId) => ({ naptanId })),
    },
  }));
}

export const lineStatusRoute: StandIn = (routes, { clock }) => {
  routes.get('/Line/Mode/tube/Status', () =>
    undergroundLines.map((line) => ({
      id: line.id,
      name: line.name,
      modeName: 'tube',
      disruptions: [],
      lineStatuses: statusesOf(line, clock.now()),
    })),
  );
};
