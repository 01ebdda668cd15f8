import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '../addresses';
import { CommandError, type Run } from './command';

export function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new CommandError('--lan needs a network, and this computer is in none.');
  return found.address;
}

/** Passes connections to `host` on to the same port on the loopback address. Every other port stays closed. */
export async function openPort(run: Pick<Run, 'addCleanup'>, host: string, port: number): Promise<void> {
  const relay = createServer((phone) => pipeline(phone, connect(port, LOOPBACK), phone, () => phone.destroy()));
  run.addCleanup(() => relay.close());
  await once(relay.listen(port, host), 'listening');
}
