import { z } from 'zod';
import { idSchema } from './endpoint.ts';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;

/** `cursor` is the id of the last item of the previous page. */
export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item, Input>(itemSchema: z.ZodType<Item, Input>): z.ZodType<Page<Item>, Page<Input>> {
  return z.object({ items: z.array(itemSchema), nextCursor: idSchema.nullable() });
}

/** `rows` is the result of a query for `limit + 1` rows: the extra row shows that another page exists. */
export function buildPage<Item extends { id: string }>(rows: Item[], limit: number): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? lastItem.id : null };
}
