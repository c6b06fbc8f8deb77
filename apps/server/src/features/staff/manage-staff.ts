import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@campus-ride/domain/api/api-error';
import type { StaffMember } from '@campus-ride/domain/console/staff';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { recordAuditEntry, type NewAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { assertInScope, isInScope } from '../campuses/campus-scope.ts';
import { findStaffByEmail, staffCampusIdsExpression } from './queries.ts';
import { revokeAllStaffSessions } from './staff-sessions.ts';

interface LockedStaff {
  email: string | null;
  phone: string | null;
  removedAt: Date | null;
  campusIds: string[];
}

/** Throws unless `actor` is someone else who has all of the staff member's campuses. */
async function lockManagedStaff(
  { database }: TransactionContext,
  staffId: string,
  actor: OperatorRequest['actor'],
): Promise<LockedStaff> {
  const staff = await database
    .selectFrom('staff')
    .select(['email', 'phone', 'removedAt', staffCampusIdsExpression.as('campusIds')])
    .where('id', '=', staffId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!staff?.campusIds.some((campusId) => isInScope(actor, campusId))) {
    throw new ApiError('NOT_FOUND', `staff member ${staffId} does not exist`);
  }
  if (staffId === actor.id || !staff.campusIds.every((campusId) => isInScope(actor, campusId))) {
    throw new ApiError('STAFF_CHANGE_REFUSED', `staff member ${staffId} is the actor, or has a campus out of scope`);
  }
  return staff;
}

async function assertDetailsAllowed(
  { database }: TransactionContext,
  { id, email, campusIds }: StaffMember,
  actor: OperatorRequest['actor'],
): Promise<void> {
  for (const campusId of campusIds) assertInScope(actor, campusId, `campus ${campusId}`);
  const emailOwner = await findStaffByEmail(database, email);
  if (emailOwner && emailOwner.id !== id) throw new ApiError('EMAIL_IN_USE', 'email belongs to another staff member');
}

async function saveStaffCampuses({ database }: TransactionContext, { id, campusIds }: StaffMember): Promise<void> {
  await database.deleteFrom('staffCampuses').where('staffId', '=', id).execute();
  await database
    .insertInto('staffCampuses')
    .values([...new Set(campusIds)].map((campusId) => ({ staffId: id, campusId })))
    .execute();
}

async function recordForEachCampus(
  transaction: TransactionContext,
  { actor, reason }: OperatorRequest,
  { id, campusIds }: Pick<StaffMember, 'id' | 'campusIds'>,
  entry: Pick<NewAuditEntry, 'action' | 'details'>,
): Promise<void> {
  for (const campusId of new Set(campusIds)) {
    await recordAuditEntry(transaction, actor, { ...entry, campusId, subject: { type: 'staff', id }, reason });
  }
}

async function isAlreadyStored({ database }: TransactionContext, staff: StaffMember): Promise<boolean> {
  const { id, name, email, phone, role } = staff;
  const campusIds = [...new Set(staff.campusIds)].toSorted();
  return isDeepStrictEqual(await findStaffByEmail(database, email), { id, name, email, phone, role, campusIds });
}

/** A repeat changes nothing. Throws ID_CONFLICT if `staff.id` is stored with other details. */
export async function addStaff(
  transaction: TransactionContext,
  staff: StaffMember,
  request: OperatorRequest,
): Promise<void> {
  const { database, now } = transaction;
  const { id, name, email, phone, role } = staff;
  await assertDetailsAllowed(transaction, staff, request.actor);

  const insertedStaff = await database
    .insertInto('staff')
    .values({ id, name, email, phone, role, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedStaff) {
    if (await isAlreadyStored(transaction, staff)) return;
    throw new ApiError('ID_CONFLICT', `id ${id} belongs to a staff member with other details`);
  }

  await saveStaffCampuses(transaction, staff);
  await recordForEachCampus(transaction, request, staff, { action: 'staff.add', details: { role } });
}

/** A new email or phone ends the staff member's sessions. A repeat changes nothing. */
export async function editStaff(
  transaction: TransactionContext,
  staff: StaffMember,
  request: OperatorRequest,
): Promise<void> {
  const { id, name, email, phone, role } = staff;
  const storedStaff = await lockManagedStaff(transaction, id, request.actor);
  if (storedStaff.removedAt) throw new ApiError('NOT_FOUND', `staff member ${id} is removed`);
  await assertDetailsAllowed(transaction, staff, request.actor);
  if (await isAlreadyStored(transaction, staff)) return;

  await transaction.database.updateTable('staff').set({ name, email, phone, role }).where('id', '=', id).execute();
  await saveStaffCampuses(transaction, staff);
  const isSignInChanged = email !== storedStaff.email || phone !== storedStaff.phone;
  if (isSignInChanged) await revokeAllStaffSessions(transaction.database, id);

  const campusIds = [...storedStaff.campusIds, ...staff.campusIds];
  const details = { role, campusCount: staff.campusIds.length, signInChanged: isSignInChanged };
  await recordForEachCampus(transaction, request, { id, campusIds }, { action: 'staff.edit', details });
}

/** Ends the staff member's sessions and erases their email and phone. The name remains in the audit log. */
export async function removeStaff(
  transaction: TransactionContext,
  id: string,
  request: OperatorRequest,
): Promise<void> {
  const { database, now } = transaction;
  const { removedAt, campusIds } = await lockManagedStaff(transaction, id, request.actor);
  if (removedAt) return;

  await database.updateTable('staff').set({ email: null, phone: null, removedAt: now }).where('id', '=', id).execute();
  await revokeAllStaffSessions(database, id);
  await recordForEachCampus(transaction, request, { id, campusIds }, { action: 'staff.remove' });
}
