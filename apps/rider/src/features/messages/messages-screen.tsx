import { ClosedConversationScreen } from '@campus-ride/client/messages/closed-conversation-screen';
import { ConversationScreen } from '@campus-ride/client/messages/conversation-screen';
import { QueryFallback } from '@campus-ride/client/query/query-fallback';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Card } from '@campus-ride/ui/components/containers/card';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingDriverSummary } from '../bookings/booking-driver-summary';
import { formatDriverName } from '../bookings/format-booking';
import { useBookingsQuery } from '../bookings/queries';

function listPresets({ status, guest }: Booking): string[] {
  if (status === 'onTrip') return ['OK', 'Thank you'];
  return [guest ? 'They’re at the stop' : 'I’m at the stop', '2 minutes away', 'Where are you?', 'OK'];
}

export function MessagesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bookingsQuery = useBookingsQuery('upcoming');
  const booking = bookingsQuery.data?.find((candidate) => candidate.id === id);

  if (booking?.driver) {
    return (
      <ConversationScreen
        bookingId={booking.id}
        rideId={booking.rideId}
        title={formatDriverName(booking)}
        peerCard={
          <Card>
            <BookingDriverSummary booking={booking} driver={booking.driver} />
          </Card>
        }
        presets={listPresets(booking)}
      />
    );
  }
  // When a push launches the app, the stored list can predate the driver's acceptance.
  if (bookingsQuery.isSuccess && bookingsQuery.fetchStatus === 'idle') return <ClosedConversationScreen />;
  return (
    <Screen navigation="back" title="Messages">
      <QueryFallback
        query={bookingsQuery}
        skeleton={<ListSkeleton accessibilityLabel="Loading messages" rowCount={2} />}
      />
    </Screen>
  );
}
