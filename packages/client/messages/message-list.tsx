import { MessageBubble } from '@campus-ride/ui/components/containers/message-bubble';
import { Banner } from '@campus-ride/ui/components/states/banner';
import { EmptyState } from '@campus-ride/ui/components/states/empty-state';
import { ListSkeleton } from '@campus-ride/ui/components/states/list-skeleton';
import { Text } from '@campus-ride/ui/components/text/text';
import { screenPadding, spacing } from '@campus-ride/ui/theme/tokens';
import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsConnected } from '../connection/use-connection-status';
import { formatMessageStatus } from './format-message-status';
import type { Conversation } from './use-conversation';

const PRIVACY_NOTE =
  'Your number stays hidden. Campus staff can read these messages after a report, a safety alert or a payment problem.';

interface MessageListProps {
  conversation: Conversation;
  peerCard: ReactNode;
}

export function MessageList({ conversation, peerCard }: MessageListProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isConnected = useIsConnected();
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      aria-label="Messages"
      aria-live="polite"
      tabIndex={0}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      {peerCard}
      <ListHeader conversation={conversation} />
      {conversation.messages.map((message) => (
        <MessageBubble
          key={message.id}
          isOwn={message.isOwn}
          text={message.text}
          caption={formatMessageStatus(message, isConnected)}
        />
      ))}
    </ScrollView>
  );
}

function ListHeader({ conversation: { query, messages } }: { conversation: Conversation }): ReactElement {
  if (query.isLoading) return <ListSkeleton accessibilityLabel="Loading messages" rowCount={2} />;
  if (!query.data)
    return <Banner title="Earlier messages haven’t loaded. Try again" onPress={() => void query.refetch()} />;
  if (messages.length === 0)
    return <EmptyState illustration="notifications" title="No messages yet" message={PRIVACY_NOTE} />;
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
      {PRIVACY_NOTE}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: screenPadding, paddingVertical: spacing.sm },
  note: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
