import { cancelTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { openDriverApp, openRiderApp, setBrowserPosition } from '@campus-ride/test-support/browser/open-app';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createRideWithPhoto } from '@campus-ride/test-support/driver-appearance';
import { sendTestMessage, setTestPickupNote } from '@campus-ride/test-support/messages';
import { expect } from '@playwright/test';

async function createConversation(app: TestApp) {
  const ride = await createRideWithPhoto(app);
  await setTestPickupNote(ride.rider, ride.booking, 'Back gate');
  await sendTestMessage(app, ride.driver, ride.booking, { text: 'On my way' });
  await sendTestMessage(app, ride.rider, ride.booking, { text: 'I’m by the blue kiosk, in a yellow shirt' });
  return ride;
}

test('messages', async ({ app, page, context }) => {
  const { rider, driver, booking, path } = await createConversation(app);
  await sendTestMessage(app, driver, booking, { text: '2 minutes away' });
  await openRiderApp(page, rider, path);
  await expect(page.getByText('2 minutes away')).toBeVisible();
  await captureScreen(page, 'ride-unread-message');

  await page.getByRole('button', { name: /Reply$/ }).click();
  await page.getByRole('button', { name: 'Send: I’m at the stop' }).click();
  await expect(page.getByText(/^Sent · /)).toHaveCount(2);
  await captureScreen(page, 'messages');

  await context.setOffline(true);
  await page.getByLabel('Your message').fill('I can see you');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await captureScreen(page, 'messages-offline');
});

test('messages-empty', async ({ app, page }) => {
  const { rider, booking } = await createRideWithPhoto(app);
  await openRiderApp(page, rider, `/messages/${booking.id}`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'messages-empty');

  await cancelTestBooking(rider, booking);
  await expect(page.getByText('This chat has closed')).toBeVisible();
  await captureScreen(page, 'messages-closed');
});

test('driver-messages', async ({ app, page }) => {
  const { driver } = await createConversation(app);
  await setBrowserPosition(page, driver.position);
  await openDriverApp(page, driver);
  await expect(page.getByText(/blue kiosk/)).toBeVisible();
  await captureScreen(page, 'driver-messages');

  await page.getByRole('button', { name: 'Send: 2 minutes away' }).click();
  await page.getByRole('button', { name: 'Message Ama' }).click();
  await expect(page.getByLabel('Your message')).toBeVisible();
  await captureScreen(page, 'driver-conversation');
});

test('pickup-note', async ({ app, page }) => {
  const { rider, path } = await createRideWithPhoto(app);
  await openRiderApp(page, rider, path);
  await page.getByRole('button', { name: 'Pickup note' }).click();
  await page.getByLabel('Where exactly?').fill('Back gate, by the kiosk');
  await captureScreen(page, 'pickup-note');
});
