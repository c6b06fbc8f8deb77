import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table wallet_transactions add foreign key (booking_id) references bookings;
    alter table pass_reservations add foreign key (booking_id) references bookings;

    alter table routines
      alter column time type time using time::time,
      alter column end_date type date using end_date::date;
    alter table routine_occurrences alter column date type date using date::date;
  `.execute(database);
}
