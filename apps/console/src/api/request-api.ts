import { NetworkError } from '@campus-ride/client/api/network-error';
import type { RequestParts } from '@campus-ride/domain/api/build-endpoint-path';
import type { Endpoint, EndpointInput, EndpointResponse } from '@campus-ride/domain/api/endpoint';
import { HTTP_STATUS_BY_ERROR_CODE } from '@campus-ride/domain/api/error-codes';
import { sendRequest, type HttpRequest, type HttpTransport } from '@campus-ride/domain/api/send-request';
import { SERVER_TIME_HEADER } from '@campus-ride/domain/api/server-time';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { synchronizeClock } from './server-clock';
import { saveSessionToken, useSessionToken } from './session-token';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

export type ApiInput<E extends Endpoint> = EndpointInput<E> & RequestParts;

async function fetchJson({ method, path, body }: HttpRequest, timeoutMs: number): ReturnType<HttpTransport> {
  const token = useSessionToken.getState();
  const headers = new Headers();
  if (token !== null) headers.set('authorization', `Bearer ${token}`);
  if (body !== undefined) headers.set('content-type', 'application/json');
  const response = await fetch(path, {
    method,
    headers,
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });

  // A proxy's error page is not the API's response, and must not end the session.
  const serverTime = response.headers.get(SERVER_TIME_HEADER);
  if (serverTime === null) throw new Error(`response with status ${response.status} has no ${SERVER_TIME_HEADER}`);
  synchronizeClock(Number(serverTime));

  const isCurrentSession = token !== null && token === useSessionToken.getState();
  if (response.status === HTTP_STATUS_BY_ERROR_CODE.UNAUTHENTICATED && isCurrentSession) saveSessionToken(null);
  const responseBody: unknown = await response.json();
  return { statusCode: response.status, body: responseBody };
}

/** Rejects with an `ApiError` when the server refuses, and with a `NetworkError` when it does not respond. */
export function requestApi<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<EndpointResponse<E>> {
  const transport: HttpTransport = (request) =>
    fetchJson(request, timeoutMs).catch((error: unknown) => {
      throw new NetworkError(`${request.method} ${endpoint.url} failed`, { cause: error });
    });
  return sendRequest(transport, endpoint, input);
}
