import { ClosedConversationScreen } from '@campus-ride/client/messages/closed-conversation-screen';
import { ConversationScreen } from '@campus-ride/client/messages/conversation-screen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { findNextWaypoint } from '../driver-state/find-next-waypoint';
import { useDriverState } from '../driver-state/use-driver-state';
import { formatPeerName } from './format-peer-name';
import { listPresets } from './list-presets';

export function MessagesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const waypoint = findNextWaypoint(useDriverState(), id);

  if (!waypoint) return <ClosedConversationScreen />;
  return (
    <ConversationScreen
      bookingId={waypoint.bookingId}
      rideId={null}
      title={formatPeerName(waypoint)}
      presets={listPresets(waypoint)}
    />
  );
}
