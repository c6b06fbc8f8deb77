import type { RequestParts } from '@campus-ride/domain/api/build-endpoint-path';
import type { Endpoint, EndpointInput, EndpointResponse } from '@campus-ride/domain/api/endpoint';
import { sendRequest, type HttpTransport } from '@campus-ride/domain/api/send-request';

export interface HttpClient {
  request<E extends Endpoint>(endpoint: E, input: EndpointInput<E> & RequestParts): Promise<EndpointResponse<E>>;
}

/** The API client of tests, benchmarks and simulated drivers. */
export function createHttpClient(serverUrl: string, sessionToken?: string): HttpClient {
  const transport: HttpTransport = async ({ method, path, body }) => {
    const headers = new Headers();
    if (sessionToken) headers.set('authorization', `Bearer ${sessionToken}`);
    if (body !== undefined) headers.set('content-type', 'application/json');

    const response = await fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) });
    return { statusCode: response.status, body: await response.json() };
  };
  return { request: (endpoint, input) => sendRequest(transport, endpoint, input) };
}
