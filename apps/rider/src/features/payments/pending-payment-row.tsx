import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { Payment } from '@campus-ride/domain/payments/schemas';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

const SUBTITLE = 'Approve it on your phone';

export function PendingPaymentRow({ payment }: { payment: Payment }): ReactElement {
  const title = `${payment.passTerms ? formatPassName(payment.passTerms) : 'Top-up'} pending`;
  const amount = formatCedis(payment.amountPesewas);

  return (
    <ListRow
      hasDivider
      icon={Clock}
      iconTone="warning"
      title={title}
      subtitle={SUBTITLE}
      trailing={
        <Text variant="label" color="textSecondary">
          {amount}
        </Text>
      }
      accessibilityLabel={`${title}, ${SUBTITLE}, ${amount}`}
      onPress={() => router.navigate(`/checkout/${payment.id}`)}
    />
  );
}
