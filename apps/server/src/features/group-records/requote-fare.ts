import { calculateLeadTimeMs } from '@campus-ride/domain/bookings/booking-window';
import type { Fare } from '@campus-ride/domain/fares/calculate-fare';
import { calculateRequotedFare } from '@campus-ride/domain/fares/group-shares';
import type { DatabaseTransaction } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { BookingGroupRow } from '../../database/tables/groups.ts';
import { listCharges } from '../booking-records/queries.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { getAvailableBalance } from '../wallet/available-balance.ts';

/** As at booking time, the organiser earns the wallet discount only with the balance to pay it. */
async function canFundWalletDiscount(
  database: DatabaseTransaction,
  { id, riderId, tariff }: BookingRow,
): Promise<boolean> {
  const charges = await listCharges(database, id);
  if (!charges.some((charge) => charge.userId === riderId && charge.paymentMethod === 'wallet')) return false;

  await lockWallet(database, riderId);
  return (await getAvailableBalance(database, riderId)) >= tariff.discountedPesewas;
}

export async function requoteFare(
  database: DatabaseTransaction,
  booking: BookingRow,
  group: BookingGroupRow,
  seatCount: number,
): Promise<Fare> {
  const { tariff, isShared, baseFarePesewas, farePesewas, discountKind } = booking;
  const hasWalletDiscount = seatCount === 1 && (await canFundWalletDiscount(database, booking));

  return calculateRequotedFare(
    tariff,
    { isShared, baseFarePesewas, farePesewas, discountKind },
    {
      seatCount,
      isShared: group.isSharingRequested,
      paymentMethod: hasWalletDiscount ? 'wallet' : 'cash',
      leadTimeMs: calculateLeadTimeMs(booking.scheduledFor, booking.createdAt),
    },
  );
}
