import { z } from 'zod';
import type { StoredValue } from '../storage/local-store';

/** When true, screens show the stop list and a text ETA instead of the map. */
export const SAVE_DATA_SETTING: StoredValue<boolean> = {
  key: 'settings.saveData',
  schema: z.boolean(),
  defaultValue: false,
};
