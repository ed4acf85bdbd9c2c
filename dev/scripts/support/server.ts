import type { ChildProcess } from 'node:child_process';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { getDatabaseUrl } from './database';
import { DATA_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { ALL_INTERFACES_HOST, findFreePort, LOOPBACK_HOST } from './ports';
import { isRunning, runCommand, startProcess, stopProcess } from './processes';
import { buildIfChanged } from './source-files';

const TARGET_DIRECTORY = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
const DEV_BINARY_PATH = path.join(TARGET_DIRECTORY, 'debug/setfolk-dev');
export const RELEASE_BINARY_PATH = path.join(TARGET_DIRECTORY, 'release/setfolk');
const SOURCE_PATTERNS = ['server/Cargo.*', 'server/!(target|tests|benches)/**'];
/** Several background servers run at once, within PostgreSQL's default of 100 connections. */
const BACKGROUND_SETTINGS = { DATABASE_POOL_SIZE: '6', HTTP_WORKER_COUNT: '1' };
const START_TIMEOUT_MS = 600_000;
const HEALTH_POLL_INTERVAL_MS = 100;

/** Further environment variables for the server. */
export type ServerSettings = Record<string, string>;

export interface ServerStorage {
  databaseName: string;
  mediaDirectory: string;
}

export interface ServerAddress {
  host: string;
  /** The host in the media and socket URLs that the server hands to clients. */
  publicHost: string;
  httpPort: number;
  socketPort: number;
}

interface ServerOptions {
  logPath?: string;
  settings?: ServerSettings;
  /** The program and its arguments. The default is the development binary. */
  command?: [string, ...string[]];
}

export interface RunningServer {
  apiUrl: string;
  socketUrl: string;
  process: ChildProcess;
  stop(): Promise<void>;
}

export async function buildServer(): Promise<void> {
  if (!existsSync(DEV_BINARY_PATH)) {
    console.log('Compiling the server. The first build takes several minutes; later ones take seconds.');
  }
  await buildIfChanged(SOURCE_PATTERNS, DEV_BINARY_PATH, () =>
    runCommand('cargo', ['build'], { cwd: SERVER_DIRECTORY }),
  );
}

export async function buildReleaseServer(): Promise<void> {
  await buildIfChanged(SOURCE_PATTERNS, RELEASE_BINARY_PATH, () =>
    runCommand('cargo', ['build', '--release', '--bin', 'setfolk'], { cwd: SERVER_DIRECTORY }),
  );
}

async function waitUntilHealthy(server: RunningServer, logDescription: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (!isRunning(server.process))
      throw new Error(`The server exited during startup; see ${logDescription}`);
    const response = await fetch(`${server.apiUrl}/health`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  await server.stop();
  throw new Error(`The server was not healthy within ${START_TIMEOUT_MS} ms; see ${logDescription}`);
}

/** Starts a server and waits for its health check. It logs to `logPath`, or to the terminal. */
export async function startServer(
  storage: ServerStorage,
  address: ServerAddress,
  { logPath, settings, command: [program, ...args] = [DEV_BINARY_PATH] }: ServerOptions = {},
): Promise<RunningServer> {
  mkdirSync(storage.mediaDirectory, { recursive: true });
  const output = logPath ? openSync(logPath, 'w') : 'inherit';
  const child = startProcess(program, args, {
    stdio: ['ignore', output, output],
    env: {
      ...settings,
      DATABASE_URL: getDatabaseUrl(storage.databaseName),
      MEDIA_DIRECTORY: storage.mediaDirectory,
      HTTP_HOST: address.host,
      HTTP_PORT: String(address.httpPort),
      SOCKET_PORT: String(address.socketPort),
      PUBLIC_URL: `http://${address.publicHost}:${address.httpPort}`,
    },
  });
  if (output !== 'inherit') closeSync(output);

  const clientHost = address.host === ALL_INTERFACES_HOST ? LOOPBACK_HOST : address.host;
  const server = {
    apiUrl: `http://${clientHost}:${address.httpPort}`,
    socketUrl: `http://${clientHost}:${address.socketPort}`,
    process: child,
    stop: () => stopProcess(child),
  };
  await waitUntilHealthy(server, logPath ?? 'its output above');
  return server;
}

/** Starts a development server with few database connections. */
export function startBackgroundServer(
  storage: ServerStorage,
  settings?: ServerSettings,
): Promise<RunningServer> {
  return startLoopbackServer(storage, { settings: { ...BACKGROUND_SETTINGS, ...settings } });
}

/** Starts a server on free loopback ports. It logs to .dev-data/logs/<databaseName>.log. */
export async function startLoopbackServer(
  storage: ServerStorage,
  options: ServerOptions,
): Promise<RunningServer> {
  const logDirectory = path.join(DATA_DIRECTORY, 'logs');
  mkdirSync(logDirectory, { recursive: true });
  const [httpPort, socketPort] = await Promise.all([findFreePort(), findFreePort()]);
  const logPath = path.join(logDirectory, `${storage.databaseName}.log`);
  const address = { host: LOOPBACK_HOST, publicHost: LOOPBACK_HOST, httpPort, socketPort };
  return startServer(storage, address, { logPath, ...options });
}

/** Runs `task` against a background server that is stopped afterwards. */
export async function runWithServer(
  storage: ServerStorage,
  task: (server: RunningServer) => Promise<void>,
): Promise<void> {
  const server = await startBackgroundServer(storage);
  try {
    await task(server);
  } finally {
    await server.stop();
  }
}
