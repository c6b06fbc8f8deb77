import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { expect, test } from 'vitest';
import { withHttpTimeouts } from './with-http-timeouts.ts';

const EXPO_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('expo/package.json'));

// The file that `expo prebuild` starts from.
const TEMPLATE_SOURCE = execFileSync(
  'tar',
  ['-xOzf', 'template.tgz', 'package/android/app/src/main/java/com/helloworld/MainApplication.kt'],
  { cwd: EXPO_DIRECTORY, encoding: 'utf8' },
);

async function applyPlugin(contents: string) {
  const config = withHttpTimeouts({ name: 'Test', slug: 'test' });
  const result = await config.mods.android.mainApplication({ ...config, modRequest: {}, modResults: { contents } });
  return result.modResults.contents;
}

test.each([
  ['connectTimeout', 10],
  ['readTimeout', 15],
  ['writeTimeout', 15],
  ['pingInterval', 15],
])('sets the OkHttp client’s %s to %i s', async (setting, seconds) => {
  expect(await applyPlugin(TEMPLATE_SOURCE)).toContain(`.${setting}(${seconds}, TimeUnit.SECONDS)`);
});

test('installs the client factory before React Native loads', async () => {
  expect(await applyPlugin(TEMPLATE_SOURCE)).toMatch(/setOkHttpClientFactory.+loadReactNative\(this\)/s);
});

test('changes nothing in a second prebuild', async () => {
  const source = await applyPlugin(TEMPLATE_SOURCE);

  expect(await applyPlugin(source)).toBe(source);
});

test('fails the prebuild when the template has no onCreate', async () => {
  await expect(applyPlugin('package app.test')).rejects.toThrow('Failed to match');
});
