import type { AuditAction } from '@campus-ride/domain/console/audit-actions';
import type { AuditDetails, AuditSubject } from '@campus-ride/domain/console/audit-log';
import type { StaffRole } from '@campus-ride/domain/console/staff';
import type { Generated, GeneratedAlways } from 'kysely';

/** `email` and `phone` are null only after removal, when the row remains for the audit log's references. */
interface StaffTable {
  id: Generated<string>;
  name: string;
  email: string | null;
  phone: string | null;
  role: StaffRole;
  createdAt: Date;
  removedAt: Date | null;
}

interface StaffCampusesTable {
  staffId: string;
  campusId: string;
}

interface StaffSessionsTable {
  id: string;
  staffId: string;
  expiresAt: Date;
}

interface AuditEntriesTable {
  id: Generated<string>;
  sequenceNumber: GeneratedAlways<string>;
  requestId: string | null;
  /** Null for an action outside the console. */
  staffId: string | null;
  actorName: string;
  action: AuditAction;
  campusId: string | null;
  subjectType: AuditSubject['type'] | null;
  subjectId: string | null;
  reason: string | null;
  details: AuditDetails;
  createdAt: Date;
}

export interface StaffTables {
  staff: StaffTable;
  staffCampuses: StaffCampusesTable;
  staffSessions: StaffSessionsTable;
  auditEntries: AuditEntriesTable;
}
