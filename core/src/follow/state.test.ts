import { describe, expect, test } from 'vitest';
import { CANCELLED, DELAYED, createForecast, createPortion, createReport } from './follow.fixtures.ts';
import { createService, parseTime, startFollow } from './follow.fixtures.ts';

const DEPARTED = { ECR: createReport('08:20') };

function getStateAt(time, changes, stationId) {
  const follow = startFollow(createService('08:00', { portions: changes?.portions ?? [] }), stationId);
  follow.update(createService(time, changes));
  return follow.state;
}

describe('a journey', () => {
  test('shows the departure until the train leaves', () => {
    expect(getStateAt('08:10')).toMatchObject({
      headline: 'Leaves East Croydon',
      row: { time: '08:20', destination: 'Portsmouth', status: 'On time', tone: 'good', platform: '4' },
      caption: 'Arrives 08:42 at Horsham',
      departsAt: parseTime('08:20'),
    });
  });

  test('shows the arrival once the train has left', () => {
    expect(getStateAt('08:25', { ...DEPARTED, HRH: createForecast('08:45', 3) })).toMatchObject({
      headline: 'Next stop Gatwick Airport',
      row: { time: '08:42', destination: 'Horsham', status: 'Exp 08:45', tone: 'warning' },
      caption: 'The 08:20 to Portsmouth',
      arrivesAt: parseTime('08:45'),
    });
  });

  test('does not say that the stop is next while the train arrives at the one before', () => {
    expect(getStateAt('08:35', { ...DEPARTED, GTW: createReport('08:35') }).headline).toBe('At Gatwick Airport');
  });

  test('says that the stop is next as soon as the departure from the one before is reported', () => {
    const changes = { GTW: createReport('08:35'), lastReportedIndex: 3, lastReportedEvent: 'departed' };
    expect(getStateAt('08:35', changes).headline).toBe('Your stop is next');
  });

  test('ends on a reported arrival', () => {
    expect(getStateAt('08:46', { HRH: createReport('08:45', 3) })).toMatchObject({
      headline: 'Arrived',
      row: { status: 'Arr 08:45' },
      hasEnded: true,
    });
  });

  test('ends without claiming an arrival that was never reported', () => {
    expect(getStateAt('08:47', { vehicle: 'bus' })).toMatchObject({
      headline: 'Should have arrived',
      row: { status: 'No report', tone: 'muted' },
      hasEnded: true,
    });
  });

  test('does not take "No report" at a future stop for an arrival', () => {
    expect(getStateAt('08:25', { ...DEPARTED, HRH: createReport('No report', null) }).phase).toBe('travelling');
  });

  test('keeps waiting for a train that is "Delayed" long past its booked arrival', () => {
    const state = getStateAt('10:00', { ECR: DELAYED, GTW: DELAYED, HRH: DELAYED });
    expect(state).toMatchObject({ phase: 'waiting', departsAt: null, hasEnded: false });
  });

  test('remembers the former platform on later updates', () => {
    const follow = startFollow(createService('08:00'));
    follow.update(createService('08:12', { ECR: { platform: '5' } }));
    follow.update(createService('08:13', { ECR: { platform: '5' } }));
    expect(follow.state).toMatchObject({ formerPlatform: '4', row: { platform: '5', isPlatformChanged: true } });
  });

  test('dates an arrival after midnight in summer time', () => {
    const service = createService('08:00', {
      serviceId: 'ECR-20270701T2250Z-SN-GTW-PMH',
      generatedAt: '2027-07-01T22:40:00Z',
      ECR: { scheduled: '23:50' },
      GTW: { scheduled: '00:05' },
    });
    service.callingPoints[2].scheduled = '23:54';
    expect(startFollow(service, 'GTW').state.arrivesAt).toBe(Date.parse('2027-07-01T23:05:00Z'));
  });
});

describe('a train that divides', () => {
  test.each([
    ['BOG', 'Rear coaches only: divides at Horsham'],
    ['PMH', 'Front coaches only: divides at Horsham'],
    ['HRH', null],
  ])('advises a passenger for %s: %s', (stationId, expectedAdvice) => {
    expect(getStateAt('08:10', { portions: [createPortion()] }, stationId).portionAdvice).toBe(expectedAdvice);
  });

  test("follows the portion's own reports after the division", () => {
    const portions = [createPortion({ ARU: createReport('09:10') })];
    expect(getStateAt('09:12', { portions }, 'BOG')).toMatchObject({ phase: 'approaching', portionAdvice: null });
  });
});

describe('a cancellation', () => {
  test('of the chosen stop names it', () => {
    expect(getStateAt('08:10', { HRH: CANCELLED })).toMatchObject({
      headline: 'No longer calls at Horsham',
      row: { destination: 'Horsham', isCancelled: true },
      arrivesAt: null,
    });
  });

  test('ends the follow 30 minutes after the booked departure', () => {
    const follow = startFollow(createService('08:00'));
    const hasEndedAt = (time) => {
      follow.update(createService(time, { ECR: CANCELLED }));
      return follow.state.hasEnded;
    };
    expect(['08:05', '08:49', '08:50'].map(hasEndedAt)).toEqual([false, false, true]);
  });
});

describe('without live data', () => {
  test.each([
    ['a stale answer', createService('08:10', { stale: true })],
    ['a service that is no longer live', createService('08:10', { isLive: false })],
    ['an answer over two minutes old', createService('08:07')],
    ['an answer that omits the stop', createService('08:10', { HRH: { locationId: 'XXX' } })],
    ['no answer', null],
  ])('%s is not live, and "On time" loses its colour', (_, answer) => {
    const follow = startFollow(createService('08:00'));
    follow.update(answer, parseTime('08:10'));
    expect(follow.state).toMatchObject({ phase: 'waiting', isLive: false, row: { status: 'On time', tone: 'muted' } });
  });

  test('the clock alone does not advance the journey', () => {
    const follow = startFollow(createService('08:00'));
    follow.update(createService('08:00', { stale: true }), parseTime('09:00'));
    expect(follow.state).toMatchObject({ phase: 'waiting', hasEnded: false });
  });

  test('the follow expires 30 minutes after the train was due', () => {
    const follow = startFollow(createService('08:00'));
    follow.update(null, parseTime('09:12'));
    expect(follow.state).toMatchObject({ headline: 'No longer live', hasEnded: true });
  });

  test('an answer older than the current state is ignored', () => {
    const follow = startFollow(createService('08:10', { ECR: { platform: '5' } }));
    follow.update(createService('08:09'), parseTime('08:10'));
    expect(follow.state.row.platform).toBe('5');
  });
});
