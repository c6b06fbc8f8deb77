import type { Page } from '@campus-ride/domain/api/pagination';
import { useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { LIVE_POLL_INTERVAL_MS } from './use-api-query';

function listItems<Item>(pages: Page<Item>[] = []): Item[] {
  return pages.flatMap((page) => page.items);
}

/** `data` holds the items of all loaded pages. `LoadMoreButton` loads the next one. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  shouldPoll?: (items: Item[]) => boolean,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    queryKey,
    refetchInterval: ({ state }) => (shouldPoll?.(listItems(state.data?.pages)) ? LIVE_POLL_INTERVAL_MS : false),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => listItems(pages),
  });
}
