import { selectPass } from '@campus-ride/domain/passes/select-pass';
import type { Instant } from '@campus-ride/domain/time/campus-time';
import { usePassesQuery } from '../passes/queries';
import type { PaymentSources } from '../payments/price-trip';
import { useWalletQuery } from '../payments/wallet-queries';

interface PaymentSourceOptions {
  campusId: string;
  pickupAt: Instant;
  /** A pass never covers a guest. */
  isForGuest?: boolean;
}

export function usePaymentSources({ campusId, pickupAt, isForGuest = false }: PaymentSourceOptions): PaymentSources {
  const { data: wallet } = useWalletQuery();
  const { data: passes = [] } = usePassesQuery();

  return {
    wallet: wallet ?? null,
    pickupAt: new Date(pickupAt).toISOString(),
    pass: isForGuest ? null : selectPass(passes, { campusId, pickupAt }),
  };
}
