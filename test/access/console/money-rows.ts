import { randomUUID } from 'node:crypto';
import { REASON, type ConsoleRow } from './console-row.ts';

const PERIOD = { from: '2027-01-01', to: '2027-01-31' };

// prettier-ignore
export const MONEY_ROWS: ConsoleRow[] = [
  ['GET /api/console/campuses/:campusId/money', 'admin'],
  ['GET /api/console/campuses/:campusId/money/csv', 'admin'],
  ['GET /api/console/campuses/:campusId/money/gateway-balance', 'admin'],
  ['GET /api/console/campuses/:campusId/money/ledger-audit', 'admin'],
  ['POST /api/console/campuses/:campusId/money/ledger-audit', 'admin'],
  ['GET /api/console/campuses/:campusId/payouts', 'admin', () => ({ query: { cursor: randomUUID() } })],
  ['POST /api/console/drivers/:id/payouts', 'admin', ({ driver }) => ({ id: driver.id, body: { id: randomUUID(), method: 'transfer', amountPesewas: 100, reason: REASON } })],
  ['GET /api/console/campuses/:campusId/payments', 'admin', () => ({ query: { status: 'awaitingCode' } })],
  ['POST /api/console/payments/:id/credit', 'admin', ({ payment }) => ({ id: payment.id, body: { id: randomUUID(), amountPesewas: 100, reason: REASON } })],
  ['GET /api/console/campuses/:campusId/refunds-due', 'admin'],
  ['POST /api/console/refunds-due/:id/send', 'admin', ({ refundDue }) => ({ id: refundDue.id, body: { id: randomUUID(), network: 'mtn', reason: REASON } })],
  ['POST /api/console/refunds-due/:id/mark-paid', 'admin', ({ refundDue }) => ({ id: refundDue.id, body: { id: randomUUID(), reason: REASON } })],
  ['GET /api/console/campuses/:campusId/report', 'admin', () => ({ query: PERIOD })],
  ['GET /api/console/campuses/:campusId/report/csv', 'admin', () => ({ query: { ...PERIOD, by: 'stop' } })],
];
