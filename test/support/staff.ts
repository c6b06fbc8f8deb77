import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@campus-ride/domain/api/endpoint';
import type { StaffDetails } from '@campus-ride/domain/console/staff';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { addStaff } from '@campus-ride/server/features/staff/manage-staff';
import { createStaffSession } from '@campus-ride/server/features/staff/staff-sessions';
import { createHttpClient } from '../../dev/server/http-client.ts';
import type { TestApp } from './create-test-app.ts';
import { createTestIdentity } from './users.ts';

const SETUP_ACTOR = { id: null, name: 'test-setup' };

/** Returns a signed-in staff member: by default, an admin of the sample campus. */
export async function createTestStaff(
  app: Pick<TestApp, 'context' | 'campusId' | 'url'>,
  options: Partial<StaffDetails> = {},
) {
  const defaults = { name: 'Efua Asare', role: 'admin' as const, campusIds: [app.campusId], ...createTestIdentity() };
  const staff = { id: randomUUID(), ...defaults, ...options };

  const sessionToken = await runInTransaction(app.context, async (transaction) => {
    await addStaff(transaction, staff, { actor: SETUP_ACTOR });
    return createStaffSession(transaction, app.context.config.secret, staff.id);
  });
  return { ...staff, sessionToken, api: createHttpClient(app.url, sessionToken) };
}

/** Sends a change of the record `id` as a new admin, with a default reason. */
export async function sendStaffAction(app: TestApp, endpoint: Endpoint, { id }: { id: string }, body: object = {}) {
  const { api } = await createTestStaff(app);
  return api.request(endpoint, { params: { id }, body: { id: randomUUID(), reason: 'Asked by phone', ...body } });
}

/** The stored audit entries, oldest first, without those that `createTestStaff` wrote. */
export function listTestAuditEntries(app: TestApp) {
  return app.context.database
    .selectFrom('auditEntries')
    .selectAll()
    .where('actorName', '!=', SETUP_ACTOR.name)
    .orderBy('sequenceNumber')
    .execute();
}
