import { existsSync } from 'node:fs';
import path from 'node:path';

export interface WebApp {
  basePath: string;
  /** The output of `expo export` or `vite build`. */
  directory: string;
}

const APPS_DIRECTORY = path.join(import.meta.dirname, '../../..');

export const WEB_APPS: WebApp[] = [
  { basePath: '/', directory: path.join(APPS_DIRECTORY, 'rider/dist') },
  { basePath: '/driver', directory: path.join(APPS_DIRECTORY, 'driver/dist') },
  { basePath: '/console', directory: path.join(APPS_DIRECTORY, 'console/dist') },
];

export function assertWebAppsAreBuilt(): void {
  const missingApp = WEB_APPS.find(({ directory }) => !existsSync(path.join(directory, 'index.html')));
  if (missingApp) throw new Error(`${missingApp.directory} has no index.html. Run "npm run build" first.`);
}
