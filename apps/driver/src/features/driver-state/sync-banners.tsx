import { useConnectionStatus } from '@campus-ride/client/connection/use-connection-status';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { formatCount } from '@campus-ride/domain/text/format-count';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { QUEUED_ACTIONS } from '../../runtime/queued-actions';
import { useDriverState } from './use-driver-state';

function formatOfflineMessage(queuedActionCount: number, nextWaypoint: DriverWaypoint | undefined): string {
  if (queuedActionCount > 0) return `${formatCount(queuedActionCount, 'update')} saved, to send when it’s back.`;
  if (!nextWaypoint) return 'New rides can’t reach you until it’s back.';
  return nextWaypoint.kind === 'dropOff' ? 'You can still drop off.' : 'Riders can’t see you until it’s back.';
}

export function SyncBanners(): ReactElement {
  const { actionQueue } = useDriverRuntime();
  const [{ actions, isDeferred, hasServerError, refusalMessage }] = useStoredValue(QUEUED_ACTIONS);
  const connectionStatus = useConnectionStatus();
  const offlineTitle = connectionStatus === 'noData' ? 'No data. Check your bundle.' : 'No signal';
  const isDisconnected = connectionStatus !== 'connected' || (isDeferred && !hasServerError);
  const offlineMessage = formatOfflineMessage(actions.length, useDriverState().waypoints[0]);

  return (
    <>
      {isDisconnected && <Banner tone="warning" icon={WifiOff} title={offlineTitle} message={offlineMessage} />}
      {hasServerError && !isDisconnected && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title="A problem on our side"
          message={`${formatCount(actions.length, 'update')} saved. We’ll keep trying. If this lasts, text the operator.`}
        />
      )}
      {refusalMessage !== null && (
        <Banner
          tone="danger"
          title="An update wasn’t accepted"
          message={refusalMessage}
          trailing={<IconButton icon={X} accessibilityLabel="Dismiss" onPress={() => actionQueue.dismissRefusal()} />}
        />
      )}
    </>
  );
}
