import type {
  FeedState,
  Incident,
  IncidentsAnswer,
  LineStatus,
  ServiceStatus,
  UpcomingAnswer,
} from '@train-times/core/api/incidents';
import type { Station } from '@train-times/core/api/stations';
import { affectsAny, currentIncidents, upcomingIncidents, worstFirst } from '@train-times/core/incidents/relevance';
import type { Instant } from '@train-times/core/time/instant';
import { railDate } from '@train-times/core/time/rail-time';
import type { LiveAnswer } from '../model/live-answer';
import { startingWords } from './incident-words';

export const FILTERS = { all: 'All', yours: 'Your stations', status: 'Status', upcoming: 'Upcoming' };
export type Filter = keyof typeof FILTERS;

export type Entry =
  | { type: 'incident'; id: string; incident: Incident; yours: string }
  | { type: 'status'; id: string; service: LineStatus | ServiceStatus }
  | { type: 'calmLines'; id: string; lines: LineStatus[] }
  | { type: 'calmOperators'; operators: ServiceStatus[] }
  | { type: 'nothing'; words: string }
  | { type: 'doubt'; id: string; feed: FeedState }
  | { type: 'loading' };

export interface Section {
  readonly title: string;
  readonly entries: Entry[];
}

interface Inputs {
  readonly answer: IncidentsAnswer;
  readonly upcoming: Pick<LiveAnswer<UpcomingAnswer>, 'answer' | 'failure'>;
  readonly filter: Filter;
  readonly search: ((subject: Incident | ServiceStatus) => boolean) | null;
  readonly yourStations: Station[];
  readonly now: Instant;
}

const found = <T extends Incident | ServiceStatus>(all: T[], { search }: Inputs) => (search ? all.filter(search) : all);

function groupsOf<T>(items: T[], keyOf: (item: T) => string): T[][] {
  const groups: Record<string, T[]> = {};
  for (const item of items) (groups[keyOf(item)] ??= []).push(item);
  return Object.values(groups);
}

const namesOf = (stations: Station[]) => [...new Set(stations.map(({ name }) => name))].join(', ');

function rowsOf(incidents: Incident[], { yourStations }: Inputs): Entry[] {
  return incidents.map((incident) => {
    const yours = namesOf(yourStations.filter((station) => affectsAny(incident, [station])));
    return { type: 'incident', id: incident.id, incident, yours };
  });
}

const SUBJECTS = { incidents: 'Rail incident news', lines: 'Underground status', operators: 'Operator status' };

function doubtAbout(name: keyof typeof SUBJECTS, { answer }: Inputs): Entry[] {
  const feed = answer.feeds[name];
  return feed.state === 'fresh' ? [] : [{ type: 'doubt', id: SUBJECTS[name], feed }];
}

/** Only a section that is empty, with no doubt about its feed and nothing hidden by a search, is good news. */
function orNothing(words: string, entries: Entry[], { search }: Inputs): Entry[] {
  return entries.length > 0 || search ? entries : [{ type: 'nothing', words }];
}

function yourSection(yours: Incident[], inputs: Inputs): Section {
  const { yourStations, filter } = inputs;
  const feeds = new Set(yourStations.map(({ type }) => (type === 'rail' ? 'incidents' : 'lines')));
  const doubts = [...feeds].flatMap((name) => doubtAbout(name, inputs));
  const rows = rowsOf(yours, inputs);
  const entries = orNothing(`Nothing reported at ${namesOf(yourStations)}`, [...doubts, ...rows], inputs);
  // In the whole list, each feed's own section voices the doubt.
  const isBare = yourStations.length === 0 || (filter === 'all' && doubts.length > 0);
  return { title: 'At your stations now', entries: isBare ? rows : entries };
}

function railSection(unplanned: Incident[], hasOthers: boolean, inputs: Inputs): Section {
  const entries = [...doubtAbout('incidents', inputs), ...rowsOf(unplanned, inputs)];
  const words = hasOthers ? 'No other rail disruption reported' : 'No rail disruption reported';
  return { title: 'Happening now', entries: orNothing(words, entries, inputs) };
}

