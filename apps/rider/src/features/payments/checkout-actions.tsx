import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { Payment } from '@campus-ride/domain/payments/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import type { ReactElement } from 'react';
import { useOpenPaymentPageMutation } from './queries';

export function CheckoutActions({ payment }: { payment: Payment }): ReactElement {
  const openPageMutation = useOpenPaymentPageMutation();
  const openPage = (): void => openPageMutation.mutate(payment);
  const { status, canStartAttempt } = payment;

  if (status !== 'pending' && !canStartAttempt) return <Button label="Done" onPress={navigateBack} />;

  return (
    <>
      {openPageMutation.isError && (
        <Banner
          tone="danger"
          title="We couldn’t open the payment page"
          message="Check that a browser is installed, then try again."
        />
      )}
      {status === 'pending' ? (
        <>
          <Button label="Done" onPress={navigateBack} />
          <Button variant="text" label="Open payment page" onPress={openPage} />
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
    </>
  );
}
