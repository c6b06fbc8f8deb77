import type { NetworkService, SocketConnection } from '@campus-ride/client/device-types/device-services';
import { trackRoundTrip } from './app-activity';

declare const nodeGlobals: Pick<typeof globalThis, 'fetch' | 'WebSocket'>;

/** Like a phone with no data left, two modes report a connection. Requests hang in `unresponsive` and fail in `failing`. */
type NetworkMode = 'online' | 'offline' | 'unresponsive' | 'failing';

/** A candidate may have parameters, as in `POST /api/bookings/:id/cancel`. */
function findMatchingRequest(candidates: Iterable<string>, request: string) {
  return [...candidates].find((candidate) => new RegExp(`^${candidate.replace(/:\w+/g, '[^/]+')}$`).test(request));
}

function rejectOnAbort(signal: AbortSignal | null | undefined) {
  return new Promise<never>((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('request was aborted'))),
  );
}

async function fetchWholeResponse(url: string, options: RequestInit) {
  const response = await nodeGlobals.fetch(url, options);
  await response.clone().arrayBuffer();
  return response;
}

/** The server's first message follows the app's token, which the app sends only if it receives the `open` event. */
function waitForHandshake(socket: WebSocket, isDelivering: () => boolean) {
  return new Promise((resolve) => {
    socket.addEventListener('open', (event) => isDelivering() || resolve(event));
    for (const eventName of ['message', 'error', 'close']) socket.addEventListener(eventName, resolve);
  });
}

/** Carries the app's requests and sockets to the real test server, and injects faults. */
export class FakeNetwork implements NetworkService {
  /** Every request that the app started, such as `GET /api/profile`. */
  readonly requests: string[] = [];
  /** Requests, such as `GET /api/profile`, that fail before they reach the server. */
  readonly failingRequests = new Set<string>();
  /** The HTTP status of each response that was dropped. */
  readonly droppedStatuses: number[] = [];
  /** When the app next starts this request, the mode becomes `online` and this becomes null. */
  restoringRequest: string | null = null;
  /** While true, sockets deliver no message and no close event. */
  areSocketsSilent = false;
  #mode: NetworkMode = 'online';
  #socketGeneration = 0;
  readonly #connectivityListeners = new Set<(isOnline: boolean) => void>();
  readonly #modeAfterDropByRequest = new Map<string, NetworkMode>();
  readonly #releaseByRequest = new Map<string, Promise<void>>();

  setMode(mode: NetworkMode) {
    this.#mode = mode;
    this.#connectivityListeners.forEach((listener) => listener(mode !== 'offline'));
  }

  /**
   * The server processes the next `request`, such as `POST /api/bookings`, but the app sees a network error. Unless
   * `nextMode` is `online`, the app then cannot ask for the outcome either.
   */
  dropNextResponse(request: string, nextMode: NetworkMode = 'online') {
    this.#modeAfterDropByRequest.set(request, nextMode);
  }

  /** Keeps `request`, such as `POST /api/bookings`, from the server until the returned function is called. */
  holdRequest(request: string) {
    const { promise, resolve }: PromiseWithResolvers<void> = Promise.withResolvers();
    this.#releaseByRequest.set(request, promise);
    return resolve;
  }

  /** Like `areSocketsSilent`, but permanent, and only for the sockets that are open now. */
  silenceOpenSockets() {
    this.#socketGeneration += 1;
  }

  async fetch(url: string, options: RequestInit) {
    const request = `${options.method} ${new URL(url).pathname}`;
    this.requests.push(request);
    if (this.restoringRequest && findMatchingRequest([this.restoringRequest], request)) {
      this.restoringRequest = null;
      this.setMode('online');
    }
    if (this.#mode === 'offline' || this.#mode === 'failing') throw new TypeError(`network is ${this.#mode}`);
    if (findMatchingRequest(this.failingRequests, request)) throw new TypeError(`${request} is in failingRequests`);
    if (this.#mode === 'unresponsive') return rejectOnAbort(options.signal);
    if (this.#releaseByRequest.has(request)) await this.#releaseByRequest.get(request);

    const response = await trackRoundTrip(fetchWholeResponse(url, options));
    const droppedRequest = findMatchingRequest(this.#modeAfterDropByRequest.keys(), request);
    if (!droppedRequest) return response;

    this.setMode(this.#modeAfterDropByRequest.get(droppedRequest));
    this.#modeAfterDropByRequest.delete(droppedRequest);
    this.droppedStatuses.push(response.status);
    throw new TypeError('response was dropped');
  }

  openSocket(url: string) {
    const socket = new nodeGlobals.WebSocket(url);
    const connection: SocketConnection = {
      send: (data) => socket.send(data),
      close: () => socket.close(),
      onopen: null,
      onmessage: null,
      onclose: null,
    };
    const generation = this.#socketGeneration;
    const isDelivering = () =>
      this.#mode === 'online' && !this.areSocketsSilent && generation === this.#socketGeneration;

    socket.addEventListener('open', (event) => isDelivering() && connection.onopen?.call(socket, event));
    socket.addEventListener('message', (event) => isDelivering() && connection.onmessage?.call(socket, event));
    socket.addEventListener('close', (event) => isDelivering() && connection.onclose?.call(socket, event));
    void trackRoundTrip(waitForHandshake(socket, isDelivering));
    return connection;
  }

  watchConnectivity(listener: (isOnline: boolean) => void) {
    this.#connectivityListeners.add(listener);
    listener(this.#mode !== 'offline');
    return () => void this.#connectivityListeners.delete(listener);
  }
}
