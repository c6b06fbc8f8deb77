import { enteredDateSchema } from '@campus-ride/domain/time/date-schemas';
import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';

dayjs.extend(customParseFormat);

const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D MMM YY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const FORMATS_BY_ORDER = {
  dayFirst: [...UNAMBIGUOUS_FORMATS, 'D M YYYY', 'D M YY'],
  monthFirst: [...UNAMBIGUOUS_FORMATS, 'M D YYYY', 'M D YY'],
};

type DateOrder = keyof typeof FORMATS_BY_ORDER;

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

/** `01st-SEPT-2027 00:00` becomes `1 Sep 2027`. */
function normalizeDateText(text: string): string {
  const withoutTime = text.toLowerCase().replace(/[t\s]\d{1,2}:\d{2}.*/, '');
  const tokens = withoutTime.replace(/(?<=\d)(st|nd|rd|th)\b|(?<=\bsep)t\b/g, '').match(/\d+|\p{L}+/gu) ?? [];
  return tokens
    .map((token) => token.replace(/^0(?=\d$)/, '').replace(/^\p{L}/u, (letter) => letter.toUpperCase()))
    .join(' ');
}

function parseDate(text: string, order: DateOrder): string | undefined {
  return enteredDateSchema.safeParse(dayjs(normalizeDateText(text), FORMATS_BY_ORDER[order], true).format('YYYY-MM-DD'))
    .data;
}

/**
 * Returns a function that lists each `YYYY-MM-DD` date that a cell can mean. `01/02/2027` has two meanings, unless
 * another of the file's `dateCells`, such as `31/03/2027`, fits only one order of day and month.
 */
export function createDateCellParser(dateCells: string[]): (text: string) => string[] {
  const parsableCells = dateCells.filter((cell) => DATE_ORDERS.some((order) => parseDate(cell, order)));
  const consistentOrders = DATE_ORDERS.filter((order) => parsableCells.every((cell) => parseDate(cell, order)));
  const orders = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;
  return (text) => [...new Set(orders.flatMap((order) => parseDate(text, order) ?? []))];
}
