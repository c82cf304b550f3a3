import type { Station } from '@train-times/core/api/stations';
import { boundsAround, contains } from '@train-times/core/geometry/bounds';
import { lengthMetres } from '@train-times/core/geometry/path';
import { TrackRouter } from '@train-times/core/track/router';
import { TrackLines } from '@train-times/core/track/track-lines';
import { loadTrack } from '@train-times/data/track';
import { LRUCache } from 'lru-cache';
import { StationNames } from './station-names.ts';

/** Further than this, there is often more than one way round. */
const LONGEST_STRETCH_METRES = 80_000;
const BESIDE_TRACK_METRES = 80;
const MOST_STRETCHES = 20;
const MOST_ENDS = 6;

/** "between A / B and C / D", up to the next word that can be no part of a name. */
const STRETCH = /\b[Bb]etween (.{1,200}?) and ((?:[\p{Lu}\d/&(]\S*(?<![.,;:]) )*\S+)/gu;

/** Works out which rail stations an incident affects, from its words alone. */
export class AffectedStations {
  private readonly stations: readonly Station[];
  private readonly names: StationNames;
  private readonly router = new TrackRouter(loadTrack());
  private readonly stretches = new LRUCache<string, Station[], [Station, Station]>({
    max: 5000,
    memoMethod: (_key, _old, { context }) => this.stationsAlong(...context),
  });

  constructor(stations: readonly Station[]) {
    this.stations = stations.filter(({ type }) => type === 'rail');
    this.names = new StationNames(this.stations);
  }

  /** Those that it names, and those on any stretch of line that its `headlines` put it on. */
  idsFor(headlines: readonly string[], details: readonly string[]): string[] {
    const named = this.names.namedIn([...headlines, ...details]);
    const endsIn = (phrase = '') => this.names.namedIn([`between ${phrase}`], named).slice(0, MOST_ENDS);
    const passed = headlines
      .flatMap((line) => [...line.matchAll(STRETCH)])
      .slice(0, MOST_STRETCHES)
      .flatMap(([, one, other]) => endsIn(one).flatMap((from) => endsIn(other).map((to) => ({ from, to }))))
      .flatMap(({ from, to }) => this.stretches.memo(from.id + to.id, { context: [from, to] }));
    return [...new Set([...named, ...passed])].map(({ id }) => id);
  }

  private stationsAlong(from: Station, to: Station): Station[] {
    const [path] = from === to ? [] : this.router.route([from, to]);
    if (!path || lengthMetres(path) > LONGEST_STRETCH_METRES) return [];
    const area = boundsAround(from, lengthMetres(path));
    const track = new TrackLines([path]);
    return this.stations.filter((each) => contains(area, each) && track.near(each, BESIDE_TRACK_METRES).length > 0);
  }
}
