import { openTestAppFactory, type TestApp, type TestAppFactory } from '../create-test-app.ts';
import type { TestServerOptions } from '../start-test-server.ts';
import { endAppProcess } from './app-process';

let factory: TestAppFactory | undefined;
let runningApp: TestApp | undefined;

export async function releaseTestApp() {
  await endAppProcess();
  await runningApp?.close();
  runningApp = undefined;
}

export function closeTestAppFactory() {
  return factory?.close();
}

/** Provides a server on a freshly restored database until the test ends. Call it once per test. */
export async function startTestApp(options?: TestServerOptions) {
  factory ??= await openTestAppFactory();
  runningApp = await (options ? factory.createApp(options) : factory.acquireApp());
  return runningApp;
}
