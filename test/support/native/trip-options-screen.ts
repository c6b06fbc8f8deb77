import { screen } from '@testing-library/react-native';
import type { TestApp } from '../create-test-app.ts';
import { buildOptionsPath } from '../trip-options.ts';
import { createTestRider, type TestUser } from '../users.ts';
import { pickDateTime } from './date-time-picker';
import type { FakeDevice } from './fake-device';
import { enterText, pressButton, pressControl, waitForTapGuard } from './interactions';
import { renderRiderApp } from './render-rider-app';

export async function openTripOptions(
  app: TestApp,
  options: { rider?: TestUser; dropOff?: string; device?: FakeDevice } = {},
) {
  const rider = options.rider ?? (await createTestRider(app));
  const device = await renderRiderApp(app, {
    user: rider,
    path: await buildOptionsPath(app, options),
    device: options.device,
  });
  return { rider, device };
}

export function selectRadio(name: string | RegExp) {
  return pressControl('radio', name);
}

export async function selectPaymentMethod(method: 'Wallet' | 'Cash' | 'Pass') {
  await pressButton(/^Payment:/);
  await selectRadio(new RegExp(`^${method}`));
}

/** Opens the book-ahead sheet and selects `localDateTime`, without confirming it. */
export async function enterPickupTime(localDateTime: string, deviceTimeZone?: string) {
  await pressButton(/^Pickup time:/);
  await pickDateTime('Exact time', localDateTime, deviceTimeZone);
}

/** Opens the guest sheet and fills it in, without confirming it. */
export async function enterGuest(name: string, phone: string) {
  await pressButton('For me');
  await selectRadio(/^For someone else/);
  await enterText('Their name', name);
  await enterText('Their mobile number', phone);
}

export async function findBookButton(amount: string) {
  const button = await screen.findByRole('button', { name: `Book · ${amount}` });
  await waitForTapGuard();
  return button;
}
