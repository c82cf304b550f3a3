import type { FeedState, Incident, IncidentsAnswer, ServiceStatus } from '@train-times/core/api/incidents';
import type { StationDirectory } from '@train-times/core/stations/station-directory';
import { MINUTE_MS, toIso, type Clock, type Instant } from '@train-times/core/time/instant';
import { FeedUnavailable, nullIfUnavailable } from '../feeds/feed-unavailable.ts';
import type { Feed } from '../feeds/feed.ts';
import type { Feeds } from '../feeds/feeds.ts';
import { parseIncidents } from '../feeds/knowledgebase/incidents.ts';
import { parseServiceIndicator } from '../feeds/knowledgebase/service-indicator.ts';
import { requestKnowledgebaseFile } from '../feeds/knowledgebase/transport.ts';
import { fetchLineStatus, LINE_INCIDENT_PREFIX, type LineReport } from '../feeds/tfl/status.ts';
import type { TflTransport } from '../feeds/tfl/transport.ts';
import type { Sourced } from '../railway/source.ts';
import { AffectedStations } from './affected-stations.ts';
import { Bulletin } from './bulletin.ts';
import type { Report } from './report.ts';

/** What the three feeds say together. Cleared and called-off incidents are left out; the rest are in no order. */
export type Disruption = Pick<IncidentsAnswer, 'incidents' | 'lines' | 'operators' | 'feeds'>;

const RAIL_REFRESH_MS = 3 * MINUTE_MS;
const LINES_REFRESH_MS = MINUTE_MS;

const marketplaceFile = <T>(feed: Feed | null, parse: (xml: string) => Promise<T>) =>
  feed && (() => requestKnowledgebaseFile(feed, parse));

const standing = (reports: Report[]) => reports.filter(({ withdrawn }) => !withdrawn).map(({ incident }) => incident);
const reportsOf = (lines: LineReport[]) => lines.flatMap(({ report }) => report ?? []);

/** A feed's list and its state, whether or not it is working. */
async function hear<T>(bulletin: Bulletin<T[]>): Promise<{ list: T[]; feed: FeedState; generatedAt?: Instant }> {
  const heard = await bulletin.read().catch(nullIfUnavailable);
  if (!heard) return { list: [], feed: { state: bulletin.isOff ? 'off' : 'failed', lastHeardAt: null } };
  const { value: list, stale, generatedAt } = heard;
  return {
    list,
    generatedAt,
    feed: { state: stale ? 'stale' : 'fresh', lastHeardAt: stale ? toIso(generatedAt) : null },
  };
}

/** Rail incidents, operators' statuses and Underground lines' statuses. */
export class IncidentSource {
  private readonly rail: Bulletin<Report[]>;
  private readonly operators: Bulletin<ServiceStatus[]>;
  private readonly lines: Bulletin<LineReport[]>;

  constructor(feeds: Feeds, tfl: TflTransport | null, { all: stations }: StationDirectory, clock: Clock) {
    const affected = new AffectedStations(stations);
    this.rail = new Bulletin({
      clock,
      refreshMs: RAIL_REFRESH_MS,
      download: marketplaceFile(feeds.RAIL_INCIDENTS, (xml) => parseIncidents(xml, { now: clock.now(), affected })),
    });
    this.operators = new Bulletin({
      clock,
      refreshMs: RAIL_REFRESH_MS,
      download: marketplaceFile(feeds.RAIL_STATUS, parseServiceIndicator),
    });
    this.lines = new Bulletin({
      clock,
      refreshMs: LINES_REFRESH_MS,
      download: tfl && (() => fetchLineStatus(tfl, stations, clock)),
    });
  }

  /** Fails only when no feed has anything to say. It is as old as its oldest part. */
  async disruption(): Promise<Sourced<Disruption>> {
    const parts = await Promise.all([hear(this.rail), hear(this.operators), hear(this.lines)]);
    const times = parts.flatMap(({ generatedAt }) => generatedAt ?? []);
    if (times.length === 0) throw new FeedUnavailable('every incident and status feed is off or failing');

    const [rail, operators, lines] = parts;
    const incidents = standing([...rail.list, ...reportsOf(lines.list)]);
    const isListed = (id: string) => incidents.some((incident) => incident.id === id);
    return {
      value: {
        incidents,
        lines: lines.list.map(({ line }) => line),
        operators: operators.list.map((each) => ({ ...each, incidentIds: each.incidentIds.filter(isListed) })),
        feeds: { incidents: rail.feed, lines: lines.feed, operators: operators.feed },
      },
      stale: parts.some(({ feed }) => feed.state === 'stale' || feed.state === 'failed'),
      generatedAt: Math.min(...times),
    };
  }

  async railIncidents(): Promise<Sourced<Incident[]>> {
    const reports = await this.rail.read();
    return { ...reports, value: standing(reports.value) };
  }

  /** Finds cleared and called-off incidents too, for as long as their feed keeps them. */
  async report(id: string): Promise<Sourced<Report> | null> {
    const reports = id.startsWith(LINE_INCIDENT_PREFIX) ? await this.lineReports() : await this.rail.read();
    const value = reports.value.find(({ incident }) => incident.id === id);
    return value ? { ...reports, value } : null;
  }

  private async lineReports(): Promise<Sourced<Report[]>> {
    const lines = await this.lines.read();
    return { ...lines, value: reportsOf(lines.value) };
  }
}
