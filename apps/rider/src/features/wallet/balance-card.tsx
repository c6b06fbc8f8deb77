import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { BrandCard } from '@campus-ride/ui/components/containers/brand-card';
import { Skeleton, SkeletonGroup } from '@campus-ride/ui/components/states/skeleton';
import { Text } from '@campus-ride/ui/components/text/text';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWalletQuery } from '../payments/wallet-queries';

const CARD_HEIGHT = 154;

// The display size fits beside the button only within these limits.
const MAX_DISPLAY_TEXT_LENGTH = 6;
const MIN_DISPLAY_WINDOW_WIDTH = 375;

export function BalanceCard(): ReactElement {
  const { data: wallet, isLoading } = useWalletQuery();
  const { hasMobileMoney } = useFeatures();
  const { width } = useWindowDimensions();
  const balanceText = wallet ? formatCedis(wallet.balancePesewas) : 'Unavailable';
  const fitsDisplaySize = balanceText.length <= MAX_DISPLAY_TEXT_LENGTH && width >= MIN_DISPLAY_WINDOW_WIDTH;

  if (isLoading) {
    return (
      <SkeletonGroup accessibilityLabel="Loading your balance">
        <Skeleton height={CARD_HEIGHT} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }

  return (
    <BrandCard>
      <View style={styles.content}>
        <Text variant="caption" color="onBrandSurfaceSecondary">
          Balance
        </Text>
        <View style={styles.balanceRow}>
          <Text
            variant={fitsDisplaySize ? 'display' : 'title'}
            color="onBrandSurface"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {balanceText}
          </Text>
          {hasMobileMoney && (
            <Button
              variant="accent"
              size="compact"
              icon={Plus}
              label="Top up"
              onPress={() => router.navigate('/top-up')}
            />
          )}
        </View>
        <Text variant="caption" color="onBrandSurfaceSecondary">
          {hasMobileMoney ? 'Pay by wallet and save on shared rides' : 'Refunds and credit go here, to spend on rides'}
        </Text>
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  balanceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
