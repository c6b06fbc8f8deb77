import { expect, test } from 'vitest';
import { formatCedis } from './format-cedis.ts';

test.for([
  [0, 'GH₵0'],
  [700, 'GH₵7'],
  [466, 'GH₵4.66'],
  [2050, 'GH₵20.50'],
  [100_000, 'GH₵1,000'],
  [-100, '−GH₵1'],
])('formats %i pesewas as %s', ([amountPesewas, expected]) => {
  expect(formatCedis(amountPesewas)).toBe(expected);
});
