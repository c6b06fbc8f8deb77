import { parse } from 'csv-parse/sync';
import type { z } from 'zod';
import { InputFileError, readInputFile, type FileProblem } from './input-file.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_CANDIDATE_COUNT = 10;

export interface CsvColumn {
  /** The key of the column's cell in the input of the row schema. */
  name: string;
  /** Accepted headers in order of preference, in lower case and without separators. */
  headers: string[];
  isOptional?: boolean;
}

export interface CsvFile {
  /** Names the file in messages. */
  filePath: string;
  content: Buffer;
}

export interface CsvTable<Row> {
  rows: (Row & { rowNumber: number })[];
  /** One for each invalid cell. Its row is left out of `rows`. */
  problems: FileProblem[];
  /** One for each column or value that is ignored. */
  warnings: FileProblem[];
}

interface RawRow {
  rowNumber: number;
  /** A column that the file lacks has no key. */
  cells: Record<string, string>;
}

interface CsvCells {
  filePath: string;
  rawRows: RawRow[];
  warnings: FileProblem[];
}

interface NumberedRecord {
  rowNumber: number;
  record: string[];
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

/** An export writes an apostrophe before text that a spreadsheet would run as a formula. */
function normalizeCell(cell = ''): string {
  return cell.trim().replace(/^'(?=[=+\-@])/, '');
}

/** A column with a header is named once. A value without a header is named with its row. */
function listIgnoredCells(
  header: string[],
  records: NumberedRecord[],
  usedIndexes: number[],
): Omit<FileProblem, 'filePath'>[] {
  const ignoredHeaders = header.filter((name, index) => name.trim() !== '' && !usedIndexes.includes(index));
  const ignoredValues = records.flatMap(({ rowNumber, record }) =>
    record
      .filter((cell, index) => cell.trim() !== '' && !header[index]?.trim())
      .map((cell) => ({
        rowNumber,
        message: `the value ${JSON.stringify(cell.trim())} has no column header, and is ignored`,
      })),
  );
  return [
    ...ignoredHeaders.map((name) => ({ message: `the column ${JSON.stringify(name.trim())} is ignored` })),
    ...ignoredValues,
  ];
}

/** The header is the first record that names every required column. Returns null if there is none. */
function extractCells(filePath: string, records: string[][], columns: CsvColumn[]): CsvCells | null {
  const isHeader = (record: string[]): boolean =>
    columns.every((column) => column.isOptional === true || findColumnIndex(record, column) >= 0);
  const header = records.find(isHeader);
  if (!header) return null;

  const presentColumns = columns
    .map((column) => ({ name: column.name, index: findColumnIndex(header, column) }))
    .filter(({ index }) => index >= 0);
  const dataRecords = records
    .map((record, recordIndex) => ({ rowNumber: recordIndex + 1, record }))
    .slice(records.indexOf(header) + 1)
    .filter(({ record }) => record.join('').trim() !== '' && !isHeader(record));

  const rawRows = dataRecords.map(({ rowNumber, record }) => ({
    rowNumber,
    cells: Object.fromEntries(presentColumns.map(({ name, index }) => [name, normalizeCell(record[index])])),
  }));
  const usedIndexes = presentColumns.map(({ index }) => index);
  const warnings = listIgnoredCells(header, dataRecords, usedIndexes).map((warning) => ({ filePath, ...warning }));
  return { filePath, rawRows, warnings };
}

/** A record that names most of the required columns is taken to be the header, and the rest are named. */
function describeMissingHeader(records: string[][], columns: CsvColumn[]): string {
  const requiredColumns = columns.filter((column) => !column.isOptional);
  const missingColumns = records
    .map((record) => requiredColumns.filter((column) => findColumnIndex(record, column) < 0))
    .find(({ length }) => length < requiredColumns.length / 2);
  const names = (missingColumns ?? requiredColumns).map((column) => column.name).join(', ');
  return missingColumns
    ? `the header row has no column for ${names}`
    : `no header row names the columns ${names}; add one and save the file as CSV UTF-8`;
}

export function parseCsvCells({ filePath, content }: CsvFile, columns: CsvColumn[]): CsvCells {
  const headerCandidates: string[][] = [];
  for (const delimiter of DELIMITERS) {
    const { records, syntaxErrors } = parseRecords(content, delimiter);
    headerCandidates.push(...records.slice(0, HEADER_CANDIDATE_COUNT));
    const csvCells = extractCells(filePath, records, columns);
    if (!csvCells) continue;
    if (syntaxErrors.length > 0) throw new InputFileError(syntaxErrors.map((message) => ({ filePath, message })));
    return csvCells;
  }
  throw new InputFileError([{ filePath, message: describeMissingHeader(headerCandidates, columns) }]);
}

export function validateCsvCells<Row extends object>(
  { filePath, rawRows, warnings }: CsvCells,
  rowSchema: z.ZodType<Row>,
): CsvTable<Row> {
  const table: CsvTable<Row> = { rows: [], problems: [], warnings };
  for (const { rowNumber, cells } of rawRows) {
    const { data: row, error } = rowSchema.safeParse(cells);
    if (row) table.rows.push({ ...row, rowNumber });
    for (const issue of error?.issues ?? []) {
      table.problems.push({ filePath, rowNumber, message: `${issue.path.join('.')}: ${issue.message}` });
    }
  }
  return table;
}

export async function readCsvFile<Row extends object>(
  filePath: string,
  columns: CsvColumn[],
  rowSchema: z.ZodType<Row>,
): Promise<CsvTable<Row>> {
  return validateCsvCells(parseCsvCells({ filePath, content: await readInputFile(filePath) }, columns), rowSchema);
}
