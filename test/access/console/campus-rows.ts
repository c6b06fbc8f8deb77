import { randomUUID } from 'node:crypto';
import { FARM_STRETCH } from '@campus-ride/test-support/road-closures';
import { REASON, type ConsoleRow } from './console-row.ts';

const CLOSURE = { startsAt: '2027-02-01T08:00:00.000Z', endsAt: '2027-02-01T12:00:00.000Z', message: 'Graduation' };
const ROAD_CLOSURE = { ...CLOSURE, ends: FARM_STRETCH };
const STOP = { name: 'Unity Annex', category: 'residence', aliases: ['Annex'], lat: 7.414193, lng: -0.366093 };

function buildRemovalInput() {
  return { id: randomUUID(), body: { reason: REASON } };
}

// prettier-ignore
export const CAMPUS_ROWS: ConsoleRow[] = [
  ['GET /api/console/campuses/:campusId/config', 'admin'],
  ['PATCH /api/console/campuses/:campusId/config', 'admin', () => ({ body: { pickupCapacity: 40, commissionPercent: 0, allowedEmailDomains: [], reason: REASON } })],
  ['PUT /api/console/campuses/:campusId/stops/:id', 'admin', () => ({ id: randomUUID(), body: { ...STOP, id: randomUUID(), reason: REASON } })],
  ['POST /api/console/campuses/:campusId/stops/:id/remove', 'admin', buildRemovalInput],
  ['GET /api/console/campuses/:campusId/calendar', 'admin'],
  ['POST /api/console/campuses/:campusId/closures/preview', 'admin', () => ({ body: CLOSURE })],
  ['POST /api/console/campuses/:campusId/closures', 'admin', () => ({ body: { ...CLOSURE, id: randomUUID(), reason: REASON } })],
  ['POST /api/console/campuses/:campusId/closures/:id/remove', 'admin', buildRemovalInput],
  ['POST /api/console/campuses/:campusId/road-closures/preview', 'admin', () => ({ body: ROAD_CLOSURE })],
  ['POST /api/console/campuses/:campusId/road-closures', 'admin', () => ({ body: { ...ROAD_CLOSURE, id: randomUUID(), reason: REASON } })],
  ['POST /api/console/campuses/:campusId/road-closures/:id/end', 'admin', buildRemovalInput],
  ['POST /api/console/campuses/:campusId/announcements', 'admin', () => ({ body: { id: randomUUID(), audience: 'everyone', message: 'Graduation', endsAt: CLOSURE.endsAt, isPushed: false, reason: REASON } })],
  ['POST /api/console/campuses/:campusId/announcements/:id/remove', 'admin', buildRemovalInput],
];
