import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test, type TestContext } from 'node:test';
import { DAY_MS, LIMITS, type MediaKind } from '@rowlark/core';
import { accountFolder, removeFolder } from '../../server/media/folders';
import { removeUnusedMedia } from '../../server/media/sweep';
import { withToken } from '../../services/backend/backend';
import { AccountMedia } from '../../services/media/accountMedia';
import type { MediaFolder } from '../../services/media/folder';
import { findOwnFile } from '../../services/media/ownFiles';
import { openFileBytes } from '../../services/platform/fileBytes.web';
import { SyncLoop } from '../../services/sync/syncLoop';
import { eventually } from '../support/eventually';
import { createMediaUser } from '../support/mediaApi';
import { TEST_MOVIE, testPicture } from '../support/mediaHost';
import { backUpAccount } from '../support/serverBackup';
import { createDevice } from './device';
import { setUpWorld } from './world';

const world = setUpWorld();

function memoryFolder(): MediaFolder & { files: Map<string, Blob> } {
  const files = new Map<string, Blob>();
  return {
    files,
    has: async (name) => files.has(name),
    async open(name) {
      const file = files.get(name);
      return file && { ...openFileBytes({ file }), uri: name, file, content: file };
    },
    write: async (name, chunks) => void files.set(name, new Blob([await buffer(chunks)])),
    take: async (name, { file }) => void files.set(name, file!),
    remove: async (name) => void files.delete(name),
    destroy: async () => files.clear(),
  };
}

/** A device whose sync loop and upload queue run by themselves. */
async function startPhone(t: TestContext) {
  const user = await createMediaUser(world.server);
  const { id: classId, ids } = await user.api.createClass('Birds', { picture: 'picture', movie: 'movie' });
  const device = await createDevice(world.server.backend, user, world.now);
  await device.sync();
  const backend = withToken(device.network.backend, user.token, () => undefined);
  const folders = { unsent: memoryFolder(), seen: memoryFolder() };

  function launch() {
    const sync = new SyncLoop(device.store, backend);
    return { store: device.store, sync, media: new AccountMedia(device.store, backend, sync, folders) };
  }

  const phone = {
    ...launch(),
    ...device.network,
    user,
    folders,
    pick: async (kind: MediaKind) =>
      phone.media.add(kind, {
        uri: '',
        file: new Blob([kind === 'movie' ? TEST_MOVIE : await testPicture()]),
      }),
    save: (kind: MediaKind, key: string | null) =>
      phone.store.save({ objects: [{ id: 'lark', classId, values: { [ids[kind]]: key } }] }),
    uploadCount: () => device.network.requests.filter(({ file }) => file).length,
    allSent: () => eventually(async () => (await phone.sync.syncNow(), phone.store.snapshot().waiting === 0)),
    async restart() {
      stop();
      await device.restart();
      Object.assign(phone, launch());
    },
  };
  const stop = () => [phone.media, phone.sync].forEach((part) => part.stop());
  t.after(stop);
  return phone;
}

test('a file whose form is discarded, or dies with the app, is removed and never sent', async (t) => {
  const phone = await startPhone(t);
  const discarded = await phone.pick('picture');
  await phone.pick('movie');
  assert.equal(phone.store.snapshot().waiting, 0);
  await phone.media.discard([discarded]);
  assert.equal(phone.folders.unsent.files.size, 1);

  await phone.restart();
  await eventually(() => phone.store.state.local.size === 0);
  assert.deepEqual([phone.folders.unsent.files.size, phone.uploadCount()], [0, 0]);
});

test('a file saved offline outlives its form and a restart, and is sent on reconnecting', async (t) => {
  const phone = await startPhone(t);
  phone.interfere({ loses: 'request', times: Infinity });
  const key = await phone.pick('movie');
  await Promise.all([phone.save('movie', key), phone.media.discard([key])]);
  await phone.restart();
  assert.equal(phone.store.snapshot().waiting, 2);
  assert.deepEqual(await buffer((await phone.media.read(key))!), TEST_MOVIE);

  phone.stopInterfering();
  await phone.allSent();
  assert.equal(phone.folders.unsent.files.size, 0);
  assert.deepEqual(await buffer((await phone.media.read(key))!), TEST_MOVIE);
});

