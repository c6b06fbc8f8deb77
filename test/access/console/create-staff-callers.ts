import { removeStaffEndpoint } from '@campus-ride/domain/console/staff';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestStaff } from '@campus-ride/test-support/staff';

export async function createStaffCallers(app: TestApp) {
  const otherCampusId = await importTestCampus(app, { slug: 'other' });
  const admin = await createTestStaff(app);
  const removedAdmin = await createTestStaff(app);
  await admin.api.request(removeStaffEndpoint, { params: { id: removedAdmin.id }, body: { reason: 'Left' } });
  const expiredAdmin = await createTestStaff(app);
  await app.context.database
    .updateTable('staffSessions')
    .set({ expiresAt: app.context.clock.now() })
    .where('staffId', '=', expiredAdmin.id)
    .execute();

  return {
    admin,
    removedAdmin,
    expiredAdmin,
    dispatcher: await createTestStaff(app, { role: 'dispatcher' }),
    otherCampusAdmin: await createTestStaff(app, { campusIds: [otherCampusId] }),
  };
}
