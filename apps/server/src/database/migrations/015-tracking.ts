import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table tracking_links (
      token text primary key,
      kind text not null check (kind in ('share', 'guest')),
      booking_id uuid not null references bookings,
      user_id uuid not null references users,
      last_sms_key text,
      unique (user_id, booking_id, kind)
    );
  `.execute(database);
}
