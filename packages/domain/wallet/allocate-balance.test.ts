import { expect, test } from 'vitest';
import { allocateBalance } from './allocate-balance.ts';

const EARLIER = { amountDuePesewas: 1400, pickupAt: '2027-01-11T10:00:00Z', isReserved: false, isCashExpected: false };
const LATER = { ...EARLIER, amountDuePesewas: 700, pickupAt: '2027-01-12T10:00:00Z' };

test('funds every charge from an exact balance', () => {
  expect(allocateBalance(2100, [EARLIER, LATER])).toEqual({ unfundedCharges: [], remainingPesewas: 0 });
});

test('funds the earliest pickup first', () => {
  expect(allocateBalance(2099, [LATER, EARLIER]).unfundedCharges).toEqual([LATER]);
});

test('funds a reserved fare before an earlier pickup', () => {
  expect(allocateBalance(2000, [EARLIER, { ...LATER, isReserved: true }]).unfundedCharges).toEqual([EARLIER]);
});

test('an unfunded charge takes none of the balance', () => {
  expect(allocateBalance(1000, [EARLIER, LATER])).toEqual({ unfundedCharges: [EARLIER], remainingPesewas: 300 });
});

test('a charge that is expected in cash does not displace a funded one', () => {
  const cashCharge = { ...EARLIER, isCashExpected: true };

  expect(allocateBalance(2000, [cashCharge, LATER]).unfundedCharges).toEqual([cashCharge]);
});
