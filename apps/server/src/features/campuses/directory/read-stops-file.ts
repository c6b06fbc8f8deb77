import { splitAliases, stopDetailsSchema } from '@campus-ride/domain/campus-config/schemas';
import { stopCategorySchema, type StopCategory } from '@campus-ride/domain/campuses/schemas';
import {
  LATITUDE_HEADERS,
  latitudeCellSchema,
  LONGITUDE_HEADERS,
  longitudeCellSchema,
} from '@campus-ride/domain/geometry/degrees-schema';
import { z } from 'zod';
import { InputFileError, type FileProblem } from '../../../input-files/input-file.ts';
import { readCsvFile, type CsvColumn, type CsvTable } from '../../../input-files/read-csv-file.ts';
import { requiredCellSchema, utf8CellSchema } from '../../../input-files/text-cell-schema.ts';
import { createNameKey } from '../match-stops.ts';

const STOP_COLUMNS: CsvColumn[] = [
  { name: 'name', headers: ['name', 'stopname', 'stop'] },
  { name: 'lat', headers: [...LATITUDE_HEADERS, 'stoplat', 'y'] },
  { name: 'lng', headers: [...LONGITUDE_HEADERS, 'stoplon', 'x'] },
  { name: 'category', headers: ['category'], isOptional: true },
  { name: 'aliases', headers: ['aliases', 'alias'], isOptional: true },
];

/** Ignores case, punctuation and a plural ending. An empty cell is `other`. */
function parseCategory(text: string): StopCategory | undefined {
  return stopCategorySchema.safeParse(createNameKey(text).replace(/s$/, '') || 'other').data;
}

const stopRowSchema = z
  .object({
    name: requiredCellSchema.pipe(stopDetailsSchema.shape.name),
    lat: latitudeCellSchema,
    lng: longitudeCellSchema,
    category: z.string().optional(),
    aliases: utf8CellSchema.transform(splitAliases).pipe(stopDetailsSchema.shape.aliases).optional(),
  })
  .transform(({ category: categoryCell, ...stop }) => ({
    ...stop,
    nameKey: createNameKey(stop.name),
    categoryCell,
    category: categoryCell === undefined ? undefined : (parseCategory(categoryCell) ?? 'other'),
  }));

type StopsTable = CsvTable<z.infer<typeof stopRowSchema>>;
export type StopRow = StopsTable['rows'][number];

function listUnknownCategories(filePath: string, stops: StopRow[]): FileProblem[] {
  return stops
    .filter(({ categoryCell = '' }) => !parseCategory(categoryCell))
    .map(({ rowNumber, categoryCell }) => ({
      filePath,
      rowNumber,
      message: `the category ${JSON.stringify(categoryCell)} is not one of ${stopCategorySchema.options.join(', ')}, so it is read as other`,
    }));
}

export async function readStopsFile(filePath: string): Promise<StopsTable> {
  const table = await readCsvFile(filePath, STOP_COLUMNS, stopRowSchema);
  if (table.rows.length === 0 && table.problems.length === 0) {
    throw new InputFileError([{ filePath, message: 'the file lists no stops' }]);
  }
  return { ...table, warnings: [...table.warnings, ...listUnknownCategories(filePath, table.rows)] };
}
