import { z } from 'zod';

const REPLACEMENT_CHARACTER = '\uFFFD';

export const utf8CellSchema = z
  .string()
  .normalize()
  .refine((text) => !text.includes(REPLACEMENT_CHARACTER), 'is not UTF-8 text; save the file as CSV UTF-8');

export const requiredCellSchema = utf8CellSchema.nonempty('is empty');
