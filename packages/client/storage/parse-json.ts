import type { z } from 'zod';

/** Returns undefined unless `text` is JSON that matches `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: unknown): Value | undefined {
  if (typeof text !== 'string') return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
