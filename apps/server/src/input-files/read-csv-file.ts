import { parse } from 'csv-parse/sync';
import type { z } from 'zod';
import { InputFileError, readInputFile, type FileProblem } from './input-file.ts';

const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvColumn {
  /** The key of the column's cell in the input of the row schema. */
  name: string;
  /** Accepted headers in order of preference, in lower case and without separators. */
  headers: string[];
  isOptional?: boolean;
}

export interface CsvTable<Row> {
  rows: (Row & { rowNumber: number })[];
  /** One for each invalid cell. Its row is left out of `rows`. */
  problems: FileProblem[];
}

interface RawRow {
  rowNumber: number;
  cells: Record<string, string>;
}

/** `Latitude (°)` becomes `latitude`, and `stop_name` becomes `stopname`. */
function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/\(.*\)|[^\p{L}\d]/gu, '');
}

function findColumnIndex(record: string[], column: CsvColumn): number {
  const headers = record.map(normalizeHeader);
  return column.headers.map((header) => headers.indexOf(header)).find((columnIndex) => columnIndex >= 0) ?? -1;
}

function parseRecords(content: Buffer, delimiter: string): { records: string[][]; syntaxErrors: string[] } {
  const syntaxErrors: string[] = [];
  const records = parse(content, {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: true,
    on_skip: (error) => void syntaxErrors.push(String(error?.message)),
  });
  return { records, syntaxErrors };
}

/** The header is the first record that names every required column. Returns null if there is none. */
function listRowsBelowHeader(records: string[][], columns: CsvColumn[]): RawRow[] | null {
  const isHeader = (record: string[]): boolean =>
    columns.every((column) => column.isOptional === true || findColumnIndex(record, column) >= 0);
  const header = records.find(isHeader);
  if (!header) return null;

  const headerIndex = records.indexOf(header);
  const indexedColumns = columns.map((column) => ({ name: column.name, index: findColumnIndex(header, column) }));
  return records.flatMap((record, recordIndex) => {
    if (recordIndex <= headerIndex || record.join('').trim() === '' || isHeader(record)) return [];
    const cells = Object.fromEntries(indexedColumns.map(({ name, index }) => [name, record[index]?.trim() ?? '']));
    return { rowNumber: recordIndex + 1, cells };
  });
}

async function readRawRows(filePath: string, columns: CsvColumn[]): Promise<RawRow[]> {
  const content = await readInputFile(filePath);
  for (const delimiter of DELIMITERS) {
    const { records, syntaxErrors } = parseRecords(content, delimiter);
    const rawRows = listRowsBelowHeader(records, columns);
    if (!rawRows) continue;
    if (syntaxErrors.length > 0) throw new InputFileError(syntaxErrors.map((message) => ({ filePath, message })));
    return rawRows;
  }

  const columnNames = columns.filter((column) => !column.isOptional).map((column) => column.name);
  const message = `no header row names the columns ${columnNames.join(', ')}; add one and save the file as CSV UTF-8`;
  throw new InputFileError([{ filePath, message }]);
}

export async function readCsvFile<Row extends object>(
  filePath: string,
  columns: CsvColumn[],
  rowSchema: z.ZodType<Row>,
): Promise<CsvTable<Row>> {
  const table: CsvTable<Row> = { rows: [], problems: [] };
  for (const { rowNumber, cells } of await readRawRows(filePath, columns)) {
    const { data: row, error } = rowSchema.safeParse(cells);
    if (row) table.rows.push({ ...row, rowNumber });
    for (const issue of error?.issues ?? []) {
      table.problems.push({ filePath, rowNumber, message: `${issue.path.join('.')}: ${issue.message}` });
    }
  }
  return table;
}
