import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { Client, DatabaseError } from 'pg';

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const MIN_MAJOR_VERSION = 15;
const INVALID_PASSWORD_SQLSTATE = '28P01';
const URL_FORMAT = 'postgres://user:password@host:5432/database';

function describeConnectionError(error: unknown, client: Client): string {
  // Node tries each address of a host name, such as both of localhost's.
  if (error instanceof AggregateError) return describeConnectionError(error.errors[0], client);

  const server = `PostgreSQL at ${client.host}:${client.port}`;
  const reason = error instanceof Error ? error.message : String(error);
  const isPasswordMissing = reason.startsWith('SASL');
  const isPasswordWrong = error instanceof DatabaseError && error.code === INVALID_PASSWORD_SQLSTATE;

  if (isPasswordMissing || isPasswordWrong) {
    return `${server} rejected the password of user "${client.user ?? ''}". Correct DATABASE_URL in .env: ${URL_FORMAT}.`;
  }
  if (error instanceof DatabaseError) {
    return `${server} refused the connection (${reason}). Correct DATABASE_URL in .env: ${URL_FORMAT}.`;
  }
  return `${server} is unreachable (${reason}). Start it, or set DATABASE_URL in .env to its address: ${URL_FORMAT}.`;
}

/** Throws an error whose message names the cause and its correction. */
export async function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  if (!URL.parse(databaseUrl)?.protocol.startsWith('postgres')) {
    throw new Error(`DATABASE_URL must have the form ${URL_FORMAT}, with special characters percent-encoded.`);
  }

  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect().catch((error: unknown) => {
      throw new Error(describeConnectionError(error, client), { cause: error });
    });
    const { rows } = await client.query<{ server_version: string }>('show server_version');
    const majorVersion = Number.parseInt(rows[0]?.server_version ?? '', 10);
    if (majorVersion < MIN_MAJOR_VERSION) {
      throw new Error(
        `PostgreSQL ${MIN_MAJOR_VERSION} or later is required, but DATABASE_URL points at version ${majorVersion}.`,
      );
    }
  } finally {
    await client.end();
  }
}
