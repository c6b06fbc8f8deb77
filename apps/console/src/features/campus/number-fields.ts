import { MAX_PRICE_PESEWAS, MIN_PRICE_PESEWAS, priceSchema } from '@campus-ride/domain/campus-config/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { parseCedis } from '@campus-ride/domain/money/parse-cedis';
import type { z } from 'zod';

/** Accepts a decimal comma, except before three digits, where it could separate thousands. Returns NaN for other text. */
export function parseNumber(text: string): number {
  return Number(text.trim().replace(/,(?=\d{1,2}$)/, '.') || NaN);
}

export function parsePrice(text: string): number {
  return parseCedis(text) ?? NaN;
}

export function validateNumberWith(schema: z.ZodType, message: string): (text: string) => string | null {
  return (text) => (schema.safeParse(parseNumber(text)).success ? null : message);
}

export function validatePrice(text: string): string | null {
  return priceSchema.safeParse(parsePrice(text)).success
    ? null
    : `Enter ${formatCedis(MIN_PRICE_PESEWAS)} to ${formatCedis(MAX_PRICE_PESEWAS)}.`;
}
