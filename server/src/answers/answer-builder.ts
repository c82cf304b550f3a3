import { isWithin, SECOND_MS, toIso, type Clock, type Instant } from '@train-times/core/time/instant';
import { LRUCache } from 'lru-cache';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import { fingerprint } from '../fingerprint.ts';
import type { Sourced } from '../railway/source.ts';
import type { Recipe } from './recipe.ts';

const MAX_REMEMBERED_BUILDS = 50_000;

export interface AnswerContent {
  readonly json: string;
  /** Of `json` without `generatedAt`, which moves with every refresh. */
  readonly fingerprint: string;
  readonly generatedAt: string;
  readonly isStale: boolean;
}

export interface BuildResult {
  readonly buildId: number;
  readonly validatedAt: Instant;
  /** Null if the caller's build is still valid. */
  readonly content: AnswerContent | null;
}

interface Build {
  readonly id: number;
  readonly source: Sourced<unknown>;
  readonly builtAt: Instant;
  revision: number | null;
}

function serializeAnswer(body: object, source: Sourced<unknown>): AnswerContent {
  const generatedAt = toIso(source.generatedAt);
  const json = JSON.stringify({ ...body, stale: source.stale, generatedAt });
  const undatedJson = json.slice(0, json.lastIndexOf(',"generatedAt":'));
  return { json, fingerprint: fingerprint(undatedJson), generatedAt, isStale: source.stale };
}

/** Builds answers, and remembers what each was built from so that it is not rebuilt while that is unchanged. */
export class AnswerBuilder {
  private readonly clock: Clock;
  private readonly buildsById = new LRUCache<number, Build>({
    max: MAX_REMEMBERED_BUILDS,
    ttlAutopurge: true,
    ttlResolution: SECOND_MS,
  });
  private readonly startQueue = pLimit(1);
  private nextBuildId = 1;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** `cachedBuildId` is from the caller's last result for the same recipe. */
  async build(recipe: Recipe, cachedBuildId?: number): Promise<BuildResult> {
    const cached = cachedBuildId === undefined ? undefined : this.buildsById.get(cachedBuildId);
    const isReusable = ({ builtAt }: Build) => isWithin(recipe.reuseMs, builtAt, this.clock.now());
    const revision = recipe.getRevision?.() ?? null;
    if (cached && isReusable(cached) && !cached.source.stale && revision !== null && revision === cached.revision) {
      return { buildId: cached.id, validatedAt: this.clock.now(), content: null };
    }

    // One build starts in each turn of the event loop, so that a burst of them cannot starve ingest.
    await this.startQueue(setImmediate);
    const source = await recipe.read();
    const now = this.clock.now();
    // Runs never change, so the comparison stops at each one that is the same object.
    const hasSameSource = (build: Build) =>
      build.source.stale === source.stale && isDeepStrictEqual(build.source.value, source.value);
    if (cached && isReusable(cached) && hasSameSource(cached)) {
      cached.revision = revision;
      return { buildId: cached.id, validatedAt: now, content: null };
    }

    const content = serializeAnswer(await recipe.present(source.value, now), source);
    const id = this.nextBuildId++;
    if (cached) this.buildsById.delete(cached.id);
    this.buildsById.set(id, { id, source, builtAt: now, revision }, { ttl: recipe.reuseMs });
    return { buildId: id, validatedAt: now, content };
  }
}
