const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { register } = require('tsx/cjs/api');

const NODE_MODULE_NAMES = [
  '@messenger/client',
  '@messenger/client/test/support/test-device',
  '@messenger/protocol',
  '@messenger/server/src/features/messages/add-message',
  '@messenger/server/test/support/mailed-codes',
  '@messenger/server/test/support/test-games',
  '@messenger/server/test/support/test-server',
  'rxjs',
  'sharp',
  'zod',
];

const unregister = register();
const nodeModuleByName = new Map(NODE_MODULE_NAMES.map((name) => [name, require(name)]));
const { waitForDatabaseTimers } = require('@messenger/client/test/support/test-device');
const { dropIdleDatabases } = require('@messenger/server/test/support/test-database');
unregister();

// Jest warns unless a worker exits within 500 ms, and Node takes longer to free the heap of a full run.
// The event fires only when no timer or socket is left, so Jest still reports a leaked one.
process.once('beforeExit', () => process.exit());

/**
 * Loads the server and the client with Node, outside the React Native sandbox, where they have real
 * sockets and SQLite. setup.ts makes the sandbox import these same modules.
 */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeModuleByName = nodeModuleByName;
    // In a bundle, Babel inlines this variable.
    this.global.process.env.EXPO_OS = config.projectConfig.testEnvironmentOptions.platform;
  }

  /** Jest cannot clear the timers of these modules, and warns if one keeps its process running. */
  async teardown() {
    await Promise.all([dropIdleDatabases(), waitForDatabaseTimers()]);
    await super.teardown();
  }
};
