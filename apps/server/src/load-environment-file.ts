import { existsSync } from 'node:fs';

const ENVIRONMENT_FILE_URL = new URL('../../../.env', import.meta.url);

/** Variables that are already set keep their values. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE_URL)) process.loadEnvFile(ENVIRONMENT_FILE_URL);
}
