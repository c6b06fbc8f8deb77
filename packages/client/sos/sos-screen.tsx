import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '../profile/use-profile';
import { QueryFallback } from '../query/query-fallback';
import { useStoredValue } from '../runtime/use-stored-value';
import { useServerTime } from '../time/use-server-time';
import { AlertScreen } from './alert-screen';
import { buildEventView, buildStoredAlertView } from './alert-view';
import { CallEmergencyButton } from './call-emergency-button';
import { NoContactScreen } from './no-contact-screen';
import { useSosEventQuery } from './queries';
import { SAFETY_PATH } from './sos-routes';
import { STORED_ALERTS } from './stored-alerts';

/** Only displays an alert. Opening the route, by a link or a reload, never raises one. */
export function SosScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { trustedContact } = useProfile();

  if (id) return <AlertLoader alertId={id} />;
  return trustedContact ? <Redirect href={SAFETY_PATH} /> : <NoContactScreen />;
}

/** `alertId` identifies a stored alert or a server event. */
function AlertLoader({ alertId }: { alertId: string }): ReactElement {
  const [storedAlerts] = useStoredValue(STORED_ALERTS);
  const storedAlert = storedAlerts.find((alert) => alert.id === alertId);
  const eventQuery = useSosEventQuery(storedAlert ? storedAlert.eventId : alertId);
  const now = useServerTime();

  if (eventQuery.data) return <AlertScreen view={buildEventView(eventQuery.data, storedAlerts, now)} now={now} />;
  if (storedAlert) return <AlertScreen view={buildStoredAlertView(storedAlert)} now={now} />;

  return (
    <Screen title="SOS" navigation="close" footer={<CallEmergencyButton />}>
      <QueryFallback
        query={eventQuery}
        skeleton={<ListSkeleton accessibilityLabel="Loading the alert" rowCount={3} />}
      />
    </Screen>
  );
}
