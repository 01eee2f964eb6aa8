import { after, before, describe } from 'node:test';
import { createHttpBackend } from '../../services/backend/httpBackend';
import { testContract, type ServerUnderContract } from '../contract/contract';
import { createMemoryServer } from '../memoryBackend';
import { startServerProcess } from '../support/serverProcess';
import { startTestServer, type TestServer } from '../support/testServer';

describe('the in-memory backend', () => {
  // In memory, two requests can fall into one millisecond, which would leave their records' order to chance.
  let time = 0;
  const server = createMemoryServer({ now: () => (time = Math.max(time + 1, Date.now())) });
  testContract(() => server);
});

describe('the real server', () => {
  let server: TestServer;
  before(async () => void (server = await startTestServer()));
  after(() => server.close());

  describe('alone', () => testContract(() => server));

  describe('taking turns with a second process on the same database', () => {
    let second: Awaited<ReturnType<typeof startServerProcess>>;
    let pair: ServerUnderContract;
    before(async () => {
      second = await startServerProcess(server);
      const backends = [server.backend, createHttpBackend(second.url)];
      let turn = 0;
      pair = {
        ...server,
        backend: { ...server.backend, request: (request) => backends[turn++ % 2]!.request(request) },
      };
    });
    after(() => second.kill());
    testContract(() => pair);
  });
});
