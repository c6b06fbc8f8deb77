import type { Quote } from '@campus-ride/domain/bookings/trip-schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { Chip } from '@campus-ride/ui/components/buttons/chip';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { PickupTimeSheet } from './pickup-time-sheet';
import type { BookingDraft } from './use-booking-draft';

interface PickupTimeChipProps {
  draft: BookingDraft;
  quote: Quote;
  isInitiallyOpen: boolean;
}

export function PickupTimeChip({ draft, quote, isInitiallyOpen }: PickupTimeChipProps): ReactElement {
  const [sheetOpener, setSheetOpener] = useState<'later' | 'chip' | null>(
    isInitiallyOpen && draft.scheduledFor === null ? 'later' : null,
  );
  const label = draft.scheduledFor ? formatDayAndTime(draft.scheduledFor, draft.now) : 'Now';

  return (
    <>
      <Chip
        icon={Clock}
        label={label}
        accessibilityLabel={`Pickup time: ${label}`}
        hasChevron
        onPress={() => setSheetOpener('chip')}
      />
      {sheetOpener && (
        <PickupTimeSheet
          draft={draft}
          quote={quote}
          isBookingAhead={sheetOpener === 'later'}
          onClose={() => setSheetOpener(null)}
        />
      )}
    </>
  );
}
