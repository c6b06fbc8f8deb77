import { expect, test } from 'vitest';
import { composeOnePartSms, fitsOneSmsPart, formatSmsName } from './compose-sms.ts';

test.for(['محمد علي', '王伟', '阿卜杜·热合曼', 'Σοφία', '🌸', null])('identifies %s by the phone number', (name) => {
  expect(formatSmsName(name, '+233241234567')).toBe('024 123 4567');
});

test('keeps the Latin part of a name', () => {
  expect(formatSmsName('王伟 Wang Wei', '+233241234567')).toBe('Wang Wei');
});

test.for([
  { text: 'a'.repeat(160), expected: true },
  { text: 'a'.repeat(161), expected: false },
  { text: `${'a'.repeat(159)}[`, expected: false },
])('counts septets to decide whether text %# fits one part', ({ text, expected }) => {
  expect(fitsOneSmsPart(text)).toBe(expected);
});

test('shortens a name until the SMS fits one part', () => {
  const link = 'x'.repeat(150);

  expect(composeOnePartSms('Ama Owusu-Ansah', (name) => `${name} ${link}`)).toBe(`Ama Owusu ${link}`);
});
