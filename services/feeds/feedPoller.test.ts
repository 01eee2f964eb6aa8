import { LIMITS } from '@rowlark/core';
import { replyOf } from '../../test/support/feedDevice';
import { createFeedScene } from '../../test/support/feedScene';
import { noChanges } from '../store/deviceState';
import type { Reply } from './fetchReply';

const TYPES = { N: 'integer' } as const;
const HTTP_500: Reply = { failure: { code: 'http', status: 500 } };

const numbered = (count: number, first = 0) => Array.from({ length: count }, (_, i) => ({ n: first + i }));
const asRows = (count: number) => numbered(count).map(({ n }) => [n]);

describe('timing', () => {
  test('a feed runs at Start and then at its interval, until Stop', async () => {
    const { device, clock } = await createFeedScene(TYPES);
    await device.start({ intervalSec: 10 });
    await clock.pass(29);
    expect(device.source.requestCount).toBe(3);
    await device.poller.stop(device.dataClass().feed!);
    await clock.pass(60);
    expect(device.source.requestCount).toBe(3);
    expect(device.dataClass().feed).toMatchObject({
      state: 'stopped',
      lastRunAt: '2030-01-01T00:00:20.000Z',
      lastMessage: 'No changes',
    });
  });

  test('a tick waits for the one before it', async () => {
    const { device, clock } = await createFeedScene(TYPES);
    device.source.answer = () => new Promise((resolve) => clock.after(12_000, () => resolve(replyOf([]))));
    await device.start();
    await clock.pass(11);
    expect(device.source.requestCount).toBe(1);
    await clock.pass(12);
    expect(device.source.requestCount).toBe(2);
  });

  test('the background pauses it, and the return neither catches up nor hurries it', async () => {
    const { device, clock } = await createFeedScene(TYPES);
    await device.start({ intervalSec: 60 });
    const leaveFor = async (seconds: number) => {
      device.poller.setDeviceStatus({ isForeground: false });
      await clock.pass(seconds);
      device.poller.setDeviceStatus({ isForeground: true });
      await clock.pass(1);
    };
    await leaveFor(10);
    expect(device.source.requestCount).toBe(1);
    await leaveFor(3_600);
    expect(device.source.requestCount).toBe(2);
  });

  test('a reply that arrives after Stop is not stored', async () => {
    const { device, clock } = await createFeedScene(TYPES);
    device.source.answer = () =>
      new Promise((resolve) => clock.after(2_000, () => resolve(replyOf(numbered(1)))));
    await device.start();
    await device.poller.stop(device.dataClass().feed!);
    await clock.pass(10);
    expect(device.rows()).toEqual([]);
    expect(device.status().phase).toBe('stopped');
  });

  test('deleting the class ends the polling', async () => {
    const { device, clock, classId } = await createFeedScene(TYPES);
    await device.start();
    await device.store.save({ classes: [{ id: classId, presence: 'deleted' }] });
    await clock.pass(60);
    expect(device.source.requestCount).toBe(1);
  });
});

describe('failures', () => {
  test('three in a row end in the error state, and a success starts the count again', async () => {
    const { device, clock, account } = await createFeedScene(TYPES);
    const replies = [HTTP_500, HTTP_500, replyOf([]), replyOf('<html>'), replyOf('[{'), HTTP_500];
    device.source.answer = () => replies.shift()!;
    await device.start();
    await clock.pass(20);
    expect(device.status()).toMatchObject({ phase: 'running', failures: 2 });
    await clock.pass(60);
    expect(device.source.requestCount).toBe(6);
    await device.sync();
    expect((await account.api.get('/feeds')).body).toMatchObject([
      { state: 'error', lastMessage: expect.stringContaining('HTTP 500') },
    ]);
  });

  test.each(['isOnline', 'isForeground'])(
    'requests cut short as %s turns false do not count',
    async (flag) => {
      const { device, clock } = await createFeedScene(TYPES);
      device.source.answer = (signal) =>
        new Promise((resolve) =>
          signal.addEventListener('abort', () => resolve({ failure: { code: 'unreachable' } })),
        );
      await device.start();
      for (const value of [false, true, false, true, false]) {
        device.poller.setDeviceStatus({ [flag]: value });
        await clock.pass(10);
      }
      expect(device.source.requestCount).toBe(3);
      expect(device.status()).toMatchObject({
        phase: flag === 'isOnline' ? 'offline' : 'running',
        failures: 0,
      });
    },
  );

  test("an outage of Rowlark's server does not count, and its rows follow later", async () => {
    const { device, clock, server, account } = await createFeedScene(TYPES);
    server.interfere({ status: 503, times: Infinity });
    device.answerWith(numbered(1));
    await device.start();
    for (let tick = 0; tick < 4; tick++) await clock.pass(5).then(device.sync);
    expect(device.status()).toMatchObject({ phase: 'running', failures: 0 });
    server.stopInterfering();
    await device.sync();
    expect((await account.api.get('/objects')).body).toHaveLength(5);
  });

  test('a full disk stops the feed although the error state cannot be saved', async () => {
    const { device, clock } = await createFeedScene(TYPES);
    await device.start();
    device.answerWith(numbered(1));
    device.database.runAsync = () => Promise.reject(new Error('database or disk is full'));
    await clock.pass(60);
    expect(device.source.requestCount).toBe(4);
    expect(device.status()).toMatchObject({
      phase: 'error',
      last: { message: expect.stringContaining('space') },
    });
  });
});

