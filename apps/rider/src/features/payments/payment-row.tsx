import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import type { ColorName } from '@campus-ride/ui/theme/colors';
import { useState, type ReactElement } from 'react';
import { describePaymentMethod } from './describe-payment-method';
import { PaymentSheet, type PaymentChoiceProps } from './payment-sheet';

interface PaymentRowProps extends PaymentChoiceProps {
  subtitle?: string;
  subtitleColor?: ColorName;
}

/** Shows the chosen method, and opens the sheet that changes it. */
export function PaymentRow({ subtitle, subtitleColor, ...choiceProps }: PaymentRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, title } = describePaymentMethod(choiceProps.choice.paymentMethod, choiceProps.sources);

  return (
    <>
      <ListRow
        icon={icon}
        iconTone="primary"
        title={title}
        subtitle={subtitle}
        subtitleColor={subtitleColor}
        accessibilityLabel={[`Payment: ${title}`, subtitle].filter(Boolean).join(', ')}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PaymentSheet {...choiceProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
