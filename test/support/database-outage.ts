import type { TestApp } from './create-test-app.ts';

/** Fails each query of the main and SOS pools, by naming a missing schema. The returned function ends the outage. */
export function startDatabaseOutage({ context }: TestApp) {
  const { database, sosDatabase } = context;
  context.logger.level = 'silent';
  context.database = database.withSchema('missing');
  context.sosDatabase = sosDatabase.withSchema('missing');
  return () => {
    Object.assign(context, { database, sosDatabase });
  };
}
