import type { Instant } from '@train-times/core/time/instant';
import { railOffsetMs } from '@train-times/core/time/rail-time';
import { XMLBuilder } from 'fast-xml-parser';

/** A key that starts with `$` is an attribute, `#text` is text, an array repeats its element, and `undefined` is left out. */
export type XmlElement = Record<string, unknown>;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '$',
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

export function xmlDocument(root: XmlElement): string {
  return `<?xml version="1.0" encoding="utf-8"?>${builder.build(root)}`;
}

/** As Darwin writes an instant: British time to seven decimal places, with its offset. */
export function darwinTimestamp(instant: Instant): string {
  const offsetMs = railOffsetMs(instant);
  return new Date(instant + offsetMs).toISOString().replace('Z', offsetMs ? '0000+01:00' : '0000+00:00');
}
