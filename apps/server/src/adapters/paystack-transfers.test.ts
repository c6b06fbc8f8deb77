import { buildPaystackResponse, createScriptedGateway } from '@campus-ride/test-support/paystack-gateway';
import { describe, expect, test } from 'vitest';
import { type TransferRequest, PaymentGatewayError } from '../features/payments/payment-gateway.ts';

const TRANSFER: TransferRequest = {
  reference: '0b6f1a52-3c1e-4c57-9d0b-5f4f6f0c2a11',
  amountPesewas: 1190,
  recipientName: 'Kwame Mensah',
  network: 'telecel',
  phone: '+233201234987',
};
const RECIPIENT = { statusCode: 201, ...buildPaystackResponse({ recipient_code: 'RCP_1' }) };
const REJECTION = { statusCode: 400, body: { status: false, message: 'Refused' } };

describe('startTransfer', () => {
  test('sends the documented requests', async () => {
    const { gateway, requests } = await createScriptedGateway([
      RECIPIENT,
      buildPaystackResponse({ status: 'pending' }),
    ]);

    await gateway.startTransfer(TRANSFER);

    expect(requests).toMatchObject([
      {
        url: '/transferrecipient',
        body: {
          type: 'mobile_money',
          name: 'Kwame Mensah',
          account_number: '0201234987',
          bank_code: 'VOD',
          currency: 'GHS',
        },
      },
      {
        url: '/transfer',
        body: { source: 'balance', amount: 1190, currency: 'GHS', recipient: 'RCP_1', reference: TRANSFER.reference },
      },
    ]);
  });

  test.for([
    { subject: 'recipient', responses: [REJECTION] },
    { subject: 'transfer', responses: [RECIPIENT, REJECTION] },
  ])('reports a rejected $subject', async ({ responses }) => {
    const { gateway } = await createScriptedGateway(responses);

    expect(await gateway.startTransfer(TRANSFER)).toEqual({ status: 'rejected', message: 'Refused' });
  });

  test.for([401, 429, 500])('reports an unknown outcome for status %i', async (statusCode) => {
    const { gateway } = await createScriptedGateway([RECIPIENT, { ...REJECTION, statusCode }]);

    await expect(gateway.startTransfer(TRANSFER)).rejects.toThrow(PaymentGatewayError);
  });
});

describe('verifyTransfer', () => {
  test.for([
    ['success', { status: 'paid', feePesewas: 100 }],
    ['pending', { status: 'pending' }],
    ['received', { status: 'pending' }],
    ['otp', { status: 'pending', message: expect.stringContaining('OTP') }],
    ['failed', { status: 'failed' }],
    ['abandoned', { status: 'failed' }],
    ['blocked', { status: 'failed' }],
    ['rejected', { status: 'failed' }],
    ['reversed', { status: 'reversed' }],
  ] as const)('maps data.status %s', async ([status, expected]) => {
    const { gateway } = await createScriptedGateway([buildPaystackResponse({ status, fee_charged: '100' })]);

    expect(await gateway.verifyTransfer(TRANSFER.reference)).toMatchObject(expected);
  });

  test('returns null for an unknown reference', async () => {
    const { gateway } = await createScriptedGateway([{ statusCode: 404, body: { message: 'Transfer not found' } }]);

    expect(await gateway.verifyTransfer(TRANSFER.reference)).toBeNull();
  });
});

test('getBalance returns the GHS balance', async () => {
  const { gateway } = await createScriptedGateway([
    buildPaystackResponse([
      { currency: 'NGN', balance: 5 },
      { currency: 'GHS', balance: 642_000 },
    ]),
  ]);

  expect(await gateway.getBalance()).toBe(642_000);
});
