import { useStoredValue } from '../runtime/use-stored-value';
import { UNRESOLVED_REQUESTS } from './unresolved-requests';

/** True while a request of `operation` is in flight or its outcome is unknown, whichever screen sent it. */
export function useHasUnresolvedRequest(operation: string): boolean {
  const [requests] = useStoredValue(UNRESOLVED_REQUESTS);
  return requests.some((request) => request.operation === operation);
}
