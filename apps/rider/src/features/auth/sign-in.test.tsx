import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import type { FakeDevice } from '@campus-ride/test-support/native/fake-device';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { OPERATOR_PHONE, startSmsOutage } from '@campus-ride/test-support/safety';
import { createTestRider } from '@campus-ride/test-support/users';
import { createIncorrectCode, getLastEmailCode, getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const EMAIL = 'ama@example.edu.gh';
const PHONE = '+233241234567';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

async function submitEmail(email = EMAIL) {
  await pressButton('Continue with email');
  await enterText('Email', email);
  await pressButton('Email me a code');
}

async function requestEmailCode() {
  await submitEmail();
  await screen.findByText('Check your email');
  return getLastEmailCode(app, EMAIL);
}

async function submitPhone(phone = '024 123 4567') {
  await enterText('Mobile number', phone);
  await pressButton('Text me a code');
}

async function verifyEmailAndPhone() {
  await enterText('Email code', await requestEmailCode());
  await submitPhone();
  await screen.findByText('Check your texts');
  await enterText('Text message code', getLastSmsCode(app, PHONE));
}

async function exhaustAttempts(correctCode: string) {
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterText('Email code', '');
    await enterText('Email code', createIncorrectCode(correctCode));
    await screen.findByText(/That code isn’t right|Too many wrong codes/);
  }
}

test('takes a new rider through the first run to Home', async () => {
  await renderRiderApp(app);

  await verifyEmailAndPhone();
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

  await enterText('Email code', await requestEmailCode());

  expect(await screen.findByText(/New riders sign up with their university email/)).toBeVisible();
});

test('takes a returning rider straight to Home', async () => {
  await createTestRider(app, { email: EMAIL, phone: PHONE });
  await renderRiderApp(app);

  await verifyEmailAndPhone();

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

  await enterText('Email code', createIncorrectCode(await requestEmailCode()));

  expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeVisible();
});

test('ignores input after five incorrect codes', async () => {
  await renderRiderApp(app);
  await exhaustAttempts(await requestEmailCode());

  await enterText('Email code', '12');

  expect(screen.getByLabelText('Email code')).toHaveDisplayValue('');
});

test('accepts input when the lockout ends', async () => {
  await renderRiderApp(app);
  await exhaustAttempts(await requestEmailCode());

  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await advanceAppTime(SECOND_MS);
  await enterText('Email code', '12');

  expect(screen.getByLabelText('Email code')).toHaveDisplayValue('12');
});

test('disables resending during the first 30 seconds', async () => {
  await renderRiderApp(app);

  await requestEmailCode();

  expect(screen.getByRole('button', { name: /^Resend in 0:\d\d$/ })).toBeDisabled();
});

test('resends the code after 30 seconds', async () => {
  await renderRiderApp(app);
  await requestEmailCode();
  await advanceClock(app, 30 * SECOND_MS);
  await advanceAppTime(30 * SECOND_MS);

  await pressButton('Resend code');

  await screen.findByText('New code sent');
  expect(app.emailSender.messages).toHaveLength(2);
});

test('returns to the code screen when the same email is submitted within 30 seconds', async () => {
  await renderRiderApp(app);
  await requestEmailCode();

  await pressButton('Change email');
  await pressButton('Email me a code');

  expect(await screen.findByText('Check your email')).toBeVisible();
});

test('reports that sign-in is unavailable when the server is unreachable', async () => {
  const device = await renderRiderApp(app);
  device.network.setMode('offline');

  await submitEmail();

  expect(await screen.findByText('Sign-in unavailable, retry')).toBeVisible();
});

test('retries a code that could not be sent to the server', async () => {
  const device = await renderRiderApp(app);
  const code = await requestEmailCode();
  device.network.setMode('offline');
  await enterText('Email code', code);
  await screen.findByText('Sign-in unavailable, retry');
  device.network.setMode('online');

  await pressButton('Retry');

  expect(await screen.findByText('What’s your number?')).toBeVisible();
});

test('resumes at the email code after the app was closed', async () => {
  const device = await renderRiderApp(app);
  const code = await requestEmailCode();

  await renderRiderApp(app, { device });
  await enterText('Email code', code);

  expect(await screen.findByText('What’s your number?')).toBeVisible();
});

