import { stopCategorySchema } from '@campus-ride/domain/campuses/schemas';
import { createTextSchema } from '@campus-ride/domain/text/text-schema';
import { z } from 'zod';
import {
  LATITUDE_HEADERS,
  latitudeCellSchema,
  LONGITUDE_HEADERS,
  longitudeCellSchema,
} from '../../../input-files/degrees-schema.ts';
import { InputFileError } from '../../../input-files/input-file.ts';
import { readCsvFile, type CsvColumn, type CsvTable } from '../../../input-files/read-csv-file.ts';

const MAX_STOP_NAME_LENGTH = 100;
const REPLACEMENT_CHARACTER = '\uFFFD';

const STOP_COLUMNS: CsvColumn[] = [
  { name: 'name', headers: ['name', 'stopname', 'stop'] },
  { name: 'lat', headers: [...LATITUDE_HEADERS, 'stoplat', 'y'] },
  { name: 'lng', headers: [...LONGITUDE_HEADERS, 'stoplon', 'x'] },
  { name: 'category', headers: ['category'], isOptional: true },
];

function createNameKey(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}\p{P}\s]/gu, '');
}

const stopRowSchema = z
  .object({
    name: z
      .string()
      .normalize()
      .nonempty('is empty')
      .refine((name) => !name.includes(REPLACEMENT_CHARACTER), 'is not UTF-8 text; save the file as CSV UTF-8')
      .pipe(createTextSchema(MAX_STOP_NAME_LENGTH)),
    lat: latitudeCellSchema,
    lng: longitudeCellSchema,
    category: z.string().toLowerCase().pipe(stopCategorySchema).catch('other'),
  })
  .transform((stop) => ({ ...stop, nameKey: createNameKey(stop.name) }));

type StopsTable = CsvTable<z.infer<typeof stopRowSchema>>;
export type StopRow = StopsTable['rows'][number];

export async function readStopsFile(filePath: string): Promise<StopsTable> {
  const table = await readCsvFile(filePath, STOP_COLUMNS, stopRowSchema);
  if (table.rows.length === 0 && table.problems.length === 0) {
    throw new InputFileError([{ filePath, message: 'the file lists no stops' }]);
  }
  return table;
}
