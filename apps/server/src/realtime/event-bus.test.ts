import { createTestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider } from '@campus-ride/test-support/users';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { z } from 'zod';
import { defineTopic } from './topic.ts';

const topic = defineTopic('test', z.string());

test('delivers concurrent events to another server in order', async ({ app, secondServer }) => {
  const payloads = [];
  secondServer.context.eventBus.subscribe(topic, 'id', (payload) => payloads.push(payload));

  await Promise.all(['a', 'b c', 'd'].map((payload) => app.context.eventBus.publish(topic, 'id', payload)));

  await expect.poll(() => payloads).toEqual(['a', 'b c', 'd']);
});

test('refuses an event that exceeds the NOTIFY limit', async ({ app }) => {
  await expect(app.context.eventBus.publish(topic, 'id', 'x'.repeat(8000))).rejects.toThrow('at most 7999 bytes');
});

test('makes sockets reconnect after the event connection was lost', async () => {
  const app = await createTestApp();
  onTestFinished(app.close);
  const socket = await openUserSocket(app, await createTestRider(app));

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like '%listen campus_ride_events'
  `.execute(app.context.database);

  expect(await socket.closeCode).toBe(1012);
});
