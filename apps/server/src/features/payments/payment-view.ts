import type { Payment } from '@campus-ride/domain/payments/schemas';
import type { AppConfig } from '../../context.ts';
import type { PaymentState } from './queries.ts';
import { canStartAttempt } from './start-payment-attempt.ts';

const NATIVE_URL_PREFIX = 'campusride://';
const DEFAULT_DECLINE_REASON = 'Your mobile money network declined the payment.';

export function buildPagePath({ pageToken }: PaymentState): string {
  return `/pay/${pageToken}`;
}

export function buildReturnUrl(config: AppConfig, { id, returnTarget }: PaymentState): string {
  const prefix = returnTarget === 'native' ? NATIVE_URL_PREFIX : `${config.riderWebUrl}/`;
  return `${prefix}checkout/${id}`;
}

export function findDeclineReason({ status, attempt }: PaymentState): string | null {
  return status === 'declined' ? (attempt?.message ?? DEFAULT_DECLINE_REASON) : null;
}

export function buildPaymentView(config: AppConfig, payment: PaymentState): Payment {
  return {
    id: payment.id,
    status: payment.status,
    amountPesewas: payment.amountPesewas,
    passTerms: payment.passProduct,
    declineReason: findDeclineReason(payment),
    canStartAttempt: canStartAttempt(payment),
    pageUrl: `${config.publicUrl}${buildPagePath(payment)}`,
    returnUrl: buildReturnUrl(config, payment),
  };
}
