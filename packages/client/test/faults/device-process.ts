import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The process was killed before it responded, so the command may or may not have taken effect. */
export class DeviceKilledError extends Error {}

/** One device whose client runs in a child process. Its directory outlives each process. */
export class DeviceProcess {
  readonly directory = mkdtempSync(join(tmpdir(), 'messenger-device-'));
  /** The stack of each error that the client passed to reportError. */
  readonly reportedErrors = [];
  private readonly pendingCommandById = new Map();
  private child;
  private exited;
  private exitError;

  constructor(readonly proxy) {
    this.startClient();
  }

  runCommand(commandName, argument?) {
    if (this.exitError) {
      return Promise.reject(new Error(`cannot run ${commandName}: no process`, { cause: this.exitError }));
    }
    return new Promise((resolve, reject) => {
      const commandId = randomUUID();
      this.pendingCommandById.set(commandId, { resolve, reject });
      // A send fails only if the process has ended, and handleExit then rejects the command.
      this.child.send({ commandId, commandName, argument }, () => undefined);
    });
  }

  async killAndRestartClient() {
    // Starting inside the exit event leaves no moment in which a command finds no process.
    this.child.once('exit', () => this.startClient());
    await this.killClient();
  }

  async close() {
    await this.killClient();
    await this.proxy.close();
    rmSync(this.directory, { recursive: true });
  }

  private killClient() {
    this.child.kill('SIGKILL');
    return this.exited;
  }

  private startClient() {
    this.exitError = undefined;
    this.child = fork(join(import.meta.dirname, 'device-main.ts'), [this.proxy.url, this.directory], {
      execArgv: ['--import', 'tsx'],
    });
    this.child.on('message', (response) => this.handleResponse(response));
    this.child.once('exit', (exitCode, signal) => this.handleExit(exitCode ?? signal));
    this.exited = new Promise((resolve) => this.child.once('exit', resolve));
  }

  private handleResponse({ commandId, result, error, reportedError }) {
    if (reportedError) this.reportedErrors.push(reportedError);
    const command = this.pendingCommandById.get(commandId);
    this.pendingCommandById.delete(commandId);
    if (error) command?.reject(new Error(error));
    else command?.resolve(result);
  }

  private handleExit(exitStatus) {
    this.exitError = this.child.killed
      ? new DeviceKilledError()
      : new Error(`the client process crashed with exit status ${exitStatus}`);
    for (const command of this.pendingCommandById.values()) command.reject(this.exitError);
    this.pendingCommandById.clear();
  }
}
