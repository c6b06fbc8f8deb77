import { randomInt } from 'node:crypto';

export function generateNumericCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}
