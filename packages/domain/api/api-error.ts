import { z } from 'zod';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from './error-codes.ts';

/** Numbers that the apps show with the error, such as `remainingAttemptCount` or `retryAfterSeconds`. */
export type ErrorDetails = Record<string, number>;

export const errorResponseSchema = z.object({
  code: z.custom<ErrorCode>((value) => typeof value === 'string' && value in HTTP_STATUS_BY_ERROR_CODE),
  message: z.string(),
  details: z.record(z.string(), z.number()),
});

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
