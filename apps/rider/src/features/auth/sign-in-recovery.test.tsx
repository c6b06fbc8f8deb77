import type { TestApp } from '@campus-ride/test-support/create-test-app';
import type { FakeDevice } from '@campus-ride/test-support/native/fake-device';
import { enterText, pressButton } from '@campus-ride/test-support/native/interactions';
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
import { OPERATOR_PHONE } from '@campus-ride/test-support/safety';
import { startSmsOutage } from '@campus-ride/test-support/sms';
import { createTestRider } from '@campus-ride/test-support/users';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

describe('a failed request', () => {
  test('reports that sign-in is unavailable when the server is unreachable', async () => {
    const device = await renderRiderApp(app);
    device.network.setMode('offline');

    await submitEmail();

    expect(await screen.findByText('Sign-in unavailable, retry')).toBeVisible();
  });

  test('retries a code that could not be sent to the server', async () => {
    const device = await renderRiderApp(app);
    const code = await requestEmailCode(app);
    device.network.setMode('offline');
    await enterText('Email code', code);
    await screen.findByText('Sign-in unavailable, retry');
    device.network.setMode('online');

    await pressButton('Retry');

    expect(await screen.findByText('What’s your number?')).toBeVisible();
  });

  test('accepts the code on Retry after its response was lost', async () => {
    const device = await renderRiderApp(app);
    const code = await requestEmailCode(app);
    device.network.dropNextResponse('POST /api/auth/email-code/verify', 'failing');
    await enterText('Email code', code);
    device.network.setMode('online');

    await pressButton('Retry');

    expect(await screen.findByText('What’s your number?')).toBeVisible();
  });

  test('reports a delivery failure when the SMS gateway is down', async () => {
    await renderRiderApp(app);
    await enterText('Email code', await requestEmailCode(app));
    startSmsOutage(app);

    await submitPhone();

    expect(await screen.findByText('We couldn’t send the code just now. Try again in a moment.')).toBeVisible();
  });
});

describe('a restarted app', () => {
  test('resumes at the email code', async () => {
    const device = await renderRiderApp(app);
    const code = await requestEmailCode(app);

    await renderRiderApp(app, { device });
    await enterText('Email code', code);

    expect(await screen.findByText('What’s your number?')).toBeVisible();
  });

  test('keeps the email when going back from a resumed step', async () => {
    const device = await renderRiderApp(app);
    await requestEmailCode(app);
    await renderRiderApp(app, { device });

    await pressButton('Back');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ama@example.edu.gh');
  });

  test('names the email on a resumed phone step', async () => {
    const device = await renderRiderApp(app);
    await enterText('Email code', await requestEmailCode(app));

    await renderRiderApp(app, { device });

    expect(await screen.findByText(/add it to ama@example.edu.gh/)).toBeVisible();
  });

  test.each([
    ['the back button', () => pressButton('Back')],
    ['the system’s back gesture', () => act(() => router.back())],
  ])('forgets a verified email after leaving the phone step by %s', async (_description, goBack) => {
    const device = await renderRiderApp(app);
    await enterText('Email code', await requestEmailCode(app));
    await goBack();

    await renderRiderApp(app, { device });

    expect(await screen.findByText('Across campus in minutes')).toBeVisible();
  });
});

describe('help', () => {
  async function expectSmsToOperator(device: FakeDevice) {
    await pressButton(/^Text the operator/);
    expect(device.smsComposer.messages).toEqual([
      { phone: OPERATOR_PHONE, text: expect.stringContaining(SIGN_IN_EMAIL) },
    ]);
  }

  test('reaches the operator after a lost SIM', async () => {
    await createTestRider(app, { email: SIGN_IN_EMAIL });
    const device = await renderRiderApp(app);
    await enterText('Email code', await requestEmailCode(app));

    await pressButton('I’ve lost that number');

    await expectSmsToOperator(device);
  });

  test('reaches the operator when the number is in use', async () => {
    await createTestRider(app, { phone: SIGN_IN_PHONE });
    const device = await renderRiderApp(app);
    await verifyEmailAndPhone(app);
    await screen.findByText('That number belongs to another account.');

    await pressButton('Get help');

    await expectSmsToOperator(device);
  });

  test('reaches the operator when the account is suspended', async () => {
    await createTestRider(app, { email: SIGN_IN_EMAIL, phone: SIGN_IN_PHONE });
    await app.context.database.updateTable('users').set({ suspendedAt: app.context.clock.now() }).execute();
    const device = await renderRiderApp(app);
    await enterText('Email code', await requestEmailCode(app));
    await submitPhone();
    await screen.findByText(/^This account is suspended/);

    await pressButton('Get help');

    await expectSmsToOperator(device);
  });

  test('returns to the same step', async () => {
    await renderRiderApp(app);
    await requestEmailCode(app);

    await pressButton('Get help');
    await pressButton('Back');

    expect(screen.getByText('Check your email')).toBeVisible();
  });
});