function statusSections(inputs: Inputs): Section[] {
  const lines = found(inputs.answer.lines, inputs);
  const operators = found(inputs.answer.operators, inputs);
  const calmLines = lines.filter(({ incidentIds }) => incidentIds.length === 0);
  const calmOperators = operators.filter(({ impact }) => impact === 'none');
  const troubled = (all: ServiceStatus[], calm: ServiceStatus[]) =>
    all
      .filter((service) => !calm.includes(service))
      .sort(worstFirst)
      .map((service): Entry => ({ type: 'status', id: service.id, service }));
  const lineGroups = groupsOf(calmLines, ({ status }) => status).map((group): Entry => ({
    type: 'calmLines',
    id: group[0]!.status,
    lines: group,
  }));
  const operatorGroup: Entry[] = calmOperators.length > 0 ? [{ type: 'calmOperators', operators: calmOperators }] : [];
  return [
    { title: 'Underground', entries: [...doubtAbout('lines', inputs), ...troubled(lines, calmLines), ...lineGroups] },
    {
      title: 'Train operators',
      entries: [...doubtAbout('operators', inputs), ...troubled(operators, calmOperators), ...operatorGroup],
    },
  ];
}

function upcomingSections(incidents: Incident[], inputs: Inputs): Section[] {
  const { answer, failure } = inputs.upcoming;
  const days = groupsOf(upcomingIncidents(incidents, inputs.now), ({ start }) => railDate(Date.parse(start))).map(
    (day) => ({ title: startingWords(day[0]!, inputs.now), entries: rowsOf(day, inputs) }),
  );
  const title = 'Upcoming work';
  const unavailable: Entry = { type: 'doubt', id: 'The list of work', feed: { state: 'failed', lastHeardAt: null } };
  if (!answer) return [{ title, entries: [failure ? unavailable : { type: 'loading' }] }];
  return days.length > 0 ? days : [{ title, entries: orNothing('None announced', [], inputs) }];
}

/** The two answers are made at different moments, so work that has only just begun can be in both. */
function incidentsOf({ answer, upcoming }: Inputs): Incident[] {
  const currentIds = new Set(answer.incidents.map(({ id }) => id));
  const later = upcomingIncidents(upcoming.answer?.incidents ?? [], Date.parse(answer.generatedAt));
  return [...answer.incidents, ...later.filter(({ id }) => !currentIds.has(id))];
}

/** The screen from top to bottom. Each incident is listed once, and a section may be empty. */
export function sectionsOf(inputs: Inputs): Section[] {
  const { filter, yourStations, now } = inputs;
  if (filter === 'status') return statusSections(inputs);
  const incidents = found(incidentsOf(inputs), inputs);
  if (filter === 'upcoming') {
    const staleWarning = inputs.upcoming.answer ? doubtAbout('incidents', inputs) : [];
    return [{ title: 'Not live', entries: staleWarning }, ...upcomingSections(incidents, inputs)];
  }

  const isYours = (incident: Incident) => affectsAny(incident, yourStations);
  const current = currentIncidents(incidents, now);
  const yours = current.filter(isYours);
  if (filter === 'yours') {
    return yourStations.length === 0
      ? []
      : [yourSection(yours, inputs), ...upcomingSections(incidents.filter(isYours), inputs)];
  }
  const elsewhere = current.filter((incident) => incident.kind === 'rail' && !isYours(incident));
  const planned = elsewhere.filter((incident) => incident.planned);
  const unplanned = elsewhere.filter((incident) => !incident.planned);
  return [
    yourSection(yours, inputs),
    railSection(unplanned, yours.length > 0, inputs),
    ...statusSections(inputs),
    { title: 'Current planned work', entries: rowsOf(planned, inputs) },
    ...upcomingSections(incidents, inputs),
  ];
}
