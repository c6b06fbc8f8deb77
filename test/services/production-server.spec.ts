import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PRODUCTION_SETTINGS } from '@campus-ride/test-support/production-settings';
import { createTestDatabase } from '@campus-ride/test-support/test-database';
import { test as baseTest, expect } from '@playwright/test';

const ENTRY_POINT = path.join(import.meta.dirname, '../../apps/server/src/main.ts');

function waitForServerUrl(serverProcess: ChildProcess) {
  return new Promise((resolve, reject) => {
    serverProcess.once('exit', (exitCode) => reject(new Error(`the server exited with code ${exitCode}`)));
    createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      const [, url] = /Server listening at ([^"]+)/.exec(line) ?? [];
      if (url) resolve(url);
    });
  });
}

const test = baseTest.extend({
  server: async ({}, provideFixture) => {
    const database = await createTestDatabase();
    const environment = { ...PRODUCTION_SETTINGS, DATABASE_URL: database.url };
    const serverProcess = spawn(process.execPath, [ENTRY_POINT], {
      env: environment,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitCode = once(serverProcess, 'exit').then(([code]) => code);

    await provideFixture({ serverProcess, environment, exitCode, url: await waitForServerUrl(serverProcess) });
    serverProcess.kill('SIGKILL');
    await exitCode;
    await database.drop();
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
