import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table booking_groups (
      booking_id uuid primary key references bookings,
      is_sharing_requested boolean not null,
      confirmed_seat_count integer not null check (confirmed_seat_count between 1 and 4),
      confirmed_share_pesewas integer not null,
      invite_deadline_at timestamptz not null
    );

    create table group_invites (
      id uuid primary key default gen_random_uuid(),
      booking_id uuid not null references booking_groups,
      invitee_id uuid not null references users,
      status text not null default 'pending'
        check (status in ('pending', 'accepted', 'declined', 'withdrawn', 'expired', 'cancelled', 'paid')),
      share_pesewas integer not null check (share_pesewas >= 0),
      unique (booking_id, invitee_id)
    );
    create index group_invites_by_invitee on group_invites (invitee_id, status);
  `.execute(database);
}
