import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

export function formatCsv(
  headers: string[],
  records: CsvCell[][],
  formatNumber: (value: number) => string = String,
): string {
  return stringify([headers, ...records], {
    // Excel needs the byte order mark to read a name with ɛ or ɔ as UTF-8.
    bom: true,
    // Escapes a string that starts with a minus sign, but not a negative number.
    escape_formulas: true,
    // A spreadsheet that also splits at semicolons would otherwise start a cell, and maybe a formula, at each one.
    quoted_match: ';',
    cast: { number: formatNumber },
  });
}
