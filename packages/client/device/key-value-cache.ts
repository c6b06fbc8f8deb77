import { open, type DB } from '@op-engineering/op-sqlite';
import { z } from 'zod';
import type { KeyValueCache } from '../device-types/device-services';

const rowsSchema = z.array(z.object({ key: z.string(), value: z.string() }));

export function createKeyValueCache(namespace: string): KeyValueCache {
  const name = `${namespace}-cache.sqlite`;
  let database: DB | undefined;

  // Opened on first use, so that a failure reaches the caller's error handling instead of the entry point.
  function getDatabase(): DB {
    if (!database) {
      database = open({ name });
      // Writes block the JavaScript thread, and by default each one would wait for the disk.
      database.executeSync('PRAGMA journal_mode = WAL');
      database.executeSync('PRAGMA synchronous = NORMAL');
      database.executeSync('CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL)');
    }
    return database;
  }

  return {
    readAll(): Record<string, string> {
      const { rows } = getDatabase().executeSync('SELECT key, value FROM entries');
      return Object.fromEntries(rowsSchema.parse(rows).map(({ key, value }) => [key, value]));
    },
    write(key, value): void {
      getDatabase().executeSync('INSERT OR REPLACE INTO entries (key, value) VALUES (?, ?)', [key, value]);
    },
    delete(key): void {
      getDatabase().executeSync('DELETE FROM entries WHERE key = ?', [key]);
    },
    // Unlike a DELETE statement, deleting the files also works on a full disk and on a corrupt database.
    clear(): void {
      const discardedDatabase = database ?? open({ name });
      database = undefined;
      discardedDatabase.delete();
    },
  };
}
