import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { withToken } from '../../services/backend/backend';
import { AccountStore } from '../../services/store/accountStore';
import { migrateStore, MIGRATIONS, NewerStoreError } from '../../services/store/migrations';
import { systemClock } from '../../services/store/serverClock';
import { runSyncRound } from '../../services/sync/syncRound';
import { createTestDatabases } from '../support/sqlite';
import { setUpWorld } from './world';

const world = setUpWorld();

async function storeOfVersion(version: number) {
  const database = await createTestDatabases().open('account');
  await database.execAsync(readFileSync(path.join(__dirname, 'stores', `version${version}.sql`), 'utf8'));
  return database;
}

for (let version = 1; version <= MIGRATIONS.length; version++) {
  test(`a version ${version} store opens whole, and its unsent work reaches the server`, async () => {
    const { api, token, profile } = await world.server.createAccount();
    const store = await AccountStore.open(await storeOfVersion(version), profile, systemClock);
    const {
      classes: [books],
      waiting,
      notSaved,
    } = store.snapshot();
    assert.deepEqual(
      [books?.name, books?.views[0]?.name, books?.feed?.state, waiting, notSaved.length],
      ['Books', 'Shelf', 'stopped', 3, 1],
    );

    // This server never knew the account's records, so they have to come from the store as well.
    for (let round = 0; round < 4; round++) {
      await store.retryNotSaved(store.snapshot().notSaved);
      await runSyncRound(
        store,
        withToken(world.server.backend, token, () => undefined),
      );
    }
    const onServer = (await api.get('/objects')).body.map(({ values }: any) => [values.title, values.pages]);
    assert.deepEqual(onServer, [
      ['Dune', 500],
      ['Emma', 474],
      ['Ulysses', 730],
      ['Walden', null],
    ]);
    assert.deepEqual(store.snapshot().notSaved, []);
  });
}

test("a version 2 store's History and conflicts still work", async () => {
  const { profile } = await world.server.createAccount();
  const clock = { ...systemClock, now: () => Date.parse('2025-01-10') };
  const store = await AccountStore.open(await storeOfVersion(2), profile, clock);
  await store.undo({ entryIds: (await store.readHistory({ classId: 'books' })).map(({ id }) => id) });
  await store.keepFromConflicts(store.state.conflicts, 'both');
  const [{ name, objects }] = store.snapshot().classes;
  assert.deepEqual([name, objects[1].values.title], ['Novels', 'Emma, a novel']);
});

test('a migration that fails leaves the store as it was, and runs whole the next time', async () => {
  const database = await storeOfVersion(1);
  const countQueued = async () => (await database.getAllAsync('SELECT key FROM outbox', [])).length;
  await migrateStore(database);
  const queued = await countQueued();
  await assert.rejects(migrateStore(database, [...MIGRATIONS, 'DELETE FROM outbox; SELECT broken']));
  assert.equal(await countQueued(), queued);
  const withCopy = [...MIGRATIONS, "INSERT INTO outbox SELECT key || '+', body FROM outbox"];
  await migrateStore(database, withCopy);
  await migrateStore(database, withCopy);
  assert.equal(await countQueued(), 2 * queued);
});

test('a store written by a later release is refused untouched', async () => {
  const database = await storeOfVersion(1);
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await assert.rejects(migrateStore(database), NewerStoreError);
});
