import type { Feed } from '../feed.ts';

export function requestKnowledgebaseFile<T>(feed: Feed, parse: (xml: string) => Promise<T>): Promise<T> {
  return feed.request({ headers: { 'x-apikey': feed.key } }, parse);
}
