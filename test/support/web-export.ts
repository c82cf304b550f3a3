import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Makes the production web export of an Expo project, and serves it on loopback. */
export async function serveWebExport(project, env = {}) {
  const root = await mkdtemp(join(tmpdir(), 'train-times-web-'));
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', root], {
    cwd: join(import.meta.dirname, '../..', project),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const server = Fastify({ forceCloseConnections: true })
    .register(fastifyStatic, { root })
    .setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close().then(() => rm(root, { recursive: true })) };
}
