import { toScreen, type Viewport } from '@train-times/core/map/camera';
import type { Point } from '@train-times/core/map/plane';
import { toWorld } from '@train-times/core/map/projection';
import { packFleet, placeFleet } from '@train-times/core/motion/fleet';
import type { Instant } from '@train-times/core/time/instant';
import { Skia } from '@shopify/react-native-skia';
import type { MovingTrain } from '../../model/live-trains';
import type { MapColours } from '../map-colours';
import { markOf, MARKS } from '../train-marks';
import { MARK_ORDER } from './paint-sprites';
import type { SceneTrains, SpriteSheet } from './scene';

/** More trains than one station has. They need a closer zoom before there is room for them at full size. */
const CROWD = 100;
const FULL_SIZE_FROM_ZOOM = { few: 9, crowd: 11 };

export interface TrainOnScreen extends MovingTrain {
  readonly at: Point;
  readonly isSelected: boolean;
}

interface Look {
  readonly sheet: SpriteSheet;
  readonly colours: MapColours;
}

/** One set of trains, packed for drawing. */
export class TrainLayer {
  readonly scene: SceneTrains;
  /** When the next of them turns stale, and so needs another mark. */
  readonly validUntil: Instant;
  private readonly trains: readonly MovingTrain[];

  constructor(trains: readonly MovingTrain[], selected: MovingTrain | null, { sheet, colours }: Look, now: Instant) {
    const isCrowd = trains.length > CROWD;
    // Trouble is drawn on top, except in a crowd, where that would make a whole city look late.
    const marked = trains
      .map((moving) => ({ moving, mark: MARK_ORDER.indexOf(markOf(moving.train, now)) }))
      .sort((a, b) => Number(a.moving === selected) - Number(b.moving === selected) || (isCrowd ? 0 : a.mark - b.mark));
    this.trains = marked.map(({ moving }) => moving);
    this.scene = {
      fleet: packFleet(
        this.trains.map(({ motion }) => motion),
        toWorld,
      ),
      marks: new Uint8Array(marked.map(({ mark }) => mark)),
      sheet,
      fullSizeFromZoom: FULL_SIZE_FROM_ZOOM[isCrowd ? 'crowd' : 'few'],
      selected: selected && {
        motion: selected.motion,
        colour: Skia.Color(colours.markers[MARKS[markOf(selected.train, now)].tone].fill),
      },
    };
    this.validUntil = Math.min(...trains.map(({ train }) => Date.parse(train.staleAt ?? '')).filter((at) => at > now));
  }

  /** Topmost first. */
  onScreen(viewport: Viewport, now: Instant): TrainOnScreen[] {
    const { fleet, selected } = this.scene;
    placeFleet(fleet, now);
    const found: TrainOnScreen[] = [];
    this.trains.forEach(({ train, motion }, i) => {
      const at = toScreen(viewport, { x: fleet.xs[i]!, y: fleet.ys[i]! });
      if (at.x < 0 || at.y < 0 || at.x > viewport.width || at.y > viewport.height) return;
      found.push({ train, motion, at, isSelected: motion === selected?.motion });
    });
    return found.reverse();
  }

  /** Those on the screen that are drawn at full size, and so take a label. */
  atFullSize(viewport: Viewport, now: Instant): TrainOnScreen[] {
    if (viewport.zoom >= this.scene.fullSizeFromZoom) return this.onScreen(viewport, now);
    return this.scene.selected ? this.onScreen(viewport, now).filter(({ isSelected }) => isSelected) : [];
  }
}
