import { useCampusQuery } from '@campus-ride/client/campuses/queries';
import { describeServiceHours } from '@campus-ride/domain/service-calendar/describe-service-hours';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import { CarIllustration } from '@campus-ride/ui/illustrations/car-illustration';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLowestFare } from '../bookings/format-booking';
import { useServiceCalendarQuery } from '../service-calendar/queries';
import { CampusDrawing } from './campus-drawing';

const DRAWING_HEIGHT = 240;
const SHORT_SCREEN_DRAWING_HEIGHT = 120;

/** The drawing, hours and lowest fare of a campus. */
export function CampusDetails({ campusId }: { campusId: string }): ReactElement {
  const campusQuery = useCampusQuery(campusId);
  const calendarQuery = useServiceCalendarQuery(campusId);
  const { isNarrow, isShort } = useLayout();
  const drawingHeight = isShort ? SHORT_SCREEN_DRAWING_HEIGHT : DRAWING_HEIGHT;

  if (campusQuery.isLoading || calendarQuery.isLoading) {
    return (
      <SkeletonGroup accessibilityLabel="Loading hours and fares">
        <Skeleton height={drawingHeight} borderRadius={0} />
        <View style={styles.rows}>
          <SkeletonRows rowCount={2} />
        </View>
      </SkeletonGroup>
    );
  }
  if (!campusQuery.data || !calendarQuery.data) {
    return (
      <View style={styles.banner}>
        <Banner
          icon={Clock}
          title="Hours and fares didn’t load"
          message="Check your data, then tap to try again."
          onPress={() => void Promise.all([campusQuery.refetch(), calendarQuery.refetch()])}
        />
      </View>
    );
  }
  return (
    <>
      <CampusDrawing campus={campusQuery.data} height={drawingHeight} />
      <View style={styles.rows}>
        <ListRow
          icon={Banknote}
          title={`From ${formatLowestFare(campusQuery.data)}`}
          subtitle="For a shared ride"
          trailing={!isNarrow && <CarIllustration width={84} passengerCount={3} />}
        />
        {describeServiceHours(calendarQuery.data.serviceHours).map(({ days, times }) => (
          <ListRow key={days} icon={Clock} title={times} subtitle={days} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
