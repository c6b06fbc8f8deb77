import {
  addDriverEndpoint,
  editDriverEndpoint,
  getDriverRecordEndpoint,
  importDriversEndpoint,
  listDriversEndpoint,
  previewDriverImportEndpoint,
  reinstateDriverEndpoint,
  setDriverPhotoEndpoint,
  suspendDriverEndpoint,
} from '@campus-ride/domain/console/drivers';
import type { TestApp } from './create-test-app.ts';
import { buildDriversFileBody } from './driver-files.ts';
import { createTestStaff } from './staff.ts';

const reason = 'Checked in person';
export const NEW_DRIVER_IDENTITY = { email: 'yaw@example.com', phone: '+233241234567' };
export const NEW_DRIVER = {
  ...NEW_DRIVER_IDENTITY,
  name: 'Yaw Darko',
  vehicleModel: 'Kia Picanto',
  vehicleColor: 'Silver',
  plate: 'gr1937 25',
  reason,
};

export async function createDriverAdmin(app: TestApp) {
  const { api } = await createTestStaff(app);
  const params = { campusId: app.campusId };
  const fetchDriver = ({ id }) => api.request(getDriverRecordEndpoint, { params: { id } });

  return {
    fetchDriver,
    listDrivers: () => api.request(listDriversEndpoint, { params }),
    addDriver: (overrides = {}) => api.request(addDriverEndpoint, { params, body: { ...NEW_DRIVER, ...overrides } }),
    editDriver: async ({ id }, changes) =>
      api.request(editDriverEndpoint, { params: { id }, body: { ...(await fetchDriver({ id })), ...changes, reason } }),
    suspendDriver: ({ id }) => api.request(suspendDriverEndpoint, { params: { id }, body: { reason } }),
    reinstateDriver: ({ id }) => api.request(reinstateDriverEndpoint, { params: { id }, body: { reason } }),
    uploadPhoto: ({ id }, content) =>
      api.request(setDriverPhotoEndpoint, {
        params: { id },
        body: { contentBase64: content.toString('base64'), reason },
      }),
    previewImport: (csv?) => api.request(previewDriverImportEndpoint, { params, body: buildDriversFileBody(csv) }),
    importDrivers: (csv?) =>
      api.request(importDriversEndpoint, { params, body: { ...buildDriversFileBody(csv), reason } }),
  };
}

export function storePlate(app: TestApp, { id }, plate: string) {
  return app.context.database.updateTable('drivers').set({ plate }).where('userId', '=', id).execute();
}
