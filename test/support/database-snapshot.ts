import { randomBytes } from 'node:crypto';
import type { Database } from '@campus-ride/server/database/schema';
import { sql } from 'kysely';

/** Foreign keys are checked at the end of a statement, so the order of the combined statements is irrelevant. */
function combineStatements(statements: string[]) {
  return `with ${statements.map((statement, index) => `step_${index} as (${statement})`).join(', ')} select 1`;
}

export async function listTables(database: Database) {
  const { rows } = await sql<{ name: string; writableColumns: string; hasTriggers: boolean }>`
    select quote_ident(relname) as name,
      (
        select string_agg(quote_ident(attname), ', ') from pg_attribute
        where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
      ) as writable_columns,
      exists (select from pg_trigger where tgrelid = pg_class.oid and not tgisinternal) as has_triggers
    from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace
  `.execute(database);
  return rows;
}

/** Returns a function that restores the current rows and deletes all jobs, many times faster than a database is cloned. */
export async function createDatabaseSnapshot(database: Database) {
  const schema = `snapshot_${randomBytes(4).toString('hex')}`;
  const tables = await listTables(database);
  const appendOnlyTables = tables.filter((table) => table.hasTriggers);

  await database.schema.createSchema(schema).execute();
  const insertStatements: string[] = [];
  for (const { name, writableColumns } of tables) {
    const { rows } = await sql.raw(`select from ${name} limit 1`).execute(database);
    if (rows.length === 0) continue;
    await sql.raw(`create table ${schema}.${name} as select ${writableColumns} from ${name}`).execute(database);
    insertStatements.push(`insert into ${name} (${writableColumns}) overriding system value table ${schema}.${name}`);
  }

  const restoreStatements = [
    ...appendOnlyTables.map(({ name }) => `alter table ${name} disable trigger user`),
    combineStatements(tables.map(({ name }) => `delete from ${name}`)),
    combineStatements(insertStatements),
    'set constraints all immediate',
    ...appendOnlyTables.map(({ name }) => `alter table ${name} enable trigger user`),
    'delete from pgboss.job',
  ];
  return () => sql.raw(restoreStatements.join(';')).execute(database);
}
