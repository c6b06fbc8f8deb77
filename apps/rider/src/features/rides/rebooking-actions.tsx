import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCreateRebookingHref } from '../bookings/use-create-rebooking-href';
import { useGroupQuery } from '../groups/queries';
import type { TripParams } from '../trip-plan/trip-params';

export function RebookingActions({ booking }: { booking: Booking }): ReactElement {
  const createRebookingHref = useCreateRebookingHref(booking);
  // Trip options reads a group's invitees from the cache, and adds a seat for each.
  const { isLoading } = useGroupQuery(booking);
  const seats = booking.isGroup ? 1 : booking.seatCount;

  if (!createRebookingHref) return <Button label="Done" onPress={navigateBack} />;

  const startRebooking = (params: TripParams = {}): void =>
    router.replace(createRebookingHref({ ...params, seats, previousBookingId: booking.id }));

  if (booking.status === 'noDriver') {
    return (
      <>
        <Button
          label="Book ahead"
          variant="secondary"
          isDisabled={isLoading}
          onPress={() => startRebooking({ when: 'later' })}
        />
        <Button label="Try again" isLoading={isLoading} onPress={startRebooking} />
      </>
    );
  }
  return (
    <>
      <Button label="Book again" variant="secondary" isLoading={isLoading} onPress={startRebooking} />
      <Button label="Done" onPress={navigateBack} />
    </>
  );
}
