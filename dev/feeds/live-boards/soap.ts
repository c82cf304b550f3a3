import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import type { StandIn, StandInParts } from '../stand-in.ts';
import { xmlDocument, type XmlElement } from '../wire.ts';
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

/** Rewrites part of the JSON form. SOAP leaves out what is false, and a length that is unknown. */
function elementOf(name: string, value: unknown): unknown {
  const itemName = ITEM_NAMES[name];
  if (itemName) return { [`lt8:${itemName}`]: elementOf(itemName, value) };
  if (Array.isArray(value)) return value.map((item) => elementOf(name, item));
  if (typeof value !== 'object' || value === null) return value;

  const element: XmlElement = {};
  for (const [field, content] of Object.entries(value)) {
    if (
      content === undefined ||
      content === false ||
      field === 'loadingSpecified' ||
      (field === 'length' && content === 0)
    )
      continue;
    if (field === 'Value') element['#text'] = content;
    else element[field === ATTRIBUTES[name] ? `$${field}` : `lt8:${field}`] = elementOf(field, content);
  }
  return element;
}

function resultOf(parts: StandInParts, operation: string, request: Record<string, string>): XmlElement {
  const result = (name: string, value: object) => ({
    [name]: { '$xmlns:lt8': `${NAMESPACE}types`, ...(elementOf(name, value) as XmlElement) },
  });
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

const soapDocument = (body: XmlElement) =>
  xmlDocument({ 'soap:Envelope': { '$xmlns:soap': 'http://schemas.xmlsoap.org/soap/envelope/', 'soap:Body': body } });
const soapFault = (faultcode: string, faultstring: string) =>
  soapDocument({ 'soap:Fault': { faultcode, faultstring, detail: '' } });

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
      return soapDocument({ [`${operation}Response`]: { $xmlns: NAMESPACE, ...resultOf(parts, operation, call[1]) } });
    } catch (error) {
      if (!(error instanceof BadRequest)) throw error;
      return reply.code(500).send(soapFault('soap:Server', 'Unexpected server error'));
    }
  });
};
