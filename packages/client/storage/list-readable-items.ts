import { z } from 'zod';

/** Returns the items of the array `data` that match `itemSchema`, so that one unreadable item does not lose the rest. */
export function listReadableItems<Item>(itemSchema: z.ZodType<Item>, data: unknown): Item[] {
  const items = z.array(z.unknown()).catch([]).parse(data);
  return items.flatMap((item) => {
    const result = itemSchema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}
