import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listener {
  server: Server;
  port: number;
  /** Ends open connections at once. */
  close(): Promise<void>;
}

/** Port 0 takes any free port. Without `host` it listens on every interface. */
export async function listen(handler: RequestListener, port: number, host?: string): Promise<Listener> {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
