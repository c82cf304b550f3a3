import { departuresAnswer } from '@train-times/core/api/departures';
import { serviceDetail } from '@train-times/core/api/service';
import { SECOND_MS } from '@train-times/core/time/instant';
import { EventEmitter, once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { envelope, update } from '../../../dev/feeds/push-port/messages.ts';
import { startServer, stoppedClock } from '../server.ts';
import { DATE, REFERENCE, timetable } from './constructed.ts';

export const PATIENTLY = { timeout: 45_000 };

/** The real server for the length of one test, with a Push Port that says what the test tells it to. */
export async function startStreamServer({ now = `${DATE}T09:50Z`, timetabled = [], env = {} } = {}) {
  const clock = stoppedClock(now);
  const topic = new EventEmitter();
  const unread = [];
  const files = new Map([
    ['reference', REFERENCE],
    ['timetable', timetable(`${now.slice(0, 10).replaceAll('-', '')}000000`, timetabled)],
  ]);
  const darwin = { files, snapshot: null, nextNumber: 0 };
  const pushPort = {
    dailyFiles: async () => [...files].map(([name, xml]) => ({ name, read: () => [xml] })),
    snapshot: async () => darwin.snapshot,
    async *messages(signal) {
      for (;;) {
        while (unread.length > 0) yield unread.shift();
        await once(topic, 'sent', { signal });
      }
    },
  };
  const server = await startServer({ clock, env, pushPort });
  onTestFinished(server.close);

  const body = async (path) => (await server.get(path)).body;
  const stream = {
    ...server,
    clock,
    darwin,
    health: async () => (await body('/health')).feeds.PUSH_PORT,
    board: async (query) => departuresAnswer.parse(await body(`/departures?station=${query}`)),
    rows: async (query) => (await stream.board(query)).departures,
    service: async (id) => serviceDetail.parse(await body(`/service/${id}`)),
    /** The details of the first train on a board. */
    firstAt: async (query) => stream.service((await stream.rows(query))[0].serviceId),
    /** Settles once the values are committed. The clock then moves on, so that no cached answer hides them. */
    async sendValues(...values) {
      await new Promise((committed) => {
        unread.push({ values, commit: async () => committed() });
        topic.emit('sent');
      });
      clock.advance(SECOND_MS);
    },
    sendMessage: (message) => stream.sendValues(envelope(message, darwin.nextNumber++)),
    send: (...items) => stream.sendMessage(update(items, clock.now())),
    sendAt(time, ...items) {
      clock.set(`${DATE}T${time}Z`);
      return stream.send(...items);
    },
  };
  await stream.send();
  await expect.poll(stream.health, PATIENTLY).toMatchObject({ state: 'ok' });
  return stream;
}
