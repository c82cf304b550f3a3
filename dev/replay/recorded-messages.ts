import type { XmlText } from '@train-times/server/feeds/push-port/feed';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';

const DECLARATION = /^<\?xml.*?\?>/;
const STARTS_MESSAGE = /^(<(\w+:)?Pport\b|\{)/;
const ENDS_MESSAGE = /(<\/(\w+:)?Pport>|\})$/;

/**
 * Splits a recording into XML messages or Kafka record values. Each starts a line, and may be laid out over several.
 * Whatever else is there comes out as a message too, to be counted as unreadable without spoiling its neighbours.
 */
export async function* recordedMessages(text: XmlText): AsyncGenerator<string> {
  const lines: string[] = [];
  for await (const raw of createInterface({ input: Readable.from(text), crlfDelay: Infinity })) {
    const line = raw.trim().replace(DECLARATION, '');
    if (lines.length > 0 && STARTS_MESSAGE.test(line)) yield lines.splice(0).join('\n');
    if (line) lines.push(line);
    if (ENDS_MESSAGE.test(line)) yield lines.splice(0).join('\n');
  }
  if (lines.length > 0) yield lines.join('\n');
}
