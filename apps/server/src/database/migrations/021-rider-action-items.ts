import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table booking_charges add column is_cash_expected boolean not null default false;

    alter table bookings add column has_guest_sms_failed boolean not null default false;
    alter table tracking_links
      add column last_sms_id uuid unique references sms_messages on delete set null,
      add column last_sms_cash_pesewas integer not null default 0;

    alter table calls add column is_missed boolean not null default false;

    alter table payments add column cancelled_at timestamptz;
    alter table payment_attempts add column is_abandoned boolean not null default false;
  `.execute(database);
}
