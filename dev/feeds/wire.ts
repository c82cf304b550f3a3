import type { Instant } from '@train-times/core/time/instant';
import { railOffsetMs } from '@train-times/core/time/rail-time';
import { escapeUTF8 } from 'entities';

export const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>';

export type Attributes = Record<string, string | number | boolean | null | undefined>;

/** One XML element round content that is XML already. Attributes that are false or absent are left out, as Darwin does. */
export function element(name: string, attributes: Attributes, ...content: string[]): string {
  let tag = name;
  for (const key in attributes) {
    const value = attributes[key];
    if (value != null && value !== false) tag += ` ${key}="${escapeUTF8(String(value))}"`;
  }
  return content.length > 0 ? `<${tag}>${content.join('')}</${name}>` : `<${tag}/>`;
}

export const textElement = (name: string, text: string | number, attributes: Attributes = {}) =>
  element(name, attributes, escapeUTF8(String(text)));

/** As Darwin writes an instant: British time to seven decimal places, with its offset. */
export function darwinTimestamp(instant: Instant): string {
  const offsetMs = railOffsetMs(instant);
  return new Date(instant + offsetMs).toISOString().replace('Z', offsetMs ? '0000+01:00' : '0000+00:00');
}
