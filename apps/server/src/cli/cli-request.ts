import { userInfo } from 'node:os';
import { Option } from 'commander';
import type { AuditActor, OperatorRequest } from '../features/audit-log/record-audit-entry.ts';
import { parseReasonArgument } from './parse-arguments.ts';

export interface ReasonOptions {
  reason?: string;
}

export function createAuditReasonOption(): Option {
  return new Option('--reason <text>', 'stored in the audit log').argParser(parseReasonArgument);
}

/** The audit log names the system user who ran a command. */
export function getCliActor(): AuditActor {
  return { id: null, name: `${userInfo().username} (CLI)` };
}

export function buildCliRequest({ reason }: ReasonOptions): OperatorRequest {
  return { actor: getCliActor(), reason };
}
