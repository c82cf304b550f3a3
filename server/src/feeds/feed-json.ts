import { FeedUnavailable } from './feed-unavailable.ts';

/** Validation allocates per value, so the byte limit alone does not bound memory. */
const MAX_VALUE_COUNT = 200_000;

/** Every JSON value except the root follows one of these characters. */
const VALUE_PREFIX = /[,[{]/g;

export function parseFeedJson(text: string): unknown {
  const firstExcessValue = text.matchAll(VALUE_PREFIX).drop(MAX_VALUE_COUNT).next();
  if (!firstExcessValue.done) throw new FeedUnavailable(`the response has more than ${MAX_VALUE_COUNT} JSON values`);
  return JSON.parse(text);
}
