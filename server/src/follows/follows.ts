import type { Clock } from '@train-times/core/time/instant';
import type { Logger } from 'pino';
import type { Database } from '../database/connect.ts';
import type { Api } from '../http/api.ts';
import type { LiveData } from '../live-data/live-data.ts';
import { FollowRepository } from './follow-repository.ts';
import { startFollowWorker } from './follow-worker.ts';
import { registerFollowRoutes } from './routes.ts';
import type { FollowSettings } from './settings.ts';

interface FollowsOptions {
  readonly liveData: LiveData;
  readonly db: Database;
  readonly clock: Clock;
  readonly log: Logger;
}

/** Imports only the clients that have credentials, since they are slow to load. */
async function loadSenders({ apns, fcm, timeoutMs }: FollowSettings, clock: Clock) {
  return {
    apns: apns && new (await import('./push/apns-sender.ts')).ApnsSender(apns, timeoutMs, clock),
    fcm: fcm && new (await import('./push/fcm-sender.ts')).FcmSender(fcm, timeoutMs),
  };
}

/** Adds the follow routes to `api`, and runs the push worker until `api` closes. */
export async function registerFollows(api: Api, settings: FollowSettings, options: FollowsOptions): Promise<void> {
  const { liveData, db, clock, log } = options;
  const senders = await loadSenders(settings, clock);
  const parts = { liveData, repository: new FollowRepository(db), senders, clock, log };

  registerFollowRoutes(api, parts);
  const stopWorker = startFollowWorker(parts);
  api.addHook('onClose', async () => {
    await stopWorker();
    await senders.apns?.close();
  });
}
