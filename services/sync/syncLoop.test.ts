import { createMemoryServer } from '../../test/memoryBackend';
import { createTestDatabases } from '../../test/support/sqlite';
import { withToken } from '../backend/backend';
import { AccountStore } from '../store/accountStore';
import { systemClock } from '../store/serverClock';
import { SyncLoop } from './syncLoop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startLoop() {
  const server = createMemoryServer();
  const { api, token, profile } = await server.createAccount();
  const store = await AccountStore.open(await createTestDatabases().open('account'), profile, systemClock);
  const loop = new SyncLoop(
    store,
    withToken(server.backend, token, () => undefined),
  );
  await loop.syncNow();
  return {
    server,
    api,
    store,
    loop,
    addClass: (name: string) => store.save({ classes: [{ name }] }),
    namesOnServer: async () => (await api.get('/classes')).body.map(({ name }: { name: string }) => name),
  };
}

test('a save is sent at once, and a change made elsewhere shows within seconds', async () => {
  const { api, store, addClass, namesOnServer } = await startLoop();
  await addClass('Books');
  await jest.advanceTimersByTimeAsync(200);
  expect(await namesOnServer()).toEqual(['Books']);
  await api.post('/classes', { name: 'Birds' });
  await jest.advanceTimersByTimeAsync(3_000);
  expect(store.snapshot().classes.map(({ name }) => name)).toEqual(['Books', 'Birds']);
});

test('a failing server is tried less and less often, however much is saved, until it recovers', async () => {
  const { server, loop, addClass, namesOnServer } = await startLoop();
  server.interfere({ status: 503, times: Infinity });
  for (let second = 0; second < 60; second++) {
    await addClass(`Class ${second}`);
    await jest.advanceTimersByTimeAsync(1_000);
  }
  const tries = server.requests.filter(({ method }) => method === 'POST').length;
  expect(tries).toBeGreaterThan(4);
  expect(tries).toBeLessThan(10);
  expect(loop.state().isServerReachable).toBe(false);
  server.stopInterfering();
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await namesOnServer()).toHaveLength(60);
});

test('reconnecting sends what was saved offline without waiting for the timer', async () => {
  const { loop, addClass, namesOnServer } = await startLoop();
  loop.setOnline(false);
  await addClass('Books');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await namesOnServer()).toEqual([]);
  loop.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(await namesOnServer()).toEqual(['Books']);
});

test('nothing is polled in the background', async () => {
  const { server, loop } = await startLoop();
  loop.setForeground(false);
  const before = server.requests.length;
  await jest.advanceTimersByTimeAsync(60_000);
  loop.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(server.requests).toHaveLength(before + 1);
});

test('an item that always fails is shown, and setting it aside lets the rest go', async () => {
  const { server, store, loop, addClass, namesOnServer } = await startLoop();
  server.interfere({ pushing: 'objects', status: 500, times: Infinity });
  await store.save({ classes: [{ id: 'books', name: 'Books' }] });
  await jest.advanceTimersByTimeAsync(1);
  await store.save({ objects: [{ classId: 'books' }] });
  await jest.advanceTimersByTimeAsync(1);
  await addClass('Birds');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(loop.state().stuckItem?.kind).toBe('objects');
  await store.setAside(loop.state().stuckItem!);
  await jest.advanceTimersByTimeAsync(200);
  expect([loop.state().stuckItem, await namesOnServer()]).toEqual([undefined, ['Books', 'Birds']]);
});

test('a 409 moves the refused objects to Not saved', async () => {
  const { server, store, addClass } = await startLoop();
  await addClass('Books');
  await jest.advanceTimersByTimeAsync(200);
  server.interfere({ pushing: 'objects', status: 409, delay: 500 });
  await store.save({ objects: [{ classId: store.snapshot().classes[0]!.id }] });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(store.snapshot()).toMatchObject({ waiting: 0, usedObjects: 0, notSaved: [{ reason: 'limit' }] });
});
