import * as z from 'zod';
import type { PushPortSettings } from './feeds/push-port/marketplace.ts';
import { readFollowSettings } from './follows/settings.ts';
import { createIntegerSchema, createSettingReader, httpUrlSchema, type Environment } from './setting-reader.ts';
import { readSubscriptionSettings } from './subscriptions/settings.ts';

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

const feedKey = z.string('must be printable ASCII with no spaces').regex(/^[!-~]+$/);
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

export function readSettings(env: Environment) {
  const readSetting = createSettingReader(env);

  function readFeed(name: FeedName): FeedSettings | null {
    const key = readSetting(`${name}_KEY`, feedKey.optional());
    const url = readSetting(`${name}_URL`, httpUrlSchema.default(FEED_URLS[name]));
    return key ? { key, url } : null;
  }

  function readPushPort(): PushPortSettings | null {
    const key = readSetting('PUSH_PORT_KEY', feedKey.optional());
    if (!key) return null;
    const requiredString = z.string('must be set, since PUSH_PORT_KEY is');
    return {
      key,
      secret: readSetting('PUSH_PORT_SECRET', requiredString),
      group: readSetting('PUSH_PORT_GROUP', requiredString),
      timetableDirectory: readSetting('TIMETABLE_DIRECTORY', requiredString),
      url: readSetting('PUSH_PORT_URL', brokerUrl.default(PUSH_PORT_URL)),
      topic: readSetting('PUSH_PORT_TOPIC', z.string().default(PUSH_PORT_TOPIC)),
    };
  }

  const feeds = Object.fromEntries(FEED_NAMES.map((name) => [name, readFeed(name)]));
  return {
    port: readSetting('PORT', createIntegerSchema(0, 65_535).default(3000)),
    host: readSetting('HOST', z.string().default('127.0.0.1')),
    databaseUrl: readSetting('DATABASE_URL', databaseUrl),
    logLevel: readSetting('LOG_LEVEL', logLevel.default('info')),
    rateLimitPerMinute: readSetting('RATE_LIMIT_PER_MINUTE', createIntegerSchema(1).default(6000)),
    trustedProxies: readSetting('TRUSTED_PROXIES', proxies.optional()),
    railCallsPerMonth: readSetting('RAIL_CALLS_PER_MONTH', createIntegerSchema(1).default(5_000_000)),
    /** Null for a feed that is off. */
    feeds: feeds as Record<FeedName, FeedSettings | null>,
    pushPort: readPushPort(),
    scheduleDirectory: readSetting('SCHEDULE_DIRECTORY', z.string().optional()),
    subscriptions: readSubscriptionSettings(readSetting),
    follows: readFollowSettings(readSetting),
  };
}
