import { parseErrorResponse } from './api-error.ts';
import { buildEndpointPath, type RequestParts } from './build-endpoint-path.ts';
import type { Endpoint, EndpointInput, EndpointResponse } from './endpoint.ts';

export interface HttpRequest {
  method: Endpoint['method'];
  path: string;
  body: unknown;
}

/** Performs the I/O of one request. `body` is a JSON value in both directions. */
export type HttpTransport = (request: HttpRequest) => Promise<{ statusCode: number; body: unknown }>;

/** Returns the response parsed by the endpoint's schema, or throws the server's error as an `ApiError`. */
export async function sendRequest<E extends Endpoint>(
  transport: HttpTransport,
  endpoint: E,
  input: EndpointInput<E> & RequestParts,
): Promise<EndpointResponse<E>> {
  const path = buildEndpointPath(endpoint, input);
  const response = await transport({ method: endpoint.method, path, body: input.body });

  if (response.statusCode !== 200) throw parseErrorResponse(response.statusCode, response.body);
  // TypeScript widens a property of the generic E to its constraint; parse() has checked the value.
  return endpoint.schema.response[200].parse(response.body) as EndpointResponse<E>;
}
