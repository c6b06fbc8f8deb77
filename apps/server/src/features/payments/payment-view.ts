import type { Payment } from '@campus-ride/domain/payments/schemas';
import type { AppConfig } from '../../context.ts';
import { findDeclineReason, type PaymentState } from '../payment-records/queries.ts';
import { canStartAttempt } from './start-payment-attempt.ts';

const NATIVE_URL_PREFIX = 'campusride://';

export function buildPagePath({ pageToken }: PaymentState): string {
  return `/pay/${pageToken}`;
}

export function buildReturnUrl(config: AppConfig, { id, returnTarget }: PaymentState): string {
  const prefix = returnTarget === 'native' ? NATIVE_URL_PREFIX : `${config.riderWebUrl}/`;
  return `${prefix}checkout/${id}`;
}

export function buildPaymentView(config: AppConfig, payment: PaymentState): Payment {
  return {
    id: payment.id,
    supportReference: payment.supportReference,
    status: payment.status,
    amountPesewas: payment.amountPesewas,
    passTerms: payment.passProduct,
    productId: payment.passProduct?.id ?? null,
    declineReason: findDeclineReason(payment),
    isAwaitingCode: payment.status === 'pending' && payment.attempt?.status === 'awaitingCode',
    attemptCount: payment.attempt?.attemptNumber ?? 0,
    payerPhone: payment.attempt?.phone ?? null,
    canStartAttempt: canStartAttempt(payment),
    pageUrl: `${config.publicUrl}${buildPagePath(payment)}`,
    returnUrl: buildReturnUrl(config, payment),
  };
}
