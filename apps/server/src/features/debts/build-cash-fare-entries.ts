import { calculateChargeEarnings } from '@campus-ride/domain/earnings/calculate-earnings';
import type { BookingRow, BookingChargeRow } from '../../database/tables/bookings.ts';
import { getDriverId } from '../booking-records/get-driver-id.ts';
import { buildEarningsEntries } from '../ledger/build-earnings-entries.ts';
import type { LedgerEntry } from '../ledger/post-ledger-transaction.ts';

/** The entries that pay the driver the cash part of `charge` from `source`, less the commission on that part. */
export function buildCashFareEntries(
  booking: BookingRow,
  charge: BookingChargeRow,
  source: Omit<LedgerEntry, 'amountPesewas'>,
): LedgerEntry[] {
  const { amountDuePesewas } = charge;
  const wholeCommissionPesewas = calculateChargeEarnings(booking, charge).commissionPesewas;
  const passCommissionPesewas = calculateChargeEarnings(booking, { ...charge, amountDuePesewas: 0 }).commissionPesewas;
  return [
    { ...source, amountPesewas: -amountDuePesewas },
    ...buildEarningsEntries(getDriverId(booking), amountDuePesewas, wholeCommissionPesewas - passCommissionPesewas),
  ];
}
