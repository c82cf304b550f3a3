import type { BoardKind } from '@train-times/core/api/departures';
import type { Call } from '@train-times/core/railway/run';
import { formatServiceId, serviceRefOf, type ServiceRef } from '@train-times/core/railway/service-id';
import { isReported } from '@train-times/core/railway/timings';
import { HOUR_MS, MINUTE_MS, type Clock } from '@train-times/core/time/instant';
import type { RailSource, ServiceCall, Sourced, StationCalls } from '../source.ts';
import { associationsInto, stopIndexOf } from './associations.ts';
import { formationAt, type FindPlannedFormation } from './formation.ts';
import type { PackedTrain } from './packed-train.ts';
import type { Replica } from './replica.ts';
import { Services, type Service } from './services.ts';
import type { Period, StreamState } from './state.ts';
import { around, boardPeriod, callsAt, onBoard, type StationCall } from './station-calls.ts';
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
const hasJoinedAnother = ({ train: { stops }, run: { points } }: Service) =>
  points.length > stops.length && points.slice(stops.length - 1).some(isReported);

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
    this.services = new Services(replica.state);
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
    return this.sourced(around(await this.listedCallsAt(crs, boardPeriod('departures', now)), now));
  }

  async service(ref: ServiceRef): Promise<Sourced<ServiceCall> | null> {
    const calls = await this.callsAt(ref.crs, { from: ref.bookedAt - HOUR_MS, until: ref.bookedAt + HOUR_MS });
    const serviceId = formatServiceId(ref);
    const found =
      calls.find(({ call }) => call.serviceId === serviceId) ?? calls.find(({ call }) => wasKnownAs(ref, call));
    if (!found) return null;

    const { call, service, stop } = found;
    const { uid, startDate } = service.train.schedule;
    const formation = formationAt(service.train, stop, await this.findPlanned(uid, startDate));
    return this.sourced({ ...call, serviceId, run: { ...call.run, formation }, formedBy: this.formedBy(service) });
  }

  runningTrains(): Sourced<readonly Call[]> {
    return this.sourced(this.runningAmong(this.state.trainsDuring(this.runningPeriod())));
  }

  trainsWithHeadcode(headcode: string): Sourced<readonly Call[]> {
    const calls = this.runningAmong(this.state.trainsWithHeadcode(headcode, this.runningPeriod()));
    return this.sourced(calls.sort((a, b) => (a.serviceId < b.serviceId ? -1 : 1)));
  }

  private runningPeriod(): Period {
    return { from: this.clock.now() - RUNNING_MARGIN_MS, until: this.clock.now() + RUNNING_MARGIN_MS };
  }

  private runningAmong(trains: readonly PackedTrain[]): Call[] {
    return trains.flatMap(({ rid }) => {
      const service = this.services.of(rid);
      return service?.run.vehicle === 'train' && !hasJoinedAnother(service) ? (service.firstCall() ?? []) : [];
    });
  }

  /** The last call of the passenger service whose train, or a part of it, will make this one. */
  private formedBy({ train, run }: Service): Call | undefined {
    if (run.points.some(isReported)) return undefined;
    return associationsInto(train, 'forms', 'divides').flatMap(({ main }) => {
      const earlier = this.services.of(main.rid);
      if (!earlier) return [];
      const stops = earlier.train.stops.slice(0, stopIndexOf(earlier.train, main) + 1);
      const call = earlier.callAt(stops.findLastIndex(({ point }) => point.kind === 'call'));
      // An id made at a terminus says little, and two trains can share it.
      return call ? { ...call, serviceId: (earlier.firstCall() ?? call).serviceId } : [];
    })[0];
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
