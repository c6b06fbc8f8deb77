import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { PassProduct } from '@campus-ride/domain/passes/schemas';
import type { Wallet } from '@campus-ride/domain/wallet/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DisplacedChargesBanner } from '../payments/displaced-charges-banner';
import { MOBILE_MONEY_OPTION } from '../payments/mobile-money-option';
import { previewWalletPurchase } from '../payments/preview-spending';
import { usePassPurchase } from './use-pass-purchase';

const PASS_DESCRIPTIONS = {
  bundle: 'A ride comes off the bundle only when you’re dropped off.',
  pass: 'The days start when you pay, or are added to the pass you already have.',
};

interface PurchaseSheetProps {
  product: PassProduct;
  /** A refusal can mean that `product` is stale. */
  onError: () => void;
  onClose: () => void;
}

export function PurchaseSheet({ product, onError, onClose }: PurchaseSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { hasMobileMoney } = useFeatures();
  const purchase = usePassPurchase(product, onError);

  const footer = (
    <TapGuard>
      <Button
        label={`Pay ${formatCedis(product.pricePesewas)}`}
        isLoading={purchase.isPending}
        disabledReason={findDisabledReason(isOnline, hasMobileMoney || purchase.canUseWallet)}
        onPress={purchase.submitPurchase}
      />
    </TapGuard>
  );

  return (
    <ModalSheet
      title={formatPassName(product)}
      message={PASS_DESCRIPTIONS[product.kind]}
      footer={footer}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Payment method">
        <ListRow
          hasDivider={hasMobileMoney}
          icon={WalletIcon}
          title="Wallet"
          subtitle={formatBalance(purchase.wallet, purchase.canUseWallet)}
          isSelected={purchase.method === 'wallet'}
          isDisabled={!purchase.canUseWallet}
          onPress={() => purchase.selectMethod('wallet')}
        />
        {hasMobileMoney && (
          <ListRow
            {...MOBILE_MONEY_OPTION}
            isSelected={purchase.method === 'mobileMoney'}
            isDisabled={!purchase.canUseMobileMoney}
            onPress={() => purchase.selectMethod('mobileMoney')}
          />
        )}
      </View>
      {purchase.wallet && purchase.method === 'wallet' && !purchase.isPending && (
        <DisplacedChargesBanner charges={previewWalletPurchase(purchase.wallet, product.pricePesewas)} />
      )}
      {purchase.error && <Banner tone="danger" title={getErrorMessage(purchase.error)} />}
    </ModalSheet>
  );
}

function findDisabledReason(isOnline: boolean, hasUsableMethod: boolean): string | null {
  if (!isOnline) return 'You’re offline. Connect to buy a pass.';
  return hasUsableMethod ? null : 'Passes are paid from your wallet, and there isn’t enough in it.';
}

function formatBalance(wallet: Wallet | undefined, canUseWallet: boolean): string {
  if (!wallet) return 'Balance unavailable';
  const heldPesewas = wallet.balancePesewas - wallet.availablePesewas;
  if (heldPesewas > 0) {
    return `${formatCedis(wallet.availablePesewas)} available · ${formatCedis(heldPesewas)} is kept for a booked ride`;
  }
  return `Balance ${formatCedis(wallet.balancePesewas)}${canUseWallet ? '' : ' · Not enough'}`;
}