describe('the plan', () => {
  test('at the cap it stores what fits, stops and calls for the paywall once', async () => {
    const { device, clock } = await createFeedScene(TYPES, asRows(98), 't99');
    device.answerWith(numbered(5));
    await device.start();
    await clock.pass(60);
    expect(device.rows()).toHaveLength(99);
    expect(device.status()).toMatchObject({
      phase: 'stopped',
      last: { message: '1 added, 4 skipped (limit)' },
    });
    expect(device.halts).toEqual([{ reason: 'limit', added: 1, skipped: 4 }]);
  });

  test('keeping the newest goes on at a full cap', async () => {
    const { device, clock } = await createFeedScene(TYPES, asRows(97), 't99');
    device.answerWith(numbered(1));
    await device.start({ options: { keepNewest: 2 } });
    await clock.pass(20);
    expect(device.status()).toMatchObject({ phase: 'running', last: { message: '1 added, 1 removed' } });
  });

  test('over the cap, a replace changes nothing', async () => {
    const { device, clock, server, account } = await createFeedScene(TYPES);
    device.answerWith(numbered(120));
    await device.start({ mode: 'replace' });
    await device.sync();
    await server.setPlan(account.id, 't99');
    await device.sync();
    device.answerWith(numbered(3, 500));
    await clock.pass(60);
    expect(device.rows()).toEqual(asRows(120));
    expect(device.halts).toEqual([{ reason: 'limit', added: 0, skipped: 3 }]);
  });

  test('a lapse stops it for good, also across a restart', async () => {
    const { device, clock, server, account, openDevice } = await createFeedScene(TYPES);
    device.answerWith(numbered(2));
    await device.start();
    await device.sync();
    await server.setPlan(account.id, 't9999', -1);
    await device.sync();
    await clock.pass(60);
    expect(device.halts).toEqual([{ reason: 'lapsed', added: 0, skipped: 2 }]);

    device.close();
    const restarted = await openDevice(device.databases);
    await clock.pass(60);
    expect(restarted.source.requestCount).toBe(0);
    expect(restarted.status().last?.message).toBe('0 added, 2 skipped (no subscription)');
  });
});

describe('devices', () => {
  test('a restart keeps the last run, and resumes the polling when the interval is up', async () => {
    const { device, clock, openDevice } = await createFeedScene(TYPES);
    await device.start({ intervalSec: 3_600 });
    const launches = [device];
    for (let restart = 0; restart < 3; restart++) {
      launches.at(-1)!.close();
      launches.push(await openDevice(device.databases));
      await clock.pass(20);
    }
    const counts = () => launches.map(({ source }) => source.requestCount);
    expect([counts(), launches.at(-1)!.status().last]).toEqual([[1, 0, 0, 0], device.status().last]);
    await clock.pass(3_540);
    expect(counts()).toEqual([1, 0, 0, 1]);
  });

  test('the one that stops a feed from afar learns of its last run', async () => {
    const { device: phone, clock, openDevice } = await createFeedScene(TYPES);
    phone.answerWith(numbered(12));
    await phone.start().then(phone.sync);
    const tablet = await openDevice();
    await clock.pass(1);
    await tablet.store.save({ feeds: [{ id: tablet.dataClass().feed!.id, state: 'stopped' }] });
    await tablet.sync().then(phone.sync).then(phone.sync).then(tablet.sync);
    expect(tablet.status()).toMatchObject({ phase: 'stopped', last: { message: '12 added' } });
  });

  test('a stop that a lapse kept from being saved reaches the others after the renewal', async () => {
    const { device, clock, server, account } = await createFeedScene(TYPES);
    await device.start();
    await device.sync();
    await server.setPlan(account.id, 't9999', -1).then(device.sync);
    await clock.pass(5);
    await server.setPlan(account.id, 't9999').then(device.sync).then(device.sync);
    expect((await account.api.get('/feeds')).body).toMatchObject([{ state: 'stopped' }]);
  });

  test.each([
    ['error', HTTP_500],
    ['first mapping', replyOf(numbered(1))],
  ])("an old run's %s does not take back a Start made elsewhere", async (_, reply) => {
    const { device: phone, clock, openDevice } = await createFeedScene(TYPES);
    await phone.start();
    await phone.sync();
    const tablet = await openDevice();
    await clock.pass(1);
    await tablet.start({ url: 'https://feed.invalid/moved' });
    await tablet.sync();
    phone.source.answer = () => reply;
    await clock.pass(20);
    await phone.sync().then(tablet.sync);
    expect(tablet.dataClass().feed).toMatchObject({ url: 'https://feed.invalid/moved', state: 'running' });
  });

  test('only the one where Start was last pressed polls, and any can stop it', async () => {
    const { device: phone, clock, openDevice } = await createFeedScene(TYPES);
    await phone.start();
    await phone.sync();
    const tablet = await openDevice();
    const counts = () => [phone.source.requestCount, tablet.source.requestCount];
    await clock.pass(5);
    expect(tablet.status().phase).toBe('elsewhere');
    expect(counts()).toEqual([2, 0]);

    await tablet.start();
    await tablet.sync().then(phone.sync);
    await clock.pass(5);
    expect(counts()).toEqual([2, 2]);

    await phone.poller.stop(phone.dataClass().feed!);
    await phone.sync().then(tablet.sync);
    await clock.pass(60);
    expect(counts()).toEqual([2, 2]);
  });
});

test("a tick that the account has no room for names the limit, not the device's disk", async () => {
  const { device } = await createFeedScene(TYPES, [[1]]);
  // Counted as full, without the test having to move that much.
  await device.store.update(({ mirror }) => {
    const heavy = { ...mirror.objects.all()[0], byteSize: LIMITS.valueBytesPerAccount };
    return { mirror: { ...noChanges(), objects: new Map([[heavy.id, heavy]]) } };
  });
  device.answerWith(numbered(1));
  await device.start();
  expect(device.status().last?.message).toMatch(/at most 100 MB/);
});
