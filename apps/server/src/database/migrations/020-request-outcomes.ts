import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table request_outcomes (
      request_id uuid primary key,
      is_applied boolean not null,
      created_at timestamptz not null
    );
    create index on request_outcomes (created_at);
  `.execute(database);
}
