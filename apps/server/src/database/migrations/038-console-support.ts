import { sql, type Kysely } from 'kysely';

const addColumns = sql`
  alter table audit_entries add column request_id uuid;
  create unique index on audit_entries (request_id, action, subject_id) where request_id is not null;

  alter table bookings add column is_started_by_staff boolean not null default false;

  alter table sms_messages add column booking_id uuid;
  update sms_messages set booking_id = tracking_links.booking_id from tracking_links where last_sms_id = sms_messages.id;
  create index on sms_messages (booking_id) where booking_id is not null;

  alter table users
    drop constraint users_check1,
    add constraint users_phone_check check (
      case when deleted_at is null then phone is not null or suspended_at is not null else phone is null end
    );
`;

// Accents, case and punctuation are ignored, and the letters of Ghanaian alphabets match the Latin ones typed for them.
const createSearchFunctions = sql`
  create function build_name_vector(name text) returns tsvector language sql immutable strict parallel safe
  return to_tsvector('simple', translate(
    regexp_replace(regexp_replace(normalize(name, nfkd), '[\\u0300-\\u036f''’]', '', 'g'), '[[:punct:]]', ' ', 'g'),
    'ɛƐɔƆŋŊɖƉʋƲƒƑ', 'eeoonnddvvff'
  ));

  create function build_name_query(name text) returns tsquery language sql immutable strict parallel safe
  return (select string_agg(quote_literal(lexeme) || ':*', ' & ') from unnest(build_name_vector(name)))::tsquery;
`;

const createIndexes = sql`
  alter table users add column name_vector tsvector generated always as (build_name_vector(name)) stored;
  create index users_by_name on users using gin (name_vector) with (fastupdate = off);
  create index users_by_campus on users (campus_id, created_at, id);
  create index bookings_by_guest_phone on bookings (guest_phone, created_at) where guest_phone is not null;
  create index bookings_with_guest on bookings (created_at) where guest_name is not null;
  create index incidents_by_booking on incidents (booking_id) where booking_id is not null;
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await addColumns.execute(database);
  await createSearchFunctions.execute(database);
  await createIndexes.execute(database);
}
