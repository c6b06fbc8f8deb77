import { test } from '@campus-ride/test-support/browser/browser-test';
import {
  requestEmailCode,
  SIGN_IN_IDENTITY,
  submitName,
  verifyEmailAndPhone,
} from '@campus-ride/test-support/browser/sign-in-steps';
import { expect } from '@playwright/test';

test('a new rider stays signed in after a reload', async ({ app, page }) => {
  await verifyEmailAndPhone(app, page);
  await submitName(page);
  await page.getByRole('button', { name: 'Start riding' }).click();
  await page.getByRole('tab', { name: 'Account' }).click();

  await page.reload();

  await expect(page.getByText(SIGN_IN_IDENTITY.email)).toBeVisible();
});

test('sign-in resumes at the email code in a reopened page', async ({ app, page }) => {
  await requestEmailCode(app, page);

  await page.goto('/');

  await expect(page.getByLabel('Email code')).toBeFocused();
});

test('the browser’s back button returns to the typed email', async ({ app, page }) => {
  await requestEmailCode(app, page);

  await page.goBack();

  await expect(page.getByRole('textbox', { name: 'Email', exact: true })).toHaveValue(SIGN_IN_IDENTITY.email);
});
