import { spawn, type SpawnOptions } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import getPort, { portNumbers } from 'get-port';
import retryOperation from 'p-retry';

const START_TIMEOUT_MS = 90_000;
const MAX_OUTPUT_LINE_COUNT = 1000;

// Below the ephemeral range, from which a concurrent test could get the port before the child process binds it.
const PORT_RANGE = { min: 20_000, max: 32_000 };

export async function findFreePorts(portCount: number) {
  const ports: number[] = [];
  while (ports.length < portCount) {
    const firstPort = randomInt(PORT_RANGE.min, PORT_RANGE.max);
    ports.push(await getPort({ host: '127.0.0.1', port: portNumbers(firstPort, PORT_RANGE.max) }));
  }
  return ports;
}

/** Rejects unless the loopback port accepts a connection. */
export async function checkPort(port: number) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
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
