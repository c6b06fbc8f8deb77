import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table campuses
      add allowed_email_domains text[] not null default '{}',
      add edited_keys text[] not null default '{}';

    alter table stops
      add aliases text[] not null default '{}',
      add is_edited boolean not null default false;

    alter table drivers
      add license_expires_on date,
      add insurance_expires_on date;

    create table driver_photos (
      driver_id uuid primary key references drivers,
      id uuid not null unique,
      content bytea not null
    );

    create index offers_by_driver on offers (driver_id, expires_at) include (status);

    create table ledger_audits (
      sequence_number bigint generated always as identity primary key,
      checked_at timestamptz not null,
      violation_count integer not null,
      violations text[] not null
    );
  `.execute(database);
}