test('keeps the email when going back from a resumed step', async () => {
  const device = await renderRiderApp(app);
  await requestEmailCode();
  await renderRiderApp(app, { device });

  await pressButton('Back');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ama@example.edu.gh');
});

test('refuses a number that is not a Ghanaian mobile', async () => {
  await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode());

  await submitPhone('+44 7400 123456');

  expect(await screen.findByText('Enter a Ghanaian mobile number, like 024 123 4567.')).toBeVisible();
});

test('refuses a number that differs from the stored one', async () => {
  await createTestRider(app, { email: EMAIL, phone: PHONE });
  await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode());

  await submitPhone('020 123 4567');

  expect(await screen.findByText('That isn’t the number on this account.')).toBeVisible();
});

test('returns to the email step when the sign-in token has expired', async () => {
  await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode());
  await screen.findByText('What’s your number?');
  await advanceClock(app, HOUR_MS);

  await submitPhone();

  expect(await screen.findByText('What’s your email?')).toBeVisible();
});

test('accepts the code on Retry after its response was lost', async () => {
  const device = await renderRiderApp(app);
  const code = await requestEmailCode();
  device.network.dropNextResponse('POST /api/auth/email-code/verify', 'failing');
  await enterText('Email code', code);
  device.network.setMode('online');

  await pressButton('Retry');

  expect(await screen.findByText('What’s your number?')).toBeVisible();
});

test('shows the lockout timer after a restart', async () => {
  const device = await renderRiderApp(app);
  await exhaustAttempts(await requestEmailCode());

  await renderRiderApp(app, { device });

  expect(await screen.findByText('Too many wrong codes')).toBeVisible();
});

test('names the email on a resumed phone step', async () => {
  const device = await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode());

  await renderRiderApp(app, { device });

  expect(await screen.findByText(/add it to ama@example.edu.gh/)).toBeVisible();
});

test.each([
  ['the back button', () => pressButton('Back')],
  ['the system’s back gesture', () => act(() => router.back())],
])('forgets a verified email after leaving the phone step by %s', async (_description, goBack) => {
  const device = await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode());
  await goBack();

  await renderRiderApp(app, { device });

  expect(await screen.findByText('Across campus in minutes')).toBeVisible();
});

test('does not blame the number when the SMS gateway is down', async () => {
  await renderRiderApp(app);
  await enterText('Email code', await requestEmailCode());
  startSmsOutage(app);

  await submitPhone();

  expect(await screen.findByText('We couldn’t send the code just now. Try again in a moment.')).toBeVisible();
});

describe('help', () => {
  async function expectSmsToOperator(device: FakeDevice) {
    await pressButton(/^Text the operator/);
    expect(device.smsComposer.messages).toEqual([{ phone: OPERATOR_PHONE, text: expect.stringContaining(EMAIL) }]);
  }

  test('reaches the operator after a lost SIM', async () => {
    await createTestRider(app, { email: EMAIL });
    const device = await renderRiderApp(app);
    await enterText('Email code', await requestEmailCode());

    await pressButton('I’ve lost that number');

    await expectSmsToOperator(device);
  });

  test('reaches the operator when the number is in use', async () => {
    await createTestRider(app, { phone: PHONE });
    const device = await renderRiderApp(app);
    await verifyEmailAndPhone();
    await screen.findByText('That number belongs to another account.');

    await pressButton('Get help');

    await expectSmsToOperator(device);
  });

  test('reaches the operator when the account is suspended', async () => {
    await createTestRider(app, { email: EMAIL, phone: PHONE });
    await app.context.database.updateTable('users').set({ suspendedAt: app.context.clock.now() }).execute();
    const device = await renderRiderApp(app);
    await enterText('Email code', await requestEmailCode());
    await submitPhone();
    await screen.findByText(/^This account is suspended/);

    await pressButton('Get help');

    await expectSmsToOperator(device);
  });

  test('returns to the same step', async () => {
    await renderRiderApp(app);
    await requestEmailCode();

    await pressButton('Get help');
    await pressButton('Back');

    expect(screen.getByText('Check your email')).toBeVisible();
  });
});
