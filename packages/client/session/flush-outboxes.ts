import { NetworkError } from '../api/network-error';
import type { AppRuntime } from '../runtime/app-runtime';

/** Throws unless the server now has every stored update. */
export async function flushOutboxes(outboxes: AppRuntime['outboxes']): Promise<void> {
  for (const flushOutbox of outboxes) {
    if (!(await flushOutbox())) throw new NetworkError('stored updates could not be sent before ending the session');
  }
}
