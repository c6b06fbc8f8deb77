import { configure } from '@testing-library/react-native';
import { installAppClock } from './app-clock';

// React's development build captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  installAppClock();
  // Socket messages from the real server arrive at any moment, so they cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterAll(() => jest.useRealTimers());
