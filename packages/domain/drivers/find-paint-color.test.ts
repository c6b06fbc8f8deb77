import { expect, test } from 'vitest';
import { findPaintColor } from './find-paint-color.ts';

test.for([
  ['Red', '#CF2E26'],
  ['METALLIC BLUE', '#2A66C8'],
  ['Dark blue', '#22386B'],
  ['blue-black', '#22386B'],
  ['Ash', '#8B9298'],
  ['Wine red', '#7A1F2E'],
  ['Green and white', '#238B52'],
  ['Two-coloured', undefined],
])('maps %s to %s', ([colorName, expected]) => {
  expect(findPaintColor(colorName)).toBe(expected);
});
