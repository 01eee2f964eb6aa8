import { DAY_MS, MINUTE_MS } from '@rowlark/core';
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
  const onUnauthorized = jest.fn();
  const backend = withToken(server.backend, token, onUnauthorized);
  const request = jest.spyOn(backend, 'request');
  const loop = new SyncLoop(store, backend);
  await loop.syncNow();
  request.mockClear();
  return {
    onUnauthorized,
    /** The routes that the device has asked since it first synced. */
    routesAsked: () => request.mock.calls.map(([{ path }]) => path.split('?')[0]),
    server,
    api,
    store,
    loop,
    addClass: (name: string) => store.save({ classes: [{ name }] }),
    namesOnServer: async () => (await api.get('/classes')).body.map(({ name }: { name: string }) => name),
  };
}

test('a save is sent at once, and a change made elsewhere shows at once', async () => {
  const { api, store, addClass, namesOnServer } = await startLoop();
  await addClass('Books');
  await jest.advanceTimersByTimeAsync(10);
  expect(await namesOnServer()).toEqual(['Books']);
  await api.post('/classes', { name: 'Birds' });
  await jest.advanceTimersByTimeAsync(10);
  expect(store.snapshot().classes.map(({ name }) => name)).toEqual(['Books', 'Birds']);
});

test("the news of a device's own write starts no second round", async () => {
  const { loop, addClass, routesAsked } = await startLoop();
  const syncNow = jest.spyOn(loop, 'syncNow');
  await addClass('Books');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(syncNow).toHaveBeenCalledTimes(1);
  expect(routesAsked().filter((route) => route === '/changes/wait')).toHaveLength(1);
});

test('an idle device only renews its held request, and counts as synced', async () => {
  const { loop, routesAsked } = await startLoop();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(routesAsked()).toEqual(new Array(12).fill('/changes/wait'));
  expect(loop.lastSyncedAt).toBe(Date.now());
});

test.each([
  ['is unknown', { status: 404 }],
  ['is lost', { loses: 'request' }],
  ['gets a web page', { status: 200, body: '<html>' }],
  ['gets a version that no pull bears out', { status: 200, body: { version: 7_777 } }],
  ['gets its own version back at once', { status: 200, body: { version: 2 } }],
  ['is cut off by a proxy', { status: 504, delay: 30_000 }],
] as const)('when the held request %s, the device polls slowly', async (_name, fault) => {
  const { server, api, store, routesAsked } = await startLoop();
  expect(store.state.pull.cursor).toBe(2);
  server.interfere({ ...fault, path: '/changes/wait', times: Infinity });
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(routesAsked().length).toBeLessThan(50);
  await api.post('/classes', { name: 'Birds' });
  await jest.advanceTimersByTimeAsync(31_000);
  expect(store.snapshot().classes).toHaveLength(1);
});

test('an account that never stops changing is followed at a steady pace', async () => {
  const { api, store, routesAsked } = await startLoop();
  for (let i = 1; i <= 500; i++) {
    await api.post('/classes', { id: 'birds', name: `Birds ${i}` });
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(500);
  expect(store.snapshot().classes[0]?.name).toBe('Birds 500');
  expect(routesAsked().length).toBeLessThan(150);
});

test('a plan that runs out, and a session that is ended, reach an idle device', async () => {
  const { server, api, store, onUnauthorized } = await startLoop();
  await server.setPlan(store.snapshot().profile.id, 't99', (5 * MINUTE_MS) / DAY_MS);
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
  expect(store.snapshot()).toMatchObject({ cap: 99, canWrite: true });
  await jest.advanceTimersByTimeAsync(MINUTE_MS + 10);
  expect(store.snapshot().canWrite).toBe(false);
  await api.post('/auth/signout');
  await jest.advanceTimersByTimeAsync(0);
  expect(onUnauthorized).toHaveBeenCalled();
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

test('in the background the device lets go of the server, and catches up on its return', async () => {
  const { server, api, store, loop, routesAsked } = await startLoop();
  const held = server.requests.find(({ path }) => path.startsWith('/changes/wait'));
  loop.setForeground(false);
  expect(held?.signal?.aborted).toBe(true);
  await api.post('/classes', { name: 'Birds' });
  await jest.advanceTimersByTimeAsync(DAY_MS);
  expect(routesAsked()).toEqual([]);
  loop.setForeground(true);
  await jest.advanceTimersByTimeAsync(10);
  expect([store.snapshot().classes.length, routesAsked()]).toEqual([1, ['/changes', '/changes/wait']]);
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

test("a feed's rows that always fail can be set aside, however often it adds to them", async () => {
  const { server, store, loop } = await startLoop();
  await store.save({ classes: [{ id: 'readings', name: 'Readings' }] });
  await jest.advanceTimersByTimeAsync(10);
  server.interfere({ pushing: 'objects', status: 500, times: Infinity });
  const offered = [];
  for (let tick = 0; tick < 24; tick++) {
    await store.save({ objects: [{ classId: 'readings', feedId: 'feed' }] });
    offered.push(store.state.outbox.includes(loop.state().stuckItem));
    await jest.advanceTimersByTimeAsync(5_000);
  }
  expect(offered.slice(2)).not.toContain(false);
  expect(server.requests.filter(({ method }) => method === 'POST').length).toBeLessThan(15);
  await store.setAside(loop.state().stuckItem!);
  expect([loop.state().stuckItem, store.snapshot().held]).toEqual([undefined, 24]);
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

test('a large save on a link that keeps dropping neither backs off nor counts as stuck', async () => {
  const { server, store, loop } = await startLoop();
  for (let drop = 0; drop < 6; drop++) {
    server.interfere({ pushing: 'objects' });
    server.interfere({ pushing: 'objects', loses: 'request' });
  }
  const stuck = [];
  loop.subscribe(() => stuck.push(loop.state().stuckItem));
  await store.save({
    classes: [{ id: 'notes', name: 'Notes' }],
    properties: [{ id: 'body', classId: 'notes', name: 'Body', type: 'text' }],
    objects: Array(14).fill({ classId: 'notes', values: { body: 'n'.repeat(100_000) } }),
  });
  await jest.advanceTimersByTimeAsync(7_000);
  expect([store.snapshot().waiting, stuck.filter(Boolean)]).toEqual([0, []]);
});
