import fs from 'node:fs';
import type { Endpoint } from '@campus-ride/domain/api/endpoint';

const APP_SOURCE_PATTERN = '{apps/rider/src,apps/driver/src,packages/client}/**/*.{ts,tsx}';
const DOMAIN_MODULE_PATTERN = /(?<=from ')@campus-ride\/domain\/[^']+/g;

function isEndpoint(value): value is Endpoint {
  return typeof value?.method === 'string' && typeof value.url === 'string';
}

function listEndpointsInSource(source: string) {
  const identifiers = new Set(source.match(/\w+/g));
  return (source.match(DOMAIN_MODULE_PATTERN) ?? [])
    .flatMap((modulePath) => Object.entries(jest.requireActual(modulePath)))
    .filter(([name]) => identifiers.has(name))
    .map(([, value]) => value)
    .filter(isEndpoint);
}

/** Every endpoint that the source of either app refers to. */
export function listAppEndpoints() {
  const filePaths = fs.globSync(APP_SOURCE_PATTERN).filter((filePath) => !/\.test\.|node_modules/.test(filePath));
  return [...new Set(filePaths.flatMap((filePath) => listEndpointsInSource(fs.readFileSync(filePath, 'utf8'))))];
}
