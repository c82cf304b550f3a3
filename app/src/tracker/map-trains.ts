import {
  areaAnswer,
  positionsAnswer,
  routeAnswer,
  type RouteAnswer,
  type TrainMarker,
  type TrainPosition,
} from '@train-times/core/api/positions';
import type { Bounds } from '@train-times/core/geometry/bounds';
import { areasCovering } from '@train-times/core/motion/areas';
import { computed, computedStruct, makeObservable } from 'mobx';
import { apiPath, type Api } from '../model/api';
import { createRequest, LiveAnswer } from '../model/live-answer';
import { LiveTrains } from '../model/live-trains';
import { servicePath } from '../service/service-path';

/** What the map is being asked to show. Each may depend on observables. */
interface MapQuery {
  readonly stationId: () => string | undefined;
  readonly serviceId: () => string | null;
  /** Where to show every train, if anywhere. */
  readonly bounds: () => Bounds | null;
}

const positionsPath = (name: string, value: string | null | undefined) =>
  value ? apiPath('/positions', { [name]: value }) : null;

/** Everything that the map asks of the server: a station's trains, an area's, and one service with its route. */
export class MapTrains {
  readonly ofStation: LiveTrains;
  readonly ofService: LiveTrains;
  private readonly ofAreas: LiveTrains<TrainMarker>[];
  private readonly routes: LiveAnswer<RouteAnswer>;
  private readonly query: MapQuery;

  constructor(api: Api, query: MapQuery) {
    this.query = query;
    this.ofStation = new LiveTrains(api, () => positionsPath('station', query.stationId()), positionsAnswer);
    this.ofService = new LiveTrains(api, () => positionsPath('service', query.serviceId()), positionsAnswer);
    this.ofAreas = [0, 1, 2, 3].map((i) => new LiveTrains(api, () => positionsPath('area', this.areas[i]), areaAnswer));
    const getRoutePath = () => {
      const serviceId = query.serviceId();
      return serviceId && `${servicePath(serviceId)}/route`;
    };
    this.routes = new LiveAnswer(api, getRoutePath, createRequest(routeAnswer));
    makeObservable<this, 'areas'>(this, {
      areas: computedStruct,
      offersAllTrains: computed,
      isUnavailable: computed,
      isLoading: computed,
      all: computed,
      route: computedStruct,
    });
  }

  get offersAllTrains(): boolean {
    return this.ofStation.offersAllTrains;
  }

  get isUnavailable(): boolean {
    return [this.ofStation, this.ofService, ...this.ofAreas].some(({ state }) => state === 'unavailable');
  }

  get isLoading(): boolean {
    return this.ofStation.state === 'loading' || this.isLoadingAreas;
  }

  get isLoadingAreas(): boolean {
    return this.areas.some((_, i) => this.ofAreas[i]!.state === 'loading');
  }

  /** Each train once, from the answer that says most about it. */
  get all(): TrainMarker[] {
    if (this.isUnavailable) return [];
    const tracked = this.ofService.trains;
    // Its run key changes when the server changes source, so the tracked train is matched by its id too.
    const trackedId = tracked.length > 0 && this.query.serviceId();
    const others = [...this.ofAreas, this.ofStation]
      .flatMap(({ trains }) => trains)
      .filter(({ serviceId }) => serviceId !== trackedId);
    return [...new Map([...others, ...tracked].map((train) => [train.runKey, train])).values()];
  }

  get route(): Pick<RouteAnswer, 'paths' | 'calls'> | null {
    const { answer } = this.routes;
    return answer && { paths: answer.paths, calls: answer.calls };
  }

  /** The last report, and the train's call at the map's station if it has one. */
  detailOf(runKey: string): TrainPosition | null {
    const isSame = (train: TrainMarker) => train.runKey === runKey;
    const atStation = this.ofStation.trains.find(isSame);
    const detail = this.ofService.trains.find(isSame) ?? atStation;
    return detail ? { ...detail, call: atStation?.call ?? null } : null;
  }

  watch(): () => void {
    const stops = [this.ofStation, this.ofService, ...this.ofAreas, this.routes].map((source) => source.watch());
    return () => stops.forEach((stop) => stop());
  }

  private get areas(): string[] {
    const bounds = this.offersAllTrains && this.query.bounds();
    return bounds ? areasCovering(bounds) : [];
  }
}
