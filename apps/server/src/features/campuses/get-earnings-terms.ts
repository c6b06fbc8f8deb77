import type { EarningsTerms } from '@campus-ride/domain/earnings/calculate-earnings';
import type { Tariff } from '@campus-ride/domain/fares/schemas';
import type { Database } from '../../database/schema.ts';

export function getEarningsTerms(database: Database, campusId: string, { band }: Tariff): Promise<EarningsTerms> {
  const passSeatColumn = band === 'short' ? 'shortPassSeatEarningsPesewas' : 'longPassSeatEarningsPesewas';
  return database
    .selectFrom('campuses')
    .select(['commissionBasisPoints', `${passSeatColumn} as passSeatEarningsPesewas`])
    .where('id', '=', campusId)
    .executeTakeFirstOrThrow();
}
