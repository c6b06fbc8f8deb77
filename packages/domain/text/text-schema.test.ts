import { expect, test } from 'vitest';
import { nameSchema } from './text-schema.ts';

test('collapses white space', () => {
  expect(nameSchema.parse('  Ama\u00a0\n Owusu ')).toBe('Ama Owusu');
});

test.for(['Ɛsi Ɔbɛng', 'Kofi 🚕'])('keeps "%s" unchanged', (name) => {
  expect(nameSchema.parse(name)).toBe(name);
});

test.for([
  ['blank text', '   '],
  ['a NUL character', 'Ama\0'],
  ['an unpaired surrogate', 'Ama\ud83d'],
  ['61 characters', 'a'.repeat(61)],
])('rejects %s', ([, text]) => {
  expect(nameSchema.safeParse(text).success).toBe(false);
});
