import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '../addresses';
import { CommandError, type Run } from './command';

export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!lanInterface) throw new CommandError('--lan needs a network, and this computer is in none.');
  return lanInterface.address;
}

/** Forwards connections to `host` to the same port on the loopback address. Every other port stays closed. */
export async function forwardPort(run: Pick<Run, 'addCleanup'>, host: string, port: number): Promise<void> {
  const relay = createServer((socket) => pipeline(socket, connect(port, LOOPBACK), socket, () => socket.destroy()));
  run.addCleanup(() => relay.close());
  await once(relay.listen(port, host), 'listening');
}
