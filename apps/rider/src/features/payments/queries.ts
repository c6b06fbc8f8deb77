import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { useApi } from '@campus-ride/client/runtime/use-api';
import {
  cancelPaymentEndpoint,
  createPaymentEndpoint,
  getPaymentEndpoint,
  listUnfinishedPaymentsEndpoint,
} from '@campus-ride/domain/payments/endpoints';
import type { Payment } from '@campus-ride/domain/payments/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { openPaymentPage } from './open-payment-page';

export type CheckoutItem =
  | { purpose: 'topUp'; amountPesewas: number }
  | { purpose: 'pass'; productId: string; expectedPricePesewas: number };

const POLLING_INTERVAL_MS = 3 * SECOND_MS;

export async function refreshMoneyQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all(['wallet', 'passes', 'payments'].map((resource) => refreshQueries(queryClient, [resource])));
}

export function usePaymentQuery(id: string): UseQueryResult<Payment> {
  const api = useApi();
  return useQuery({
    queryKey: ['payments', 'detail', id],
    queryFn: () => api.request(getPaymentEndpoint, { params: { id } }),
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'created' || data?.status === 'pending' ? POLLING_INTERVAL_MS : false,
    meta: { isPersisted: false },
  });
}

export function useUnfinishedPaymentsQuery(): UseQueryResult<Payment[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['payments', 'unfinished'],
    queryFn: async () => (await api.request(listUnfinishedPaymentsEndpoint, {})).payments,
  });
}

export function useOpenPaymentPageMutation(): UseMutationResult<void, Error, Payment> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: openPaymentPage, onSuccess: () => refreshMoneyQueries(queryClient) });
}

export function useCreatePaymentMutation(): UseMutationResult<Payment, Error, CheckoutItem> {
  const api = useApi();
  const returnTarget = Platform.OS === 'web' ? 'web' : 'native';

  return useMutation({
    // A payment charges nothing until its page is submitted, so a retry can use a new id.
    mutationFn: (item) => api.request(createPaymentEndpoint, { body: { ...item, id: randomUUID(), returnTarget } }),
  });
}

export function useCancelPaymentMutation(id: string): UseMutationResult<Payment, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request(cancelPaymentEndpoint, { params: { id } }),
    onSuccess: (payment) => queryClient.setQueryData(['payments', 'detail', id], payment),
    onSettled: () => void refreshQueries(queryClient, ['payments']),
  });
}
