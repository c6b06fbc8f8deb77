import { MutationDialog } from '@campus-ride/client/forms/mutation-dialog';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { Payment } from '@campus-ride/domain/payments/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { useState, type ReactElement } from 'react';
import { useCancelPaymentMutation, useOpenPaymentPageMutation } from './queries';

export function CheckoutActions({ payment }: { payment: Payment }): ReactElement {
  const openPageMutation = useOpenPaymentPageMutation();
  const openPage = (): void => openPageMutation.mutate(payment);
  const { status, canStartAttempt, isAwaitingCode } = payment;

  if (status !== 'pending' && !canStartAttempt) return <Button label="Done" onPress={navigateBack} />;

  return (
    <TapGuard resetKey={`${status}:${openPageMutation.submittedAt}`}>
      {openPageMutation.isError && (
        <Banner
          tone="danger"
          title="We couldn’t open the payment page"
          message="Check that a browser is installed, then try again."
        />
      )}
      {status === 'pending' ? (
        <>
          {isAwaitingCode ? (
            <Button label="Enter code" onPress={openPage} />
          ) : (
            <Button label="Done" onPress={navigateBack} />
          )}
          <ButtonRow>
            <Button variant="text" label="Wrong number?" onPress={openPage} />
            <CancelPaymentButton paymentId={payment.id} />
          </ButtonRow>
        </>
      ) : (
        <>
          <Button
            label={status === 'declined' ? 'Try again' : `Pay ${formatCedis(payment.amountPesewas)}`}
            onPress={openPage}
          />
          <Button variant="text" label="Not now" onPress={navigateBack} />
        </>
      )}
    </TapGuard>
  );
}

function CancelPaymentButton({ paymentId }: { paymentId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelMutation = useCancelPaymentMutation(paymentId);

  return (
    <>
      <Button variant="text" label="Cancel payment" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <MutationDialog
          title="Cancel this payment?"
          message="Ignore any prompt for it. If it does get approved, it will still count."
          confirmLabel="Yes, cancel"
          cancelLabel="Keep waiting"
          mutation={cancelMutation}
          onConfirm={() => cancelMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
