import { randomUUID } from 'node:crypto';
import { getStaffSessionEndpoint } from '@campus-ride/domain/console/session';
import {
  addStaffEndpoint,
  editStaffEndpoint,
  listStaffEndpoint,
  removeStaffEndpoint,
} from '@campus-ride/domain/console/staff';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { createTestIdentity } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

const reason = 'New rota';

function buildNewStaff(app) {
  return {
    id: randomUUID(),
    name: 'Kwesi',
    role: 'dispatcher',
    campusIds: [app.campusId],
    reason,
    ...createTestIdentity(),
  };
}

function editStaff(admin, staff, changes) {
  return admin.api.request(editStaffEndpoint, { params: { id: staff.id }, body: { ...staff, ...changes, reason } });
}

test('a repeated request adds one staff member', async ({ app }) => {
  const { api } = await createTestStaff(app);
  const body = buildNewStaff(app);

  await api.request(addStaffEndpoint, { body });
  await api.request(addStaffEndpoint, { body });

  const members = await api.request(listStaffEndpoint, { params: { campusId: app.campusId } });
  expect(members).toMatchObject([{ name: 'Efua Asare' }, { name: 'Kwesi', role: 'dispatcher' }]);
});

test('a repeated request with another role is refused', async ({ app }) => {
  const { api } = await createTestStaff(app);
  const body = buildNewStaff(app);
  await api.request(addStaffEndpoint, { body: { ...body, role: 'admin' } });

  const result = api.request(addStaffEndpoint, { body: { ...body, role: 'dispatcher' } });

  await expect(result).rejects.toMatchObject({ code: 'ID_CONFLICT' });
});

test("refuses another staff member's email", async ({ app }) => {
  const { api, email } = await createTestStaff(app);

  const result = api.request(addStaffEndpoint, { body: { ...buildNewStaff(app), email } });

  await expect(result).rejects.toMatchObject({ code: 'EMAIL_IN_USE' });
});

test('a new role applies to an open session', async ({ app }) => {
  const [admin, staff] = [await createTestStaff(app), await createTestStaff(app)];

  await editStaff(admin, staff, { role: 'dispatcher' });

  expect(await staff.api.request(getStaffSessionEndpoint, {})).toMatchObject({ role: 'dispatcher' });
});

test('a new phone ends the open sessions', async ({ app }) => {
  const [admin, staff] = [await createTestStaff(app), await createTestStaff(app)];

  await editStaff(admin, staff, { phone: '020 765 4321' });

  await expect(staff.api.request(getStaffSessionEndpoint, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('an admin cannot remove themselves', async ({ app }) => {
  const { api, id } = await createTestStaff(app);

  const result = api.request(removeStaffEndpoint, { params: { id }, body: { reason } });

  await expect(result).rejects.toMatchObject({ code: 'STAFF_CHANGE_REFUSED' });
});

test('an admin cannot edit someone who also has another campus', async ({ app }) => {
  const otherCampusId = await importTestCampus(app, { slug: 'other' });
  const staff = await createTestStaff(app, { campusIds: [app.campusId, otherCampusId] });

  const result = editStaff(await createTestStaff(app), staff, { campusIds: [app.campusId] });

  await expect(result).rejects.toMatchObject({ code: 'STAFF_CHANGE_REFUSED' });
});

test('"staff list" omits someone after "staff remove"', async ({ app }) => {
  await createTestStaff(app, { name: 'Kwesi Boateng' });
  const { email } = await createTestStaff(app);

  await runOperatorCommand(app, ['staff', 'remove', email]);

  expect((await runOperatorCommand(app, ['staff', 'list'])).match(/Kwesi|Efua/g)).toEqual(['Kwesi']);
});
