import { ApiError } from '@campus-ride/domain/api/api-error';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppConfig, AppContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { TrackingLinkRow } from '../../database/tables/tracking.ts';
import { getPayerBooking, type BookingAccess } from '../booking-records/queries.ts';
import { generateLinkToken } from './link-token.ts';

export const LINK_LIFETIME_AFTER_RIDE_MS = 30 * MINUTE_MS;

export function buildTrackingUrl(config: AppConfig, token: string): string {
  return `${config.publicUrl}/t/${token}`;
}

/** Returns the existing link if there is one. In a transaction, the row is then locked. */
export function upsertLink(
  database: Database,
  kind: TrackingLinkRow['kind'],
  access: BookingAccess,
): Promise<TrackingLinkRow> {
  return database
    .insertInto('trackingLinks')
    .values({ ...access, kind, token: generateLinkToken() })
    .onConflict((conflict) => conflict.columns(['userId', 'bookingId', 'kind']).doUpdateSet({ kind }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function findShareUrl({ database, config }: AppContext, access: BookingAccess): Promise<string | null> {
  await getPayerBooking(database, access);
  const link = await database
    .selectFrom('trackingLinks')
    .select('token')
    .where((builder) => builder.and({ ...access, kind: 'share' }))
    .executeTakeFirst();
  return link ? buildTrackingUrl(config, link.token) : null;
}

export async function createShareUrl({ database, config }: AppContext, access: BookingAccess): Promise<string> {
  const booking = await getPayerBooking(database, access);
  if (booking.endedAt !== null) throw new ApiError('RIDE_NOT_SHAREABLE', `booking ${booking.id} is ${booking.status}`);

  const link = await upsertLink(database, 'share', access);
  return buildTrackingUrl(config, link.token);
}

export async function revokeShareLink(database: Database, access: BookingAccess): Promise<void> {
  await getPayerBooking(database, access);
  await database
    .deleteFrom('trackingLinks')
    .where((builder) => builder.and({ ...access, kind: 'share' }))
    .execute();
}
