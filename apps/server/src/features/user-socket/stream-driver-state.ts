import type { UserServerMessage } from '@campus-ride/domain/user-socket/socket-messages';
import type { AppContext } from '../../context.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';

export async function streamDriverState(
  context: AppContext,
  connection: SocketConnection<UserServerMessage>,
  driverId: string,
): Promise<void> {}
