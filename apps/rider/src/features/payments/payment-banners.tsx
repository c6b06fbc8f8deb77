import type { Payment } from '@campus-ride/domain/payments/schemas';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useDismissals } from '../dismissals/use-dismissals';
import { useUnfinishedPaymentsQuery } from './queries';
import { summarizePayment } from './summarize-payment';
import { useWalletQuery } from './wallet-queries';

/** Null unless the payment is declined. A retry that also fails is a new item. */
export function getDeclineKey({ id, status, attemptCount }: Payment): string | null {
  return status === 'declined' ? `decline:${id}:${attemptCount}` : null;
}

/** The list is requested only when the wallet reports an unfinished payment. */
export function PaymentBanners(): ReactElement | null {
  return useWalletQuery().data?.hasUnfinishedPayments ? <UnfinishedPaymentBanners /> : null;
}

/** Renders one banner for each payment that awaits a code, or failed while the rider was not looking at it. */
function UnfinishedPaymentBanners(): ReactElement[] {
  const { data: payments = [] } = useUnfinishedPaymentsQuery();
  return payments.map((payment) => <PaymentBanner key={payment.id} payment={payment} />);
}

function PaymentBanner({ payment }: { payment: Payment }): ReactElement | null {
  const { isDismissed, dismissItem } = useDismissals();
  const declineKey = getDeclineKey(payment);
  const bannerProps = {
    ...summarizePayment(payment),
    icon: Smartphone,
    onPress: (): void => router.navigate(`/checkout/${payment.id}`),
  };

  if (payment.isAwaitingCode) return <ActionBanner {...bannerProps} actionLabel="Finish" />;
  if (declineKey === null || isDismissed(declineKey)) return null;
  return <ActionBanner {...bannerProps} tone="danger" actionLabel="Review" onDismiss={() => dismissItem(declineKey)} />;
}
