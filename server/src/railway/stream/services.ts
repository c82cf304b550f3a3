import type { Call, Run } from '@train-times/core/railway/run';
import { formatServiceId, serviceRefOf } from '@train-times/core/railway/service-id';
import { MINUTE_MS } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import { portionsOf, throughStopsOf } from './associations.ts';
import { announcedDestinations } from './destinations.ts';
import type { Reference } from './reference.ts';
import { shown, type ShownTrain, type Stop } from './shown.ts';
import type { StreamState } from './state.ts';
import type { Train } from './train.ts';

/** A train that may be shown, as a run and as calls. */
export class Service {
  readonly train: ShownTrain;
  readonly run: Run;
  private readonly reference: Reference;
  private readonly calls = new Map<number, Call | null>();

  constructor(train: ShownTrain, state: StreamState) {
    const { reference } = state;
    const { vehicle, headcode, operatorCode, cancelCode } = train.schedule;
    const find = (rid: string) => shown(state.train(rid), reference);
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

/** Makes services on demand, and gives the same one until there is news of anything that it was made from. */
export class Services {
  private readonly state: StreamState;
  private readonly made = new LRUCache<string, { service: Service | null; sources: unknown[] }>({
    ttl: 5 * MINUTE_MS,
    ttlAutopurge: true,
  });

  constructor(state: StreamState) {
    this.state = state;
  }

  of(train: Train | undefined): Service | null {
    if (!train) return null;
    const sources = this.sourcesOf(train);
    const known = this.made.get(train.rid);
    if (known?.sources.every((source, index) => source === sources[index])) return known.service;

    const visible = shown(train, this.state.reference);
    const service = visible && new Service(visible, this.state);
    this.made.set(train.rid, { service, sources });
    return service;
  }

  private sourcesOf(train: Train): unknown[] {
    const sources: unknown[] = [train, this.state.reference];
    for (const { kind, main, other } of train.associations ?? []) {
      if (kind !== 'forms') sources.push(this.state.train(main.rid === train.rid ? other.rid : main.rid));
    }
    return sources;
  }
}
