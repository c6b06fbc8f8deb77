import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table pins (
      id uuid primary key,
      owner_id uuid not null references users,
      campus_id uuid not null references campuses,
      label text not null,
      lat double precision not null,
      lng double precision not null,
      created_at timestamptz not null
    );
    create index pins_by_owner on pins (owner_id);
  `.execute(database);
}
