import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import {
  requestEmailCode,
  SIGN_IN_EMAIL,
  SIGN_IN_PHONE,
  submitEmail,
  submitPhone,
  verifyEmailAndPhone,
} from '@campus-ride/test-support/native/sign-in-screens';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { createIncorrectCode } from '@campus-ride/test-support/verification-codes';
import { screen } from '@testing-library/react-native';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

async function exhaustAttempts(correctCode: string) {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterText('Email code', '');
    await enterText('Email code', createIncorrectCode(correctCode));
    await screen.findByText(/That code isn’t right|Too many wrong codes/);
  }
}

test('takes a new rider through the first run to Home', async () => {
  await renderRiderApp(app);

  await verifyEmailAndPhone(app);
  await enterText('Full name', 'Ama Owusu');
  await pressButton('Continue');
  await pressButton('Start riding');

  expect(await screen.findByRole('tab', { name: 'Account' })).toBeVisible();
});

test('asks a new rider for their university email when no campus allows their domain', async () => {
  await app.context.database
    .updateTable('campuses')
    .set({ allowedEmailDomains: ['ug.edu.gh'] })
    .execute();
  await renderRiderApp(app);

  await enterText('Email code', await requestEmailCode(app));

  expect(await screen.findByText(/New riders sign up with their university email/)).toBeVisible();
});

test('takes a returning rider straight to Home', async () => {
  await createTestRider(app, { email: SIGN_IN_EMAIL, phone: SIGN_IN_PHONE });
  await renderRiderApp(app);

  await verifyEmailAndPhone(app);

  expect(await screen.findByRole('tab', { name: 'Account' })).toBeVisible();
});

test('shows the welcome screen for a deep link while signed out', async () => {
  await renderRiderApp(app, { path: '/account/name' });

  expect(await screen.findByText('Across campus in minutes')).toBeVisible();
});

test('explains a malformed email beside the field', async () => {
  await renderRiderApp(app);

  await submitEmail('ama@example');

  expect(await screen.findByText('Enter an email address like ama@example.edu.gh.')).toBeVisible();
});

test('normalises the email as typed', async () => {
  await renderRiderApp(app);

  await submitEmail(' Ama@Example.edu.gh ');

  expect(await screen.findByText('ama@example.edu.gh')).toBeVisible();
});

test('shows the remaining attempts after an incorrect code', async () => {
  await renderRiderApp(app);

  await enterText('Email code', createIncorrectCode(await requestEmailCode(app)));

  expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeVisible();
});

test('ignores input after five incorrect codes', async () => {
  await renderRiderApp(app);
  await exhaustAttempts(await requestEmailCode(app));

  await enterText('Email code', '12');

  expect(screen.getByLabelText('Email code')).toHaveDisplayValue('');
});

test('accepts input when the lockout ends', async () => {
  await renderRiderApp(app);
  await exhaustAttempts(await requestEmailCode(app));

  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await advanceAppTime(SECOND_MS);
  await enterText('Email code', '12');

  expect(screen.getByLabelText('Email code')).toHaveDisplayValue('12');
});

test('disables resending during the first 30 seconds', async () => {
  await renderRiderApp(app);

  await requestEmailCode(app);

  expect(screen.getByRole('button', { name: /^Resend in 0:\d\d$/ })).toBeDisabled();
});

test('resends the code after 30 seconds', async () => {
  await renderRiderApp(app);
  await requestEmailCode(app);
  await advanceClock(app, 30 * SECOND_MS);
  await advanceAppTime(30 * SECOND_MS);

  await pressButton('Resend code');

  await screen.findByText('New code sent');
  expect(app.emailSender.messages).toHaveLength(2);
});

test('returns to the code screen when the same email is submitted within 30 seconds', async () => {
  await renderRiderApp(app);
  await requestEmailCode(app);

  await pressButton('Change email');
  await pressButton('Email me a code');

  expect(await screen.findByText('Check your email')).toBeVisible();
});

test('refuses a number that is not a Ghanaian mobile', async () => {
  await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode(app));

  await submitPhone('+44 7400 123456');

  expect(await screen.findByText('Enter a Ghanaian mobile number, like 024 123 4567.')).toBeVisible();
});

test('refuses a number that differs from the stored one', async () => {
  await createTestRider(app, { email: SIGN_IN_EMAIL, phone: SIGN_IN_PHONE });
  await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode(app));

  await submitPhone('020 123 4567');

  expect(await screen.findByText('That isn’t the number on this account.')).toBeVisible();
});

test('returns to the email step when the sign-in token has expired', async () => {
  await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode(app));
  await screen.findByText('What’s your number?');
  await advanceClock(app, HOUR_MS);

  await submitPhone();

  expect(await screen.findByText('What’s your email?')).toBeVisible();
});

test('shows the lockout timer after a restart', async () => {
  const device = await renderRiderApp(app);
  await exhaustAttempts(await requestEmailCode(app));

  await renderRiderApp(app, { device });

  expect(await screen.findByText('Too many wrong codes')).toBeVisible();
});
