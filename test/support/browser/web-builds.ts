import path from 'node:path';
import { WEB_APPS, type WebApp } from '@campus-ride/server/web-apps/web-apps';
import { concurrently } from 'concurrently';

const APPS_DIRECTORY = path.join(import.meta.dirname, '../../../apps');

/** `WEB_BUILD_DIRECTORY` names a directory that already holds `rider/dist` and `driver/dist`, such as `apps`. */
export function getWebApps(): WebApp[] {
  const buildDirectory = process.env.WEB_BUILD_DIRECTORY ?? APPS_DIRECTORY;
  return WEB_APPS.map(({ basePath, directory }) => ({
    basePath,
    directory: path.resolve(buildDirectory, path.relative(APPS_DIRECTORY, directory)),
  }));
}

export default async function buildWebApps() {
  if (process.env.WEB_BUILD_DIRECTORY) return;
  const commands = ['rider', 'driver'].map((name) => ({
    name,
    command: 'npm run --silent build',
    cwd: path.join(APPS_DIRECTORY, name),
    env: { EXPO_OFFLINE: '1' },
  }));
  await concurrently(commands).result;
}
