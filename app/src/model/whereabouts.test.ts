import { StationDirectory } from '@train-times/core/stations/station-directory';
import { stationTable } from '@train-times/data/stations';
import { expect, test } from 'vitest';
import { Whereabouts } from './whereabouts';

const directory = new StationDirectory(stationTable);

async function follow() {
  const { promise, resolve } = Promise.withResolvers();
  const location = { permission: async () => 'granted', watch: (_, report) => resolve(report) };
  const whereabouts = new Whereabouts(location, { directory });
  whereabouts.watch();
  return { whereabouts, report: await promise };
}

test('the nearest station changes only after a move of over 200 m', async () => {
  const { whereabouts, report } = await follow();
  const [east, south] = [directory.find('ECR'), directory.find('SCY')];
  const along = (share) => ({
    lat: east.lat + (south.lat - east.lat) * share,
    lon: east.lon + (south.lon - east.lon) * share,
  });
  const nearestAt = (share) => (report(along(share)), whereabouts.nearby[0].station.id);
  // They are 1.4 km apart, so a tenth of the way is 140 m.
  expect([0.45, 0.55, 0.65].map(nearestAt)).toEqual(['ECR', 'ECR', 'SCY']);
  expect(whereabouts.nearby).toHaveLength(10);
});

test('knows the nearest rail station when the nearest of all is Underground', async () => {
  const { whereabouts, report } = await follow();
  report({ lat: 51.5229, lon: -0.1571 });
  expect([whereabouts.nearby[0].station.name, whereabouts.nearestRail.id]).toEqual(['Baker Street', 'MYB']);
});

test('forgets the place when permission is withdrawn', async () => {
  const { whereabouts, report } = await follow();
  report(directory.find('ECR'));
  report('refused');
  expect([whereabouts.permission, whereabouts.fix, whereabouts.nearby]).toEqual(['refused', null, []]);
});
