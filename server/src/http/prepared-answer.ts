import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { hash } from 'node:crypto';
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

export const fingerprint = (text: string): string => hash('sha1', text, 'base64url').slice(0, 16);

/** JSON that is serialised once and compressed once an encoding, however often it is sent. */
export class PreparedAnswer {
  readonly bytes: Buffer;
  private readonly tag: string;
  private readonly headers: Readonly<Record<string, string>>;
  private readonly compressed: Partial<Record<Encoding, Buffer>> = {};

  /** Answers of the same `substance` share an ETag, so a caller who has one is not sent another. */
  constructor(json: string, headers: Readonly<Record<string, string>>, substance = json) {
    this.bytes = Buffer.from(json);
    this.tag = `"${fingerprint(substance)}"`;
    this.headers = { ...headers, etag: `W/${this.tag}`, vary: 'Accept-Encoding' };
  }

  send(reply: FastifyReply): void {
    const asked = reply.request.headers;
    void reply.headers(this.headers);
    if (asked['if-none-match']?.includes(this.tag)) {
      void reply.code(304).send();
      return;
    }
    const encoding = negotiate(asked['accept-encoding'] ?? '', ENCODINGS);
    if (encoding) void reply.header('content-encoding', encoding);
    void reply.type('application/json; charset=utf-8').send(encoding ? this.compress(encoding) : this.bytes);
  }

  private compress(encoding: Encoding): Buffer {
    // Copied, because zlib's result is a view of a far larger buffer that it would keep alive.
    return (this.compressed[encoding] ??= Buffer.from(COMPRESSORS[encoding](this.bytes)));
  }
}
