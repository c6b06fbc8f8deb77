import type { CampusConfig, ConfigFares, ConfigPassProduct } from '@campus-ride/domain/campus-config/schemas';
import type { BandFares } from '@campus-ride/domain/campuses/schemas';
import { BASIS_POINTS_PER_PERCENT } from '@campus-ride/domain/earnings/calculate-earnings';
import { METERS_PER_KILOMETER } from '@campus-ride/domain/fares/format-distance';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { listStoredOnCallContacts } from '../campuses/on-call-contacts.ts';

function buildConfigFares(fares: BandFares): ConfigFares {
  return {
    sharedSolo: fares.sharedSoloPesewas,
    sharedParty2to3: fares.sharedPartyPesewas,
    ownCar: fares.ownCarPesewas,
    discounted: fares.discountedPesewas,
  };
}

async function listConfigProducts(database: Database, campusId: string): Promise<ConfigPassProduct[]> {
  const products = await database
    .selectFrom('passProducts')
    .selectAll()
    .where((builder) => builder.and({ campusId, isActive: true }))
    .orderBy('kind')
    .orderBy('pricePesewas')
    .execute();

  return products.map(({ slug, rideCount, dayCount, pricePesewas }) => {
    if (rideCount !== null) return { slug, kind: 'bundle', rideCount, pricePesewas };
    if (dayCount !== null) return { slug, kind: 'pass', dayCount, pricePesewas };
    throw new Error(`pass product ${slug} has neither rideCount nor dayCount`);
  });
}

export async function getCampusConfig(database: Database, campusId: string): Promise<CampusConfig> {
  const { fareTable, offCampus } = await getCampus(database, campusId);
  const campus = await database.selectFrom('campuses').selectAll().where('id', '=', campusId).executeTakeFirstOrThrow();

  return {
    slug: campus.slug,
    name: campus.name,
    live: campus.isLive,
    serviceHours: campus.serviceHours,
    pickupCapacity: campus.pickupCapacity,
    shortMaxKm: campus.shortMaxMeters / METERS_PER_KILOMETER,
    maxDetourMin: campus.maxDetourSeconds / SECONDS_PER_MINUTE,
    advanceDiscountHours: campus.advanceDiscountMinutes / MINUTES_PER_HOUR,
    operatorSmsNumber: campus.operatorSmsNumber,
    onCall: await listStoredOnCallContacts(database, campusId),
    allowedEmailDomains: campus.allowedEmailDomains,
    offCampus,
    faresPesewas: { short: buildConfigFares(fareTable.short), long: buildConfigFares(fareTable.long) },
    commissionPercent: campus.commissionBasisPoints / BASIS_POINTS_PER_PERCENT,
    passSeatEarningsPesewas: { short: campus.shortPassSeatEarningsPesewas, long: campus.longPassSeatEarningsPesewas },
    passProducts: await listConfigProducts(database, campusId),
  };
}
