import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

// After a restart every client reconnects at once, which overflows the default of 511.
const LISTEN_BACKLOG = 10_000;

/** Returns the bound port, which differs from `port` when that is 0. */
export async function startListening(
  server: Server,
  port: number,
  host: string,
): Promise<number> {
  await once(server.listen(port, host, LISTEN_BACKLOG), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Refuses new connections and gives requests in progress `timeoutMs` to finish. */
export async function stopListening(
  server: Server,
  timeoutMs: number,
): Promise<void> {
  const timer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearTimeout(timer);
}
