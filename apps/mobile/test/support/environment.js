const { TestEnvironment } = require('jest-environment-node');
const { WebSocket } = require('ws');

/** React Native's environment, plus Node's network APIs, which jest-expo replaces with stubs. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, WebSocket };
  }
};
