// Constructed answers of the server, for tests of the app alone. All are for Oxford Circus.
import { at, departure, point, service } from './rail-answers.ts';

export const OXFORD_CIRCUS = '940GZZLUOXC';

const FACTS = {
  lineId: 'victoria',
  lineName: 'Victoria',
  direction: 'Southbound',
  towards: null,
  location: null,
  isArrivalOnly: false,
};
export const BAKERLOO = { lineId: 'bakerloo', lineName: 'Bakerloo' };

export function tubeTrain(time, name, facts = {}, changes = {}) {
  return departure(time, name, { serviceId: `tube-${time.slice(3)}`, underground: { ...FACTS, ...facts }, ...changes });
}

/** A train that is coming to Warren Street, with no time yet for its last stop. */
export function tubeService(changes = {}, facts = {}) {
  const stops = [
    point('10:06', 'Warren Street', { expected: '10:06', lat: 51.5245, lon: -0.1381 }),
    point('10:08', 'Oxford Circus', { expected: '10:08', lat: 51.5152, lon: -0.1419, platform: '5' }),
    point('', 'Victoria', { expected: null, lat: 51.4964, lon: -0.1431 }),
  ];
  return service({
    mode: 'underground',
    destinations: [{ id: '940GZZLUVIC', name: 'Victoria', via: null }],
    callingPoints: stops,
    boardIndex: 1,
    lastReportedIndex: null,
    routeShape: stops.map(({ lat, lon }) => [lat, lon]),
    underground: { ...FACTS, expectedAt: at('10:08'), isNumbered: true, lineShape: [], ...facts },
    ...changes,
  });
}
