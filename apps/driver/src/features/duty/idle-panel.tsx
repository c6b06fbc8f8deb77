import { useIsConnected } from '@campus-ride/client/connection/use-connection-status';
import { NotificationPermissionBanner } from '@campus-ride/client/notifications/notification-permission-banner';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Divider } from '@campus-ride/ui/components/containers/divider';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Pulse } from '@campus-ride/ui/components/states/pulse';
import { IconCircle } from '@campus-ride/ui/components/symbols/icon-circle';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import Radar from 'lucide-react-native/icons/radar';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDriverState, useIsSendingAction } from '../driver-state/use-driver-state';
import { NavigateButton } from '../position/navigate-button';

export function IdlePanel(): ReactElement {
  const { waitingSuggestion } = useDriverState();
  const { isNarrow } = useLayout();
  const isConnected = useIsConnected();

  if (!isConnected) {
    return <Headline variant="title" title="Trying to reconnect" subtitle="Keep the app open." />;
  }
  return (
    <>
      <View style={styles.header}>
        <View style={styles.headline}>
          <Headline variant="title" title="Looking for rides" subtitle="You’re on duty. Listen for the chime." />
        </View>
        {!isNarrow && (
          <Pulse>
            <IconCircle icon={Radar} tone="primary" size="large" />
          </Pulse>
        )}
      </View>
      {Platform.OS !== 'web' && <NotificationPermissionBanner />}
      {waitingSuggestion && (
        <View>
          <Divider />
          <ListRow
            icon={TrendingUp}
            iconTone="primary"
            title={`Wait at ${waitingSuggestion.location.name}`}
            subtitle="More rides start near there"
            trailing={<NavigateButton destination={waitingSuggestion.location} />}
          />
        </View>
      )}
    </>
  );
}

export function EndDutyButton({ onPress }: { onPress: () => void }): ReactElement {
  const isSending = useIsSendingAction();
  return <Button size="driver" variant="secondary" label="Go off duty" isLoading={isSending} onPress={onPress} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headline: { flex: 1 },
});
