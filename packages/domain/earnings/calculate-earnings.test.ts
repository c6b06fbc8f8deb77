import { expect, test } from 'vitest';
import { calculateChargeEarnings, calculateNetEarnings } from './calculate-earnings.ts';

test('commission rounds down to a pesewa', () => {
  const terms = { commissionBasisPoints: 1500, passSeatEarningsPesewas: null };

  expect(calculateChargeEarnings(terms, { amountDuePesewas: 466, passCoverPesewas: 0 }).commissionPesewas).toBe(69);
});

test.for([
  { passSeatEarningsPesewas: null, passCoverPesewas: 800, expected: 800 },
  { passSeatEarningsPesewas: 600, passCoverPesewas: 800, expected: 600 },
  { passSeatEarningsPesewas: 600, passCoverPesewas: 400, expected: 400 },
])(
  'a pass seat with a limit of $passSeatEarningsPesewas and a cover of $passCoverPesewas earns $expected',
  ({ passSeatEarningsPesewas, passCoverPesewas, expected }) => {
    const terms = { commissionBasisPoints: 0, passSeatEarningsPesewas };

    expect(calculateNetEarnings(terms, [{ amountDuePesewas: 0, passCoverPesewas }])).toBe(expected);
  },
);
