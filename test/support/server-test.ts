import { test as baseTest } from 'vitest';
import { createTestApp, type TestApp } from './create-test-app.ts';

/** Gives each test that names `app` its own server and database. */
export const test = baseTest.extend<{ app: TestApp }>({
  app: async ({}, provideFixture) => {
    const app = await createTestApp();
    await provideFixture(app);
    await app.close();
  },
});
