import { completeTestRide, createTestBooking, createTestPinLocation } from '@campus-ride/test-support/bookings';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { getLatestIncident } from '@campus-ride/test-support/incidents';
import { reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { deliverQueuedSms } from '@campus-ride/test-support/sms';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';

const PIN_LABEL = 'Private label';

/** A rider has paid for a ride to a labelled pin, booked a guest's ride from it, and raised an SOS. */
async function createRecords(app) {
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  const pin = await createTestPinLocation(app, rider, PIN_LABEL);
  await creditTestWallet(app, rider, 2000);
  const pastBooking = await createTestBooking(app, rider, {
    pickup: 'Main Library',
    dropOff: pin,
    paymentMethod: 'wallet',
  });
  await completeTestRide(app, pastBooking);
  const booking = await createTestBooking(app, rider, { pickup: pin, guest: { name: 'Kofi', phone: '+233501234567' } });
  await acceptTestOffer(app, await createTestDriver(app, { plate: 'GR 120-23' }));
  await reportTestSos(app, rider, { bookingId: pastBooking.id });
  await deliverQueuedSms(app);
  return { rider, booking, pastBooking, incident: await getLatestIncident(app) };
}

/** Returns every string in the responses of the routes that read `records`. */
async function fetchVisibleText(app, { rider, booking, pastBooking, incident }) {
  const { sessionToken } = await createTestStaff(app);
  const campusPaths = ['live', 'bookings', 'bookings?state=open', 'incidents', 'riders', 'audit-entries'];
  const paths = [
    `search?query=${rider.email}`,
    `riders/${rider.id}`,
    `riders/${rider.id}/bookings`,
    `bookings/${booking.id}`,
    `bookings/${pastBooking.id}`,
    `incidents/${incident.id}`,
    'incident-status',
    ...campusPaths.map((path) => `campuses/${app.campusId}/${path}`),
  ];

  const strings = [];
  for (const path of paths) {
    const response = await app.fastify.inject({
      url: `/api/console/${path}`,
      headers: { authorization: `Bearer ${sessionToken}` },
    });
    expect(response.statusCode).toBe(200);
    strings.push(...response.body.match(/"[^"]*"/g));
  }
  return strings.join('\n');
}

test('staff see no pin label', async ({ app }) => {
  const records = await createRecords(app);

  expect(await fetchVisibleText(app, records)).not.toContain(PIN_LABEL);
});

test('staff see no pickup code', async ({ app }) => {
  const records = await createRecords(app);

  // The digits can also occur inside an id, a phone number or a timestamp.
  expect(await fetchVisibleText(app, records)).not.toMatch(
    new RegExp(`(?<![\\w-])${records.booking.pickupCode}(?![\\w-])`),
  );
});

test('staff see no link token from any SMS', async ({ app }) => {
  const records = await createRecords(app);
  const tokens = app.smsSender.messages.flatMap(({ text }) => text.match(/(?<=\/)[\w-]{20,}/g) ?? []);

  expect(await fetchVisibleText(app, records)).not.toMatch(new RegExp(tokens.join('|')));
});
