import { formatCedis } from '../money/format-cedis.ts';
import { formatPassName } from '../passes/format-pass-name.ts';
import type { PassTerms } from '../passes/schemas.ts';

export function formatPaymentSuccess(amountPesewas: number, passTerms: PassTerms | null): string {
  return passTerms
    ? `Your ${formatPassName(passTerms)} is ready to use.`
    : `${formatCedis(amountPesewas)} was added to your wallet.`;
}
