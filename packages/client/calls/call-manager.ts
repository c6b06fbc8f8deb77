import { getIncomingCallEndpoint } from '@campus-ride/domain/calls/endpoints';
import type { Call } from '@campus-ride/domain/calls/schemas';
import type { CallClientMessage } from '@campus-ride/domain/calls/socket-messages';
import type { UserServerMessage } from '@campus-ride/domain/user-socket/socket-messages';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { reportUnexpectedError } from '../errors/report-unexpected-error';
import type { AppRuntime } from '../runtime/app-runtime';
import { CallSession } from './call-session';
import { createCallState, type CallState } from './call-state';

type MessageSender = (message: CallClientMessage) => void;

/** Holds the device's one call, and routes socket messages to it. */
export class CallManager {
  readonly store = createStore<{ session: CallSession | null }>(() => ({ session: null }));
  readonly #runtime: AppRuntime;
  #sendMessage: MessageSender | null = null;

  constructor(runtime: AppRuntime) {
    this.#runtime = runtime;
  }

  setMessageSender(sendMessage: MessageSender): void {
    this.#sendMessage = sendMessage;
  }

  startCall(callee: Omit<Call, 'id'>): void {
    if (this.store.getState().session?.hasEnded() === false) return;
    this.#openSession(createCallState({ ...callee, id: randomUUID() }, 'dialing')).dialPeer();
  }

  /** Also hangs up a call in progress. */
  dismissCall(): void {
    this.store.getState().session?.hangUp();
    this.store.setState({ session: null });
  }

  handleMessage(message: UserServerMessage): void {
    if (message.type === 'callIncoming') this.#receiveCall(message.call);
    else if (message.type === 'heartbeat') this.store.getState().session?.sendKeepAlive();
    else if ('callId' in message) this.store.getState().session?.handleMessage(message);
  }

  /** Applies a ring that started or stopped while the socket was closed, as when a call's push opens the app. */
  async checkIncomingCall(): Promise<void> {
    const { session } = this.store.getState();
    try {
      const { call } = await this.#runtime.api.request(getIncomingCallEndpoint, {});
      if (call) this.#receiveCall(call);
      else if (session?.store.getState().phase === 'incoming') session.endCall('noAnswer');
    } catch (error) {
      // After a failed request the caller sees "No answer", as for any unreachable callee.
      reportUnexpectedError(this.#runtime.services.errorReporter, error);
    }
  }

  #receiveCall(call: Call): void {
    const { session } = this.store.getState();
    if (session?.id === call.id) return;
    // The server rings only a user with no open call, so it has refused or ended any other call on this device.
    session?.hangUp();
    this.#openSession(createCallState(call, 'incoming'));
  }

  #openSession(initialState: CallState): CallSession {
    const session = new CallSession(this.#runtime, (message) => this.#sendMessage?.(message), initialState);
    this.store.setState({ session });
    return session;
  }
}
