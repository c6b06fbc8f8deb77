import { randomUUID } from 'node:crypto';
import { parseCedis } from '@campus-ride/domain/money/parse-cedis';
import { InvalidArgumentError, Option } from 'commander';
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

export function createAmountOption(description: string): Option {
  return new Option('--amount <cedis>', description).argParser(parseAmountArgument);
}

export function createIdOption(description = 'a repeat with the same id moves no more money'): Option {
  return new Option('--id <uuid>', description).argParser(parseIdArgument).default(randomUUID(), 'a new id');
}
