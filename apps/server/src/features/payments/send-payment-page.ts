import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import { formatPaymentSuccess } from '@campus-ride/domain/payments/format-payment-success';
import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { MOBILE_MONEY_NAMES } from '@campus-ride/domain/wallet/mobile-money-network';
import type { FastifyReply } from 'fastify';
import type { AppConfig } from '../../context.ts';
import { sendPage } from '../../pages/send-page.ts';
import { findDeclineReason, type PaymentState } from '../payment-records/queries.ts';
import { canAbandonAttempt } from './cancel-payment.ts';
import { buildPagePath, buildReturnUrl } from './payment-view.ts';
import { canStartAttempt } from './start-payment-attempt.ts';

/** What the payer submitted, with the text of each field's error. */
interface FormState {
  values?: { network: string; phone: string };
  errors?: { network?: string; phone?: string; code?: string };
}

function selectTemplate(payment: PaymentState): string {
  if (canStartAttempt(payment)) return 'payment-details';
  if (payment.status !== 'pending') return 'payment-result';
  return payment.attempt?.status === 'awaitingCode' ? 'payment-code' : 'payment-pending';
}

export function sendPaymentPage(
  reply: FastifyReply,
  config: AppConfig,
  payment: PaymentState,
  form: FormState = {},
): FastifyReply {
  const { attempt } = payment;
  return sendPage(reply, selectTemplate(payment), {
    status: payment.status,
    supportReference: payment.supportReference,
    amount: formatCedis(payment.amountPesewas),
    itemName: payment.passProduct ? formatPassName(payment.passProduct) : 'Wallet top-up',
    successText: formatPaymentSuccess(payment.amountPesewas, payment.passProduct),
    networkNames: MOBILE_MONEY_NAMES,
    values: form.values ?? { network: attempt?.network ?? '', phone: formatPhoneNumber(attempt?.phone ?? '') },
    errors: form.errors ?? {},
    isAwaitingApproval: attempt?.status === 'awaitingApproval',
    canChangeNumber: canAbandonAttempt(payment),
    instructions: attempt?.message,
    declineReason: findDeclineReason(payment),
    pagePath: buildPagePath(payment),
    returnUrl: buildReturnUrl(config, payment),
  });
}
