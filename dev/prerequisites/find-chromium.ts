import { chromium } from '@playwright/test';
import which from 'which';

function findExecutable(nameOrPath: string): string | null {
  return which.sync(nameOrPath, { nothrow: true });
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = configuredPath
    ? findExecutable(configuredPath)
    : (findExecutable('chromium') ?? findExecutable(chromium.executablePath()));
  if (executablePath) return executablePath;

  if (configuredPath) {
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which is not an executable file. Correct it or unset it.`);
  }
  throw new Error(
    'Chromium was not found. Put "chromium" on PATH, set CHROMIUM_PATH in .env to Chromium or Chrome, ' +
      'or run "npx playwright install chromium".',
  );
}
