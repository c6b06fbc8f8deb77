import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table staff (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      email text check (email = lower(email)) unique,
      phone text,
      role text not null check (role in ('dispatcher', 'admin')),
      created_at timestamptz not null,
      removed_at timestamptz,
      check ((email is null) = (removed_at is not null)),
      check ((phone is null) = (removed_at is not null))
    );

    create table staff_campuses (
      staff_id uuid not null references staff,
      campus_id uuid not null references campuses,
      primary key (staff_id, campus_id)
    );

    create table staff_sessions (
      id uuid primary key,
      staff_id uuid not null references staff,
      expires_at timestamptz not null
    );
    create index on staff_sessions (staff_id);

    create table audit_entries (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity unique,
      staff_id uuid references staff,
      actor_name text not null,
      action text not null,
      campus_id uuid references campuses,
      subject_type text,
      subject_id uuid,
      reason text,
      details jsonb not null,
      created_at timestamptz not null,
      check ((subject_type is null) = (subject_id is null))
    );
    create index on audit_entries (campus_id, sequence_number);
    create index on audit_entries (subject_id, created_at);

    create trigger append_only before update or delete or truncate on audit_entries
      execute function reject_ledger_change();
  `.execute(database);
}
