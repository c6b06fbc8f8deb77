import { expect, type Page } from '@playwright/test';
import type { TestApp } from '../create-test-app.ts';
import { getLastEmailCode, getLastSmsCode } from '../verification-codes.ts';

export const SIGN_IN_IDENTITY = { email: 'ama@example.edu.gh', phone: '+233241234567' };

export async function enterEmail(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(SIGN_IN_IDENTITY.email);
}

/** Returns the code. */
export async function requestEmailCode(app: TestApp, page: Page) {
  await enterEmail(page);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Check your email')).toBeVisible();
  return getLastEmailCode(app, SIGN_IN_IDENTITY.email);
}

export async function verifyEmail(app: TestApp, page: Page) {
  const code = await requestEmailCode(app, page);
  await page.getByLabel('Email code').fill(code);
  await expect(page.getByLabel('Mobile number')).toBeVisible();
}

/** Returns the code. */
export async function requestPhoneCode(app: TestApp, page: Page) {
  await verifyEmail(app, page);
  await page.getByLabel('Mobile number').fill('024 123 4567');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Check your texts')).toBeVisible();
  return getLastSmsCode(app, SIGN_IN_IDENTITY.phone);
}

export async function verifyEmailAndPhone(app: TestApp, page: Page) {
  const code = await requestPhoneCode(app, page);
  await page.getByLabel('Text message code').fill(code);
}

export async function submitName(page: Page) {
  await page.getByLabel('Full name').fill('Ama Owusu');
  await page.keyboard.press('Enter');
}
