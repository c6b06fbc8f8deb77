import { fareBandSchema, type FareTable } from '@campus-ride/domain/campuses/schemas';
import { BASIS_POINTS_PER_PERCENT } from '@campus-ride/domain/earnings/calculate-earnings';
import type { Database } from '../../database/schema.ts';
import { readCampusDirectory, type CampusDirectory } from './directory/read-campus-directory.ts';
import type { CampusSettings } from './directory/read-settings-file.ts';
import { saveOnCallContacts } from './on-call-contacts.ts';
import { saveStops } from './save-stops.ts';

async function saveCampus(database: Database, { settings, boundary }: CampusDirectory): Promise<string> {
  const values = {
    name: settings.name,
    isLive: settings.isLive,
    // An omitted setting is undefined, which keeps its stored value.
    serviceHours: settings.serviceHours && JSON.stringify(settings.serviceHours),
    pickupCapacity: settings.pickupCapacity,
    boundary: JSON.stringify(boundary),
    shortMaxMeters: settings.shortMaxMeters,
    maxDetourSeconds: settings.maxDetourSeconds,
    advanceDiscountMinutes: settings.advanceDiscountMinutes,
    operatorSmsNumber: settings.operatorSmsNumber,
    offCampusSeatPricePesewas: settings.offCampus.seatPricePesewas,
    offCampusMinSeatCount: settings.offCampus.minSeatCount,
    commissionBasisPoints:
      settings.commissionPercent && Math.round(settings.commissionPercent * BASIS_POINTS_PER_PERCENT),
    shortPassSeatEarningsPesewas: settings.passSeatEarningsPesewas?.short,
    longPassSeatEarningsPesewas: settings.passSeatEarningsPesewas?.long,
  };
  const campus = await database
    .insertInto('campuses')
    .values({ slug: settings.slug, ...values })
    .onConflict((conflict) =>
      conflict.column('slug').doUpdateSet((builder) => ({ ...values, version: builder('campuses.version', '+', 1) })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return campus.id;
}

async function saveFareTable(database: Database, campusId: string, fareTable: FareTable): Promise<void> {
  await database.deleteFrom('fareTables').where('campusId', '=', campusId).execute();
  await database
    .insertInto('fareTables')
    .values(fareBandSchema.options.map((band) => ({ campusId, band, ...fareTable[band] })))
    .execute();
}

/** Passes and payments reference products, so a product that is no longer listed is deactivated and not deleted. */
async function savePassProducts(
  database: Database,
  campusId: string,
  products: CampusSettings['passProducts'],
): Promise<void> {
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

async function saveMap(database: Database, campusId: string, { roadNetwork, map }: CampusDirectory): Promise<void> {
  await database.deleteFrom('roadNetworks').where('campusId', '=', campusId).execute();
  await database
    .insertInto('roadNetworks')
    .values({ campusId, network: JSON.stringify(roadNetwork) })
    .execute();
  await database.deleteFrom('campusMaps').where('campusId', '=', campusId).execute();
  await database
    .insertInto('campusMaps')
    .values({ campusId, ...map, roads: JSON.stringify(map.roads) })
    .execute();
}

/** Creates the campus, or updates the one with the same slug, in one transaction. Returns its id. */
export function saveCampusDirectory(database: Database, campusDirectory: CampusDirectory): Promise<string> {
  const { settings, stops } = campusDirectory;

  return database.transaction().execute(async (transaction) => {
    // This locks the campus row, which serialises concurrent imports.
    const campusId = await saveCampus(transaction, campusDirectory);
    if (settings.onCall) await saveOnCallContacts(transaction, campusId, settings.onCall);
    await saveFareTable(transaction, campusId, settings.fareTable);
    await savePassProducts(transaction, campusId, settings.passProducts);
    await saveStops(transaction, campusId, stops);
    await saveMap(transaction, campusId, campusDirectory);
    return campusId;
  });
}

export async function importCampus(database: Database, directory: string): Promise<string> {
  return saveCampusDirectory(database, await readCampusDirectory(directory));
}
