import { configure } from '@testing-library/react-native';

const TIMER_RESOLUTION_MS = 5;

// React's development build captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The app's timers follow real time, and `advanceAppTime` can also move them forward.
  jest.useFakeTimers({
    advanceTimers: TIMER_RESOLUTION_MS,
    doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  // Socket messages from the real server arrive at any moment, so they cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterAll(() => jest.useRealTimers());
