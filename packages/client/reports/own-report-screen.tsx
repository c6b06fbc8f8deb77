import { idParamsSchema } from '@campus-ride/domain/api/endpoint';
import type { OwnReport } from '@campus-ride/domain/incidents/schemas';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { MessageBubble } from '@campus-ride/ui/components/containers/message-bubble';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { Headline } from '@campus-ride/ui/components/text/headline';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import { Text } from '@campus-ride/ui/components/text/text';
import { Screen } from '@campus-ride/ui/layout/screen';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCampus } from '../campuses/use-campus';
import { ConnectionBanner } from '../connection/connection-banner';
import { hasErrorCode } from '../errors/classify-error';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { OperatorContact } from '../operator/operator-contact';
import { QueryFallback } from '../query/query-fallback';
import { useServerTime } from '../time/use-server-time';
import { describeReportStatus } from './describe-report-status';
import { useOwnReportQuery } from './queries';

export function OwnReportScreen(): ReactElement {
  const { data: params } = idParamsSchema.safeParse(useLocalSearchParams());
  return params ? <LiveReport reportId={params.id} /> : <NotFoundScreen />;
}

function LiveReport({ reportId }: { reportId: string }): ReactElement {
  const query = useOwnReportQuery(reportId);

  if (hasErrorCode(query.error, 'NOT_FOUND')) return <NotFoundScreen />;
  return (
    <Screen navigation="back" title={query.data ? `Report ${query.data.sequenceNumber}` : 'Report'}>
      {query.data ? (
        <ReportDetails report={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton accessibilityLabel="Loading report" rowCount={3} />} />
      )}
    </Screen>
  );
}

function ReportDetails({ report }: { report: OwnReport }): ReactElement {
  const { sequenceNumber, title, description, trip, createdAt, replies, status } = report;
  const { operatorSmsNumber } = useCampus();
  const now = useServerTime(MINUTE_MS);

  return (
    <>
      <ConnectionBanner />
      <View style={styles.header}>
        <Headline
          variant="title"
          title={title}
          subtitle={trip ? `${trip.pickupName} to ${trip.dropOffName}` : undefined}
        />
        <Badge {...describeReportStatus(report)} />
      </View>
      <View style={styles.thread}>
        <MessageBubble isOwn text={description} caption={formatDayAndTime(createdAt, now)} />
        {replies.map((reply) => (
          <MessageBubble
            key={reply.id}
            isOwn={false}
            text={reply.text}
            caption={`Campus staff · ${formatDayAndTime(reply.createdAt, now)}`}
          />
        ))}
        {replies.length === 0 && status !== 'resolved' && (
          <Text color="textSecondary">No reply yet. It will show here and in your notifications.</Text>
        )}
      </View>
      <View>
        <SectionHeader title="Anything to add?" />
        <OperatorContact campusPhone={operatorSmsNumber} smsText={`About Campus Ride report ${sequenceNumber}: `} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: spacing.sm },
  thread: { flexGrow: 1, gap: spacing.md },
});
