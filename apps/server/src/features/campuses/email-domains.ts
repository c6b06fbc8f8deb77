import { ApiError } from '@campus-ride/domain/api/api-error';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import { createCampusNotFoundError } from './queries.ts';

/** A domain also allows its subdomains. No domains allow any address. */
function isEmailAllowed(email: string, allowedDomains: string[]): boolean {
  return (
    allowedDomains.length === 0 ||
    allowedDomains.some((domain) => email.endsWith(`@${domain}`) || email.endsWith(`.${domain}`))
  );
}

/** One list for each live campus. */
async function listAllowedDomains(database: Database): Promise<string[][]> {
  const campuses = await database
    .selectFrom('campuses')
    .select('allowedEmailDomains')
    .where('isLive', '=', true)
    .execute();
  return campuses.map((campus) => campus.allowedEmailDomains);
}

/** A new rider chooses a campus after signing in, so this refuses only an address that no live campus allows. */
export async function assertSignUpAllowed(database: Database, email: string): Promise<void> {
  const domainLists = await listAllowedDomains(database);
  if (domainLists.length === 0 || domainLists.some((domains) => isEmailAllowed(email, domains))) return;
  throw new ApiError('EMAIL_DOMAIN_NOT_ALLOWED', "no live campus allows the email's domain");
}

/** True if a live campus refuses `previousEmail` and allows `email`. */
export async function gainsCampusAccess(database: Database, previousEmail: string, email: string): Promise<boolean> {
  const domainLists = await listAllowedDomains(database);
  return domainLists.some((domains) => isEmailAllowed(email, domains) && !isEmailAllowed(previousEmail, domains));
}

/** Only new riders are limited: a user who has chosen the campus, has booked on it or drives there is allowed. */
export async function assertCampusJoinable(
  database: Database,
  user: Pick<UserRow, 'id' | 'email' | 'campusId'>,
  campusId: string,
): Promise<void> {
  if (user.campusId === campusId) return;

  const { allowedEmailDomains } = await database
    .selectFrom('campuses')
    .select('allowedEmailDomains')
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow(() => createCampusNotFoundError(campusId));
  if (isEmailAllowed(user.email ?? '', allowedEmailDomains)) return;

  const knownCampuses = await database
    .selectFrom('bookings')
    .select('campusId')
    .where('riderId', '=', user.id)
    .union(database.selectFrom('drivers').select('campusId').where('userId', '=', user.id))
    .execute();
  if (knownCampuses.some((campus) => campus.campusId === campusId)) return;
  throw new ApiError('CAMPUS_EMAIL_REQUIRED', `campus ${campusId} does not allow the email's domain`);
}
