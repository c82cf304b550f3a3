import { positionsAnswer, type TrainPosition } from '@train-times/core/api/positions';
import type { Station } from '@train-times/core/api/stations';
import { mostPressing } from '@train-times/core/ar/pressing';
import { SECOND_MS, type Instant } from '@train-times/core/time/instant';
import { computedStruct, makeAutoObservable, observableRef, reaction } from 'mobx';
import type { AppModel } from '../model/app-model';
import { LiveTrains, setMoving, type MovingTrain } from '../model/live-trains';
import { Instruments } from './instruments';
import type { Outlook, Placing } from './outlook';
import { Standpoint } from './standpoint';
import { describeTrain, type TrainWords } from './train-words';

const MARKER_REACH_METRES = 10_000;

type Beacon = TrainWords & Placing;

/** What is open at the foot of the view. */
type Panel = 'trains' | 'lineUp' | Beacon | null;

export class ArStore {
  readonly live: LiveTrains;
  readonly standpoint: Standpoint;
  readonly instruments = new Instruments();
  /** The most pressing first. */
  trains: readonly MovingTrain<TrainPosition>[] = [];
  outlook: Outlook | null = null;
  panel: Panel = null;
  private now: Instant;
  private readonly model: AppModel;
  private readonly isMotionReduced: boolean;

  constructor(model: AppModel, isMotionReduced: boolean) {
    this.model = model;
    this.isMotionReduced = isMotionReduced;
    this.now = model.clock.now();
    this.standpoint = new Standpoint(model.services.location, model.clock);
    this.live = new LiveTrains(
      model.api,
      () => this.station && `/positions?station=${this.station.id}`,
      positionsAnswer,
    );
    makeAutoObservable<this, 'model'>(this, {
      model: false,
      trains: observableRef,
      outlook: observableRef,
      panel: observableRef,
      beacons: computedStruct,
    });
  }

  get station(): Station | null {
    return this.model.whereabouts.nearestRail;
  }

  /** The stations to mark: that of the trains, then its neighbours of either type. */
  get stations(): Station[] {
    const others = this.model.whereabouts.nearby
      .filter(({ station, distanceMetres }) => station !== this.station && distanceMetres < MARKER_REACH_METRES)
      .map(({ station }) => station);
    return this.station ? [this.station, ...others] : others;
  }

  get beacons(): Beacon[] {
    const { station, now } = this;
    const place = this.standpoint.fix;
    const { units } = this.model.preferences.current;
    return this.trains.flatMap((moving) => {
      const placing = this.outlook?.placings[moving.train.runKey];
      if (!place || !station || !placing) return [];
      return { ...describeTrain(moving, { place, station, side: placing.side, units, now }), ...placing };
    });
  }

  get isWalking(): boolean {
    return this.standpoint.isWalking(this.now);
  }

  open(panel: Panel): void {
    this.panel = panel;
  }

  readonly takeOutlook = (outlook: Outlook): void => {
    this.outlook = outlook;
  };

  watch(): () => void {
    this.tick();
    const ticking = setInterval(() => this.tick(), SECOND_MS);
    const stops = [
      this.standpoint.watch(),
      this.live.watch(),
      reaction(
        () => this.live.trains,
        (trains) => this.takeTrains(trains),
        { fireImmediately: true },
      ),
      () => clearInterval(ticking),
      () => this.instruments.restart(),
    ];
    return () => stops.forEach((stop) => stop());
  }

  private tick(): void {
    this.now = this.model.clock.now();
  }

  private takeTrains(trains: readonly TrainPosition[]): void {
    this.tick();
    const chosen = this.station ? mostPressing(trains, this.station, this.now) : [];
    this.trains = setMoving(chosen, this.isMotionReduced ? [] : this.trains, this.now);
  }
}
