import { createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';
import { listExpectedCashCharges } from './cash-due.ts';

test('expects cash for the later drop-off when one balance covers one of two bookings', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  const options = { seatCount: 2, paymentMethod: 'wallet' } as const;
  const ownBooking = await createTestBooking(app, rider, options);
  const guestBooking = await createTestBooking(app, rider, {
    ...options,
    guest: { name: 'Akos', phone: '0245550101' },
  });

  const charges = await listExpectedCashCharges(app.context.database, [ownBooking.id, guestBooking.id, ownBooking.id]);

  expect(charges).toMatchObject([{ bookingId: ownBooking.id, amountDuePesewas: 1200 }]);
});
