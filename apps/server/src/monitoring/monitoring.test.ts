import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { createTestDriver, reportTestPosition } from '@campus-ride/test-support/drivers';
import { createTestTopUp } from '@campus-ride/test-support/payments';
import { fetchPageHtml } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { signInThroughApi } from '@campus-ride/test-support/sign-in';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, onTestFinished, vi } from 'vitest';
import { buildApp } from '../app.ts';
import { createLogger } from '../create-logger.ts';
import { connectDatabase } from '../database/connect-database.ts';

async function createLoggingApp(appFactory) {
  const entries = [];
  const app = await appFactory.createApp({
    logger: createLogger('info', { write: (line) => entries.push(JSON.parse(line)) }),
  });
  onTestFinished(app.close);
  return { app, entries };
}

async function buildAppWithoutDatabase(app) {
  // The health routes set their own log level, so the output is discarded instead.
  const logger = createLogger('silent', { write: () => undefined });
  const fastify = await buildApp({
    ...app.context,
    logger,
    database: connectDatabase('postgres://127.0.0.1:1/rides', 1, logger),
  });
  onTestFinished(() => fastify.close());
  return fastify;
}

function fetchMetrics(app) {
  return app.fastify.inject({ url: '/metrics', headers: { authorization: 'Bearer test-metrics-token' } });
}

test('/ready succeeds while the database is reachable', async ({ app }) => {
  expect((await app.fastify.inject('/ready')).statusCode).toBe(200);
});

test.for([
  ['/health', 200],
  ['/ready', 503],
])('%s responds %i while the database is unreachable', async ([path, expected], { app }) => {
  const fastify = await buildAppWithoutDatabase(app);

  expect((await fastify.inject(path)).statusCode).toBe(expected);
});

test('/metrics counts requests by route', async ({ appFactory }) => {
  // The server of the `app` fixture has counted the requests of earlier tests.
  const app = await appFactory.createApp();
  onTestFinished(app.close);
  const rider = await createTestRider(app);
  await rider.api.request(getProfileEndpoint, {});

  const response = await fetchMetrics(app);

  expect(response.body).toContain(
    'http_request_duration_seconds_count{method="GET",route="/api/profile",status="200"} 1',
  );
});

test('/metrics succeeds while the job counts cannot be read', async ({ app }) => {
  using getQueues = vi.spyOn(app.context.jobQueue, 'getQueues');
  getQueues.mockRejectedValueOnce(new Error('connection refused'));

  const response = await fetchMetrics(app);

  expect(response.statusCode).toBe(200);
});

test('log entries carry the request id that the response reports', async ({ appFactory }) => {
  const { app, entries } = await createLoggingApp(appFactory);

  const response = await app.fastify.inject('/api/profile');

  expect(entries).toContainEqual(expect.objectContaining({ reqId: response.headers['x-request-id'] }));
});

test('requests with personal data log only their route', async ({ appFactory }) => {
  const { app, entries } = await createLoggingApp(appFactory);
  const driver = await createTestDriver(app);

  await signInThroughApi(app, driver);
  await reportTestPosition(app, driver);

  const loggedKeys = new Set(entries.flatMap(({ req, res, ...entry }) => Object.keys({ ...entry, ...req, ...res })));
  expect(loggedKeys).toEqual(
    new Set(['level', 'time', 'pid', 'hostname', 'msg', 'reqId', 'method', 'route', 'statusCode', 'responseTime']),
  );
});

test("a page's secret address is not logged", async ({ appFactory }) => {
  const { app, entries } = await createLoggingApp(appFactory);
  const { pageUrl } = await createTestTopUp(await createTestRider(app), 2000);

  await fetchPageHtml(pageUrl);

  expect(JSON.stringify(entries)).not.toContain(new URL(pageUrl).pathname);
});

test('a database error is logged without the values in its detail', async ({ appFactory }) => {
  const { app, entries } = await createLoggingApp(appFactory);
  const { phone } = await createTestRider(app);

  await createTestRider(app, { phone }).catch((error) => app.context.logger.error({ err: error }, 'insert failed'));

  expect(entries.at(-1).err).toEqual({
    type: 'error',
    message: expect.not.stringContaining(phone),
    stack: expect.not.stringContaining(phone),
  });
});
