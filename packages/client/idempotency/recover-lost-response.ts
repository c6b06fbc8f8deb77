import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { NetworkError } from '../api/network-error';

export const RESOLUTION_TIMEOUT_MS = 5 * SECOND_MS;

interface RecoveryOptions<Result> {
  /** Reads the record that the request changes and returns. */
  fetchRecord: (options: { timeoutMs: number }) => Promise<Result>;
  isApplied: (record: Result) => boolean;
}

/** For a request without an id. If `request` gets no response, it still succeeds when its record shows the change. */
export async function recoverLostResponse<Result>(
  request: Promise<Result>,
  { fetchRecord, isApplied }: RecoveryOptions<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    const record = await fetchRecord({ timeoutMs: RESOLUTION_TIMEOUT_MS });
    if (!isApplied(record)) throw error;
    return record;
  }
}
