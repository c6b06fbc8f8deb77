import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseSettings } from '@campus-ride/server/settings';
import { expect, test } from 'vitest';

const RELEASED_SETTINGS = parseEnv(readFileSync(new URL('release-1.0.0/settings.env', import.meta.url), 'utf8'));

test.for(Object.entries(RELEASED_SETTINGS))('%s is read as in release 1.0.0', ([name, expected]) => {
  const settings = parseSettings(RELEASED_SETTINGS);

  const valueByName = { ...settings, ...settings.kannel, ...settings.turn };
  expect(String(valueByName[name])).toBe(expected);
});
