import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import type { App } from '../http/fastify-app.ts';
import { handleUnknownRoute } from '../http/handle-error.ts';
import type { WebApp } from './web-apps.ts';

// Expo's hashes have 32 digits, and the console's have 16.
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{16,32}\b/;

// A browser requests these on every visit, and an outdated copy breaks nothing.
const MANIFEST_OR_ICON_PATTERN = /^manifest\.json$|\.(ico|png)$/;

function getCacheControl(fileName: string): string {
  if (CONTENT_HASH_PATTERN.test(fileName)) return 'public, max-age=31536000, immutable';
  return MANIFEST_OR_ICON_PATTERN.test(fileName) ? 'public, max-age=2592000' : 'no-cache';
}

function isPageNavigation(request: FastifyRequest): boolean {
  return !request.url.startsWith('/api/') && !path.extname(request.url.replace(/\?.*/, ''));
}

/** Serves the exported files, and index.html for every route of the app's own router. */
export async function registerWebApp(app: App, { basePath, directory }: WebApp): Promise<void> {
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root: directory,
        index: false,
        wildcard: false,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, filePath) {
          const fileName = path.basename(filePath);
          reply.header('cache-control', getCacheControl(fileName));
          // By default the widest scope of /driver/service-worker.js is /driver/, which excludes /driver itself.
          if (fileName.startsWith('service-worker.js')) reply.header('service-worker-allowed', basePath);
        },
      });
      for (const url of ['/', '/*']) {
        scope.get(url, (request, reply) =>
          isPageNavigation(request) ? reply.sendFile('index.html') : handleUnknownRoute(request),
        );
      }
    },
    { prefix: basePath },
  );
}
