import { AppModelProvider } from '@train-times/app/src/model/AppModelProvider';
import { act, renderRouter } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { memoryStorage } from '../../support/memory-storage';
import { FREE_ENTITLEMENT, PLANS_ANSWER, PRO_ENTITLEMENT } from '../../support/pro-answers';
import { fixedAttitude, fixedCamera } from './ar-devices';
import { createFakePurchases } from './fake-purchases';

export const NOW = Date.parse('2027-01-12T10:05:00Z');
export const BESIDE_EAST_CROYDON = { lat: 51.3747, lon: -0.0921 };

/** Lets time pass, and the app act on it. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** `answers` maps a path to its JSON, or to a function of the URL and request that gives JSON or a `Response`. */
function fixedServer(answers) {
  const server = {
    answers,
    requests: [],
    isReachable: true,
    async fetch(address, init) {
      if (!server.isReachable) throw new TypeError('Network request failed');
      const url = new URL(address);
      server.requests.push(url.pathname + url.search);
      const entry = server.answers[url.pathname] ?? new Response('{}', { status: 404 });
      const answer = typeof entry === 'function' ? await entry(url, init) : entry;
      return answer instanceof Response ? answer : new Response(JSON.stringify(answer));
    },
  };
  return server;
}

/** A phone at `place` whose owner allows location when asked, or refuses it if there is no place. */
function fixedLocation(place, hasBeenAsked) {
  const decision = place ? 'granted' : 'refused';
  const listeners = new Set();
  const fixAt = (where) => ({ accuracyMetres: 5, metresPerSecond: 0, ...where });
  return {
    listeners,
    permission: async () => (hasBeenAsked ? decision : 'unasked'),
    async requestPermission() {
      hasBeenAsked = true;
      return decision;
    },
    watch(_, listener) {
      listeners.add(listener);
      listener(place ? fixAt(place) : 'refused');
      return () => listeners.delete(listener);
    },
    moveTo: (where) => act(() => listeners.forEach((listener) => listener(fixAt(where)))),
  };
}

/**
 * Starts the real app on stand-in services, at `NOW`. `preferences: null` is a fresh install, and `isPro: false` is a
 * free user.
 */
export async function launch({
  path = '/',
  place = BESIDE_EAST_CROYDON,
  preferences = {},
  isPro = true,
  stored = {},
  answers = {},
  ...overrides
} = {}) {
  const accepted = preferences && { preferences: { safetyAcceptedAt: '2027-01-01T09:00:00.000Z', ...preferences } };
  const entitlement = isPro ? PRO_ENTITLEMENT : FREE_ENTITLEMENT;
  const server = fixedServer({ '/plans': PLANS_ANSWER, '/entitlement': entitlement, ...answers });
  const services = {
    apiUrl: 'http://server.test',
    fetch: server.fetch,
    clock: { now: () => Date.now() },
    createUuid: randomUUID,
    storage: memoryStorage({ ...accepted, ...(isPro && { entitlement }), ...stored }),
    location: fixedLocation(place, preferences !== null),
    attitude: fixedAttitude(0),
    camera: fixedCamera(),
    purchases: createFakePurchases(),
    notifications: null,
    lockScreen: null,
    ...overrides,
  };
  jest.useFakeTimers({ now: NOW });
  renderRouter('./app/src/routes', {
    initialUrl: path,
    wrapper: ({ children }) => <AppModelProvider services={services}>{children}</AppModelProvider>,
  });
  await wait();
  await wait();
  return { ...services, server };
}
