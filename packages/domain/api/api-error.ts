import { z } from 'zod';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from './error-codes.ts';

/** Numbers that the apps show with the error, such as `remainingAttemptCount` or `retryAfterSeconds`. */
export type ErrorDetails = Record<string, number>;

const errorResponseSchema = z.object({
  /** Null for a code that a newer server has added. */
  code: z
    .custom<ErrorCode>((value) => typeof value === 'string' && Object.hasOwn(HTTP_STATUS_BY_ERROR_CODE, value))
    .nullable()
    .catch(null),
  message: z.string(),
  details: z.record(z.string(), z.number()).catch({}),
});

/** Each of these means no more than its HTTP status does. */
const GENERIC_ERROR_CODES: ErrorCode[] = [
  'UNAUTHENTICATED',
  'NOT_FOUND',
  'PAYLOAD_TOO_LARGE',
  'APP_UPDATE_REQUIRED',
  'RATE_LIMITED',
  'SERVICE_UNAVAILABLE',
];

/** `message` is for developers. The apps map `code` to the text that users see. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

function classifyHttpStatus(statusCode: number): ErrorCode {
  const genericCode = GENERIC_ERROR_CODES.find((code) => HTTP_STATUS_BY_ERROR_CODE[code] === statusCode);
  if (genericCode) return genericCode;
  return statusCode >= HTTP_STATUS_BY_ERROR_CODE.INTERNAL_ERROR ? 'INTERNAL_ERROR' : 'REQUEST_REFUSED';
}

/** An unknown code is replaced with the generic code for `statusCode`. */
export function parseErrorResponse(statusCode: number, body: unknown): ApiError {
  const { code, message, details } = errorResponseSchema.parse(body);
  return new ApiError(code ?? classifyHttpStatus(statusCode), message, details);
}
