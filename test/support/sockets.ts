import { once } from 'node:events';
import { WebSocket } from 'ws';

interface SocketMessage extends Record<string, unknown> {
  type: string;
}

/** Sends the `authenticate` message if `sessionToken` is given. The socket closes with the server. */
export async function openTestSocket(server: { url: string }, path: string, sessionToken?: string) {
  const socket = new WebSocket(server.url + path);
  const messages: SocketMessage[] = [];
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');

  function sendMessage(message: unknown) {
    socket.send(JSON.stringify(message));
  }

  /** Returns the first matching message, whether it arrived before or after the call. */
  async function waitForMessage(type: string, isMatch: (message: SocketMessage) => boolean = () => true) {
    for (;;) {
      const match = messages.find((message) => message.type === type && isMatch(message));
      if (match) return match;
      const result = await Promise.race([once(socket, 'message'), closeCode]);
      if (typeof result === 'number')
        throw new Error(`${path} closed with code ${result} before a matching ${type} message`);
    }
  }

  if (sessionToken !== undefined) sendMessage({ type: 'authenticate', token: sessionToken });
  return { socket, messages, closeCode, sendMessage, waitForMessage };
}

/** Resolves once the `/user` socket is subscribed. */
export async function openUserSocket(server: { url: string }, user: { sessionToken: string }) {
  const socket = await openTestSocket(server, '/user', user.sessionToken);
  await socket.waitForMessage('heartbeat');
  return socket;
}
