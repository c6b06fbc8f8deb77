import type { Database } from '@campus-ride/server/database/schema';
import { sql } from 'kysely';

/** Foreign keys are checked at the end of a statement, so the order of the combined statements is irrelevant. */
function combineStatements(statements: string[]) {
  return `with ${statements.map((statement, index) => `step_${index} as (${statement})`).join(', ')} select 1`;
}

/** Returns a function that restores the current rows, which is many times faster than cloning a database. */
export async function createDatabaseSnapshot(database: Database) {
  const { rows: tables } = await sql<{ name: string; hasTriggers: boolean }>`
    select quote_ident(relname) as name,
      exists (select from pg_trigger where tgrelid = pg_class.oid and not tgisinternal) as has_triggers
    from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace
  `.execute(database);
  const appendOnlyTables = tables.filter((table) => table.hasTriggers);

  await sql`create schema snapshot`.execute(database);
  const populatedTables: typeof tables = [];
  for (const table of tables) {
    const { rows } = await sql.raw(`select from ${table.name} limit 1`).execute(database);
    if (rows.length === 0) continue;
    await sql.raw(`create table snapshot.${table.name} as table ${table.name}`).execute(database);
    populatedTables.push(table);
  }

  const restoreStatements = [
    ...appendOnlyTables.map(({ name }) => `alter table ${name} disable trigger user`),
    combineStatements(tables.map(({ name }) => `delete from ${name}`)),
    combineStatements(populatedTables.map(({ name }) => `insert into ${name} table snapshot.${name}`)),
    'set constraints all immediate',
    ...appendOnlyTables.map(({ name }) => `alter table ${name} enable trigger user`),
    'delete from pgboss.job',
  ];
  return () => sql.raw(restoreStatements.join(';')).execute(database);
}
