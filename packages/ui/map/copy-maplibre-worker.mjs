// Usage: node copy-maplibre-worker.mjs <app directory>...
// Metro cannot bundle a module worker, so each web app serves MapLibre's from its public directory.
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { argv } from 'node:process';
import { fileURLToPath } from 'node:url';

const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';

const workerPath = fileURLToPath(import.meta.resolve(`maplibre-gl/dist/${WORKER_FILE_NAME}`));
for (const appDirectory of argv.slice(2)) {
  cpSync(workerPath, join(appDirectory, 'public', WORKER_FILE_NAME));
}
