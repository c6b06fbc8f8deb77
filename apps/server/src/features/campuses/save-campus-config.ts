import type { CampusConfig, ConfigPassProduct } from '@campus-ride/domain/campus-config/schemas';
import { fareBandSchema, type Boundary } from '@campus-ride/domain/campuses/schemas';
import { BASIS_POINTS_PER_PERCENT } from '@campus-ride/domain/earnings/calculate-earnings';
import { METERS_PER_KILOMETER } from '@campus-ride/domain/fares/format-distance';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import type { FileConfig } from './directory/read-settings-file.ts';
import { saveOnCallContacts } from './on-call-contacts.ts';

async function saveCampus(database: Database, config: FileConfig, boundary: Boundary): Promise<string> {
  // An omitted setting is undefined, which keeps its stored value.
  const values = {
    name: config.name,
    isLive: config.live,
    serviceHours: config.serviceHours && JSON.stringify(config.serviceHours),
    pickupCapacity: config.pickupCapacity,
    boundary: JSON.stringify(boundary),
    shortMaxMeters: Math.round(config.shortMaxKm * METERS_PER_KILOMETER),
    maxDetourSeconds: Math.round(config.maxDetourMin * SECONDS_PER_MINUTE),
    advanceDiscountMinutes: Math.round(config.advanceDiscountHours * MINUTES_PER_HOUR),
    operatorSmsNumber: config.operatorSmsNumber,
    allowedEmailDomains: config.allowedEmailDomains,
    offCampusSeatPricePesewas: config.offCampus.seatPricePesewas,
    offCampusMinSeatCount: config.offCampus.minSeatCount,
    commissionBasisPoints: config.commissionPercent && Math.round(config.commissionPercent * BASIS_POINTS_PER_PERCENT),
    shortPassSeatEarningsPesewas: config.passSeatEarningsPesewas?.short,
    longPassSeatEarningsPesewas: config.passSeatEarningsPesewas?.long,
  };

  const campus = await database
    .insertInto('campuses')
    .values({ slug: config.slug, ...values })
    .onConflict((conflict) =>
      conflict.column('slug').doUpdateSet((builder) => ({ ...values, version: builder('campuses.version', '+', 1) })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return campus.id;
}

async function saveFareTable(database: Database, campusId: string, fares: CampusConfig['faresPesewas']): Promise<void> {
  const rows = fareBandSchema.options.map((band) => ({
    campusId,
    band,
    sharedSoloPesewas: fares[band].sharedSolo,
    sharedPartyPesewas: fares[band].sharedParty2to3,
    ownCarPesewas: fares[band].ownCar,
    discountedPesewas: fares[band].discounted,
  }));
  await database.deleteFrom('fareTables').where('campusId', '=', campusId).execute();
  await database.insertInto('fareTables').values(rows).execute();
}

/** Passes and payments reference products, so a product that is no longer listed is deactivated and not deleted. */
async function savePassProducts(database: Database, campusId: string, products: ConfigPassProduct[]): Promise<void> {
  await database.updateTable('passProducts').set({ isActive: false }).where('campusId', '=', campusId).execute();

  for (const { slug, ...product } of products) {
    const values = { rideCount: null, dayCount: null, ...product, isActive: true };
    await database
      .insertInto('passProducts')
      .values({ campusId, slug, ...values })
      .onConflict((conflict) => conflict.columns(['campusId', 'slug']).doUpdateSet(values))
      .execute();
  }
}

/** Creates the campus, or updates the one with the same slug and raises its version. Returns its id. */
export async function saveCampusConfig(database: Database, config: FileConfig, boundary: Boundary): Promise<string> {
  // This locks the campus row, which serialises concurrent saves.
  const campusId = await saveCampus(database, config, boundary);
  if (config.onCall) await saveOnCallContacts(database, campusId, config.onCall);
  await saveFareTable(database, campusId, config.faresPesewas);
  await savePassProducts(database, campusId, config.passProducts);
  return campusId;
}
