import { isTransientError } from '@campus-ride/client/errors/classify-error';
import { getErrorMessage } from '@campus-ride/client/errors/get-error-message';
import type { Quote } from '@campus-ride/domain/bookings/trip-schemas';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ErrorState } from '@campus-ride/ui/components/states/error-state';
import { OfflineState } from '@campus-ride/ui/components/states/offline-state';
import { Skeleton, SkeletonGroup, SkeletonRows } from '@campus-ride/ui/components/states/skeleton';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { radius, size, spacing } from '@campus-ride/ui/theme/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface QuoteFallbackProps {
  query: UseQueryResult<Quote>;
  onChangeStops: () => void;
}

/** The offline, error or loading state of a trip that has no quote. */
export function QuoteFallback({ query, onChangeStops }: QuoteFallbackProps): ReactElement {
  if (query.isPaused) return <OfflineState />;
  if (!query.error) return <QuoteSkeleton />;

  const message = getErrorMessage(query.error);
  if (isTransientError(query.error))
    return <ErrorState title="No fare just yet" message={message} onRetry={query.refetch} />;
  return (
    <EmptyState
      illustration="notFound"
      title="We can’t take this trip"
      message={message}
      action={{ label: 'Change stops', onPress: onChangeStops }}
    />
  );
}

function QuoteSkeleton(): ReactElement {
  return (
    <>
      <SectionHeader title="Choose a ride" />
      <SkeletonGroup accessibilityLabel="Working out your fare">
        <RideTypeSkeleton />
        <RideTypeSkeleton />
        <Skeleton width={236} height={size.minTouchTarget} borderRadius={radius.pill} />
        <SkeletonRows rowCount={1} />
        <View style={styles.action}>
          <Skeleton height={size.button} borderRadius={radius.control} />
        </View>
      </SkeletonGroup>
    </>
  );
}

function RideTypeSkeleton(): ReactElement {
  return (
    <View style={styles.option}>
      <Skeleton width={84} height={44} borderRadius={radius.control} />
      <View style={styles.optionText}>
        <Skeleton width="55%" height={16} />
        <Skeleton width="80%" height={12} />
      </View>
      <Skeleton width={60} height={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  optionText: { flex: 1, gap: spacing.sm },
  action: { marginTop: spacing.sm, marginBottom: spacing.xxxl },
});
