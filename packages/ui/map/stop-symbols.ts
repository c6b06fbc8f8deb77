import type { StopCategory } from '@campus-ride/domain/campuses/schemas';
import type { ColorName } from '../theme/colors';

export const STOP_SYMBOL_SIZE = 20;

/** SVG path data in a square of `STOP_SYMBOL_SIZE`, as is each `glyphPath`. */
export const STOP_DISC_PATH = 'M1 10a9 9 0 0 1 18 0 9 9 0 0 1-18 0z';

export const STOP_SYMBOLS: Record<StopCategory, { color: ColorName; glyphPath: string }> = {
  residence: { color: 'mapStopResidence', glyphPath: 'M10 4.8l5.2 4.7h-1.4V14h-2.6v-3H8.8v3H6.2V9.5H4.8z' },
  academic: { color: 'mapStopAcademic', glyphPath: 'M10 5.6l6 3-6 3-6-3zM6.5 11l3.5 1.7 3.5-1.7v2L10 14.8 6.5 13z' },
  service: {
    color: 'mapStopService',
    glyphPath: 'M10 4.8l1.6 3.3 3.6.5-2.6 2.5.6 3.6L10 13l-3.2 1.7.6-3.6-2.6-2.5 3.6-.5z',
  },
  other: { color: 'mapStopOther', glyphPath: 'M7 10a3 3 0 0 1 6 0 3 3 0 0 1-6 0z' },
};
