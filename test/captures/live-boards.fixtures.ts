// A second reading of the live-board captures, which shares no code and no XML library with the server's.
import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';
import { capturePath } from './folder.ts';

const xml = new XMLParser({ removeNSPrefix: true, parseTagValue: false });
const only = (element) => Object.values(element)[0];

/** A JSON array, or the items inside a SOAP list. */
const items = (list, name) => (Array.isArray(list) ? list : [list?.[name] ?? []].flat());

export const capturesOf = (operations) =>
  ['json', 'soap'].flatMap((form) =>
    readdirSync(capturePath('ldbws', form))
      .filter((file) => operations.test(file))
      .map((file) => `${form}/${file}`),
  );

export const captureText = (name) => readFileSync(capturePath('ldbws', name), 'utf8');

export function readCapture(name) {
  const text = captureText(name);
  return name.endsWith('.json') ? JSON.parse(text) : only(only(xml.parse(text).Envelope.Body));
}

export const servicesOf = (board) => [...items(board.trainServices, 'service'), ...items(board.busServices, 'service')];

export const messagesOf = (board) =>
  items(board.nrccMessages, 'message').map((message) =>
    (message.Value ?? message).replace(/<.*?>|&nbsp;|\s/gs, '').replaceAll('&amp;', '&'),
  );

export const callsOf = (lists) => items(lists, 'callingPointList').flatMap((list) => items(list, 'callingPoint'));

export function expectedRow(service) {
  const isCancelled = String(service.isCancelled) === 'true';
  const destinations = items((!isCancelled && service.currentDestinations) || service.destination, 'location');
  return {
    scheduled: service.std,
    expected: service.etd,
    platform: service.platform ?? null,
    destinationId: destinations[0].crs,
    destinationName: destinations.map(({ locationName }) => locationName).join(' & '),
    destinations: destinations.map(({ crs, via = null }) => ({ id: crs, via })),
    operator: service.operator,
    vehicle: service.serviceType,
    carriages: Number(service.length) || items(service.formation?.coaches, 'coach').length || null,
    isCancelled,
  };
}

const toXml = (value, name) => {
  if (Array.isArray(value)) return value.map((item) => toXml(item, name)).join('');
  if (typeof value !== 'object') return `<${name}>${value.replaceAll('&', '&amp;')}</${name}>`;
  return `<${name}>${Object.entries(value)
    .map(([field, inner]) => toXml(inner, field))
    .join('')}</${name}>`;
};

/** A constructed board that lists the service whose details were captured, in the same form. */
export function boardListing(name) {
  const { generatedAt, locationName, crs, std, operatorCode, subsequentCallingPoints } = readCapture(name);
  const station = { generatedAt, locationName, crs };
  const service = { serviceID: 'captured', std, etd: 'On time', operatorCode, subsequentCallingPoints };
  if (name.endsWith('.json')) return JSON.stringify({ ...station, trainServices: [service] });
  const response = { GetStationBoardResult: { ...station, trainServices: { service } } };
  return toXml({ Body: { GetDepBoardWithDetailsResponse: response } }, 'Envelope');
}
