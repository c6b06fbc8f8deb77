import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table booking_groups (
      booking_id uuid primary key references bookings,
      is_sharing_requested boolean not null,
      confirmed_share_pesewas integer not null,
      invite_deadline_at timestamptz not null,
      requote_deadline_at timestamptz
    );

    create table group_invites (
      id uuid primary key default gen_random_uuid(),
      booking_id uuid not null references booking_groups,
      invitee_id uuid not null references users,
      status text not null default 'pending'
        check (status in ('pending', 'accepted', 'declined', 'withdrawn', 'expired', 'missed', 'cancelled', 'paid')),
      share_pesewas integer not null check (share_pesewas >= 0),
      unique (booking_id, invitee_id)
    );
    create index group_invites_by_invitee on group_invites (invitee_id, status);
  `.execute(database);
}
