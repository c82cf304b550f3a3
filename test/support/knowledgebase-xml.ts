// Constructed Knowledgebase documents. Times default to 12 January 2027.
import { element, textElement } from '../../dev/feeds/wire.ts';

/** Serialises `fields` as child elements. An array repeats its element, and `undefined` omits it. */
function toXml(fields) {
  return Object.entries(fields)
    .flatMap(([name, values]) =>
      [values ?? []]
        .flat()
        .map((value) => (typeof value === 'object' ? element(name, {}, toXml(value)) : textElement(name, value))),
    )
    .join('');
}

/** An incident list. Each of `items` overrides the elements of one unplanned, open-ended incident. */
export function createIncidentsXml(...items) {
  const incidents = items.map((overrides, index) => ({
    IncidentNumber: `ID${index}`,
    ValidityPeriod: { StartTime: '2027-01-12T09:00:00Z' },
    Planned: false,
    Summary: 'Delays at Lewes',
    Description: '<p>A signal has failed.</p>',
    ...overrides,
  }));
  return toXml({ Incidents: { PtIncident: incidents } });
}

/** A service indicator. Each of `items` overrides the elements of Southern with a good service. */
export function createIndicatorXml(...items) {
  const operators = items.map((overrides) => ({
    TocCode: 'SN',
    TocName: 'Southern',
    Status: 'Good service',
    ...overrides,
  }));
  return toXml({ NSI: { TOC: operators } });
}
