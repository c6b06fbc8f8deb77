import {
  userResourceSchema,
  type ChangedRecord,
  type UserResource,
} from '@campus-ride/domain/user-socket/socket-messages';
import type { QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '../device-types/device-services';
import { refreshQueries } from '../query/refresh-queries';

interface RecordStream {
  recordId: string;
  lastChange?: { resource: UserResource; version: number };
}

export interface ResourceRefresher {
  handleChange: (resource: UserResource, record: ChangedRecord | undefined) => void;
  refreshAllResources: () => void;
  /**
   * Skips the refetches for a record whose own socket updates the cache, until the returned function is called. The
   * resource is then refetched if `getCachedVersion` is behind the last change.
   */
  registerStream: (recordId: string, getCachedVersion: () => number) => Unsubscribe;
}

export function createResourceRefresher(queryClient: QueryClient): ResourceRefresher {
  const streams = new Set<RecordStream>();

  return {
    handleChange(resource, record): void {
      const stream = [...streams].find(({ recordId }) => recordId === record?.id);
      if (stream && record) stream.lastChange = { resource, version: record.version };
      else void refreshQueries(queryClient, [resource]);
    },
    refreshAllResources(): void {
      // `refreshQueries` yields between these calls, and a query that mounts there would be requested twice.
      for (const resource of userResourceSchema.options) {
        void queryClient.cancelQueries({ queryKey: [resource] });
        void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
    registerStream(recordId, getCachedVersion): Unsubscribe {
      const stream: RecordStream = { recordId };
      streams.add(stream);
      return () => {
        streams.delete(stream);
        const { lastChange } = stream;
        if (lastChange && lastChange.version > getCachedVersion())
          void refreshQueries(queryClient, [lastChange.resource]);
      };
    },
  };
}
