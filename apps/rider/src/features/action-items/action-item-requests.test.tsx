import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { completePaymentPage, createTestTopUp, FAKE_PAYER_PHONES } from '@campus-ride/test-support/payments';
import { createTestRider } from '@campus-ride/test-support/users';
import { act, screen } from '@testing-library/react-native';

async function openHome() {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  const { network } = await renderRiderApp(app, { user: rider });
  await screen.findByText('Where to?');
  return { app, rider, network };
}

test('requests no list that is known to be empty', async () => {
  const { network } = await openHome();

  expect(network.requests.filter((request) => /calls\/missed|debts|payments/.test(request))).toEqual([]);
});

test('shows a debt that arises while Home is open', async () => {
  const { app, rider } = await openHome();

  await act(() => createUnpaidRide(app, rider));

  expect(await screen.findByText('You owe GH₵8')).toBeOnTheScreen();
});

test('shows a payment that is declined while Home is open', async () => {
  const { app, rider } = await openHome();
  const { pageUrl } = await createTestTopUp(rider, 2000);

  await act(() => completePaymentPage(app, pageUrl, { phone: FAKE_PAYER_PHONES.declined }));

  expect(await screen.findByRole('button', { name: /Review$/ })).toBeOnTheScreen();
});
