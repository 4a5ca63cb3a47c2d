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
unregister();

/**
 * Loads the server and the client with Node, outside the React Native sandbox, where they have real
 * sockets and SQLite. setup.ts makes the sandbox import these same modules.
 */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeModuleByName = nodeModuleByName;
  }
};
