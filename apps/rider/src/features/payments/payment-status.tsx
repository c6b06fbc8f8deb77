import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { Payment } from '@campus-ride/domain/payments/schemas';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { Card } from '@campus-ride/ui/components/containers/card';
import { DetailRow } from '@campus-ride/ui/components/containers/detail-row';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { EnterTransition } from '@campus-ride/ui/components/containers/enter-transition';
import { Pulse } from '@campus-ride/ui/components/states/pulse';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { StateIllustration } from '@campus-ride/ui/illustrations/state-illustration';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePaymentStatus } from './describe-payment-status';
import { useWalletQuery } from './wallet-queries';

export function PaymentStatus({ payment }: { payment: Payment }): ReactElement {
  const { title, message } = describePaymentStatus(payment);

  return (
    <EnterTransition style={styles.status}>
      <View style={styles.symbol}>
        <StatusSymbol payment={payment} />
      </View>
      <LiveRegion announcement={title} style={styles.headline}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </LiveRegion>
      <PaymentSummary payment={payment} />
    </EnterTransition>
  );
}

function StatusSymbol({ payment }: { payment: Payment }): ReactElement {
  const { icon, tone } = describePaymentStatus(payment);
  const hasIllustration = !useLayout().isNarrow && payment.status === 'succeeded';
  const iconCircle = <IconCircle size="large" icon={icon} tone={tone} />;

  if (hasIllustration) return <StateIllustration name={payment.passTerms ? 'pass' : 'wallet'} />;
  return payment.status === 'pending' ? <Pulse>{iconCircle}</Pulse> : iconCircle;
}

function PaymentSummary({ payment }: { payment: Payment }): ReactElement {
  const { passTerms, amountPesewas, payerPhone, supportReference } = payment;
  const { data: wallet } = useWalletQuery();

  return (
    <Card variant="filled" style={styles.summary}>
      <View>
        <Text color="textSecondary" align="center">
          {passTerms ? formatPassName(passTerms) : 'Wallet top-up'}
        </Text>
        <Text variant="display" align="center">
          {formatCedis(amountPesewas)}
        </Text>
      </View>
      <Divider />
      <DetailRow variant="muted" label="Method" value="Mobile money" />
      <DetailRow variant="muted" label="Reference" value={supportReference} />
      {payerPhone !== null && <DetailRow variant="muted" label="Number" value={formatPhoneNumber(payerPhone)} />}
      {wallet && !passTerms && (
        <DetailRow variant="muted" label="Your balance" value={formatCedis(wallet.balancePesewas)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingBottom: spacing.xxl },
  symbol: { alignItems: 'center' },
  headline: { alignSelf: 'center', gap: spacing.sm, maxWidth: 310 },
  summary: { marginTop: spacing.sm, padding: spacing.xl },
});
