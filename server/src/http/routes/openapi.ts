import type { Api } from '../api.ts';
import { PreparedAnswer } from '../prepared-answer.ts';

export function openApiRoute(api: Api): void {
  let document: PreparedAnswer | undefined;
  api.get('/openapi.json', { schema: { hide: true } }, (_request, reply) => {
    document ??= new PreparedAnswer(JSON.stringify(api.swagger()), { 'cache-control': 'no-cache' });
    document.send(reply);
  });
}
