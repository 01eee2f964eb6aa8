import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { eraseExpiredRecords } from '../../server/records/expiry';
import type { Backend } from '../../services/backend/backend';
import { createManualClock, openFeedDevice, replyOf, type FeedSettings } from '../support/feedDevice';
import { startTestServer, type TestServer } from '../support/testServer';

const TICKS = Number(process.env.FEED_TICKS ?? 40);
// Each half of a run must outlast the hour for which the server keeps a feed's tombstones.
const INTERVAL_SEC = Math.max(5, Math.ceil((4 * 3_600) / TICKS));
const HEAP_NOISE_BYTES = 1_000_000;

const FEEDS: Record<string, FeedSettings> = {
  replace: { mode: 'replace' },
  'keep-newest': { options: { keepNewest: 25 } },
};

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');
const clock = createManualClock();
let server: TestServer;

before(async () => void (server = await startTestServer({ now: clock.now })));
after(() => server.close());

for (const [name, settings] of Object.entries(FEEDS)) {
  for (const outage of ['up', 'down', 'failing its pulls'] as const) {
    test(`a ${name} feed stops growing, with the server ${outage}`, async (t) => {
      const account = await server.createAccount();
      const { id: classId } = await account.api.createClass('Readings', { Serial: 'integer' });
      let failingPaths: string | undefined;
      const backend: Backend = {
        ...server.backend,
        request: (request) =>
          failingPaths && request.path.startsWith(failingPaths)
            ? Promise.reject(new Error('No answer.'))
            : server.backend.request(request),
      };
      const device = await openFeedDevice(backend, account, classId, clock);
      t.after(device.close);
      const { store, source, database } = device;
      source.answer = () =>
        replyOf(Array.from({ length: 10 }, (_, i) => ({ serial: 100_000 + source.requestCount * 3 + i })));
      await device.start({ ...settings, intervalSec: INTERVAL_SEC });
      await device.sync();
      failingPaths = { up: undefined, down: '/', 'failing its pulls': '/changes?' }[outage];

      async function sizesAfter(ticks: number) {
        for (let tick = 0; tick < ticks; tick++) await clock.pass(INTERVAL_SEC).then(device.sync);
        await eraseExpiredRecords(server.context);
        const [stored] = await database.getAllAsync<{ bytes: number }>(
          `SELECT sum(length(body)) AS bytes FROM (SELECT body FROM objects UNION ALL SELECT body FROM outbox
             UNION ALL SELECT body FROM not_saved UNION ALL SELECT body FROM local)`,
          [],
        );
        const { rowCount } = await server.context.pool.query('SELECT FROM objects WHERE owner_id = $1', [
          account.id,
        ]);
        collectGarbage();
        return {
          heapBytes: process.memoryUsage().heapUsed,
          recordsInMemory: store.state.mirror.objects.all().length + store.state.visible.objects.all().length,
          outboxRecords: [...store.state.outbox, ...store.underWay].flatMap(({ patches }) => patches).length,
          localBytes: stored!.bytes,
          serverRows: rowCount!,
        };
      }

      const halfway = await sizesAfter(TICKS / 2);
      const { heapBytes, ...counts } = await sizesAfter(TICKS / 2);
      const sizes = JSON.stringify({ halfway, end: { heapBytes, ...counts } });
      t.diagnostic(sizes);
      assert.equal(source.requestCount, TICKS + 1);
      assert.ok(heapBytes < halfway.heapBytes + HEAP_NOISE_BYTES, sizes);
      for (const [part, size] of Object.entries(counts))
        assert.ok(size <= halfway[part as keyof typeof counts] * 1.01, `${part} grew: ${sizes}`);

      failingPaths = undefined;
      await device.sync().then(device.sync);
      const onServer = (await account.api.get('/objects')).body.map(({ id }: { id: string }) => id);
      assert.deepEqual(
        onServer,
        device.dataClass().objects.map(({ id }) => id),
      );
      assert.equal(onServer.length, settings.options?.keepNewest ?? 10);
    });
  }
}
