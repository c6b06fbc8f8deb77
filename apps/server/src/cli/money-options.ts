import { randomUUID } from 'node:crypto';
import { idSchema } from '@campus-ride/domain/api/endpoint';
import { reasonSchema, MAX_REASON_LENGTH } from '@campus-ride/domain/corrections/schemas';
import { parseCedis } from '@campus-ride/domain/money/parse-cedis';
import { parseSupportReference } from '@campus-ride/domain/support/support-reference';
import { Argument, InvalidArgumentError, Option } from 'commander';
import { parseIdArgument } from './parse-arguments.ts';

export interface MoneyOptions {
  id: string;
  /** In pesewas. */
  amount?: number;
}

export interface CorrectionOptions extends MoneyOptions {
  reason: string;
}

/** Returns pesewas. */
function parseAmountArgument(text: string): number {
  const amountPesewas = parseCedis(text);
  if (!amountPesewas) throw new InvalidArgumentError('Expected an amount in cedis above 0, such as 4.50.');
  return amountPesewas;
}

export function parseReasonArgument(text: string): string {
  const { data: reason } = reasonSchema.safeParse(text);
  if (!reason) throw new InvalidArgumentError(`Expected 1 to ${MAX_REASON_LENGTH} characters.`);
  return reason;
}

function parseReferenceArgument(text: string): string {
  const idOrReference = idSchema.safeParse(text.trim()).data ?? parseSupportReference(text);
  if (!idOrReference) throw new InvalidArgumentError('Expected a UUID, or a reference such as K7M-4QX.');
  return idOrReference;
}

export function createReferenceArgument(recordName: 'booking' | 'payment'): Argument {
  return new Argument(`<${recordName}>`, 'its id, or its reference such as K7M-4QX').argParser(parseReferenceArgument);
}

export function createAmountOption(description: string): Option {
  return new Option('--amount <cedis>', description).argParser(parseAmountArgument);
}

export function createIdOption(description = 'a repeat with the same id moves no more money'): Option {
  return new Option('--id <uuid>', description).argParser(parseIdArgument).default(randomUUID(), 'a new id');
}
