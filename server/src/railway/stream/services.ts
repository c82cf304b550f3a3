import type { Call } from '@train-times/core/railway/run';
import { isReported } from '@train-times/core/railway/timings';
import { MINUTE_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import { unpack, type PackedTrain } from './packed-train.ts';
import type { Reference } from './reference.ts';
import { firstCallOf, serviceOf, type Service } from './service.ts';
import { shown, type ShownTrain } from './shown.ts';
import type { StreamState } from './state.ts';

interface CacheEntry {
  readonly service: Service | null;
  readonly reference: Reference;
  /** The train and those that it meets, as they were, by rid. */
  readonly sources: [string, PackedTrain | undefined][];
}

const MAX_CACHED_SERVICES = 100_000;
const IDLE_TTL_MS = 5 * MINUTE_MS;
const PURGE_INTERVAL_MS = MINUTE_MS;

/** Builds services on demand, and caches each until one of its source trains changes or it has been idle too long. */
export class Services {
  private readonly state: StreamState;
  private readonly clock: Clock;
  private readonly cache: LRUCache<string, CacheEntry>;
  private purgedAt: Instant = 0;

  constructor(state: StreamState, clock: Clock) {
    this.state = state;
    this.clock = clock;
    this.cache = new LRUCache({ max: MAX_CACHED_SERVICES, ttl: IDLE_TTL_MS, updateAgeOnGet: true, perf: clock });
  }

  /** Null for a train that is unknown or must not be shown. */
  of(rid: string): Service | null {
    let entry = this.cache.get(rid);
    if (!entry || !this.isCurrent(entry)) {
      this.purgeIdleServices();
      entry = this.buildEntry(rid);
      this.cache.set(rid, entry);
    }
    return entry.service;
  }

  /** With the details that a service does not keep. */
  train(rid: string): ShownTrain | null {
    const packed = this.state.train(rid);
    return packed ? shown(unpack(packed), this.state.reference) : null;
  }

  /** Until a service starts: the call at which the passenger service that forms it hands its train over. */
  formedBy(rid: string): Call | undefined {
    const service = this.of(rid);
    if (!service || service.run.points.some(isReported)) return undefined;
    return service.formedFrom.flatMap((earlierRid) => {
      const earlier = this.of(earlierRid);
      const call = earlier?.handovers.find((handover) => handover.rid === rid)?.call;
      // An id made at a terminus says little, and two trains can share it.
      return earlier && call ? { ...call, serviceId: (firstCallOf(earlier) ?? call).serviceId } : [];
    })[0];
  }

  /** The cache's own `ttlAutopurge` would reset a timer on every read. */
  private purgeIdleServices(): void {
    if (this.clock.now() - this.purgedAt < PURGE_INTERVAL_MS) return;
    this.purgedAt = this.clock.now();
    this.cache.purgeStale();
  }

  private isCurrent({ reference, sources }: CacheEntry): boolean {
    return reference === this.state.reference && sources.every(([rid, train]) => this.state.train(rid) === train);
  }

  private buildEntry(rid: string): CacheEntry {
    const { reference } = this.state;
    const sources: CacheEntry['sources'] = [];
    const find = (sourceRid: string) => {
      sources.push([sourceRid, this.state.train(sourceRid)]);
      return this.train(sourceRid);
    };
    const train = find(rid);
    return { service: train && serviceOf(train, find, reference), reference, sources };
  }
}
