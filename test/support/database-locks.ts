import { sql } from 'kysely';
import { expect } from 'vitest';
import type { TestApp } from './create-test-app.ts';

export async function waitForBlockedQuery(app: TestApp) {
  const query = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await query.execute(app.context.database)).rows).not.toEqual([]);
}
