import { ApiError } from '@campus-ride/domain/api/api-error';
import type { UserRow } from '../../database/tables/auth.ts';

export interface Organiser {
  id: string;
  campusId: string | null;
}

export function assertInvitable(user: UserRow | undefined, organiser: Organiser): asserts user is UserRow {
  if (user?.id === organiser.id) throw new ApiError('INVITEE_IS_ORGANISER', 'the organiser cannot be an invitee');

  const isActive = user !== undefined && user.name !== null && user.suspendedAt === null && user.deletedAt === null;
  if (!isActive || user.campusId !== organiser.campusId) {
    throw new ApiError('INVITEE_NOT_FOUND', `the invitee is not an active user of campus ${organiser.campusId}`);
  }
}
