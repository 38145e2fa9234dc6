const { JSDOM } = require('jsdom');
const { LOOPBACK_HOST } = require('../../dev/emulators.js');
const { createDevContext } = require('../../dev/serverContext.js');
const { TestBackend } = require('../support/backend.js');
const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

// Created outside the sandbox, because firebase-admin does not load under the React Native preset.
const testBackend = new TestBackend(createDevContext());

// After a transport error, Firestore probes a public host. Tests must stay on loopback.
async function fetchFromLoopback(url, options) {
  if (new URL(url).hostname !== LOOPBACK_HOST) throw new Error(`Blocked a request to ${url}`);
  return fetch(url, options);
}

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.testBackend = testBackend;
    this.window = new JSDOM('', { url: `http://${LOOPBACK_HOST}` }).window;
    const { XMLHttpRequest } = this.window;
    this.global.nodeNetworking = { fetch: fetchFromLoopback, XMLHttpRequest };
  }

  async teardown() {
    this.window.close();
    await super.teardown();
  }
};
