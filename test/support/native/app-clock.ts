const TICK_MS = 5;

// Days behind the server's clock, so that a screen that uses the device's time fails its test.
const DEVICE_START_TIME = '2027-01-01T15:00:00Z';

/** Makes the app's timers follow real time, which `waitFor` needs in order to poll. */
export function resumeAppClock() {
  jest.setTimerTickMode({ mode: 'interval', delta: TICK_MS });
}

export function pauseAppClock() {
  jest.setTimerTickMode({ mode: 'manual' });
}

export function installAppClock() {
  jest.useFakeTimers({
    now: Date.parse(DEVICE_START_TIME),
    doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  resumeAppClock();
}
