import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { reportTestPosition } from '@campus-ride/test-support/drivers';
import {
  getLatestIncident,
  ON_CALL_CONTACTS,
  reportTestProblem,
  resolveLatestIncident,
  saveTestOnCallList,
} from '@campus-ride/test-support/incidents';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import {
  createRideOnTrip,
  fetchPageHtml,
  fetchSosEvents,
  OPERATOR_PHONE,
  reportTestSos,
} from '@campus-ride/test-support/safety';
import { getSmsLink } from '@campus-ride/test-support/sms';
import { test } from '@campus-ride/test-support/sos-test';
import type { TestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

/** Returns the links of Kwesi and Efua. */
async function escalateToSecondContact(app: TestApp, rider: TestUser) {
  await saveTestOnCallList(app);
  await reportTestSos(app, rider);
  await advanceClock(app, MINUTE_MS);
  return [await getSmsLink(app, ON_CALL_CONTACTS[0].phone), await getSmsLink(app, ON_CALL_CONTACTS[1].phone)];
}

function pressAcknowledge(link: string) {
  return fetch(link, { method: 'POST', body: new URLSearchParams() });
}

test('links to the number of each person', async ({ app }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);
  await reportTestSos(app, rider, { bookingId: booking.id });

  const html = await fetchPageHtml(await getSmsLink(app, OPERATOR_PHONE));

  expect(html.match(/(?<=tel:)\+\d+/g)).toEqual([rider.phone, driver.phone, '+233244000111']);
});

test('follows the car while the ride continues', async ({ app }) => {
  const { rider, driver, booking } = await createRideOnTrip(app);
  await reportTestProblem(rider, booking);

  await advanceClock(app, 50 * SECOND_MS);
  await reportTestPosition(app, driver, await getTestStop(app, 'Engineering'));

  expect(await fetchPageHtml(await getSmsLink(app, OPERATOR_PHONE))).toContain('Near Engineering');
});

test('does not give the approaching car’s position as the rider’s', async ({ app }) => {
  const { rider, booking } = await createMatchedRide(app);

  await reportTestSos(app, rider, { bookingId: booking.id });

  expect(await fetchPageHtml(await getSmsLink(app, OPERATOR_PHONE))).toContain('No location yet');
});

test('escapes the description of a report', async ({ app }) => {
  const { rider, booking } = await createMatchedRide(app);

  await reportTestProblem(rider, booking, { description: '<b>Help</b>' });

  expect(await fetchPageHtml(await getSmsLink(app, OPERATOR_PHONE))).toContain('&lt;b&gt;Help&lt;/b&gt;');
});

test('opening the link does not acknowledge', async ({ app, rider }) => {
  await reportTestSos(app, rider);

  await fetchPageHtml(await getSmsLink(app, OPERATOR_PHONE));

  expect(await getLatestIncident(app)).toMatchObject({ status: 'open' });
});

test('Acknowledge names the link’s recipient to the rider', async ({ app, rider }) => {
  const [, efuaLink] = await escalateToSecondContact(app, rider);

  await pressAcknowledge(efuaLink);

  expect(await fetchSosEvents(rider)).toMatchObject([{ staff: { status: 'acknowledged', name: 'Efua' } }]);
});

test('a second Acknowledge shows who was first', async ({ app, rider }) => {
  const [kwesiLink, efuaLink] = await escalateToSecondContact(app, rider);
  await pressAcknowledge(efuaLink);

  const response = await pressAcknowledge(kwesiLink);

  expect(await response.text()).toContain('Efua has it');
});

test.for(['GET', 'POST'])('a %s of the link responds with 404 after the resolution', async (method, { app, rider }) => {
  await reportTestSos(app, rider);
  const link = await getSmsLink(app, OPERATOR_PHONE);

  await resolveLatestIncident(app);

  expect((await fetch(link, { method })).status).toBe(404);
});
