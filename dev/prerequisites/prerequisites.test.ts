import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { checkDatabaseConnection } from '@campus-ride/server/database/check-database-connection';
import { expect, onTestFinished, test } from 'vitest';
import { assertPortsFree } from './assert-ports-free.ts';

function runScript(fileName, { environment = {}, nodeArguments = [] }) {
  const scriptPath = path.join(import.meta.dirname, fileName);
  return spawnSync(process.execPath, [...nodeArguments, scriptPath], {
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  });
}

/** Returns the port. */
async function startListener(handleConnection) {
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return server.address().port;
}

/** The developer's PostgreSQL may trust every local connection, so this listener sends its error response. */
function startLoginRejectingServer(sqlState, message) {
  const fields = Buffer.from(`SFATAL\0C${sqlState}\0M${message}\0\0`);
  const errorResponse = Buffer.concat([Buffer.from('E'), Buffer.from([0, 0, 0, fields.length + 4]), fields]);
  return startListener((socket) => socket.once('data', () => socket.end(errorResponse)));
}

test('an older Node is told which version to install', () => {
  const versionOverride = 'data:text/javascript,Object.defineProperty(process.versions,"node",{value:"20.1.0"})';

  const result = runScript('check-node-version.js', { nodeArguments: ['--import', versionOverride] });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Campus Ride needs Node 24 or later.*\n$/),
  });
});

test('an unreachable database gives one line that names its address', () => {
  const result = runScript('main.ts', { environment: { DATABASE_URL: 'postgres://postgres@127.0.0.1:1/rides' } });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^PostgreSQL at 127.0.0.1:1 is unreachable.*\n$/),
  });
});

test('a wrong password names the rejected user', async () => {
  const port = await startLoginRejectingServer('28P01', 'password authentication failed');

  const result = checkDatabaseConnection(`postgres://ama:wrong@127.0.0.1:${port}/rides`);

  await expect(result).rejects.toThrow('rejected the password of user "ama". Correct DATABASE_URL');
});

test('a missing role is not reported as a wrong password', async () => {
  const port = await startLoginRejectingServer('28000', 'role "postgres" does not exist');

  const result = checkDatabaseConnection(`postgres://postgres:postgres@127.0.0.1:${port}/rides`);

  await expect(result).rejects.toThrow('role "postgres" does not exist');
});

test('a failed TLS negotiation is named as the cause', async () => {
  const port = await startListener((socket) => socket.once('data', () => socket.end('N')));

  const result = checkDatabaseConnection(`postgres://ama@127.0.0.1:${port}/rides?sslmode=verify-full`);

  await expect(result).rejects.toThrow('does not support SSL');
});

test('a malformed DATABASE_URL is shown the expected form', async () => {
  await expect(checkDatabaseConnection('localhost/rides')).rejects.toThrow('DATABASE_URL must have the form');
});

test('a missing Chromium gives one line that says how to provide it', () => {
  const environment = { PATH: '', CHROMIUM_PATH: '', PLAYWRIGHT_BROWSERS_PATH: import.meta.dirname };

  const result = runScript('main.ts', { environment });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Chromium was not found.*\n$/) });
});

test('a CHROMIUM_PATH that names a directory, such as a macOS app bundle, is refused', () => {
  const result = runScript('main.ts', { environment: { CHROMIUM_PATH: import.meta.dirname } });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('is not an executable file') });
});

test('a port that is in use is named', async () => {
  const port = await startListener();

  await expect(assertPortsFree([port])).rejects.toThrow(`Port ${port} is in use`);
});
