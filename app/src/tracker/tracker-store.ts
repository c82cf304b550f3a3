import type { Station } from '@train-times/core/api/stations';
import { distanceMetres } from '@train-times/core/geometry/place';
import { boundsInView, type Shot, type Viewport } from '@train-times/core/map/camera';
import { blankWhereabouts, locate } from '@train-times/core/motion/motion';
import { makeAutoObservable, observableRef, observableStruct, reaction } from 'mobx';
import type { AppModel } from '../model/app-model';
import { setMoving, type MovingTrain } from '../model/live-trains';
import { MapTrains } from './map-trains';
import { viewWords } from './map-words';

const BRITAIN: Shot = { centre: { lat: 54.6, lon: -2.6 }, radiusMetres: 330_000 };
const USER_RADIUS_METRES = 800;
const TRAIN_RADIUS_METRES = 3000;
/** A station is first seen from far enough away to show this many of its trains, within these limits. */
const STATION_SHOT = { trains: 6, leastMetres: 4000, mostMetres: 40_000 };

type Subject = 'station' | 'user' | 'train';

/** What the map shows, what is selected on it, and where its camera is asked to go. */
export class TrackerStore {
  readonly live: MapTrains;
  trains: readonly MovingTrain[] = [];
  selectedServiceId: string | null = null;
  isFollowing = false;
  isListOpen = false;
  /** The camera goes to each new shot. */
  shot: Shot;
  /** Where the camera last rested. The moving camera is kept from MobX and React. */
  viewport: Viewport | null = null;
  private wantsAllTrains = false;
  /** What the camera is on, until the user takes it elsewhere. */
  private subject: Subject | null = 'station';
  private readonly model: AppModel;
  private readonly isMotionReduced: boolean;

  constructor(model: AppModel, isMotionReduced: boolean) {
    this.model = model;
    this.isMotionReduced = isMotionReduced;
    this.live = new MapTrains(model.api, {
      stationId: () => this.station?.id,
      serviceId: () => this.selectedServiceId,
      bounds: () => (this.wantsAllTrains && this.viewport ? boundsInView(this.viewport) : null),
    });
    this.shot = this.stationShot();
    makeAutoObservable<this, 'model'>(this, {
      model: false,
      trains: observableRef,
      shot: observableRef,
      viewport: observableStruct,
    });
  }

  /** The rail station whose trains are shown. */
  get station(): Station | null {
    const chosen = this.chosenStation;
    if (!chosen) return this.model.whereabouts.nearestRail;
    return chosen.type === 'rail' ? chosen : this.model.stations.directory.nearest(chosen, 1, 'rail')[0]!.station;
  }

  get showsAllTrains(): boolean {
    return this.wantsAllTrains && this.live.offersAllTrains;
  }

  get selected(): MovingTrain | null {
    const runKey = this.live.ofService.trains[0]?.runKey;
    return (
      this.trains.find(({ train }) => train.runKey === runKey || train.serviceId === this.selectedServiceId) ?? null
    );
  }

  get viewWords(): string {
    return this.viewport ? viewWords(this.viewport, this.model) : 'Map';
  }

  toggleAllTrains(): void {
    this.wantsAllTrains = !this.wantsAllTrains;
  }

  toggleList(): void {
    this.isListOpen = !this.isListOpen;
  }

  select(serviceId: string | null): void {
    this.selectedServiceId = serviceId;
    this.isListOpen = false;
    this.releaseCamera();
  }

  /** Selects a train, goes to it once it is placed, and follows it. */
  track(serviceId: string): void {
    this.select(serviceId);
    this.aimAt('train');
  }

  toggleFollowing(): void {
    this.isFollowing = !this.isFollowing;
  }

  aimAt(subject: Subject): void {
    this.subject = subject;
    this.isFollowing = subject === 'train';
    this.frameSubject();
  }

  releaseCamera(): void {
    this.keepZoom();
    this.isFollowing = false;
  }

  /** The user has zoomed, so nothing that loads later may frame the map again. */
  keepZoom(): void {
    this.subject = null;
  }

  restAt(viewport: Viewport): void {
    this.viewport = viewport;
  }

  /** Keeps the trains and the shot in step with the answers and the chosen station. It makes no requests itself. */
  connect(): () => void {
    const { live } = this;
    const { preferences } = this.model;
    const stops = [
      reaction(
        () => [live.all, live.isLoadingAreas],
        () => this.moveTrains(),
        { fireImmediately: true },
      ),
      reaction(
        () => preferences.current.nearestMode || preferences.current.selectedStationId,
        () => this.startAfresh(),
      ),
      reaction(
        () => `${this.station?.id ?? ''} ${live.ofStation.state} ${this.selected?.train.runKey ?? ''}`,
        () => this.frameSubject(),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }

  private get chosenStation(): Station | null {
    const { preferences, stations, whereabouts } = this.model;
    const { nearestMode, selectedStationId } = preferences.current;
    const usesNearest = nearestMode && whereabouts.nearestRail !== null;
    return usesNearest || selectedStationId === null ? null : stations.directory.find(selectedStationId);
  }

  private startAfresh(): void {
    this.selectedServiceId = null;
    this.aimAt('station');
  }

  private moveTrains(): void {
    const { all, isLoadingAreas, isUnavailable } = this.live;
    // The trains of the areas that were in view stay until those of the new ones come.
    if (isLoadingAreas && !isUnavailable && all.length > 0) return;
    this.trains = setMoving(all, this.isMotionReduced ? [] : this.trains, this.model.clock.now());
  }

  private frameSubject(): void {
    const { subject, selected } = this;
    const { whereabouts, clock } = this.model;
    if (subject === 'station') this.shot = this.stationShot();
    if (subject === 'user' && whereabouts.fix)
      this.shot = { centre: whereabouts.fix, radiusMetres: USER_RADIUS_METRES };
    if (subject === 'train' && selected) {
      const centre = locate(selected.motion, clock.now(), blankWhereabouts());
      this.shot = { centre, radiusMetres: Math.max(TRAIN_RADIUS_METRES, centre.toMetres - centre.fromMetres) };
    }
  }

  private stationShot(): Shot {
    const { station } = this;
    if (!station) return BRITAIN;
    const { trains, leastMetres, mostMetres } = STATION_SHOT;
    const distances = this.live.ofStation.trains
      .map((train) => 1.15 * distanceMetres(station, train))
      .filter((metres) => metres <= mostMetres)
      .sort((a, b) => a - b);
    return { centre: station, radiusMetres: Math.max(leastMetres, ...distances.slice(0, trains)) };
  }
}
