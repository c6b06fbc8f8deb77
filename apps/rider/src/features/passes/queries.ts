import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useApi } from '@campus-ride/client/runtime/use-api';
import {
  listPassesEndpoint,
  listPassProductsEndpoint,
  purchasePassEndpoint,
} from '@campus-ride/domain/passes/endpoints';
import type { Pass, PassProduct, PassPurchase } from '@campus-ride/domain/passes/schemas';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { sendIdempotentRequest } from '../idempotency/send-idempotent-request';
import { refreshMoneyQueries } from '../payments/queries';

export function usePassesQuery(): UseQueryResult<Pass[]> {
  const api = useApi();
  return useQuery({ queryKey: ['passes'], queryFn: async () => (await api.request(listPassesEndpoint, {})).passes });
}

export function usePassProductsQuery(): UseQueryResult<PassProduct[]> {
  const api = useApi();
  const campus = useCampus();
  return useQuery({
    queryKey: ['passProducts', campus.id],
    queryFn: async () => (await api.request(listPassProductsEndpoint, {})).products,
  });
}

export function usePurchasePassMutation(): UseMutationResult<unknown, Error, Omit<PassPurchase, 'id'>> {
  const { api, localStore, queryClient } = useAppRuntime();
  return useMutation({
    mutationFn: (purchase) =>
      sendIdempotentRequest(localStore, ['purchasePass', purchase.productId], (id) =>
        api.request(purchasePassEndpoint, { body: { ...purchase, id } }),
      ),
    onSettled: () => void refreshMoneyQueries(queryClient),
  });
}
