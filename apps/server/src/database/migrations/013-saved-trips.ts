import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table saved_trips (
      id uuid primary key,
      owner_id uuid not null references users,
      campus_id uuid not null references campuses,
      pickup jsonb not null,
      drop_off jsonb not null,
      seat_count integer not null check (seat_count between 1 and 4),
      is_shared boolean not null,
      created_at timestamptz not null
    );
    create index saved_trips_by_owner on saved_trips (owner_id, campus_id);
  `.execute(database);
}
