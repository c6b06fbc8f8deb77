import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { test } from '@campus-ride/test-support/browser/browser-test';
import { openRiderApp } from '@campus-ride/test-support/browser/open-app';
import { holdSosButton } from '@campus-ride/test-support/browser/safety';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { expect } from '@playwright/test';
import { startKannel } from './kannel.ts';

test('the rider sees that Kannel delivered the SOS', async ({ app, page }) => {
  await using kannel = await startKannel(app);
  await kannel.connectSmsc();
  const { rider, path } = await createRideOnTrip(app);
  await openRiderApp(page, rider, path);

  await holdSosButton(page);

  await expect(page.getByText('Text delivered')).toBeVisible();
});

test('the rider sees that the SOS is unconfirmed while the SMSC is down', async ({ app, page }) => {
  await using services = new AsyncDisposableStack();
  services.use(await startKannel(app));
  const { rider, path } = await createRideOnTrip(app);
  await openRiderApp(page, rider, path);
  await holdSosButton(page);
  await page.getByText('Text on its way').waitFor();

  await advanceClock(app, MINUTE_MS);

  await expect(page.getByText('Text unconfirmed')).toBeVisible();
});
