import * as z from 'zod';
import type { PushPortSettings } from './feeds/push-port/marketplace.ts';

const MARKETPLACE = 'https://api1.raildata.org.uk';

/** Each feed is set by `<NAME>_KEY` and `<NAME>_URL`. These are the providers' own addresses. */
const FEED_URLS = {
  RAIL_DEPARTURES: `${MARKETPLACE}/1010-live-departure-board-dep1_2`,
  RAIL_SERVICE: `${MARKETPLACE}/1010-service-details1_2`,
  RAIL_SOAP: 'https://lite.realtime.nationalrail.co.uk/OpenLDBWS/ldb12.asmx',
  RAIL_INCIDENTS: `${MARKETPLACE}/1010-knowlegebase-incidents-xml-feed1_0/incidents.xml`,
  RAIL_STATUS: `${MARKETPLACE}/1010-knowlegebase-national-service-indicator-xml-feed2_0/4.0/serviceindicators.xml`,
  RAIL_SNAPSHOT: `${MARKETPLACE}/1010-darwin-real-time-train-information-snapshots1_0/download/snapshot`,
  TFL: 'https://api.tfl.gov.uk',
};

const PUSH_PORT_URL = 'kafkas://pkc-z3p1v0.europe-west2.gcp.confluent.cloud:9092';
const PUSH_PORT_TOPIC = 'prod-1010-Darwin-Train-Information-Push-Port-IIII2_0-XML';

export type FeedName = keyof typeof FEED_URLS;
export const FEED_NAMES = Object.keys(FEED_URLS) as FeedName[];

export interface FeedSettings {
  readonly key: string;
  readonly url: string;
}

export type Settings = ReturnType<typeof readSettings>;

/** Its message is one line that names the setting. It never holds the value, which may be a secret. */
export class BadSetting extends Error {}

const wholeNumber = (least: number, most = 1e12) =>
  z.coerce.number(`must be a whole number from ${least} to ${most}`).int().min(least).max(most);

const feedKey = z.string('must be printable ASCII with no spaces').regex(/^[!-~]+$/);
const feedUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const brokerUrl = z
  .string()
  .transform((address) => (address.includes('://') ? address : `kafkas://${address}`))
  .refine((url) => /^kafkas?:\/\/[\w.-]+:\d+$/.test(url), 'must be a broker, such as kafkas://host:9092');
const databaseUrl = z
  .string("must be PostgreSQL's address, such as postgres://user@host/train_times")
  .regex(/^postgres(ql)?:\/\//);
const logLevel = z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent');
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);
const proxies = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .refine(
    (list) => proxy.array().safeParse(list).success,
    'must list IP addresses or CIDR ranges, with commas between',
  );

export function readSettings(env: Readonly<Record<string, string | undefined>>) {
  function read<T>(name: string, schema: z.ZodType<T>): T {
    const result = schema.safeParse(env[name]?.trim() || undefined);
    if (!result.success) throw new BadSetting(`${name} ${result.error.issues[0]!.message}.`);
    return result.data;
  }

  function readFeed(name: FeedName): FeedSettings | null {
    const key = read(`${name}_KEY`, feedKey.optional());
    const url = read(`${name}_URL`, feedUrl.default(FEED_URLS[name]));
    return key ? { key, url } : null;
  }

  function readPushPort(): PushPortSettings | null {
    const key = read('PUSH_PORT_KEY', feedKey.optional());
    if (!key) return null;
    const needed = z.string('must be set, since PUSH_PORT_KEY is');
    return {
      key,
      secret: read('PUSH_PORT_SECRET', needed),
      group: read('PUSH_PORT_GROUP', needed),
      timetableFolder: read('TIMETABLE_FOLDER', needed),
      url: read('PUSH_PORT_URL', brokerUrl.default(PUSH_PORT_URL)),
      topic: read('PUSH_PORT_TOPIC', z.string().default(PUSH_PORT_TOPIC)),
    };
  }

  const feeds = Object.fromEntries(FEED_NAMES.map((name) => [name, readFeed(name)]));
  return {
    port: read('PORT', wholeNumber(0, 65_535).default(3000)),
    host: read('HOST', z.string().default('127.0.0.1')),
    databaseUrl: read('DATABASE_URL', databaseUrl),
    logLevel: read('LOG_LEVEL', logLevel.default('info')),
    rateLimitPerMinute: read('RATE_LIMIT_PER_MINUTE', wholeNumber(1).default(6000)),
    trustedProxies: read('TRUSTED_PROXIES', proxies.optional()),
    railCallsPerMonth: read('RAIL_CALLS_PER_MONTH', wholeNumber(1).default(5_000_000)),
    /** Null for a feed that is off. */
    feeds: feeds as Record<FeedName, FeedSettings | null>,
    pushPort: readPushPort(),
  };
}
