import { randomUUID } from 'node:crypto';
import { createPinEndpoint } from '@campus-ride/domain/pins/endpoints';
import type { TestApp } from './create-test-app.ts';
import { SAMPLE_POSITIONS } from './sample-positions.ts';
import type { TestUser } from './users.ts';

export function saveTestPin(
  app: TestApp,
  rider: TestUser,
  label: string,
  { lat, lng } = SAMPLE_POSITIONS.nearGreatHall,
) {
  return rider.api.request(createPinEndpoint, { body: { id: randomUUID(), campusId: app.campusId, label, lat, lng } });
}
