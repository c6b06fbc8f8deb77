import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, createTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { fetchPageHtml } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { getSmsLink, listSmsTexts } from '@campus-ride/test-support/sms';
import { reportFirstSms } from '@campus-ride/test-support/sms-reports';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { sendGuestSms } from './send-guest-sms.ts';

const guest = { name: 'Kofi Boateng', phone: '+233201112222' };

async function runBookAndCancelLoop(app: TestApp, iterationCount: number) {
  const rider = await createTestRider(app);
  for (let index = 0; index < iterationCount; index += 1) {
    await cancelTestBooking(rider, await createTestBooking(app, rider, { guest }));
  }
  await runDueJobs(app);
  return rider;
}

test('is complete without its link', async ({ app }) => {
  const { booking } = await createMatchedRide(app, { guest, pickup: 'Ɔdɔ Hostel' });

  const [text] = await listSmsTexts(app, guest.phone);

  expect(text?.split('\n')).toEqual([
    'Ama Owusu booked you a Campus Ride from Odo Hostel to Main Library.',
    'Driver: Kwame, White Toyota Vitz, AS 4821-24.',
    `Pickup code: ${booking.pickupCode}.`,
    'Pay the driver GHS 8 in cash.',
    expect.stringMatching(/^Track: http/),
  ]);
});

test('identifies a booker by phone number if an SMS cannot carry their name', async ({ app }) => {
  const driver = await createTestDriver(app);
  await createTestBooking(app, await createTestRider(app, { name: '王伟', phone: '+233241234567' }), { guest });

  await acceptTestOffer(app, driver);

  expect((await listSmsTexts(app, guest.phone))[0]).toMatch(/^024 123 4567 booked you a Campus Ride/);
});

test('links to a page that needs no account', async ({ app }) => {
  await createMatchedRide(app, { guest });

  expect(await fetchPageHtml(await getSmsLink(app, guest.phone))).toContain('Kofi’s ride');
});

test('asks for no cash when the wallet pays', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  await createTestBooking(app, rider, { guest, paymentMethod: 'wallet', remainderMethod: 'wallet' });

  await acceptTestOffer(app, await createTestDriver(app));

  expect(await listSmsTexts(app, guest.phone)).toEqual([expect.stringContaining('Nothing to pay.')]);
});

test('is not repeated when its job runs again', async ({ app }) => {
  const { booking } = await createMatchedRide(app, { guest });
  await runDueJobs(app);

  await sendGuestSms(app.context, { bookingId: booking.id });

  expect(await listSmsTexts(app, guest.phone)).toHaveLength(1);
});

test('names the new driver after a rematch', async ({ app }) => {
  const { driver, booking } = await createMatchedRide(app, { guest });
  await runDueJobs(app);
  await driver.api.request(cancelAssignmentEndpoint, { params: { id: booking.id } });

  await acceptTestOffer(app, await createTestDriver(app, { name: 'Abena Darko', plate: 'GT 1000-25' }));

  expect((await listSmsTexts(app, guest.phone))[1]).toContain('New driver: Abena, White Toyota Vitz, GT 1000-25.');
});

test('reports a cancellation', async ({ app }) => {
  const { rider, booking } = await createMatchedRide(app, { guest });
  await runDueJobs(app);

  await cancelTestBooking(rider, booking);

  expect((await listSmsTexts(app, guest.phone))[1]).toBe(
    'Campus Ride: the ride Ama Owusu booked for you from Unity Hall to Main Library on Mon 11 Jan, 9:41 am was cancelled. Nothing to pay.',
  );
});

test('names the pickup date of a cancelled scheduled ride', async ({ app }) => {
  const rider = await createTestRider(app);

  await cancelTestBooking(
    rider,
    await createTestBooking(app, rider, { guest, scheduledFor: '2027-01-13T07:30:00.000Z' }),
  );

  expect(await listSmsTexts(app, guest.phone)).toEqual([
    expect.stringContaining('on Wed 13 Jan, 7:30 am was cancelled'),
  ]);
});

test('reports that no driver was found', async ({ app }) => {
  await createTestBooking(app, await createTestRider(app), { guest });

  await advanceClock(app, 90 * SECOND_MS);

  expect(await listSmsTexts(app, guest.phone)).toEqual([expect.stringContaining('found no driver')]);
});

test('stops a book-and-cancel loop at 12 SMS messages', async ({ app }) => {
  await runBookAndCancelLoop(app, 13);

  expect(await listSmsTexts(app, guest.phone)).toHaveLength(12);
});

test('tells the booker when a cap drops the SMS', async ({ app }) => {
  const rider = await runBookAndCancelLoop(app, 13);

  expect(await fetchNotifications(rider, 'guestSmsRefused')).toMatchObject([{ title: 'We couldn’t text Kofi' }]);
});

test('tells the booker when the gateway refuses every attempt', async ({ app }) => {
  app.context.logger.level = 'silent';
  app.smsSender.refusedRecipients.add(guest.phone);
  const rider = await runBookAndCancelLoop(app, 1);

  await advanceClock(app, 10 * MINUTE_MS);

  expect(await fetchNotifications(rider, 'guestSmsRefused')).toMatchObject([
    { body: 'Our text didn’t reach 020 111 2222. Please pass on the ride’s details yourself.' },
  ]);
});

describe('a delivery report', () => {
  test('of a failure is shown on the booking', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app, { guest });

    await reportFirstSms(app, guest.phone, 'failed');

    expect((await fetchBooking(rider, booking)).hasGuestSmsFailed).toBe(true);
  });

  test('of a late delivery clears the failure', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app, { guest });
    await reportFirstSms(app, guest.phone, 'failed');

    await reportFirstSms(app, guest.phone, 'delivered');

    expect((await fetchBooking(rider, booking)).hasGuestSmsFailed).toBe(false);
  });

  test('about a superseded SMS is ignored', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app, { guest });
    await runDueJobs(app);
    await cancelTestBooking(rider, booking);

    await reportFirstSms(app, guest.phone, 'failed');

    expect((await fetchBooking(rider, booking)).hasGuestSmsFailed).toBe(false);
  });
});
