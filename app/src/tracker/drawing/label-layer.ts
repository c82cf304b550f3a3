import type { Station } from '@train-times/core/api/stations';
import { toScreen, worldInView, worldUnder, type Viewport } from '@train-times/core/map/camera';
import type { Target } from '@train-times/core/map/hit-test';
import { arrangeLabels, labelBox, lengthInside, type LabelRequest } from '@train-times/core/map/labels';
import { boxAround, boxAt, distanceBetween, grown, type Box } from '@train-times/core/map/plane';
import { toWorld, worldPoints } from '@train-times/core/map/projection';
import { nameAt, type StationMarker } from '@train-times/core/map/station-markers';
import type { Instant } from '@train-times/core/time/instant';
import { discard, paintBitmap, PIXELS_PER_POINT } from './bitmap';
import type { Geography } from './geography';
import type { Lettering, Wording } from './lettering';
import { markerRadius } from './paint-tile';
import type { PlacedLabel, Scene } from './scene';
import type { TrainOnScreen } from './train-layer';

const MOST_STATION_LABELS = 120;
const MOST_TRAIN_LABELS = 10;
const EDGE_POINTS = 4;
/** A name stands off from its station by up to this much, to clear a train that is there. */
const WIDEST_GAP_POINTS = 24;
/** A minor station's name is left out rather than laid across more line than this. */
const MINOR_CLUTTER_POINTS = 24;
const PRECEDENCE = {
  home: 0,
  destination: 0,
  selectedTrain: 1,
  call: 2,
  city: 2,
  town: 3,
  hub: 3,
  train: 4,
  rail: 5,
  undergroundHub: 5,
  underground: 5,
};
const TRAIN_RADIUS_POINTS = { ordinary: 12, selected: 16 };
/** Letters are set on whole pixels, which on a coarse screen would space them unevenly. */
const LABEL_PIXELS_PER_POINT = Math.max(2, PIXELS_PER_POINT);

interface Label extends LabelRequest, Wording {
  readonly anchor: PlacedLabel['anchor'];
  readonly station: Station | null;
  /** Labels are given their places from the lowest precedence up. */
  readonly precedence: number;
}

interface Subjects {
  readonly geography: Geography;
  readonly trains: readonly TrainOnScreen[];
  readonly hidden: readonly Box[];
  readonly now: Instant;
}

const trainRadius = ({ isSelected }: TrainOnScreen) => TRAIN_RADIUS_POINTS[isSelected ? 'selected' : 'ordinary'];

/** Chooses which stations and trains are named, and on which side. */
export class LabelLayer {
  private readonly shown: Scene['labels'];
  private readonly lettering: Lettering;
  private placed = new Map<string, { label: Label; drawn: PlacedLabel }>();
  private zoomLevel = 0;

  constructor(shown: Scene['labels'], lettering: Lettering) {
    this.shown = shown;
    this.lettering = lettering;
  }

  update(viewport: Viewport, { geography, trains, hidden, now }: Subjects): void {
    const { zoom } = viewport;
    const stations = geography.stations.markedIn(worldInView(viewport), zoom).slice(0, MOST_STATION_LABELS);
    const labels = [
      ...trains.slice(0, MOST_TRAIN_LABELS).map((train) => this.trainLabel(train, now)),
      ...stations.flatMap((marker) => this.stationLabel(marker, viewport, trains) ?? []),
    ].sort((a, b) => a.precedence - b.precedence);

    // The best side for a name changes with the scale, so each zoom level starts afresh.
    const previous = Math.round(zoom) === this.zoomLevel ? [...this.placed] : [];
    this.zoomLevel = Math.round(zoom);
    const arrangement = arrangeLabels(labels, {
      frame: grown(boxAt({ x: 0, y: 0 }, viewport), -EDGE_POINTS),
      obstacles: [...hidden, ...trains.map((train) => boxAround(train.at, trainRadius(train)))],
      clutter: (box) => clutterUnder(box, viewport, geography),
      previous: new Map(previous.map(([key, { drawn }]) => [key, drawn.offset])),
    });

    const placed: typeof this.placed = new Map();
    for (const label of labels) {
      const offset = arrangement.get(label.key);
      if (offset) placed.set(label.key, { label, drawn: this.drawn(label, offset) });
    }
    this.show(placed);
  }

  /** The names of stations, as things to tap. */
  targets(viewport: Viewport): Target<Station>[] {
    return [...this.placed.values()].flatMap(({ label: { station, size }, drawn }) =>
      station
        ? { subject: station, box: labelBox({ at: toScreen(viewport, toWorld(station)), size }, drawn.offset) }
        : [],
    );
  }

  clear(): void {
    this.show(new Map());
  }

  private stationLabel(marker: StationMarker, viewport: Viewport, trains: readonly TrainOnScreen[]): Label | null {
    const { station, role, at } = marker;
    const name = nameAt(viewport.zoom, marker);
    if (name === null) return null;
    const wording = this.lettering.station(name, role);
    const precedence = PRECEDENCE[role];
    const onScreen = toScreen(viewport, at);
    const clearOfTrains = trains
      .map((train) => distanceBetween(train.at, onScreen) + trainRadius(train) + 1)
      .filter((gap) => gap <= WIDEST_GAP_POINTS);
    return {
      ...wording,
      key: `${station.id} ${wording.look}`,
      at: onScreen,
      gap: Math.max(markerRadius(role, viewport.zoom) + 2.5, ...clearOfTrains),
      mostClutter: precedence < PRECEDENCE.rail ? Infinity : MINOR_CLUTTER_POINTS,
      anchor: at,
      station,
      precedence,
    };
  }

  private trainLabel(onScreen: TrainOnScreen, now: Instant): Label {
    const { train, motion, at, isSelected } = onScreen;
    const wording = this.lettering.train(train, now);
    return {
      ...wording,
      key: `${train.runKey} ${wording.look}`,
      at,
      gap: trainRadius(onScreen) + 1,
      mostClutter: Infinity,
      anchor: motion,
      station: null,
      precedence: PRECEDENCE[isSelected ? 'selectedTrain' : 'train'],
    };
  }

  private drawn({ key, size, paint, anchor }: Label, offset: PlacedLabel['offset']): PlacedLabel {
    const before = this.placed.get(key)?.drawn;
    const hasStayed = before?.offset.x === offset.x && before.offset.y === offset.y;
    if (hasStayed) return before.anchor === anchor ? before : { ...before, anchor };
    const bitmap = before?.bitmap ?? paintBitmap(size, paint, LABEL_PIXELS_PER_POINT);
    return { bitmap, anchor, offset, shownAt: before?.shownAt ?? Date.now() };
  }

  private show(placed: typeof this.placed): void {
    const gone = [...this.placed].filter(([key]) => !placed.has(key));
    const hasNews = [...placed].some(([key, { drawn }]) => this.placed.get(key)?.drawn !== drawn);
    this.placed = placed;
    if (hasNews || gone.length > 0) this.shown.set([...placed.values()].map(({ drawn }) => drawn));
    discard(gone.map(([, { drawn }]) => drawn.bitmap));
  }
}

/** The points of line that a box would hide. The selected route counts for more, and so does a station. */
function clutterUnder(box: Box, viewport: Viewport, { track, route, stations }: Geography): number {
  const { zoom } = viewport;
  const ground = worldUnder(viewport, grown(box, 1));
  const length =
    lengthInside(ground, track.linesIn(ground, zoom)) + 3 * lengthInside(ground, route.linesIn(ground, zoom));
  return length * worldPoints(zoom) + 60 * stations.markedIn(ground, zoom).length;
}
