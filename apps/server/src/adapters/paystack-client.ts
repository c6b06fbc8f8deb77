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
  data: z.unknown().optional(),
});

/** Paystack sends an amount or an id as a number in some responses and as a string in others. */
export const paystackIntegerSchema = z.union([z.int().nonnegative(), z.string().regex(/^\d+$/).transform(Number)]);

export interface PaystackResponse {
  statusCode: number;
  body: z.infer<typeof responseBodySchema>;
}

export function createResponseError(operation: string, { statusCode, body }: PaystackResponse): PaymentGatewayError {
  return new PaymentGatewayError(`Paystack ${operation} returned status ${statusCode}, code ${body.code ?? 'none'}`);
}

/** Throws `PaymentGatewayError` unless the request succeeded and its `data` matches `schema`. */
export function parseResponseData<Data>(operation: string, response: PaystackResponse, schema: z.ZodType<Data>): Data {
  if (response.statusCode >= 300) throw createResponseError(operation, response);

  const result = schema.safeParse(response.body.data);
  if (!result.success) {
    throw new PaymentGatewayError(`Paystack ${operation} returned invalid data`, { cause: result.error });
  }
  return result.data;
}

/** Converts E.164 to ten digits with a leading 0. */
export function formatPaystackPhone(phone: string): string {
  return phone.replace('+233', '0');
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
