import { createBirpc } from 'birpc';
import { parentPort, Worker, type MessagePort } from 'node:worker_threads';
import { FeedUnavailable } from '../feeds/feed-unavailable.ts';
import { ApiError, type ErrorCode } from '../http/errors.ts';
import type { LiveData } from './live-data.ts';

/** Structured cloning loses an error's class, so those that callers tell apart cross as plain data. */
type ClonedError = Error | { readonly code: ErrorCode | null; readonly message: string };

function rejectWithClone(error: Error): Promise<never> {
  let clone: ClonedError = error;
  if (error instanceof ApiError) clone = { code: error.code, message: error.message };
  if (error instanceof FeedUnavailable) clone = { code: null, message: error.message };
  return Promise.reject(clone as Error);
}

function throwFromClone(reason: unknown): never {
  const clone = reason as ClonedError;
  if (clone instanceof Error) throw clone;
  throw clone.code ? new ApiError(clone.code, clone.message) : new FeedUnavailable(clone.message);
}

function createChannel(port: MessagePort | Worker) {
  return {
    post: (message: unknown) => port.postMessage(message),
    on: (listener: (message: unknown) => void) => port.on('message', listener),
  };
}

/** The worker's side of `startLiveDataThread`. */
export function serveToParentThread(liveData: LiveData): void {
  const functions: LiveData = {
    ...liveData,
    buildAnswer: (request, cachedBuildId) => liveData.buildAnswer(request, cachedBuildId).catch(rejectWithClone),
    readService: (serviceId) => liveData.readService(serviceId).catch(rejectWithClone),
  };
  createBirpc(functions, createChannel(parentPort!));
}

/** Resolves once the worker at `entryUrl` is ready. An uncaught error there is rethrown in this thread. */
export async function startLiveDataThread(entryUrl: URL, workerData?: unknown): Promise<LiveData> {
  const worker = new Worker(entryUrl, { workerData });
  const remote = createBirpc<LiveData>({}, createChannel(worker));
  worker.on('exit', () => remote.$close());
  await remote.getFeedHealth();

  return {
    buildAnswer: (request, cachedBuildId) => remote.buildAnswer(request, cachedBuildId).catch(throwFromClone),
    readService: (serviceId) => remote.readService(serviceId).catch(throwFromClone),
    hasWholeRailway: remote.hasWholeRailway,
    getFeedHealth: remote.getFeedHealth,
    async close() {
      await remote.close();
      await worker.terminate();
    },
  };
}
