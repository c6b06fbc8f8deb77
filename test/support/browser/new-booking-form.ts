import type { Page } from '@playwright/test';
import { OFF_CAMPUS_PICKUP, TEST_PASSENGER } from '../staff-bookings.ts';

/** Fills in the console's New booking page for a group going to Great Hall. */
export async function enterOffCampusGroup(page: Page, seatCount: number) {
  await page.getByLabel('Mobile number').fill('050 111 2233');
  await page.getByLabel('Name', { exact: true }).fill(TEST_PASSENGER.name);
  await page.getByText('Off-campus group').click();
  await page.getByLabel('Pickup name').fill(OFF_CAMPUS_PICKUP.name);
  await page.getByLabel('Coordinates').fill(`${OFF_CAMPUS_PICKUP.lat}, ${OFF_CAMPUS_PICKUP.lng}`);
  await page.getByPlaceholder('Search stops').fill('great');
  await page.getByRole('option', { name: 'Great Hall' }).click();
  await page.getByLabel('Seats').fill(String(seatCount));
}
