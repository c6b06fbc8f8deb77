import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { Text } from '@campus-ride/ui/components/text/text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { PickupNoteSheet } from './pickup-note-sheet';

export function canEditPickupNote({ viewerRole, status }: Booking): boolean {
  return viewerRole === 'booker' && status !== 'onTrip';
}

export function PickupNoteButton({ booking }: { booking: Booking }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label={booking.pickupNote === null ? 'Pickup note' : 'Edit note'}
        icon={Pencil}
        variant="secondary"
        size="compact"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PickupNoteSheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function PickupNoteCaption({ booking: { pickupNote, status } }: { booking: Booking }): ReactElement | null {
  if (pickupNote === null || status === 'onTrip') return null;
  return (
    <Text variant="caption" color="textSecondary">
      Pickup note: {pickupNote}
    </Text>
  );
}
