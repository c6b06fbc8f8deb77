import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

export function parseMessageArgument(messageSchema: z.ZodString, text: string): string {
  const { data: message } = messageSchema.safeParse(text);
  if (!message) throw new InvalidArgumentError(`Expected 1 to ${messageSchema.maxLength} printable characters.`);
  return message;
}
