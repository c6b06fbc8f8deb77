import { focusManager, useQueryClient } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import type { AppName } from '../device-types/device-services';
import { useShowNotification } from '../notifications/use-show-notification';
import { useUserMessages } from '../realtime/user-socket';
import { getMessagesPath } from './message-routes';
import { cacheSocketMessage } from './queries';
import { useMessageOutbox } from './use-message-outbox';

/** Sends and receives messages whichever screen is open. As a component, it does not re-render the stack. */
export function MessageSync({ appName }: { appName: AppName }): null {
  const queryClient = useQueryClient();
  const pathname = usePathname();
  const showNotification = useShowNotification(appName);
  useMessageOutbox();

  useUserMessages((socketMessage) => {
    if (socketMessage.type !== 'message') return;
    const { target, message } = socketMessage;
    cacheSocketMessage(queryClient, target.id, message);

    const isOnScreen = focusManager.isFocused() && pathname === getMessagesPath(target.id);
    if (message.isOwn || isOnScreen) return;
    const { id, senderName: title, text: body, writtenAt: createdAt } = message;
    showNotification({ id, kind: 'message', title, body, target, isRead: false, createdAt });
  });
  return null;
}
