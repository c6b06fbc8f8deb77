import { fastify } from 'fastify';
import { z } from 'zod';
import { addTransferRoutes } from './transfer-simulator.ts';

const chargeSchema = z.object({ reference: z.string(), amount: z.int() });

export type ProviderSimulator = Awaited<ReturnType<typeof startProviderSimulator>>;

/** Paystack's and Kannel's HTTP interfaces. Every charge succeeds. A service that is down resets its connections. */
export async function startProviderSimulator() {
  const server = fastify({ forceCloseConnections: true });
  const chargedPesewasByReference = new Map<string, number>();
  const sentSmsTexts: string[] = [];
  const downUntilMs = { payments: 0, sms: 0 };
  let chargeRequestCount = 0;

  server.addHook('onSend', (request, _reply, payload, done) => {
    if (Date.now() < downUntilMs[request.url.startsWith('/cgi-bin') ? 'sms' : 'payments']) request.socket.destroy();
    done(null, payload);
  });

  server.get<{ Querystring: { text: string } }>('/cgi-bin/sendsms', ({ query }, reply) => {
    if (Date.now() >= downUntilMs.sms) sentSmsTexts.push(query.text);
    return reply.status(202).send('0: Accepted for delivery');
  });

  server.post('/charge', ({ body }) => {
    const { reference, amount } = chargeSchema.parse(body);
    // During an outage, every second charge succeeds although its response is lost.
    chargeRequestCount += 1;
    if (Date.now() >= downUntilMs.payments || chargeRequestCount % 2 === 0)
      chargedPesewasByReference.set(reference, amount);
    return { status: true, data: { status: 'pay_offline' } };
  });

  server.get<{ Params: { reference: string } }>('/transaction/verify/:reference', ({ params }, reply) => {
    const amount = chargedPesewasByReference.get(params.reference);
    if (amount === undefined) return reply.status(400).send({ status: false, code: 'transaction_not_found' });
    return reply.send({ status: true, data: { status: 'success', amount, currency: 'GHS' } });
  });

  const transferredPesewasByReference = addTransferRoutes(server);

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    chargedPesewasByReference,
    transferredPesewasByReference,
    sentSmsTexts,
    downUntilMs,
    [Symbol.asyncDispose]: () => server.close(),
  };
}
