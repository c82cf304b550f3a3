import type { Call } from '@train-times/core/railway/run';
import { isReported } from '@train-times/core/railway/timings';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import { unpack, type PackedTrain } from './packed-train.ts';
import type { Reference } from './reference.ts';
import { firstCallOf, serviceOf, type Service } from './service.ts';
import { shown, type ShownTrain } from './shown.ts';
import type { StreamState } from './state.ts';

interface Made {
  readonly service: Service | null;
  readonly reference: Reference;
  /** The train and those that it meets, as they were, by rid. */
  readonly sources: [string, PackedTrain | undefined][];
}

/** Makes services on demand. For some minutes it gives the same one, unless there is news of what it was made from. */
export class Services {
  private readonly state: StreamState;
  private readonly made = new LRUCache<string, Made>({ ttl: 5 * MINUTE_MS, ttlAutopurge: true });

  constructor(state: StreamState) {
    this.state = state;
  }

  /** Null for a train that is unknown or must not be shown. */
  of(rid: string): Service | null {
    let made = this.made.get(rid);
    if (!made || !this.isCurrent(made)) this.made.set(rid, (made = this.make(rid)));
    return made.service;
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

  private isCurrent({ reference, sources }: Made): boolean {
    return reference === this.state.reference && sources.every(([rid, train]) => this.state.train(rid) === train);
  }

  private make(rid: string): Made {
    const { reference } = this.state;
    const sources: Made['sources'] = [];
    const find = (wanted: string) => {
      sources.push([wanted, this.state.train(wanted)]);
      return this.train(wanted);
    };
    const train = find(rid);
    return { service: train && serviceOf(train, find, reference), reference, sources };
  }
}
