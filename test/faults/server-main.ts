import { startServer } from '@campus-ride/server/start-server';
import { z } from 'zod';
import { openServerContext } from './server-context.ts';

// The server must not outlive a test run that was interrupted.
process.on('disconnect', () => process.exit());

const [databaseUrl, providerUrl] = z.tuple([z.url(), z.url()]).parse(process.argv.slice(2));
const server = await startServer(await openServerContext(databaseUrl, providerUrl), { host: '127.0.0.1', port: 0 });
process.send?.(server.url);
