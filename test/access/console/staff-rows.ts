import { randomUUID } from 'node:crypto';
import type { Scenario } from '../scenario.ts';
import { REASON, type ConsoleRow } from './console-row.ts';

const EMAIL = 'new-staff@example.com';
const CODE = '000000';

function buildStaffBody({ app }: Scenario) {
  const phone = '+233207654321';
  return { name: 'Kwesi', email: EMAIL, phone, role: 'dispatcher', campusIds: [app.campusId], reason: REASON };
}

// prettier-ignore
export const STAFF_ROWS: ConsoleRow[] = [
  ['POST /api/console/sign-in/email-code/verify', 'public', () => ({ body: { email: EMAIL, code: CODE } })],
  ['POST /api/console/sign-in/phone-code', 'public', () => ({ body: { signInToken: '' } })],
  ['POST /api/console/sign-in/phone-code/verify', 'public', () => ({ body: { signInToken: '', code: CODE } })],
  ['GET /api/console/session', 'anyStaff'],
  ['DELETE /api/console/session', 'anyStaff'],
  ['GET /api/console/campuses/:campusId', 'dispatcher'],
  ['GET /api/console/campuses/:campusId/map', 'dispatcher'],

  ['GET /api/console/campuses/:campusId/staff', 'admin'],
  ['POST /api/console/staff', 'admin', (scenario) => ({ body: { id: randomUUID(), ...buildStaffBody(scenario) } })],
  ['PUT /api/console/staff/:id', 'admin', (scenario) => ({ id: scenario.dispatcher.id, body: buildStaffBody(scenario) })],
  ['POST /api/console/staff/:id/remove', 'admin', ({ dispatcher }) => ({ id: dispatcher.id, body: { reason: REASON } })],
  ['GET /api/console/campuses/:campusId/audit-entries', 'admin', ({ admin, owner }) => ({ query: { kind: 'all', staffId: admin.id, subjectId: owner.id, cursor: randomUUID() } })],
];
