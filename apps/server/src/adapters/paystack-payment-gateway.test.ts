import { createScriptedGateway, buildPaystackResponse } from '@campus-ride/test-support/paystack-gateway';
import { signPaystackWebhook } from '@campus-ride/test-support/paystack-server';
import { describe, expect, test } from 'vitest';
import { PaymentGatewayError, type ChargeRequest } from '../features/payments/payment-gateway.ts';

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

describe('startCharge', () => {
  test('sends the documented request', async () => {
    const { gateway, requests } = await createScriptedGateway([PAY_OFFLINE]);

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
    const { gateway, requests } = await createScriptedGateway([PAY_OFFLINE]);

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
    [
      'timeout',
      buildPaystackResponse({ status: 'timeout', message: 'Timed out' }),
      { status: 'declined', message: 'Timed out' },
    ],
    ['send_pin', buildPaystackResponse({ status: 'send_pin' }), { status: 'declined' }],
    ['open_url', buildPaystackResponse({ status: 'open_url' }), { status: 'declined' }],
    ['429', RATE_LIMITED, { status: 'declined', message: 'Mobile money is busy right now. Try again in a minute.' }],
  ] as const)('maps the response %s', async ([, response, expected]) => {
    const { gateway } = await createScriptedGateway([response]);

    expect(await gateway.startCharge(CHARGE)).toMatchObject(expected);
  });

  test.for([
    { statusCode: 401, body: { status: false, message: 'Invalid key' } },
    { statusCode: 502, body: '<html>Bad gateway</html>' },
  ])('reports an unknown outcome for status $statusCode', async (response) => {
    const { gateway } = await createScriptedGateway([response]);

    await expect(gateway.startCharge(CHARGE)).rejects.toThrow(PaymentGatewayError);
  });

  test('reports an unknown outcome after a timeout', async () => {
    const { gateway } = await createScriptedGateway([], 50);

    await expect(gateway.startCharge(CHARGE)).rejects.toThrow(PaymentGatewayError);
  });
});

describe('submitCode', () => {
  test('sends the documented request', async () => {
    const { gateway, requests } = await createScriptedGateway([PAY_OFFLINE]);

    await gateway.submitCode('ref-1', '123456');

    expect(requests).toMatchObject([{ url: '/charge/submit_otp', body: { otp: '123456', reference: 'ref-1' } }]);
  });

  test('reports a rejected code', async () => {
    const { gateway } = await createScriptedGateway([
      { statusCode: 400, body: { status: false, message: 'Invalid OTP' } },
    ]);

    expect(await gateway.submitCode('ref-1', '000000')).toEqual({ status: 'codeRejected' });
  });
});

describe('verifyCharge', () => {
  test.for([
    ['success', { status: 'succeeded', amountPesewas: 2050, currency: 'GHS', feePesewas: 0 }],
    ['failed', { status: 'declined', message: 'Reason' }],
    ['reversed', { status: 'declined', message: expect.stringContaining('went back') }],
    ['abandoned', { status: 'incomplete' }],
    ['timeout', { status: 'declined', message: 'Reason' }],
    ['ongoing', { status: 'incomplete' }],
    ['pending', { status: 'pending' }],
    ['processing', { status: 'pending' }],
    ['queued', { status: 'pending' }],
  ] as const)('maps data.status %s', async ([status, expected]) => {
    const data = { status, amount: 2050, currency: 'GHS', message: null, gateway_response: 'Reason' };
    const { gateway } = await createScriptedGateway([{ body: { status: true, data } }]);

    expect(await gateway.verifyCharge('ref-1')).toEqual(expected);
  });

  test.for([
    [
      { amount: 2040, requested_amount: 2000, fees: 40 },
      { amountPesewas: 2000, feePesewas: 0 },
    ],
    [
      { amount: '2040', requested_amount: '2000', fees: '40' },
      { amountPesewas: 2000, feePesewas: 0 },
    ],
    [
      { amount: 2000, requested_amount: 2000, fees: 39 },
      { amountPesewas: 2000, feePesewas: 39 },
    ],
    [
      { amount: 1500, requested_amount: 2000, fees: null },
      { amountPesewas: 1500, feePesewas: 0 },
    ],
  ] as const)('maps the amounts %j', async ([amounts, expected]) => {
    const { gateway } = await createScriptedGateway([
      buildPaystackResponse({ status: 'success', currency: 'GHS', ...amounts }),
    ]);

    expect(await gateway.verifyCharge('ref-1')).toMatchObject(expected);
  });

  test('reports an unknown reference', async () => {
    const { gateway } = await createScriptedGateway([
      { statusCode: 400, body: { message: 'Transaction reference not found.' } },
    ]);

    expect(await gateway.verifyCharge('ref-1')).toEqual({ status: 'notFound' });
  });

  test('sends no request between a 429 and the reset time', async () => {
    const { gateway, clock, requests } = await createScriptedGateway([RATE_LIMITED, ONGOING]);
    await expect(gateway.verifyCharge('ref-1')).rejects.toThrow(PaymentGatewayError);

    clock.timeMs = 29_999;

    await expect(gateway.verifyCharge('ref-1')).rejects.toThrow(PaymentGatewayError);
    expect(requests).toMatchObject([{ method: 'GET', url: '/transaction/verify/ref-1' }]);
  });

  test('resumes at the reset time of a 429', async () => {
    const { gateway, clock } = await createScriptedGateway([RATE_LIMITED, ONGOING]);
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
    const { gateway } = await createScriptedGateway([]);

    expect(gateway.parseWebhook({ rawBody: Buffer.from(body), headers })).toEqual({ type: 'invalidSignature' });
  });

  test('ignores an event that names no reference', async () => {
    const { gateway } = await createScriptedGateway([]);
    const refundBody = '{"event":"refund.processed","data":{}}';

    const event = gateway.parseWebhook({ rawBody: Buffer.from(refundBody), headers: signPaystackWebhook(refundBody) });

    expect(event).toEqual({ type: 'ignored' });
  });
});
