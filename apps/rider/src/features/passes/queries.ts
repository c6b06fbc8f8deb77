import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { useHasUnresolvedRequest } from '@campus-ride/client/idempotency/use-has-unresolved-request';
import { useIdempotentMutation } from '@campus-ride/client/idempotency/use-idempotent-mutation';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useApi } from '@campus-ride/client/runtime/use-api';
import {
  listPassesEndpoint,
  listPassProductsEndpoint,
  purchasePassEndpoint,
} from '@campus-ride/domain/passes/endpoints';
import type { Pass, PassProduct, PassPurchase } from '@campus-ride/domain/passes/schemas';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { refreshMoneyQueries } from '../payments/queries';

const PURCHASE_OPERATION = 'purchasePass';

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
  const { api, queryClient } = useAppRuntime();
  return useIdempotentMutation({
    operation: PURCHASE_OPERATION,
    subject: 'Your pass purchase',
    sendRequest: (purchase, id) => api.request(purchasePassEndpoint, { body: { ...purchase, id } }),
    onSettled: () => void refreshMoneyQueries(queryClient),
  });
}

/** True while the wallet may have paid for a pass that the rider has not been told about. */
export function useHasUnresolvedPurchase(): boolean {
  return useHasUnresolvedRequest(PURCHASE_OPERATION);
}
