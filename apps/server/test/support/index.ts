// This module imports vitest. Jest and the benchmarks import the individual files instead.
export * from './http-client';
export * from './mailed-codes';
export * from './row-locks';
export * from './set-up-server';
export * from './test-chats';
export * from './test-media';
export * from './test-socket';
export * from './test-users';
