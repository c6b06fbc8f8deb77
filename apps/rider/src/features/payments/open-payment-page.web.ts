import type { Payment } from '@campus-ride/domain/payments/schemas';

/** A new tab preserves the trip that the rider is planning. If the browser blocks it, this tab navigates instead. */
export function openPaymentPage({ pageUrl }: Payment): Promise<void> {
  if (!window.open(pageUrl, '_blank')) window.location.assign(pageUrl);
  return Promise.resolve();
}
