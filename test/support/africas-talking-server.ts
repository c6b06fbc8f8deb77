import { fastify } from 'fastify';

export const AFRICAS_TALKING_SETTINGS = {
  AFRICAS_TALKING_USERNAME: 'rides',
  AFRICAS_TALKING_API_KEY: 'atsk_test_key',
  AFRICAS_TALKING_REPORT_TOKEN: 'report-token-of-at-least-32-characters',
};

/** A local server for the documented send endpoint. `refusal` replaces the `SMSMessageData` of every response. */
export async function startAfricasTalkingServer(refusal?: object) {
  const messages: Record<string, string>[] = [];
  const server = fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  server.post('/version1/messaging', ({ headers, body }, reply) => {
    if (headers.apikey !== AFRICAS_TALKING_SETTINGS.AFRICAS_TALKING_API_KEY) return reply.status(401).send('invalid');
    if (headers.accept !== 'application/json') return reply.status(201).type('text/xml').send('<response/>');
    if (refusal) return reply.status(201).send({ SMSMessageData: refusal });

    messages.push(body);
    const recipient = { statusCode: 101, status: 'Success', number: body.to, messageId: `ATXid_${messages.length}` };
    return reply.status(201).send({ SMSMessageData: { Message: 'Sent to 1/1', Recipients: [recipient] } });
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, messages, [Symbol.asyncDispose]: () => server.close() };
}
