import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { listDebtsEndpoint, settleDebtEndpoint, disputeDebtEndpoint } from '@campus-ride/domain/debts/endpoints';
import type { DebtList } from '@campus-ride/domain/debts/schemas';
import {
  type UseQueryResult,
  useQuery,
  type UseMutationResult,
  useQueryClient,
  useMutation,
} from '@tanstack/react-query';

export function useDebtsQuery(): UseQueryResult<DebtList> {
  const api = useApi();
  return useQuery({ queryKey: ['wallet', 'debts'], queryFn: () => api.request(listDebtsEndpoint, {}) });
}

export function useSettleDebtMutation(debtId: string): UseMutationResult<DebtList, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request(settleDebtEndpoint, { params: { id: debtId } }),
    onSuccess: () => refreshQueries(queryClient, ['wallet']),
  });
}

/** Its variable is the rider's reason. */
export function useDisputeDebtMutation(debtId: string): UseMutationResult<DebtList, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason) => api.request(disputeDebtEndpoint, { params: { id: debtId }, body: { reason } }),
    onSuccess: () => refreshQueries(queryClient, ['wallet']),
  });
}
