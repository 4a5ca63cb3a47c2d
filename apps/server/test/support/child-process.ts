import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import retryOperation from 'p-retry';

const START_TIMEOUT_MS = 90_000;
const MAX_OUTPUT_LINE_COUNT = 1000;

/** Returns portCount different loopback ports that were free a moment ago. */
export async function findFreePorts(portCount: number) {
  const listeners = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const ports = listeners.map((listener) => (listener.address() as AddressInfo).port);
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return ports;
}

/** Starts command, and retries checkReadiness until it resolves. Rejects with the output if the process exits. */
export async function startProcess(
  command: string,
  commandArguments: string[],
  spawnOptions: SpawnOptions,
  checkReadiness: () => unknown,
) {
  const child = spawn(command, commandArguments, { ...spawnOptions, stdio: ['ignore', 'pipe', 'pipe'] });
  await once(child, 'spawn');

  const outputLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (outputLines.push(line) > MAX_OUTPUT_LINE_COUNT) outputLines.shift();
    });
  }
  const exitController = new AbortController();
  const exited = once(child, 'close').then(([exitCode]) => {
    exitController.abort(new Error(`exit code ${exitCode}`));
    return exitCode;
  });

  /** Returns the exit code, or null if the signal ended the process. */
  function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  try {
    await retryOperation(checkReadiness, {
      retries: Infinity,
      factor: 1,
      minTimeout: 50,
      maxRetryTime: START_TIMEOUT_MS,
      signal: exitController.signal,
    });
  } catch (error) {
    await stopProcess('SIGKILL');
    throw new Error(`${command} did not start (${String(error)}):\n${outputLines.join('\n')}`, {
      cause: error,
    });
  }
  return { child, outputLines, stopProcess };
}
