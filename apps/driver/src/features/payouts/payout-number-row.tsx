import { useSecondsUntil } from '@campus-ride/client/time/use-seconds-until';
import { type DriverBalance, PAYOUT_NUMBER_DELAY_HOURS } from '@campus-ride/domain/payouts/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { getMobileMoneyName } from '@campus-ride/domain/wallet/mobile-money-network';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

// A first number is usable from the moment that it is saved, which the app's clock may not have reached.
const CLOCK_TOLERANCE_SECONDS = 5;

interface PayoutNumberRowProps {
  payoutNumber: DriverBalance['payoutNumber'];
  now: Date;
}

function openPayoutNumberForm(): void {
  router.navigate('/payout-number');
}

export function PayoutNumberRow({ payoutNumber, now }: PayoutNumberRowProps): ReactElement {
  const isWaiting = useSecondsUntil(payoutNumber?.usableAt ?? null) > CLOCK_TOLERANCE_SECONDS;

  if (!payoutNumber) return <Button icon={Plus} label="Add your payout number" onPress={openPayoutNumberForm} />;

  const { network, phone, usableAt } = payoutNumber;
  return (
    <>
      <ListRow
        hasChevron
        icon={Smartphone}
        title="Payout number"
        subtitle={`${getMobileMoneyName(network)} · ${formatPhoneNumber(phone)}`}
        onPress={openPayoutNumberForm}
      />
      {isWaiting && (
        <Banner
          tone="warning"
          icon={Clock}
          title={`A new number waits ${PAYOUT_NUMBER_DELAY_HOURS} hours`}
          message={`First possible payout: ${formatDayAndTime(usableAt, now)}`}
        />
      )}
    </>
  );
}
