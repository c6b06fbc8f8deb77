import type { Database } from '../../database/schema.ts';
import { getCampusRoads } from './campus-roads.ts';
import { createRouterSelector, type RouterSelector } from './router-selector.ts';
import type { CampusVersion, RouterProvider } from './router.ts';

interface CacheEntry {
  version: number;
  selectRouter: RouterSelector;
}

/**
 * Holds each campus's roads, and loads them again when its version rises. Concurrent callers share one load, and many
 * wait for it inside transactions, so `routingDatabase` must be a pool that those transactions cannot exhaust.
 */
export function createRouterProvider(routingDatabase: Database): RouterProvider {
  const entryByCampusId = new Map<string, CacheEntry>();
  const pendingLoadByKey = new Map<string, Promise<CacheEntry>>();

  function findEntry({ id, version }: CampusVersion): CacheEntry | undefined {
    const entry = entryByCampusId.get(id);
    return entry && entry.version >= version ? entry : undefined;
  }

  async function loadEntry(campusId: string): Promise<CacheEntry> {
    // The version is read first, so the roads are never older than it.
    const committedCampus = await routingDatabase
      .selectFrom('campuses')
      .select(['id', 'version'])
      .where('id', '=', campusId)
      .executeTakeFirstOrThrow();
    // A transaction that has raised the version asks for one that is not committed yet.
    const cachedEntry = findEntry(committedCampus);
    if (cachedEntry) return cachedEntry;

    const roads = await getCampusRoads(routingDatabase, campusId);
    const entry = { version: committedCampus.version, selectRouter: createRouterSelector(roads) };
    entryByCampusId.set(campusId, entry);
    return entry;
  }

  function loadEntryOnce({ id, version }: CampusVersion): Promise<CacheEntry> {
    const key = `${id}:${version}`;
    const pendingLoad = pendingLoadByKey.get(key) ?? loadEntry(id).finally(() => pendingLoadByKey.delete(key));
    pendingLoadByKey.set(key, pendingLoad);
    return pendingLoad;
  }

  return { getRouter: async (campus, time) => (findEntry(campus) ?? (await loadEntryOnce(campus))).selectRouter(time) };
}
