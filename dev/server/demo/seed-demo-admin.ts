import { randomUUID } from 'node:crypto';
import type { StaffMember } from '@campus-ride/domain/console/staff';
import type { CoreContext } from '@campus-ride/server/context';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { addStaff, editStaff } from '@campus-ride/server/features/staff/manage-staff';
import { listStaff } from '@campus-ride/server/features/staff/queries';

const DEMO_ADMIN = { name: 'Efua Asare', email: 'efua@example.edu.gh', phone: '+233261234567', role: 'admin' } as const;
const SEED_REQUEST = { actor: { id: null, name: 'Development setup' } };

/** An existing demo admin keeps their details, and gains `campusId`. */
export function seedDemoAdmin(context: CoreContext, campusId: string): Promise<StaffMember> {
  return runInTransaction(context, async (transaction) => {
    const storedAdmin = (await listStaff(transaction.database, {})).find(({ email }) => email === DEMO_ADMIN.email);
    if (storedAdmin?.campusIds.includes(campusId)) return storedAdmin;

    const admin = {
      id: randomUUID(),
      ...DEMO_ADMIN,
      ...storedAdmin,
      campusIds: [...(storedAdmin?.campusIds ?? []), campusId],
    };
    const saveStaff = storedAdmin ? editStaff : addStaff;
    await saveStaff(transaction, admin, SEED_REQUEST);
    return admin;
  });
}
