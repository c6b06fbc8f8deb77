import type { CashCollection } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Text } from '@campus-ride/ui/components/text/text';
import { LiveRegion } from '@campus-ride/ui/feedback/live-region';
import { spacing } from '@campus-ride/ui/theme/tokens';
import Banknote from 'lucide-react-native/icons/banknote';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { formatPayerName } from '../driver-state/format-payer-name';
import { useIsSendingAction } from '../driver-state/use-driver-state';
import { formatCashInstruction } from './format-cash-instruction';
import { useStoreUnansweredCollection, useUnansweredCollections } from './unanswered-collections';
import { useCashCollections } from './use-cash-collections';

export function CashPanel({ collection }: { collection: CashCollection }): ReactElement {
  return (
    <>
      <View style={styles.header}>
        <LiveRegion announcement={formatCashInstruction(collection)} style={styles.summary}>
          <Text role="heading" variant="label" color="primary">
            Collect cash from {formatPayerName(collection)}
          </Text>
          <Text variant="display">{formatCedis(collection.cashDuePesewas)}</Text>
        </LiveRegion>
        <IconCircle icon={Banknote} tone="warning" size="large" />
      </View>
      {collection.isCashFallback && (
        <Banner tone="warning" icon={Wallet} title="Their wallet was too low, so they pay in cash." />
      )}
    </>
  );
}

interface CashActionsProps {
  collection: CashCollection;
  onUnpaidPress: () => void;
}

export function CashActions({ collection, onUnpaidPress }: CashActionsProps): ReactElement {
  const { actionQueue } = useDriverRuntime();
  const isSending = useIsSendingAction();
  const { setPostponed } = useCashCollections();
  const { markAnswered } = useUnansweredCollections();
  const { bookingId, cashDuePesewas, cashChargeIds } = collection;
  useStoreUnansweredCollection(collection);

  function postponeCollection(): void {
    setPostponed(bookingId, true);
    markAnswered(bookingId);
  }

  function confirmCollection(): void {
    actionQueue.enqueueAction({ type: 'confirmCash', bookingId, cashChargeIds });
    markAnswered(bookingId);
  }

  return (
    <>
      <ButtonRow>
        <Button variant="secondary" label="Not paid yet" isDisabled={isSending} onPress={postponeCollection} />
        <Button variant="secondary" label="Didn’t pay" isDisabled={isSending} onPress={onUnpaidPress} />
      </ButtonRow>
      <Button
        size="driver"
        label={`Received ${formatCedis(cashDuePesewas)}`}
        isLoading={isSending}
        onPress={confirmCollection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
});
