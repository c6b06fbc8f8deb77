import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const LOST_RESPONSE_INTERVAL = 3;
const FAILURE_INTERVAL = 5;

const transferSchema = z.object({ reference: z.string(), amount: z.int() });

/**
 * Adds Paystack's transfer interface to `server`. The response to every third transfer is lost, and every fifth
 * transfer fails. Returns the pesewas that have been paid, by reference.
 */
export function addTransferRoutes(server: FastifyInstance) {
  const statusByReference = new Map<string, 'success' | 'failed'>();
  const paidPesewasByReference = new Map<string, number>();

  server.post('/transferrecipient', () => ({ status: true, data: { recipient_code: 'RCP_simulated' } }));

  server.post('/transfer', ({ body, socket }, reply) => {
    const { reference, amount } = transferSchema.parse(body);
    if (statusByReference.has(reference))
      return reply.status(400).send({ status: false, message: 'Duplicate reference' });

    const transferNumber = statusByReference.size + 1;
    const isPaid = transferNumber % FAILURE_INTERVAL !== 0;
    statusByReference.set(reference, isPaid ? 'success' : 'failed');
    if (isPaid) paidPesewasByReference.set(reference, amount);
    if (transferNumber % LOST_RESPONSE_INTERVAL === 0) socket.destroy();
    return reply.send({ status: true, data: { status: 'pending' } });
  });

  server.get<{ Params: { reference: string } }>('/transfer/verify/:reference', ({ params }, reply) => {
    const status = statusByReference.get(params.reference);
    if (!status) return reply.status(404).send({ status: false, message: 'Transfer not found' });
    return reply.send({ status: true, data: { status, fee_charged: 100 } });
  });

  return paidPesewasByReference;
}
