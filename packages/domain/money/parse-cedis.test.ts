import { expect, test } from 'vitest';
import { parseCedis } from './parse-cedis.ts';

test.each([
  ['20', 2000],
  ['20.50', 2050],
  ['20.5', 2050],
  ['20,50', 2050],
  ['20.', 2000],
  ['19.99', 1999],
  ['1,000', 100_000],
  ['1,000.00', 100_000],
  ['1\u00a0000', 100_000],
  ['GH₵ 20', 2000],
  ['GH¢20', 2000],
  ['ghs 20', 2000],
  ['₵20', 2000],
  [' 20 cedis ', 2000],
  ['20gh', 2000],
  ['20 GHC', 2000],
  ['20 GH₵', 2000],
])('parses %j as %i pesewas', (text, expected) => {
  expect(parseCedis(text)).toBe(expected);
});

test.each(['', 'GH₵', 'twenty', '-20', '20.505', '1.000', '1e3', '2 0', '1,00,0', '$20'])('rejects %j', (text) => {
  expect(parseCedis(text)).toBeNull();
});
