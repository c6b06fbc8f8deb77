import type { z } from 'zod';

/** Returns a `@mantine/form` rule that shows `message` for a value that `schema` refuses. */
export function validateWith(schema: z.ZodType, message: string): (value: unknown) => string | null {
  return (value) => (schema.safeParse(value).success ? null : message);
}
