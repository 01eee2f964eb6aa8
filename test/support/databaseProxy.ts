import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a server and PostgreSQL, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const [folder, realPort] = [url.searchParams.get('host'), Number(url.port || 5432)];
  const target = folder ? { path: `${folder}/.s.PGSQL.${realPort}` } : { host: url.hostname, port: realPort };
  const sockets = new Set<Socket>();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const open = (port: number) => once(proxy.listen(port, '127.0.0.1'), 'listening');
  await open(0);
  const { port } = proxy.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    reopen: () => open(port),
    async close() {
      const closed = new Promise((resolve) => proxy.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
