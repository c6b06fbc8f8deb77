import { sql } from 'kysely';
import { completeTestRide } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { requestTestRide } from './pooling.ts';

/** Stores copies of one completed booking over the previous 29 days. They have no charges and no ledger entries. */
export async function storeReportHistory(app: TestApp, bookingCount: number) {
  const { id } = await completeTestRide(app, (await requestTestRide(app)).booking);

  await sql`
    with draws as (
      select number, abs(hashint4(number)::bigint) as draw from generate_series(1, ${bookingCount}::integer) as number
    ), requests as (
      select *, date_trunc('day', ${app.context.clock.now()}::timestamptz, 'UTC') - interval '1 day' * (1 + draw % 29)
        + interval '1 hour' * (array[6, 7, 7, 7, 8, 8, 9, 9, 10, 11, 12, 13, 13, 14, 15, 16, 16, 17, 17, 17, 18, 19, 20, 21])[1 + draw / 29 % 24]
        + interval '1 minute' * (number % 60) as pickup_at,
        (select array_agg(id order by name) from stops) as stop_ids
      from draws
    )
    insert into bookings (id, rider_id, campus_id, status, pickup, drop_off, distance_meters, duration_seconds, route_polyline,
      tariff, commission_basis_points, seat_count, is_shared, base_fare_pesewas, fare_pesewas, pickup_code, driver_id, ride_id,
      match_kind, created_at, scheduled_for, arrived_at, picked_up_at, ended_at)
    select gen_random_uuid(), rider_id, campus_id, case when number % 30 = 0 then 'noDriver' else status end,
      pickup || jsonb_build_object('stopId', stop_ids[1 + least(draw % 41, draw % 37, draw % 31)]), drop_off, distance_meters,
      duration_seconds, route_polyline, tariff, commission_basis_points, seat_count, is_shared, base_fare_pesewas, fare_pesewas,
      pickup_code, case when number % 30 > 0 then driver_id end, case when number % 30 > 0 then ride_id end,
      case when number % 30 > 0 then match_kind end, pickup_at, case when number % 7 = 0 then pickup_at + interval '2 minutes' end,
      pickup_at + interval '1 second' * (draw % 311), pickup_at + interval '6 minutes', pickup_at + interval '12 minutes'
    from bookings, requests
    where id = ${id} and (extract(isodow from pickup_at) < 6 or number % 2 = 0)
  `.execute(app.context.database);
}
