import { z } from 'zod';
import type { StoredValue } from '../storage/local-store';

/** Sessions that ended on this device without the server being told. The list outlives sign-in and sign-out. */
export const UNREVOKED_SESSION_IDS: StoredValue<string[]> = {
  key: 'unrevokedSessionIds',
  schema: z.array(z.string()),
  defaultValue: [],
};
