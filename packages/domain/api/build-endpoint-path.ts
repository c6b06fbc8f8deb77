import type { Endpoint } from './endpoint.ts';

export interface RequestParts {
  params?: unknown;
  querystring?: unknown;
  body?: unknown;
}

function listEncodedEntries(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, encodeURIComponent(String(value))]);
}

export function buildEndpointPath(endpoint: Endpoint, { params, querystring }: RequestParts): string {
  let path = endpoint.url;
  for (const [name, value] of listEncodedEntries(params)) {
    path = path.replace(`:${name}`, value);
  }

  const queryPairs = listEncodedEntries(querystring).map(([name, value]) => `${name}=${value}`);
  return queryPairs.length === 0 ? path : `${path}?${queryPairs.join('&')}`;
}
