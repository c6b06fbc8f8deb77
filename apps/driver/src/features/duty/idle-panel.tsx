import { NotificationPermissionBanner } from '@campus-ride/client/notifications/notification-permission-banner';
import { Button } from '@campus-ride/ui/components/button';
import { Headline } from '@campus-ride/ui/components/headline';
import { ListRow } from '@campus-ride/ui/components/list-row';
import { ProgressSegments } from '@campus-ride/ui/components/progress-segments';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { useDriverState, useIsSendingAction } from '../driver-state/use-driver-state';
import { NavigateButton } from '../position/navigate-button';

export function IdlePanel(): ReactElement {
  const { waitingSuggestion } = useDriverState();

  return (
    <>
      <Headline variant="title" title="Looking for rides" subtitle="You’ll hear a chime when one comes in." />
      <ProgressSegments accessibilityLabel="On duty" segmentCount={1} filledCount={1} isPending />
      {Platform.OS !== 'web' && <NotificationPermissionBanner />}
      {waitingSuggestion && (
        <ListRow
          icon={TrendingUp}
          iconTone="primary"
          title={`Wait at ${waitingSuggestion.location.name}`}
          subtitle="More rides start near there"
          trailing={<NavigateButton destination={waitingSuggestion.location} />}
        />
      )}
    </>
  );
}

/** Requires confirmation, because a double or late tap on the previous step's button lands on this one. */
export function EndDutyButton(): ReactElement {
  const { actionQueue } = useDriverRuntime();
  const isSending = useIsSendingAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function endDuty(): void {
    setIsConfirming(false);
    actionQueue.enqueueAction({ type: 'endDuty' });
  }

  return (
    <>
      <Button
        size="driver"
        variant="secondary"
        label="Go off duty"
        isLoading={isSending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Go off duty?"
          message="You’ll stop getting rides and sharing your location."
          confirmLabel="Yes, go off duty"
          cancelLabel="Stay on duty"
          onConfirm={endDuty}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
