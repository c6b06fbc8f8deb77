import { APP_VERSION, APP_VERSION_HEADER, REQUIRED_APP_VERSION_HEADER } from '@campus-ride/domain/api/app-version';
import type { RequestParts } from '@campus-ride/domain/api/build-endpoint-path';
import type { Endpoint, EndpointInput, EndpointResponse } from '@campus-ride/domain/api/endpoint';
import { sendRequest, type HttpRequest, type HttpTransport } from '@campus-ride/domain/api/send-request';
import { SERVER_TIME_HEADER } from '@campus-ride/domain/api/server-time';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { StoreApi } from 'zustand/vanilla';
import type { ConnectionMonitor } from '../connection/connection-monitor';
import type { NetworkService } from '../device-types/device-services';
import { NetworkError } from './network-error';
import type { ServerClock } from './server-clock';
import type { Session } from './session';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;
const UNAUTHORIZED_STATUS = 401;

export interface ApiClient {
  /** Rejects with an `ApiError` when the server refuses, and with a `NetworkError` when it does not respond. */
  request<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & RequestParts,
    options?: { timeoutMs?: number },
  ): Promise<EndpointResponse<E>>;
}

interface ApiClientDependencies {
  apiUrl: string;
  network: NetworkService;
  session: Session;
  serverClock: ServerClock;
  isUpdateRequired: StoreApi<boolean>;
  connection: ConnectionMonitor;
}

function buildFetchOptions({ method, body }: HttpRequest, token: string | null): RequestInit {
  const headers: Record<string, string> = { [APP_VERSION_HEADER]: APP_VERSION };
  if (token !== null) headers.authorization = `Bearer ${token}`;
  if (body === undefined) return { method, headers };
  return { method, headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

/** A response from the HTTP cache carries the server time of the day it was stored. */
function isCacheable(response: Response): boolean {
  return response.headers.get('cache-control')?.includes('max-age') ?? false;
}

export function createApiClient({
  apiUrl,
  network,
  session,
  serverClock,
  isUpdateRequired,
  connection,
}: ApiClientDependencies): ApiClient {
  async function fetchJson(request: HttpRequest, signal: AbortSignal): ReturnType<HttpTransport> {
    const token = session.getToken();
    const sentAtMs = Date.now();
    const response = await network.fetch(apiUrl + request.path, { ...buildFetchOptions(request, token), signal });

    // A proxy's error page or a Wi-Fi login page is not the API's response, and must not end the session.
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime === null) throw new Error(`response with status ${response.status} has no ${SERVER_TIME_HEADER}`);
    if (!isCacheable(response)) {
      serverClock.synchronize(Number(serverTime), Date.now() - sentAtMs);
      isUpdateRequired.setState(response.headers.has(REQUIRED_APP_VERSION_HEADER));
    }

    const body: unknown = await response.json();
    connection.recordContact();
    const isCurrentSession = token !== null && token === session.getToken();
    if (response.status === UNAUTHORIZED_STATUS && isCurrentSession) session.end();
    return { statusCode: response.status, body };
  }

  async function fetchWithTimeout(request: HttpRequest, timeoutMs: number): ReturnType<HttpTransport> {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await fetchJson(request, controller.signal);
    } catch (error) {
      connection.recordFailure();
      const reason = controller.signal.aborted ? `timed out after ${timeoutMs} ms` : 'failed';
      throw new NetworkError(`${request.method} request ${reason}`, { cause: error });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    request: (endpoint, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) =>
      sendRequest((request) => fetchWithTimeout(request, timeoutMs), endpoint, input),
  };
}
