import { errorAnswer } from '@train-times/core/api/common';
import { INSTALL_ID_HEADER, installIdHeaders } from '@train-times/core/api/entitlement';
import { followAnswer, followRequest, MAX_FOLLOWS_PER_INSTALL } from '@train-times/core/api/follow';
import type { FollowRequest, PushTokens } from '@train-times/core/api/follow';
import { createAlertHistory } from '@train-times/core/follow/alerts';
import { getFollowState } from '@train-times/core/follow/state';
import { findOnwardStop } from '@train-times/core/follow/stops';
import * as z from 'zod';
import { refuseService } from '../answers/lookups.ts';
import type { Api } from '../http/api.ts';
import { ApiError } from '../http/errors.ts';
import type { FollowParts } from './follow-checker.ts';
import type { FollowKey } from './follow-repository.ts';

const PATH = '/follows/:id';

const commonSchema = {
  headers: installIdHeaders,
  params: z.object({ id: z.guid('must be a UUID').toLowerCase().describe('A UUID that the caller chooses.') }),
  response: { 200: followAnswer, default: errorAnswer },
};
const putSchema = { ...commonSchema, summary: 'Follow a train by push, idempotently', body: followRequest };
const patchSchema = {
  ...commonSchema,
  summary: "Replace a follow's tokens",
  body: followRequest.pick({ tokens: true }),
};
const deleteSchema = { ...commonSchema, summary: 'Stop following a train, idempotently' };

function getFollowKey(request: { headers: z.infer<typeof installIdHeaders>; params: { id: string } }): FollowKey {
  return { installId: request.headers[INSTALL_ID_HEADER], id: request.params.id };
}

/** Returns false if there is no such follow. */
function updateTokens({ senders, repository }: FollowParts, key: FollowKey, tokens: PushTokens): Promise<boolean> {
  if (!senders[tokens.provider]) {
    throw new ApiError('push_not_configured', `This server has no credentials for ${tokens.provider}.`);
  }
  return repository.updateTokens(key, tokens);
}

async function createFollow(parts: FollowParts, key: FollowKey, request: FollowRequest): Promise<void> {
  const { liveData, repository, clock } = parts;
  const service = (await liveData.readService(request.serviceId)) ?? refuseService();
  const stop = findOnwardStop(service, request.stop);
  if (!stop) throw new ApiError('unknown_station', `The service has no onward call at ${request.stop.stationId}.`);

  const state = getFollowState(service, stop, null, clock.now());
  const follow = { ...key, ...request, state, alertHistory: request.alertHistory ?? createAlertHistory(state) };
  if (!(await repository.upsertFollow(follow, clock.now()))) {
    throw new ApiError('too_many_follows', `An install can follow at most ${MAX_FOLLOWS_PER_INSTALL} trains at once.`);
  }
}

export function registerFollowRoutes(api: Api, parts: FollowParts): void {
  api.put(PATH, { schema: putSchema }, async (request) => {
    const key = getFollowKey(request);
    // A repeated request must succeed even if the rail feed has failed since the first.
    if (!(await updateTokens(parts, key, request.body.tokens))) await createFollow(parts, key, request.body);
    return { followId: key.id };
  });

  api.patch(PATH, { schema: patchSchema }, async (request) => {
    const key = getFollowKey(request);
    if (!(await updateTokens(parts, key, request.body.tokens))) {
      throw new ApiError('unknown_follow', 'The follow does not exist. It has ended, or its token was dead.');
    }
    return { followId: key.id };
  });

  api.delete(PATH, { schema: deleteSchema }, async (request) => {
    const key = getFollowKey(request);
    await parts.repository.deleteFollow(key);
    return { followId: key.id };
  });
}
