const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Exposes Node's own network classes, which the preset replaces with stubs, so tests can reach a real server. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, WebSocket, AbortController };
  }
};
