import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { Payment } from '@campus-ride/domain/payments/schemas';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { describePaymentStatus } from './describe-payment-status';
import { summarizePayment } from './summarize-payment';

export function UnfinishedPaymentRow({
  payment,
  hasDivider,
}: {
  payment: Payment;
  hasDivider?: boolean;
}): ReactElement {
  const { icon, tone } = describePaymentStatus(payment);
  const { title, message } = summarizePayment(payment);
  const amount = formatCedis(payment.amountPesewas);

  return (
    <ListRow
      hasDivider={hasDivider}
      icon={icon}
      iconTone={tone}
      title={title}
      subtitle={message}
      trailing={
        <Text variant="label" color="textSecondary">
          {amount}
        </Text>
      }
      accessibilityLabel={`${title}, ${message}, ${amount}`}
      onPress={() => router.navigate(`/checkout/${payment.id}`)}
    />
  );
}
