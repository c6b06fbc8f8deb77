import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import Table from 'cli-table3';

type Cell = string | number | null;

/** Cells hold users' text, in which a control character could be a terminal escape sequence. */
function formatCell(cell: Cell): string {
  return String(cell ?? '').replace(/\p{Cc}/gu, ' ');
}

export function formatTable(headers: string[], rows: Cell[][]): string {
  const table = new Table({ head: headers, style: { head: [], border: [], compact: true } });
  for (const row of rows) table.push(row.map(formatCell));
  return table.toString();
}

export function formatTimestamp(time: Date): string {
  return convertToCampusTime(time).format('YYYY-MM-DD HH:mm');
}
