import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lengthMetres, pathThrough, verticesOf } from '../geometry/path.ts';
import { at, gridOf, layout, placesOf } from './layout.fixtures.ts';
import { TrackNetwork } from './network.ts';
import { TrackRouter } from './router.ts';

const routerOn = (...lines) => new TrackRouter(new TrackNetwork(layout(...lines)));
const legsOf = (router, calls) =>
  router.route(placesOf(calls)).map((leg) => leg && verticesOf(leg).map(gridOf).join(' '));

describe('on one line', () => {
  const router = routerOn('0,0 1000,0 2000,500 3000,500');

  test('follows the rails in either direction, from beside them', () => {
    expect(legsOf(router, '500,-40 2500,560')).toEqual(['500,0 1000,0 2000,500 2500,500']);
    expect(legsOf(router, '2500,560 500,-40')).toEqual(['2500,500 2000,500 1000,0 500,0']);
  });

  test('repeats no vertex when a call is on one', () => {
    expect(legsOf(router, '0,0 1000,0 3000,500')).toEqual(['0,0 1000,0', '1000,0 2000,500 3000,500']);
  });

  test('turns round at a call', () => {
    expect(legsOf(router, '200,0 800,0 400,0')).toEqual(['200,0 800,0', '800,0 400,0']);
  });

  test('stands still between two calls at one place', () => {
    expect(legsOf(router, '200,0 200,0 800,0')).toEqual(['200,0', '200,0 800,0']);
  });

  test('has no legs for fewer than two places', () => {
    expect(router.route([])).toEqual([]);
    expect(legsOf(router, '200,0')).toEqual([]);
  });

  test('snaps up to 500 m, and beyond that loses only the legs on each side', () => {
    expect(legsOf(router, '100,0 500,-499')).toEqual(['100,0 500,0']);
    expect(legsOf(router, '0,0 100,0 500,-501 800,0 900,0')).toEqual(['0,0 100,0', null, null, '800,0 900,0']);
    expect(router.route([at(0, 0), { lat: NaN, lon: NaN }])).toEqual([null]);
  });

  test('shares one path among the trains that run a leg', () => {
    expect(router.route(placesOf('0,0 300,0 900,0'))[1]).toBe(router.route(placesOf('300,0 900,0'))[0]);
  });
});

test('does not join lines that only cross, and carries on after the gap', () => {
  const router = routerOn('-5000,0 5000,0', '0,-5000 0,5000');
  expect(legsOf(router, '-4000,0 0,3000 0,4000')).toEqual([null, '0,3000 0,4000']);
});

describe('at a fork', () => {
  const fork = ['-3000,0 0,0', '0,0 5000,1000', '0,0 5000,-1000'];

  test('reverses at the junction when there is no other way', () => {
    expect(legsOf(routerOn(...fork), '5000,1000 5000,-1000')).toEqual(['5000,1000 0,0 5000,-1000']);
  });

  test('goes a long way round instead if it can', () => {
    const router = routerOn(...fork, '5000,1000 15000,3000 17000,0 15000,-3000 5000,-1000');
    expect(legsOf(router, '4000,800 4000,-800')).toEqual([
      '4000,800 5000,1000 15000,3000 17000,0 15000,-3000 5000,-1000 4000,-800',
    ]);
  });

  test('runs on to a call to reverse there', () => {
    expect(legsOf(routerOn(...fork), '5000,1000 -200,0 5000,-1000')).toEqual([
      '5000,1000 0,0 -200,0',
      '-200,0 0,0 5000,-1000',
    ]);
  });
});

describe('at a station on two levels', () => {
  const router = routerOn('-5000,0 5000,0', '0,-5000 0,5000');

  test('takes the level that the train is on, not the closer one', () => {
    expect(legsOf(router, '-4000,0 10,150 4000,0')).toEqual(['-4000,0 10,0', '10,0 4000,0']);
    expect(legsOf(router, '0,-4000 10,150 0,4000')).toEqual(['0,-4000 0,150', '0,150 0,4000']);
  });

  test('changes level only when no track joins the two legs', () => {
    expect(legsOf(router, '-4000,0 10,150 0,4000')).toEqual(['-4000,0 10,0', '0,150 0,4000']);
  });
});

test('lets the last call decide which of two parallel lines the first is on', () => {
  const router = routerOn('0,0 9000,0', '0,30 6000,30 9000,2000');
  expect(legsOf(router, '1000,0 3000,0 5000,0 9000,2000')).toEqual([
    '1000,30 3000,30',
    '3000,30 5000,30',
    '5000,30 6000,30 9000,2000',
  ]);
});

describe('on any network', () => {
  const JUNCTIONS = Array.from({ length: 12 }, (_, i) => [(i % 4) * 9000 + i * i * 40, Math.floor(i / 4) * 4000]);
  const junction = fc.constantFrom(...JUNCTIONS);
  const networks = fc.uniqueArray(fc.uniqueArray(junction, { minLength: 2, maxLength: 2 }), {
    minLength: 4,
    maxLength: 20,
    size: 'max',
    selector: (ends) => [...ends].sort().join(' '),
  });

  /** By Bellman-Ford, which shares nothing with the labels. */
  function cheapestLeg({ ways }, from, to) {
    const atStart = ways.map(() => ({ cost: Infinity, metres: 0 }));
    const leave = (way, { cost, metres }) => {
      for (const turn of way.turns) {
        const onward = { cost: cost + 2 * way.halfCost + turn.cost, metres: metres + way.lengthMetres };
        if (onward.cost < atStart[turn.onto.id].cost) atStart[turn.onto.id] = onward;
      }
    };
    const origin = { cost: from.offsetCost - from.costFromMiddle - from.way.halfCost, metres: -from.alongMetres };
    leave(from.way, origin);
    ways.forEach(() => ways.forEach((way) => leave(way, atStart[way.id])));
    const { cost, metres } = from.way === to.way && to.alongMetres >= from.alongMetres ? origin : atStart[to.way.id];
    return { cost: cost + to.way.halfCost + to.costFromMiddle + to.offsetCost, metres: metres + to.alongMetres };
  }

  test('a leg is the cheapest there is, and its distances are those of its vertices', () => {
    fc.assert(
      fc.property(networks, (lines) => {
        const network = new TrackNetwork(layout(...lines.map((ends) => ends.join(' '))));
        const places = [lines[0], lines[1]].map(([a, b]) => at((2 * a[0] + b[0]) / 3, (2 * a[1] + b[1]) / 3));
        const [starts, ends] = places.map((place) => network.siteAt(place).berths);
        const options = starts.flatMap((from) => ends.map((to) => cheapestLeg(network, from, to)));
        const leastCost = Math.min(...options.map(({ cost }) => cost));

        const [leg] = new TrackRouter(network).route(places);
        expect(leg === null).toBe(leastCost === Infinity);
        if (!leg) return;
        expect(options).toContainEqual({ cost: leastCost, metres: expect.closeTo(lengthMetres(leg)) });
        expect(lengthMetres(pathThrough(verticesOf(leg)))).toBeCloseTo(lengthMetres(leg), 0);
      }),
    );
  });
});
