import { SECOND_MS } from '@train-times/core/time/instant';
import type { Sources } from '../live-data/sources.ts';
import { serviceDetailOf } from '../railway/service-detail.ts';
import { trainSummaryOf } from '../railway/train-summary.ts';
import { tripDetailOf } from '../underground/service-detail.ts';
import { parseTrainId } from '../underground/train-id.ts';
import { readTrip } from '../underground/underground.ts';
import { refuseService, requireService } from './lookups.ts';
import { defineRecipe, type Recipe } from './recipe.ts';

const REUSE_MS = 15 * SECOND_MS;

export function getServiceRecipe(
  { stations, rail, underground, editions }: Sources,
  { id, since }: { id: string; since?: string },
): Recipe {
  const train = parseTrainId(id);
  if (train && stations.find(train.stopId)) {
    return defineRecipe({
      read: async () => (await readTrip(underground, train)) ?? refuseService(),
      present: (trip) => editions.answer(tripDetailOf(id, trip, stations), since),
      reuseMs: REUSE_MS,
    });
  }
  return defineRecipe({
    read: () => requireService(rail, id),
    present: (call, now) => editions.answer(serviceDetailOf(call, stations, now), since),
    reuseMs: REUSE_MS,
  });
}

export function getHeadcodeRecipe({ rail }: Sources, headcode: string): Recipe {
  return defineRecipe({
    read: () => rail.trainsWithHeadcode(headcode),
    present: (calls, now) => ({ trains: calls.map((call) => trainSummaryOf(call, now)) }),
    reuseMs: REUSE_MS,
  });
}
