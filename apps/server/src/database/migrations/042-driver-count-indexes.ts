import { sql, type Kysely } from 'kysely';

/** The console totals every driver's recent trips. With these columns, it reads them from the indexes alone. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index bookings_by_driver;
    create index bookings_by_driver on bookings (driver_id, ended_at) include (id, status) where driver_id is not null;

    create index booking_charges_by_booking on booking_charges (booking_id)
      include (user_id, remainder_method, amount_due_pesewas);
  `.execute(database);
}
