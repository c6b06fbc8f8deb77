import { WEB_APPS } from '@campus-ride/server/web-apps/web-apps';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { provideTestAppFactory, type TestApp, type TestAppFactory } from '../create-test-app.ts';

interface Fixtures {
  app: TestApp;
  /** Opens another person's browser, with its own storage and permissions. */
  createPage: () => Promise<Page>;
}

/** Returns a function that fails the test if a page threw an uncaught error. */
function trackPageErrors(context: BrowserContext) {
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  return () => expect(errors).toEqual([]);
}

/** Each test has its own server, which serves the production builds of both web apps. */
export const test = baseTest.extend<Fixtures, { appFactory: TestAppFactory }>({
  appFactory: [({}, provideFixture) => provideTestAppFactory(provideFixture), { scope: 'worker' }],
  app: async ({ appFactory }, provideFixture) => {
    const app = await appFactory.createApp({ config: { webApps: WEB_APPS } });
    await provideFixture(app);
    await app.close();
  },
  baseURL: ({ app }, provideFixture) => provideFixture(app.url),
  context: async ({ context }, provideFixture) => {
    const assertNoPageErrors = trackPageErrors(context);
    await provideFixture(context);
    assertNoPageErrors();
  },
  createPage: async ({ browser, baseURL }, provideFixture) => {
    await using teardown = new AsyncDisposableStack();
    await provideFixture(async () => {
      const context = teardown.use(await browser.newContext({ baseURL }));
      teardown.defer(trackPageErrors(context));
      return context.newPage();
    });
  },
});
