import type { Spot } from '@train-times/core/ar/ground';
import { nearbyTrack } from '@train-times/core/ar/nearby-track';
import { ribbon, trackShapes } from '@train-times/core/ar/track-shapes';
import { distanceMetres, METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Place } from '@train-times/core/geometry/place';
import { stationTable } from '@train-times/data/stations';
import { loadTrackLines } from '@train-times/data/track-lines';
import { platforms } from './platforms';
import { building, metresApart, ORIGIN, oval, range, shrub, tree, type Coat, type Prop, type Random } from './props';

const PLOT_METRES = 38;
const PLOTS_ACROSS = 30;
const FIELD_METRES = 130;
const TOWN = { stations: 4, withinMetres: 3000 };

/** Coats that go all round the viewer, and how much air they are seen through. */
export interface Surround {
  readonly hazeMetres: number;
  readonly coats: Coat[];
}

/** The same invented view every time. */
function seededRandom(): Random {
  let state = 2027;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

const towards = (degrees: number, metres: number): Spot => ({
  east: metres * Math.sin(degrees * RADIANS_PER_DEGREE),
  north: metres * Math.cos(degrees * RADIANS_PER_DEGREE),
});

const grid = (across: number, metres: number): Spot[] =>
  range(across ** 2).map((i) => ({
    east: ((i % across) - across / 2) * metres,
    north: (Math.floor(i / across) - across / 2) * metres,
  }));

function clouds(random: Random): Coat {
  const shapes = range(22).flatMap((i) => {
    const spot = towards(i * 16.4, 5000);
    const [up, size] = [500 + random() * 2300, 260 + random() * 300];
    return [
      oval(spot, 0, up, size * 1.5, size / 6),
      oval(spot, -size / 3, up + size / 6, size * 0.7, size / 4),
      oval(spot, size / 2, up + size / 8, size / 2, size / 6),
    ];
  });
  return ['cloud', shapes];
}

function hills(metres: number, height: number): Surround {
  const crest = (degrees: number) => {
    const wave = (count: number) => Math.sin(count * degrees * RADIANS_PER_DEGREE + height * count);
    return { ...towards(degrees, metres), up: height * (1 + wave(5) / 3 + wave(11) / 5 + wave(23) / 12) };
  };
  const ranges = range(12).map((i) => {
    const skyline = range(32).map((degrees) => crest(i * 30 + degrees));
    return [{ ...skyline[0]!, up: -10 }, ...skyline, { ...skyline.at(-1)!, up: -10 }];
  });
  return { hazeMetres: metres / 4, coats: [['hill', ranges]] };
}

function fields(random: Random): Coat[] {
  const plots = grid(20, FIELD_METRES).map((spot) => ({
    shape: ribbon([spot, { ...spot, north: spot.north + FIELD_METRES - 6 }], FIELD_METRES - 6),
    use: metresApart(spot, ORIGIN) < FIELD_METRES * 1.1 ? 0 : Math.floor(random() * 3),
  }));
  const sown = (use: number) => plots.filter((plot) => plot.use === use).map(({ shape }) => shape);
  return [
    ['meadow', sown(1)],
    ['crop', sown(2)],
  ];
}

function railway(place: Place): Coat[] {
  const lines = nearbyTrack(loadTrackLines(), place);
  const { beds, sleepers, rails } = trackShapes(lines, 2 / 3);
  return [
    ['ballast', lines.map((line) => ribbon(line, 7))],
    ['bed', beds],
    ['sleeper', sleepers],
    ['rail', rails],
  ];
}

function plantings(place: Place, isTown: boolean, random: Random): Prop[] {
  const isClear = ({ east, north }: Spot, metres: number) => {
    const lat = place.lat + north / METRES_PER_DEGREE;
    const lon = place.lon + east / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE);
    return Math.hypot(east, north) > metres * 2 && loadTrackLines().near({ lat, lon }, metres).length === 0;
  };
  const shrubs = range(500)
    .map(() => towards(random() * 360, random() * 140))
    .filter((spot) => isClear(spot, 6.5) && !isClear(spot, 16));
  const plots = grid(PLOTS_ACROSS, PLOT_METRES).flatMap((plot) => {
    const spot = { east: plot.east + random() * 16, north: plot.north + random() * 16 };
    if (!isClear(spot, 11)) return [];
    if (!isClear(spot, 32)) return random() < 0.7 ? tree(spot, random) : [];
    if (!isTown) return random() < 0.16 ? tree(spot, random) : [];
    const isTower = metresApart(spot, ORIGIN) > 220 && random() < 0.1;
    if (random() < 0.5) return metresApart(spot, ORIGIN) < 220 ? tree(spot, random) : [];
    return building(spot, Math.round(isTower ? 12 + random() * 12 : 2 + random() * 4), random);
  });
  return [...plots, ...shrubs.map((spot) => shrub(spot, random))];
}

/** An invented town or countryside around the real track at a place, in the order that it is painted. */
export function sceneryAt(place: Place): { surrounds: Surround[]; props: Prop[] } {
  const random = seededRandom();
  const stationsWithin = (metres: number) =>
    stationTable.stations.filter((station) => distanceMetres(place, station) < metres);
  const isTown = stationsWithin(TOWN.withinMetres).length >= TOWN.stations;
  const props = [
    ...plantings(place, isTown, random),
    ...stationsWithin(600)
      .filter(({ type }) => type === 'rail')
      .flatMap((station) => platforms(place, station)),
  ];
  return {
    surrounds: [
      { hazeMetres: 0, coats: [clouds(random)] },
      hills(9000, isTown ? 200 : 750),
      hills(3000, isTown ? 35 : 130),
      { hazeMetres: 150, coats: isTown ? [] : fields(random) },
      { hazeMetres: 0, coats: railway(place) },
    ],
    props: props.sort((a, b) => metresApart(b.spot, ORIGIN) - metresApart(a.spot, ORIGIN)),
  };
}
