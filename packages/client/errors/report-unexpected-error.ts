import type { ErrorReporter } from '../device-types/device-services';
import { isRequestError } from './classify-error';

export function reportUnexpectedError(errorReporter: ErrorReporter, error: unknown): void {
  if (!isRequestError(error)) errorReporter.reportError(error);
}
