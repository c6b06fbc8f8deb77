import { ApiError } from '@campus-ride/domain/api/api-error';
import { DatabaseError } from 'pg';

/** Call only after the phone's code is verified, so that nobody else learns that the number has an account. */
export function rethrowPhoneConflict(error: unknown): never {
  const isPhoneConflict = error instanceof DatabaseError && error.constraint === 'users_phone_key';
  throw isPhoneConflict ? new ApiError('PHONE_IN_USE', 'phone belongs to another account') : error;
}
