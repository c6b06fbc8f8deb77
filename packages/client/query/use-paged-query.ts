import type { Page } from '@campus-ride/domain/api/pagination';
import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';

function listItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A query of a paged endpoint. Its `data` is the items of every page fetched so far. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  refetchInterval: number | false = false,
): UseInfiniteQueryResult<Item[]> {
  // The first cursor is null because the stored copy of the query is JSON, which has no undefined.
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
    refetchInterval,
  });
}

/** For a list's `onEndReached`. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
