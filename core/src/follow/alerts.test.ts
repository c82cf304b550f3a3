import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CANCELLED, DELAYED, createForecast, createReport } from './follow.fixtures.ts';
import { createService, startFollow } from './follow.fixtures.ts';

const formatTime = (minute) => `08:${String(minute).padStart(2, '0')}`;
const withPlatform = (platform) => ({ ECR: { platform } });
const withDelay = (minutes) => ({ ECR: createForecast(formatTime(20 + minutes), minutes) });

/** Follows a service that starts as `initial`, applies one change a minute, and lists the alerts' titles. */
function collectAlerts(initial, ...changes) {
  const follow = startFollow(createService('08:00', initial));
  return changes.flatMap((change, index) => follow.update(createService(formatTime(index + 1), change)));
}

test('what the user saw when following does not alert', () => {
  const changes = { ECR: { platform: '5', ...createForecast('08:35', 15) } };
  expect(collectAlerts(changes, changes)).toEqual([]);
});

describe('platform', () => {
  test('an announcement alerts once', () => {
    expect(collectAlerts(withPlatform(null), withPlatform('4'), withPlatform('4'))).toEqual(['Platform 4']);
  });

  test('each change alerts once, including a change back', () => {
    expect(collectAlerts({}, withPlatform('5'), withPlatform('5'), withPlatform('4'))).toEqual([
      'Platform changed from 4 to 5',
      'Platform changed from 5 to 4',
    ]);
  });

  test('a platform that is withdrawn and restored does not alert', () => {
    expect(collectAlerts({}, withPlatform(null), withPlatform('4'))).toEqual([]);
  });

  test('a change after departure does not alert', () => {
    const follow = startFollow(createService('08:00'));
    const changes = { ECR: { ...createReport('08:20'), platform: '5' }, HRH: { platform: '2' } };
    expect(follow.update(createService('08:22', changes))).toEqual([]);
  });
});

describe('delay', () => {
  test('alerts each time that it grows by five minutes', () => {
    expect(collectAlerts({}, ...[2, 4, 6, 10, 11].map(withDelay))).toEqual(['Now 6 min late', 'Now 11 min late']);
  });

  test('a forecast that oscillates alerts once', () => {
    expect(collectAlerts({}, ...[6, 0, 6, 1, 7].map(withDelay))).toEqual(['Now 6 min late']);
  });

  test('"Delayed" alerts once, and so does the time that replaces it', () => {
    const unknown = { ECR: DELAYED };
    expect(collectAlerts({}, unknown, unknown, withDelay(12), unknown)).toEqual(['Delayed', 'Now 12 min late']);
  });

  test('the alert gives the new time and the reason', () => {
    const follow = startFollow(createService('08:00'));
    follow.update(createService('08:01', { ...withDelay(7), reason: 'A signalling fault.' }));
    expect(follow.alerts[0].body).toBe(
      'The 08:20 to Portsmouth should leave East Croydon at 08:27. A signalling fault.',
    );
  });
});

describe('cancellation', () => {
  test('a cancellation and a reinstatement each alert once', () => {
    const cancelled = { ECR: CANCELLED };
    expect(collectAlerts({}, cancelled, cancelled, {}, {})).toEqual(['Cancelled', 'No longer cancelled']);
  });

  test('the loss of the chosen stop alerts', () => {
    expect(collectAlerts({}, { HRH: CANCELLED })).toEqual(['No longer calls at Horsham']);
  });

  test('the loss of other stops does not alert', () => {
    expect(collectAlerts({}, { GTW: CANCELLED, PMH: CANCELLED })).toEqual([]);
  });
});

describe('your stop is next', () => {
  test('alerts once, after the previous call', () => {
    const follow = startFollow(createService('08:00'));
    const updateAt = (time) => follow.update(createService(time, { GTW: createReport('08:35') }));
    expect(['08:35', '08:36', '08:37'].map(updateAt)).toEqual([[], ['Your stop is next'], []]);
  });

  test('waits until ten minutes before the end of a long last leg', () => {
    const follow = startFollow(createService('08:00'), 'PMH');
    const updateAt = (time) => follow.update(createService(time, { HRH: createReport('08:42') }));
    expect(['08:45', '09:29', '09:30'].map(updateAt)).toEqual([[], [], ['Your stop is next']]);
  });

  test('skips a cancelled call on the way', () => {
    const follow = startFollow(createService('08:00'));
    const changes = { ECR: createReport('08:20'), GTW: CANCELLED };
    expect(follow.update(createService('08:33', changes))).toEqual(['Your stop is next']);
  });
});

describe('for any sequence of answers', () => {
  const pointChange = fc.constantFrom({}, CANCELLED, DELAYED, createForecast('08:50', 8), { platform: '9' });
  const sequences = fc.array(fc.record({ ECR: pointChange, GTW: pointChange, HRH: pointChange }), { maxLength: 9 });

  test('stale data never alerts', () => {
    fc.assert(
      fc.property(sequences, (changes) => {
        expect(collectAlerts({}, ...changes.map((change) => ({ ...change, stale: true })))).toEqual([]);
      }),
    );
  });

  test('repeating each answer adds no alert', () => {
    fc.assert(
      fc.property(sequences, (changes) => {
        const repeated = changes.flatMap((change) => [change, change]);
        expect(collectAlerts({}, ...repeated)).toEqual(collectAlerts({}, ...changes));
      }),
    );
  });
});

test('a change first seen in stale data alerts when live data confirms it', () => {
  expect(collectAlerts({}, { ...withPlatform('5'), stale: true }, withPlatform('5'))).toHaveLength(1);
});
