// Usage, in an app's directory after `expo export`: node build-service-worker.ts <base path>
import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'rolldown';
import type { PrecacheEntry } from 'workbox-precaching';

const OUTPUT_DIRECTORY = 'dist';
const ROUTES_DIRECTORY = 'src/app';

function listFiles(directory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: directory })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .toSorted();
}

/** Only what every launch downloads anyway, so installing the worker reads from the browser's HTTP cache. */
function listPrecacheEntries(basePath: string): PrecacheEntry[] {
  const indexHtml = readFileSync(path.join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  const linkedFiles = listFiles(OUTPUT_DIRECTORY, '_expo/**/*.{js,css}').filter((file) => indexHtml.includes(file));
  const hashedFiles = [...linkedFiles, ...listFiles(OUTPUT_DIRECTORY, 'assets/**/*.{ttf,woff2}')];
  return [
    { url: `${basePath}/index.html`, revision: hash('sha256', indexHtml) },
    ...hashedFiles.map((file) => ({ url: `${basePath}/${file}`, revision: null })),
  ];
}

/**
 * Matches the path and query of the app's root, and of any URL that starts with the first segment of a route file. As
 * in the app's router, `basePath` is optional.
 */
function buildRoutePattern(basePath: string): string {
  const firstSegments = listFiles(ROUTES_DIRECTORY, '**/*.tsx').flatMap(
    (file) => /^[a-z][\w-]*/.exec(file.replaceAll(/\([\w-]+\)\//g, '')) ?? [],
  );
  return `^(${basePath})?(/?($|\\?)|/(${[...new Set(firstSegments)].join('|')})($|[/?]))`;
}

const basePath = process.argv[2] ?? '';

await build({
  input: path.join(import.meta.dirname, 'service-worker.ts'),
  transform: {
    target: 'es2020',
    define: {
      'process.env.NODE_ENV': JSON.stringify('production'),
      BASE_PATH: JSON.stringify(basePath),
      ROUTE_PATTERN: JSON.stringify(buildRoutePattern(basePath)),
      PRECACHE_ENTRIES: JSON.stringify(listPrecacheEntries(basePath)),
    },
  },
  output: { file: path.join(OUTPUT_DIRECTORY, 'service-worker.js'), format: 'iife', minify: true },
});
