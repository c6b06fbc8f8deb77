import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createKannelSmsSender } from './kannel-sms-sender.ts';

const MESSAGE = { id: '00000000-0000-4000-8000-000000000001', to: '+233241234567', text: 'Hello' };

/** Records the query of the last request. test/services runs the same adapter against real Kannel. */
async function startGateway(statusCode = 202) {
  let query = new URLSearchParams();
  const server = fastify({ forceCloseConnections: true });
  server.get('/cgi-bin/sendsms', (request, reply) => {
    query = new URL(request.url, 'http://localhost').searchParams;
    return reply.status(statusCode).send();
  });
  onTestFinished(() => server.close());
  const gatewayUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  const sender = createKannelSmsSender({
    sendSmsUrl: `${gatewayUrl}/cgi-bin/sendsms`,
    username: 'rides',
    password: 'send-secret',
    senderId: 'CampusRide',
    reportOrigin: 'https://rides.example',
    reportSecret: 'report-secret',
  });
  const getReportQuery = (type: string) =>
    Object.fromEntries(new URL(String(query.get('dlr-url')).replace('%d', type)).searchParams);
  return { sender, getQuery: () => query, getReportQuery };
}

test('keeps query syntax inside the text parameter', async () => {
  const { sender, getQuery } = await startGateway();

  await sender.send({ ...MESSAGE, text: 'Ama&to=+233200000000 100%' });

  expect(Object.fromEntries(getQuery())).toMatchObject({ to: '+233241234567', text: 'Ama&to=+233200000000 100%' });
});

test('gives an urgent message the highest priority', async () => {
  const { sender, getQuery } = await startGateway();

  await sender.send({ ...MESSAGE, isUrgent: true });

  expect(getQuery().get('priority')).toBe('3');
});

test.each([
  [{}, '30'],
  [{ isUrgent: true }, '1440'],
  [{ validityMinutes: 10 }, '10'],
])('gives a message with %o a validity of %s minutes', async (options, expected) => {
  const { sender, getQuery } = await startGateway();

  await sender.send({ ...MESSAGE, ...options });

  expect(getQuery().get('validity')).toBe(expected);
});

test('rejects when the gateway does not respond with 202', async () => {
  const { sender } = await startGateway(503);

  await expect(sender.send(MESSAGE)).rejects.toThrow('with status 503');
});

test.each([
  ['1', 'delivered'],
  ['2', 'failed'],
  ['4', 'sent'],
  ['8', 'sent'],
  ['16', 'failed'],
])('parses report type %s as %s', async (type, status) => {
  const { sender, getReportQuery } = await startGateway();
  await sender.send(MESSAGE);

  expect(sender.parseDeliveryReport({ query: getReportQuery(type) })).toEqual({ messageId: MESSAGE.id, status });
});

test.each([
  ['the signature of another message', { id: '00000000-0000-4000-8000-000000000002' }],
  ['a truncated signature', { signature: 'ab' }],
  ['no signature', { signature: undefined }],
])('does not authenticate a report with %s', async (_description, changes) => {
  const { sender, getReportQuery } = await startGateway();
  await sender.send(MESSAGE);

  expect(sender.parseDeliveryReport({ query: { ...getReportQuery('1'), ...changes } })).toBeNull();
});
