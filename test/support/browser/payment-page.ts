import type { Page } from '@playwright/test';

export async function fillPaymentPage(page: Page, phone = '024 123 4567', network = 'MTN MoMo') {
  await page.getByRole('radio', { name: network }).check();
  await page.getByLabel('Mobile money number').fill(phone);
  await page.getByRole('button', { name: /^Pay GH₵/ }).click();
  await page.getByRole('heading', { name: /Approve it on your phone|Enter your code/ }).waitFor();
}
