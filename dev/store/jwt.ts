import { generateKeyPairSync, sign, verify, type KeyObject } from 'node:crypto';

/** JWS encodes an ECDSA signature as r and s. RSA keys ignore the option. */
const DSA_ENCODING = 'ieee-p1363';

export const generateEcKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const generateRsaKeyPair = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

export function exportPem(key: KeyObject): string {
  return key.export({ type: key.type === 'private' ? 'pkcs8' : 'spki', format: 'pem' }).toString();
}

const encodeSegment = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

export function signJwt(claims: object, key: KeyObject, header: object = {}): string {
  const alg = key.asymmetricKeyType === 'ec' ? 'ES256' : 'RS256';
  const content = `${encodeSegment({ alg, ...header })}.${encodeSegment(claims)}`;
  const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: DSA_ENCODING });
  return `${content}.${signature.toString('base64url')}`;
}

/** Returns the claims of `token`, or null unless its signature matches `key`. */
export function verifyJwt(token: string, key: KeyObject): Record<string, unknown> | null {
  const [header = '', claims = '', signature = ''] = token.split('.');
  const content = Buffer.from(`${header}.${claims}`);
  if (!verify('sha256', content, { key, dsaEncoding: DSA_ENCODING }, Buffer.from(signature, 'base64url'))) return null;
  return JSON.parse(Buffer.from(claims, 'base64url').toString()) as Record<string, unknown>;
}
