import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyReply } from 'fastify';
import * as z from 'zod';
import { exportPem, generateRsaKeyPair, verifyJwt } from '../store/jwt.ts';
import type { WriteCredential } from '../store/store-stand-in.ts';
import { MAX_PAYLOAD_BYTES, PushInbox, type PushStandIn } from './push-inbox.ts';

const PROJECT_ID = 'train-times-stand-in';
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

/** The fields of the v1 `Message` that the server may use. FCM rejects unknown fields and data that is not strings. */
const sendRequest = z.strictObject({
  message: z.strictObject({
    token: z.string(),
    notification: z.strictObject({ title: z.string(), body: z.string() }).optional(),
    data: z.record(z.string(), z.string()).optional(),
    android: z.strictObject({
      priority: z.enum(['NORMAL', 'HIGH']),
      ttl: z.string().regex(/^\d+s$/),
      collapse_key: z.string().optional(),
      notification: z.strictObject({ channel_id: z.string(), tag: z.string(), default_sound: z.boolean() }).optional(),
    }),
  }),
});

function sendError(reply: FastifyReply, code: number, status: string, errorCode = status) {
  return reply.code(code).send({ error: { code, status, details: [{ '@type': FCM_ERROR_TYPE, errorCode }] } });
}

/** The FCM HTTP v1 API and Google's token exchange, on loopback. */
export async function startFcm(writeCredential: WriteCredential): Promise<PushStandIn> {
  const inbox = new PushInbox();
  const accountKey = generateRsaKeyPair();
  const accessToken = randomUUID();
  const server = Fastify({ forceCloseConnections: true });

  server.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  server.post<{ Body: string }>('/token', ({ body }, reply) => {
    const claims = verifyJwt(new URLSearchParams(body).get('assertion') ?? '', accountKey.publicKey);
    return claims?.scope === SCOPE
      ? { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 }
      : reply.code(400).send({ error: 'invalid_grant' });
  });

  server.post(`/v1/projects/${PROJECT_ID}/messages::send`, ({ headers, body }, reply) => {
    if (headers.authorization !== `Bearer ${accessToken}`) return sendError(reply, 401, 'UNAUTHENTICATED');
    if (inbox.fault === 'drop') return reply;
    if (inbox.fault === 'refuse') return sendError(reply, 503, 'UNAVAILABLE');
    const message = sendRequest.safeParse(body).data?.message;
    if (!message || Buffer.byteLength(JSON.stringify([message.data, message.notification])) > MAX_PAYLOAD_BYTES) {
      return sendError(reply, 400, 'INVALID_ARGUMENT');
    }
    if (inbox.deadTokens.has(message.token)) return sendError(reply, 404, 'NOT_FOUND', 'UNREGISTERED');

    inbox.pushes.push({ token: message.token, headers, payload: message });
    return inbox.fault === 'hang' ? reply : { name: `projects/${PROJECT_ID}/messages/${randomUUID()}` };
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  const account = {
    client_email: 'push@stand-in.example',
    private_key: exportPem(accountKey.privateKey),
    token_uri: `${url}/token`,
  };
  return {
    inbox,
    env: {
      FCM_URL: url,
      FCM_PROJECT_ID: PROJECT_ID,
      FCM_KEY_FILE: writeCredential('fcm.json', JSON.stringify(account)),
    },
    close: () => server.close(),
  };
}
