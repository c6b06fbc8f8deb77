import { useCampus } from '@campus-ride/client/campuses/use-campus';
import { ConnectionBanner } from '@campus-ride/client/connection/connection-banner';
import { SegmentedControl } from '@campus-ride/ui/components/inputs/segmented-control';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Screen } from '@campus-ride/ui/layout/screen';
import { TwoColumnScreen } from '@campus-ride/ui/layout/two-column-screen';
import { screenPadding, size, spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionItems } from '../action-items/action-items';
import { BookingList } from '../bookings/booking-list';
import { formatLowestFare } from '../bookings/format-booking';
import { formatLeadTime } from '../bookings/format-lead-time';
import { NewRoutineChip, RoutineList } from '../routines/routine-list';
import { BOOK_AHEAD_HREF } from '../trip-plan/trip-params';

const PLANNED_SEGMENTS = [
  { value: 'upcoming', label: 'Upcoming', Content: UpcomingBookings },
  { value: 'routines', label: 'Routines', Content: RoutineList },
] as const;
const ALL_SEGMENTS = [...PLANNED_SEGMENTS, { value: 'past', label: 'Past', Content: PastBookings }] as const;

export function RidesScreen(): ReactElement {
  const params = useLocalSearchParams();
  const { isWide } = useLayout();
  const segments = isWide ? PLANNED_SEGMENTS : ALL_SEGMENTS;
  const { value, Content } = segments.find((segment) => segment.value === params.tab) ?? segments[0];
  const action = value === 'routines' && <NewRoutineChip />;

  const selectedList = (
    <>
      <View style={styles.controls}>
        <View style={styles.controlRow}>
          <View style={styles.segments}>
            <SegmentedControl options={segments} value={value} onChange={(tab) => router.setParams({ tab })} />
          </View>
          {isWide && action}
        </View>
        <ConnectionBanner />
      </View>
      <Content />
    </>
  );

  if (isWide) return <TwoColumnScreen title="Rides" left={selectedList} right={<PastBookingsColumn />} />;
  return (
    <Screen title="Rides" isScrollable={false} headerAction={action}>
      {selectedList}
    </Screen>
  );
}

function PastBookingsColumn(): ReactElement {
  return (
    <>
      <View style={styles.controls}>
        <View style={styles.controlRow}>
          <SectionHeader title="Past rides" />
        </View>
      </View>
      <PastBookings />
    </>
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
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.minTouchTarget },
  segments: { flex: 1 },
});
