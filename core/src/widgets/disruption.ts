import type { Impact, IncidentsAnswer, LineStatus, ServiceStatus } from '../api/incidents.ts';
import type { Station } from '../api/stations.ts';
import type { WidgetSection, WidgetStatus, WidgetSummary } from '../api/widget.ts';
import { IMPACT_TONES } from '../incidents/impact-tones.ts';
import { affectsAny, currentIncidents, worstFirst } from '../incidents/relevance.ts';
import type { Instant } from '../time/instant.ts';

export type NetworkStatus = Pick<IncidentsAnswer, 'incidents' | 'lines' | 'operators' | 'feeds'>;
type FeedName = keyof NetworkStatus['feeds'];
type SectionContent = Omit<WidgetSection, 'title'>;

const SECTION_TITLES = { incidents: 'Rail incidents', operators: 'Rail services', lines: 'Underground' };

/** Section order and `statuses` limits by station type. The large widget has room for seven statuses in all. */
const SECTION_LAYOUTS: Record<Station['type'], [feed: FeedName, maxStatusCount: number][]> = {
  rail: [
    ['incidents', 2],
    ['operators', 2],
    ['lines', 3],
  ],
  underground: [
    ['lines', 5],
    ['incidents', 1],
    ['operators', 1],
  ],
};

/** An operator's status is free text. A longer one would push the operator's name out of its row. */
const MAX_STATUS_LENGTH = 20;
const MAX_NAMED_LINE_COUNT = 3;

const formatCount = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const isDisrupted = ({ impact }: { impact: Impact }) => impact !== 'none';

/** A widget prints one data time, that of its departures, so it treats an older feed as unknown. */
function isFeedFresh(network: NetworkStatus | null, feed: FeedName): network is NetworkStatus {
  return network?.feeds[feed].state === 'fresh';
}

function getWorstTone(items: readonly { impact: Impact }[]): WidgetSummary['tone'] {
  return IMPACT_TONES[items.toSorted(worstFirst)[0]?.impact ?? 'none'];
}

function summariseServices(services: readonly ServiceStatus[], noun: string): WidgetSummary {
  const disrupted = services.filter(isDisrupted);
  const text = disrupted.length === 0 ? 'Good service' : `${formatCount(disrupted.length, noun)} affected`;
  return { text, tone: disrupted.length === 0 ? 'good' : 'muted' };
}

/** Lists the incidents at the station's site, or else the unplanned ones elsewhere. */
function createIncidentSection({ incidents }: NetworkStatus, station: Station, now: Instant): SectionContent {
  const site = [station.id, ...station.interchanges].map((id) => ({ id }));
  const railIncidents = currentIncidents(incidents, now).filter(({ kind }) => kind === 'rail');
  const local = railIncidents.filter((incident) => affectsAny(incident, site));
  const remote = railIncidents.filter((incident) => !incident.planned && !local.includes(incident));
  const localText = local.length === 0 ? 'None here' : `${local.length} here`;
  const listed = local.length > 0 ? local : remote;
  return {
    summary: {
      text: remote.length === 0 ? localText : `${localText}, ${remote.length} elsewhere`,
      tone: getWorstTone(local),
    },
    statuses: listed.map(({ title, impact }) => ({
      subject: title,
      text: '',
      tone: IMPACT_TONES[impact],
      lineIds: [],
    })),
  };
}

function createOperatorStatus({ name, status, impact }: ServiceStatus): WidgetStatus {
  const shortStatus = impact === 'severe' ? 'Major disruption' : 'Some disruption';
  const text = status.length > MAX_STATUS_LENGTH ? shortStatus : status;
  return { subject: name, text, tone: IMPACT_TONES[impact], lineIds: [] };
}

/** Lists the operators on the board, then the disrupted ones elsewhere. */
function createOperatorSection({ operators }: NetworkStatus, operatorNames: readonly string[]): SectionContent {
  const sorted = operators.toSorted(worstFirst);
  const local = sorted.filter(({ name }) => operatorNames.includes(name));
  const remote = sorted.filter((operator) => isDisrupted(operator) && !local.includes(operator));
  return {
    summary: summariseServices(operators, 'operator'),
    statuses: [...local, ...remote].map(createOperatorStatus),
  };
}

const getWorstSeverity = ({ statuses, status }: LineStatus) => statuses[0]?.severity ?? status;

function formatLineNames(group: readonly LineStatus[], totalLineCount: number): string {
  if (group.length <= MAX_NAMED_LINE_COUNT) return group.map(({ name }) => name).join(', ');
  return group.length === totalLineCount ? 'All lines' : formatCount(group.length, 'line');
}

/** Lists one status for each severity. Those that disrupt the station's own lines come first, then the worst. */
function createLineSection({ lines }: NetworkStatus, station: Station): SectionContent {
  const getPriority = (line: LineStatus) => (isDisrupted(line) && station.lines.includes(line.id) ? 0 : 1);
  const sorted = lines.toSorted((a, b) => getPriority(a) - getPriority(b) || worstFirst(a, b));
  const statuses = [...new Set(sorted.map(getWorstSeverity))].map((severity) => {
    const group = sorted.filter((line) => getWorstSeverity(line) === severity);
    return {
      subject: formatLineNames(group, lines.length),
      text: severity.charAt(0) + severity.slice(1).toLowerCase(),
      tone: getWorstTone(group),
      lineIds: group.map(({ id }) => id),
    };
  });
  return { summary: summariseServices(lines, 'line'), statuses };
}

/** Counts the current incidents that affect `station`. */
export function summariseDisruption(network: NetworkStatus | null, station: Station, now: Instant): WidgetSummary {
  const feed = station.type === 'rail' ? 'incidents' : 'lines';
  if (!isFeedFresh(network, feed)) return { text: 'Disruption unknown', tone: 'muted' };
  const local = currentIncidents(network.incidents, now).filter((incident) => affectsAny(incident, [station]));
  const text = local.length === 0 ? 'No disruption' : formatCount(local.length, 'disruption');
  return { text, tone: getWorstTone(local) };
}

/** Creates the large widget's sections. `operatorNames` are the operators on the station's board. */
export function createSections(
  network: NetworkStatus | null,
  station: Station,
  operatorNames: readonly string[],
  now: Instant,
): WidgetSection[] {
  const builders: Record<FeedName, (status: NetworkStatus) => SectionContent> = {
    incidents: (status) => createIncidentSection(status, station, now),
    operators: (status) => createOperatorSection(status, operatorNames),
    lines: (status) => createLineSection(status, station),
  };
  return SECTION_LAYOUTS[station.type].map(([feed, maxStatusCount]) => {
    const title = SECTION_TITLES[feed];
    if (!isFeedFresh(network, feed)) return { title, summary: { text: 'Unavailable', tone: 'muted' }, statuses: [] };
    const { summary, statuses } = builders[feed](network);
    return { title, summary, statuses: statuses.slice(0, maxStatusCount) };
  });
}
