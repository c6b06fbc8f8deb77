import { formatTime } from '@campus-ride/domain/time/campus-time';
import type { ConversationMessage } from './use-conversation';

export function formatMessageStatus(
  { isOwn, isUnsent, senderName, writtenAt }: ConversationMessage,
  isConnected: boolean,
): string {
  if (isUnsent) return isConnected ? 'Sending…' : 'Not sent yet';
  return `${isOwn ? 'Sent' : senderName} · ${formatTime(writtenAt)}`;
}
