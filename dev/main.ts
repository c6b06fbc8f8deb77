import { checkDatabaseConnection } from '@campus-ride/server/database/check-database-connection';
import { exitOnError } from '@campus-ride/server/exit-on-error';
import { concurrently } from 'concurrently';
import { CONSOLE_PORT, DRIVER_PORT, OUTBOX_PORT, RIDER_PORT, SERVER_PORT } from './addresses.ts';
import { getMaintenanceDatabaseUrl } from './postgres-server.ts';
import { assertPortsFree } from './prerequisites/assert-ports-free.ts';

await exitOnError(() => checkDatabaseConnection(getMaintenanceDatabaseUrl()));
await exitOnError(() => assertPortsFree([SERVER_PORT, OUTBOX_PORT, RIDER_PORT, DRIVER_PORT, CONSOLE_PORT]));

// On a phone, the apps replace `localhost` with the host that served the bundle.
const appEnvironment = { EXPO_PUBLIC_API_URL: `http://localhost:${SERVER_PORT}`, EXPO_OFFLINE: '1' };

const { result } = concurrently(
  [
    { name: 'server', command: 'node dev/server/main.ts' },
    {
      name: 'rider',
      command: `npm start --silent --workspace apps/rider -- --port ${RIDER_PORT}`,
      env: appEnvironment,
    },
    {
      name: 'driver',
      command: `npm start --silent --workspace dev/driver -- --port ${DRIVER_PORT}`,
      env: appEnvironment,
    },
    {
      name: 'console',
      command: `npm start --silent --workspace apps/console -- --port ${CONSOLE_PORT} --logLevel warn`,
      env: { API_PROXY_URL: `http://127.0.0.1:${SERVER_PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'yellow', 'cyan', 'magenta'] },
);

// The process that failed has already printed its error.
await result.catch(() => {
  process.exitCode = 1;
});
