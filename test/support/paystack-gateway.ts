import { createPaystackPaymentGateway } from '@campus-ride/server/adapters/paystack-payment-gateway';
import { onTestFinished } from 'vitest';
import { startScriptedPaystackServer, PAYSTACK_SECRET_KEY } from './paystack-server.ts';

/** The real adapter, on a local server that sends `responses` in order. */
export async function createScriptedGateway(
  responses: Parameters<typeof startScriptedPaystackServer>[0],
  timeoutMs?: number,
) {
  const server = await startScriptedPaystackServer(responses);
  onTestFinished(server.close);
  const clock = { timeMs: 0, now: () => new Date(clock.timeMs) };
  const gateway = createPaystackPaymentGateway({
    baseUrl: server.url,
    secretKey: PAYSTACK_SECRET_KEY,
    clock,
    timeoutMs,
  });
  return { gateway, clock, requests: server.requests };
}

export function buildPaystackResponse(data: unknown) {
  return { body: { status: true, data } };
}
