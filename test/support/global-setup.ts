import { createTemplateDatabase } from './test-database.ts';

export default async function setUpTestRun() {
  // Workers inherit the variable, and pg reads it.
  process.env.PGOPTIONS = [
    // No test outlives PostgreSQL, so commits need not wait for the disk.
    '-c synchronous_commit=off',
    // Without this, a job that is enqueued on one of the server's own connections takes the real time.
    '-c pgboss.test_clock=on',
  ].join(' ');
  const template = await createTemplateDatabase();
  return template.drop;
}
