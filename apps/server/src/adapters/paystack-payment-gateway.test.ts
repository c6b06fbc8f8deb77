import {
  PAYSTACK_SECRET_KEY,
  signPaystackWebhook,
  startScriptedPaystackServer,
} from '@campus-ride/test-support/paystack-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { PaymentGatewayError, type ChargeRequest } from '../features/payments/payment-gateway.ts';
import { createPaystackPaymentGateway } from './paystack-payment-gateway.ts';

const CHARGE: ChargeRequest = {
  reference: 'ref-1',
  amountPesewas: 2050,
  email: 'ama@example.edu.gh',
  network: 'mtn',
  phone: '+233551234987',
};
const PAY_OFFLINE = { body: { status: true, data: { status: 'pay_offline', display_text: 'Approve the prompt' } } };
const ONGOING = { body: { status: true, data: { status: 'ongoing' } } };
const RATE_LIMITED = { statusCode: 429, headers: { 'x-ratelimit-reset': '30' }, body: { status: false } };

async function createGateway(responses: Parameters<typeof startScriptedPaystackServer>[0], timeoutMs?: number) {
  const server = await startScriptedPaystackServer(responses);
  onTestFinished(server.close);
  const clock = { timeMs: 0, now: () => new Date(clock.timeMs) };
  const gateway = createPaystackPaymentGateway({
    baseUrl: server.url,
    secretKey: PAYSTACK_SECRET_KEY,
    clock,
    timeoutMs,
  });
  return { gateway, clock, requests: server.requests };
}

describe('startCharge', () => {
  test('sends the documented request', async () => {
    const { gateway, requests } = await createGateway([PAY_OFFLINE]);

    await gateway.startCharge(CHARGE);

    expect(requests).toEqual([
      {
        method: 'POST',
        url: '/charge',
        authorization: 'Bearer sk_test_local',
        body: {
          email: 'ama@example.edu.gh',
          amount: 2050,
          currency: 'GHS',
          reference: 'ref-1',
          mobile_money: { phone: '0551234987', provider: 'mtn' },
        },
      },
    ]);
  });

  test.for([
    ['telecel', 'vod'],
    ['at', 'atl'],
  ] as const)('sends network %s as provider %s', async ([network, provider]) => {
    const { gateway, requests } = await createGateway([PAY_OFFLINE]);

    await gateway.startCharge({ ...CHARGE, network });

    expect(requests).toMatchObject([{ body: { mobile_money: { provider } } }]);
  });

  test.for([
    ['pay_offline', PAY_OFFLINE, { status: 'awaitingApproval', message: 'Approve the prompt' }],
    [
      'send_otp',
      { body: { status: true, data: { status: 'send_otp', display_text: 'Dial *110#' } } },
      { status: 'awaitingCode', message: 'Dial *110#' },
    ],
    ['pending', { body: { status: true, data: { status: 'pending' } } }, { status: 'processing' }],
    ['success', { body: { status: true, data: { status: 'success' } } }, { status: 'processing' }],
    [
      'failed',
      { body: { status: true, data: { status: 'failed', message: 'Low balance' } } },
      { status: 'declined', message: 'Low balance' },
    ],
    [
      'failed with status 400',
      { statusCode: 400, body: { message: 'Charge attempted', data: { status: 'failed', message: 'Low balance' } } },
      { status: 'declined', message: 'Low balance' },
    ],
    [
      'duplicate_reference',
      { statusCode: 400, body: { status: false, code: 'duplicate_reference' } },
      { status: 'processing' },
    ],
    ['429', RATE_LIMITED, { status: 'declined', message: 'Mobile money is busy right now. Try again in a minute.' }],
  ] as const)('maps the response %s', async ([, response, expected]) => {
    const { gateway } = await createGateway([response]);

    expect(await gateway.startCharge(CHARGE)).toMatchObject(expected);
  });

  test.for([
    { statusCode: 401, body: { status: false, message: 'Invalid key' } },
    { statusCode: 502, body: '<html>Bad gateway</html>' },
  ])('reports an unknown outcome for status $statusCode', async (response) => {
    const { gateway } = await createGateway([response]);

    await expect(gateway.startCharge(CHARGE)).rejects.toThrow(PaymentGatewayError);
  });

  test('reports an unknown outcome after a timeout', async () => {
    const { gateway } = await createGateway([], 50);

    await expect(gateway.startCharge(CHARGE)).rejects.toThrow(PaymentGatewayError);
  });
});

