import { hash } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, type Instant } from '@train-times/core/time/instant';
import { railDate, railInstantOn } from '@train-times/core/time/rail-time';
import { OPERATORS } from '../../railway/fleet.ts';
import { INCIDENTS, type DemoIncident } from '../../railway/incidents.ts';
import { requireMarketplaceKey } from '../marketplace.ts';
import type { StandIn } from '../stand-in.ts';
import { darwinTimestamp, element, textElement, XML_DECLARATION } from '../wire.ts';

const NAMESPACES = {
  xmlns: 'http://nationalrail.co.uk/xml/incident',
  'xmlns:com': 'http://nationalrail.co.uk/xml/common',
};

const LINKS = {
  page: { url: 'https://www.nationalrail.co.uk/status-and-disruptions/', label: 'Incident detail page' },
  map: {
    url: 'https://www.nationalrail.co.uk/travel-information/maps-of-the-national-rail-network/',
    label: 'Additional Maps',
  },
};

export const incidentNumber = ({ title }: DemoIncident) => hash('md5', title).toUpperCase();

const group = (name: string, ...content: string[]) => (content.length > 0 ? element(name, {}, ...content) : '');
const htmlElement = (name: string, paragraphs: readonly string[]) =>
  element(name, {}, `<![CDATA[${paragraphs.map((html) => `<p>${html}</p>`).join('')}]]>`);

function periodOf({ when }: DemoIncident, now: Instant): { start: Instant; end?: Instant } {
  if ('hoursAgo' in when) return { start: now - (now % HOUR_MS) - when.hoursAgo * HOUR_MS };
  const dateIn = (days: number) => railDate(Date.parse(railDate(now)) + days * DAY_MS);
  return {
    start: railInstantOn(dateIn(when.days[0]), 0),
    end: railInstantOn(dateIn(when.days[1]), DAY_MS - MINUTE_MS),
  };
}

function incidentXml(incident: DemoIncident, now: Instant): string {
  const { start, end } = periodOf(incident, now);
  const isPlanned = 'days' in incident.when;
  const writtenAt = toIso(isPlanned ? now - (now % DAY_MS) - 2.5 * DAY_MS : start);
  const links = incident.links.map((link) =>
    group('InfoLink', textElement('Uri', LINKS[link].url), textElement('Label', LINKS[link].label)),
  );
  const operators = incident.operators.map((code) =>
    group('AffectedOperator', textElement('OperatorRef', code), textElement('OperatorName', OPERATORS[code].name)),
  );
  return group(
    'PtIncident',
    textElement('CreationTime', writtenAt),
    group('ChangeHistory', textElement('com:ChangedBy', 'Demo'), textElement('com:LastChangedDate', writtenAt)),
    textElement('IncidentNumber', incidentNumber(incident)),
    textElement('Version', writtenAt.replace(/\D/g, '').slice(0, 14)),
    group(
      'ValidityPeriod',
      textElement('com:StartTime', darwinTimestamp(start)),
      end ? textElement('com:EndTime', darwinTimestamp(end)) : '',
    ),
    textElement('Planned', String(isPlanned)),
    textElement('Summary', incident.title),
    htmlElement('Description', incident.paragraphs),
    group('InfoLinks', ...links),
    group(
      'Affects',
      group('Operators', ...operators),
      incident.routes ? htmlElement('RoutesAffected', incident.routes) : '',
    ),
    isPlanned ? '' : textElement('ClearedIncident', String(incident.isCleared ?? false)),
    textElement('IncidentPriority', 2),
  );
}

export const incidentsFile: StandIn = (routes, { clock, key }) => {
  requireMarketplaceKey(routes, key);
  routes.get('/', (_request, reply) => {
    const incidents = INCIDENTS.map((incident) => incidentXml(incident, clock.now()));
    return reply.type('application/xml').send(XML_DECLARATION + element('Incidents', NAMESPACES, ...incidents));
  });
};
