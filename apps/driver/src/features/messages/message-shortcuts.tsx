import { useIsConnected } from '@campus-ride/client/connection/use-connection-status';
import { formatMessageStatus } from '@campus-ride/client/messages/format-message-status';
import { openMessages } from '@campus-ride/client/messages/message-routes';
import { PresetChips } from '@campus-ride/client/messages/preset-chips';
import { useConversation } from '@campus-ride/client/messages/use-conversation';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { IconButton } from '@campus-ride/ui/components/buttons/icon-button';
import { Text } from '@campus-ride/ui/components/text/text';
import { spacing } from '@campus-ride/ui/theme/tokens';
import { useLayout } from '@campus-ride/ui/theme/use-layout';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPeerName } from './format-peer-name';
import { listPresets } from './list-presets';

/** Sends a preset with one tap, without leaving the map. */
export function MessageShortcuts({ waypoint }: { waypoint: DriverWaypoint }): ReactElement {
  const { bookingId } = waypoint;
  const conversation = useConversation({ bookingId, rideId: null });
  const isConnected = useIsConnected();
  const { isNarrow } = useLayout();
  // A second row of presets would cover the map.
  const presetCount = isNarrow ? 1 : 2;
  const lastMessage = conversation.messages.at(-1);

  return (
    <View style={styles.shortcuts}>
      <View style={styles.row}>
        <IconButton
          icon={MessageCircle}
          variant="filled"
          accessibilityLabel={`Message ${formatPeerName(waypoint)}`}
          onPress={() => openMessages(bookingId)}
        />
        <PresetChips presets={listPresets(waypoint).slice(0, presetCount)} conversation={conversation} />
      </View>
      {lastMessage?.isOwn && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatMessageStatus(lastMessage, isConnected)} · “{lastMessage.text}”
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
