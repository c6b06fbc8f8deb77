import { expect, test } from 'vitest';
import { convertToGsm7 } from './convert-to-gsm7.ts';

test.each([
  ['the cedi sign', 'Pay GH₵7', 'Pay GHS 7'],
  ['Akan letters', 'Ɛsi Ɔpɔku Asɛm', 'Esi Opoku Asem'],
  ['Ewe letters', 'Eʋe Ɖzifa Ŋutɔ', 'Eve Dzifa Nuto'],
  ['typographic punctuation', 'Ama’s ride — “now”…', 'Ama\'s ride - "now"...'],
  ['an accent outside the alphabet', 'Zoë', 'Zoe'],
  ['a combining accent', 'Rene\u0301', 'René'],
  ['a no-break space', '7:30\u202Fam', '7:30 am'],
])('converts %s', (_description, text, expected) => {
  expect(convertToGsm7(text)).toBe(expected);
});

test('removes an emoji', () => {
  expect(convertToGsm7('Mum❤️')).toBe('Mum');
});

test('leaves a link unchanged', () => {
  expect(convertToGsm7('https://rides.example/t/a_B-9?q=5.6,-0.1')).toBe('https://rides.example/t/a_B-9?q=5.6,-0.1');
});
