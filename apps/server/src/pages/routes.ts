import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

function resolveModuleDirectory(specifier: string): string {
  return path.dirname(fileURLToPath(import.meta.resolve(specifier)));
}

const ASSET_DIRECTORIES = [
  { prefix: '/page-assets/', root: path.join(import.meta.dirname, 'assets') },
  { prefix: '/page-assets/inter/', root: resolveModuleDirectory('@fontsource-variable/inter/wght.css'), maxAge: '30d' },
  { prefix: '/page-assets/morphdom/', root: resolveModuleDirectory('morphdom/dist/morphdom-esm.js'), maxAge: '30d' },
];

export async function registerPageAssetRoutes(app: FastifyInstance): Promise<void> {
  for (const options of ASSET_DIRECTORIES) await app.register(fastifyStatic, { ...options, decorateReply: false });
}
