import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { createId } from '@rowlark/core';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';

/** An empty database behind a TCP proxy, so that a test can take it away. */
export async function startInterruptibleDatabase() {
  const name = `rowlark_test_${createId().toLowerCase()}`;
  const url = new URL(await ensureDatabase(name));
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

  async function takeAway() {
    const closed = new Promise((resolve) => proxy.close(resolve));
    for (const socket of sockets) socket.destroy();
    await closed;
  }

  return {
    url: url.href,
    takeAway,
    bringBack: () => open(port),
    close: () => takeAway().then(() => dropDatabase(name)),
  };
}
