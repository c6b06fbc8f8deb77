import type { Page } from '@campus-ride/domain/api/pagination';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { updateQueries } from './refresh-queries';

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

/** `updateQueries` for the items of each cached page. */
export function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  updateQueries<InfiniteData<Page<Item>>>(
    queryClient,
    queryKey,
    (data) =>
      data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })) },
  );
}
