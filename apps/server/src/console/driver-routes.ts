import {
  addDriverEndpoint,
  editDriverEndpoint,
  getDriverRecordEndpoint,
  importDriversEndpoint,
  listDriversEndpoint,
  MAX_DRIVERS_FILE_BYTES,
  MAX_PHOTO_BYTES,
  previewDriverImportEndpoint,
  reinstateDriverEndpoint,
  removeDriverPhotoEndpoint,
  setDriverPhotoEndpoint,
  suspendDriverEndpoint,
} from '@campus-ride/domain/console/drivers';
import type { AppContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { recordAuditView } from '../features/audit-log/record-audit-entry.ts';
import { getDriverRecord, listDriverRecords } from '../features/driver-management/driver-records.ts';
import { reinstateDriver, startDriverSuspension } from '../features/driver-management/driver-suspension.ts';
import { importDrivers, previewDriverImport } from '../features/driver-management/import-drivers.ts';
import { addDriver, editDriver } from '../features/driver-management/save-driver.ts';
import { setDriverPhoto } from '../features/driver-management/set-driver-photo.ts';
import { encodeDriverPhoto } from '../features/drivers/driver-photos.ts';
import type { App } from '../http/fastify-app.ts';
import type { CsvFile } from '../input-files/read-csv-file.ts';
import { runChange } from './run-change.ts';

/** Base64 adds a third, and the body has other fields. */
const BODY_BYTES_PER_FILE_BYTE = 1.5;

function registerRecordRoutes(app: App, context: AppContext): void {
  const { database, clock } = context;

  app.route({
    ...listDriversEndpoint,
    handler: ({ params }) => listDriverRecords(database, params.campusId, clock.now()),
  });

  app.route({
    ...getDriverRecordEndpoint,
    handler: async ({ staff, params: { id } }) => {
      const driver = await getDriverRecord(database, { campusIds: staff.campusIds, driverId: id }, clock.now());
      await recordAuditView(context, staff, { type: 'driver', id }, driver.campusId);
      return driver;
    },
  });

  app.route({
    ...addDriverEndpoint,
    handler: async ({ staff: actor, params, body: { reason, ...driver } }) => ({
      id: await runInTransaction(context, (transaction) =>
        addDriver(transaction, { ...driver, ...params }, { actor, reason }),
      ),
    }),
  });

  app.route({
    ...editDriverEndpoint,
    handler: ({ staff: actor, params, body: { reason, ...details } }) =>
      runChange(context, (transaction) => editDriver(transaction, { ...details, ...params }, { actor, reason })),
  });

  app.route({
    ...suspendDriverEndpoint,
    handler: ({ staff: actor, params, body: { reason } }) =>
      runChange(context, (transaction) => startDriverSuspension(transaction, params.id, { actor, reason })),
  });

  app.route({
    ...reinstateDriverEndpoint,
    handler: ({ staff: actor, params, body: { reason } }) =>
      runChange(context, (transaction) => reinstateDriver(transaction, params.id, { actor, reason })),
  });
}

function registerPhotoRoutes(app: App, context: AppContext): void {
  app.route({
    ...setDriverPhotoEndpoint,
    bodyLimit: MAX_PHOTO_BYTES * BODY_BYTES_PER_FILE_BYTE,
    handler: async ({ staff: actor, params: { id }, body: { contentBase64, reason } }) => {
      const content = await encodeDriverPhoto(Buffer.from(contentBase64, 'base64'));
      return runChange(context, (transaction) => setDriverPhoto(transaction, { id, content }, { actor, reason }));
    },
  });

  app.route({
    ...removeDriverPhotoEndpoint,
    handler: ({ staff: actor, params: { id }, body: { reason } }) =>
      runChange(context, (transaction) => setDriverPhoto(transaction, { id, content: null }, { actor, reason })),
  });
}

function decodeCsvFile(body: { fileName: string; contentBase64: string }): CsvFile {
  return { filePath: body.fileName, content: Buffer.from(body.contentBase64, 'base64') };
}

function registerImportRoutes(app: App, context: AppContext): void {
  const bodyLimit = MAX_DRIVERS_FILE_BYTES * BODY_BYTES_PER_FILE_BYTE;

  app.route({
    ...previewDriverImportEndpoint,
    bodyLimit,
    handler: ({ staff, params, body }) =>
      previewDriverImport(context.database, { ...params, ...decodeCsvFile(body) }, staff),
  });

  app.route({
    ...importDriversEndpoint,
    bodyLimit,
    handler: async ({ staff: actor, params, body }) => {
      const preview = await previewDriverImport(context.database, { ...params, ...decodeCsvFile(body) }, actor);
      return runChange(context, (transaction) =>
        importDrivers(transaction, { ...params, preview }, { actor, reason: body.reason }),
      );
    },
  });
}

export function registerDriverManagementRoutes(app: App, context: AppContext): void {
  registerRecordRoutes(app, context);
  registerPhotoRoutes(app, context);
  registerImportRoutes(app, context);
}
