import { healthAnswer } from '@train-times/core/api/health';
import type { LiveData } from '../../live-data/live-data.ts';
import type { Api } from '../api.ts';

const schema = { summary: "Whether the server is serving, and each feed's state", response: { 200: healthAnswer } };

export function healthRoute(api: Api, getFeedHealth: LiveData['getFeedHealth']): void {
  // A load balancer must not take a busy server for a dead one.
  api.get('/health', { schema, config: { rateLimit: false } }, async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
    return { status: 'ok' as const, feeds: await getFeedHealth() };
  });
}
