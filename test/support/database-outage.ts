import type { TestApp } from './create-test-app.ts';

/** Fails each query that reads `app.context.database`, by naming a missing schema. The returned function ends the outage. */
export function startDatabaseOutage({ context }: TestApp) {
  const { database } = context;
  context.logger.level = 'silent';
  context.database = database.withSchema('missing');
  return () => {
    context.database = database;
  };
}
