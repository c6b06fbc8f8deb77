import { createHmac } from 'node:crypto';
import { fastify } from 'fastify';

export const PAYSTACK_SECRET_KEY = 'sk_test_local';

interface ScriptedResponse {
  statusCode?: number;
  headers?: Record<string, string>;
  body: object | string;
}

export function signPaystackWebhook(rawBody: string) {
  return { 'x-paystack-signature': createHmac('sha512', PAYSTACK_SECRET_KEY).update(rawBody).digest('hex') };
}

/** Sends `responses` in order. It never responds once they are used up, which the client sees as a timeout. */
export async function startScriptedPaystackServer(responses: ScriptedResponse[]) {
  const requests: { method: string; url: string; authorization: string | undefined; body: unknown }[] = [];
  const server = fastify({ forceCloseConnections: true });

  server.all('*', ({ method, url, headers, body }, reply) => {
    const response = responses[requests.length];
    requests.push({ method, url, authorization: headers.authorization, body });
    if (response)
      reply
        .status(response.statusCode ?? 200)
        .headers(response.headers ?? {})
        .send(response.body);
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, requests, close: () => server.close() };
}
