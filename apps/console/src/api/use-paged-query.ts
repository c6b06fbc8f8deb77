import type { Page } from '@campus-ride/domain/api/pagination';
import { useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';

/** `data` holds the items of all loaded pages. `LoadMoreButton` loads the next one. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  refetchInterval: number | false = false,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    queryKey,
    refetchInterval,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
