import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const ASSET_DIRECTORY = path.join(import.meta.dirname, 'assets');
const FONT_DIRECTORY = path.dirname(fileURLToPath(import.meta.resolve('@fontsource-variable/inter/wght.css')));

export async function registerPageAssetRoutes(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: ASSET_DIRECTORY, prefix: '/page-assets/', decorateReply: false });
  await app.register(fastifyStatic, {
    root: FONT_DIRECTORY,
    prefix: '/page-assets/inter/',
    decorateReply: false,
    maxAge: '30d',
  });
}
