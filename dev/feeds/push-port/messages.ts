import type { Instant } from '@train-times/core/time/instant';
import { escapeUTF8 } from 'entities';
import { NOTICES } from '../../railway/notices.ts';
import { darwinTimestamp, element, textElement, XML_DECLARATION } from '../wire.ts';

const SCHEMAS = 'http://www.thalesgroup.com/rtti/PushPort';
const NAMESPACES = {
  xmlns: `${SCHEMAS}/v16`,
  'xmlns:ns2': `${SCHEMAS}/Schedules/v3`,
  'xmlns:ns3': `${SCHEMAS}/Schedules/v2`,
  'xmlns:ns4': `${SCHEMAS}/Formations/v2`,
  'xmlns:ns5': `${SCHEMAS}/Forecasts/v3`,
  'xmlns:ns6': `${SCHEMAS}/Formations/v1`,
  'xmlns:ns7': `${SCHEMAS}/StationMessages/v1`,
};

const message = (content: string, sentAt: Instant) =>
  XML_DECLARATION + element('Pport', { ...NAMESPACES, ts: darwinTimestamp(sentAt), version: '16.0' }, content);

export const update = (items: readonly string[], sentAt: Instant) =>
  message(element('uR', { updateOrigin: 'Darwin' }, ...items), sentAt);
export const snapshotPart = (items: readonly string[], takenAt: Instant) =>
  message(element('sR', {}, ...items), takenAt);
export const heartbeat = (sentAt: Instant) =>
  message(textElement('FailureResp', 'Darwin Status Response', { code: 'HBOK' }), sentAt);

/** The value of a Kafka record on the XML topic. */
export const envelope = (bytes: string, sequenceNumber: number) =>
  JSON.stringify({ messageType: 'bytes', bytes, properties: { PushPortSequence: { string: String(sequenceNumber) } } });

export const STATION_MESSAGES = NOTICES.map(({ stations, category, text, link }, i) =>
  element(
    'OW',
    { id: i + 1, cat: category, sev: 1 },
    ...stations.map((crs) => element('ns7:Station', { crs })),
    element('ns7:Msg', {}, escapeUTF8(text), link ? `${textElement('ns7:a', link.text, { href: link.url })}.` : ''),
  ),
);
