import { isoInstant } from '@train-times/core/api/common';
import type { Impact, LineStatus } from '@train-times/core/api/incidents';
import type { Station } from '@train-times/core/api/stations';
import { worstFirst } from '@train-times/core/incidents/relevance';
import { toIso, type Clock, type Instant } from '@train-times/core/time/instant';
import { undergroundLines, type UndergroundLine } from '@train-times/data/underground-lines';
import * as z from 'zod';
import type { Report } from '../../incidents/report.ts';
import type { TflTransport } from './transport.ts';

export const LINE_INCIDENT_PREFIX = 'line-';
const STATUS_PAGE = 'https://tfl.gov.uk/tube-dlr-overground/status/';

/** TfL's severity numbers are labels, not a scale. One that is not known here is never taken for good news. */
function impactOf(severity: number): Impact {
  if ([10, 18].includes(severity)) return 'none'; // Good Service, No Issues
  if ([19, 20].includes(severity)) return 'notice'; // Information, and Service Closed for the night
  return [1, 2, 3, 4, 6, 11, 16].includes(severity) ? 'severe' : 'minor'; // Closed, suspended or severely delayed
}

const wireStatus = z.object({
  statusSeverity: z.number(),
  statusSeverityDescription: z.string().trim().min(1),
  reason: z.string().default('').catch(''),
  validityPeriods: z.object({ fromDate: isoInstant }).array().default([]).catch([]),
  disruption: z
    .object({ category: z.string(), affectedStops: z.object({ naptanId: z.string() }).array().default([]).catch([]) })
    .optional()
    .catch(undefined),
});

const status = wireStatus.transform((wire) => ({
  severity: wire.statusSeverityDescription,
  impact: impactOf(wire.statusSeverity),
  reason: wire.reason.replace(/^[\w &]{1,30} line:/i, '').trim() || null,
  // The year 1 means "not set". A period's end is no forecast: TfL keeps it a few hours ahead.
  starts: wire.validityPeriods.map(({ fromDate }) => Date.parse(fromDate)).filter((start) => start > 0),
  isPlanned: wire.disruption?.category === 'PlannedWork',
  stationIds: wire.disruption?.affectedStops.map(({ naptanId }) => naptanId) ?? [],
}));
type Status = z.infer<typeof status>;

const wireLines = z
  .object({ id: z.string(), lineStatuses: status.array().min(1) })
  .nullable()
  .catch(null)
  .array();

export interface LineReport {
  readonly line: LineStatus;
  /** All that is wrong with the line, as one incident. */
  readonly report: Report | null;
}

interface Context {
  readonly now: Instant;
  readonly stations: readonly Station[];
}

const distinct = <T>(items: T[]) => [...new Set(items)];
const inWords = (statuses: Status[]) => distinct(statuses.map(({ severity }) => severity)).join(', ');

function reportOf({ id, name }: UndergroundLine, troubles: Status[], { now, stations }: Context): Report | null {
  const [worst] = troubles;
  if (!worst) return null;
  const reasons = distinct(troubles.flatMap(({ reason }) => reason ?? []));
  const wholeLine = stations.filter(({ lines }) => lines.includes(id)).map((station) => station.id);
  return {
    incident: {
      id: LINE_INCIDENT_PREFIX + id,
      kind: 'underground',
      title: `${name} line: ${inWords(troubles).toLowerCase()}`,
      summary: reasons.join(' '),
      routes: [`${name} line`],
      start: toIso(Math.min(now, ...troubles.flatMap(({ starts }) => starts))),
      end: null,
      planned: troubles.every(({ isPlanned }) => isPlanned),
      severity: worst.severity,
      impact: worst.impact,
      pageUrl: STATUS_PAGE,
      mapUrl: null,
      operators: ['London Underground'],
      stationIds: distinct(troubles.flatMap(({ stationIds }) => (stationIds.length > 0 ? stationIds : wholeLine))),
    },
    description: reasons.map((text) => ({ kind: 'paragraph', spans: [{ text }] })),
    updatedAt: null,
    withdrawn: null,
  };
}

function readLine(known: UndergroundLine, statuses: Status[], context: Context): LineReport {
  const troubles = statuses.filter(({ impact }) => impact === 'severe' || impact === 'minor');
  const report = reportOf(known, troubles, context);
  const line = {
    ...known,
    status: inWords(statuses),
    impact: statuses[0]!.impact,
    statuses: statuses.map(({ severity, reason }) => ({ severity, reason })),
    incidentIds: report ? [report.incident.id] : [],
  };
  return { line, report };
}

/** Reads `/Line/Mode/tube/Status`. A line that cannot be read is left out, and so are other modes. */
export function parseLineStatus(json: unknown, context: Context): LineReport[] {
  const given = wireLines.parse(json);
  const lines = undergroundLines.flatMap((known) => {
    const statuses = given.find((line) => line?.id === known.id)?.lineStatuses;
    return statuses ? readLine(known, statuses.sort(worstFirst), context) : [];
  });
  if (lines.length === 0) throw new Error('No line is listed');
  return lines;
}

export function fetchLineStatus(tfl: TflTransport, stations: readonly Station[], clock: Clock): Promise<LineReport[]> {
  // Only the detailed form says which stations are affected.
  const request = { path: '/Line/Mode/tube/Status', query: { detail: 'true' } };
  return tfl.get(request, (json) => parseLineStatus(json, { now: clock.now(), stations }));
}
