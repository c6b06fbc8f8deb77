import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  advanceToChargeOutcome,
  completePaymentPage,
  createTestTopUp,
  FAKE_PAYER_PHONES,
  FAKE_PAYMENT_CODE,
  getLastChargeReference,
  submitPaymentCode,
  submitPaymentDetails,
} from '@campus-ride/test-support/payments';
import { fetchPageHtml } from '@campus-ride/test-support/safety';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { fetchBalance } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';

const test = serverTest.extend<{ rider: TestUser; pageUrl: string }>({
  rider: async ({ app }, provideFixture) => provideFixture(await createTestRider(app)),
  pageUrl: async ({ rider }, provideFixture) => provideFixture((await createTestTopUp(rider, 2050)).pageUrl),
});

test('shows the amount on the pay button', async ({ pageUrl }) => {
  expect(await fetchPageHtml(pageUrl)).toContain('Pay GH₵20.50</button>');
});

test('asks for approval on the phone after submission', async ({ pageUrl }) => {
  expect(await submitPaymentDetails(pageUrl)).toContain('Approve it on your phone');
});

test('credits the wallet once the payer approves', async ({ app, rider, pageUrl }) => {
  const html = await completePaymentPage(app, pageUrl);

  expect(html).toContain('GH₵20.50 was added to your wallet.');
  expect(await fetchBalance(rider)).toBe(2050);
});

test('fills in the number that paid last time', async ({ app, rider, pageUrl }) => {
  await completePaymentPage(app, pageUrl, { phone: '0551234987' });

  const nextPayment = await createTestTopUp(rider, 2000);

  expect(await fetchPageHtml(nextPayment.pageUrl)).toContain('value="055 123 4987"');
});

test('does not credit from the page address alone', async ({ app, rider, pageUrl }) => {
  await submitPaymentDetails(pageUrl, { phone: FAKE_PAYER_PHONES.unanswered });
  await advanceToChargeOutcome(app);

  await fetchPageHtml(`${pageUrl}?status=success&reference=${getLastChargeReference(app)}`);
  await submitPaymentCode(pageUrl, FAKE_PAYMENT_CODE);

  expect(await fetchBalance(rider)).toBe(0);
});

test('charges once for a repeated submission', async ({ app, pageUrl }) => {
  await Promise.all([submitPaymentDetails(pageUrl), submitPaymentDetails(pageUrl), submitPaymentDetails(pageUrl)]);

  expect(app.paymentGateway.charges).toMatchObject([{ amountPesewas: 2050, network: 'mtn', phone: '+233241234567' }]);
});

test('does not charge again after a timeout', async ({ app, pageUrl }) => {
  await submitPaymentDetails(pageUrl, { phone: FAKE_PAYER_PHONES.delayed });

  expect(await submitPaymentDetails(pageUrl)).toContain('Checking your payment');
  expect(app.paymentGateway.charges).toHaveLength(1);
});

test('does not charge an expired payment', async ({ app, pageUrl }) => {
  await advanceClock(app, DAY_MS);

  expect(await submitPaymentDetails(pageUrl)).toContain('This payment has expired');
  expect(app.paymentGateway.charges).toEqual([]);
});

test('shows the decline reason as text', async ({ app, pageUrl }) => {
  await submitPaymentDetails(pageUrl);
  app.paymentGateway.setOutcome(getLastChargeReference(app), { status: 'declined', message: '<b>Limit reached</b>' });
  await advanceToChargeOutcome(app);

  expect(await fetchPageHtml(pageUrl)).toContain('&lt;b&gt;Limit reached&lt;/b&gt;');
});

test('accepts another number after a decline', async ({ app, rider, pageUrl }) => {
  await completePaymentPage(app, pageUrl, { phone: FAKE_PAYER_PHONES.declined });

  await completePaymentPage(app, pageUrl);

  expect(await fetchBalance(rider)).toBe(2050);
});

test('allows five attempts', async ({ app, pageUrl }) => {
  for (let count = 0; count < 6; count += 1)
    await completePaymentPage(app, pageUrl, { phone: FAKE_PAYER_PHONES.declined });

  expect(app.paymentGateway.charges).toHaveLength(5);
});

test('keeps an invalid number in its field, as text', async ({ pageUrl }) => {
  const html = await submitPaymentDetails(pageUrl, { phone: '024"><i>' });

  expect(html).toContain('Enter a Ghanaian mobile number');
  expect(html).toContain('value="024&quot;&gt;&lt;i&gt;"');
});

test('asks for a network when none is chosen', async ({ pageUrl }) => {
  expect(await submitPaymentDetails(pageUrl, { network: '' })).toContain('Choose your network.');
});

test('continues after the code that the gateway asked for', async ({ pageUrl }) => {
  expect(await submitPaymentDetails(pageUrl, { network: 'telecel' })).toContain('Enter your code');

  expect(await submitPaymentCode(pageUrl, '123 456')).toContain('Approve it on your phone');
});

test('shows an error for an incorrect code', async ({ pageUrl }) => {
  await submitPaymentDetails(pageUrl, { network: 'telecel' });

  expect(await submitPaymentCode(pageUrl, '000000')).toContain('That code isn’t right.');
});

test('declines after five incorrect codes', async ({ pageUrl }) => {
  await submitPaymentDetails(pageUrl, { network: 'telecel' });

  for (let count = 0; count < 5; count += 1) await submitPaymentCode(pageUrl, '000000');

  expect(await fetchPageHtml(pageUrl)).toContain('The code was wrong too many times.');
});

test('does not decline when the gateway fails to respond to the fifth code', async ({ app, pageUrl }) => {
  await submitPaymentDetails(pageUrl, { network: 'telecel' });
  for (let count = 0; count < 4; count += 1) await submitPaymentCode(pageUrl, '000000');
  app.paymentGateway.isAvailable = false;

  expect(await submitPaymentCode(pageUrl, FAKE_PAYMENT_CODE)).toContain('We couldn’t check the code.');
});

test('links back to the native app regardless of the query string', async ({ rider }) => {
  const { id, pageUrl } = await createTestTopUp(rider, 2000, 'native');

  const html = await fetchPageHtml(`${pageUrl}?returnUrl=https://example.com`);

  expect(html.match(/(?<=<a [^>]*href=")[^"]+/g)).toEqual([`campusride://checkout/${id}`]);
});

test('links back to the web app for a payment made there', async ({ app, rider }) => {
  const { id, pageUrl } = await createTestTopUp(rider, 2000, 'web');

  expect(await fetchPageHtml(pageUrl)).toContain(`href="${app.url}/checkout/${id}"`);
});

test.for(['AAAAAAAAAAAAAAAAAAAAAA', 'a%00b'])('responds 404 to the unknown token %s', async (token, { app }) => {
  expect((await fetch(`${app.url}/pay/${token}`)).status).toBe(404);
});
