import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table road_closures (
      id uuid primary key default gen_random_uuid(),
      campus_id uuid not null references campuses,
      path jsonb not null,
      message text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      check (ends_at >= starts_at)
    );
    create index road_closures_by_campus on road_closures (campus_id);
  `.execute(database);
}
