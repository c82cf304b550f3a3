import { MINUTE_MS } from '@train-times/core/time/instant';
import { XMLParser } from 'fast-xml-parser';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { stoppedClock } from '../../test/support/server.ts';
import { loadDemoRailway } from '../railway/railway.ts';
import { startFeeds } from './feeds.ts';

const START = '2027-07-13T08:00:00+01:00';
const clock = stoppedClock(START);
const feeds = await startFeeds(loadDemoRailway(), clock);
afterAll(feeds.close);
beforeEach(() => {
  clock.set(START);
  feeds.faults.clear();
});

const ask = (feed, path, init = {}) =>
  fetch(`${feeds.env[`${feed}_URL`]}/LDBWS/api/20220120/${path}`, {
    headers: { 'x-apikey': feeds.env[`${feed}_KEY`] },
    ...init,
  });
const board = async (path) => (await ask('RAIL_DEPARTURES', path)).json();
const rows = async (path) => {
  const { trainServices = [], busServices = [] } = await board(path);
  return [...trainServices, ...busServices];
};

describe('the Marketplace', () => {
  test('takes only the key of the product that is asked', async () => {
    for (const headers of [{}, { 'x-apikey': feeds.env.RAIL_SERVICE_KEY }]) {
      const response = await ask('RAIL_DEPARTURES', 'GetDepartureBoard/ECR', { headers });
      expect(response.status).toBe(401);
      expect(await response.json()).toHaveProperty('fault.faultstring');
    }
  });

  test.each(['XXX', 'ecr', 'ECR?timeOffset=120', 'ECR?filterCrs=XXX'])('refuses %s', async (query) => {
    const response = await ask('RAIL_DEPARTURES', `GetDepartureBoard/${query}`);
    expect([response.status, await response.json()]).toEqual([400, { Message: expect.any(String) }]);
  });

  test('gives 10 rows unless asked, and silently stops at 25 with details', async () => {
    expect(await rows('GetDepBoardWithDetails/LBG')).toHaveLength(10);
    expect(await rows('GetDepBoardWithDetails/LBG?numRows=150')).toHaveLength(25);
    expect((await rows('GetDepartureBoard/LBG?numRows=150')).length).toBeGreaterThan(100);
  });

  test('writes British time, and looks no more than two hours ahead', async () => {
    const { generatedAt, trainServices } = await board('GetDepartureBoard/ECR?numRows=150&timeWindow=300');
    expect(generatedAt).toBe('2027-07-13T08:00:00.0000000+01:00');
    expect(trainServices.at(-1).std).toMatch(/^(09:5.|10:00)$/);
  });

  test('lists a late train in a window after its booked time', async () => {
    const window = await rows('GetDepartureBoard/ECR?timeOffset=8&timeWindow=5');
    expect(window.map(({ std }) => std)).toEqual(expect.arrayContaining(['08:02', '08:10']));
    expect(window.map(({ std }) => std)).not.toContain('08:04');
  });

  test('filters by a call on either portion, and leaves out an empty list', async () => {
    const [row] = await rows('GetDepBoardWithDetails/ECR?filterCrs=ARU');
    expect(row.destination.map(({ crs }) => crs)).toEqual(['PMH', 'BOG']);
    expect(row.subsequentCallingPoints.map(({ callingPoint }) => callingPoint[0].crs)).toEqual(['GTW', 'HRH']);
    expect(await board('GetDepartureBoard/ECR?filterCrs=INV')).not.toHaveProperty('trainServices');
  });

  test('tells apart the two calls of a loop train', async () => {
    const all = await rows('GetDepartureBoard/VXH?numRows=150');
    expect(all.some(({ isCircularRoute }) => isCircularRoute)).toBe(true);
    expect(new Set(all.map(({ serviceID }) => serviceID)).size).toBe(all.length);
  });

  test('gives a train a new id at each station, which lasts until two minutes after it leaves', async () => {
    const [atCroydon] = await rows('GetDepartureBoard/ECR?filterCrs=UCK');
    const atOxted = (await rows('GetDepartureBoard/OXT?filterCrs=UCK')).find(({ std }) => std > atCroydon.std);
    const statuses = () =>
      Promise.all(
        [atCroydon, atOxted].map(
          async ({ serviceID }) => (await ask('RAIL_SERVICE', `GetServiceDetails/${serviceID}`)).status,
        ),
      );
    clock.set(`2027-07-13T${atCroydon.std}:00+01:00`);
    clock.advance(2 * MINUTE_MS);
    expect(await statuses()).toEqual([200, 200]);
    clock.advance(MINUTE_MS);
    expect(await statuses()).toEqual([400, 200]);
  });
});

describe('SOAP', () => {
  async function askSoap(crs, token = feeds.env.RAIL_SOAP_KEY) {
    const request = `<GetDepBoardWithDetailsRequest><numRows>150</numRows><crs>${crs}</crs></GetDepBoardWithDetailsRequest>`;
    const body = `<s:Envelope><s:Header><AccessToken><TokenValue>${token}</TokenValue></AccessToken></s:Header><s:Body>${request}</s:Body></s:Envelope>`;
    const response = await fetch(feeds.env.RAIL_SOAP_URL, {
      method: 'POST',
      headers: { 'content-type': 'text/xml' },
      body,
    });
    return {
      status: response.status,
      ...new XMLParser({ removeNSPrefix: true }).parse(await response.text()).Envelope?.Body,
    };
  }

  test('stops at 10 rows with details', async () => {
    const { GetDepBoardWithDetailsResponse: answer } = await askSoap('LBG');
    expect(answer.GetStationBoardResult.trainServices.service).toHaveLength(10);
  });

  test('refuses a wrong token, and answers an unknown station with a fault', async () => {
    expect(await askSoap('LBG', 'wrong')).toEqual({ status: 401 });
    expect(await askSoap('XXX')).toMatchObject({ status: 500, Fault: { faultcode: 'soap:Server' } });
  });
});

describe('faults', () => {
  const askBoard = (init) => ask('RAIL_DEPARTURES', 'GetDepartureBoard/ECR', init);

  test.each([
    ['refuse', 403],
    ['throttle', 429],
  ])('%s answers %i', async (fault, status) => {
    feeds.faults.set('RAIL_DEPARTURES', fault);
    expect((await askBoard()).status).toBe(status);
  });

  test.each(['truncate', 'nonsense'])('%s claims success, with a body that cannot be read', async (fault) => {
    feeds.faults.set('RAIL_DEPARTURES', fault);
    const response = await askBoard();
    expect(response.status).toBe(200);
    await expect(response.json()).rejects.toThrow(SyntaxError);
  });

  test('one feed can hang while another answers, and each counts its own calls', async () => {
    const callsBefore = feeds.callsTo('RAIL_SERVICE');
    feeds.faults.set('RAIL_DEPARTURES', 'hang');
    await expect(askBoard({ signal: AbortSignal.timeout(200) })).rejects.toThrow(/timeout/);
    expect((await ask('RAIL_SERVICE', 'GetServiceDetails/unknown')).status).toBe(400);
    expect(feeds.callsTo('RAIL_SERVICE')).toBe(callsBefore + 1);
  });
});
