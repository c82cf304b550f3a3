import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { buildCoast } from './coast.ts';
import { LINE_COLOURS } from './line-colours.ts';
import { readNaptanStops } from './naptan.ts';
import { SourceError, Sources } from './sources.ts';
import { buildStationTiplocs } from './station-tiplocs.ts';
import { buildStations, readRailStations } from './stations.ts';
import { formatTable } from './table-format.ts';
import { buildTimingPoints } from './timing-points.ts';
import { buildTrack } from './track.ts';
import { buildUndergroundRoutes } from './underground-routes.ts';
import { readUndergroundLines } from './underground-source.ts';
import { buildUndergroundTrack } from './underground-track.ts';

function buildTables(sources: Sources) {
  const railStations = readRailStations(sources);
  const stops = readNaptanStops(sources);
  const lines = readUndergroundLines(sources);
  return {
    stations: buildStations(railStations, lines),
    'station-tiplocs': buildStationTiplocs(railStations),
    'timing-points': buildTimingPoints(sources, stops),
    track: buildTrack(sources),
    coast: buildCoast(sources, stops),
    'underground-routes': buildUndergroundRoutes(lines),
    'underground-track': buildUndergroundTrack(lines),
    'underground-lines': { lines: lines.map(({ id, name }) => ({ id, name, colour: LINE_COLOURS[id] })) },
  };
}

try {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new SourceError('Name the folder of open data: npm run data -- DIR');

  // Every table is built before any is written, so that a bad source leaves the last build whole.
  for (const [name, table] of Object.entries(buildTables(new Sources(folder)))) {
    const text = formatTable(table);
    writeFileSync(new URL(`../tables/${name}.json`, import.meta.url), text);
    console.log(`data/tables/${name}.json: ${Math.ceil(gzipSync(text).length / 1000)} kB gzipped`);
  }
} catch (error) {
  if (!(error instanceof SourceError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
