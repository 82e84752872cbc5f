const { TestEnvironment } = require('jest-environment-node');
const { WebSocket } = require('ws');

/** React Native's environment, plus Node's network APIs, which jest-expo replaces with stubs. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  #timeouts = [];

  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, WebSocket };
    // React passes an uncaught render error to this function; without it, the error is lost.
    this.global.reportError = (error) => this.global.console.error(error);
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.#timeouts.push(timeout);
      return timeout;
    };
  }

  /** Ends the app's timeouts, such as the query cache's eviction, as closing the app would. */
  async teardown() {
    this.#timeouts.forEach(clearTimeout);
    await super.teardown();
  }
};
