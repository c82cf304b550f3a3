import { Consumer, stringDeserializers, type Message } from '@platformatic/kafka';
import { addAbortSignal } from 'node:stream';
import type { MessageBatch } from './feed.ts';

export interface KafkaSettings {
  /** `kafkas://host:port` is SASL over TLS. `kafka://host:port` is a plain connection, to which no secret is sent. */
  readonly url: string;
  readonly key: string;
  readonly secret: string;
  readonly group: string;
  readonly topic: string;
}

/** Kafka allows a record with no value. */
type KafkaRecord = Pick<Message, 'partition' | 'commit'> & { readonly value?: string };

export const MAX_BATCH = 1000;
/** How long the group waits for a server that has died before its successor is given the topic. */
const SESSION_TIMEOUT_MS = 10_000;

function toBatch(records: readonly KafkaRecord[]): MessageBatch {
  const lastByPartition = new Map(records.map((record) => [record.partition, record]));
  return {
    values: records.map(({ value }) => value ?? ''),
    async commit() {
      for (const record of lastByPartition.values()) await record.commit();
    },
  };
}

function createConsumer(settings: KafkaSettings) {
  const { protocol, host } = new URL(settings.url);
  return new Consumer({
    clientId: 'train-times',
    groupId: settings.group,
    bootstrapBrokers: [host],
    ...(protocol !== 'kafka:' && {
      tls: {},
      sasl: { mechanism: 'PLAIN', username: settings.key, password: settings.secret },
    }),
    deserializers: stringDeserializers,
    autocommit: false,
    sessionTimeout: SESSION_TIMEOUT_MS,
    rebalanceTimeout: 2 * SESSION_TIMEOUT_MS,
    maxWaitTime: 1000,
    highWaterMark: MAX_BATCH,
  });
}

/** Reads topic metadata only. Joining the consumer group would take partitions from the ingesting server. */
export async function fetchPartitionCount(settings: KafkaSettings): Promise<number> {
  const consumer = createConsumer(settings);
  try {
    const { topics } = await consumer.metadata({ topics: [settings.topic], autocreateTopics: false });
    return topics.get(settings.topic)!.partitionsCount;
  } finally {
    await consumer.close(true);
  }
}

/** Returns a broker id, without joining the group. Kafka refuses the request unless the key may describe the group. */
export async function fetchGroupCoordinator(settings: KafkaSettings): Promise<number> {
  const consumer = createConsumer(settings);
  try {
    return await consumer.findGroupCoordinator();
  } finally {
    await consumer.close(true);
  }
}

/** Reads the topic from the group's last commit, or from the oldest message kept. Any failure ends it. */
export async function* consumeKafka(settings: KafkaSettings, signal: AbortSignal): AsyncGenerator<MessageBatch> {
  const consumer = createConsumer(settings);
  try {
    const stream = await consumer.consume({ topics: [settings.topic], mode: 'committed', fallbackMode: 'earliest' });
    consumer.on('error', (error) => stream.destroy(error));
    for await (const first of addAbortSignal(signal, stream)) {
      // Whatever arrived while the last batch was being stored makes the next, so batches grow to match a backlog.
      const records: KafkaRecord[] = [first];
      while (records.length < MAX_BATCH && stream.readableLength > 0) records.push(stream.read() as KafkaRecord);
      yield toBatch(records);
    }
  } finally {
    await consumer.close(true);
  }
}
