import type { PaymentMethod } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type { PaymentSources } from './price-trip';

export const METHOD_DESCRIPTIONS: Record<PaymentMethod, string> = {
  wallet: 'Charged at drop-off',
  cash: 'Pay the driver at drop-off',
  pass: 'Covers your own seat',
};

export function describePaymentMethod(
  method: PaymentMethod,
  { wallet, pass }: PaymentSources,
): { icon: LucideIcon; title: string } {
  switch (method) {
    case 'wallet':
      return { icon: Wallet, title: wallet ? `Wallet · ${formatCedis(wallet.balancePesewas)}` : 'Wallet' };
    case 'cash':
      return { icon: Banknote, title: 'Cash' };
    case 'pass':
      return { icon: Ticket, title: pass ? `Pass · ${formatPassName(pass)}` : 'Pass' };
  }
}

export function formatLowWalletWarning(cashInstruction: string, canTopUp: boolean): string {
  return canTopUp
    ? `Wallet too low. Top up before drop-off, or ${cashInstruction}.`
    : `Wallet too low, so ${cashInstruction}.`;
}
