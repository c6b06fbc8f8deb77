import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ConnectionBanner } from '@campus-ride/client/query/connection-banner';
import { SegmentedControl } from '@campus-ride/ui/components/inputs/segmented-control';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { Screen } from '@campus-ride/ui/layout/screen';
import { screenPadding, spacing } from '@campus-ride/ui/theme/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionItems } from '../action-items/action-items';
import { BookingList } from '../bookings/booking-list';
import { formatLowestFare } from '../bookings/format-booking';
import { formatLeadTime } from '../bookings/format-lead-time';
import { NewRoutineChip, RoutineList } from '../routines/routine-list';
import { BOOK_AHEAD_HREF } from '../trip-plan/trip-params';

const SEGMENTS = [
  { value: 'upcoming', label: 'Upcoming', Content: UpcomingBookings },
  { value: 'routines', label: 'Routines', Content: RoutineList },
  { value: 'past', label: 'Past', Content: PastBookings },
] as const;

export function RidesScreen(): ReactElement {
  const params = useLocalSearchParams();
  const { value, Content } = SEGMENTS.find((segment) => segment.value === params.tab) ?? SEGMENTS[0];

  return (
    <Screen title="Rides" isScrollable={false} headerAction={value === 'routines' && <NewRoutineChip />}>
      <View style={styles.controls}>
        <SegmentedControl options={SEGMENTS} value={value} onChange={(tab) => router.setParams({ tab })} />
        <ConnectionBanner />
      </View>
      <Content />
    </Screen>
  );
}

function UpcomingBookings(): ReactElement {
  const campus = useCampus();

  return (
    <BookingList
      list="upcoming"
      header={
        <View style={styles.actionItems}>
          <ActionItems />
          {/* The gap before this view separates the last item from the list, and is absent without items. */}
          <View />
        </View>
      }
      emptyState={
        <EmptyState
          illustration="ride"
          title="Nothing booked yet"
          message={`Book ${formatLeadTime(campus.advanceDiscountMinutes)} ahead and a short shared ride costs ${formatLowestFare(campus)}.`}
          action={{ label: 'Book ahead', onPress: () => router.navigate(BOOK_AHEAD_HREF) }}
        />
      }
    />
  );
}

function PastBookings(): ReactElement {
  return (
    <BookingList
      list="past"
      emptyState={
        <EmptyState
          illustration="history"
          title="No rides yet"
          message="Your trips and their receipts will be kept here."
          action={{ label: 'Book a ride', onPress: () => router.navigate('/plan') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  actionItems: { gap: spacing.md },
  controls: { gap: spacing.md, paddingHorizontal: screenPadding, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
