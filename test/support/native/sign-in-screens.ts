import { screen } from '@testing-library/react-native';
import type { TestApp } from '../create-test-app.ts';
import { getLastEmailCode, getLastSmsCode } from '../verification-codes.ts';
import { enterText, pressButton } from './interactions';

export const SIGN_IN_EMAIL = 'ama@example.edu.gh';
export const SIGN_IN_PHONE = '+233241234567';

export async function submitEmail(email = SIGN_IN_EMAIL) {
  await pressButton('Continue with email');
  await enterText('Email', email);
  await pressButton('Email me a code');
}

export async function requestEmailCode(app: TestApp) {
  await submitEmail();
  await screen.findByText('Check your email');
  return getLastEmailCode(app, SIGN_IN_EMAIL);
}

export async function submitPhone(phone = '024 123 4567') {
  await enterText('Mobile number', phone);
  await pressButton('Text me a code');
}

export async function verifyEmailAndPhone(app: TestApp) {
  await enterText('Email code', await requestEmailCode(app));
  await submitPhone();
  await screen.findByText('Check your texts');
  await enterText('Text message code', getLastSmsCode(app, SIGN_IN_PHONE));
}
