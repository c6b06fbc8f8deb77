import type { EarningsAmounts } from '@campus-ride/domain/earnings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Banner } from '@campus-ride/ui/components/states/banner';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

/** The cash that does not count as earned. */
export function UncollectedCashBanners({ amounts }: { amounts: EarningsAmounts }): ReactElement {
  const { unconfirmedCashPesewas, unpaidCashPesewas } = amounts;
  return (
    <>
      {unconfirmedCashPesewas > 0 && (
        <Banner
          tone="warning"
          icon={Banknote}
          title={`${formatCedis(unconfirmedCashPesewas)} not paid yet`}
          message="It counts once you confirm it. Commission is due unless you report it as unpaid on the day."
        />
      )}
      {unpaidCashPesewas > 0 && (
        <Banner
          icon={Clock}
          title={`${formatCedis(unpaidCashPesewas)} reported as unpaid`}
          message="You get it when the rider settles. You owe no commission until then."
        />
      )}
    </>
  );
}
