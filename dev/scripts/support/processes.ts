import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { buffer } from 'node:stream/consumers';

import { ROOT_DIRECTORY } from './paths';

const STOP_TIMEOUT_MS = 5_000;

const runningProcesses = new Set<ChildProcess>();

process.on('exit', () => runningProcesses.forEach((child) => child.kill('SIGKILL')));

interface ProcessOptions extends Pick<SpawnOptions, 'cwd' | 'stdio'> {
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Starts a child process that ends no later than this process. */
export function startProcess(command: string, args: string[], options: ProcessOptions = {}): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  runningProcesses.add(child);
  child.on('close', () => runningProcesses.delete(child));
  return child;
}

export function isRunning(child: ChildProcess): boolean {
  return runningProcesses.has(child);
}

/** Sends SIGTERM, then SIGKILL after a timeout, and resolves when the process has ended. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'close');
  clearTimeout(killTimer);
}

/** Resolves when the process exits with code 0, and rejects otherwise. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) throw new Error(`"${child.spawnargs.join(' ')}" exited with ${exitCode ?? signal}`);
}

export function runCommand(command: string, args: string[], options?: ProcessOptions): Promise<void> {
  return waitForSuccess(startProcess(command, args, options));
}

export async function readCommandOutput(
  command: string,
  args: string[],
  options?: ProcessOptions,
): Promise<Buffer> {
  const child = startProcess(command, args, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const [output] = await Promise.all([buffer(child.stdout!), waitForSuccess(child)]);
  return output;
}

/** Runs a script's main function, and stops its child processes on completion, failure or a signal. */
export function runScript(main: () => Promise<void>): void {
  let isExiting = false;

  async function exitScript(exitCode: number, error?: unknown): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    if (error) console.error(describeError(error));
    await Promise.all([...runningProcesses].map(stopProcess));
    process.exit(exitCode);
  }

  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => exitScript(128 + constants.signals[signal]));
  }
  main().then(
    () => exitScript(0),
    (error: unknown) => exitScript(1, error),
  );
}

/** Returns the message of an error that the scripts threw, and the stack of a programming error. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error instanceof TypeError || error instanceof ReferenceError ? String(error.stack) : error.message;
}
