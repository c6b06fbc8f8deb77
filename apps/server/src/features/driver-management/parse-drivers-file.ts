import { MAX_SEAT_CAPACITY, newDriverSchema, type NewDriver } from '@campus-ride/domain/console/drivers';
import { emailSchema } from '@campus-ride/domain/credentials/schemas';
import { parsePlate } from '@campus-ride/domain/drivers/plate';
import { phoneSchema } from '@campus-ride/domain/phone/phone-number';
import { z } from 'zod';
import { InputFileError, type FileProblem } from '../../input-files/input-file.ts';
import { createDateCellParser } from '../../input-files/parse-date-cells.ts';
import {
  parseCsvCells,
  validateCsvCells,
  type CsvColumn,
  type CsvFile,
  type CsvTable,
} from '../../input-files/read-csv-file.ts';
import { requiredCellSchema } from '../../input-files/text-cell-schema.ts';

const MAX_ROW_COUNT = 500;

function listExpiryHeaders(documentNames: string[]): string[] {
  const suffixes = ['expiry', 'expirydate', 'expires', 'expireson', 'expiration', 'expirationdate'];
  return documentNames.flatMap((name) => suffixes.map((suffix) => name + suffix));
}

const DRIVER_COLUMNS: CsvColumn[] = [
  { name: 'name', headers: ['name', 'fullname', 'drivername', 'driversname', 'driver'] },
  { name: 'email', headers: ['email', 'emailaddress'] },
  {
    name: 'phone',
    headers: ['phone', 'phonenumber', 'phoneno', 'mobile', 'mobilenumber', 'mobileno', 'telephone', 'tel', 'contact'],
  },
  { name: 'vehicle', headers: ['vehicle', 'vehiclemodel', 'car', 'carmodel', 'makeandmodel', 'model'] },
  { name: 'colour', headers: ['colour', 'color', 'vehiclecolour', 'vehiclecolor', 'carcolour', 'carcolor'] },
  {
    name: 'plate',
    headers: [
      'plate',
      'numberplate',
      'platenumber',
      'plateno',
      'registration',
      'registrationnumber',
      'regno',
      'carnumber',
    ],
  },
  { name: 'seats', headers: ['seats', 'seatcount', 'seatcapacity', 'passengerseats'], isOptional: true },
  { name: 'licence_expiry', headers: listExpiryHeaders(['licence', 'license']), isOptional: true },
  { name: 'insurance_expiry', headers: listExpiryHeaders(['insurance']), isOptional: true },
];

const { shape } = newDriverSchema;

/** `parseCell` returns null or undefined for text that is not `expectedForm`. */
function createCellSchema<Value>(
  expectedForm: string,
  parseCell: (text: string) => Value | null | undefined,
): z.ZodType<Value, string> {
  return requiredCellSchema.transform((text, context) => {
    const value = parseCell(text.replace(/\p{Cf}/gu, ''));
    if (value !== null && value !== undefined) return value;
    context.addIssue(`must be ${expectedForm}, received ${JSON.stringify(text)}`);
    return z.NEVER;
  });
}

/** An empty cell, like a missing column, is undefined. */
function createOptionalCellSchema<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | undefined> {
  return z.preprocess((cell) => cell || undefined, schema.optional()).optional();
}

function parseSeatCapacity(text: string): number | undefined {
  return shape.seatCapacity.safeParse(Number(text.replace(/([.,]0{1,2})?(\s*seats?)?$/i, ''))).data;
}

function createDateSchema(dateCells: string[]): z.ZodType<string, string> {
  const listMeanings = createDateCellParser(dateCells);

  return z.string().transform((text, context) => {
    const [date, otherDate] = listMeanings(text);
    if (date && !otherDate) return date;
    const quotedText = JSON.stringify(text);
    context.addIssue(
      date
        ? `${quotedText} can mean ${date} or ${otherDate}; write it as YYYY-MM-DD`
        : `must be a date such as 2027-03-31, received ${quotedText}`,
    );
    return z.NEVER;
  });
}

function createRowSchema(dateCells: string[]): z.ZodType<NewDriver> {
  const dateSchema = createOptionalCellSchema(createDateSchema(dateCells));

  return z
    .object({
      name: requiredCellSchema.pipe(shape.name),
      email: createCellSchema('an email address', (text) => emailSchema.safeParse(text).data),
      phone: createCellSchema('a Ghanaian mobile number', (text) => phoneSchema.safeParse(text).data),
      vehicle: requiredCellSchema.pipe(shape.vehicleModel),
      colour: requiredCellSchema.pipe(shape.vehicleColor),
      plate: createCellSchema('a Ghanaian number plate such as GR 1937-25', parsePlate),
      seats: createOptionalCellSchema(
        createCellSchema(`a whole number from 1 to ${MAX_SEAT_CAPACITY}`, parseSeatCapacity),
      ),
      licence_expiry: dateSchema,
      insurance_expiry: dateSchema,
    })
    .transform(({ name, email, phone, plate, ...cells }) => ({
      name,
      email,
      phone,
      plate,
      vehicleModel: cells.vehicle,
      vehicleColor: cells.colour,
      seatCapacity: cells.seats,
      licenseExpiresOn: cells.licence_expiry,
      insuranceExpiresOn: cells.insurance_expiry,
    }));
}

function listDuplicates(filePath: string, rows: CsvTable<NewDriver>['rows']): FileProblem[] {
  return rows.flatMap((row) =>
    (['email', 'phone'] as const).flatMap((field) => {
      const firstRow = rows.find((candidate) => candidate[field] === row[field]) ?? row;
      const message = `duplicate ${field} "${row[field]}", first used in row ${firstRow.rowNumber}`;
      return firstRow === row ? [] : { filePath, rowNumber: row.rowNumber, message };
    }),
  );
}

/** Throws an `InputFileError` for a problem of the whole file, and returns the problems of single rows. */
export function parseDriversFile(file: CsvFile): CsvTable<NewDriver> {
  const { filePath } = file;
  const csvCells = parseCsvCells(file, DRIVER_COLUMNS);
  const rowCount = csvCells.rawRows.length;
  if (rowCount === 0 || rowCount > MAX_ROW_COUNT) {
    throw new InputFileError([
      { filePath, message: `the file must list 1 to ${MAX_ROW_COUNT} drivers, but lists ${rowCount}` },
    ]);
  }

  const dateCells = csvCells.rawRows.flatMap(({ cells }) => [cells.licence_expiry ?? '', cells.insurance_expiry ?? '']);
  const table = validateCsvCells(csvCells, createRowSchema(dateCells));
  return { ...table, problems: [...table.problems, ...listDuplicates(filePath, table.rows)] };
}
