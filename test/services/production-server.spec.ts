import { spawnSync } from 'node:child_process';
import { PRODUCTION_SETTINGS } from '@campus-ride/test-support/production-settings';
import { createTestDatabase } from '@campus-ride/test-support/test-database';
import { test as baseTest, expect } from '@playwright/test';
import { ENTRY_POINT, startProductionServer } from './production-server.ts';

const test = baseTest.extend({
  server: async ({}, provideFixture) => {
    await using teardown = new AsyncDisposableStack();
    const database = teardown.adopt(await createTestDatabase(), ({ drop }) => drop());
    await provideFixture(
      teardown.use(await startProductionServer({ ...PRODUCTION_SETTINGS, DATABASE_URL: database.url })),
    );
  },
});

for (const appPath of ['/', '/driver']) {
  test(`the web app at ${appPath} loads with no content security policy violation`, async ({ server, page }) => {
    await page.addInitScript(() => {
      window.violations = [];
      document.addEventListener('securitypolicyviolation', (event) => window.violations.push(event.blockedURI));
    });

    await page.goto(server.url + appPath);
    await page.getByRole('button', { name: 'Continue with email' }).waitFor();

    expect(await page.evaluate(() => window.violations)).toEqual([]);
  });
}

test('the production server exits cleanly on SIGTERM', async ({ server }) => {
  await fetch(`${server.url}/ready`);

  server.serverProcess.kill('SIGTERM');

  expect(await server.exitCode).toBe(0);
});

test('the production server reports a port in use on one line', async ({ server }) => {
  const environment = { ...server.environment, PORT: new URL(server.url).port };

  const result = spawnSync(process.execPath, [ENTRY_POINT], { env: environment, encoding: 'utf8' });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/^listen EADDRINUSE.*\n$/) });
});

test('the production server lists its missing settings instead of starting', () => {
  const result = spawnSync(process.execPath, [ENTRY_POINT], { env: {}, encoding: 'utf8' });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/DATABASE_URL: is required.*one SMS provider is required\n$/s),
  });
});
