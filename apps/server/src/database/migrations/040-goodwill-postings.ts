import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table ledger_transactions
      add column spent_goodwill_pesewas integer not null default 0,
      add column credited_goodwill_pesewas integer not null default 0;

    alter table refunds_due drop column goodwill_pesewas;
  `.execute(database);
}
