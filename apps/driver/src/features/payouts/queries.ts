import { requestCode } from '@campus-ride/client/forms/request-code';
import { useIdempotentMutation } from '@campus-ride/client/idempotency/use-idempotent-mutation';
import { usePagedQuery } from '@campus-ride/client/query/use-paged-query';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useApi } from '@campus-ride/client/runtime/use-api';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import {
  getDriverBalanceEndpoint,
  listPayoutsEndpoint,
  sendPayoutNumberCodeEndpoint,
  setPayoutNumberEndpoint,
} from '@campus-ride/domain/payouts/endpoints';
import type { DriverBalance, Payout } from '@campus-ride/domain/payouts/schemas';
import { phoneSchema } from '@campus-ride/domain/phone/phone-number';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import {
  type UseQueryResult,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { PENDING_PAYOUT_NUMBER, type PendingPayoutNumber } from './pending-payout-number';

const BALANCE_QUERY_KEY = ['earnings', 'balance'];

export function useBalanceQuery(): UseQueryResult<DriverBalance> {
  const api = useApi();
  return useQuery({ queryKey: BALANCE_QUERY_KEY, queryFn: () => api.request(getDriverBalanceEndpoint, {}) });
}

export function usePayoutsQuery(): UseInfiniteQueryResult<Payout[]> {
  const api = useApi();
  return usePagedQuery(['earnings', 'payouts'], (cursor) =>
    api.request(listPayoutsEndpoint, { querystring: { cursor } }),
  );
}

/** Its variable is the number that the code goes to. */
export function useSendPayoutCodeMutation(network: MobileMoneyNetwork): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { serverClock } = useAppRuntime();
  const [, setPendingNumber] = useStoredValue(PENDING_PAYOUT_NUMBER);
  return useMutation({
    mutationFn: async (phone) => {
      const resendAt = await requestCode(serverClock, () =>
        api.request(sendPayoutNumberCodeEndpoint, { body: { phone } }),
      );
      setPendingNumber({ recipient: phoneSchema.parse(phone), network, resendAt });
    },
  });
}

/** Its variable is the code. */
export function useSetPayoutNumberMutation({
  recipient,
  network,
}: PendingPayoutNumber): UseMutationResult<DriverBalance, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    operation: `setPayoutNumber:${recipient}:${network}`,
    subject: 'Your change of payout number',
    sendRequest: (code, requestId) =>
      api.request(setPayoutNumberEndpoint, { body: { phone: recipient, network, code, requestId } }),
    onSuccess: (balance) => queryClient.setQueryData(BALANCE_QUERY_KEY, balance),
  });
}
