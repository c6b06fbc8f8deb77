import { useFeatures } from '@campus-ride/client/deployment/use-features';
import {
  paymentMethodSchema,
  remainderMethodSchema,
  type PaymentChoice,
  type PaymentMethod,
} from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Text } from '@campus-ride/ui/components/text/text';
import { ModalSheet } from '@campus-ride/ui/layout/modal-sheet';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAYMENT_METHOD_NAMES } from '../bookings/format-booking';
import { describePaymentMethod, METHOD_DESCRIPTIONS } from './describe-payment-method';
import type { PaymentSources } from './price-trip';

export interface PaymentChoiceProps {
  choice: PaymentChoice;
  sources: PaymentSources;
  onChange: (choice: PaymentChoice) => void;
  /** When set, each method shows the pesewas that the rider would pay with it. */
  calculateAmountDue?: (choice: PaymentChoice) => number;
}

export function PaymentSheet({
  choice,
  sources,
  onChange,
  calculateAmountDue,
  onClose,
}: PaymentChoiceProps & { onClose: () => void }): ReactElement {
  const { hasMobileMoney } = useFeatures();
  const isPassSelected = choice.paymentMethod === 'pass';

  function selectMethod(paymentMethod: PaymentMethod): void {
    onChange({ ...choice, paymentMethod });
    // A pass has a second question: how to pay any remainder.
    if (paymentMethod !== 'pass') onClose();
  }

  return (
    <ModalSheet title="Pay with" onClose={onClose} footer={isPassSelected && <Button label="Done" onPress={onClose} />}>
      <View role="radiogroup" aria-label="Payment method">
        {paymentMethodSchema.options.map((paymentMethod) => {
          const disabledReason = findDisabledReason(paymentMethod, sources, hasMobileMoney);
          const isAvailable = disabledReason === null;
          const { icon, title } = describePaymentMethod(paymentMethod, sources);
          const subtitle = disabledReason ?? METHOD_DESCRIPTIONS[paymentMethod];
          const amount =
            isAvailable && calculateAmountDue && formatCedis(calculateAmountDue({ ...choice, paymentMethod }));
          return (
            <ListRow
              key={paymentMethod}
              icon={icon}
              title={title}
              iconTone={paymentMethod === choice.paymentMethod ? 'primary' : 'neutral'}
              subtitle={subtitle}
              accessibilityLabel={[title, subtitle, amount].filter(Boolean).join(', ')}
              trailing={amount ? <Text variant="label">{amount}</Text> : null}
              isSelected={paymentMethod === choice.paymentMethod}
              isDisabled={!isAvailable}
              hasDivider={paymentMethod !== 'pass'}
              onPress={() => selectMethod(paymentMethod)}
            />
          );
        })}
      </View>
      {isPassSelected && <RemainderMethodPicker choice={choice} onChange={onChange} />}
    </ModalSheet>
  );
}

function findDisabledReason(method: PaymentMethod, { pass, wallet }: PaymentSources, canTopUp: boolean): string | null {
  if (method === 'pass' && pass === null) return 'You have no pass that covers this ride';
  if (method === 'wallet' && !canTopUp && wallet?.balancePesewas === 0) return 'Your wallet is empty';
  return null;
}

function RemainderMethodPicker({ choice, onChange }: Pick<PaymentChoiceProps, 'choice' | 'onChange'>): ReactElement {
  return (
    <View style={styles.remainder}>
      <Text variant="captionStrong">Pay anything the pass doesn’t cover by</Text>
      <View role="radiogroup" aria-label="Payment method for the rest" style={styles.chips}>
        {remainderMethodSchema.options.map((remainderMethod) => (
          <Chip
            key={remainderMethod}
            label={PAYMENT_METHOD_NAMES[remainderMethod]}
            accessibilityLabel={`Pay the rest by ${remainderMethod}`}
            isSelected={remainderMethod === choice.remainderMethod}
            onPress={() => onChange({ ...choice, remainderMethod })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  remainder: { gap: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
