import { fireEvent, screen } from '@testing-library/react-native';
import type { TestApp } from '../create-test-app.ts';
import { buildOptionsPath } from '../trip-options.ts';
import { createTestRider, type TestUser } from '../users.ts';
import { pickDateTime } from './date-time-picker';
import type { FakeDevice } from './fake-device';
import { pressButton } from './interactions';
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

export async function selectRadio(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name, disabled: false }));
}

export async function selectPaymentMethod(method: 'Wallet' | 'Cash' | 'Pass') {
  await pressButton(/^Payment:/);
  await selectRadio(new RegExp(`^${method}`));
}

/** Opens the book-ahead sheet and selects `localDateTime`, without confirming it. */
export async function enterPickupTime(localDateTime: string, deviceTimeZone?: string) {
  await pressButton(/^Pickup time:/);
  await pickDateTime('Time', localDateTime, deviceTimeZone);
}

export function findBookButton(amount: string) {
  return screen.findByRole('button', { name: `Book · ${amount}` });
}
