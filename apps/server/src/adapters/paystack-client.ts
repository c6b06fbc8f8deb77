import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { Clock } from '../context.ts';
import { PaymentGatewayError } from '../features/payments/payment-gateway.ts';

export interface PaystackOptions {
  /** `https://api.paystack.co` in production. */
  baseUrl: string;
  secretKey: string;
  clock: Clock;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
const RATE_LIMIT_WINDOW_SECONDS = 60;

const resetSecondsSchema = z.coerce.number().positive().max(RATE_LIMIT_WINDOW_SECONDS).catch(RATE_LIMIT_WINDOW_SECONDS);

const responseBodySchema = z.object({
  code: z.string().nullish(),
  message: z.string().nullish(),
  data: z
    .object({
      status: z.string().optional(),
      amount: z.number().optional(),
      currency: z.string().optional(),
      message: z.string().nullish(),
      display_text: z.string().nullish(),
      gateway_response: z.string().nullish(),
    })
    .nullish(),
});

export interface PaystackResponse {
  statusCode: number;
  body: z.infer<typeof responseBodySchema>;
}

export class PaystackClient {
  readonly #options: PaystackOptions;
  /** Paystack limits charges (POST) and verifications (GET) separately. */
  readonly #rateLimitResetAtMs = { GET: 0, POST: 0 };

  constructor(options: PaystackOptions) {
    this.#options = options;
  }

  /** After a 429, returns 429 without sending anything until the limit resets. */
  async sendRequest(method: 'GET' | 'POST', path: string, body?: object): Promise<PaystackResponse> {
    const { baseUrl, secretKey, clock, timeoutMs = DEFAULT_TIMEOUT_MS } = this.#options;
    if (clock.now().getTime() < this.#rateLimitResetAtMs[method]) return { statusCode: 429, body: {} };

    try {
      const response = await fetch(new URL(path, baseUrl), {
        method,
        headers: { authorization: `Bearer ${secretKey}`, 'content-type': 'application/json' },
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status !== 429) {
        return { statusCode: response.status, body: responseBodySchema.parse(await response.json()) };
      }

      await response.body?.cancel();
      const resetSeconds = resetSecondsSchema.parse(response.headers.get('x-ratelimit-reset'));
      this.#rateLimitResetAtMs[method] = clock.now().getTime() + resetSeconds * SECOND_MS;
      return { statusCode: 429, body: {} };
    } catch (error) {
      throw new PaymentGatewayError(`Paystack ${method} ${path} returned no valid response`, { cause: error });
    }
  }
}
