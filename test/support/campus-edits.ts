import { randomUUID } from 'node:crypto';
import type { ConfigEdit, StopDetails } from '@campus-ride/domain/campus-config/schemas';
import { editCampusConfigEndpoint, saveStopEndpoint } from '@campus-ride/domain/console/campus-settings';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import type { TestApp } from './create-test-app.ts';
import { createTestStaff } from './staff.ts';

const NEW_STOP = { category: 'other', aliases: [], lat: 7.414193, lng: -0.366093 };

export const EDIT_REASON = 'Agreed with the university';

export async function editTestCampus(app: TestApp, edit: ConfigEdit) {
  const { api } = await createTestStaff(app);
  return api.request(editCampusConfigEndpoint, {
    params: { campusId: app.campusId },
    body: { ...edit, reason: EDIT_REASON },
  });
}

export async function findTestStop(app: TestApp, name: string) {
  const { stops } = await getCampus(app.context.database, app.campusId);
  return stops.find((stop) => stop.name === name);
}

/** Edits the stop that has `name`, or adds one near Unity Hall. */
export async function saveTestStop(app: TestApp, name: string, changes: Partial<StopDetails & { id: string }> = {}) {
  const { api } = await createTestStaff(app);
  const stop = { id: randomUUID(), name, ...NEW_STOP, ...(await findTestStop(app, name)), ...changes };
  await api.request(saveStopEndpoint, {
    params: { campusId: app.campusId, id: stop.id },
    body: { ...stop, reason: EDIT_REASON },
  });
}
