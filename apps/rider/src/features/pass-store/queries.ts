import { useApi } from '@campus-ride/client/api/use-api';
import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { listPassProductsEndpoint, purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import type { PassProduct, PassPurchase } from '@campus-ride/domain/passes/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshMoneyQueries } from '../payments/queries';

export function usePassProductsQuery(): UseQueryResult<PassProduct[]> {
  const api = useApi();
  const campus = useCampus();
  return useQuery({
    queryKey: ['passProducts', campus.id],
    queryFn: async () => (await api.request(listPassProductsEndpoint, {})).products,
  });
}

export function usePurchasePassMutation(): UseMutationResult<unknown, Error, PassPurchase> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request(purchasePassEndpoint, { body }),
    onSettled: () => void refreshMoneyQueries(queryClient),
  });
}
