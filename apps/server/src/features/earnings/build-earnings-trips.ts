import { type EarningsTerms, calculateChargeEarnings } from '@campus-ride/domain/earnings/calculate-earnings';
import type { EarningsAmounts, EarningsTrip } from '@campus-ride/domain/earnings/schemas';
import { sumEarnings } from '@campus-ride/domain/earnings/sum-earnings';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { BookingChargeRow } from '../../database/tables/bookings.ts';

interface CompletedTrip extends EarningsTerms {
  id: string;
  supportReference: string;
  destinationName: string;
  endedAt: Date;
}

interface TripCharge extends BookingChargeRow {
  /** What the ledger counts as cash kept by the driver, confirmed or not. */
  keptCashPesewas: number;
  driverRefundPesewas: number;
}

function listTripCharges(database: Database, bookingIds: string[]): Promise<TripCharge[]> {
  return database
    .selectFrom('bookingCharges as charges')
    .selectAll()
    .select([
      sql<number>`(
        select coalesce(sum(cash_pesewas), 0)::integer from settled_charges
        where booking_id = charges.booking_id and user_id = charges.user_id
      )`.as('keptCashPesewas'),
      sql<number>`(
        select coalesce(sum(amount_pesewas), 0)::integer from corrections
        where subject_id = charges.booking_id and user_id = charges.user_id and driver_id is not null
      )`.as('driverRefundPesewas'),
    ])
    .where(sql<boolean>`booking_id = any(${bookingIds})`)
    .execute();
}

function calculateEarningsAmounts(terms: EarningsTerms, charge: TripCharge): EarningsAmounts {
  const { status, amountDuePesewas } = charge;
  const paidPesewas = status === 'paid' ? amountDuePesewas : 0;
  const cashPesewas = status === 'paid' ? charge.keptCashPesewas : 0;
  const { passPesewas, commissionPesewas } = calculateChargeEarnings(terms, {
    ...charge,
    amountDuePesewas: paidPesewas,
  });
  return {
    cashPesewas,
    walletPesewas: paidPesewas - cashPesewas,
    passPesewas,
    commissionPesewas,
    refundedPesewas: charge.driverRefundPesewas,
    unconfirmedCashPesewas: status === 'cashDue' ? amountDuePesewas : 0,
    unpaidCashPesewas: status === 'unpaid' ? amountDuePesewas : 0,
  };
}

function buildEarningsTrip(trip: CompletedTrip, charges: TripCharge[]): EarningsTrip {
  const { id, supportReference, destinationName, endedAt } = trip;
  const { cashDue = [], unpaid = [], waived = [] } = Object.groupBy(charges, ({ status }) => status);
  return {
    id,
    supportReference,
    destinationName,
    completedAt: endedAt.toISOString(),
    ...sumEarnings(charges.map((charge) => calculateEarningsAmounts(trip, charge))),
    waivedPesewas: waived.reduce((sum, charge) => sum + charge.amountDuePesewas, 0),
    unconfirmedChargeIds: cashDue.map(({ chargeId }) => chargeId),
    unpaidChargeIds: unpaid.map(({ chargeId }) => chargeId),
  };
}

export async function buildEarningsTrips(database: Database, trips: CompletedTrip[]): Promise<EarningsTrip[]> {
  const charges = await listTripCharges(
    database,
    trips.map(({ id }) => id),
  );
  const chargesByBookingId = Map.groupBy(charges, ({ bookingId }) => bookingId);
  return trips.map((trip) => buildEarningsTrip(trip, chargesByBookingId.get(trip.id) ?? []));
}
