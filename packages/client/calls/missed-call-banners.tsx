import { listMissedCallsEndpoint } from '@campus-ride/domain/calls/endpoints';
import type { Call } from '@campus-ride/domain/calls/schemas';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import { useQuery } from '@tanstack/react-query';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactElement } from 'react';
import { useApi } from '../runtime/use-api';
import { useStartCall } from './use-start-call';

/** One account can use both apps, so `peerRole` selects the calls that belong to this one. */
export function MissedCallBanners({ peerRole }: Pick<Call, 'peerRole'>): ReactElement[] {
  const api = useApi();
  const startCall = useStartCall();
  const { data: calls = [] } = useQuery({
    queryKey: ['missedCalls'],
    queryFn: () => api.request(listMissedCallsEndpoint, {}),
    meta: { isPersisted: false },
  });

  return calls
    .filter((call) => call.peerRole === peerRole)
    .map(({ id, ...caller }) => (
      <ActionBanner
        key={id}
        icon={PhoneMissed}
        title="Missed call"
        message={`From ${caller.peerName}, your ${peerRole}`}
        actionLabel="Call back"
        onPress={() => startCall(caller)}
      />
    ));
}
