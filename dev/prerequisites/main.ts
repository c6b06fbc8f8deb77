import { checkDatabaseConnection } from '@campus-ride/server/database/check-database-connection';
import { exitOnError } from '@campus-ride/server/exit-on-error';
import { getMaintenanceDatabaseUrl } from '../postgres-server.ts';
import { findChromium } from './find-chromium.ts';

await exitOnError(() => checkDatabaseConnection(getMaintenanceDatabaseUrl()));
await exitOnError(findChromium);