describe('submitCode', () => {
  test('sends the documented request', async () => {
    const { gateway, requests } = await createGateway([PAY_OFFLINE]);

    await gateway.submitCode('ref-1', '123456');

    expect(requests).toMatchObject([{ url: '/charge/submit_otp', body: { otp: '123456', reference: 'ref-1' } }]);
  });

  test('reports a rejected code', async () => {
    const { gateway } = await createGateway([{ statusCode: 400, body: { status: false, message: 'Invalid OTP' } }]);

    expect(await gateway.submitCode('ref-1', '000000')).toEqual({ status: 'codeRejected' });
  });
});

describe('verifyCharge', () => {
  test.for([
    ['success', { status: 'succeeded', amountPesewas: 2050, currency: 'GHS', feePesewas: 0 }],
    ['failed', { status: 'declined', message: 'Reason' }],
    ['reversed', { status: 'declined', message: 'Reason' }],
    ['abandoned', { status: 'incomplete' }],
    ['timeout', { status: 'declined', message: 'Reason' }],
    ['ongoing', { status: 'incomplete' }],
    ['pending', { status: 'pending' }],
    ['processing', { status: 'pending' }],
    ['queued', { status: 'pending' }],
  ] as const)('maps data.status %s', async ([status, expected]) => {
    const data = { status, amount: 2050, currency: 'GHS', message: null, gateway_response: 'Reason' };
    const { gateway } = await createGateway([{ body: { status: true, data } }]);

    expect(await gateway.verifyCharge('ref-1')).toEqual(expected);
  });

  test('reports an unknown reference', async () => {
    const { gateway } = await createGateway([
      { statusCode: 400, body: { message: 'Transaction reference not found.' } },
    ]);

    expect(await gateway.verifyCharge('ref-1')).toEqual({ status: 'notFound' });
  });

  test('sends no request between a 429 and the reset time', async () => {
    const { gateway, clock, requests } = await createGateway([RATE_LIMITED, ONGOING]);
    await expect(gateway.verifyCharge('ref-1')).rejects.toThrow(PaymentGatewayError);

    clock.timeMs = 29_999;

    await expect(gateway.verifyCharge('ref-1')).rejects.toThrow(PaymentGatewayError);
    expect(requests).toMatchObject([{ method: 'GET', url: '/transaction/verify/ref-1' }]);
  });

  test('resumes at the reset time of a 429', async () => {
    const { gateway, clock } = await createGateway([RATE_LIMITED, ONGOING]);
    await expect(gateway.verifyCharge('ref-1')).rejects.toThrow(PaymentGatewayError);

    clock.timeMs = 30_000;

    expect(await gateway.verifyCharge('ref-1')).toEqual({ status: 'incomplete' });
  });
});

describe('parseWebhook', () => {
  const body = '{ "event": "charge.success", "data": { "reference": "ref-1" } }';

  test.for([
    ['no signature', {}],
    ['a malformed signature', { 'x-paystack-signature': 'abc' }],
    ['the signature of the reserialised body', signPaystackWebhook(JSON.stringify(JSON.parse(body)))],
  ] as const)('rejects %s', async ([, headers]) => {
    const { gateway } = await createGateway([]);

    expect(gateway.parseWebhook({ rawBody: Buffer.from(body), headers })).toEqual({ type: 'invalidSignature' });
  });

  test('ignores an event that names no reference', async () => {
    const { gateway } = await createGateway([]);
    const refundBody = '{"event":"refund.processed","data":{}}';

    const event = gateway.parseWebhook({ rawBody: Buffer.from(refundBody), headers: signPaystackWebhook(refundBody) });

    expect(event).toEqual({ type: 'ignored' });
  });
});
