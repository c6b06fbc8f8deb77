import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table calls (
      id uuid primary key,
      booking_id uuid not null references bookings,
      caller_id uuid not null references users,
      callee_id uuid not null references users,
      caller_role text not null check (caller_role in ('rider', 'driver')),
      status text not null check (status in ('ringing', 'active', 'ended')),
      end_reason text check (end_reason in ('hungUp', 'declined', 'noAnswer', 'dropped')),
      created_at timestamptz not null,
      expires_at timestamptz not null,
      check (caller_id <> callee_id),
      check ((end_reason is not null) = (status = 'ended'))
    );
    create index on calls (booking_id);
    create index on calls (caller_id);
    create index on calls (callee_id);
  `.execute(database);
}
