import type { Call, Run } from '@train-times/core/railway/run';
import { formatServiceId, serviceRefOf } from '@train-times/core/railway/service-id';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import { portionsOf, throughStopsOf, type FindTrain } from './associations.ts';
import { announcedDestinations } from './destinations.ts';
import { unpack, type PackedTrain } from './packed-train.ts';
import type { Reference } from './reference.ts';
import { shown, type ShownTrain, type Stop } from './shown.ts';
import type { StreamState } from './state.ts';

/** A train that may be shown, as a run and as calls. */
export class Service {
  readonly train: ShownTrain;
  readonly run: Run;
  private readonly reference: Reference;
  private readonly calls = new Map<number, Call | null>();

  constructor(train: ShownTrain, find: FindTrain, reference: Reference) {
    const { vehicle, headcode, operatorCode, cancelCode } = train.schedule;
    const firstCancelCode = train.stops.find(({ visit }) => visit.cancelCode)?.visit.cancelCode;
    this.train = train;
    this.reference = reference;
    this.run = {
      key: train.rid,
      vehicle,
      headcode: vehicle === 'train' ? (headcode ?? null) : null,
      operatorCode,
      operatorName: reference.operators.get(operatorCode) ?? operatorCode,
      points: throughStopsOf(train, find).map(({ point }) => point),
      portions: portionsOf(train, find),
      delayReason: reference.delayReasons.get(train.running?.delayCode) ?? null,
      cancelReason: reference.cancelReasons.get(cancelCode ?? firstCancelCode) ?? null,
      formation: null,
      isLive: true,
    };
  }

  /** Null unless the stop is a public call at a station. */
  callAt(index: number): Call | null {
    const stop = this.train.stops[index];
    if (stop?.point.kind !== 'call') return null;
    if (!this.calls.has(index)) this.calls.set(index, this.makeCall(stop, index));
    return this.calls.get(index) ?? null;
  }

  /** Where passengers can first board it. */
  firstCall(): Call | null {
    return this.callAt(
      this.train.stops.findIndex(({ point }) => point.kind === 'call' && point.crs && !point.isCancelled),
    );
  }

  private makeCall({ visit, report }: Stop, index: number): Call | null {
    const { run, reference } = this;
    const ref = serviceRefOf(run, index);
    if (!ref) return null;
    // A reason given for a location overrides the train's.
    const delayReason = reference.delayReasons.get(report?.delayCode) ?? run.delayReason;
    const cancelReason = reference.cancelReasons.get(visit.cancelCode) ?? run.cancelReason;
    const isAsRun = delayReason === run.delayReason && cancelReason === run.cancelReason;
    return {
      serviceId: formatServiceId(ref),
      run: isAsRun ? run : { ...run, delayReason, cancelReason },
      index,
      destinations: announcedDestinations(run, index, visit.falseDestination, reference),
    };
  }
}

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

  private isCurrent({ reference, sources }: Made): boolean {
    return reference === this.state.reference && sources.every(([rid, train]) => this.state.train(rid) === train);
  }

  private make(rid: string): Made {
    const { reference } = this.state;
    const sources: Made['sources'] = [];
    const find: FindTrain = (wanted) => {
      const packed = this.state.train(wanted);
      sources.push([wanted, packed]);
      return packed ? shown(unpack(packed), reference) : null;
    };
    const train = find(rid);
    return { service: train && new Service(train, find, reference), reference, sources };
  }
}
