import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add column accountless_phone text,
      drop constraint users_check,
      drop constraint users_phone_check,
      add constraint users_email_null_check check (
        (email is null) = (deleted_at is not null or accountless_phone is not null)
      ),
      add constraint users_phone_check check (
        case when email is null then phone is null else phone is not null or suspended_at is not null end
      );

    create unique index on users (accountless_phone, campus_id);

    drop index bookings_with_guest;
    create index bookings_with_guest on bookings (campus_id, created_at) where guest_name is not null;

    create table staff_bookings (
      booking_id uuid primary key references bookings,
      request_id uuid not null,
      car_number integer not null check (car_number between 1 and car_count),
      car_count integer not null,
      unique (request_id, car_number)
    );
  `.execute(database);
}
