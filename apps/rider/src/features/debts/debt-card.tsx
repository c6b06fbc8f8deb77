import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import type { Debt } from '@campus-ride/domain/debts/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDay } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import { DisplacedChargesBanner } from '../payments/displaced-charges-banner';
import { previewWalletPurchase } from '../payments/preview-spending';
import { useWalletQuery } from '../payments/wallet-queries';
import { formatDebtSubject, formatDebtExplanation } from './format-debt';
import { useSettleDebtMutation } from './queries';

export function DebtCard({ debt }: { debt: Debt }): ReactElement {
  const now = useServerTime(MINUTE_MS);

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="title">{formatCedis(debt.amountPesewas)}</Text>
        <Text variant="label">{formatDebtSubject(debt)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDay(debt.createdAt, now)} · Reference {debt.supportReference}
        </Text>
      </View>
      <Text color="textSecondary">{formatDebtExplanation(debt)}</Text>
      <SettleDebtAction debt={debt} />
      {debt.canDispute && (
        <Button variant="secondary" label="Dispute this" onPress={() => router.navigate(`/debts/${debt.id}/dispute`)} />
      )}
    </Card>
  );
}

function SettleDebtAction({ debt: { id, amountPesewas } }: { debt: Debt }): ReactElement {
  const wallet = useWalletQuery().data;
  const { hasMobileMoney } = useFeatures();
  const settleMutation = useSettleDebtMutation(id);
  const shortfallPesewas = wallet ? amountPesewas - wallet.availablePesewas : 0;

  if (shortfallPesewas > 0 && !settleMutation.isPending) {
    return (
      <>
        <Text variant="caption" color="textSecondary">
          Your wallet needs {formatCedis(shortfallPesewas)} more. {hasMobileMoney ? 'You can also pay' : 'Pay'} your
          campus operator directly.
        </Text>
        {hasMobileMoney && (
          <Button
            label="Top up to pay"
            onPress={() => router.navigate(`/top-up?shortfallPesewas=${shortfallPesewas}`)}
          />
        )}
      </>
    );
  }

  return (
    <>
      {wallet && !settleMutation.isPending && (
        <DisplacedChargesBanner charges={previewWalletPurchase(wallet, amountPesewas)} />
      )}
      {settleMutation.error && <Banner tone="danger" title={getErrorMessage(settleMutation.error)} />}
      <Button
        label={`Pay ${formatCedis(amountPesewas)} from wallet`}
        isLoading={settleMutation.isPending}
        onPress={() => settleMutation.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
