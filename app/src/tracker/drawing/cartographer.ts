import { Skia } from '@shopify/react-native-skia';
import type { TrainMarker } from '@train-times/core/api/positions';
import type { Station } from '@train-times/core/api/stations';
import { isSameViewport, toScreen, worldInView, type Viewport } from '@train-times/core/map/camera';
import { hitTest } from '@train-times/core/map/hit-test';
import { boxAround, type Box, type Point } from '@train-times/core/map/plane';
import { toWorld } from '@train-times/core/map/projection';
import { autorun, computed, observable, runInAction, type IComputedValue } from 'mobx';
import type { SharedValue } from 'react-native-reanimated';
import type { AppModel } from '../../model/app-model';
import type { MapColours } from '../map-colours';
import type { TrackerStore } from '../tracker-store';
import { geographyOf, type Geography } from './geography';
import { LabelLayer } from './label-layer';
import type { Lettering } from './lettering';
import { paintSprites } from './paint-sprites';
import { paintTile } from './paint-tile';
import type { Scene } from './scene';
import { TileLayer, type TilePainter } from './tile-layer';
import { TrainLayer } from './train-layer';

const PAUSE_MS = { painting: 0, moving: 30, resting: 100 };
const LABELS_EVERY_MS = { moving: 150, resting: 500 };
/** The camera is at rest once it has not moved for this long. */
const SETTLE_MS = 120;
/** A camera that follows a train never rests, and the store still needs to hear where it is. */
const REPORT_EVERY_MS = 3000;

interface Parts {
  readonly model: AppModel;
  readonly store: TrackerStore;
  readonly viewport: SharedValue<Viewport>;
  readonly scene: Scene;
  readonly colours: MapColours;
  readonly lettering: Lettering;
  /** Where cards and buttons cover the map. */
  readonly hiddenBoxes: () => Box[];
}

/** Works on the JavaScript thread, between frames, to keep the scene right for the store and the camera. */
export class Cartographer {
  private readonly parts: Parts;
  private readonly tiles: TileLayer;
  private readonly labels: LabelLayer;
  private readonly trains: IComputedValue<TrainLayer>;
  private readonly geography: IComputedValue<Geography>;
  private readonly painter: IComputedValue<TilePainter>;
  private readonly lastTurnedStaleAt = observable.box(0);
  private seen: Viewport | null = null;
  private readonly lastAt = { moved: 0, zoomed: -Infinity, labelled: -Infinity, reported: -Infinity };

  constructor(parts: Parts) {
    const { model, store, scene, colours, lettering } = parts;
    const sheet = paintSprites(colours);
    this.parts = parts;
    this.tiles = new TileLayer(scene.tiles);
    this.labels = new LabelLayer(scene.labels, lettering);
    this.trains = computed(() => {
      const now = Math.max(model.clock.now(), this.lastTurnedStaleAt.get());
      return new TrainLayer(store.trains, store.selected, { sheet, colours }, now);
    });
    this.geography = computed(() => geographyOf(model.stations.directory.all, store.station, store.live.route));
    this.painter = computed((): TilePainter => {
      const geography = this.geography.get();
      return (tile) => paintTile(tile, geography, colours);
    });
  }

  /** Works until the returned function is called, and then frees its bitmaps. */
  watch(): () => void {
    const { model, scene, colours } = this.parts;
    let timer: ReturnType<typeof setTimeout>;
    const work = () => (timer = setTimeout(work, PAUSE_MS[this.survey()]));
    const stops = [
      autorun(() => this.painter.get()),
      autorun(() => {
        scene.clockAheadMs.set(model.clock.now() - Date.now());
        scene.trains.set(this.trains.get().scene);
        this.lastAt.labelled = -Infinity;
      }),
      autorun(() => {
        const { fix } = model.whereabouts;
        const colour = Skia.Color(colours.user);
        scene.user.set(fix && { at: toWorld(fix), accuracyMetres: fix.accuracyMetres ?? 0, colour });
      }),
    ];
    work();
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      this.tiles.clear();
      this.labels.clear();
    };
  }

  /** What is under a tap: the trains piled there, topmost first, and then any station. */
  subjectsAt(tap: Point): (TrainMarker | Station)[] {
    const viewport = this.parts.viewport.get();
    const trains = this.trains.get().onScreen(viewport, this.parts.model.clock.now());
    const stations = this.geography.get().stations.markedIn(worldInView(viewport), viewport.zoom);
    return hitTest<TrainMarker | Station>(tap, [
      ...trains.map(({ train, at }) => ({ subject: train, box: boxAround(at, 0) })),
      ...this.labels.targets(viewport),
      ...stations.map(({ station, at }) => ({ subject: station, box: boxAround(toScreen(viewport, at), 0) })),
    ]);
  }

  private survey(): keyof typeof PAUSE_MS {
    const viewport = this.parts.viewport.get();
    if (viewport.width === 0) return 'moving';
    const { lastAt, seen } = this;
    const time = performance.now();
    if (!seen || !isSameViewport(viewport, seen)) lastAt.moved = time;
    if (seen && viewport.zoom !== seen.zoom) lastAt.zoomed = time;
    this.seen = viewport;
    const pace = time - lastAt.moved < SETTLE_MS ? 'moving' : 'resting';

    if (pace === 'resting' || time - lastAt.reported > REPORT_EVERY_MS) {
      lastAt.reported = time;
      this.parts.store.restAt(viewport);
    }
    if (time - lastAt.labelled > LABELS_EVERY_MS[lastAt.labelled < lastAt.moved ? 'moving' : 'resting']) {
      this.label(viewport);
      lastAt.labelled = time;
    }
    const isCovered = this.tiles.update(viewport, this.painter.get(), time - lastAt.zoomed < SETTLE_MS);
    return isCovered ? pace : 'painting';
  }

  private label(viewport: Viewport): void {
    const now = this.parts.model.clock.now();
    if (now >= this.trains.get().validUntil) runInAction(() => this.lastTurnedStaleAt.set(now));
    const trains = this.trains.get().atFullSize(viewport, now);
    this.labels.update(viewport, { geography: this.geography.get(), trains, hidden: this.parts.hiddenBoxes(), now });
  }
}
