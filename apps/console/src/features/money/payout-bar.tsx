import { getGatewayBalanceEndpoint, type DriverTotals } from '@campus-ride/domain/console/money';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { PayoutMethod } from '@campus-ride/domain/payouts/schemas';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { ActionBar } from '../../components/action-bar';
import { useCampus } from '../../session/session-context';
import { hasUsablePayoutNumber, sumDriverTotals } from './driver-totals';
import { PayoutDialog } from './payout-dialog';
import { useHasMobileMoney } from './use-has-mobile-money';

function GatewayBalance({ transferPesewas }: { transferPesewas: number }): string {
  const { data, isPending } = useApiQuery(getGatewayBalanceEndpoint, { params: { campusId: useCampus().id } });
  const balancePesewas = data?.balancePesewas ?? null;
  if (balancePesewas === null)
    return isPending ? 'Checking your Paystack balance…' : 'We couldn’t read your Paystack balance';
  const balance = formatCedis(balancePesewas);
  return balancePesewas < transferPesewas
    ? `Only ${balance} is available at Paystack, so some payouts would fail`
    : `${balance} is available at Paystack`;
}

/** `drivers` are the selected ones. */
export function PayoutBar({ drivers, onSuccess }: { drivers: DriverTotals[]; onSuccess: () => void }): ReactElement {
  const hasMobileMoney = useHasMobileMoney();
  const [method, setMethod] = useState<PayoutMethod | null>(null);
  const owedDrivers = drivers.filter(({ balancePesewas }) => balancePesewas > 0);
  const driversByMethod = {
    transfer: owedDrivers.filter(hasUsablePayoutNumber),
    manualPayment: owedDrivers,
    manualReceipt: drivers.filter(({ balancePesewas }) => balancePesewas < 0),
  };
  const transferPesewas = sumDriverTotals(driversByMethod.transfer, 'balancePesewas');

  return (
    <ActionBar
      title={drivers.length === 0 ? 'Select drivers to pay' : `${formatCount(drivers.length, 'driver')} selected`}
      caption={hasMobileMoney && <GatewayBalance transferPesewas={transferPesewas} />}
    >
      {driversByMethod.manualReceipt.length > 0 && (
        <Button variant="default" onClick={() => setMethod('manualReceipt')}>
          Record money received
        </Button>
      )}
      {owedDrivers.length > 0 && (
        <Button variant="default" onClick={() => setMethod('manualPayment')}>
          Record as paid by hand
        </Button>
      )}
      {hasMobileMoney && transferPesewas > 0 && (
        <Button onClick={() => setMethod('transfer')}>Pay {formatCedis(transferPesewas)}</Button>
      )}
      {method && (
        <PayoutDialog
          method={method}
          drivers={driversByMethod[method]}
          onSuccess={onSuccess}
          onClose={() => setMethod(null)}
        />
      )}
    </ActionBar>
  );
}
