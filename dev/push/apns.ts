import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders, type ServerHttp2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import * as z from 'zod';
import { APP_ID } from '../store/catalogue.ts';
import { exportPem, generateEcKeyPair, verifyJwt } from '../store/jwt.ts';
import type { WriteCredential } from '../store/store-stand-in.ts';
import { MAX_PAYLOAD_BYTES, PushInbox, type PushStandIn } from './push-inbox.ts';

const HOST = '127.0.0.1';
const TEAM_ID = 'STANDIN001';
const IP_ADDRESS_NAME_TYPE = 7;
const MAX_COLLAPSE_ID_BYTES = 64;
const TOPICS: Record<string, string> = { alert: APP_ID, liveactivity: `${APP_ID}.push-type.liveactivity` };

const liveActivityPayload = z.object({
  aps: z.object({
    timestamp: z.int(),
    event: z.enum(['update', 'end']),
    'content-state': z.strictObject({ name: z.string(), props: z.string() }),
  }),
});

/** Returns the status and reason with which APNs rejects a malformed request, or null if it is well formed. */
function validateRequest(headers: IncomingHttpHeaders, body: string): [number, string] | null {
  const pushType = String(headers['apns-push-type']);
  if (!(pushType in TOPICS)) return [400, 'InvalidPushType'];
  if (headers['apns-topic'] !== TOPICS[pushType]) return [400, 'DeviceTokenNotForTopic'];
  if (!['5', '10'].includes(String(headers['apns-priority']))) return [400, 'BadPriority'];
  if (String(headers['apns-collapse-id']).length > MAX_COLLAPSE_ID_BYTES) return [400, 'BadCollapseId'];
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return [413, 'PayloadTooLarge'];
  // APNs would accept this payload and the phone would ignore it. Rejecting it makes the mistake visible.
  if (pushType === 'liveactivity' && !liveActivityPayload.safeParse(JSON.parse(body)).success)
    return [400, 'BadPayload'];
  return null;
}

/** The APNs provider API on loopback: HTTP/2 over TLS, with token-based authentication. */
export async function startApns(writeCredential: WriteCredential): Promise<PushStandIn> {
  const inbox = new PushInbox();
  const providerKey = generateEcKeyPair();
  const certificate = await generate([{ name: 'commonName', value: HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }] }],
  });

  function getRejection(token: string, headers: IncomingHttpHeaders, body: string): [number, string] | null {
    const claims = verifyJwt(headers.authorization?.replace(/^bearer /, '') ?? '', providerKey.publicKey);
    if (claims?.iss !== TEAM_ID) return [403, 'InvalidProviderToken'];
    if (inbox.fault === 'refuse') return [503, 'ServiceUnavailable'];
    if (inbox.deadTokens.has(token)) return [410, 'Unregistered'];
    return validateRequest(headers, body);
  }

  const failedSessions = new Set<unknown>();
  const server = createSecureServer({ key: certificate.private, cert: certificate.cert }, (request, response) => {
    const { url, headers, stream } = request;
    if (inbox.fault === 'drop') failedSessions.add(stream.session);
    if (failedSessions.has(stream.session)) return;
    const token = url.replace('/3/device/', '');
    const respond = (body: string) => {
      const rejection = getRejection(token, headers, body);
      if (rejection) {
        response.writeHead(rejection[0]).end(JSON.stringify({ reason: rejection[1] }));
        return;
      }
      inbox.pushes.push({ token, headers, payload: JSON.parse(body) });
      if (inbox.fault !== 'hang') response.writeHead(200).end();
    };
    text(request).then(respond, () => response.destroy());
  });
  const sessions: ServerHttp2Session[] = [];
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, HOST), 'listening');

  return {
    inbox,
    env: {
      APNS_URL: `https://${HOST}:${(server.address() as AddressInfo).port}`,
      APNS_CA_FILE: writeCredential('apns-ca.pem', certificate.cert),
      APNS_KEY_FILE: writeCredential('apns.p8', exportPem(providerKey.privateKey)),
      APNS_KEY_ID: 'STANDINKEY',
      APNS_TEAM_ID: TEAM_ID,
      APNS_BUNDLE_ID: APP_ID,
    },
    async close() {
      sessions.forEach((session) => session.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
