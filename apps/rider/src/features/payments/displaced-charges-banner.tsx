import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatChargeSubject } from '@campus-ride/domain/wallet/format-charge-subject';
import type { OpenWalletCharge } from '@campus-ride/domain/wallet/schemas';
import { Banner } from '@campus-ride/ui/components/states/banner';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';

/** Warns that the rider is about to spend what `charges` count on. Renders nothing if there are none. */
export function DisplacedChargesBanner({ charges }: { charges: OpenWalletCharge[] }): ReactElement | null {
  const { hasMobileMoney } = useFeatures();
  const [firstCharge] = charges;
  if (!firstCharge) return null;

  const subject = charges.length === 1 ? formatChargeSubject(firstCharge) : `${charges.length} booked rides`;
  const total = formatCedis(charges.reduce((sum, charge) => sum + charge.amountDuePesewas, 0));
  return (
    <Banner
      tone="warning"
      icon={Banknote}
      title="Another ride needs this money"
      message={`${subject} will then be ${total} in cash${hasMobileMoney ? ', unless you top up' : ''}.`}
    />
  );
}
