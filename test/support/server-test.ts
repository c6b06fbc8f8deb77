import { test as baseTest } from 'vitest';
import { provideTestAppFactory, type TestApp, type TestAppFactory } from './create-test-app.ts';
import { startTestServer, type TestServer } from './start-test-server.ts';

let workerFactory: TestAppFactory | undefined;

/** Vitest sets a worker fixture up again for each `test.extend`, and each new factory would keep its connections. */
function provideWorkerFactory(provideFixture: (factory: TestAppFactory) => Promise<void>) {
  if (workerFactory) return provideFixture(workerFactory);

  return provideTestAppFactory(async (factory) => {
    workerFactory = factory;
    await provideFixture(factory);
    workerFactory = undefined;
  });
}

/** Gives each test that names `app` the worker's server on a restored database. `secondServer` shares that database. */
export const test = baseTest.extend<{ appFactory: TestAppFactory; app: TestApp; secondServer: TestServer }>({
  appFactory: [({}, provideFixture) => provideWorkerFactory(provideFixture), { scope: 'worker' }],
  app: async ({ appFactory }, provideFixture) => {
    const app = await appFactory.acquireApp();
    await provideFixture(app);
    await app.close();
  },
  secondServer: async ({ app }, provideFixture) => {
    const server = await startTestServer(app);
    await provideFixture(server);
    await server.close();
  },
});
