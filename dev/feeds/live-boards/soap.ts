import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import type { StandIn, StandInParts } from '../stand-in.ts';
import { element, textElement, XML_DECLARATION } from '../wire.ts';
import { BadRequest, getBoard, getServiceDetails } from './operations.ts';

const MOST_DETAILED_ROWS = 10;
const NAMESPACE = 'http://thalesgroup.com/RTTI/2021-11-01/ldb/';

/** The element that SOAP wraps round each item of a list. */
const ITEM_NAMES: Record<string, string> = {
  trainServices: 'service',
  busServices: 'service',
  nrccMessages: 'message',
  origin: 'location',
  destination: 'location',
  currentDestinations: 'location',
  previousCallingPoints: 'callingPointList',
  subsequentCallingPoints: 'callingPointList',
  coaches: 'coach',
};
/** The one field of an element that is an attribute. */
const ATTRIBUTES: Record<string, string> = { coach: 'number', toilet: 'status', callingPointList: 'serviceType' };

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });
const envelope = z.object({
  Envelope: z.object({
    Header: z.object({ AccessToken: z.object({ TokenValue: z.string() }) }).optional(),
    Body: z.record(z.string(), z.record(z.string(), z.string())),
  }),
});

/** SOAP leaves out what is false, and a length that is unknown. */
const isLeftOut = (field: string, value: unknown) =>
  value === undefined || value === false || field === 'loadingSpecified' || (field === 'length' && value === 0);

/** Rewrites one field of the JSON form. */
function toXml(field: string, value: unknown): string {
  if (isLeftOut(field, value)) return '';
  const itemName = ITEM_NAMES[field];
  if (itemName) return element(`lt8:${field}`, {}, toXml(itemName, value));
  if (Array.isArray(value)) return value.map((item) => toXml(field, item)).join('');
  if (typeof value !== 'object') return textElement(`lt8:${field}`, value as string);

  const attribute = ATTRIBUTES[field] ?? '';
  const { Value: text, [attribute]: attributeValue, ...children } = value as Record<string, string | undefined>;
  const attributes = { [attribute]: attributeValue };
  return text ? textElement(`lt8:${field}`, text, attributes) : element(`lt8:${field}`, attributes, fieldsOf(children));
}

const fieldsOf = (value: object) =>
  Object.entries(value)
    .map(([field, content]) => toXml(field, content))
    .join('');

function resultOf(parts: StandInParts, operation: string, request: Record<string, string>): string {
  const result = (name: string, value: object) => element(name, { 'xmlns:lt8': `${NAMESPACE}types` }, fieldsOf(value));
  switch (operation) {
    case 'GetDepartureBoard':
      return result('GetStationBoardResult', getBoard(parts, request, null));
    case 'GetDepBoardWithDetails':
      return result('GetStationBoardResult', getBoard(parts, request, MOST_DETAILED_ROWS));
    case 'GetServiceDetails':
      return result('GetServiceDetailsResult', getServiceDetails(parts, request.serviceID ?? ''));
    default:
      throw new BadRequest('Unknown operation');
  }
}

const soapDocument = (body: string) =>
  XML_DECLARATION +
  element(
    'soap:Envelope',
    { 'xmlns:soap': 'http://schemas.xmlsoap.org/soap/envelope/' },
    element('soap:Body', {}, body),
  );
const soapFault = (code: string, text: string) =>
  soapDocument(element('soap:Fault', {}, textElement('faultcode', code), textElement('faultstring', text)));

export const soapEndpoint: StandIn = (routes, parts) => {
  routes.addContentTypeParser('text/xml', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  routes.post<{ Body: string }>('/', ({ body }, reply) => {
    const { data } = envelope.safeParse(parser.parse(body));
    const [call] = Object.entries(data?.Envelope.Body ?? {});
    reply.type('text/xml; charset=utf-8');
    if (!call) return reply.code(500).send(soapFault('soap:Client', 'Server was unable to read request.'));
    if (data?.Envelope.Header?.AccessToken.TokenValue !== parts.key) {
      return reply.code(401).type('text/html').send('<html><body><h2>401 - Unauthorized</h2></body></html>');
    }
    const operation = call[0].replace(/Request$/, '');
    try {
      return soapDocument(element(`${operation}Response`, { xmlns: NAMESPACE }, resultOf(parts, operation, call[1])));
    } catch (error) {
      if (!(error instanceof BadRequest)) throw error;
      return reply.code(500).send(soapFault('soap:Server', 'Unexpected server error'));
    }
  });
};
