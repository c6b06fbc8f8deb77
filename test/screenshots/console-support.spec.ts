import { randomUUID } from 'node:crypto';
import { refundFareEndpoint } from '@campus-ride/domain/console/bookings';
import { addIncidentNoteEndpoint } from '@campus-ride/domain/console/incidents';
import { creditRiderEndpoint, getRiderDetailsEndpoint } from '@campus-ride/domain/console/riders';
import { completeTestRide, createTestBooking, getTestStop } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { createBusyCampus, createRiderHistory, createSosScene } from '@campus-ride/test-support/browser/console-scenes';
import { DESKTOP_VIEWPORT, openConsole, PHONE_VIEWPORT } from '@campus-ride/test-support/browser/console-test';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { acknowledgeLatestIncident, reportTestProblem } from '@campus-ride/test-support/incidents';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createTestStaff, sendStaffAction } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from '@playwright/test';

test('console-sign-in', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/console');

  await expect(page.getByLabel('Email')).toBeVisible();
  await captureScreen(page, 'console-sign-in');
});

for (const [prefix, viewport] of Object.entries({ console: DESKTOP_VIEWPORT, 'console-small': PHONE_VIEWPORT })) {
  test(`${prefix}-live`, async ({ app, page }) => {
    await createBusyCampus(app);
    await openConsole(page, await createTestStaff(app), '/', viewport);

    await expect(page.getByText('No driver yet, 38 s')).toBeVisible();
    await captureScreen(page, `${prefix}-live`);
  });

  test(`${prefix}-incident`, async ({ app, page }) => {
    const incident = await createSosScene(app);
    await acknowledgeLatestIncident(app);
    await sendStaffAction(app, addIncidentNoteEndpoint, incident, {
      message: 'Spoke to Ama. Campus security is on the way.',
    });
    await openConsole(page, await createTestStaff(app), `/incidents/${incident.id}`, viewport);

    await expect(page.getByText('Open · Efua has it')).toBeVisible();
    await captureScreen(page, `${prefix}-incident`);
  });

  test(`${prefix}-ride`, async ({ app, page }) => {
    const { booking } = await createRiderHistory(app);
    await openConsole(page, await createTestStaff(app), `/rides/${booking.id}`, viewport);

    await expect(page.getByText('Dropped off at Main Library')).toBeVisible();
    await captureScreen(page, `${prefix}-ride`);
  });
}

test('console-live-empty', async ({ app, page }) => {
  await openConsole(page, await createTestStaff(app, { role: 'dispatcher' }));

  await expect(page.getByText('No rides right now')).toBeVisible();
  await captureScreen(page, 'console-live-empty');
});

test('console-offer', async ({ app, page }) => {
  await createTestDriver(app);
  await createTestDriver(app, { name: 'Yaw Ofori', position: await getTestStop(app, 'Main Library') });
  await createRequestedRide(app);
  await openConsole(page, await createTestStaff(app));

  await page.getByRole('button', { name: 'Actions for Ama Owusu' }).click();
  await page.getByRole('menuitem', { name: 'Offer to…' }).click();
  await page.getByRole('radio', { name: 'Yaw Ofori' }).check();

  await captureScreen(page, 'console-offer');
});

test('console-small-menu', async ({ app, page }) => {
  await openConsole(page, await createTestStaff(app), '/staff', PHONE_VIEWPORT);

  await page.getByRole('button', { name: 'Menu' }).click();

  await expect(page.getByRole('link', { name: 'Audit log' })).toBeVisible();
  await captureScreen(page, 'console-small-menu');
});

test('console-small-search', async ({ app, page }) => {
  await createMatchedRide(app);
  await openConsole(page, await createTestStaff(app), '/search?query=ama', PHONE_VIEWPORT);

  await expect(page.getByRole('list', { name: 'Rides' })).toBeVisible();
  await captureScreen(page, 'console-small-search');
});

