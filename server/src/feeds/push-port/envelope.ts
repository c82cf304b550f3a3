import * as z from 'zod';
import type { Element } from './element.ts';
import { parseJson } from './json.ts';
import { parseXml } from './xml.ts';

/** Some sixty times the largest message seen. */
const MAX_RECORD_LENGTH = 1024 * 1024;
const XML = /^\s*</;
const JSON_OBJECT = /^\s*\{/;

const envelope = z.object({
  bytes: z.string().nullable(),
  properties: z.object({ PushPortSequence: z.object({ string: z.string().regex(/^\d{1,7}$/) }) }),
});

/** Takes a Kafka record's value apart. Throws if it is not one of Darwin's. */
export function openEnvelope(value: string): { number: number | null; message: string } {
  if (value.length > MAX_RECORD_LENGTH) throw new Error('The record is too large');
  if (XML.test(value)) return { number: null, message: value };
  const { data } = envelope.safeParse(JSON.parse(value));
  if (!data) throw new Error('The record is not a Push Port envelope');
  return { number: Number(data.properties.PushPortSequence.string), message: data.bytes ?? '' };
}

/** Reads a message of the XML topic, the JSON topic or the base topic, which is XML in base64. */
export function parseMessage(message: string): Element[] {
  if (JSON_OBJECT.test(message)) return parseJson(message);
  return parseXml(XML.test(message) ? message : Buffer.from(message, 'base64').toString());
}
