import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sms_gateway_messages (
      id text primary key,
      message_id uuid,
      status text check (status in ('delivered', 'failed')),
      created_at timestamptz not null
    );
    create index on sms_gateway_messages (created_at);
  `.execute(database);
}
