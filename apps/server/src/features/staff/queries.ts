import type { StaffMember } from '@campus-ride/domain/console/staff';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/schema.ts';
import type { CampusScope } from '../campuses/campus-scope.ts';

export const staffCampusIdsExpression = sql<string[]>`array(
  select campus_id from staff_campuses where staff_id = staff.id order by campus_id
)`;

function selectCurrentStaff(database: Database): SelectQueryBuilder<Tables, 'staff', StaffMember> {
  return database
    .selectFrom('staff')
    .select(['id', 'name', 'email', 'phone', 'role', staffCampusIdsExpression.as('campusIds')])
    .where('removedAt', 'is', null)
    .$narrowType<{ email: NotNull; phone: NotNull }>();
}

export function findStaffByEmail(database: Database, email: string): Promise<StaffMember | undefined> {
  return selectCurrentStaff(database).where('email', '=', email).executeTakeFirst();
}

export function listStaff(database: Database, { campusIds }: CampusScope): Promise<StaffMember[]> {
  return selectCurrentStaff(database)
    .$if(campusIds !== undefined, (query) => query.where(sql<boolean>`${staffCampusIdsExpression} && ${campusIds}`))
    .orderBy('name')
    .execute();
}
