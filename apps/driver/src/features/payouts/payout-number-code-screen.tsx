import { VerifyNumberScreen } from '@campus-ride/client/forms/verify-number-screen';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PENDING_PAYOUT_NUMBER, type PendingPayoutNumber } from './pending-payout-number';
import { useSendPayoutCodeMutation, useSetPayoutNumberMutation } from './queries';

const NUMBER_PATH = '/payout-number';

export function PayoutNumberCodeScreen(): ReactElement {
  const [pendingNumber] = useStoredValue(PENDING_PAYOUT_NUMBER);
  return pendingNumber ? <PayoutNumberCodeForm pendingNumber={pendingNumber} /> : <Redirect href={NUMBER_PATH} />;
}

function PayoutNumberCodeForm({ pendingNumber }: { pendingNumber: PendingPayoutNumber }): ReactElement {
  const resendMutation = useSendPayoutCodeMutation(pendingNumber.network);
  const setNumberMutation = useSetPayoutNumberMutation(pendingNumber);

  return (
    <VerifyNumberScreen
      sentCode={pendingNumber}
      resendMutation={resendMutation}
      verifyMutation={setNumberMutation}
      numberPath={NUMBER_PATH}
      successPath="/balance"
      successMessage="Payout number saved"
    />
  );
}
