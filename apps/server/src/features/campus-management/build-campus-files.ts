import { formatServiceHoursRules } from '@campus-ride/domain/service-calendar/format-service-hours';
import type { Database } from '../../database/schema.ts';
import { formatCsv } from '../../output-files/format-csv.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { getCampusConfig } from './get-campus-config.ts';

/** Returns the content of each file by its name. The map file is not stored: an import without one keeps the map. */
export async function buildCampusFiles(database: Database, campusId: string): Promise<Record<string, string>> {
  const { boundary, stops } = await getCampus(database, campusId);
  const config = await getCampusConfig(database, campusId);
  const stopRecords = stops.map(({ name, lat, lng, category, aliases }) => [
    name,
    lat,
    lng,
    category,
    aliases.join('; '),
  ]);

  return {
    'campus.json': `${JSON.stringify({ ...config, serviceHours: formatServiceHoursRules(config.serviceHours) }, null, 2)}\n`,
    'boundary.geojson': `${JSON.stringify(boundary)}\n`,
    'stops.csv': formatCsv(['name', 'lat', 'lng', 'category', 'aliases'], stopRecords),
  };
}
