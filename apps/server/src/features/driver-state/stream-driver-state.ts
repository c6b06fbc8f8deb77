import type { UserServerMessage } from '@campus-ride/domain/user-socket/socket-messages';
import type { AppContext } from '../../context.ts';
import type { SocketConnection } from '../../realtime/socket-connection.ts';
import type { DriverSession } from '../drivers/duty-session.ts';
import { driverChangedTopic } from '../drivers/mark-driver-changed.ts';
import { findStateVersion } from './find-state-version.ts';
import { getDriverState } from './get-driver-state.ts';

export async function streamDriverState(
  context: AppContext,
  connection: SocketConnection<UserServerMessage>,
  driver: DriverSession,
): Promise<void> {
  let sentVersion = 0;

  async function sendState(): Promise<void> {
    const state = await getDriverState(context, driver);
    sentVersion = state.version;
    connection.send({ type: 'driverState', state });
  }

  connection.subscribe(driverChangedTopic, driver.id, async ({ version }) => {
    if (version > sentVersion) await sendState();
  });
  await sendState();
  connection.startHeartbeat(() => findStateVersion(context.database, driver.id));
}
