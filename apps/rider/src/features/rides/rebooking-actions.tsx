import { useCampus } from '@campus-ride/client/campuses/use-campus';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { navigateBack } from '@campus-ride/ui/layout/navigate-back';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useGroupQuery } from '../groups/queries';
import type { TripParams } from '../trip-plan/trip-params';
import { useCreateTripParams } from '../trip-plan/use-create-trip-params';

export function RebookingActions({ booking }: { booking: Booking }): ReactElement {
  const campus = useCampus();
  const createTripParams = useCreateTripParams();
  // Trip options reads a group's invitees from the cache, and adds a seat for each.
  const { isLoading } = useGroupQuery(booking);
  const seatCount = booking.isGroup ? 1 : booking.seatCount;

  function openTripOptions(params: TripParams = {}): void {
    router.replace({
      pathname: '/options',
      params: { ...createTripParams({ ...booking, seatCount }), ...params, previousBookingId: booking.id },
    });
  }

  if (booking.campusId !== campus.id) return <Button label="Done" onPress={navigateBack} />;
  if (booking.status === 'noDriver') {
    return (
      <>
        <Button
          label="Book ahead"
          variant="secondary"
          isDisabled={isLoading}
          onPress={() => openTripOptions({ when: 'later' })}
        />
        <Button label="Try again" isLoading={isLoading} onPress={openTripOptions} />
      </>
    );
  }
  return (
    <>
      <Button label="Book again" variant="secondary" isLoading={isLoading} onPress={openTripOptions} />
      <Button label="Done" onPress={navigateBack} />
    </>
  );
}
