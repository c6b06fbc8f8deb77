import type { Notification } from '@campus-ride/domain/notifications/schemas';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../connection/connection-banner';
import type { AppName } from '../device-types/device-services';
import { PagedList } from '../query/paged-list';
import { useServerTime } from '../time/use-server-time';
import { NotificationPermissionBanner } from './notification-permission-banner';
import { NotificationRow } from './notification-row';
import { useMarkNotificationsReadMutation, useNotificationsQuery } from './queries';

export function NotificationsScreen({ appName }: { appName: AppName }): ReactElement {
  const notificationsQuery = useNotificationsQuery(appName);
  const now = useServerTime(MINUTE_MS);
  useMarkReadOnUnmount(notificationsQuery.data?.[0]);

  return (
    <Screen title="Notifications" navigation="back" isScrollable={false}>
      <PagedList
        query={notificationsQuery}
        header={
          <View style={styles.banners}>
            <ConnectionBanner />
            <NotificationPermissionBanner />
          </View>
        }
        renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
        skeleton={<ListSkeleton accessibilityLabel="Loading notifications" rowCount={5} />}
        emptyState={<NoNotifications />}
      />
    </Screen>
  );
}

/** The unread indicators stay until the user leaves the screen. */
function useMarkReadOnUnmount(newestNotification: Notification | undefined): void {
  const markReadMutation = useMarkNotificationsReadMutation();
  const markRead = useEffectEvent(() => {
    if (newestNotification?.isRead === false) markReadMutation.mutate(newestNotification.id);
  });
  useEffect(() => (): void => markRead(), []);
}

function NoNotifications(): ReactElement {
  return (
    <EmptyState
      illustration="notifications"
      title="Nothing new"
      message="Updates about your rides will show here."
      action={{ label: 'Go home', onPress: () => router.dismissTo('/') }}
    />
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, marginBottom: spacing.sm },
});