test('console-offline', async ({ app, page, context }) => {
  await createMatchedRide(app);
  await openConsole(page, await createTestStaff(app));
  await page.locator('[data-map-status="idle"]').waitFor();

  await context.setOffline(true);

  await expect(page.getByText('Connection lost.')).toBeVisible();
  await expect(page.getByText('Not live.')).toBeVisible();
  await captureScreen(page, 'console-offline');
});

test('console-incidents', async ({ app, page }) => {
  const rider = await createTestRider(app, { name: 'Kofi Boateng' });
  const booking = await completeTestRide(app, await createTestBooking(app, rider));
  await reportTestProblem(rider, booking, {
    category: 'fare',
    description: 'The driver asked for more than the app showed.',
  });
  await acknowledgeLatestIncident(app);
  await reportTestProblem(rider, booking, {
    category: 'lostItem',
    description: 'I left a blue backpack on the back seat.',
  });
  await createSosScene(app);
  await openConsole(page, await createTestStaff(app), '/incidents');

  await expect(page.getByRole('link', { name: 'SOS from Ama Owusu' })).toBeVisible();
  await captureScreen(page, 'console-incidents');
});

test('console-search', async ({ app, page }) => {
  await createRiderHistory(app);
  await openConsole(page, await createTestStaff(app), '/search?query=024+123+4567');

  await expect(page.getByRole('link', { name: 'Ama Owusu' })).toBeVisible();
  await captureScreen(page, 'console-search');
});

test('console-rider', async ({ app, page }) => {
  const { rider } = await createRiderHistory(app);
  await openConsole(page, await createTestStaff(app), `/riders/${rider.id}`);

  await expect(page.getByRole('link', { name: 'Main Gate to Unity Hall' })).toBeVisible();
  await captureScreen(page, 'console-rider');
});

test('console-refund', async ({ app, page }) => {
  const { booking } = await createRiderHistory(app);
  await openConsole(page, await createTestStaff(app), `/rides/${booking.id}`);

  await page.getByRole('button', { name: 'Refund' }).click();
  await page.getByText('Part of it').click();
  await page.getByLabel('Amount').fill('5');
  await page.getByLabel('Reason').fill('The driver stopped for fuel on the way');

  await captureScreen(page, 'console-refund');
});

test('console-staff', async ({ app, page }) => {
  await createTestStaff(app, { name: 'Kwesi Appiah', email: 'kwesi@example.com', role: 'dispatcher' });
  await createTestStaff(app, { name: 'Abena Frimpong', email: 'abena@example.com', role: 'dispatcher' });
  await openConsole(page, await createTestStaff(app, { email: 'efua@example.com' }), '/staff');

  await expect(page.getByText('kwesi@example.com')).toBeVisible();
  await captureScreen(page, 'console-staff');
});

test('console-audit-log', async ({ app, page }) => {
  const admin = await createTestStaff(app);
  const { rider, booking } = await createRiderHistory(app);
  const params = { id: rider.id };
  const refund = { id: randomUUID(), payerId: rider.id, amountPesewas: 500, borneBy: 'driver' };
  await admin.api.request(getRiderDetailsEndpoint, { params });
  await admin.api.request(refundFareEndpoint, {
    params: { id: booking.id },
    body: { ...refund, reason: 'Stopped for fuel on the way' },
  });
  await admin.api.request(creditRiderEndpoint, {
    params,
    body: { id: randomUUID(), amountPesewas: 1000, reason: 'Late for an exam' },
  });
  await openConsole(page, admin, '/audit-log');

  await expect(page.getByText('Late for an exam')).toBeVisible();
  await captureScreen(page, 'console-audit-log');
});

for (const path of ['rides', 'riders']) {
  test(`console-${path}`, async ({ app, page }) => {
    await createRiderHistory(app);
    await openConsole(page, await createTestStaff(app), `/${path}`);

    await expect(page.getByRole('table')).toContainText('Ama Owusu');
    await captureScreen(page, `console-${path}`);
  });
}
