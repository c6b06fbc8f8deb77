import { execFileSync } from 'node:child_process';
import { cp, mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp, storeSessionToken } from '@campus-ride/test-support/browser/open-app';
import { holdSosButton } from '@campus-ride/test-support/browser/safety';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, type Page } from '@playwright/test';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const IDLE_DURATION_MS = 1000;
const TRUSTED_CONTACT = { name: 'Mum', phone: '+233201234567' };

test.use({ serviceWorkers: 'allow' });

async function sendBrowserCommand(page: Page, method: string, parameters?: object) {
  const session = await page.context().newCDPSession(page);
  return session.send(method, parameters);
}

async function waitForServiceWorker(page: Page, workerScope = '') {
  await page.waitForFunction(
    (scriptPath) => navigator.serviceWorker.controller?.scriptURL === location.origin + scriptPath,
    `${workerScope}/service-worker.js`,
  );
}

async function waitForLoadedApp(page: Page, buttonName: string, workerScope?: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).waitFor();
  await waitForServiceWorker(page, workerScope);
  await expect(page.locator('[data-map-status="busy"]')).toHaveCount(0);
}

async function disconnectBrowser(app: TestApp, page: Page) {
  await sendBrowserCommand(page, 'Network.clearBrowserCache');
  await page.context().setOffline(true);
  app.fastify.server.on('connection', (socket) => socket.destroy()).closeAllConnections();
}

/** Returns a function that sums both directions of every later connection, with headers and WebSocket frames. */
function trackTransferredBytes(app: TestApp) {
  const sockets: Socket[] = [];
  app.fastify.server.on('connection', (socket) => sockets.push(socket));
  return () => sockets.reduce((sum, socket) => sum + socket.bytesRead + socket.bytesWritten, 0);
}

/** Resolves to the byte count once it has not changed for `IDLE_DURATION_MS`. */
async function waitForIdleNetwork(getTransferredBytes: () => number) {
  let byteCount;
  do {
    byteCount = getTransferredBytes();
    await setTimeout(IDLE_DURATION_MS);
  } while (getTransferredBytes() !== byteCount);
  return byteCount;
}

/** The app sends this message once its socket is live and it has started the refetches. */
async function waitForLiveSocket(page: Page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framesent', ({ payload }) => payload.includes('acknowledgeMissedNotifications'));
}

/** Chromium makes this request some time after the page has loaded. */
function waitForWorkerUpdateCheck(app: TestApp) {
  return new Promise((resolve) => {
    app.fastify.server.on('request', ({ url }) => url === '/service-worker.js' && resolve(url));
  });
}

test('a second visit transfers under 20 KB in total, with its socket live', async ({ app, page }, testInfo) => {
  const getTransferredBytes = trackTransferredBytes(app);
  await openRiderApp(page, await createTestRider(app));
  await waitForLoadedApp(page, 'Where to?');
  await page.goto('about:blank');
  // A day later, every stored query is stale.
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  // Home polls the nearby cars for as long as it is open. Only the first request belongs to the visit.
  await page.addInitScript('window.setInterval = () => 0');
  const firstVisitBytes = await waitForIdleNetwork(getTransferredBytes);

  await Promise.all([page.goto('/'), waitForLiveSocket(page), waitForWorkerUpdateCheck(app)]);
  await waitForLoadedApp(page, 'Where to?');

  const secondVisitBytes = (await waitForIdleNetwork(getTransferredBytes)) - firstVisitBytes;
  testInfo.annotations.push({ type: 'secondVisitBytes', description: String(secondVisitBytes) });
  expect(secondVisitBytes).toBeLessThan(20_000);
});

test('installing the service worker downloads no chunk or font that the page has not', async ({ app, page }) => {
  const serverPaths: string[] = [];
  app.fastify.server.on('request', ({ url }) => serverPaths.push(url));
  const isLargeAsset = (url: string) => /\/_expo\/|\.(ttf|mjs)$/.test(url);

  await page.goto('/');
  await waitForServiceWorker(page);

  const pagePaths = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname),
  );
  expect(serverPaths.filter(isLargeAsset).toSorted()).toEqual([...new Set(pagePaths)].filter(isLargeAsset).toSorted());
});

for (const { appName, basePath, workerScope } of [
  { appName: 'rider', basePath: '/rider', workerScope: '' },
  { appName: 'driver', basePath: '/driver', workerScope: '/driver' },
]) {
  test(`an offline visit to the ${appName} app reaches SOS`, async ({ app, page }) => {
    const ride = await createMatchedRide(app);
    const user = ride[appName];
    const sosScreenPath = appName === 'rider' ? basePath + ride.path : basePath;
    await user.api.request(updateProfileEndpoint, { body: { trustedContact: TRUSTED_CONTACT } });
    await storeSessionToken(page, appName, user);
    await page.goto(sosScreenPath);
    await waitForLoadedApp(page, 'SOS', workerScope);
    await disconnectBrowser(app, page);

    await page.goto(sosScreenPath);
    await holdSosButton(page);

    await expect(page.getByText('Mum').first()).toBeVisible();
  });

  test(`the ${appName} app is installable in a scope of its own`, async ({ page }) => {
    await page.goto(basePath);

    const { errors, manifest } = await sendBrowserCommand(page, 'Page.getAppManifest');

    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ display: 'kStandalone', scope: new URL(basePath, page.url()).href });
  });
}

