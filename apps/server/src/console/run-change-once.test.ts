import { randomUUID } from 'node:crypto';
import {
  confirmFareCashEndpoint,
  offerBookingEndpoint,
  reverseFareDebitEndpoint,
} from '@campus-ride/domain/console/bookings';
import { addClosureEndpoint, addRoadClosureEndpoint } from '@campus-ride/domain/console/campus-calendar';
import { saveStopEndpoint } from '@campus-ride/domain/console/campus-settings';
import { removeDriverPhotoEndpoint, setDriverPhotoEndpoint } from '@campus-ride/domain/console/drivers';
import { markRefundPaidEndpoint } from '@campus-ride/domain/console/money';
import {
  resetRiderEmailEndpoint,
  resetRiderPhoneEndpoint,
  resolveDebtEndpoint,
} from '@campus-ride/domain/console/riders';
import { editStaffEndpoint } from '@campus-ride/domain/console/staff';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { findTestStop } from '@campus-ride/test-support/campus-edits';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { completeWalletRide } from '@campus-ride/test-support/payouts';
import { FARM_STRETCH } from '@campus-ride/test-support/road-closures';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff, listTestAuditEntries } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, deleteTestAccount } from '@campus-ride/test-support/wallet';
import sharp from 'sharp';
import { expect } from 'vitest';
import { saveDriverPhoto } from '../features/drivers/driver-photos.ts';
import { listRefundsDue } from '../features/refunds/refunds-due.ts';

const CLOSURE = { startsAt: '2027-01-11T12:00:00.000Z', endsAt: '2027-01-11T18:00:00.000Z', message: 'Graduation' };

/** Returns a function that sends the request as one admin, with the same body `id` each time. */
async function createSender(app: TestApp, endpoint, params, values = {}) {
  const { api } = await createTestStaff(app);
  const body = { id: randomUUID(), reason: 'Asked by phone', ...values };
  return (overrides = {}) => api.request(endpoint, { params, body: { ...body, ...overrides } });
}

async function prepareCashConfirmation(app: TestApp) {
  const booking = await createTestBooking(app, await createTestRider(app), { paymentMethod: 'cash' });
  await completeTestRide(app, booking);
  return createSender(app, confirmFareCashEndpoint, { id: booking.id });
}

async function prepareDebitReversal(app: TestApp) {
  const { rider, booking } = await completeWalletRide(app, await createTestDriver(app));
  return createSender(app, reverseFareDebitEndpoint, { id: booking.id }, { payerId: rider.id });
}

async function prepareDebtWaiver(app: TestApp) {
  const { debt } = await createUnpaidRide(app, await createTestRider(app));
  return createSender(app, resolveDebtEndpoint, { id: debt.id }, { resolution: 'waived' });
}

async function prepareManualRefund(app: TestApp) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  await deleteTestAccount(rider);
  const [refund] = await listRefundsDue(app.context.database, {});
  return createSender(app, markRefundPaidEndpoint, { id: refund?.id });
}

function prepareClosure(app: TestApp) {
  return createSender(app, addClosureEndpoint, { campusId: app.campusId }, CLOSURE);
}

function prepareRoadClosure(app: TestApp) {
  return createSender(app, addRoadClosureEndpoint, { campusId: app.campusId }, { ...CLOSURE, ends: FARM_STRETCH });
}

async function preparePhoneReset(app: TestApp) {
  const { id } = await createTestRider(app);
  return createSender(app, resetRiderPhoneEndpoint, { id }, { phone: '+233207654321' });
}

async function prepareEmailReset(app: TestApp) {
  const { id } = await createTestRider(app);
  return createSender(app, resetRiderEmailEndpoint, { id }, { email: 'new@example.com' });
}

async function prepareOffer(app: TestApp) {
  await createTestDriver(app);
  const { id } = await createTestBooking(app, await createTestRider(app));
  await runDueJobs(app);
  const otherDriver = await createTestDriver(app);
  return createSender(app, offerBookingEndpoint, { id }, { driverId: otherDriver.id });
}

async function preparePhotoUpload(app: TestApp) {
  const { id } = await createTestDriver(app);
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  const contentBase64 = (await image.png().toBuffer()).toString('base64');
  return createSender(app, setDriverPhotoEndpoint, { id }, { contentBase64 });
}

async function preparePhotoRemoval(app: TestApp) {
  const { id } = await createTestDriver(app);
  await saveDriverPhoto(app.context.database, id, Buffer.from('photo'));
  return createSender(app, removeDriverPhotoEndpoint, { id });
}

async function prepareStaffEdit(app: TestApp) {
  const { id, name, email, phone, campusIds } = await createTestStaff(app);
  return createSender(app, editStaffEndpoint, { id }, { name, email, phone, campusIds, role: 'dispatcher' });
}

/** A new stop with a removed stop's name takes over that stop's id. */
async function prepareStopRestoration(app: TestApp) {
  const { id, ...details } = await findTestStop(app, 'Unity Hall');
  await app.context.database.updateTable('stops').set({ isActive: false }).where('id', '=', id).execute();
  return createSender(app, saveStopEndpoint, { campusId: app.campusId, id: randomUUID() }, details);
}

test.for([
  { action: 'booking.confirmCash', prepareRequest: prepareCashConfirmation },
  { action: 'booking.reverseDebit', prepareRequest: prepareDebitReversal },
  { action: 'debt.resolve', prepareRequest: prepareDebtWaiver },
  { action: 'refundDue.markPaid', prepareRequest: prepareManualRefund },
  { action: 'closure.add', prepareRequest: prepareClosure },
  { action: 'roadClosure.add', prepareRequest: prepareRoadClosure },
  { action: 'rider.resetPhone', prepareRequest: preparePhoneReset },
  { action: 'rider.resetEmail', prepareRequest: prepareEmailReset },
  { action: 'booking.offer', prepareRequest: prepareOffer },
  { action: 'staff.edit', prepareRequest: prepareStaffEdit },
  { action: 'stop.add', prepareRequest: prepareStopRestoration },
])('applies a replayed $action once', async ({ action, prepareRequest }, { app }) => {
  const sendRequest = await prepareRequest(app);
  await sendRequest();

  await sendRequest();

  expect(await listTestAuditEntries(app)).toMatchObject([{ action }]);
});

test.for([
  { photo: 'uploaded', prepareRequest: preparePhotoUpload },
  { photo: 'removed', prepareRequest: preparePhotoRemoval },
])('records a photo as $photo once after a replay', async ({ photo, prepareRequest }, { app }) => {
  const sendRequest = await prepareRequest(app);
  await sendRequest();

  await sendRequest();

  expect(await listTestAuditEntries(app)).toMatchObject([{ details: { photo } }]);
});

test('applies concurrent copies of a request once', async ({ app }) => {
  const sendRequest = await prepareClosure(app);

  await Promise.all([sendRequest(), sendRequest()]);

  expect(await listTestAuditEntries(app)).toHaveLength(1);
});

test('accepts a replay with an edited reason', async ({ app }) => {
  const sendRequest = await prepareDebtWaiver(app);
  await sendRequest();

  await expect(sendRequest({ reason: 'Asked by email' })).resolves.toEqual({});
});

test.for([
  { field: 'resolution', value: 'paidToOperator' },
  { field: 'id', value: randomUUID() },
])('does not treat a request with another $field as a replay', async ({ field, value }, { app }) => {
  const sendRequest = await prepareDebtWaiver(app);
  await sendRequest();

  await expect(sendRequest({ [field]: value })).rejects.toMatchObject({ code: 'DEBT_CLOSED' });
});
