import type { BoardKind } from '@train-times/core/api/departures';
import type { Call } from '@train-times/core/railway/run';
import { formatServiceId, serviceRefOf, type ServiceRef } from '@train-times/core/railway/service-id';
import { isReported, likelyAt, pointOf, reaching } from '@train-times/core/railway/timings';
import { HOUR_MS, MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import type { RailSource, ServiceCall, Sourced, StationCalls } from '../source.ts';
import { formationAt, type FindPlannedFormation } from './formation.ts';
import type { PackedTrain } from './packed-train.ts';
import type { Replica } from './replica.ts';
import { firstCallOf, type Service, type StationCall } from './service.ts';
import { Services } from './services.ts';
import type { Period, StreamState } from './state.ts';
import { around, boardPeriod, callsAt, onBoard } from './station-calls.ts';
import { hasTheDay } from './status.ts';

const RUNNING_MARGIN_MS = 10 * MINUTE_MS;

/** Whether a call is the one that an id named before a stop was added to the train or its journey was extended. */
function wasKnownAs(ref: ServiceRef, { run, index }: Call): boolean {
  const now = serviceRefOf(run, index);
  if (ref.ordinal || now?.bookedAt !== ref.bookedAt || now.operatorCode !== ref.operatorCode) return false;
  const stillCallsAt = (crs: string) => run.points.slice(index).some((point) => point.crs === crs);
  return stillCallsAt(ref.nextCrs) && stillCallsAt(ref.lastCrs);
}

/** Once it has reached the train that it joins, there is only that one to show. */
function hasJoinedAnother({ run: { points }, calls }: Service): boolean {
  const join = calls.find(({ call, point }) => point !== pointOf(call));
  return join !== undefined && points.slice(join.call.index).some(isReported);
}

/** Answers from this server's copy of the stream. While that is incomplete, the answers are marked stale. */
export class StreamSource implements RailSource {
  private readonly replica: Pick<Replica, 'state' | 'shortfall'>;
  private readonly state: StreamState;
  private readonly services: Services;
  private readonly clock: Clock;
  private readonly findPlanned: FindPlannedFormation;

  constructor(replica: Pick<Replica, 'state' | 'shortfall'>, clock: Clock, findPlanned: FindPlannedFormation) {
    this.replica = replica;
    this.state = replica.state;
    this.services = new Services(replica.state, clock);
    this.clock = clock;
    this.findPlanned = findPlanned;
  }

  isComplete(): boolean {
    return this.replica.shortfall() === null;
  }

  /** Whether it knows enough to be better than no answer. */
  isUsable(): boolean {
    return this.state.status.heardAt !== null && hasTheDay(this.state.status, this.clock.now());
  }

  revisionAt(crs: string): number {
    return this.state.revisionAt(crs);
  }

  departures(crs: string): Promise<Sourced<StationCalls>> {
    return this.board(crs, 'departures');
  }

  async board(crs: string, kind: BoardKind): Promise<Sourced<StationCalls>> {
    const now = this.clock.now();
    const calls = onBoard(await this.listedCallsAt(crs, boardPeriod(kind, now)), kind, now);
    const messages = this.noticesAt(crs).flatMap(({ text }) => (text.length > 0 ? [text] : []));
    return this.sourced({ calls, messages });
  }

  async trainsAround(crs: string): Promise<Sourced<readonly Call[]>> {
    const now = this.clock.now();
    const calls = around(await this.listedCallsAt(crs, boardPeriod('departures', now)), now);
    return this.sourced(calls.filter(({ run }) => !this.awaitsItsTrain(run.key)));
  }

  async service(ref: ServiceRef): Promise<Sourced<ServiceCall> | null> {
    const period = { from: ref.bookedAt - HOUR_MS, until: ref.bookedAt + HOUR_MS };
    const calls = (await this.callsAt(ref.crs, period)).map(({ call }) => call);
    const serviceId = formatServiceId(ref);
    const call = calls.find((one) => one.serviceId === serviceId) ?? calls.find((one) => wasKnownAs(ref, one));
    const train = call && this.services.train(call.run.key);
    if (!train) return null;

    const formation = formationAt(
      train,
      call.index,
      await this.findPlanned(train.schedule.uid, train.schedule.startDate),
    );
    const formedBy = this.services.formedBy(train.rid);
    return this.sourced({ ...call, serviceId, run: { ...call.run, formation }, formedBy });
  }

  runningTrains(): Sourced<readonly Call[]> {
    return this.sourced(this.runningAmong(this.state.trainsDuring(this.runningPeriod())));
  }

  trainsWithHeadcode(headcode: string): Sourced<readonly Call[]> {
    return this.sourced(this.runningAmong(this.state.trainsWithHeadcode(headcode, this.runningPeriod())));
  }

  private runningPeriod(): Period {
    return { from: this.clock.now() - RUNNING_MARGIN_MS, until: this.clock.now() + RUNNING_MARGIN_MS };
  }

  /** In an order that all servers agree on. */
  private runningAmong(trains: readonly PackedTrain[]): Call[] {
    const rids = trains.map(({ rid }) => rid).sort();
    return rids.flatMap((rid) => {
      const service = this.services.of(rid);
      if (service?.run.vehicle !== 'train' || hasJoinedAnother(service) || this.awaitsItsTrain(rid)) return [];
      return firstCallOf(service) ?? [];
    });
  }

  /** While its carriages are still on their way as another service, there is nothing of this one to place. */
  private awaitsItsTrain(rid: string): boolean {
    const handover = this.services.formedBy(rid);
    if (!handover || pointOf(handover).isCancelled) return false;
    const arrival = reaching(pointOf(handover));
    return arrival.actual === null && (arrival.isDelayUnknown || likelyAt(arrival) > this.clock.now());
  }

  private noticesAt(crs: string) {
    return this.state.notices.filter(({ stations }) => stations.includes(crs));
  }

  private async listedCallsAt(crs: string, period: Period): Promise<StationCall[]> {
    return this.noticesAt(crs).some(({ hidesTrains }) => hidesTrains) ? [] : this.callsAt(crs, period);
  }

  private callsAt(crs: string, period: Period): Promise<StationCall[]> {
    return callsAt(crs, this.state.trainsCallingAt(crs, period), this.services);
  }

  private sourced<T>(value: T): Sourced<T> {
    return { value, stale: !this.isComplete(), generatedAt: this.state.status.heardAt ?? this.clock.now() };
  }
}
