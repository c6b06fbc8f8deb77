import { execFileSync } from 'node:child_process';
import { cp, mkdtempDisposable, readFile, writeFile } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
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
const TRUSTED_CONTACT = { name: 'Mum', phone: '+233201234567' };

test.use({ serviceWorkers: 'allow' });

async function sendBrowserCommand(page: Page, method: string, parameters?: object) {
  const session = await page.context().newCDPSession(page);
  return session.send(method, parameters);
}

async function waitForServiceWorker(page: Page, basePath = '') {
  await page.waitForFunction(
    (scriptPath) => navigator.serviceWorker.controller?.scriptURL === location.origin + scriptPath,
    `${basePath}/service-worker.js`,
  );
}

async function completeFirstVisit(page: Page, buttonName: string, basePath?: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).waitFor();
  await waitForServiceWorker(page, basePath);
  await expect(page.locator('[data-map-status="busy"]')).toHaveCount(0);
}

/** Returns a function that sums what the server sends on every later connection, with headers and WebSocket frames. */
function trackTransferredBytes(app: TestApp) {
  const sockets: Socket[] = [];
  app.fastify.server.on('connection', (socket) => sockets.push(socket));
  return () => sockets.reduce((sum, socket) => sum + socket.bytesWritten, 0);
}

test('a second visit transfers under 20 KB before Home shows', async ({ app, page }, testInfo) => {
  const getTransferredBytes = trackTransferredBytes(app);
  await openRiderApp(page, await createTestRider(app));
  await completeFirstVisit(page, 'Where to?');
  await page.goto('about:blank');
  // A day later, every stored query is stale.
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  // A live socket refetches every query again. Only the machine's speed decides whether that precedes Home.
  await page.routeWebSocket(/\/user/, (socket) => socket.close());
  const firstVisitBytes = getTransferredBytes();

  await page.goto('/');
  await page.getByText('Where to?').waitFor();

  const secondVisitBytes = getTransferredBytes() - firstVisitBytes;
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

for (const { appName, basePath } of [
  { appName: 'rider', basePath: '' },
  { appName: 'driver', basePath: '/driver' },
]) {
  test(`an offline visit to the ${appName} app reaches SOS`, async ({ app, page, context }) => {
    const ride = await createMatchedRide(app);
    const user = ride[appName];
    const sosScreenPath = appName === 'rider' ? ride.path : basePath;
    await user.api.request(updateProfileEndpoint, { body: { trustedContact: TRUSTED_CONTACT } });
    await storeSessionToken(page, appName, user);
    await page.goto(sosScreenPath);
    await completeFirstVisit(page, 'SOS', basePath);
    await sendBrowserCommand(page, 'Network.clearBrowserCache');
    await context.setOffline(true);
    app.fastify.server.on('connection', (socket) => socket.destroy()).closeAllConnections();

    await page.goto(sosScreenPath);
    await holdSosButton(page);

    await expect(page.getByText('Mum').first()).toBeVisible();
  });

  test(`the ${appName} app is installable`, async ({ page }) => {
    await page.goto(basePath || '/');

    const { errors, manifest } = await sendBrowserCommand(page, 'Page.getAppManifest');

    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ display: 'kStandalone', scope: new URL(basePath || '/', page.url()).href });
  });
}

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
    const app = await appFactory.createApp({
      config: { webApps: [{ basePath: '/', directory: path.join(appDirectory, 'dist') }] },
    });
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
    execFileSync(process.execPath, [path.join(ROOT_DIRECTORY, 'packages/service-worker/build-service-worker.ts')], {
      cwd: appDirectory,
    });
  });

  releaseTest('the next visit runs the new build', async ({ page }) => {
    await page.reload();

    await expect(page.locator('body')).toHaveAttribute('data-build', 'new');
  });

  releaseTest('the next visit replaces the build that is kept for offline use', async ({ page }) => {
    await page.reload();

    const readCachedPage = () =>
      page.evaluate(async () => (await caches.match('/index.html', { ignoreSearch: true }))?.text());
    await expect.poll(readCachedPage).toContain('data-build="new"');
  });
});
