import { INCIDENT_RETENTION_MS } from '@campus-ride/domain/incidents/incident-retention';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { DeletionPreview } from '@campus-ride/domain/profile/schemas';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { TextField } from '@campus-ride/ui/components/inputs/text-field';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarFront from 'lucide-react-native/icons/car-front';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shield from 'lucide-react-native/icons/shield';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormHeading } from '../forms/form-heading';
import { formatPhoneFieldValue, PHONE_FIELD } from '../forms/text-fields';
import { useTextForm } from '../forms/use-text-form';
import { QueryFallback } from '../query/query-fallback';
import { DeleteAccountDialog } from './delete-account-dialog';
import { describeDriverBalance, formatRefundPlan } from './describe-deletion';
import { formatPassLoss } from './format-pass-loss';
import { useDeletionPreviewQuery } from './queries';

const CONSEQUENCES = [
  { icon: CalendarX, title: 'Future rides are cancelled', subtitle: 'Your routines stop too.' },
  { icon: Ticket, title: 'Passes and bundles end', subtitle: 'Unused rides aren’t refunded.' },
  { icon: Eraser, title: 'Your details are erased', subtitle: 'Name, email, phone, contacts and places.' },
  { icon: ReceiptText, title: 'Payment records are kept', subtitle: 'They no longer carry your name.' },
  {
    icon: Shield,
    title: 'Safety records are kept',
    subtitle: `An SOS or report keeps your name and number for ${INCIDENT_RETENTION_MS / DAY_MS} days.`,
  },
];

const DRIVER_CONSEQUENCE = {
  icon: CarFront,
  title: 'You can no longer drive or ride',
  subtitle: 'Both apps use this account. We keep one number until you’re paid for your trips.',
};

interface DeleteAccountScreenProps {
  /** For a caller that shows this screen outside the navigator. */
  onBack?: () => void;
}

export function DeleteAccountScreen({ onBack }: DeleteAccountScreenProps): ReactElement {
  const previewQuery = useDeletionPreviewQuery();

  if (previewQuery.data) return <DeleteAccountForm preview={previewQuery.data} onBack={onBack} />;
  return (
    <Screen navigation="back" onNavigate={onBack}>
      <DeleteAccountHeading />
      <QueryFallback
        query={previewQuery}
        skeleton={<ListSkeleton accessibilityLabel="Loading your balance" rowCount={CONSEQUENCES.length} />}
      />
    </Screen>
  );
}

function DeleteAccountHeading(): ReactElement {
  return <FormHeading title="Delete your account">This can’t be undone.</FormHeading>;
}

function DeleteAccountForm({ preview, onBack }: DeleteAccountScreenProps & { preview: DeletionPreview }): ReactElement {
  const [payoutPhone, setPayoutPhone] = useState<string | null>(null);
  const payoutForm = useTextForm(PHONE_FIELD, formatPhoneFieldValue(preview.phone));
  const passLossText = formatPassLoss(preview.passes);
  const isOwedEarnings = (preview.driverBalancePesewas ?? 0) > 0;
  const footer = (
    <Button label="Delete my account" variant="danger" onPress={() => payoutForm.submitForm(setPayoutPhone)} />
  );

  return (
    <Screen navigation="back" onNavigate={onBack} footer={footer}>
      <DeleteAccountHeading />
      <BalanceBanners preview={preview} />
      {(preview.refundPesewas > 0 || isOwedEarnings) && (
        <TextField
          {...payoutForm.inputProps}
          label={isOwedEarnings ? 'Send the money to' : 'Send the refund to'}
          hint="Another number takes longer, because we check it by hand."
        />
      )}
      {passLossText !== null && (
        <Banner tone="warning" icon={Ticket} title={passLossText} message="Use what’s left first, if you can." />
      )}
      <View>
        {preview.driverBalancePesewas !== null && <ListRow {...DRIVER_CONSEQUENCE} />}
        {CONSEQUENCES.map((consequence) => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </View>
      {payoutPhone !== null && (
        <DeleteAccountDialog preview={preview} payoutPhone={payoutPhone} onCancel={() => setPayoutPhone(null)} />
      )}
    </Screen>
  );
}

function BalanceBanners({ preview }: { preview: DeletionPreview }): ReactElement {
  const driverBalance = describeDriverBalance(preview);

  return (
    <>
      {driverBalance && <Banner tone="warning" icon={Banknote} {...driverBalance} />}
      {preview.walletBalancePesewas > 0 && (
        <Banner
          tone="warning"
          icon={Wallet}
          title={`You have ${formatCedis(preview.walletBalancePesewas)} in your wallet`}
          message={formatRefundPlan(preview)}
        />
      )}
    </>
  );
}
