import type { FastifyInstance } from 'fastify';

export type Fault = 'hang' | 'refuse' | 'throttle' | 'truncate' | 'nonsense';

/** Makes a feed's routes misbehave for as long as `currentFault` names a fault. */
export function injectFaults(routes: FastifyInstance, currentFault: () => Fault | undefined): void {
  routes.addHook('onRequest', (_request, reply, carryOn) => {
    const fault = currentFault();
    if (fault === 'hang') reply.hijack();
    else if (fault === 'refuse')
      reply.code(403).type('text/html').send('<html><body><h1>403 Forbidden</h1></body></html>');
    else if (fault === 'throttle') reply.code(429).send({ fault: { faultstring: 'Rate limit quota violation' } });
    else if (fault === 'nonsense') reply.type('text/html').send('<html><body><p>Back soon</body></html>');
    else carryOn();
  });
  routes.addHook('onSend', (_request, _reply, body: string | Buffer, send) => {
    send(null, currentFault() === 'truncate' ? Buffer.from(body).subarray(0, body.length / 2) : body);
  });
}
