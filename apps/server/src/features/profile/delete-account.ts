import { ApiError } from '@campus-ride/domain/api/api-error';
import type { AccountDeletionRequest } from '@campus-ride/domain/profile/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import { claimRequestId } from '../../idempotency/request-outcomes.ts';
import { eraseIdentity } from '../auth/erase-user-data.ts';
import { getProfile, lockUser } from '../auth/queries.ts';
import { eraseBookings } from '../booking-records/erase-user-data.ts';
import { eraseCalls } from '../calls/erase-user-data.ts';
import { eraseDebtReasons } from '../debt-records/erase-user-data.ts';
import { endDriverDuty } from '../driver-actions/driver-duty.ts';
import { eraseDriver } from '../drivers/erase-user-data.ts';
import { isActiveDriver } from '../drivers/queries.ts';
import { saveDriverPayoutPhone } from '../earnings/deleted-drivers.ts';
import { eraseInviteNotifications } from '../group-records/erase-user-data.ts';
import { keepIncidentRecords } from '../incidents/keep-incident-records.ts';
import { eraseMessages } from '../messages/erase-user-data.ts';
import { eraseNotifications } from '../notifications/erase-user-data.ts';
import { eraseOffers } from '../offers/erase-user-data.ts';
import { hasPendingPayment } from '../payment-records/queries.ts';
import { erasePaymentPhones } from '../payments/erase-user-data.ts';
import { erasePayoutNumbers } from '../payouts/erase-user-data.ts';
import { erasePins } from '../pins/erase-user-data.ts';
import { eraseCorrectionReasons } from '../refunds/erase-user-data.ts';
import { eraseRidePlates, eraseRidePositions } from '../rides/erase-user-data.ts';
import { findActiveRide } from '../rides/queries.ts';
import { eraseRoutines } from '../routines/erase-user-data.ts';
import { eraseSavedTrips } from '../saved-trips/erase-user-data.ts';
import { eraseSmsMessages } from '../sms/erase-user-data.ts';
import { eraseSosDetails } from '../sos/erase-user-data.ts';
import { eraseTrackingLinks } from '../tracking/erase-user-data.ts';
import { eraseWalletActivity } from '../wallet-records/erase-user-data.ts';
import { closeWallet } from '../wallet/close-wallet.ts';
import { cancelFutureBookings } from './cancel-future-bookings.ts';

/** `keepIncidentRecords` copies what the operations after it erase. */
const ERASE_OPERATIONS = [
  eraseSosDetails,
  keepIncidentRecords,
  eraseTrackingLinks,
  eraseCalls,
  eraseMessages,
  eraseOffers,
  eraseInviteNotifications,
  eraseSavedTrips,
  eraseRidePlates,
  eraseRidePositions,
  erasePayoutNumbers,
  eraseDebtReasons,
  eraseCorrectionReasons,
  erasePaymentPhones,
  erasePins,
  eraseDriver,
  eraseNotifications,
  eraseIdentity,
  eraseWalletActivity,
  eraseSmsMessages,
];

/** The caller holds `lockUser`. */
export async function deleteLockedAccount(
  transaction: TransactionContext,
  userId: string,
  request: AccountDeletionRequest,
): Promise<void> {
  const { database, now } = transaction;
  if (await findActiveRide(database, userId)) {
    throw new ApiError('ACCOUNT_HAS_ACTIVE_RIDE', `user ${userId} is driving a ride`);
  }

  // These lock bookings, so they precede the wallet's lock.
  await cancelFutureBookings(transaction, userId, 'accountDeleted');
  if (await isActiveDriver(database, userId)) await endDriverDuty(transaction, userId);
  await eraseRoutines(transaction, userId);
  await eraseBookings(transaction, userId);

  const payoutPhone = request.payoutPhone ?? (await getProfile(database, userId)).phone;
  await closeWallet(transaction, { userId, payoutPhone, expectedBalancePesewas: request.expectedBalancePesewas });
  // The wallet's lock excludes a charge that is starting, so this check follows it.
  if (await hasPendingPayment(database, userId, now)) {
    throw new ApiError('ACCOUNT_HAS_PENDING_PAYMENT', `user ${userId} has a pending payment`);
  }

  await saveDriverPayoutPhone(database, userId, payoutPhone);
  for (const eraseData of ERASE_OPERATIONS) await eraseData(transaction, userId);
}

export function deleteAccount(context: CoreContext, userId: string, request: AccountDeletionRequest): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    if (request.requestId) await claimRequestId(transaction, request.requestId);
    await lockUser(transaction, userId);
    await deleteLockedAccount(transaction, userId, request);
  });
}
