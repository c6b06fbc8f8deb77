import { MapPreview } from '@campus-ride/client/map/map-preview';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { Card } from '@campus-ride/ui/components/containers/card';
import { Skeleton } from '@campus-ride/ui/components/states/skeleton';
import { spacing } from '@campus-ride/ui/theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { openBooking } from './booking-routes';

const MAP_HEIGHT = 156;

export interface BookingListItemProps {
  booking: Booking;
  now: Date;
  isFirst: boolean;
}

interface BookingCardProps {
  booking: Booking;
  hasMap: boolean;
  /** Must hold a control that opens `booking`, because screen readers skip the map. */
  children: ReactNode;
}

export function BookingCard({ booking, hasMap, children }: BookingCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {hasMap && (
        <Pressable aria-hidden tabIndex={-1} onPress={() => openBooking(booking.id)}>
          <MapPreview height={MAP_HEIGHT} routePolyline={booking.routePolyline} />
        </Pressable>
      )}
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

export function BookingCardSkeleton({ hasMap }: Pick<BookingCardProps, 'hasMap'>): ReactElement {
  return (
    <Card style={styles.card}>
      {hasMap && <Skeleton height={MAP_HEIGHT} borderRadius={0} />}
      <View style={styles.skeletonText}>
        <Skeleton width="55%" height={22} />
        <Skeleton width="40%" height={14} />
        <Skeleton width="60%" height={16} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.md, padding: 0, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  skeletonText: { gap: spacing.md, padding: spacing.lg },
});
