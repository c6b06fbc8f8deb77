import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';
import { closeCoreContext, openCoreContext } from '../../core-context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { createRouterProvider } from './router-provider.ts';

/** Counts the road networks that the provider reads, and fails the first `failureCount` of those reads. */
function createCountingProvider(app: TestApp, failureCount = 0) {
  let loadCount = 0;
  const database = app.context.routingDatabase.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult({ result }) {
      if (!result.rows.some((row) => 'network' in row)) return Promise.resolve(result);
      loadCount += 1;
      return loadCount > failureCount ? Promise.resolve(result) : Promise.reject(new Error('connection lost'));
    },
  });
  return { provider: createRouterProvider(database), getLoadCount: () => loadCount };
}

test('loads the roads once for 200 concurrent callers', async ({ app }) => {
  const { provider, getLoadCount } = createCountingProvider(app);

  await Promise.all(Array.from({ length: 200 }, () => provider.getRouter({ id: app.campusId, version: 1 }, null)));

  expect(getLoadCount()).toBe(1);
});

test('does not load the roads again for a version that is not committed', async ({ app }) => {
  const { provider, getLoadCount } = createCountingProvider(app);
  await provider.getRouter({ id: app.campusId, version: 1 }, null);

  await provider.getRouter({ id: app.campusId, version: 2 }, null);

  expect(getLoadCount()).toBe(1);
});

test('loads the roads again after a failed load', async ({ app }) => {
  const { provider } = createCountingProvider(app, 1);
  const campus = { id: app.campusId, version: 1 };
  await expect(provider.getRouter(campus, null)).rejects.toThrow('connection lost');

  await expect(provider.getRouter(campus, null)).resolves.toHaveProperty('route');
});

test('loads the roads while waiting transactions hold every pooled connection', async ({ app }) => {
  const context = await openCoreContext({ ...app, poolSize: 1, logger: app.context.logger });

  const router = await runInTransaction(context, ({ routerProvider }) =>
    routerProvider.getRouter({ id: app.campusId, version: 1 }, null),
  ).finally(() => closeCoreContext(context));

  expect(router).toHaveProperty('route');
});
