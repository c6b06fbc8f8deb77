import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sms_messages
      add failed_attempt_count integer not null default 0,
      add preceding_sms_id uuid references sms_messages on delete cascade;
    create index on sms_messages (preceding_sms_id) where preceding_sms_id is not null;

    create table on_call_contacts (
      campus_id uuid not null references campuses,
      sequence_number integer not null,
      name text not null,
      phone text not null,
      primary key (campus_id, sequence_number),
      unique (campus_id, phone)
    );

    create table incidents (
      id uuid primary key default gen_random_uuid(),
      sequence_number integer generated always as identity unique,
      campus_id uuid not null references campuses,
      kind text not null,
      source_id text not null,
      is_urgent boolean not null,
      status text not null default 'open' check (status in ('open', 'acknowledged', 'resolved')),
      summary text not null,
      reporter_id uuid references users,
      booking_id uuid references bookings,
      trip jsonb,
      is_recording_ride boolean not null default false,
      created_at timestamptz not null,
      escalation_start_at timestamptz,
      marked_safe_at timestamptz,
      acknowledged_at timestamptz,
      resolved_at timestamptz,
      unique (kind, source_id),
      check ((status = 'open') = (acknowledged_at is null and resolved_at is null)),
      check ((status = 'resolved') = (resolved_at is not null))
    );
    create index incidents_unresolved on incidents (campus_id) where status <> 'resolved';
    create index incidents_recording_ride on incidents (booking_id) where is_recording_ride;
    create index incidents_by_reporter on incidents (reporter_id, sequence_number);
    create index incidents_by_time on incidents (created_at);

    create table incident_people (
      incident_id uuid not null references incidents on delete cascade,
      role text not null check (role in ('rider', 'booker', 'guest', 'driver', 'trustedContact')),
      phone text not null,
      name text,
      user_id uuid references users,
      vehicle text,
      plate text,
      sequence_number bigint generated always as identity,
      primary key (incident_id, role, phone)
    );

    create table incident_positions (
      incident_id uuid not null references incidents on delete cascade,
      source text not null check (source in ('car', 'reporter')),
      recorded_at timestamptz not null,
      lat double precision not null,
      lng double precision not null,
      primary key (incident_id, source, recorded_at)
    );

    create table incident_events (
      id bigint generated always as identity primary key,
      incident_id uuid not null references incidents on delete cascade,
      type text not null check (type in ('opened', 'updated', 'sms', 'acknowledged', 'note', 'reply', 'resolved')),
      staff_name text,
      recipient_name text,
      message text,
      sms_id uuid unique references sms_messages on delete set null,
      created_at timestamptz not null
    );
    create index on incident_events (incident_id);

    create table escalation_steps (
      id uuid primary key default gen_random_uuid(),
      incident_id uuid not null references incidents on delete cascade,
      start_at timestamptz not null,
      step_index integer not null
    );
    create index on escalation_steps (incident_id);

    create table incident_recipients (
      incident_id uuid not null references incidents on delete cascade,
      phone text not null,
      name text not null,
      token text not null unique,
      last_sms_id uuid unique references sms_messages on delete set null,
      primary key (incident_id, phone)
    );
  `.execute(database);
}
