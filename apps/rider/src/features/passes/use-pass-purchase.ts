import { useFeatures } from '@campus-ride/client/deployment/use-features';
import type { PassProduct } from '@campus-ride/domain/passes/schemas';
import { formatPaymentSuccess } from '@campus-ride/domain/payments/format-payment-success';
import type { Wallet } from '@campus-ride/domain/wallet/schemas';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useState } from 'react';
import { useCheckout } from '../payments/use-checkout';
import { useWalletQuery } from '../payments/wallet-queries';
import { useHasUnresolvedPurchase, usePurchasePassMutation } from './queries';

type PurchaseMethod = 'wallet' | 'mobileMoney';

interface PassPurchaseForm {
  wallet: Wallet | undefined;
  canUseWallet: boolean;
  canUseMobileMoney: boolean;
  method: PurchaseMethod;
  isPending: boolean;
  error: Error | null;
  selectMethod: (method: PurchaseMethod) => void;
  submitPurchase: () => void;
}

export function usePassPurchase(product: PassProduct, onError: () => void): PassPurchaseForm {
  const showToast = useToast();
  const { hasMobileMoney } = useFeatures();
  const checkout = useCheckout();
  const walletMutation = usePurchasePassMutation();
  const hasUnresolvedPurchase = useHasUnresolvedPurchase();
  const { data: wallet } = useWalletQuery();
  const [selectedMethod, selectMethod] = useState<PurchaseMethod>('wallet');

  // After a lost response the wallet may be debited already, so only a wallet retry is safe, whatever the balance.
  const mayBeDebited = walletMutation.isPending || walletMutation.isSuccess || hasUnresolvedPurchase;
  const canUseWallet = mayBeDebited || (wallet?.availablePesewas ?? 0) >= product.pricePesewas;
  const method = canUseWallet || !hasMobileMoney ? selectedMethod : 'mobileMoney';

  function handleWalletSuccess(): void {
    playHaptic('success');
    showToast(formatPaymentSuccess(product.pricePesewas, product));
    navigateBack();
  }

  function submitPurchase(): void {
    const item = { productId: product.id, expectedPricePesewas: product.pricePesewas };
    if (method === 'mobileMoney') checkout.startCheckout({ ...item, purpose: 'pass' }, onError);
    else walletMutation.mutate(item, { onSuccess: handleWalletSuccess, onError });
  }

  const isPending = walletMutation.isPending || checkout.isStarting;
  const error = checkout.error ?? walletMutation.error;
  return {
    wallet,
    canUseWallet,
    canUseMobileMoney: !mayBeDebited,
    method,
    isPending,
    error,
    selectMethod,
    submitPurchase,
  };
}
