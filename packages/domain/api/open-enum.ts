import { z } from 'zod';

/** A member of an enum as an app receives it: `unknown` stands for a member that a newer server has added. */
export type OpenEnum<Value extends string> = Value | 'unknown';

/**
 * For an enum in a response that the apps only display. Requests use the closed `schema`.
 * The server encodes its responses, and `catch` applies only to decoding, so it still cannot send an undeclared value.
 */
export function createOpenEnumSchema<Value extends string>(schema: {
  options: Value[];
}): z.ZodType<OpenEnum<Value>, OpenEnum<Value>> {
  return z.literal<OpenEnum<Value>[]>([...schema.options, 'unknown']).catch('unknown');
}
