const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Exposes Node's module loader and network clients, which the Expo preset replaces with stubs. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { require, fetch, WebSocket };
    // `waitFor` would otherwise fast-forward the fake timers while the server responds in real time.
    this.global.process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
  }
};
