import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const TIMEOUTS = {
  // Long enough for the largest movie on a slow line.
  requestTimeout: 3_600_000,
  // Longer than proxies keep a connection idle, so that they never reuse one as it closes.
  keepAliveTimeout: 65_000,
};
const IDLE_SWEEP_MS = 50;
// Every open device connects again after a restart. The system may grant less.
const WAITING_CONNECTIONS = 16_384;

interface Listener {
  server: Server;
  port: number;
  /** Takes no more requests, and ends those under way if they have not finished within `graceMs`. */
  close(graceMs?: number): Promise<void>;
}

/** Port 0 takes any free port. Without `host` it listens on every interface. */
export async function listen(handler: RequestListener, port: number, host?: string): Promise<Listener> {
  const server = createServer(TIMEOUTS, handler).listen({ port, host, backlog: WAITING_CONNECTIONS });
  await once(server, 'listening');
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async close(graceMs = 0) {
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