test('an address without the base path opens in the rider app’s scope', async ({ app, page }) => {
  await openRiderApp(page, await createTestRider(app), '/wallet');

  await expect(page).toHaveURL('/rider/wallet');
});

test('both apps open offline in one browser', async ({ app, page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await page.goto('/driver');
  await waitForServiceWorker(page, '/driver');
  await disconnectBrowser(app, page);

  const openedPaths = [];
  for (const url of ['/', '/driver']) {
    await page.goto(url);
    await page.getByRole('button', { name: 'Continue with email' }).waitFor();
    openedPaths.push(new URL(page.url()).pathname);
  }

  expect(openedPaths).toEqual([expect.stringMatching(/^\/rider\//), expect.stringMatching(/^\/driver\//)]);
});

test('the app opens when the server never responds', async ({ app, page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  app.fastify.server.removeAllListeners('request');

  await page.reload({ waitUntil: 'commit' });

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  app.fastify.server.on('connection', (socket) => socket.destroy()).closeAllConnections();
});

test('the rider app’s worker serves no other app, page or API route', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);

  const capturedUrls = [];
  for (const url of ['/console', '/api/deployment', '/privacy', '/t/token', '/pay/token', '/driver', '/wallet']) {
    const response = await page.goto(url, { waitUntil: 'commit' });
    if (response.fromServiceWorker()) capturedUrls.push(url);
  }

  expect(capturedUrls).toEqual(['/wallet']);
});

test('the rider app’s worker serves no file of the driver app or the console', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await page.goto('about:blank');
  // Without a worker of its own, the driver app's page stays under the control of the rider app's.
  await page.addInitScript('navigator.serviceWorker.register = () => new Promise(() => {})');
  const capturedUrls = [];
  page.on('response', (response) => response.fromServiceWorker() && capturedUrls.push(response.url()));

  for (const url of ['/driver/account', '/console/rides']) {
    await page.goto(url);
    await page.getByRole('button').first().waitFor();
  }

  expect(capturedUrls).toEqual([]);
});

test('the tab bar stays above the bottom safe area', async ({ app, page }) => {
  await sendBrowserCommand(page, 'Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });

  await openRiderApp(page, await createTestRider(app), '/account');

  const tab = page.getByRole('tab', { name: 'Account' });
  await expect
    .poll(() => tab.evaluate((element) => innerHeight - element.getBoundingClientRect().bottom))
    .toBeGreaterThanOrEqual(34);
});

/** Serves a copy of the rider app, of which a test can release a new build. */
const releaseTest = test.extend({
  appDirectory: async ({}, provideFixture) => {
    await using directory = await mkdtempDisposable(path.join(tmpdir(), 'rider-app-'));
    for (const name of ['dist', 'src/app']) {
      await cp(path.join(ROOT_DIRECTORY, 'apps/rider', name), path.join(directory.path, name), {
        recursive: true,
        filter: (filePath) => !/\.(br|gz)$/.test(filePath),
      });
    }
    await provideFixture(directory.path);
  },
  app: async ({ appFactory, appDirectory }, provideFixture) => {
    const webApps = ['/', '/rider'].map((basePath) => ({ basePath, directory: path.join(appDirectory, 'dist') }));
    const app = await appFactory.createApp({ config: { webApps } });
    await provideFixture(app);
    await app.close();
  },
});

releaseTest.describe('after a release', () => {
  releaseTest.beforeEach(async ({ page, appDirectory }) => {
    await page.goto('/');
    await waitForServiceWorker(page);

    const indexPath = path.join(appDirectory, 'dist/index.html');
    await writeFile(indexPath, (await readFile(indexPath, 'utf8')).replace('<body', '<body data-build="new"'));
    execFileSync(
      process.execPath,
      [path.join(ROOT_DIRECTORY, 'packages/service-worker/build-service-worker.ts'), '/rider'],
      {
        cwd: appDirectory,
      },
    );
  });

  releaseTest('the next visit runs the new build', async ({ page }) => {
    await page.reload();

    await expect(page.locator('body')).toHaveAttribute('data-build', 'new');
  });

  releaseTest('the next visit replaces the build that is kept for offline use', async ({ page }) => {
    await page.reload();

    const readCachedPage = () =>
      page.evaluate(async () => (await caches.match('/rider/index.html', { ignoreSearch: true }))?.text());
    await expect.poll(readCachedPage).toContain('data-build="new"');
  });
});
