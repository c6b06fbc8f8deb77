import { watchAppFocus } from '@campus-ride/client/runtime/app-focus';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { formatOfferNotification } from '@campus-ride/domain/notifications/format-offer-notification';
import type { OfferAlert } from '../device/driver-services';
import { getCachedDriverState } from './driver-state-cache';

/** Plays the alert while an offer is open. It runs outside React, which Android can unmount in the background. */
export class OfferMonitor {
  readonly #runtime: AppRuntime;
  readonly #offerAlert: OfferAlert;
  #alertOfferId: string | undefined;
  #expiryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  #isMuted = false;

  constructor(runtime: AppRuntime, offerAlert: OfferAlert) {
    this.#runtime = runtime;
    this.#offerAlert = offerAlert;
    runtime.queryClient.getQueryCache().subscribe(() => this.updateAlert());
    watchAppFocus((isFocused) => {
      if (isFocused) this.#dismissStalePush();
    });
  }

  setMuted(isMuted: boolean): void {
    this.#isMuted = isMuted;
    this.updateAlert();
  }

  updateAlert(): void {
    const offer = this.#isMuted ? null : getCachedDriverState(this.#runtime)?.offer;
    const remainingMs = offer ? Date.parse(offer.expiresAt) - this.#runtime.serverClock.now().getTime() : 0;
    const openOfferId = remainingMs > 0 ? offer?.id : undefined;

    clearTimeout(this.#expiryTimeoutId);
    if (openOfferId) this.#expiryTimeoutId = setTimeout(() => this.updateAlert(), remainingMs);

    if (openOfferId === this.#alertOfferId) return;
    if (this.#alertOfferId) this.#offerAlert.stopAlert();
    this.#alertOfferId = openOfferId;
    if (offer && openOfferId) this.#offerAlert.startAlert(formatOfferNotification(offer));
  }

  /** An offer can begin and end while the app is suspended or has no connection. */
  #dismissStalePush(): void {
    const { notifications, errorReporter } = this.#runtime.services;
    if (!this.#alertOfferId) notifications.dismissTaggedNotifications('offers').catch(errorReporter.reportError);
  }
}
