import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath && !existsSync(configuredPath)) {
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist. Correct it or unset it.`);
  }

  const executablePath = configuredPath || which.sync('chromium', { nothrow: true }) || chromium.executablePath();
  if (!existsSync(executablePath)) {
    throw new Error(
      'Chromium was not found. Put "chromium" on PATH, set CHROMIUM_PATH in .env to Chromium or Chrome, ' +
        'or run "npx playwright install chromium".',
    );
  }
  return executablePath;
}
