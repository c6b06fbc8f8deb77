import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Screen } from '@campus-ride/ui/layout/screen';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '../profile/use-profile';
import { QueryFallback } from '../query/query-fallback';
import { useStoredValue } from '../runtime/use-stored-value';
import { useServerTime } from '../time/use-server-time';
import { CallEmergencyButton } from './call-emergency-button';
import { NoContactScreen } from './no-contact-screen';
import { useSosEventQuery } from './queries';
import { SosEventScreen } from './sos-event-screen';
import { SAFETY_PATH } from './sos-routes';
import { buildServerView, buildStoredView } from './sos-view';
import { STORED_SOS_EVENTS } from './stored-sos-events';

/** Only displays an event. Opening the route, by a link or a reload, never raises one. */
export function SosScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { trustedContact } = useProfile();

  if (id) return <SosEventLoader eventId={id} />;
  return trustedContact ? <Redirect href={SAFETY_PATH} /> : <NoContactScreen />;
}

/** The event can be on the device, on the server or on both. */
function SosEventLoader({ eventId }: { eventId: string }): ReactElement {
  const [storedEvents] = useStoredValue(STORED_SOS_EVENTS);
  const storedEvent = storedEvents.find(({ id }) => id === eventId);
  const eventQuery = useSosEventQuery(eventId, storedEvent?.isLogged ?? true);
  const now = useServerTime();

  if (eventQuery.data) return <SosEventScreen view={buildServerView(eventQuery.data, storedEvents, now)} now={now} />;
  if (storedEvent) return <SosEventScreen view={buildStoredView(storedEvent)} now={now} />;

  return (
    <Screen title="SOS" navigation="close" footer={<CallEmergencyButton />}>
      <QueryFallback
        query={eventQuery}
        skeleton={<ListSkeleton accessibilityLabel="Loading the alert" rowCount={3} />}
      />
    </Screen>
  );
}
