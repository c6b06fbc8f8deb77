import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { formatRemovalInstruction, type BookingRemoval } from '@campus-ride/domain/dispatch/booking-removal';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { TapGuard } from '@campus-ride/ui/components/buttons/tap-guard';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { z } from 'zod';
import { useDriverState } from '../driver-state/use-driver-state';

export const DISMISSED_REMOVAL_IDS: StoredValue<string[]> = {
  key: 'dismissedCancellations',
  schema: z.array(z.string()),
  defaultValue: [],
};

function formatTitle({ cause, passengerName }: BookingRemoval): string {
  switch (cause) {
    case 'pickupCancelled':
      return `${passengerName}’s ride was cancelled`;
    case 'tripCancelled':
      return `The operator ended ${passengerName}’s trip`;
    case 'tripCompleted':
      return `The operator completed ${passengerName}’s trip`;
    case 'positionTimeout':
    case 'driverStalled':
    case 'operatorRematch':
    case 'unknown':
      return `${passengerName}’s ride was taken off your route`;
  }
}

/** The newest removal that the driver has not dismissed. */
export function RemovalBanner(): ReactElement | null {
  const { bookingRemovals } = useDriverState();
  const [dismissedIds, setDismissedIds] = useStoredValue(DISMISSED_REMOVAL_IDS);
  const removal = bookingRemovals.find(({ id }) => !dismissedIds.includes(id));
  const shownId = removal?.id;

  useEffect(() => {
    if (shownId) playHaptic('warning');
  }, [shownId]);

  function dismissRemoval(): void {
    const listedIds = bookingRemovals.map(({ id }) => id);
    setDismissedIds(listedIds.filter((id) => id === shownId || dismissedIds.includes(id)));
  }

  if (!removal) return null;
  return (
    <TapGuard resetKey={removal.id}>
      <Banner
        tone="warning"
        icon={UserX}
        title={formatTitle(removal)}
        message={formatRemovalInstruction(removal)}
        trailing={<IconButton icon={X} color="warning" accessibilityLabel="Dismiss" onPress={dismissRemoval} />}
      />
    </TapGuard>
  );
}
