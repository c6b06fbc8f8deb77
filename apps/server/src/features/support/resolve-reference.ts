import { ApiError } from '@campus-ride/domain/api/api-error';
import { parseSupportReference } from '@campus-ride/domain/support/support-reference';
import type { Database } from '../../database/schema.ts';

/** `idOrReference` is a UUID or a support reference in any spelling. Throws NOT_FOUND for an unknown reference. */
export async function resolveReference(
  database: Database,
  table: 'bookings' | 'payments',
  idOrReference: string,
): Promise<string> {
  const supportReference = parseSupportReference(idOrReference);
  if (supportReference === null) return idOrReference;

  const { id } = await database
    .selectFrom(table)
    .select('id')
    .where('supportReference', '=', supportReference)
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `reference ${supportReference} is not among the ${table}`),
    );
  return id;
}
