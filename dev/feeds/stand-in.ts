import type { Clock } from '@train-times/core/time/instant';
import type { FastifyInstance } from 'fastify';
import type { DemoRailway } from '../railway/railway.ts';

export interface StandInParts {
  readonly clock: Clock;
  readonly railway: DemoRailway;
  /** The only key that this feed accepts. */
  readonly key: string;
}

/** Adds one feed's routes. Their paths count from the feed's `_URL` setting. */
export type StandIn = (routes: FastifyInstance, parts: StandInParts) => void;
