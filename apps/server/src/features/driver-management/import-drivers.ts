import { ApiError } from '@campus-ride/domain/api/api-error';
import type { DriverImport } from '@campus-ride/domain/console/drivers';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { formatFileProblems, InputFileError } from '../../input-files/input-file.ts';
import type { CsvFile } from '../../input-files/read-csv-file.ts';
import type { OperatorRequest } from '../audit-log/record-audit-entry.ts';
import type { CampusScope } from '../campuses/campus-scope.ts';
import { parseDriversFile } from './parse-drivers-file.ts';
import { formatDriverFields, planRegistration } from './plan-registration.ts';
import { addOrUpdateDriver } from './save-driver.ts';
import { updateDrivers } from './update-drivers.ts';

interface DriversFile extends CsvFile {
  campusId: string;
}

function parseWithProblems(file: CsvFile): ReturnType<typeof parseDriversFile> {
  try {
    return parseDriversFile(file);
  } catch (error) {
    if (error instanceof InputFileError) return { rows: [], problems: error.problems, warnings: [] };
    throw error;
  }
}

/** Stores nothing. A row whose email is already a driver's updates that driver. */
export async function previewDriverImport(
  database: Database,
  file: DriversFile,
  scope: CampusScope,
): Promise<DriverImport> {
  const { campusId, filePath } = file;
  const { rows: parsedRows, problems, warnings } = parseWithProblems(file);
  const rows: DriverImport['rows'] = [];

  for (const row of parsedRows) {
    try {
      const { action, changedFields } = await planRegistration(database, { ...row, campusId }, scope);
      rows.push({ ...row, action, changeSummary: formatDriverFields(changedFields) });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      problems.push({ filePath, rowNumber: row.rowNumber, message: error.message });
    }
  }
  return { rows, problems: formatFileProblems(problems), warnings: formatFileProblems(warnings) };
}

/** Saves every row of `preview`, or none. A driver who is not in the file is left as they are. */
export async function importDrivers(
  transaction: TransactionContext,
  { campusId, preview }: { campusId: string; preview: DriverImport },
  request: OperatorRequest,
): Promise<void> {
  if (preview.problems.length > 0) throw new ApiError('INVALID_REQUEST', preview.problems.join('\n'));
  const { add: newRows = [], update: updatedRows = [] } = Object.groupBy(preview.rows, ({ action }) => action);

  for (const row of newRows) await addOrUpdateDriver(transaction, { ...row, campusId }, request);
  if (updatedRows.length > 0) await updateDrivers(transaction, { campusId, drivers: updatedRows }, request);
}
