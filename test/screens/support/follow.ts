import { randomUUID } from 'node:crypto';
import { screen } from 'expo-router/testing-library';
import { toast } from 'sonner-native';
import { board, point, service } from '../../support/rail-answers';
import { press } from './actions';
import { launch } from './launch';

export const DEVICE_TOKEN = 'd'.repeat(64);
export const ACTIVITY_TOKEN = 'a'.repeat(64);
export const IN_APP_NOTE = 'Alerts come only while the app is open.';
export const PLATFORM_CHANGE = 'Platform changed from 4 to 5';
export const STOP_FOLLOWING = 'Stop following the 10:10 to London Victoria';

export const queryCard = () => screen.queryByRole('button', { name: /^Following:/ });

/** The 10:10 from East Croydon, generated now. Upper-case keys change the point with that code. */
function createService(serviceId, { ECR, CLJ, VIC, ...changes }) {
  return service({
    serviceId,
    generatedAt: new Date().toISOString(),
    callingPoints: [
      point('10:10', 'East Croydon', { locationId: 'ECR', platform: '4', ...ECR }),
      point('10:20', 'Clapham Junction', { locationId: 'CLJ', ...CLJ }),
      point('10:28', 'London Victoria', { locationId: 'VIC', ...VIC }),
    ],
    boardIndex: 0,
    lastReportedIndex: null,
    lastReportedEvent: null,
    lateMinutes: 0,
    ...changes,
  });
}

/** An iPhone's notifications and Live Activities. */
export function createPhone({ permission = 'granted' } = {}) {
  const notifications = {
    provider: 'apns',
    permission,
    listener: null,
    getPermission: async () => notifications.permission,
    requestPermission: async () => notifications.permission,
    async connect(listener) {
      notifications.listener = listener;
      listener.onDeviceToken(DEVICE_TOKEN);
    },
  };
  const entries = new Map();
  const lockScreen = {
    listStates: () => [...entries.values()],
    async addEntry(_, state) {
      const entryId = randomUUID();
      entries.set(entryId, state);
      return entryId;
    },
    updateEntry: async (entryId, state) => void entries.set(entryId, state),
    removeEntry: async (entryId) => void entries.delete(entryId),
    getPushToken: async (entryId) => (entries.has(entryId) ? ACTIVITY_TOKEN : null),
  };
  return { notifications, lockScreen };
}

/** A server of services and follows, whose state outlives a restart of the app. */
export function createBackend(overrides = {}) {
  const respond = (body, status = 200) => new Response(JSON.stringify(body), { status });

  function handleFollow(followId, { method, body }) {
    if (backend.followStatus !== 200 && method !== 'DELETE') return respond({}, backend.followStatus);
    if (method === 'PATCH' && !backend.follows.has(followId)) return respond({}, 404);
    if (method === 'DELETE') backend.follows.delete(followId);
    else backend.follows.set(followId, { ...backend.follows.get(followId), followId, ...JSON.parse(body) });
    if (backend.losesFollowResponses) throw new TypeError('Network request failed');
    return respond({ followId });
  }

  const backend = {
    serviceChanges: {},
    follows: new Map(),
    followStatus: 200,
    isReachable: true,
    losesFollowResponses: false,
    listFollows: () => [...backend.follows.values()],
    async fetch(url, init) {
      if (!backend.isReachable) throw new TypeError('Network request failed');
      const [, resource, id] = new URL(url).pathname.split('/');
      if (resource === 'service') return respond(createService(id, backend.serviceChanges));
      if (resource === 'follows') return handleFollow(id, init);
      return resource === 'departures' ? respond(board([])) : respond({}, 404);
    },
    ...overrides,
  };
  return backend;
}

/** Launches the app for a free user, who follows the 10:10 to London Victoria. */
export async function launchAndFollow({ backend = createBackend(), ...services } = {}) {
  const options = { isPro: false, fetch: backend.fetch, ...services };
  const launchApp = (changes) => {
    // Toasts are module state, which a real restart would clear.
    toast.dismiss();
    return launch({ ...options, ...changes });
  };
  const app = await launchApp({ path: '/service/ECR-1010' });
  await press('Follow');
  await press(/^Follow to London Victoria/);
  return {
    ...app,
    backend,
    async restart() {
      screen.unmount();
      await launchApp({ storage: app.storage });
    },
  };
}
