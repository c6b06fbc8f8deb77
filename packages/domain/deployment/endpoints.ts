import type { Endpoint } from '../api/endpoint.ts';
import { deploymentSchema } from './schemas.ts';

/** Who operates this server, and which optional services it is configured with. */
export const getDeploymentEndpoint = {
  method: 'GET',
  url: '/api/deployment',
  config: { access: 'public' },
  schema: { response: { 200: deploymentSchema } },
} as const satisfies Endpoint;
