import type { Offer } from '@campus-ride/domain/dispatch/driver-state';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ButtonRow } from '@campus-ride/ui/components/buttons/button-row';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Text } from '@campus-ride/ui/components/text/text';
import { useWindowInsets } from '@campus-ride/ui/layout/window-insets';
import { shadow, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useTheme } from '@campus-ride/ui/theme/use-theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfferCountdown } from './offer-countdown';
import { useOfferResponseMutation } from './queries';

/** The short form of an offer, for the top of the window while a dialog or a form covers the Drive screen. */
export function OfferBar({ offer }: { offer: Offer }): ReactElement {
  const { colors } = useTheme();
  const insets = useWindowInsets();
  const acceptMutation = useOfferResponseMutation('accept');
  const declineMutation = useOfferResponseMutation('decline');

  return (
    <Card style={[styles.bar, { top: insets.top + spacing.md, backgroundColor: colors.background }]}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <Text variant="heading">New ride · {formatCedis(offer.earningsPesewas)}</Text>
          <Text variant="caption" color="textSecondary">
            {offer.pickup.name} to {offer.dropOff.name}
          </Text>
        </View>
        <OfferCountdown expiresAt={offer.expiresAt} />
      </View>
      <TapGuard>
        <ButtonRow>
          <Button
            size="compact"
            variant="secondary"
            label="Decline ride"
            isLoading={declineMutation.isPending}
            onPress={() => declineMutation.mutate(offer)}
          />
          <Button
            size="compact"
            label="Accept ride"
            isLoading={acceptMutation.isPending}
            onPress={() => acceptMutation.mutate(offer)}
          />
        </ButtonRow>
      </TapGuard>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    boxShadow: shadow.floating,
    width: '96%',
    maxWidth: size.sidePanel,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: spacing.xxs },
});
