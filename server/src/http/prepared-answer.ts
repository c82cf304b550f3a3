import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { hash } from 'node:crypto';
import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

// Higher qualities save a few percent more, and take many times as long.
const BROTLI_QUALITY = 5;

const COMPRESSORS = {
  br: (bytes: Buffer) =>
    brotliCompressSync(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY, [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length },
    }),
  gzip: (bytes: Buffer) => gzipSync(bytes),
};
type Encoding = keyof typeof COMPRESSORS;
const ENCODINGS = Object.keys(COMPRESSORS) as Encoding[];

/** Node sends a Latin-1 string in the same write as the headers, which beats a Buffer until the copy is large. */
const MAX_STRING_BODY_BYTES = 14 * 1024;

interface Variant {
  readonly status: number;
  readonly headers: Readonly<Record<string, string>>;
  readonly body: string | Buffer;
}

export const fingerprint = (text: string): string => hash('sha1', text, 'base64url').slice(0, 16);

/** JSON that is serialised once and compressed once an encoding, however often it is sent. */
export class PreparedAnswer {
  readonly bytes: Buffer;
  private readonly tag: string;
  private readonly headers: Readonly<Record<string, string>>;
  private readonly variants: Partial<Record<Encoding | 'identity', Variant>> = {};

  /** Answers of the same `substance` share an ETag, so a caller who has one is not sent another. */
  constructor(json: string, headers: Readonly<Record<string, string>>, substance = json) {
    this.bytes = Buffer.from(json);
    this.tag = `"${fingerprint(substance)}"`;
    this.headers = { ...headers, etag: `W/${this.tag}`, vary: 'Accept-Encoding' };
  }

  /** Writes to the raw response, since nothing is left for Fastify to serialise. */
  send(reply: FastifyReply): void {
    const { status, headers, body } = this.selectVariant(reply.request.headers);
    const allHeaders = Object.assign(reply.getHeaders(), headers) as OutgoingHttpHeaders;
    reply.hijack().raw.writeHead(status, allHeaders).end(body, 'latin1');
  }

  private selectVariant(requestHeaders: IncomingHttpHeaders): Variant {
    if (requestHeaders['if-none-match']?.includes(this.tag)) return { status: 304, headers: this.headers, body: '' };
    const encoding = negotiate(requestHeaders['accept-encoding'] ?? '', ENCODINGS) ?? 'identity';
    return (this.variants[encoding] ??= this.buildVariant(encoding));
  }

  private buildVariant(encoding: Encoding | 'identity'): Variant {
    const bytes = encoding === 'identity' ? this.bytes : COMPRESSORS[encoding](this.bytes);
    const headers = {
      ...this.headers,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(bytes.length),
    };
    return { status: 200, headers, body: bytes.length <= MAX_STRING_BODY_BYTES ? bytes.toString('latin1') : bytes };
  }
}
