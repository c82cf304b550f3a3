import type { Station } from '@train-times/core/api/stations';
import type { StationTable } from '@train-times/core/stations/station-directory';
import table from '../tables/stations.json' with { type: 'json' };

type Row = [id: string, name: string, lat: number, lon: number, lines?: string[], interchanges?: string[]];

function stationsOf(type: Station['type']): Station[] {
  // This runs at start-up, and Hermes indexes an array much faster than it destructures one.
  return (table[type] as Row[]).map((row) => ({
    id: row[0],
    name: row[1],
    type,
    lat: row[2],
    lon: row[3],
    lines: row[4] ?? [],
    interchanges: row[5] ?? [],
  }));
}

export const stationTable: StationTable = {
  version: table.version,
  stations: stationsOf('rail').concat(stationsOf('underground')),
};
