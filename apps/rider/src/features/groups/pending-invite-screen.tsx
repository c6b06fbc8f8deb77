import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { getRemainderMethod } from '@campus-ride/domain/fares/get-remainder-method';
import type { PaymentChoice } from '@campus-ride/domain/fares/schemas';
import type { GroupInvite } from '@campus-ride/domain/groups/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Screen } from '@campus-ride/ui/layout/screen';
import { useState, type ReactElement } from 'react';
import { formatLowWalletWarning, METHOD_DESCRIPTIONS } from '../payments/describe-payment-method';
import { DisplacedChargesBanner } from '../payments/displaced-charges-banner';
import { PaymentRow } from '../payments/payment-row';
import { previewWalletCharge } from '../payments/preview-spending';
import { calculateAmountDue, preferPass, resolvePaymentChoice } from '../payments/price-trip';
import { STORED_PAYMENT_CHOICE } from '../payments/stored-payment-choice';
import { usePaymentSources } from '../wallet/use-payment-sources';
import { DeadlineNote } from './deadline-note';
import { DeclineInviteButton } from './decline-invite-button';
import { GroupMembers } from './group-members';
import { GroupTrip } from './group-trip';
import { useAcceptInviteMutation } from './queries';

function describeMaxShare({ sharePesewas, maxSharePesewas }: GroupInvite): string {
  if (maxSharePesewas === sharePesewas) return 'It’s fixed, and nothing is charged before drop-off.';
  return `If others drop out, it can rise to ${formatCedis(maxSharePesewas)} at most.`;
}

export function PendingInviteScreen({ invite }: { invite: GroupInvite }): ReactElement {
  const now = useServerTime(MINUTE_MS);
  const { hasMobileMoney } = useFeatures();
  const acceptMutation = useAcceptInviteMutation(invite.id);
  const [storedChoice, setStoredChoice] = useStoredValue(STORED_PAYMENT_CHOICE);
  const sources = usePaymentSources({ campusId: invite.campusId, pickupAt: invite.scheduledFor ?? now });
  const [hasChosenPayment, setHasChosenPayment] = useState(false);
  const choice = resolvePaymentChoice(hasChosenPayment ? storedChoice : preferPass(storedChoice), sources);
  const amountDuePesewas = calculateAmountDue(invite, choice);
  const walletDuePesewas = getRemainderMethod(choice) === 'wallet' ? amountDuePesewas : 0;
  const { shortfallPesewas, displacedCharges } = previewWalletCharge(sources, {
    amountDuePesewas: walletDuePesewas,
    isReserved: false,
  });
  const isWalletLow = shortfallPesewas > 0;

  function choosePayment(paymentChoice: PaymentChoice): void {
    setStoredChoice(paymentChoice);
    setHasChosenPayment(true);
  }

  return (
    <Screen
      title="Group invite"
      navigation="back"
      footer={
        <>
          {acceptMutation.error && <Banner tone="danger" title={getErrorMessage(acceptMutation.error)} />}
          <DisplacedChargesBanner charges={acceptMutation.isIdle ? displacedCharges : []} />
          <DeadlineNote action="Answer" deadlineAt={invite.group.inviteDeadlineAt} />
          <TapGuard resetKey={String(invite.sharePesewas)}>
            <Button
              label={`Accept · ${formatCedis(amountDuePesewas)}`}
              isLoading={acceptMutation.isPending}
              onPress={() => acceptMutation.mutate(choice)}
            />
          </TapGuard>
          <DeclineInviteButton inviteId={invite.id} action="decline" />
        </>
      }
    >
      <GroupTrip
        trip={invite}
        subtitle={`${getFirstName(invite.group.organiser.name)} invited you to ride together.`}
        banner={
          <Banner
            tone="primary"
            title={`Your share is ${formatCedis(invite.sharePesewas)}`}
            message={describeMaxShare(invite)}
          />
        }
      />
      <PaymentRow
        choice={choice}
        sources={sources}
        subtitle={
          isWalletLow
            ? formatLowWalletWarning('pay in cash', hasMobileMoney)
            : METHOD_DESCRIPTIONS[choice.paymentMethod]
        }
        subtitleColor={isWalletLow ? 'warning' : undefined}
        calculateAmountDue={(paymentChoice) => calculateAmountDue(invite, paymentChoice)}
        onChange={choosePayment}
      />
      <GroupMembers group={invite.group} />
    </Screen>
  );
}
