import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * A feed on loopback that records its requests. `answer({ url, headers, body })` gives a body, or
 * `{ status, headers, body }`, or a promise of either; a test may replace it at any time.
 */
export async function startLoopbackFeed(answer) {
  const server = createServer(async (incoming, response) => {
    const request = { url: new URL(incoming.url, feed.url), headers: incoming.headers, body: await text(incoming) };
    feed.requests.push(request);
    const result = await feed.answer(request);
    const isBody = typeof result === 'string' || Buffer.isBuffer(result);
    const { status = 200, headers = {}, body = '' } = isBody ? { body: result } : result;
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const feed = {
    url: `http://127.0.0.1:${server.address().port}`,
    answer,
    requests: [],
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return feed;
}
