import { cleanup } from '@testing-library/react-native';
import { openTestAppFactory, type TestApp, type TestAppFactory } from '../create-test-app.ts';
import type { TestServerOptions } from '../start-test-server.ts';
import { waitUntilAppIdle } from './app-activity';

let factory: TestAppFactory | undefined;
let runningApp: TestApp | undefined;

afterEach(async () => {
  await cleanup();
  await waitUntilAppIdle();
  await runningApp?.close();
  runningApp = undefined;
});

afterAll(() => factory?.close());

/** Starts a server on a freshly restored database, and closes it when the test ends. Call it once per test. */
export async function startTestApp(options?: TestServerOptions) {
  factory ??= await openTestAppFactory();
  runningApp = await factory.createApp(options);
  return runningApp;
}
