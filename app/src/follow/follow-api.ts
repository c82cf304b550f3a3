import { INSTALL_ID_HEADER } from '@train-times/core/api/entitlement';
import { followAnswer, type FollowRequest, type PushTokens } from '@train-times/core/api/follow';
import type { Api } from '../model/api';

/** The server's follow endpoints. Each method rejects with an `ApiFailure`. */
export function createFollowApi(api: Api, installId: string) {
  async function sendRequest(method: string, followId: string, body?: object): Promise<void> {
    await api.requestValid(`/follows/${encodeURIComponent(followId)}`, followAnswer, {
      method,
      headers: { [INSTALL_ID_HEADER]: installId, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
    });
  }

  return {
    putFollow: (followId: string, request: Omit<FollowRequest, 'tokens'>, tokens: PushTokens) =>
      sendRequest('PUT', followId, { ...request, tokens }),
    updateTokens: (followId: string, tokens: PushTokens) => sendRequest('PATCH', followId, { tokens }),
    deleteFollow: (followId: string) => sendRequest('DELETE', followId),
  };
}

export type FollowApi = ReturnType<typeof createFollowApi>;
