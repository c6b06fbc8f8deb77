import { glob, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { WEB_APPS } from './web-apps.ts';

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
}

// The last step of `npm run build`, so that the server spends no CPU on compressing these files.
for (const directory of new Set(WEB_APPS.map((webApp) => webApp.directory))) {
  const relativePaths = await Array.fromAsync(glob('**/*.{html,css,js,mjs,ttf}', { cwd: directory }));
  await Promise.all(relativePaths.map((relativePath) => compressFile(path.join(directory, relativePath))));
}
