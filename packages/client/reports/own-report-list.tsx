import type { OwnReport } from '@campus-ride/domain/incidents/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConnectionBanner } from '../connection/connection-banner';
import { getErrorMessage } from '../errors/get-error-message';
import { loadNextPage } from '../query/use-paged-query';
import { useServerTime } from '../time/use-server-time';
import { describeReportStatus } from './describe-report-status';
import { useOwnReportsQuery } from './queries';

export function OwnReportList(): ReactElement {
  const query = useOwnReportsQuery();

  return (
    <View style={{ gap: spacing.xs }}>
      <SectionHeader title="My reports" />
      {query.error ? (
        <Banner
          tone="warning"
          title="Your reports didn’t load"
          message={getErrorMessage(query.error)}
          onPress={() => void query.refetch()}
        />
      ) : (
        <ConnectionBanner detail="Replies will show when you’re back." />
      )}
      {query.isLoading && <ListSkeleton accessibilityLabel="Loading reports" rowCount={1} />}
      {query.data?.length === 0 && (
        <Text color="textSecondary">When you report a problem with a ride, it shows here with its replies.</Text>
      )}
      {query.data?.map((report) => (
        <OwnReportRow key={report.id} report={report} />
      ))}
      {query.hasNextPage && (
        <Button
          label="Show older reports"
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => loadNextPage(query)}
        />
      )}
    </View>
  );
}

function OwnReportRow({ report }: { report: OwnReport }): ReactElement {
  const time = formatDayAndTime(report.createdAt, useServerTime(MINUTE_MS));
  const status = describeReportStatus(report);

  return (
    <ListRow
      hasChevron
      hasDivider
      title={report.title}
      subtitle={time}
      trailing={<Badge {...status} />}
      accessibilityLabel={`${report.title}, ${time}, ${status.label}`}
      onPress={() => router.navigate(`/reports/${report.id}`)}
    />
  );
}
