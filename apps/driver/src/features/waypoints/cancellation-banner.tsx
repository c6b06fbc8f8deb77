import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import type { StoredValue } from '@campus-ride/client/storage/local-store';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { playHaptic } from '@campus-ride/ui/feedback/haptics';
import UserX from 'lucide-react-native/icons/user-x';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { z } from 'zod';
import { useDriverState } from '../driver-state/use-driver-state';

const DISMISSED_BOOKING_IDS: StoredValue<string[]> = {
  key: 'dismissedCancellations',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** The newest cancellation that the driver has not dismissed. */
export function CancellationBanner(): ReactElement | null {
  const { riderCancellations } = useDriverState();
  const [dismissedBookingIds, setDismissedBookingIds] = useStoredValue(DISMISSED_BOOKING_IDS);
  const cancellation = riderCancellations.find(({ bookingId }) => !dismissedBookingIds.includes(bookingId));
  const shownBookingId = cancellation?.bookingId;

  useEffect(() => {
    if (shownBookingId) playHaptic('warning');
  }, [shownBookingId]);

  function dismissCancellation(): void {
    const bookingIds = riderCancellations.map(({ bookingId }) => bookingId);
    setDismissedBookingIds(bookingIds.filter((id) => id === shownBookingId || dismissedBookingIds.includes(id)));
  }

  if (!cancellation) return null;
  return (
    <Banner
      tone="warning"
      icon={UserX}
      title={`${cancellation.passengerName}’s ride was cancelled`}
      message={`Skip their pickup at ${cancellation.pickupName}.`}
      trailing={<IconButton icon={X} color="warning" accessibilityLabel="Dismiss" onPress={dismissCancellation} />}
    />
  );
}
