import { formatPhoneNumber, phoneSchema } from '@campus-ride/domain/phone/phone-number';
import { mobileMoneyNetworkSchema } from '@campus-ride/domain/wallet/mobile-money-network';
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { createPageErrorHandler } from '../../http/handle-error.ts';
import { sendPage } from '../../pages/send-page.ts';
import { findLastPayer, findPayment, type PaymentState } from '../payment-records/queries.ts';
import { abandonPaymentAttempt } from './cancel-payment.ts';
import { buildPagePath } from './payment-view.ts';
import { pollPayment } from './poll-payment.ts';
import { sendPaymentPage } from './send-payment-page.ts';
import { startPaymentAttempt } from './start-payment-attempt.ts';
import { submitPaymentCode } from './submit-payment-code.ts';

interface PageRequest {
  payment: PaymentState;
  body: unknown;
  reply: FastifyReply;
}

const pageParamsSchema = z.object({ pageToken: z.base64url() });
const fieldSchema = z.string().catch('');
const formSchema = z
  .object({ network: fieldSchema, phone: fieldSchema, code: fieldSchema })
  .catch({ network: '', phone: '', code: '' });
const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^[a-z\d]{1,16}$/i);

const MESSAGE_BY_CODE_RESULT = {
  rejected: 'That code isn’t right. Check it and try again.',
  unknown: 'We couldn’t check the code. Try again.',
};

async function showPage(context: AppContext, { payment, reply }: PageRequest): Promise<FastifyReply> {
  const lastPayer = payment.status === 'created' ? await findLastPayer(context.database, payment.userId) : undefined;
  const values = lastPayer && { network: lastPayer.network, phone: formatPhoneNumber(lastPayer.phone ?? '') };
  return sendPaymentPage(reply, context.config, await pollPayment(context, payment), { values });
}

async function submitDetails(context: AppContext, { payment, body, reply }: PageRequest): Promise<FastifyReply> {
  const values = formSchema.parse(body);
  const { data: network } = mobileMoneyNetworkSchema.safeParse(values.network);
  const { data: phone } = phoneSchema.safeParse(values.phone);
  if (!network || !phone) {
    const errors = {
      network: network ? undefined : 'Choose your network.',
      phone: phone ? undefined : 'Enter a Ghanaian mobile number, like 024 123 4567.',
    };
    return sendPaymentPage(reply.status(400), context.config, payment, { values, errors });
  }

  await startPaymentAttempt(context, payment, { network, phone });
  return reply.redirect(buildPagePath(payment), 303);
}

async function submitCode(context: AppContext, { payment, body, reply }: PageRequest): Promise<FastifyReply> {
  const { status, attempt } = payment;
  if (status !== 'pending' || attempt?.status !== 'awaitingCode') return reply.redirect(buildPagePath(payment), 303);

  const { data: code } = codeSchema.safeParse(formSchema.parse(body).code);
  const result = code ? await submitPaymentCode(context, attempt.reference, code) : 'rejected';
  if (result === 'processed') return reply.redirect(buildPagePath(payment), 303);

  const errors = { code: MESSAGE_BY_CODE_RESULT[result] };
  return sendPaymentPage(reply.status(400), context.config, await pollPayment(context, payment), { errors });
}

async function changeNumber(context: AppContext, { payment, reply }: PageRequest): Promise<FastifyReply> {
  await abandonPaymentAttempt(context, payment);
  return reply.redirect(buildPagePath(payment), 303);
}

const PAGE_ROUTES = [
  { method: 'GET', url: '/pay/:pageToken', handleRequest: showPage },
  { method: 'POST', url: '/pay/:pageToken', handleRequest: submitDetails },
  { method: 'GET', url: '/pay/:pageToken/code', handleRequest: showPage },
  { method: 'POST', url: '/pay/:pageToken/code', handleRequest: submitCode },
  { method: 'POST', url: '/pay/:pageToken/change-number', handleRequest: changeNumber },
  { method: 'GET', url: '/pay/:pageToken/change-number', handleRequest: showPage },
] as const;

/** Adds a form body parser to `scope`. */
export async function registerPaymentPageRoutes(scope: FastifyInstance, context: AppContext): Promise<void> {
  await scope.register(formBody);

  for (const { method, url, handleRequest } of PAGE_ROUTES) {
    scope.route({
      method,
      url,
      config: { access: 'public' },
      errorHandler: createPageErrorHandler('payment-error'),
      handler: async ({ params, body }, reply) => {
        const { data: filter } = pageParamsSchema.safeParse(params);
        const payment = filter && (await findPayment(context.database, filter, context.clock.now()));
        if (!payment || !context.paymentGateway) return sendPage(reply.status(404), 'payment-not-found', {});
        return handleRequest(context, { payment, body, reply });
      },
    });
  }
}
