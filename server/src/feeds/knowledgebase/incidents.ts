import { isoInstant, type RichText } from '@train-times/core/api/common';
import type { Incident } from '@train-times/core/api/incidents';
import { DAY_MS, MINUTE_MS, toIso, type Instant } from '@train-times/core/time/instant';
import { railDate, railInstantOn, railTimeOfDay } from '@train-times/core/time/rail-time';
import type { AffectedStations } from '../../incidents/affected-stations.ts';
import type { Report } from '../../incidents/report.ts';
import { removeTravelAdvice } from '../../incidents/travel-advice.ts';
import { flag, type Element } from '../push-port/element.ts';
import { toPlainLines, toRichText, webUrl } from '../rich-text.ts';
import { elementsAt, readItems, textAt } from './items.ts';

const SUMMARY_CHARACTERS = 240;
/** Five times the longest description seen. */
const MAX_FIELD_CHARACTERS = 50_000;

interface Context {
  readonly now: Instant;
  readonly affected: AffectedStations;
}

const fieldAt = (item: Element, ...path: string[]) => textAt(item, ...path).slice(0, MAX_FIELD_CHARACTERS);

function instantAt(element: Element, ...path: string[]): Instant | null {
  const text = textAt(element, ...path);
  return isoInstant.safeParse(text).success ? Date.parse(text) : null;
}

/** Of several periods, the one that is running or comes next. */
function periodOf(item: Element, planned: boolean, now: Instant) {
  const periods = elementsAt(item, 'ValidityPeriod')
    .flatMap((period) => {
      const start = instantAt(period, 'StartTime');
      const end = instantAt(period, 'EndTime');
      // Editors sometimes give the last day of the work without its time, which comes out as that day's first minute.
      const isBareDate = planned && end !== null && railTimeOfDay(end) === 0;
      return start === null ? [] : { start, end: isBareDate ? railInstantOn(railDate(end), DAY_MS - MINUTE_MS) : end };
    })
    .sort((a, b) => a.start - b.start);
  return periods.find(({ end }) => end === null || end >= now) ?? periods.at(-1);
}

/** Nearly every incident has the lowest priority, so the title has a say too. */
function severityOf(item: Element, title: string, planned: boolean): Pick<Incident, 'severity' | 'impact'> {
  if (planned) return { severity: 'Planned work', impact: 'notice' };
  const isMajor = /^[01]$/.test(textAt(item, 'IncidentPriority')) || /\bmajor disruption\b/i.test(title);
  return isMajor ? { severity: 'Major disruption', impact: 'severe' } : { severity: 'Disruption', impact: 'minor' };
}

function linksOf(item: Element): Pick<Incident, 'pageUrl' | 'mapUrl'> {
  const links = elementsAt(item, 'InfoLinks', 'InfoLink')
    .map((link) => ({ url: webUrl(textAt(link, 'Uri')), isMap: /\bmaps?\b/i.test(textAt(link, 'Label')) }))
    .filter(({ url }) => url);
  return {
    pageUrl: links.find(({ isMap }) => !isMap)?.url ?? null,
    mapUrl: links.find(({ isMap }) => isMap)?.url ?? null,
  };
}

function summaryOf(description: RichText): string {
  const isProse = ({ kind, spans }: RichText[number]) => kind === 'paragraph' && spans.some((span) => !span.isStrong);
  const [opening = ''] = toPlainLines(description.filter(isProse));
  if (opening.length <= SUMMARY_CHARACTERS) return opening;
  return `${opening.slice(0, SUMMARY_CHARACTERS).replace(/\W+\w*$/, '')}…`;
}

function withdrawalOf(item: Element, title: string): Report['withdrawn'] {
  if (flag(textAt(item, 'ClearedIncident'))) return 'cleared';
  return /^cancelled ?:/i.test(title) ? 'calledOff' : null;
}

function readIncident(item: Element, { now, affected }: Context): Report | null {
  const id = textAt(item, 'IncidentNumber');
  const title = fieldAt(item, 'Summary').replace(/\s+/g, ' ');
  const planned = flag(textAt(item, 'Planned')) ?? false;
  const period = periodOf(item, planned, now);
  if (!/^[\w-]{1,64}$/.test(id) || !title || !period) return null;

  const description = toRichText(fieldAt(item, 'Description'));
  const summary = summaryOf(description);
  // Some editors part the routes with a blank line in place of a new paragraph.
  const routes = toPlainLines(toRichText(fieldAt(item, 'Affects', 'RoutesAffected').replaceAll('\n\n', '<br>')));
  // Planned work lists every route that it so much as touches, but disruption is felt all along its routes.
  const headlines = planned ? [title, summary] : [title, summary, ...routes];
  const operators = elementsAt(item, 'Affects', 'Operators', 'AffectedOperator');
  return {
    incident: {
      id,
      kind: 'rail',
      title,
      summary,
      routes,
      start: toIso(period.start),
      end: toIso(period.end),
      planned,
      ...severityOf(item, title, planned),
      ...linksOf(item),
      operators: operators.map((operator) => textAt(operator, 'OperatorName')).filter(Boolean),
      stationIds: affected.idsFor(headlines, [...routes, ...removeTravelAdvice(description)]),
    },
    description,
    updatedAt: toIso(instantAt(item, 'ChangeHistory', 'LastChangedDate')),
    withdrawn: withdrawalOf(item, title),
  };
}

/** Reads Knowledgebase Incidents, version 5. */
export async function parseIncidents(xml: string, context: Context): Promise<Report[]> {
  const reports = await readItems(xml, 'Incidents', (item) => readIncident(item, context));
  return [...new Map(reports.map((report) => [report.incident.id, report])).values()];
}
