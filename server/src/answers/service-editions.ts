import type { FeedAnswer } from '@train-times/core/api/common';
import type { ServiceDetail } from '@train-times/core/api/service';
import type { ServiceChanges } from '@train-times/core/api/service-changes';
import { LRUCache } from 'lru-cache';
import { isDeepStrictEqual } from 'node:util';
import { fingerprint } from '../fingerprint.ts';

type Detail = Omit<ServiceDetail, keyof FeedAnswer>;
type Changes = Omit<ServiceChanges, keyof FeedAnswer>;

const MAX_EDITIONS = 3000;

function changedFields<T extends object>(old: T, current: T): Partial<T> {
  const differs = ([name, value]: [string, unknown]) => !isDeepStrictEqual(old[name as keyof T], value);
  return Object.fromEntries(Object.entries(current).filter(differs)) as Partial<T>;
}

/** Changes can set a field but cannot take one away. */
const losesField = <T extends object>(old: T, current: T) =>
  (Object.keys(old) as (keyof T)[]).some((name) => old[name] !== undefined && current[name] === undefined);

function changesBetween(
  { callingPoints: oldPoints, ...old }: Detail,
  { callingPoints, ...current }: Detail,
): Changes | null {
  if (oldPoints.length !== callingPoints.length || losesField(old, current)) return null;
  if (callingPoints.some((point, index) => losesField(oldPoints[index]!, point))) return null;
  return {
    changes: changedFields(old, current),
    pointChanges: callingPoints.map((point, index) => changedFields(oldPoints[index]!, point)),
  };
}

/** Remembers the services lately sent, so that someone watching a train is sent only its news. */
export class ServiceEditions {
  private readonly sent = new LRUCache<string, Detail>({ max: MAX_EDITIONS });

  /** The changes since an edition, or the whole service if that edition is not remembered. */
  answer(detail: Detail, since: string | undefined): Detail | Changes {
    const current = { ...detail, edition: fingerprint(JSON.stringify(detail)) };
    this.sent.set(current.edition, current);
    const held = since ? this.sent.get(since) : undefined;
    return (held && changesBetween(held, current)) ?? current;
  }
}
