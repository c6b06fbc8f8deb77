import { z } from 'zod';
import type { OpenEnum } from '../api/open-enum.ts';

export const mobileMoneyNetworkSchema = z.enum(['mtn', 'telecel', 'at']);
export type MobileMoneyNetwork = z.infer<typeof mobileMoneyNetworkSchema>;

export const MOBILE_MONEY_NAMES: Record<MobileMoneyNetwork, string> = {
  mtn: 'MTN MoMo',
  telecel: 'Telecel Cash',
  at: 'AT Money',
};

export function getMobileMoneyName(network: OpenEnum<MobileMoneyNetwork>): string {
  return network === 'unknown' ? 'Mobile money' : MOBILE_MONEY_NAMES[network];
}
