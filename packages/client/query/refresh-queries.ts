import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** `invalidateQueries` alone keeps the result of a first fetch in flight, which may predate the change. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
