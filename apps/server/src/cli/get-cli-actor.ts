import { userInfo } from 'node:os';
import type { AuditActor } from '../features/audit-log/record-audit-entry.ts';

/** The audit log names the system user who ran a command. */
export function getCliActor(): AuditActor {
  return { id: null, name: `${userInfo().username} (CLI)` };
}
