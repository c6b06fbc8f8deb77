import { expect, test } from 'vitest';
import { nameSchema } from './text-schema.ts';

test('collapses white space', () => {
  expect(nameSchema.parse('  Ama\u00a0\n Owusu ')).toBe('Ama Owusu');
});

test('removes invisible formatting from pasted text', () => {
  expect(nameSchema.parse('\u202aAma\u200b Owusu\u202c')).toBe('Ama Owusu');
});

test.for(['Ɛsi Ɔbɛng', 'Kofi 🚕', 'Esi 👩\u200d🎓'])('keeps "%s" unchanged', (name) => {
  expect(nameSchema.parse(name)).toBe(name);
});

test.for([
  ['blank text', '   '],
  ['a zero-width space', '\u200b'],
  ['a zero-width joiner', '\u200d'],
  ['a Hangul filler', '\u3164'],
  ['a NUL character', 'Ama\0'],
  ['an unpaired surrogate', 'Ama\ud83d'],
  ['61 characters', 'a'.repeat(61)],
])('rejects %s', ([, text]) => {
  expect(nameSchema.safeParse(text).success).toBe(false);
});
