import { configure } from '@testing-library/react-native';
import { installAppClock } from './app-clock';
import { closeTestAppFactory, releaseTestApp } from './start-test-app';
import { setWindowSize } from './window-size';

configure({ asyncUtilTimeout: 30_000 });

// React captures a stack trace for 10,000 elements in each second of this clock, which takes a tenth of a test's time.
performance.now = () => 0;

beforeEach(() => {
  installAppClock();
  setWindowSize();
  // Socket messages from the real server arrive at any moment, so they cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(releaseTestApp);

afterAll(async () => {
  jest.useRealTimers();
  await closeTestAppFactory();
});
