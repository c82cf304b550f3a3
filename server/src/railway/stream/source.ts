import type { BoardKind } from '@train-times/core/api/departures';
import type { Call } from '@train-times/core/railway/run';
import { formatServiceId, serviceRefOf, type ServiceRef } from '@train-times/core/railway/service-id';
import { isReported, likelyAt, pointOf, reaching } from '@train-times/core/railway/timings';
import { HOUR_MS, MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import type { RailSource, ServiceCall, Sourced, StationCalls } from '../source.ts';
import { formationAt, type FindPlannedFormation } from './formation.ts';
import { eachInSlices } from './pace.ts';
import { headcodeKey } from './packed-train.ts';
import type { Replica } from './replica.ts';
import { firstCallOf, type Service, type StationCall } from './service.ts';
import { Services } from './services.ts';
import type { StreamState } from './state.ts';
import { around, boardPeriod, collectCalls, onBoard } from './station-calls.ts';
import { hasTheDay } from './status.ts';
import type { Period, TrainSlot } from './train-index.ts';

const RUNNING_MARGIN_MS = 10 * MINUTE_MS;
/** A train has a position from 10 minutes before it starts, and it may start early. */
const STARTING_SOON_MS = 15 * MINUTE_MS;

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
    const { from } = boardPeriod('departures', now);
    const calls = await this.listedCallsAt(crs, { from, until: now + STARTING_SOON_MS });
    const placeableCalls = calls.filter(({ service }) => !this.awaitsItsTrain(service));
    return this.sourced(around(placeableCalls, now));
  }

  async service(ref: ServiceRef): Promise<Sourced<ServiceCall> | null> {
    const period = { from: ref.bookedAt - HOUR_MS, until: ref.bookedAt + HOUR_MS };
    const calls = await this.callsAt(ref.crs, period);
    const serviceId = formatServiceId(ref);
    const match =
      calls.find(({ call }) => call.serviceId === serviceId) ?? calls.find(({ call }) => wasKnownAs(ref, call));
    const train = match && this.services.getShownTrain(match.call.run.key);
    if (!train) return null;

    const { call, service } = match;
    const formation = formationAt(
      train,
      call.index,
      await this.findPlanned(train.schedule.uid, train.schedule.startDate),
    );
    const formedBy = this.services.findHandover(service);
    return this.sourced({ ...call, serviceId, run: { ...call.run, formation }, formedBy });
  }

  async runningTrains(): Promise<Sourced<readonly Call[]>> {
    return this.sourced(await this.listRunningTrains(this.state.trains.findByPeriod(this.runningPeriod())));
  }

  async trainsWithHeadcode(headcode: string): Promise<Sourced<readonly Call[]>> {
    const slots = this.state.trains.findByKeys([headcodeKey(headcode)], this.runningPeriod());
    return this.sourced(await this.listRunningTrains(slots));
  }

  private runningPeriod(): Period {
    return { from: this.clock.now() - RUNNING_MARGIN_MS, until: this.clock.now() + RUNNING_MARGIN_MS };
  }

  /** In an order that all servers agree on. */
  private async listRunningTrains(slots: readonly TrainSlot[]): Promise<Call[]> {
    const calls: Call[] = [];
    await eachInSlices(slots, (slot) => {
      const service = this.services.getService(slot);
      if (service?.run.vehicle !== 'train' || hasJoinedAnother(service) || this.awaitsItsTrain(service)) return;
      const call = firstCallOf(service);
      if (call) calls.push(call);
    });
    return calls.sort((a, b) => (a.run.key < b.run.key ? -1 : 1));
  }

  /** While its carriages are still on their way as another service, there is nothing of this one to place. */
  private awaitsItsTrain(service: Service): boolean {
    const handover = this.services.findHandover(service);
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
    const slots = this.state.trains.findByKeys(this.state.reference.tiplocsOf(crs), period);
    return collectCalls(crs, slots, this.services);
  }

  private sourced<T>(value: T): Sourced<T> {
    return { value, stale: !this.isComplete(), generatedAt: this.state.status.heardAt ?? this.clock.now() };
  }
}
