import type { FeedHealth } from '@train-times/core/api/health';
import type { ServiceDetail } from '@train-times/core/api/service';
import { parseServiceId } from '@train-times/core/railway/service-id';
import { toIso } from '@train-times/core/time/instant';
import { AnswerBuilder, type BuildResult } from '../answers/answer-builder.ts';
import { getRecipe, type AnswerRequest } from '../answers/answer-request.ts';
import { logDisabledFeeds } from '../feeds/feeds.ts';
import { serviceDetailOf } from '../railway/service-detail.ts';
import { openSources, type SourceParts, type Sources } from './sources.ts';

/** All that the rest of the server may ask of the feeds. It takes and returns plain data, so it can be in another thread. */
export interface LiveData {
  readonly buildAnswer: (request: AnswerRequest, cachedBuildId?: number) => Promise<BuildResult>;
  /** Returns what `GET /service/{id}` would, or null for an unknown rail service. Throws `FeedUnavailable`. */
  readonly readService: (serviceId: string) => Promise<ServiceDetail | null>;
  readonly hasWholeRailway: () => Promise<boolean>;
  readonly getFeedHealth: () => Promise<Record<string, FeedHealth>>;
  readonly close: () => Promise<void>;
}

async function readService({ rail, stations, clock }: Sources, serviceId: string): Promise<ServiceDetail | null> {
  const ref = parseServiceId(serviceId);
  const call = ref && (await rail.service(ref));
  if (!call) return null;
  const { value, stale, generatedAt } = call;
  return { ...serviceDetailOf(value, stations, clock.now()), stale, generatedAt: toIso(generatedAt) };
}

/** Runs the feeds in the calling thread. */
export function openLiveData(parts: SourceParts): LiveData {
  const sources = openSources(parts);
  const builder = new AnswerBuilder(parts.clock);
  logDisabledFeeds(sources.getFeedHealth(), parts.log);
  return {
    buildAnswer: async (request, cachedBuildId) => builder.build(getRecipe(sources, request), cachedBuildId),
    readService: (serviceId) => readService(sources, serviceId),
    hasWholeRailway: () => Promise.resolve(sources.rail.hasWholeRailway()),
    getFeedHealth: () => Promise.resolve(sources.getFeedHealth()),
    close: sources.close,
  };
}
