import { ApiError } from '@campus-ride/domain/api/api-error';
import type { RefundBearer } from '@campus-ride/domain/corrections/schemas';
import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow, BookingChargeRow } from '../../database/tables/bookings.ts';
import type { CorrectionRow } from '../../database/tables/corrections.ts';
import { lockBookingInScope } from '../booking-records/lock-booking.ts';
import { listCharges } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { type CorrectionRequest, listReplayedCorrections } from './corrections.ts';
import { refundCharge } from './refund-charge.ts';

export interface BookingRefundRequest extends CorrectionRequest {
  bookingId: string;
  /** Limits the refund to one payer. A group's partial refund requires it. */
  payerId?: string;
  borneBy: RefundBearer;
}

interface Refund {
  userId: string;
  amountPesewas: number;
  isBundleRideRestored: boolean;
  /** The account is deleted, so the amount is a refund due. */
  isWalletClosed: boolean;
}

export interface BookingRefundResult {
  refunds: Refund[];
  unconfirmedPayerIds: string[];
}

async function refundCharges(
  transaction: TransactionContext,
  request: BookingRefundRequest,
  booking: BookingRow,
  charges: BookingChargeRow[],
): Promise<void> {
  if (request.amountPesewas !== undefined && charges.length > 1) {
    throw new ApiError(
      'INVALID_REQUEST',
      `booking ${booking.id} has ${charges.length} payers, so an amount requires a payer`,
    );
  }
  const refundableCharges = charges.filter(({ refundedAt }) => refundedAt === null);
  if (refundableCharges.length === 0)
    throw new ApiError('NOTHING_TO_CORRECT', `booking ${booking.id} is already refunded`);

  const driverId = request.borneBy === 'driver' ? booking.driverId : null;
  for (const charge of refundableCharges.filter(({ status }) => status === 'paid')) {
    await refundCharge(transaction, { ...request, booking, charge, driverId });
  }
  await markBookingChanged(transaction, booking.id);
}

/** Covers what `listReplayedCorrections` does not: the payer, the bearer, and whether the refund was of the whole fare. */
function isSameRefund(correction: CorrectionRow, request: BookingRefundRequest, charges: BookingChargeRow[]): boolean {
  const charge = charges.find(({ userId }) => userId === correction.userId);
  const borneBy = correction.driverId === null ? 'operator' : 'driver';
  if (!charge || borneBy !== request.borneBy) return false;
  return request.amountPesewas !== undefined || charge.refundedAt !== null;
}

function listRefunds(database: Database, correctionId: string): Promise<Refund[]> {
  return database
    .selectFrom('corrections')
    .innerJoin('wallets', 'wallets.userId', 'corrections.userId')
    .innerJoin('bookingCharges', (join) =>
      join.onRef('bookingId', '=', 'subjectId').onRef('bookingCharges.userId', '=', 'corrections.userId'),
    )
    .select(['corrections.userId', 'amountPesewas', 'isBundleRideRestored'])
    .select(sql<boolean>`wallets.closed_at is not null`.as('isWalletClosed'))
    .where('corrections.id', '=', correctionId)
    .orderBy('corrections.userId')
    .execute();
}

/**
 * Credits wallets with `amountPesewas`, or else with all that each payer paid by wallet or cash and has not had back.
 * Payers whose cash is unconfirmed or unpaid are only listed, and a later request can refund them.
 */
export async function refundBooking(
  transaction: TransactionContext,
  request: BookingRefundRequest,
): Promise<BookingRefundResult> {
  const { database } = transaction;
  const { bookingId, payerId } = request;
  const booking = await lockBookingInScope(database, bookingId, request);
  if (booking.status !== 'completed') {
    throw new ApiError('BOOKING_STATUS_CONFLICT', `booking ${bookingId} is ${booking.status}, so nothing was charged`);
  }
  const charges = (await listCharges(database, bookingId)).filter(
    ({ userId }) => payerId === undefined || userId === payerId,
  );
  if (charges.length === 0) throw new ApiError('NOT_FOUND', `booking ${bookingId} has no payer ${payerId}`);

  const storedCorrections = await listReplayedCorrections(database, request, {
    kind: 'fareRefund',
    subjectId: bookingId,
  });
  if (!storedCorrections.every((correction) => isSameRefund(correction, request, charges))) {
    throw new ApiError('ID_CONFLICT', `correction id ${request.id} belongs to a refund with other details`);
  }
  if (storedCorrections.length === 0) await refundCharges(transaction, request, booking, charges);

  const unconfirmedCharges = charges.filter(({ status }) => status === 'cashDue' || status === 'unpaid');
  return {
    refunds: await listRefunds(database, request.id),
    unconfirmedPayerIds: unconfirmedCharges.map(({ userId }) => userId),
  };
}
