import { Option } from 'commander';
import type { OperatorRequest } from '../features/audit-log/record-audit-entry.ts';
import { getCliActor } from './get-cli-actor.ts';
import { parseReasonArgument } from './money-options.ts';

export interface ReasonOptions {
  reason?: string;
}

export function createAuditReasonOption(): Option {
  return new Option('--reason <text>', 'stored in the audit log').argParser(parseReasonArgument);
}

export function buildCliRequest({ reason }: ReasonOptions): OperatorRequest {
  return { actor: getCliActor(), reason };
}
