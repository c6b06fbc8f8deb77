import { setTimeout } from 'node:timers/promises';
import { sendRequest, type HttpTransport } from '@campus-ride/domain/api/send-request';
import type { HttpClient } from '../../dev/server/http-client.ts';
import type { SeededRandom } from './seeded-random.ts';
import type { ServerProcess } from './server-process.ts';

const RESPONSE_LOSS_PROBABILITY = 0.05;
const RETRY_DELAY_MS = 200;

type UrlName = 'url' | 'backdatedUrl';

/** Sends each attempt to a random process, drops some responses, and retries as the apps do. */
export class LossyNetwork {
  requestCount = 0;
  droppedResponseCount = 0;
  readonly #servers: ServerProcess[];
  readonly #random: SeededRandom;
  readonly #signal: AbortSignal;
  readonly #urlName: UrlName;

  constructor(servers: ServerProcess[], random: SeededRandom, signal: AbortSignal, urlName: UrlName = 'url') {
    this.#urlName = urlName;
    this.#servers = servers;
    this.#random = random;
    this.#signal = signal;
  }

  createApiClient(sessionToken: string, timeoutMs?: number): HttpClient {
    const transport: HttpTransport = async ({ method, path, body }) => {
      const headers = new Headers({ authorization: `Bearer ${sessionToken}` });
      if (body !== undefined) headers.set('content-type', 'application/json');
      const { statusCode, text } = await this.sendRequest(
        path,
        { method, headers, body: JSON.stringify(body) },
        timeoutMs,
      );
      const responseBody: unknown = JSON.parse(text);
      return { statusCode, body: responseBody };
    };
    return { request: (endpoint, input) => sendRequest(transport, endpoint, input) };
  }

  sendRequest(path: string, options: RequestInit, timeoutMs?: number) {
    return this.retryOnRandomServer((serverUrl) => {
      const signal = timeoutMs === undefined ? null : AbortSignal.timeout(timeoutMs);
      return this.#sendAttempt(serverUrl, path, { ...options, signal });
    });
  }

  /** Repeats `operation` until it resolves. Once the signal is aborted, rejects with its last error. */
  async retryOnRandomServer<Result>(operation: (serverUrl: string) => Promise<Result>) {
    for (;;) {
      try {
        return await operation(this.#selectServerUrl());
      } catch (error) {
        if (this.#signal.aborted) throw error;
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }

  /** Skips a frozen process, as a load balancer would. Its requests in progress stay unanswered. */
  #selectServerUrl() {
    const serverUrls = this.#servers
      .filter(({ url, isFrozen }) => url !== null && !isFrozen)
      .flatMap((server) => server[this.#urlName] ?? []);
    if (serverUrls.length === 0) throw new Error('no server process is listening');
    return this.#random.drawItem(serverUrls);
  }

  async #sendAttempt(serverUrl: string, path: string, options: RequestInit) {
    this.requestCount += 1;
    const response = await fetch(serverUrl + path, { ...options, redirect: 'manual' });
    const text = await response.text();
    if (response.status >= 500) throw new Error(`${path} returned status ${response.status}`);
    if (this.#random.drawBoolean(RESPONSE_LOSS_PROBABILITY)) {
      this.droppedResponseCount += 1;
      throw new Error(`the response to ${path} was dropped`);
    }
    return { statusCode: response.status, text };
  }
}
