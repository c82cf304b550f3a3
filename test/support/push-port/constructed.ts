import { element, textElement } from '../../../dev/feeds/wire.ts';

export const DATE = '2027-01-07';

/** `'IP PBRO 10:45 10:47'` as the attributes that name that visit. An origin, a destination or a pass has one time. */
function visitOf(text) {
  const [kind, tpl, first, second] = text.split(' ');
  if (kind === 'PP') return { tpl, wtp: first };
  const [wta, wtd] = kind.endsWith('OR') && !second ? [null, first] : [first, second];
  return kind.startsWith('OP') ? { tpl, wta, wtd } : { tpl, wta, wtd, pta: wta, ptd: wtd };
}

/** Each visit is its text, or `[text, attributes, ...children]`. */
export function schedule(rid, visits, attributes = {}, ...children) {
  const locations = visits.map((visit) => {
    const [text, more, ...content] = [visit].flat();
    return element(text.split(' ')[0], { ...visitOf(text), ...more }, ...content);
  });
  const identity = { rid, uid: `U${rid}`, trainId: '1A01', ssd: DATE, toc: 'GR' };
  return element('schedule', { ...identity, ...attributes }, ...locations, ...children);
}

export const status = (rid, ...content) => element('TS', { rid, uid: `U${rid}`, ssd: DATE }, ...content);
export const at = (visit, ...content) => element('Location', visitOf(visit), ...content);
export const plat = (number, attributes = {}) => textElement('plat', number, attributes);

export function association(category, [mainRid, mainVisit], [otherRid, otherVisit], attributes = {}) {
  const side = (name, rid, visit) => element(name, { rid, ...visitOf(visit), tpl: null });
  const sides = [side('main', mainRid, mainVisit), side('assoc', otherRid, otherVisit)];
  return element('association', { tiploc: visitOf(mainVisit).tpl, category, ...attributes }, ...sides);
}

export const notice = (id, stations, html, attributes = {}) =>
  element('OW', { id, ...attributes }, ...stations.map((crs) => element('Station', { crs })), `<Msg>${html}</Msg>`);

export const timetable = (timetableID, schedules) =>
  element('PportTimetable', { timetableID }, ...schedules).replace(/(<\/?)schedule/g, '$1Journey');

/** Stations are left to the bundled geography. */
export const REFERENCE = `<PportTimetableRef>
  <LocationRef tpl="KNGX" crs="KGX" locname="London Kings Cross"/>
  <TocRef toc="GR" tocname="LNER"/>
  <LateRunningReasons><Reason code="1" reasontext="Late: cows"/><Reason code="2" reasontext="Late: snow"/></LateRunningReasons>
  <CancellationReasons><Reason code="1" reasontext="Off: cows"/><Reason code="2" reasontext="Off: snow"/></CancellationReasons>
  <Via at="KGX" dest="YORK" loc1="DONC" loc2="PBRO" viatext="via the wrong order"/>
  <Via at="KGX" dest="YORK" loc1="PBRO" loc2="DONC" viatext="via Peterborough &amp; Doncaster"/>
  <Via at="KGX" dest="YORK" loc1="PBRO" viatext="via Peterborough"/>
</PportTimetableRef>`;

export const TO_YORK = [
  'OR KNGX 10:00',
  'PP STEVNGE 10:20',
  'IP PBRO 10:45 10:47',
  'IP DONC 11:30 11:32',
  'DT YORK 11:55',
];
export const [KINGS_CROSS, STEVENAGE, PETERBOROUGH, DONCASTER, YORK] = TO_YORK;
