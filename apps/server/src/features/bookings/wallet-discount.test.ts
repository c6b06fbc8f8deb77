import { createBookingEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { dropAwaitedMembersEndpoint } from '@campus-ride/domain/groups/endpoints';
import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { getWalletEndpoint } from '@campus-ride/domain/wallet/endpoints';
import {
  buildTestBookingRequest,
  cancelTestBooking,
  createTestBooking,
  fetchBooking,
  fetchUpcomingBookings,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestGroup } from '@campus-ride/test-support/groups';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { buildTestPassPurchase, creditTestWallet } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

const GUEST_RIDE = { paymentMethod: 'wallet', guest: { name: 'Akos', phone: '0245550101' } } as const;

/** A guest's booking reserves 700 of `balancePesewas`. */
async function createReservation(app: TestApp, balancePesewas: number) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, balancePesewas);
  return { rider, guestBooking: await createTestBooking(app, rider, GUEST_RIDE) };
}

describe('a balance that earned a discount', () => {
  test('is reported as unavailable', async ({ app }) => {
    const { rider } = await createReservation(app, 1000);

    expect(await rider.api.request(getWalletEndpoint, {})).toMatchObject({
      balancePesewas: 1000,
      availablePesewas: 300,
    });
  });

  test('earns no discount on a second booking', async ({ app }) => {
    const { rider } = await createReservation(app, 1399);

    await expect(createTestBooking(app, rider, { paymentMethod: 'wallet' })).rejects.toMatchObject({
      code: 'INSUFFICIENT_BALANCE',
    });
  });

  test("earns no discount on a routine's booking", async ({ app }) => {
    const { rider } = await createReservation(app, 700);

    await saveTestRoutine(app, rider, { time: '10:30', paymentMethod: 'wallet' });

    const [, routineBooking] = await fetchUpcomingBookings(rider);
    expect(routineBooking).toMatchObject({ farePesewas: 800, charge: { paymentMethod: 'cash' } });
  });

  test('buys no pass', async ({ app }) => {
    const body = await buildTestPassPurchase(app, 'bundle-10');
    const { rider } = await createReservation(app, body.expectedPricePesewas);

    await expect(rider.api.request(purchasePassEndpoint, { body })).rejects.toMatchObject({
      code: 'INSUFFICIENT_BALANCE',
    });
  });

  test('is available again after a cancellation', async ({ app }) => {
    const { rider, guestBooking } = await createReservation(app, 700);

    await cancelTestBooking(rider, guestBooking);

    expect((await createTestBooking(app, rider, { paymentMethod: 'wallet' })).farePesewas).toBe(700);
  });
});

test.for([
  { balancePesewas: 1399, expectedFarePesewas: 800 },
  { balancePesewas: 1400, expectedFarePesewas: 700 },
])(
  're-quotes a lone organiser at $expectedFarePesewas when 700 of $balancePesewas is reserved',
  async ({ balancePesewas, expectedFarePesewas }, { app }) => {
    const { rider } = await createReservation(app, balancePesewas);
    const { booking } = await createTestGroup(app, rider, { paymentMethod: 'wallet' });

    await rider.api.request(dropAwaitedMembersEndpoint, { params: { id: booking.id } });

    expect((await fetchBooking(rider, booking)).farePesewas).toBe(expectedFarePesewas);
  },
);

test('reserves nothing for a discount that booking ahead earned', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 700);

  await createTestBooking(app, rider, { paymentMethod: 'wallet', leadTimeMs: 3 * HOUR_MS });

  expect((await createTestBooking(app, rider, { paymentMethod: 'wallet' })).farePesewas).toBe(700);
});

test('accepts one of a concurrent booking and pass purchase when the balance covers one', async ({ app }) => {
  const rider = await createTestRider(app);
  const body = await buildTestPassPurchase(app, 'bundle-10');
  await creditTestWallet(app, rider, body.expectedPricePesewas);
  const bookingRequest = await buildTestBookingRequest(app, rider, GUEST_RIDE);

  const results = await Promise.allSettled([
    rider.api.request(createBookingEndpoint, { body: bookingRequest }),
    rider.api.request(purchasePassEndpoint, { body }),
  ]);

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});
