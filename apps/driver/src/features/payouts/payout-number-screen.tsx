import { FormHeading } from '@campus-ride/client/forms/form-heading';
import { PHONE_FIELD } from '@campus-ride/client/forms/text-fields';
import { TextFormScreen } from '@campus-ride/client/forms/text-form-screen';
import { PAYOUT_NUMBER_DELAY_HOURS } from '@campus-ride/domain/payouts/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { type MobileMoneyNetwork, mobileMoneyNetworkSchema } from '@campus-ride/domain/wallet/mobile-money-network';
import { SegmentedControl } from '@campus-ride/ui/components/inputs/segmented-control';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useBalanceQuery, useSendPayoutCodeMutation } from './queries';

const NETWORK_OPTIONS: { value: MobileMoneyNetwork; label: string }[] = [
  { value: 'mtn', label: 'MTN' },
  { value: 'telecel', label: 'Telecel' },
  { value: 'at', label: 'AT' },
];

export function PayoutNumberScreen(): ReactElement {
  const storedNumber = useBalanceQuery().data?.payoutNumber;
  const [network, setNetwork] = useState(mobileMoneyNetworkSchema.catch('mtn').parse(storedNumber?.network));
  const sendCodeMutation = useSendPayoutCodeMutation(network);
  const explanation = storedNumber
    ? `You’re paid on ${formatPhoneNumber(storedNumber.phone)} now. For your safety, a new number waits ${PAYOUT_NUMBER_DELAY_HOURS} hours for its first payout.`
    : 'Choose your mobile money network and enter the number. We’ll text it a code.';

  return (
    <TextFormScreen
      heading={
        <>
          <FormHeading title="Where should we pay you?">{explanation}</FormHeading>
          <SegmentedControl options={NETWORK_OPTIONS} value={network} onChange={setNetwork} />
        </>
      }
      field={PHONE_FIELD}
      submitLabel="Text me a code"
      mutation={sendCodeMutation}
      onSubmit={(phone) => sendCodeMutation.mutate(phone, { onSuccess: () => router.navigate('/payout-number-code') })}
      onBack={navigateBack}
      confirmsDiscard
    />
  );
}
