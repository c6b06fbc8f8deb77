import { test } from '@campus-ride/test-support/browser/browser-test';
import { captureScreen } from '@campus-ride/test-support/browser/capture-screen';
import { SMALL_VIEWPORT, WIDE_VIEWPORT } from '@campus-ride/test-support/browser/open-app';
import {
  enterEmail,
  requestEmailCode,
  requestPhoneCode,
  submitName,
  verifyEmail,
  verifyEmailAndPhone,
} from '@campus-ride/test-support/browser/sign-in-steps';
import { setTestServiceHours } from '@campus-ride/test-support/service-calendar';
import { createIncorrectCode } from '@campus-ride/test-support/verification-codes';
import { expect, type Page } from '@playwright/test';

async function openWelcome(page: Page) {
  await page.goto('/');
  await expect(page.getByText('Across campus in minutes')).toBeVisible();
}

async function enterIncorrectCodes(page: Page, correctCode: string, attemptCount: number) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await page.getByLabel('Email code').clear();
    await page.getByLabel('Email code').fill(createIncorrectCode(correctCode));
    await expect(page.getByText(/That code isn’t right|Too many wrong codes/)).toBeVisible();
  }
}

test('welcome', async ({ page }) => {
  await openWelcome(page);
  await captureScreen(page, 'welcome');
});

test('small-welcome', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openWelcome(page);
  await captureScreen(page, 'small-welcome');
});

test('wide-welcome', async ({ page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openWelcome(page);
  await captureScreen(page, 'wide-welcome');
});

test('email', async ({ page }) => {
  await enterEmail(page);
  await captureScreen(page, 'email');
});

test('email-code', async ({ app, page }) => {
  await requestEmailCode(app, page);
  await page.getByLabel('Email code').fill('482');
  await captureScreen(page, 'email-code');
});

test('email-code-wrong', async ({ app, page }) => {
  await enterIncorrectCodes(page, await requestEmailCode(app, page), 2);
  await captureScreen(page, 'email-code-wrong');
});

test('sign-in-locked', async ({ app, page }) => {
  await enterIncorrectCodes(page, await requestEmailCode(app, page), 5);
  await captureScreen(page, 'sign-in-locked');
});

test('sign-in-unavailable', async ({ page, context }) => {
  await enterEmail(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Sign-in unavailable, retry')).toBeVisible();
  await captureScreen(page, 'sign-in-unavailable');
});

test('phone', async ({ app, page }) => {
  await verifyEmail(app, page);
  await captureScreen(page, 'phone');
});

test('phone-code', async ({ app, page }) => {
  await requestPhoneCode(app, page);
  await captureScreen(page, 'phone-code');
});

test('name', async ({ app, page }) => {
  await verifyEmailAndPhone(app, page);
  await page.getByLabel('Full name').fill('Ama Owusu');
  await captureScreen(page, 'name');
});

test('campus-picker', async ({ app, page }) => {
  await setTestServiceHours(app, 'Mon-Fri 06:00-22:00', 'Sat,Sun 08:00-20:00');
  await verifyEmailAndPhone(app, page);
  await submitName(page);
  await expect(page.getByRole('radio')).toBeChecked();
  await expect(page.getByText('From GH₵7')).toBeVisible();
  await captureScreen(page, 'campus-picker');
});

test('campus-picker-details-failed', async ({ app, page }) => {
  await page.route('**/service-calendar', (route) => route.abort());
  await verifyEmailAndPhone(app, page);
  await submitName(page);
  await expect(page.getByText('Hours and fares didn’t load')).toBeVisible();
  await captureScreen(page, 'campus-picker-details-failed');
});
