import { hasErrorCode } from '../errors/classify-error';

/** The rejection handler of a deletion. NOT_FOUND means that an earlier attempt, or another device, has done it. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
}
