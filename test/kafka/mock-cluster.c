// Runs librdkafka's mock broker on loopback and prints its address. It then reads single letters until its input ends:
// "d" takes the broker down and "u" brings it up.
// Arguments: the topic and, optionally, the key of an API whose first request fails with GROUP_AUTHORIZATION_FAILED.
#include <librdkafka/rdkafka.h>
#include <librdkafka/rdkafka_mock.h>
#include <stdio.h>
#include <stdlib.h>

enum { FETCH = 1, LIST_OFFSETS = 2, JOIN_GROUP = 11, SYNC_GROUP = 14 };
enum { BROKER = 1, PARTITIONS = 2 };

int main(int argc, char **argv) {
  char problem[256];
  rd_kafka_conf_t *conf = rd_kafka_conf_new();
  rd_kafka_conf_set(conf, "log_level", "0", problem, sizeof problem);
  rd_kafka_t *client = rd_kafka_new(RD_KAFKA_PRODUCER, conf, problem, sizeof problem);
  rd_kafka_mock_cluster_t *cluster = rd_kafka_mock_cluster_new(client, 1);

  // The mock offers later versions of these than it can speak.
  rd_kafka_mock_set_apiversion(cluster, FETCH, 0, 11);
  rd_kafka_mock_set_apiversion(cluster, LIST_OFFSETS, 0, 3);
  rd_kafka_mock_set_apiversion(cluster, JOIN_GROUP, 0, 5);
  rd_kafka_mock_set_apiversion(cluster, SYNC_GROUP, 0, 3);
  rd_kafka_mock_topic_create(cluster, argv[1], PARTITIONS, 1);
  if (argc > 2) {
    rd_kafka_mock_push_request_errors(cluster, atoi(argv[2]), 1, RD_KAFKA_RESP_ERR_GROUP_AUTHORIZATION_FAILED);
  }
  puts(rd_kafka_mock_cluster_bootstraps(cluster));
  fflush(stdout);

  for (int letter; (letter = getchar()) != EOF;) {
    if (letter == 'd') rd_kafka_mock_broker_set_down(cluster, BROKER);
    if (letter == 'u') rd_kafka_mock_broker_set_up(cluster, BROKER);
  }
}
