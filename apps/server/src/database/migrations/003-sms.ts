import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sms_messages (
      id uuid primary key default gen_random_uuid(),
      account_id uuid references users,
      purpose text not null check (purpose in ('notification', 'guest', 'operatorAlert', 'sos')),
      recipient text not null,
      text text,
      status text not null check (status in ('queued', 'sent', 'delivered', 'failed')),
      created_at timestamptz not null,
      updated_at timestamptz not null,
      check ((text is not null) = (status = 'queued'))
    );
    create index on sms_messages (account_id);
    create index on sms_messages (created_at);
  `.execute(database);
}
