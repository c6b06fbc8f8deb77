import { existsSync } from 'node:fs';
import path from 'node:path';
import { RIDER_BASE_PATH } from '@campus-ride/domain/api/rider-base-path';

export interface WebApp {
  basePath: string;
  /** The output of `expo export` or `vite build`. */
  directory: string;
}

const APPS_DIRECTORY = path.join(import.meta.dirname, '../../..');
const RIDER_DIRECTORY = path.join(APPS_DIRECTORY, 'rider/dist');

export const WEB_APPS: WebApp[] = [
  { basePath: RIDER_BASE_PATH, directory: RIDER_DIRECTORY },
  // The app's router adds the base path to the address, which saves the round trip of a redirect.
  { basePath: '/', directory: RIDER_DIRECTORY },
  { basePath: '/driver', directory: path.join(APPS_DIRECTORY, 'driver/dist') },
  { basePath: '/console', directory: path.join(APPS_DIRECTORY, 'console/dist') },
];

export function assertWebAppsAreBuilt(): void {
  const missingApp = WEB_APPS.find(({ directory }) => !existsSync(path.join(directory, 'index.html')));
  if (missingApp) throw new Error(`${missingApp.directory} has no index.html. Run "npm run build" first.`);
}
