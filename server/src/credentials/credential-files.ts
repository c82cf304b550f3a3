import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { httpUrlSchema } from '../setting-reader.ts';

/** Accepts the path of a file that `parseContent` can parse, so that a bad credential is reported at start-up. */
function createFileSchema<T>(description: string, parseContent: (content: Buffer) => T) {
  const message = `must be the path of ${description}`;
  return z.string(message).transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(message);
      // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- Zod's documented way to fail a transform.
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: string | Buffer): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

const serviceAccountJson = z.object({ client_email: z.string(), private_key: z.string(), token_uri: httpUrlSchema });

function parseServiceAccount(content: Buffer) {
  const account = serviceAccountJson.parse(JSON.parse(content.toString()));
  return { email: account.client_email, privateKey: parsePrivateKey(account.private_key), tokenUrl: account.token_uri };
}

export type ServiceAccount = ReturnType<typeof parseServiceAccount>;

export const privateKeyFile = createFileSchema('a .p8 private key', parsePrivateKey);
export const certificateFile = createFileSchema('an X.509 certificate', (content) => new X509Certificate(content).raw);
export const serviceAccountFile = createFileSchema("a service account's JSON key", parseServiceAccount);
