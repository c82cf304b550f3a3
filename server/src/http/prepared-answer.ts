import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import type { IncomingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants, gunzip, gzip } from 'node:zlib';
import { fingerprint } from '../fingerprint.ts';
import { CORS_HEADERS } from './common-headers.ts';

// Higher qualities save a few percent more, and take many times as long.
const BROTLI_QUALITY = 5;

const brotliCompressAsync = promisify(brotliCompress);

const passThrough = (bytes: Buffer) => Promise.resolve(bytes);

/** Compression runs in the thread pool. */
const CODECS = {
  br: {
    encode: (bytes: Buffer) =>
      brotliCompressAsync(bytes, {
        params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY, [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length },
      }),
    decode: promisify(brotliDecompress),
  },
  gzip: { encode: promisify(gzip), decode: promisify(gunzip) },
  identity: { encode: passThrough, decode: passThrough },
};
type Encoding = keyof typeof CODECS;
const COMPRESSIONS: Encoding[] = ['br', 'gzip'];

/** Node sends a Latin-1 string in the same write as the headers, which beats a Buffer until the copy is large. */
const MAX_STRING_BODY_BYTES = 14 * 1024;

interface Variant {
  readonly status: number;
  /** Names and values alternate, as `writeHead` takes them. */
  readonly rawHeaders: readonly string[];
  readonly body: string | Buffer;
}

function writeVariant({ raw, server }: FastifyReply, { status, rawHeaders, body }: Variant): void {
  raw.writeHead(status, [...rawHeaders, 'date', server.getHttpDate()]).end(body, 'latin1');
}

/** JSON that is serialised once and compressed once an encoding, however often it is sent. */
export class PreparedAnswer {
  private readonly tag: string;
  private readonly rawHeaders: readonly string[];
  private readonly variants: Partial<Record<Encoding, Variant | Promise<Variant>>> = {};
  private readJson: () => Promise<Buffer>;

  constructor(json: string, headers: Readonly<Record<string, string>>, entityTag = fingerprint(json)) {
    this.readJson = () => Promise.resolve(Buffer.from(json));
    this.tag = `"${entityTag}"`;
    const allHeaders = { ...CORS_HEADERS, ...headers, etag: `W/${this.tag}`, vary: 'Accept-Encoding' };
    this.rawHeaders = Object.entries(allHeaders).flat();
  }

  /** Writes to the raw response, since nothing is left for Fastify to serialise. */
  send(reply: FastifyReply): void {
    const variant = this.selectVariant(reply.request.headers);
    reply.hijack();
    if (variant instanceof Promise) {
      variant
        .then((built) => writeVariant(reply, built))
        .catch((error: unknown) => {
          reply.log.error({ err: error }, 'Failed to compress or write a response');
          reply.raw.destroy();
        });
    } else {
      writeVariant(reply, variant);
    }
  }

  private selectVariant(requestHeaders: IncomingHttpHeaders): Variant | Promise<Variant> {
    if (requestHeaders['if-none-match']?.includes(this.tag)) {
      return { status: 304, rawHeaders: this.rawHeaders, body: '' };
    }
    const encoding = negotiate(requestHeaders['accept-encoding'] ?? '', COMPRESSIONS) ?? 'identity';
    return (this.variants[encoding] ??= this.buildVariant(encoding).then((built) => (this.variants[encoding] = built)));
  }

  private async buildVariant(encoding: Encoding): Promise<Variant> {
    const { encode, decode } = CODECS[encoding];
    const bytes = await encode(await this.readJson());
    const body = bytes.length <= MAX_STRING_BODY_BYTES ? bytes.toString('latin1') : bytes;
    // Releases the JSON, which is several times the size of `body`.
    this.readJson = () => decode(typeof body === 'string' ? Buffer.from(body, 'latin1') : body);

    const contentHeaders = {
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(bytes.length),
    };
    return { status: 200, rawHeaders: [...this.rawHeaders, ...Object.entries(contentHeaders).flat()], body };
  }
}
