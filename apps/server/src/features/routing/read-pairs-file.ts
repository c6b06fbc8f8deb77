import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import {
  LATITUDE_HEADERS,
  latitudeCellSchema,
  LONGITUDE_HEADERS,
  longitudeCellSchema,
} from '@campus-ride/domain/geometry/degrees-schema';
import { z } from 'zod';
import { InputFileError } from '../../input-files/input-file.ts';
import { readCsvFile, type CsvColumn } from '../../input-files/read-csv-file.ts';

export interface CoordinatePair {
  from: Coordinates;
  to: Coordinates;
}

const PAIR_COLUMNS = ['from', 'to'].flatMap((prefix): CsvColumn[] => [
  { name: `${prefix}_lat`, headers: LATITUDE_HEADERS.map((header) => prefix + header) },
  { name: `${prefix}_lng`, headers: LONGITUDE_HEADERS.map((header) => prefix + header) },
]);

const pairRowSchema = z.object({
  from_lat: latitudeCellSchema,
  from_lng: longitudeCellSchema,
  to_lat: latitudeCellSchema,
  to_lng: longitudeCellSchema,
});

export async function readPairsFile(filePath: string): Promise<CoordinatePair[]> {
  const { rows, problems } = await readCsvFile(filePath, PAIR_COLUMNS, pairRowSchema);
  if (problems.length > 0) throw new InputFileError(problems);
  return rows.map((row) => ({
    from: { lat: row.from_lat, lng: row.from_lng },
    to: { lat: row.to_lat, lng: row.to_lng },
  }));
}
