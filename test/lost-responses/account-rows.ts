import * as auth from '@campus-ride/domain/auth/endpoints';
import * as notifications from '@campus-ride/domain/notifications/endpoints';
import * as profile from '@campus-ride/domain/profile/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { notifyUser } from '@campus-ride/server/features/notifications/notify-user';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { getLastEmailCode, getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import type { LostResponseRow } from './lost-response-row';
import { openRiderScreen } from './open-rider-screen';
import { pressButtons } from './press-buttons';

const EMAIL = 'ama@example.edu.gh';
const PHONE = '+233207654321';

async function openSignIn() {
  const app = await startTestApp();
  return { app, device: await renderRiderApp(app, { path: '/sign-in/email' }) };
}

async function submitEmail() {
  await enterText('Email', EMAIL);
  await pressButton('Email me a code');
}

async function verifyEmail({ app }) {
  await submitEmail();
  await enterText('Email code', getLastEmailCode(app, EMAIL));
}

async function submitPhone() {
  await enterText('Mobile number', PHONE);
  await pressButton('Text me a code');
}

async function verifyPhone({ app }) {
  await submitPhone();
  await enterText('Text message code', getLastSmsCode(app, PHONE));
}

function pressRetry() {
  return pressButton('Retry');
}

function sendNotification(app, rider) {
  const content = { kind: 'walletUpdate', title: 'Refund received', body: 'GH₵7', target: { type: 'wallet' } };
  return runInTransaction(app.context, (transaction) => notifyUser(transaction, rider.id, content));
}

export const ACCOUNT_ROWS: LostResponseRow[] = [
  {
    endpoint: auth.sendEmailCodeEndpoint,
    arrange: openSignIn,
    act: submitEmail,
    repeat: pressRetry,
    expectedText: 'Check your email',
    expectedRows: { table: 'verificationCodes', count: 1 },
  },
  {
    endpoint: auth.verifyEmailCodeEndpoint,
    arrange: openSignIn,
    act: verifyEmail,
    repeat: pressRetry,
    expectedText: 'What’s your number?',
    expectedRows: { table: 'requestOutcomes', count: 1 },
  },
  {
    endpoint: auth.sendPhoneCodeEndpoint,
    arrange: openSignIn,
    act: (context) => verifyEmail(context).then(submitPhone),
    repeat: pressRetry,
    expectedText: 'Check your texts',
    expectedRows: { table: 'verificationCodes', where: { consumedByRequestId: null }, count: 1 },
  },
  {
    endpoint: auth.verifyPhoneCodeEndpoint,
    arrange: openSignIn,
    act: (context) => verifyEmail(context).then(() => verifyPhone(context)),
    repeat: pressRetry,
    expectedText: 'Full name',
    expectedRows: { table: 'sessions', count: 1 },
  },
  {
    endpoint: auth.signOutEndpoint,
    arrange: () => openRiderScreen('/account'),
    act: () => pressButtons('Sign out', 'Yes, sign out'),
    repeat: ({ app, device }) => renderRiderApp(app, { device }),
    expectedText: 'Across campus in minutes',
    expectedRows: { table: 'sessions', count: 0 },
  },
  {
    endpoint: profile.updateProfileEndpoint,
    arrange: () => openRiderScreen('/account'),
    async act() {
      await pressButton('Edit name');
      await enterText('Full name', 'Ama Mensah');
      await pressButton('Save name');
    },
    repeat: pressRetry,
    expectedText: 'Ama Mensah',
    expectedRows: { table: 'users', where: { name: 'Ama Mensah' }, count: 1 },
  },
  {
    endpoint: profile.sendPhoneChangeCodeEndpoint,
    arrange: () => openRiderScreen('/account/phone'),
    act: submitPhone,
    repeat: pressRetry,
    expectedText: 'Check your texts',
    expectedRows: { table: 'verificationCodes', count: 1 },
  },
  {
    endpoint: profile.changePhoneEndpoint,
    arrange: () => openRiderScreen('/account/phone'),
    act: verifyPhone,
    repeat: pressRetry,
    expectedText: 'Number changed',
    expectedRows: { table: 'users', where: { phone: PHONE }, count: 1 },
  },
  {
    endpoint: profile.deleteAccountEndpoint,
    arrange: () => openRiderScreen('/account/delete', (app, rider) => creditTestWallet(app, rider, 1350)),
    act: () => pressButtons('Delete my account', 'Yes, delete it'),
    repeat: () => pressButton('Yes, delete it'),
    expectedText: 'Your account has been deleted',
    expectedRows: { table: 'refundsDue', count: 1 },
  },
  {
    endpoint: notifications.markNotificationsReadEndpoint,
    arrange: () => openRiderScreen('/account', sendNotification),
    act: () => pressButtons(/^Notifications/, 'Back'),
    repeat: () => pressButtons(/^Notifications/, 'Back', /^Notifications/),
    expectedText: 'Refund received',
    expectedRows: { table: 'notifications', where: { isRead: true }, count: 1 },
  },
  {
    endpoint: notifications.registerPushTokenEndpoint,
    arrange: () => openRiderScreen('/account'),
    act({ app, device }) {
      device.notifications.pushToken = 'ExponentPushToken[rider-phone]';
      return renderRiderApp(app, { device, path: '/account' });
    },
    repeat: () => advanceAppTime(SECOND_MS),
    expectedText: 'Ama Owusu',
    expectedRows: { table: 'pushTokens', count: 1 },
  },
];
