import { hasErrorCode } from '@campus-ride/client/errors/classify-error';
import { NotFoundScreen } from '@campus-ride/client/navigation/not-found-screen';
import { ConnectionBanner } from '@campus-ride/client/query/connection-banner';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { Payment } from '@campus-ride/domain/payments/schemas';
import { Card } from '@campus-ride/ui/components/card';
import { DetailRow } from '@campus-ride/ui/components/detail-row';
import { EnterTransition } from '@campus-ride/ui/components/enter-transition';
import { Headline } from '@campus-ride/ui/components/headline';
import { IconCircle } from '@campus-ride/ui/components/icon-circle';
import { Skeleton, SkeletonGroup } from '@campus-ride/ui/components/skeleton';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import { Screen } from '@campus-ride/ui/layout/screen';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckoutActions } from './checkout-actions';
import { describePaymentStatus } from './describe-payment-status';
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

  useEffect(() => {
    if (!hasSucceeded) return;
    playHaptic('success');
    void refreshMoneyQueries(queryClient);
  }, [hasSucceeded, queryClient]);

  if (hasErrorCode(paymentQuery.error, 'NOT_FOUND')) return <NotFoundScreen />;

  return (
    <Screen navigation="close" footer={payment && <CheckoutActions payment={payment} />}>
      {payment ? (
        <PaymentStatus payment={payment} />
      ) : (
        <QueryFallback query={paymentQuery} skeleton={<PaymentSkeleton />} />
      )}
    </Screen>
  );
}

function PaymentStatus({ payment }: { payment: Payment }): ReactElement {
  const { icon, tone, title, message } = describePaymentStatus(payment);

  return (
    <>
      <ConnectionBanner message="You’re offline. This will update when you reconnect." />
      <EnterTransition style={styles.status}>
        <IconCircle size="large" icon={icon} tone={tone} />
        <Headline variant="title" title={title} subtitle={message} />
      </EnterTransition>
      <Card>
        <DetailRow
          variant="muted"
          label={payment.passTerms ? formatPassName(payment.passTerms) : 'Wallet top-up'}
          value={formatCedis(payment.amountPesewas)}
        />
        <DetailRow variant="muted" label="Payment method" value="Mobile money" />
      </Card>
    </>
  );
}

function PaymentSkeleton(): ReactElement {
  return (
    <SkeletonGroup accessibilityLabel="Loading your payment">
      <Skeleton width={64} height={64} borderRadius={radius.pill} />
      <Skeleton width="70%" height={32} />
      <Skeleton height={20} />
      <Skeleton height={92} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xl, marginBottom: spacing.xs },
});
