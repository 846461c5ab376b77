const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Lets the whole app run against a real server. */
module.exports = class extends NativeEnvironment {
  #timeouts = new Set();

  async setup() {
    await super.setup();
    // The preset replaces Node's network classes with stubs.
    this.global.nodeGlobals = { fetch, WebSocket, AbortController };
    this.global.setTimeout = (callback, delayMs, ...parameters) => {
      const timeout = setTimeout(() => callback(...parameters), delayMs);
      this.#timeouts.add(timeout);
      return timeout;
    };
  }

  /** Cancels pending timeouts as the end of the app's process would. The query cache sets some for five minutes. */
  async teardown() {
    this.#timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
