import type { UserServerMessage } from '@campus-ride/domain/user-socket/socket-messages';
import type { AppContext } from '../../context.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';

export function relayCallMessages(
  context: AppContext,
  connection: SocketConnection<UserServerMessage>,
  userId: string,
): void {}
