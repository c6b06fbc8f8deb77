import { getOwnReportEndpoint, listOwnReportsEndpoint } from '@campus-ride/domain/incidents/endpoints';
import type { OwnReport } from '@campus-ride/domain/incidents/schemas';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { usePagedQuery } from '../query/use-paged-query';
import { useApi } from '../runtime/use-api';

const PAGE_SIZE = 3;

export function useOwnReportsQuery(): UseInfiniteQueryResult<OwnReport[]> {
  const api = useApi();
  return usePagedQuery(['reports', 'list'], (cursor) =>
    api.request(listOwnReportsEndpoint, { querystring: { cursor, limit: PAGE_SIZE } }),
  );
}

export function useOwnReportQuery(id: string): UseQueryResult<OwnReport> {
  const api = useApi();
  return useQuery({ queryKey: ['reports', id], queryFn: () => api.request(getOwnReportEndpoint, { params: { id } }) });
}
