import { isSosOpen } from '@campus-ride/domain/sos/sos-rules';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useStoredValue } from '../runtime/use-stored-value';
import { useServerTime } from '../time/use-server-time';
import { useOpenSosEventQuery } from './queries';
import { openSosScreen } from './sos-routes';
import { buildServerView } from './sos-view';
import { compareNewestFirst, STORED_SOS_EVENTS } from './stored-sos-events';

/** Shows the user's open SOS, whichever of their devices raised it. */
export function OpenSosBanner(): ReactElement | null {
  const [storedEvents] = useStoredValue(STORED_SOS_EVENTS);
  const serverEvent = useOpenSosEventQuery().data;
  const now = useServerTime(MINUTE_MS);

  const events = serverEvent ? [...storedEvents, buildServerView(serverEvent, storedEvents, now).event] : storedEvents;
  const [event] = events.filter(({ report }) => isSosOpen(report, now)).sort(compareNewestFirst);
  if (!event) return null;

  return (
    <ActionBanner
      tone="danger"
      icon={ShieldAlert}
      title="Your SOS is on"
      message={event.isLogged ? 'End it when you’re safe.' : 'It hasn’t reached campus staff yet.'}
      actionLabel="Open"
      onPress={() => openSosScreen(event.id)}
    />
  );
}
