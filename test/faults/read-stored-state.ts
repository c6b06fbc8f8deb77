import type { Database } from '@campus-ride/server/database/schema';
import { auditLedger } from '@campus-ride/server/features/ledger/audit-ledger';
import { sql, type RawBuilder } from 'kysely';

/**
 * A balance only rises during a simulated ride, so a guest's payment changes at most once: a late top-up covers a ride
 * that was announced as cash.
 */
const EXCESS_GUEST_SMS_QUERY = sql<{ id: string }>`
  select id from bookings
  where (select count(*) from sms_messages where recipient = guest_phone) > (
    select count(*) from booking_events
    where booking_id = bookings.id and (type = 'match' or booking_events.status in ('cancelled', 'noDriver'))
  ) + (
    select count(*) from ride_checks where booking_id = bookings.id and is_guest_sms_queued
  ) + (
    select count(*) from tracking_links
    where booking_id = bookings.id and last_sms_cash_pesewas = 0
      and exists (select from notifications where kind = 'cashExpected' and target ->> 'id' = bookings.id::text)
  )`;

async function listIds(database: Database, query: RawBuilder<{ id: string }>) {
  const { rows } = await query.execute(database);
  return rows.map(({ id }) => id).sort();
}

/** Work that the servers finish without a rider: every list is empty once they have recovered. */
export async function readUnfinishedWork(database: Database, chargedReferences: string[]) {
  return {
    uncreditedReferences: await listIds(
      database,
      sql`
      select unnest(${chargedReferences}::uuid[]) as id
      except select cause_id from ledger_transactions where type = 'payment'`,
    ),
    unnotifiedGuestBookingIds: await listIds(
      database,
      sql`
      select id from bookings where guest_phone is not null and status in ('cancelled', 'noDriver')
      except select booking_id from tracking_links where last_sms_key = 'ended'`,
    ),
    unescalatedSosEventIds: await listIds(
      database,
      sql`
      select id from sos_events where not exists (
        select from incident_events join sms_messages on sms_messages.id = sms_id
        where incident_id = sos_events.incident_id and purpose = 'operatorAlert' and status = 'sent'
          and updated_at >= received_at
      )`,
    ),
    deferredSosEventIds: await listIds(database, sql`select id from sos_events where is_contact_sms_deferred`),
    pendingPayoutIds: await listIds(database, sql`select id from payouts where status = 'pending'`),
    queuedSmsIds: await listIds(database, sql`select id from sms_messages where status = 'queued'`),
    openBookingIds: await listIds(
      database,
      sql`
      select id from bookings where ended_at is null
      union select booking_id from booking_charges where status in ('pending', 'cashDue')
      union select booking_id from offers where status = 'open'
      union select booking_id from waypoints
      union select booking_id from driver_searches`,
    ),
    openRideIds: await listIds(database, sql`select id from rides where ended_at is null`),
    idleTransactionProcessIds: await listIds(
      database,
      sql`
      select pid::text as id from pg_stat_activity
      where datname = current_database() and state like 'idle in transaction%'`,
    ),
  };
}

/** Each list of ids is sorted, and repeats an id whose effect was stored twice. */
export async function readStoredState(database: Database) {
  const { rows: credits } = await sql<{ reference: string; amountPesewas: number }>`
    select cause_id as reference, -amount_pesewas as amount_pesewas
    from ledger_transactions join ledger_entries on transaction_id = id
    where type = 'payment' and account = 'gateway'
  `.execute(database);

  return {
    createdBookingIds: await listIds(database, sql`select booking_id as id from booking_events where type = 'create'`),
    endedBookingIds: await listIds(
      database,
      sql`select booking_id as id from booking_events where status in ('completed', 'cancelled', 'noDriver')`,
    ),
    completedBookingIds: await listIds(database, sql`select id from bookings where status = 'completed'`),
    cancelledBookingIds: await listIds(database, sql`select id from bookings where status = 'cancelled'`),
    prematurelyExpiredBookingIds: await listIds(
      database,
      sql`select id from bookings where status = 'noDriver' and ended_at < search_started_at + interval '90 seconds'`,
    ),
    completedScheduledBookingIds: await listIds(
      database,
      sql`select id from bookings where status = 'completed' and scheduled_for is not null and routine_id is null`,
    ),
    completedRoutineBookingIds: await listIds(
      database,
      sql`select id from bookings where status = 'completed' and routine_id is not null`,
    ),
    bookedRoutineIds: await listIds(database, sql`select routine_id as id from bookings where routine_id is not null`),
    groupBookingIds: await listIds(database, sql`select id from bookings where is_group`),
    chargedMemberIds: await listIds(
      database,
      sql`select user_id as id from booking_charges join bookings on bookings.id = booking_id where user_id <> rider_id`,
    ),
    inconsistentGroupIds: await listIds(
      database,
      sql`
      select id from bookings join booking_charges on booking_id = id
      where is_group
      group by id
      having count(*) <> seat_count or sum(share_pesewas) <> fare_pesewas`,
    ),
    guestBookingIds: await listIds(database, sql`select id from bookings where guest_phone is not null`),
    excessGuestSmsBookingIds: await listIds(database, EXCESS_GUEST_SMS_QUERY),
    // A repeated form submission starts a new attempt if reconciliation has declined the previous one.
    attemptedPaymentIds: await listIds(
      database,
      sql`
      select payment_id as id from payment_attempts as attempt
      where status <> 'declined'
        or attempt_number = (select max(attempt_number) from payment_attempts where payment_id = attempt.payment_id)`,
    ),
    sosEventIds: await listIds(database, sql`select id from sos_events`),
    sosSmsIds: await listIds(database, sql`select id from sms_messages where purpose = 'sos'`),
    contactLinkSmsIds: await listIds(database, sql`select distinct contact_sms_id as id from sos_events`),
    sosStaffTokens: await listIds(
      database,
      sql`select token as id from sos_events left join incident_recipients using (incident_id)`,
    ),
    failedSmsIds: await listIds(database, sql`select id from sms_messages where status = 'failed'`),
    creditedPesewasByReference: new Map(credits.map((credit) => [credit.reference, credit.amountPesewas])),
    auditViolations: await auditLedger(database),
  };
}
