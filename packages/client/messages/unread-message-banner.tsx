import { formatTime } from '@campus-ride/domain/time/campus-time';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, type ReactElement } from 'react';
import { openMessages } from './message-routes';
import type { ConversationId } from './queries';
import { useConversation } from './use-conversation';

interface UnreadMessageBannerProps extends ConversationId {
  isPickedUp: boolean;
}

/** Shows the newest unread message in full, so that reading it needs no tap. */
export function UnreadMessageBanner({ isPickedUp, ...conversationId }: UnreadMessageBannerProps): ReactElement | null {
  const { unreadMessages, markRead } = useConversation(conversationId);
  const wasPickedUpRef = useRef(isPickedUp);
  const message = unreadMessages.at(-1);

  // The pickup makes the messages before it obsolete.
  useEffect(() => {
    if (isPickedUp && !wasPickedUpRef.current) markRead();
    wasPickedUpRef.current = isPickedUp;
  }, [isPickedUp, markRead]);

  if (!message) return null;
  const detail = unreadMessages.length > 1 ? `${unreadMessages.length} new messages` : formatTime(message.writtenAt);
  return (
    <ActionBanner
      tone="primary"
      icon={MessageCircle}
      title={`${message.senderName} · ${detail}`}
      message={message.text}
      actionLabel="Reply"
      onPress={() => openMessages(conversationId.bookingId)}
    />
  );
}
