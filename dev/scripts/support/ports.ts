import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export const ALL_INTERFACES_HOST = '0.0.0.0';
export const LOOPBACK_HOST = '127.0.0.1';

/** Binds and releases a port, and returns its number. Port 0 selects a free one; a port in use rejects. */
async function probePort(port: number, host: string): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0, LOOPBACK_HOST);
}

/** Returns the port in the environment variable `variableName`, and throws when it cannot be bound. */
export async function readPortSetting(
  variableName: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const value = process.env[variableName] ?? defaultPort;
  try {
    return await probePort(Number(value), host);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot listen on port ${value} (${code}). Free it, or set ${variableName}.`);
  }
}
