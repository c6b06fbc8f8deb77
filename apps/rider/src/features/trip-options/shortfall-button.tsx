import { useFeatures } from '@campus-ride/client/deployment/use-features';
import type { PaymentChoice } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { TripPrice } from '../payments/price-trip';

interface ShortfallButtonProps {
  price: TripPrice;
  isDisabled: boolean;
  onChangePayment: (choice: PaymentChoice) => void;
  onPress: () => void;
}

/** Replaces Book while the wallet is below the wallet price. Without mobile money, it switches the trip to cash. */
export function ShortfallButton({ price, isDisabled, onChangePayment, onPress }: ShortfallButtonProps): ReactElement {
  const { hasMobileMoney } = useFeatures();

  function handlePress(): void {
    onPress();
    if (hasMobileMoney) router.navigate({ pathname: '/top-up', params: { shortfallPesewas: price.shortfallPesewas } });
    else onChangePayment({ paymentMethod: 'cash', remainderMethod: 'cash' });
  }

  return (
    <Button
      label={hasMobileMoney ? `Top up to book · ${formatCedis(price.amountDuePesewas)}` : 'Pay in cash instead'}
      isDisabled={isDisabled}
      onPress={handlePress}
    />
  );
}
