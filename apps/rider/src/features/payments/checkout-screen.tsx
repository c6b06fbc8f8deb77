import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Skeleton, SkeletonGroup } from '@campus-ride/ui/components/states/skeleton';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { Screen } from '@campus-ride/ui/layout/screen';
import { radius } from '@campus-ride/ui/theme/tokens';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useDismissWhenSeen } from '../dismissals/use-dismissals';
import { CheckoutActions } from './checkout-actions';
import { getDeclineKey } from './payment-banners';
import { PaymentStatus } from './payment-status';
import { refreshMoneyQueries, usePaymentQuery } from './queries';

export function CheckoutScreen(): ReactElement {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <LivePayment paymentId={params.id} /> : <NotFoundScreen />;
}

function LivePayment({ paymentId }: { paymentId: string }): ReactElement {
  const queryClient = useQueryClient();
  const paymentQuery = usePaymentQuery(paymentId);
  const payment = paymentQuery.data;
  const hasSucceeded = payment?.status === 'succeeded';
  useDismissWhenSeen(payment ? getDeclineKey(payment) : null);

  useEffect(() => {
    if (!hasSucceeded) return;
    playHaptic('success');
    void refreshMoneyQueries(queryClient);
  }, [hasSucceeded, queryClient]);

  if (hasErrorCode(paymentQuery.error, 'NOT_FOUND')) return <NotFoundScreen />;

  return (
    <Screen
      navigation="close"
      footer={
        payment && (
          <TapGuard resetKey={payment.status}>
            <CheckoutActions payment={payment} />
          </TapGuard>
        )
      }
    >
      <ConnectionBanner detail="This will update when you reconnect." />
      {payment ? (
        <PaymentStatus payment={payment} />
      ) : (
        <QueryFallback query={paymentQuery} skeleton={<PaymentSkeleton />} />
      )}
    </Screen>
  );
}

function PaymentSkeleton(): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel="Loading your payment">
      <Skeleton height={180} borderRadius={radius.card} />
      <Skeleton height={200} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}
