import type { StaffRole } from '@campus-ride/domain/console/staff';

export const ROLE_LABELS: Record<StaffRole, string> = { dispatcher: 'Dispatcher', admin: 'Admin' };
