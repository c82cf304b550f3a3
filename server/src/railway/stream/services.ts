import type { Call } from '@train-times/core/railway/run';
import { isReported } from '@train-times/core/railway/timings';
import { MINUTE_MS, type Clock, type Instant } from '@train-times/core/time/instant';
import type { PackedTrain } from './packed-train.ts';
import type { Reference } from './reference.ts';
import { buildService, findHandoverCall, firstCallOf, type Service } from './service.ts';
import { shown, type ShownTrain } from './shown.ts';
import type { StreamState } from './state.ts';
import { unpackSlot, type TrainSlot } from './train-index.ts';

export interface CachedService {
  readonly service: Service | null;
  readonly reference: Reference;
  /** The other trains that the service was built from, by rid. Null for most services. */
  readonly partners: [string, PackedTrain | undefined][] | null;
}

const PURGE_INTERVAL_MS = 3 * MINUTE_MS;

/**
 * Builds services on demand, and caches each until one of its source trains changes or it goes unread. They are cached
 * in the trains' slots, because a board reads hundreds of them and already holds their slots.
 */
export class Services {
  private readonly state: StreamState;
  private readonly clock: Clock;
  private purgedAt: Instant = 0;

  constructor(state: StreamState, clock: Clock) {
    this.state = state;
    this.clock = clock;
  }

  /** Null for a train that must not be shown. */
  getService(slot: TrainSlot): Service | null {
    if (!slot.cachedService || !this.isCurrent(slot.cachedService)) {
      this.purgeUnreadServices();
      slot.cachedService = this.buildCachedService(slot);
    }
    slot.wasReadRecently = true;
    return slot.cachedService.service;
  }

  /** With the details that a service does not keep. */
  getShownTrain(rid: string): ShownTrain | null {
    const slot = this.state.trains.getSlot(rid);
    return slot ? shown(unpackSlot(slot), this.state.reference) : null;
  }

  /** Until a service starts: the call at which the passenger service that forms it hands its train over. */
  findHandover({ formedFrom, run }: Service): Call | undefined {
    if (formedFrom.length === 0 || run.points.some(isReported)) return undefined;
    return formedFrom.flatMap((earlierRid) => {
      const slot = this.state.trains.getSlot(earlierRid);
      const earlier = slot && this.getService(slot);
      const call = earlier && findHandoverCall(earlier, run.key);
      // An id made at a terminus says little, and two trains can share it.
      return earlier && call ? { ...call, serviceId: (firstCallOf(earlier) ?? call).serviceId } : [];
    })[0];
  }

  private purgeUnreadServices(): void {
    if (this.clock.now() - this.purgedAt < PURGE_INTERVAL_MS) return;
    this.purgedAt = this.clock.now();
    for (const slot of this.state.trains.getAllSlots()) {
      if (!slot.wasReadRecently) {
        slot.cachedService = null;
        slot.unpackedTrain = null;
      }
      slot.wasReadRecently = false;
    }
  }

  private isCurrent({ reference, partners }: CachedService): boolean {
    if (reference !== this.state.reference) return false;
    return partners?.every(([rid, train]) => this.state.getTrain(rid) === train) ?? true;
  }

  private buildCachedService(slot: TrainSlot): CachedService {
    const { reference } = this.state;
    const partners: CachedService['partners'] = [];
    const findPartner = (rid: string) => {
      partners.push([rid, this.state.getTrain(rid)]);
      return this.getShownTrain(rid);
    };
    const train = shown(unpackSlot(slot), reference);
    const service = train && buildService(train, findPartner, reference);
    return { service, reference, partners: partners.length > 0 ? partners : null };
  }
}
