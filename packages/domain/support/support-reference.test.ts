import { expect, test } from 'vitest';
import { parseSupportReference } from './support-reference.ts';

test.for(['K7M-4QX', 'k7m4qx', ' k7m 4qx\n', 'K7M–4QX', '#K7M-4QX', 'K 7 M 4 Q X', '\u200bK7M-4QX'])(
  'normalises %j',
  (text) => {
    expect(parseSupportReference(text)).toBe('K7M-4QX');
  },
);

test.for(['', 'K7M-4Q', 'K7M-4QXX', 'K7M-4Q0', '0241234567'])('rejects %j', (text) => {
  expect(parseSupportReference(text)).toBeNull();
});
