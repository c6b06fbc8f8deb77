import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import type { CoreContext } from '../context.ts';
import { recordAuditView } from '../features/audit-log/record-audit-entry.ts';
import { getPickupTime } from '../features/booking-records/booking-times.ts';
import { getUserRecord } from '../features/support/get-user-record.ts';
import { getCliActor } from './cli-request.ts';
import { formatPaymentTable, formatDebtTable, formatCorrectionTable } from './format-money-tables.ts';
import { formatTable, formatTimestamp } from './format-table.ts';

export async function printUser(context: CoreContext, userId: string): Promise<void> {
  const record = await getUserRecord(context, userId);
  const { user, driverBalancePesewas, payments, debts, corrections } = record;
  await recordAuditView(context, getCliActor(), { type: 'rider', id: userId }, user.campusId);
  console.log(
    formatTable(
      ['User', user.id],
      [
        ['Name', user.name],
        ['Email', user.email ?? (user.name === null ? 'account deleted' : 'no account')],
        ['Phone', user.phone && formatPhoneNumber(user.phone)],
        ['Joined', formatTimestamp(user.createdAt)],
        ['Suspended', user.suspendedAt && formatTimestamp(user.suspendedAt)],
        ['Wallet', formatCedis(record.balancePesewas)],
        ['Of which goodwill', formatCedis(record.goodwillPesewas)],
        ['Balance as a driver', driverBalancePesewas === null ? null : formatCedis(driverBalancePesewas)],
      ],
    ),
  );

  const bookingRows = record.bookings.map((booking) => [
    booking.supportReference,
    formatTimestamp(getPickupTime(booking)),
    booking.role,
    `${booking.pickup.name} to ${booking.dropOff.name}`,
    formatCedis(booking.farePesewas),
    booking.status,
  ]);
  const purchaseRows = record.passPurchases.map((purchase) => [
    purchase.id,
    formatTimestamp(purchase.createdAt),
    formatPassName(purchase.terms),
    formatCedis(purchase.pricePesewas),
    purchase.withdrawnAt ? 'withdrawn' : formatCedis(purchase.refundablePesewas),
  ]);
  if (bookingRows.length > 0) console.log(formatTable(['Booking', 'For', 'As', 'Trip', 'Fare', 'Status'], bookingRows));
  if (payments.length > 0) console.log(formatPaymentTable(payments));
  if (purchaseRows.length > 0) {
    console.log(formatTable(['Purchase', 'Bought', 'Pass', 'Price', 'Unused'], purchaseRows));
  }
  if (debts.length > 0) console.log(formatDebtTable(debts));
  if (corrections.length > 0) console.log(formatCorrectionTable(corrections));
}