test('the device keeps its copy until the object is on the server too', async (t) => {
  const phone = await startPhone(t);
  phone.interfere({ pushing: 'objects', status: 500, times: Infinity });
  const key = await phone.pick('picture');
  await phone.save('picture', key);
  await eventually(() => phone.store.state.assets.get(key)?.status === 'stored');
  await phone.media.discard([key]);
  assert.equal(phone.folders.unsent.files.size, 1);

  phone.stopInterfering();
  await phone.allSent();
  assert.equal(phone.folders.unsent.files.size, 0);
  assert.ok(await phone.media.findPicture(key, 'thumbnail'), 'the picture can still be shown offline');
});

test('a slow movie holds up neither other changes nor pictures', async (t) => {
  const phone = await startPhone(t);
  phone.interfere({ path: '/media?kind=movie', delay: new Promise(() => undefined) });
  const [movie, picture] = [await phone.pick('movie'), await phone.pick('picture')];
  await phone.save('movie', movie);
  await phone.save('picture', picture);
  await eventually(() => phone.store.snapshot().waiting === 1);
  assert.deepEqual(await phone.user.onDisk(), [picture]);
  assert.equal((await phone.user.api.get('/objects')).body.length, 1);
  assert.equal(phone.media.uploads.progressOf(movie), 0);
});

test('an upload is repeated until an answer of ours arrives', async (t) => {
  const phone = await startPhone(t);
  phone.interfere({ path: '/media', status: 200, body: '<h1>Log in to the hotel Wi-Fi</h1>' });
  phone.interfere({ path: '/media', loses: 'answer' });
  const key = await phone.pick('movie');
  await phone.save('movie', key);
  await phone.allSent();
  assert.deepEqual(await phone.user.onDisk(), [key]);
});

test('a picture that was removed before it was sent is still there for Undo', async (t) => {
  const phone = await startPhone(t);
  phone.interfere({ loses: 'request', times: Infinity });
  await phone.sync.syncNow();
  const key = await phone.pick('picture');
  await phone.save('picture', key);
  await phone.save('picture', null);
  await phone.media.discard([key]);
  phone.stopInterfering();
  await phone.allSent();
  assert.deepEqual(await phone.user.onDisk(), [key]);
});

test("a replaced picture comes back with Undo on History's last day", async (t) => {
  const phone = await startPhone(t);
  const pictureOf = () => Object.values(phone.store.state.visible.objects.get('lark').values).find(Boolean);
  const first = await phone.pick('picture');
  await phone.save('picture', first);
  const replacing = await phone.save('picture', await phone.pick('picture'));
  await phone.allSent();
  await removeUnusedMedia(world.server.context);
  world.pass((LIMITS.historyDays - 0.5) * DAY_MS);
  await removeUnusedMedia(world.server.context);
  await phone.restart();
  await phone.store.undo(replacing);
  await phone.allSent();
  world.pass(2 * DAY_MS);
  await removeUnusedMedia(world.server.context);
  assert.deepEqual([pictureOf(), (await phone.user.onDisk()).includes(first)], [first, true]);
});

test('a refused file stays on the device with its reason until a retry gets it through', async (t) => {
  const phone = await startPhone(t);
  world.server.context.media.quotaBytes = 1;
  const key = await phone.pick('movie');
  await phone.save('movie', key);
  assert.equal(await eventually(() => findOwnFile(phone.store.state.local, key)?.failure), 'overQuota');
  world.server.context.media.quotaBytes = LIMITS.mediaBytesPerAccount;

  const removal = await phone.save('movie', null);
  await phone.allSent();
  await phone.store.undo(removal);
  await phone.restart();
  await phone.sync.syncNow();
  assert.equal(phone.uploadCount(), 1);

  await phone.media.retry([key]);
  await phone.allSent();
  assert.equal(phone.store.state.assets.get(key)?.status, 'stored');
});

