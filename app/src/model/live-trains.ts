import type { AreaAnswer, TrainMarker, TrainPosition } from '@train-times/core/api/positions';
import { easeMotion } from '@train-times/core/motion/ease';
import { prepareMotion, type Motion } from '@train-times/core/motion/motion';
import type { Instant } from '@train-times/core/time/instant';
import { computed, makeObservable } from 'mobx';
import type { ZodType } from 'zod';
import type { Api } from './api';
import { createRequest, LiveAnswer, REFRESH_MS } from './live-answer';

/** An answer kept from an earlier visit is not shown again after this long. */
const OUTDATED_MS = 2 * REFRESH_MS;
const NO_TRAINS: readonly never[] = [];

type TrainsAnswer<Train> = Omit<AreaAnswer, 'positions'> & { positions: readonly Train[] };

/** The trains that a `/positions` path gives. Unlike a board, they are never shown once they have stopped being live. */
export class LiveTrains<Train extends TrainMarker = TrainPosition> {
  private readonly api: Api;
  private readonly path: () => string | null;
  private readonly live: LiveAnswer<TrainsAnswer<Train>>;

  constructor(api: Api, path: () => string | null, schema: ZodType<TrainsAnswer<Train>>) {
    this.api = api;
    this.path = path;
    this.live = new LiveAnswer(api, path, createRequest(schema));
    makeObservable(this, { state: computed, trains: computed });
  }

  /** "unknown" is the server's word that there is no such station or service. */
  get state(): 'loading' | 'live' | 'unavailable' | 'unknown' {
    const { answer, failure } = this.live;
    if (failure) return failure.status === 400 || failure.status === 404 ? 'unknown' : 'unavailable';
    const query = this.api.answers.getQueryCache().find({ queryKey: [this.path()] });
    if (!answer || query?.isStaleByTime(OUTDATED_MS)) return 'loading';
    return answer.stale ? 'unavailable' : 'live';
  }

  get trains(): readonly Train[] {
    return (this.state === 'live' && this.live.answer?.positions) || NO_TRAINS;
  }

  get offersAllTrains(): boolean {
    return this.live.answer?.offersAllTrains ?? false;
  }

  watch(): () => void {
    return this.live.watch();
  }
}

export interface MovingTrain<Train extends TrainMarker = TrainMarker> {
  readonly train: Train;
  readonly motion: Motion;
}

/** Gives each train its motion. One that is among `shown` slides from where it is now to its new place. */
export function setMoving<Train extends TrainMarker>(
  trains: readonly Train[],
  shown: readonly MovingTrain<Train>[],
  now: Instant,
): MovingTrain<Train>[] {
  const shownByRun = new Map(shown.map((moving) => [moving.train.runKey, moving]));
  return trains.map((train) => {
    const before = shownByRun.get(train.runKey);
    if (before?.train === train) return before;
    const motion = prepareMotion(train.trajectory);
    return { train, motion: before ? easeMotion(before.motion, motion, now) : motion };
  });
}
