import { isSosOpen } from '@campus-ride/domain/sos/sos-rules';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { Button } from '@campus-ride/ui/components/buttons/button';
import { ListRow } from '@campus-ride/ui/components/containers/list-row';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Badge } from '@campus-ride/ui/components/symbols/badge';
import { SectionHeader } from '@campus-ride/ui/components/text/section-header';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../errors/get-error-message';
import { QueryFallback } from '../query/query-fallback';
import { loadNextPage } from '../query/use-paged-query';
import { useStoredValue } from '../runtime/use-stored-value';
import { useServerTime } from '../time/use-server-time';
import { useSosHistoryQuery } from './queries';
import { openSosScreen } from './sos-routes';
import { buildServerView, buildStoredView, type SosView } from './sos-view';
import { CONTACT_STATUS_LABELS } from './status-labels';
import { STORED_SOS_EVENTS } from './stored-sos-events';

export function SosHistory(): ReactElement {
  const historyQuery = useSosHistoryQuery();
  const [storedEvents] = useStoredValue(STORED_SOS_EVENTS);
  const now = useServerTime(MINUTE_MS);

  const events = historyQuery.data ?? [];
  // The server can hold an event whose response never reached the device.
  const unloggedEvents = storedEvents.filter(
    ({ id, isLogged }) => !isLogged && !events.some((event) => event.id === id),
  );
  const views = [
    ...unloggedEvents.map(buildStoredView),
    ...events.map((event) => buildServerView(event, storedEvents, now)),
  ];

  return (
    <View>
      <SectionHeader title="SOS history" />
      {views.map((view, index) => (
        <HistoryRow key={view.event.id} view={view} now={now} hasDivider={index < views.length - 1} />
      ))}
      {!historyQuery.data && (
        <QueryFallback
          query={historyQuery}
          skeleton={<ListSkeleton accessibilityLabel="Loading your SOS history" rowCount={2} />}
        />
      )}
      {historyQuery.data && views.length === 0 && (
        <ListRow icon={ShieldCheck} iconTone="primary" title="No alerts" subtitle="Any SOS you send will show here" />
      )}
      {historyQuery.isFetchNextPageError && <Banner tone="warning" title={getErrorMessage(historyQuery.error)} />}
      {historyQuery.hasNextPage && (
        <Button
          label="Show older alerts"
          variant="text"
          isLoading={historyQuery.isFetchingNextPage}
          onPress={() => loadNextPage(historyQuery)}
        />
      )}
    </View>
  );
}

function HistoryRow({ view, now, hasDivider }: { view: SosView; now: Date; hasDivider: boolean }): ReactElement {
  const { id, report } = view.event;
  const isOpen = isSosOpen(report, now);
  const statuses = new Set([report.wasComposerOpened ? 'composerOpened' : null, view.contactStatus] as const);
  const statusLabels = [...statuses].map((status) => status && CONTACT_STATUS_LABELS[status].label);
  const title = formatDayAndTime(report.triggeredAt, now);
  const subtitle = [...statusLabels, report.isMarkedSafe && 'Marked safe'].filter(Boolean).join(' · ');

  return (
    <ListRow
      icon={report.isMarkedSafe ? ShieldCheck : ShieldAlert}
      iconTone={isOpen ? 'danger' : 'neutral'}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={isOpen ? `${title}, ${subtitle}, Active` : undefined}
      trailing={isOpen && <Badge label="Active" tone="danger" />}
      hasChevron
      hasDivider={hasDivider}
      onPress={() => openSosScreen(id)}
    />
  );
}
