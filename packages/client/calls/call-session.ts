import { answerCallEndpoint, endCallEndpoint, startCallEndpoint } from '@campus-ride/domain/calls/endpoints';
import type { CallEndReason, IceConfiguration } from '@campus-ride/domain/calls/schemas';
import type { CallClientMessage, CallServerMessage } from '@campus-ride/domain/calls/socket-messages';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CallAudio, CallConnection } from '../device-types/call-media-types';
import { hasErrorCode } from '../errors/classify-error';
import { reportUnexpectedError } from '../errors/report-unexpected-error';
import type { AppRuntime } from '../runtime/app-runtime';
import { getCallOutcome, type CallOutcome, type CallState } from './call-state';

/** One call on this device, from dialing or ringing until it ends. */
export class CallSession {
  readonly id: string;
  readonly store: StoreApi<CallState>;
  readonly #runtime: AppRuntime;
  readonly #sendMessage: (message: CallClientMessage) => void;
  #audio: CallAudio | null = null;
  #connection: CallConnection | null = null;
  #isKnownToServer: boolean;
  #lastStep = Promise.resolve();

  constructor(runtime: AppRuntime, sendMessage: (message: CallClientMessage) => void, initialState: CallState) {
    this.id = initialState.call.id;
    this.store = createStore(() => initialState);
    this.#runtime = runtime;
    this.#sendMessage = sendMessage;
    this.#isKnownToServer = initialState.phase === 'incoming';
  }

  hasEnded(): boolean {
    return this.store.getState().phase === 'ended';
  }

  dialPeer(): void {
    this.#enqueueStep(async () => {
      if (!(await this.#openAudio())) return;
      this.#isKnownToServer = true;
      const body = { id: this.id, bookingId: this.store.getState().call.bookingId };
      const { call, iceConfiguration } = await this.#runtime.api.request(startCallEndpoint, { body });
      this.#createConnection(iceConfiguration);
      this.#updateState({ call, phase: 'ringing' });
    });
  }

  /** The callee makes the offer, because the caller's connection is certain to exist by then. */
  answerCall(): void {
    if (this.store.getState().phase !== 'incoming') return;
    this.#updateState({ phase: 'connecting' });
    this.#enqueueStep(async () => {
      if (!(await this.#openAudio())) return;
      this.#createConnection(await this.#runtime.api.request(answerCallEndpoint, { params: { id: this.id } }));
      await this.#connection?.sendOffer();
    });
  }

  hangUp(): void {
    this.endCall(this.store.getState().phase === 'incoming' ? 'declined' : 'hungUp', 'dismissed');
  }

  /** Ends the call here, and reports `reason` to the other participant. */
  endCall(reason: CallEndReason, outcome = getCallOutcome(this.store.getState().phase, reason)): void {
    if (this.hasEnded()) return;
    this.#closeSession(outcome);

    // The request must follow one in flight that starts the call. If it is lost, the other device times out.
    this.#lastStep
      .then(async () => {
        if (!this.#isKnownToServer) return;
        await this.#runtime.api.request(endCallEndpoint, { params: { id: this.id }, body: { reason } });
      })
      .catch((error: unknown) => reportUnexpectedError(this.#runtime.services.errorReporter, error));
  }

  setMuted(isMuted: boolean): void {
    this.#audio?.setMuted(isMuted);
    this.#updateState({ isMuted });
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    if (this.#audio) this.#runtime.services.callMedia.setSpeakerOn?.(isSpeakerOn);
    this.#updateState({ isSpeakerOn });
  }

  /** Called on each socket heartbeat, because Android stops JavaScript timers while the screen is locked. */
  sendKeepAlive(): void {
    if (this.store.getState().phase === 'active') this.#sendMessage({ type: 'callKeepAlive', callId: this.id });
  }

  handleMessage(message: Exclude<CallServerMessage, { type: 'callIncoming' }>): void {
    if (message.callId !== this.id) return;
    if (message.type === 'callEnded')
      return this.#closeSession(getCallOutcome(this.store.getState().phase, message.reason));

    this.#enqueueStep(async () => {
      const { phase } = this.store.getState();
      if (message.type === 'callSignal') await this.#connection?.receiveSignal(message.signal);
      else if (phase === 'ringing') this.#updateState({ phase: 'connecting' });
      else if (phase === 'incoming') this.#closeSession('dismissed');
    });
  }

  /** Resolves to false if the call cannot continue. */
  async #openAudio(): Promise<boolean> {
    const audio = await this.#runtime.services.callMedia.openAudio();
    if (!audio) this.endCall('declined', 'microphoneDenied');
    if (this.hasEnded()) {
      audio?.close();
      return false;
    }

    const { isMuted, isSpeakerOn } = this.store.getState();
    this.#audio = audio;
    if (isMuted) this.setMuted(true);
    if (isSpeakerOn) this.setSpeakerOn(true);
    return true;
  }

  #createConnection(iceConfiguration: IceConfiguration): void {
    if (!this.#audio) return;
    this.#connection = this.#audio.createConnection(iceConfiguration, {
      onSignal: (signal) => this.#sendMessage({ type: 'callSignal', callId: this.id, signal }),
      onStateChange: (state) => {
        if (state === 'failed') this.endCall('dropped');
        else if (state === 'disconnected') this.#updateState({ phase: 'reconnecting' });
        else this.#updateState({ phase: 'active', connectedAtMs: this.store.getState().connectedAtMs ?? Date.now() });
      },
    });
  }

  /** Steps run one at a time, so a signal never reaches a connection that is not ready for it. */
  #enqueueStep(step: () => Promise<void>): void {
    this.#lastStep = this.#lastStep
      .then(() => (this.hasEnded() ? undefined : step()))
      .catch((error: unknown) => {
        if (this.hasEnded()) return;
        reportUnexpectedError(this.#runtime.services.errorReporter, error);
        this.#updateState({ error });
        // CALL_NOT_RINGING can mean that another of the user's devices answered, and that call must continue.
        if (hasErrorCode(error, 'CALL_NOT_RINGING')) this.#closeSession('failed');
        else if (hasErrorCode(error, 'CALL_PEER_BUSY')) this.#closeSession('busy');
        else this.endCall('dropped', 'failed');
      });
  }

  #updateState(changes: Partial<CallState>): void {
    if (!this.hasEnded()) this.store.setState(changes);
  }

  #closeSession(outcome: CallOutcome): void {
    this.#updateState({ phase: 'ended', outcome });
    this.#audio?.close();
    this.#audio = null;
    this.#connection = null;
  }
}
