import { CodeFormScreen } from '@campus-ride/client/forms/code-form-screen';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { PENDING_PAYOUT_NUMBER, type PendingPayoutNumber } from './pending-payout-number';
import { useSendPayoutCodeMutation, useSetPayoutNumberMutation } from './queries';

export function PayoutNumberCodeScreen(): ReactElement {
  const [pendingNumber] = useStoredValue(PENDING_PAYOUT_NUMBER);
  return pendingNumber ? <PayoutNumberCodeForm pendingNumber={pendingNumber} /> : <Redirect href="/payout-number" />;
}

function PayoutNumberCodeForm({ pendingNumber }: { pendingNumber: PendingPayoutNumber }): ReactElement {
  const resendMutation = useSendPayoutCodeMutation(pendingNumber.network);
  const setNumberMutation = useSetPayoutNumberMutation(pendingNumber);
  const showToast = useToast();

  function handleVerified(): void {
    showToast('Payout number saved');
    router.dismissTo('/balance');
  }

  return (
    <CodeFormScreen
      channel="sms"
      recipient={formatPhoneNumber(pendingNumber.recipient)}
      resendAt={pendingNumber.resendAt}
      resendMutation={resendMutation}
      verifyMutation={setNumberMutation}
      onVerified={handleVerified}
      onBack={() => router.dismissTo('/payout-number')}
    />
  );
}
