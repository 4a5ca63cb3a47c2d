import { once } from 'node:events';
import { createServer } from 'node:net';
import { ensureDatabaseExists, getDevelopmentDatabaseUrl } from '@messenger/server/dev/development-database';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '@messenger/server/dev/seed/demo-accounts';
import { ConfigError } from '@messenger/server/src/config';
import { exitWithError } from '@messenger/server/src/process-lifecycle';
import { ip as findNetworkAddress } from 'address';
import { concurrently } from 'concurrently';
import retryOperation from 'p-retry';

const STARTUP_NOTICE_DELAY_MS = 30_000;

async function getFreePort(settingName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[settingName] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1) {
    throw new ConfigError(
      `${settingName} must be a port number, but is "${process.env[settingName] ?? ''}".`,
    );
  }
  try {
    const listener = createServer().listen(port);
    await once(listener, 'listening');
    await once(listener.close(), 'close');
    return port;
  } catch (error) {
    throw new ConfigError(
      `Cannot use port ${port} (${String(error)}).\nFree it, or set ${settingName} to another port.`,
    );
  }
}

async function waitUntilServing(name: string, url: string, signal: AbortSignal): Promise<void> {
  // `tsx watch` keeps running after the server has exited, so concurrently does not report that failure.
  const notice = `Still waiting for ${url}. If [${name}] printed an error above, fix it and restart npm run dev.`;
  const noticeTimeout = setTimeout(() => console.error(notice), STARTUP_NOTICE_DELAY_MS);
  try {
    await retryOperation(() => fetch(url, { signal }), {
      retries: Infinity,
      factor: 1,
      minTimeout: 250,
      signal,
    });
  } finally {
    clearTimeout(noticeTimeout);
  }
}

function printInstructions(serverUrl: string, metroUrl: string, previewPort: number): void {
  const logins = Object.values(DEMO_ACCOUNTS).map((account) => account.login);
  console.log(`
Messaging Stories is running. Press Ctrl-C to stop it.

  Browser preview   http://localhost:${previewPort}
  A second account  http://127.0.0.1:${previewPort}
  Metro (phones)    ${metroUrl}
  Server            ${serverUrl}

  Demo logins       ${logins.join(', ')}
  Password          ${DEMO_PASSWORD}

E-mail codes are printed here.
`);
}

async function main(): Promise<void> {
  const serverPort = await getFreePort('PORT', 3000);
  const metroPort = await getFreePort('METRO_PORT', 8081);
  const previewPort = await getFreePort('PREVIEW_PORT', 8082);
  await ensureDatabaseExists(getDevelopmentDatabaseUrl());

  const address = findNetworkAddress() ?? '127.0.0.1';
  const localServerUrl = `http://127.0.0.1:${serverPort}`;
  const phoneServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${address}:${serverPort}`;
  const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
  const { result } = concurrently(
    [
      {
        name: 'server',
        cwd: 'apps/server',
        command: 'tsx watch --clear-screen=false dev/main.ts',
        env: { PORT: serverPort },
      },
      {
        name: 'metro',
        cwd: 'apps/mobile',
        command: `expo start --dev-client --port ${metroPort}`,
        env: { ...expoEnvironment, EXPO_PUBLIC_SERVER_URL: phoneServerUrl },
      },
      {
        name: 'preview',
        cwd: 'apps/mobile/dev',
        command: `expo start --web --port ${previewPort}`,
        env: { ...expoEnvironment, EXPO_PUBLIC_SERVER_URL: localServerUrl },
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
  );

  const startup = new AbortController();
  // concurrently has already printed the output of a process that failed.
  const allExited = result.catch(() => (process.exitCode = 1)).finally(() => startup.abort());
  await Promise.allSettled([
    waitUntilServing('server', `${localServerUrl}/health`, startup.signal),
    waitUntilServing('metro', `http://127.0.0.1:${metroPort}/status`, startup.signal),
    waitUntilServing('preview', `http://127.0.0.1:${previewPort}`, startup.signal),
  ]);
  if (!startup.signal.aborted) {
    printInstructions(phoneServerUrl, `http://${address}:${metroPort}`, previewPort);
  }
  await allExited;
}

main().catch(exitWithError);
