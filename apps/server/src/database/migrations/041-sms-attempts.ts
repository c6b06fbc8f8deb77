import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sms_messages
      add column attempt_started_at timestamptz,
      add column is_cancelled boolean not null default false;
  `.execute(database);
}
