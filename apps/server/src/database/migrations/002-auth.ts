import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique check (email = lower(email)),
      phone text unique,
      name text,
      campus_id uuid references campuses,
      is_email_verified boolean not null default false,
      is_phone_verified boolean not null default false,
      trusted_contact_name text,
      trusted_contact_phone text,
      created_at timestamptz not null,
      suspended_at timestamptz,
      deleted_at timestamptz,
      check ((email is null) = (deleted_at is not null)),
      check ((phone is null) = (deleted_at is not null)),
      check ((trusted_contact_name is null) = (trusted_contact_phone is null))
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      created_at timestamptz not null
    );
    create index on sessions (user_id);

    create table verification_challenges (
      key text primary key,
      failed_attempt_count integer not null default 0,
      locked_until timestamptz,
      updated_at timestamptz not null
    );

    create table verification_codes (
      id uuid primary key default gen_random_uuid(),
      challenge_key text not null references verification_challenges on delete cascade,
      recipient_hmac text not null,
      code_hmac text not null,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on verification_codes (challenge_key);

    create table rate_limit_counters (
      key text primary key,
      use_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
