import type { CoreContext } from '../context.ts';

/** Returns a context whose queries use the connections that are reserved for SOS. */
export function selectSosPool<Context extends CoreContext>(context: Context): Context {
  return { ...context, database: context.sosDatabase };
}
