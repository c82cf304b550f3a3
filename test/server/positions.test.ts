import { areaAnswer, positionsAnswer, routeAnswer } from '@train-times/core/api/positions';
import { decodePath } from '@train-times/core/geometry/path';
import { distanceMetres } from '@train-times/core/geometry/place';
import { metresOffPath } from '@train-times/core/motion/line.fixtures';
import { blankWhereabouts, locate, prepareMotion } from '@train-times/core/motion/motion';
import { loadTrackLines } from '@train-times/data/track-lines';
import { describe, expect, it } from 'vitest';
import { openDemo } from '../../dev/demo.fixtures.ts';
import { stoppedClock } from '../support/server.ts';

const clock = stoppedClock('2027-01-07T08:31:10Z');
const placeOf = ({ trajectory }, laterMs = 0) =>
  locate(prepareMotion(trajectory), clock.now() + laterMs, blankWhereabouts());
const isOffTrack = (train) => [0, 60_000].some((ms) => loadTrackLines().near(placeOf(train, ms), 2).length === 0);

async function open({ stream }) {
  const { get, whenStreaming } = await openDemo({ clock, stream });
  if (stream) await whenStreaming();
  return { get, trains: async (query) => positionsAnswer.parse(await get(`/positions?${query}`)).positions };
}

describe.each([
  ['the live boards', false],
  ['the stream', true],
])('from %s', (_, stream) => {
  it("puts a station's trains on the track, where their trajectories have them", async () => {
    const trains = await (await open({ stream })).trains('station=clj');
    expect(trains.length).toBeGreaterThan(10);
    expect(trains.filter(isOffTrack)).toEqual([]);
    expect(trains.filter((train) => distanceMetres(train, placeOf(train)) > 5)).toEqual([]);
    expect(trains.filter((train) => distanceMetres(train, placeOf(train, 60_000)) > 300).length).toBeGreaterThan(5);
  });

  it('places one service as its station does, on its own route', async () => {
    const { get, trains } = await open({ stream });
    const train = (await trains('station=PBO')).find(({ destinationName }) => destinationName === 'London Kings Cross');
    const { serviceId, lat, lon } = train;
    expect(await trains(`service=${serviceId}`)).toMatchObject([{ serviceId, lat, lon }]);

    const { paths, calls } = routeAnswer.parse(await get(`/service/${serviceId}/route`));
    expect(paths).toHaveLength(1);
    expect(metresOffPath(decodePath(paths[0]), train)).toBeLessThan(2);
    expect(calls.at(-1).stationId).toBe('KGX');
  });
});

describe('all trains', () => {
  it('are listed once each with the stream, and a part of them for a tile', async () => {
    const { get } = await open({ stream: true });
    expect(await get('/positions?station=SET')).toMatchObject({ offersAllTrains: true });
    const country = areaAnswer.parse(await get('/positions?area=gb')).positions;
    const london = areaAnswer.parse(await get('/positions?area=s-5-2')).positions;
    expect(country.filter(isOffTrack)).toEqual([]);
    expect(new Set(country.map(({ runKey }) => runKey)).size).toBe(country.length);
    expect(london.length).toBeGreaterThan(50);
    expect(london.length).toBeLessThan(country.length / 2);
    expect(london.filter((train) => Math.abs(placeOf(train).lat - 51.5) > 0.55 && !train.staleAt)).toEqual([]);
  });

  it('are refused without it, rather than shown as none', async () => {
    const { get } = await open({ stream: false });
    expect(await get('/positions?station=SET')).toMatchObject({ offersAllTrains: false });
    expect(await get('/positions?area=gb')).toMatchObject({ error: { code: 'unavailable' } });
  });
});

it('has no trains for an Underground station, and says what is wrong with a bad request', async () => {
  const { get, trains } = await open({ stream: false });
  expect(await trains('station=940GZZLUOXC')).toEqual([]);
  for (const [path, code] of [
    ['/positions', 'malformed'],
    ['/positions?station=KGX&area=gb', 'malformed'],
    ['/positions?area=51.5,-0.1', 'malformed'],
    ['/positions?station=QQQ', 'unknown_station'],
    ['/positions?service=nonsense', 'unknown_service'],
    ['/service/nonsense/route', 'unknown_service'],
  ]) {
    expect(await get(path), path).toMatchObject({ error: { code } });
  }
});
