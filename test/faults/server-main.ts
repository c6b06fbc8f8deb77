import { createLogger } from '@campus-ride/server/create-logger';
import { startServer } from '@campus-ride/server/start-server';
import { z } from 'zod';
import { startBackdatedApi, startFrequentRoutineScans } from './backdated-api.ts';
import { openServerContext } from './server-context.ts';

// The server must not outlive a test run that was interrupted.
process.on('disconnect', () => process.exit());

// IPC delivers a message whole or not at all, whereas SIGKILL can truncate a line on stdout.
const logger = createLogger('error', { write: (line) => process.send?.({ type: 'log', line }) });

const [databaseUrl, providerUrl] = z.tuple([z.url(), z.url()]).parse(process.argv.slice(2));
const context = await openServerContext(databaseUrl, providerUrl, logger);
const { url } = await startServer(context, { host: '127.0.0.1', port: 0 });
const backdatedUrl = await startBackdatedApi(context);
startFrequentRoutineScans(context);
process.send?.({ type: 'listening', url, backdatedUrl });
