import { FormHeading } from '@campus-ride/client/forms/form-heading';
import { formatPhoneFieldValue, PHONE_FIELD } from '@campus-ride/client/forms/text-fields';
import { useTextForm } from '@campus-ride/client/forms/use-text-form';
import { useProfile } from '@campus-ride/client/profile/use-profile';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDebtsQuery } from '../debts/queries';
import { usePassesQuery } from '../passes/queries';
import { useWalletQuery } from '../payments/wallet-queries';
import { DeleteAccountDialog } from './delete-account-dialog';
import { formatPassLoss } from './format-pass-loss';

const CONSEQUENCES = [
  { icon: CalendarX, title: 'Future rides are cancelled', subtitle: 'Your routines stop too.' },
  { icon: Ticket, title: 'Passes and bundles end', subtitle: 'Unused rides aren’t refunded.' },
  { icon: Eraser, title: 'Your details are erased', subtitle: 'Name, email, phone, contacts and places.' },
  {
    icon: ReceiptText,
    title: 'Payment records are kept',
    subtitle: 'They no longer carry your name. If you drove for us, we keep your number until you’re paid.',
  },
];

export function DeleteAccountScreen(): ReactElement {
  const walletQuery = useWalletQuery();
  const passesQuery = usePassesQuery();
  const debtsQuery = useDebtsQuery();
  if (walletQuery.data && passesQuery.data && debtsQuery.data) {
    const { balancePesewas, goodwillPesewas } = walletQuery.data;
    return (
      <DeleteAccountForm
        balancePesewas={balancePesewas}
        refundPesewas={Math.max(0, balancePesewas - goodwillPesewas - sumAmounts(debtsQuery.data.debts))}
        passLossText={formatPassLoss(passesQuery.data)}
      />
    );
  }

  return (
    <Screen navigation="back">
      <DeleteAccountHeading />
      <QueryFallback
        query={[walletQuery, passesQuery].find(({ data }) => !data) ?? debtsQuery}
        skeleton={<ListSkeleton accessibilityLabel="Loading your balance" rowCount={CONSEQUENCES.length} />}
      />
    </Screen>
  );
}

function DeleteAccountHeading(): ReactElement {
  return <FormHeading title="Delete your account">This can’t be undone.</FormHeading>;
}

function formatRefundPlan(balancePesewas: number, refundPesewas: number): string {
  const deductionText = 'Credit that we gave you, and anything you owe, isn’t paid out.';
  if (refundPesewas === 0) return deductionText;

  const methodText = 'by mobile money, and keep the number only until it’s paid.';
  if (refundPesewas === balancePesewas) return `We’ll refund it ${methodText}`;
  return `${deductionText} We’ll refund ${formatCedis(refundPesewas)} ${methodText}`;
}

interface DeleteAccountFormProps {
  balancePesewas: number;
  /** The balance less goodwill and debts. */
  refundPesewas: number;
  passLossText: string | null;
}

function DeleteAccountForm({ balancePesewas, refundPesewas, passLossText }: DeleteAccountFormProps): ReactElement {
  const [payoutPhone, setPayoutPhone] = useState<string | null>(null);
  const payoutForm = useTextForm(PHONE_FIELD, formatPhoneFieldValue(useProfile().phone));
  const footer = (
    <Button label="Delete my account" variant="danger" onPress={() => payoutForm.submitForm(setPayoutPhone)} />
  );

  return (
    <Screen navigation="back" footer={footer}>
      <DeleteAccountHeading />
      {balancePesewas > 0 && (
        <>
          <Banner
            tone="warning"
            icon={Wallet}
            title={`You have ${formatCedis(balancePesewas)} in your wallet`}
            message={formatRefundPlan(balancePesewas, refundPesewas)}
          />
          {refundPesewas > 0 && (
            <TextField
              {...payoutForm.inputProps}
              label="Send the refund to"
              hint="Another number takes longer, because we check it by hand."
            />
          )}
        </>
      )}
      {passLossText !== null && (
        <Banner tone="warning" icon={Ticket} title={passLossText} message="Use what’s left first, if you can." />
      )}
      <View>
        {CONSEQUENCES.map((consequence) => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </View>
      {payoutPhone !== null && (
        <DeleteAccountDialog
          balancePesewas={balancePesewas}
          refundPesewas={refundPesewas}
          passLossText={passLossText}
          payoutPhone={payoutPhone}
          onCancel={() => setPayoutPhone(null)}
        />
      )}
    </Screen>
  );
}
