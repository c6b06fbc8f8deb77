import { buildDriversFileBody } from '@campus-ride/test-support/driver-files';
import { REASON, type ConsoleRow } from './console-row.ts';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const DETAILS = {
  name: 'Yaw Darko',
  vehicleModel: 'Kia Picanto',
  vehicleColor: 'Silver',
  plate: 'GR 1937-25',
  seatCapacity: 4,
  licenseExpiresOn: '2028-03-31',
  reason: REASON,
};

// prettier-ignore
export const DRIVER_ROWS: ConsoleRow[] = [
  ['GET /api/console/campuses/:campusId/drivers', 'dispatcher'],
  ['GET /api/console/drivers/:id', 'dispatcher', ({ driver }) => ({ id: driver.id })],
  ['POST /api/console/campuses/:campusId/drivers', 'admin', () => ({ body: { ...DETAILS, email: 'yaw@example.com', phone: '0241234567' } })],
  ['PUT /api/console/drivers/:id', 'admin', ({ driver }) => ({ id: driver.id, body: DETAILS })],
  ['PUT /api/console/drivers/:id/photo', 'admin', ({ driver }) => ({ id: driver.id, body: { contentBase64: ONE_PIXEL_PNG, reason: REASON } })],
  ['POST /api/console/drivers/:id/photo/remove', 'admin', ({ driver }) => ({ id: driver.id, body: { reason: REASON } })],
  ['POST /api/console/drivers/:id/suspend', 'dispatcher', ({ driver }) => ({ id: driver.id, body: { reason: REASON } })],
  ['POST /api/console/drivers/:id/reinstate', 'admin', ({ driver }) => ({ id: driver.id, body: { reason: REASON } })],
  ['POST /api/console/campuses/:campusId/driver-imports/preview', 'admin', () => ({ body: buildDriversFileBody() })],
  ['POST /api/console/campuses/:campusId/driver-imports', 'admin', () => ({ body: { ...buildDriversFileBody(), reason: REASON } })],
];
