import { calculateLeadTimeMs } from '@campus-ride/domain/bookings/booking-window';
import { calculateFare, type Fare } from '@campus-ride/domain/fares/calculate-fare';
import { calculatePassCover } from '@campus-ride/domain/fares/calculate-pass-cover';
import { getRemainderMethod } from '@campus-ride/domain/fares/get-remainder-method';
import type { PaymentMethod, Tariff } from '@campus-ride/domain/fares/schemas';
import type { RoutinePayment } from '@campus-ride/domain/routines/schemas';
import type { Database } from '../../database/schema.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { findUsablePass } from '../pass-records/queries.ts';
import { getAvailableBalance } from '../wallet/available-balance.ts';
import type { Occurrence } from './occurrences.ts';

export interface OccurrencePrice extends RoutinePayment {
  fare: Fare;
}

/** Falls back to cash if the routine's pass is unusable, or if its wallet cannot cover a wallet discount. */
export async function priceOccurrence(
  database: Database,
  routine: RoutineRow,
  { rideAt, requestedAt }: Occurrence,
  tariff: Tariff,
): Promise<OccurrencePrice> {
  function calculatePrice(paymentMethod: PaymentMethod): OccurrencePrice {
    const leadTimeMs = calculateLeadTimeMs(rideAt, requestedAt);
    const fare = calculateFare(tariff, { ...routine, paymentMethod, leadTimeMs });
    const passCoverPesewas = paymentMethod === 'pass' ? calculatePassCover(tariff, fare.farePesewas) : 0;
    return { fare, paymentMethod, amountDuePesewas: fare.farePesewas - passCoverPesewas, warning: null };
  }

  const { riderId: userId, campusId } = routine;
  if (routine.paymentMethod === 'pass' && !(await findUsablePass(database, { userId, campusId, pickupAt: rideAt }))) {
    return { ...calculatePrice('cash'), warning: 'noPass' };
  }

  const price = calculatePrice(routine.paymentMethod);
  if (getRemainderMethod(routine) === 'cash') return price;
  if ((await getAvailableBalance(database, userId)) >= price.amountDuePesewas) return price;
  return { ...(price.fare.discountKind === 'wallet' ? calculatePrice('cash') : price), warning: 'lowBalance' };
}
