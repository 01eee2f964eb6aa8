import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notSavedOn, setUpWorld } from './world';

const world = setUpWorld();

test('a record with a field that this release does not know can still be changed', async () => {
  const {
    account: { api },
    phone,
    classId,
  } = await world.twoDevices();
  await api.patch(`/classes/${classId}`, { name: 'Shelf' });
  const { body } = await api.get(`/changes?since=${phone.store.state.pull.cursor}`);
  body.classes[0].folder = 'Home';
  phone.network.interfere({ path: '/changes', status: 200, body });
  await phone.sync();
  await phone.store.save({ classes: [{ id: classId, name: 'Novels' }] });
  await phone.sync();
  assert.equal((await api.get(`/classes/${classId}`)).body.name, 'Novels');
});

test('a reason for refusing that this release does not know does not hold up the outbox', async () => {
  const { phone, add } = await world.twoDevices();
  const { objectIds } = await add(phone, 'Emma');
  const reason = 'tooManyBytes';
  const body = {
    added: 0,
    updated: 0,
    deleted: 0,
    skipped: 1,
    reason,
    refused: [{ id: objectIds[0], reason }],
  };
  phone.network.interfere({ path: '/objects', status: 409, body, times: Infinity });
  await phone.sync();
  assert.deepEqual(notSavedOn(phone), [['objects', 'invalid', 1]]);
});