test('after a lapse a file waits, and goes with the renewal', async (t) => {
  const phone = await startPhone(t);
  const key = await phone.pick('movie');
  await phone.sync.syncNow();
  await world.server.setPlan(phone.user.id, 't99', -1);
  await phone.save('movie', key);
  await eventually(() => phone.store.snapshot().notSaved.length === 1 && !phone.store.snapshot().canWrite);

  await world.server.setPlan(phone.user.id, 't99');
  await phone.allSent();
  assert.deepEqual(await phone.user.onDisk(), [key]);
});

test('a file that the server removed while its object waited at the cap is sent again', async (t) => {
  const phone = await startPhone(t);
  await phone.user.api.createClass('Full', { Name: 'string' }, Array(99).fill(['lark']));
  const key = await phone.pick('movie');
  await phone.sync.syncNow();
  await world.server.setPlan(phone.user.id, 't99', 100);
  await phone.save('movie', key);
  await eventually(() => phone.store.state.notSaved.length > 0 && phone.store.state.assets.has(key));

  phone.interfere({ loses: 'request', times: Infinity });
  await removeUnusedMedia(world.server.context);
  world.pass(31 * DAY_MS);
  await removeUnusedMedia(world.server.context);
  assert.deepEqual(await phone.user.onDisk(), []);

  await world.server.setPlan(phone.user.id, 't999');
  phone.stopInterfering();
  await phone.allSent();
  assert.deepEqual(await phone.user.onDisk(), [key]);
});

async function uploadAfterBackup(t: TestContext) {
  const phone = await startPhone(t);
  const restoreDatabase = await backUpAccount(world.server.context.pool, phone.user.id);
  const [picture, movie] = [await phone.pick('picture'), await phone.pick('movie')];
  await phone.save('picture', picture);
  await phone.save('movie', movie);
  await phone.allSent();
  return { phone, picture, movie, restoreDatabase };
}

test('a restored server is sent the pictures that it lacks, and a movie that no one has says so', async (t) => {
  const { phone, picture, movie, restoreDatabase } = await uploadAfterBackup(t);
  await removeFolder(accountFolder(world.server.context.media, phone.user.id));
  await restoreDatabase();
  await phone.sync.syncNow();
  assert.equal(phone.store.state.assets.get(movie)?.failure, 'missing');
  assert.equal((await phone.user.settled(picture)).status, 'stored');
  await phone.allSent();

  await removeUnusedMedia(world.server.context);
  assert.equal(await phone.user.asset(movie), undefined);
  world.pass(2 * DAY_MS);
  await removeUnusedMedia(world.server.context);
  assert.equal((await phone.user.asset(movie))?.failure, 'missing');
});

test('a restored database takes up the files that are still in the media directory', async (t) => {
  const { phone, movie, restoreDatabase } = await uploadAfterBackup(t);
  await restoreDatabase();
  await phone.allSent();
  await removeUnusedMedia(world.server.context);
  await phone.sync.syncNow();
  assert.deepEqual(await buffer((await phone.media.read(movie))!), TEST_MOVIE);
});

test('thumbnails are fetched ahead once nothing waits to sync, and only once across a restart', async (t) => {
  const phone = await startPhone(t);
  const upload = async () => (await phone.user.upload('picture', await testPicture())).body.key;
  const fetched = () => phone.requests.filter(({ path }) => path.endsWith('?size=thumbnail')).length;
  phone.interfere({ pushing: 'objects', status: 500, times: Infinity });
  await phone.save('picture', await upload());
  await upload();
  await eventually(async () => (await phone.sync.syncNow(), phone.store.state.assets.size === 2));
  const requestsBefore = phone.requests.length;
  await eventually(() => phone.requests.length > requestsBefore);
  assert.equal(fetched(), 0);

  phone.stopInterfering();
  await phone.allSent();
  await eventually(() => phone.folders.seen.files.size === 2);
  await phone.restart();
  await upload();
  await eventually(() => phone.folders.seen.files.size === 3);
  assert.equal(fetched(), 3);
});
