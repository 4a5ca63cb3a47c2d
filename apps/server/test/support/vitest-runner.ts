import { type SerializedConfig, TestRunner } from 'vitest';
import { dropIdleDatabases } from './test-database';

/** Adds a cleanup after a worker's last test file, for which Vitest has no other hook. */
export default class DatabaseTestRunner extends TestRunner {
  constructor(config: SerializedConfig) {
    super(config);
    this.onCleanupWorkerContext(dropIdleDatabases);
  }
}
