import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

const SCRIPT_NAME = 'entry-0123456789abcdef0123456789abcdef.js';

async function createWebApp(basePath: string, name: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'web-app-'));
  await writeFile(path.join(directory, 'index.html'), name);
  await writeFile(path.join(directory, 'service-worker.js'), 'start()');
  await writeFile(path.join(directory, 'manifest.json'), '{}');
  await writeFile(path.join(directory, SCRIPT_NAME), 'start()');
  await writeFile(path.join(directory, `${SCRIPT_NAME}.br`), brotliCompressSync('start()'));
  return { basePath, directory };
}

const test = serverTest.extend({
  fastify: async ({ appFactory }, provideFixture) => {
    const webApps = [await createWebApp('/', 'rider'), await createWebApp('/driver', 'driver')];
    const app = await appFactory.createApp({ config: { webApps } });
    await provideFixture(app.fastify);
    await app.close();
    await Promise.all(webApps.map(({ directory }) => rm(directory, { recursive: true })));
  },
});

test.for([
  ['/', 'rider'],
  ['/options?lat=5.6', 'rider'],
  ['/driver', 'driver'],
  ['/driver/earnings', 'driver'],
])('serves %s from the %s app', async ([url, expected], { fastify }) => {
  expect((await fastify.inject(url)).body).toBe(expected);
});

test.for(['/api/unknown', '/entry-of-an-older-build.js'])('responds 404 to %s', async (url, { fastify }) => {
  expect((await fastify.inject(url)).statusCode).toBe(404);
});

test.for([
  [`/${SCRIPT_NAME}`, 'public, max-age=31536000, immutable'],
  ['/manifest.json', 'public, max-age=2592000'],
  ['/wallet', 'no-cache'],
])('serves %s with cache-control "%s"', async ([url, expected], { fastify }) => {
  expect((await fastify.inject(url)).headers['cache-control']).toBe(expected);
});

test('serves the precompressed file', async ({ fastify }) => {
  const response = await fastify.inject({ url: `/driver/${SCRIPT_NAME}`, headers: { 'accept-encoding': 'br' } });

  expect(response.headers['content-encoding']).toBe('br');
});

test('allows scripts from its own origin only', async ({ fastify }) => {
  const response = await fastify.inject('/');

  expect(response.headers['content-security-policy']).toMatch(/^default-src 'self';(?!.*script-src)/);
});

test('sends the content security policy with a new service worker', async ({ fastify }) => {
  const response = await fastify.inject({ url: '/service-worker.js', headers: { 'service-worker': 'script' } });

  expect(response.headers['content-security-policy']).toMatch(/^default-src 'self'/);
});
