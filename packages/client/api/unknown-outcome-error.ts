import { NetworkError } from './network-error';

/** A request failed, and the server could not be asked whether it had been applied. */
export class UnknownOutcomeError extends NetworkError {
  readonly requestId: string;

  constructor(requestId: string, options: ErrorOptions) {
    super(`outcome of request ${requestId} is unknown`, options);
    this.requestId = requestId;
  }
}
