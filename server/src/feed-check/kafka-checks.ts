import { fetchGroupCoordinator, fetchPartitionCount, type KafkaSettings } from '../feeds/push-port/kafka.ts';

/** The Kafka client wraps the useful error in `cause` and `AggregateError` layers. */
function getRootCause(error: Error): Error {
  const cause: unknown = error instanceof AggregateError ? error.errors.at(-1) : error.cause;
  return cause instanceof Error ? getRootCause(cause) : error;
}

function addAdvice(error: unknown, advice: string): Error {
  const [reason] = getRootCause(error as Error).message.split('\n');
  return new Error(`${reason!.replace(/\.$/, '')}: ${advice}`, { cause: error });
}

export async function checkTopic(settings: KafkaSettings): Promise<string> {
  try {
    return `the topic has ${await fetchPartitionCount(settings)} partitions`;
  } catch (error) {
    throw addAdvice(error, 'check PUSH_PORT_URL, _KEY, _SECRET and _TOPIC');
  }
}

export async function checkGroup(settings: KafkaSettings): Promise<string> {
  try {
    return `broker ${await fetchGroupCoordinator(settings)} coordinates the group`;
  } catch (error) {
    throw addAdvice(error, 'if PUSH_PORT is ok, check PUSH_PORT_GROUP');
  }
}
