import { useFeatures } from '@campus-ride/client/deployment/use-features';
import { useServerTime } from '@campus-ride/client/time/use-server-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Card } from '@campus-ride/ui/components/containers/card';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Skeleton, SkeletonGroup } from '@campus-ride/ui/components/states/skeleton';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { radius, spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWalletQuery } from '../payments/wallet-queries';
import { PassCard } from './pass-card';
import { usePassesQuery } from './queries';

const CARD_HEIGHT = 74;

export function ActivePasses(): ReactElement | null {
  const { hasMobileMoney } = useFeatures();
  const { data: wallet } = useWalletQuery();
  const { data: passes = [] } = usePassesQuery();
  const canBuyPass = hasMobileMoney || (wallet?.availablePesewas ?? 0) > 0;

  if (!canBuyPass && passes.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Passes"
        action={canBuyPass ? { label: 'Buy', accessibilityLabel: 'Buy a pass', onPress: openPassStore } : undefined}
      />
      <PassList />
    </View>
  );
}

function PassList(): ReactElement {
  const passesQuery = usePassesQuery();
  const now = useServerTime(MINUTE_MS);
  // A cached pass can expire while the device is offline.
  const passes = passesQuery.data?.filter((pass) => pass.kind === 'bundle' || now < new Date(pass.expiresAt));

  if (passesQuery.isLoading) {
    return (
      <SkeletonGroup accessibilityLabel="Loading your passes">
        <Skeleton height={CARD_HEIGHT} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }
  if (!passes)
    return (
      <Banner
        icon={Ticket}
        title="Your passes didn’t load"
        message="Tap to try again."
        onPress={() => void passesQuery.refetch()}
      />
    );
  if (passes.length === 0) {
    return (
      <Card style={styles.promotion}>
        <ListRow
          hasChevron
          icon={Ticket}
          iconTone="primary"
          title="Ride often? Pay less"
          subtitle="See ride bundles and day passes"
          onPress={openPassStore}
        />
      </Card>
    );
  }
  return (
    <>
      {passes.map((pass) => (
        <PassCard key={pass.id} pass={pass} now={now} />
      ))}
    </>
  );
}

function openPassStore(): void {
  router.navigate('/passes');
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  promotion: { paddingVertical: spacing.xs },
});
