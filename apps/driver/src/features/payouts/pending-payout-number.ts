import { sentCodeSchema } from '@campus-ride/client/forms/request-code';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { mobileMoneyNetworkSchema } from '@campus-ride/domain/wallet/mobile-money-network';
import { z } from 'zod';

const pendingPayoutNumberSchema = sentCodeSchema.extend({ network: mobileMoneyNetworkSchema });
export type PendingPayoutNumber = z.infer<typeof pendingPayoutNumberSchema>;

/** Passed between the two screens in storage, since a route parameter would put the number in the URL. */
export const PENDING_PAYOUT_NUMBER: StoredValue<PendingPayoutNumber | null> = {
  key: 'pendingPayoutNumber',
  schema: pendingPayoutNumberSchema,
  defaultValue: null,
};
