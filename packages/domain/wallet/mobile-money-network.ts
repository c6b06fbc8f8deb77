import { z } from 'zod';

export const mobileMoneyNetworkSchema = z.enum(['mtn', 'telecel', 'at']);
export type MobileMoneyNetwork = z.infer<typeof mobileMoneyNetworkSchema>;

export const MOBILE_MONEY_NAMES: Record<MobileMoneyNetwork, string> = {
  mtn: 'MTN MoMo',
  telecel: 'Telecel Cash',
  at: 'AT Money',
};
