import { usePagedQuery } from '@campus-ride/client/query/use-paged-query';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { getWalletEndpoint, listWalletTransactionsEndpoint } from '@campus-ride/domain/wallet/endpoints';
import type { Wallet, WalletTransaction } from '@campus-ride/domain/wallet/schemas';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

export function useWalletQuery(): UseQueryResult<Wallet> {
  const api = useApi();
  return useQuery({ queryKey: ['wallet', 'balance'], queryFn: () => api.request(getWalletEndpoint, {}) });
}

export function useWalletTransactionsQuery(): UseInfiniteQueryResult<WalletTransaction[]> {
  const api = useApi();
  return usePagedQuery(['wallet', 'transactions'], (cursor) =>
    api.request(listWalletTransactionsEndpoint, { querystring: { cursor } }),
  );
}
