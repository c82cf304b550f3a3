import { stationTable } from '@train-times/data/stations';
import { timingPointName, tiplocsOf } from '@train-times/data/timing-points';
import type { ReferenceData, ViaRule } from '../../feeds/push-port/read-reference.ts';

const bundledLocations: ReferenceData['locations'] = stationTable.stations.flatMap(({ id, name }) =>
  tiplocsOf(id).map((tiploc): ReferenceData['locations'][number] => [tiploc, { crs: id, name }]),
);

function callsInOrder(wanted: readonly string[], calls: readonly string[]): boolean {
  let index = -1;
  return wanted.every((tiploc) => (index = calls.indexOf(tiploc, index + 1)) >= 0);
}

/** Turns Darwin's codes into words. The bundled geography names the places that the reference file does not. */
export class Reference {
  readonly operators: ReadonlyMap<string, string>;
  readonly delayReasons: ReadonlyMap<string | undefined, string>;
  readonly cancelReasons: ReadonlyMap<string | undefined, string>;
  private readonly locations: ReadonlyMap<string, { crs?: string; name?: string }>;
  private readonly tiplocsByCrs: ReadonlyMap<string | null, string[]>;
  private readonly vias: ReadonlyMap<string, ViaRule[]>;

  constructor(data: ReferenceData) {
    this.operators = new Map(data.operators);
    this.delayReasons = new Map(data.delayReasons);
    this.cancelReasons = new Map(data.cancelReasons);
    this.locations = new Map([...bundledLocations, ...data.locations]);
    this.tiplocsByCrs = Map.groupBy(this.locations.keys(), (tiploc) => this.crsOf(tiploc));
    this.vias = Map.groupBy(data.vias, ({ crs, destination }) => `${crs} ${destination}`);
  }

  crsOf(tiploc: string): string | null {
    return this.locations.get(tiploc)?.crs ?? null;
  }

  nameOf(tiploc: string): string {
    return this.locations.get(tiploc)?.name ?? timingPointName(tiploc) ?? tiploc;
  }

  tiplocsOf(crs: string): readonly string[] {
    return this.tiplocsByCrs.get(crs) ?? [];
  }

  /** The via text that a station gives a train. The destination and the calls still to come are TIPLOCs. */
  via(crs: string, destination: string, onwardCalls: readonly string[]): string | null {
    return this.vias.get(`${crs} ${destination}`)?.find(({ calls }) => callsInOrder(calls, onwardCalls))?.text ?? null;
  }
}
