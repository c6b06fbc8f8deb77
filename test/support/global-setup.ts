import { createTemplateDatabase } from './test-database.ts';

export default async function setUpTestRun() {
  const template = await createTemplateDatabase();
  return template.drop;
}
