import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';
import { streamXml } from '../../server/src/feeds/push-port/xml.ts';
import { capturePath } from './folder.ts';

/** Metros, trams, Eurostar and charters, which leave the National Rail network. */
const OTHER_RAILWAYS = ['LT', 'TW', 'SJ', 'ES', 'WR', 'LS'];
const TRAIN_STATUSES = ['P', '1'];

const elementsOf = (file) =>
  streamXml(createReadStream(capturePath('pushport/timetable', file)).pipe(createGunzip()).setEncoding('utf8'));

/** The calls of every train in the national timetable. */
export async function readTimetabledTrains() {
  const crsOf = new Map();
  for await (const { name, attributes } of elementsOf('20220206022247_ref_v3.xml.gz')) {
    if (name === 'LocationRef') crsOf.set(attributes.tpl, attributes.crs);
  }

  const trains = [];
  for await (const { name, attributes, children } of elementsOf('20220206022247_v6.xml.gz')) {
    if (name !== 'Journey' || !TRAIN_STATUSES.includes(attributes.status)) continue;
    if (OTHER_RAILWAYS.includes(attributes.toc)) continue;
    const calls = children.map((child) => child.attributes).filter((call) => call?.ftl);
    trains.push(
      calls.map(({ ftl, pta, ptd }) => {
        const tiploc = ftl.slice(0, 7).trim();
        return { tiploc, crs: crsOf.get(tiploc), arrival: pta ?? ptd, departure: ptd ?? pta };
      }),
    );
  }
  return trains;
}
