import { createTemplateDatabase } from './test-database.ts';

export default async function setUpTestRun() {
  // No test outlives PostgreSQL, so commits need not wait for the disk. Workers inherit the variable, and pg reads it.
  process.env.PGOPTIONS = '-c synchronous_commit=off';
  const template = await createTemplateDatabase();
  return template.drop;
}
