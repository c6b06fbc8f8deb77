import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references users,
      kind text not null,
      title text not null,
      body text not null,
      target jsonb not null,
      is_delivered boolean not null default false,
      is_read boolean not null default false,
      created_at timestamptz not null
    );
    create index on notifications (user_id, sequence_number);
    create index on notifications (created_at);

    create table push_tokens (
      id uuid primary key default gen_random_uuid(),
      token text not null unique,
      app text not null check (app in ('rider', 'driver')),
      session_id uuid not null references sessions on delete cascade
    );
    create index on push_tokens (session_id);
  `.execute(database);
}
