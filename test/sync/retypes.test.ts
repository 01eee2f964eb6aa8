import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, NEUTRAL_NOTATION, newConversion, retype } from '@rowlark/core';
import { writeOutRetypes } from '../../server/properties/writeOutRetypes';
import { setUpWorld, twice } from './world';

const world = setUpWorld();

async function retypedTitles() {
  const scene = await world.twoDevices([
    ['half', 1],
    ['1,234.5', 2],
    ['Emma', 3],
  ]);
  const { account, phone, classId, objectIds } = scene;
  await world.server.setPlan(account.id, 't99', 400);
  const [title] = phone.classOf(classId).properties;
  const saved = await phone.store.save({
    properties: [{ id: title.id, ...retype(title, { type: 'double' }, newConversion(NEUTRAL_NOTATION)) }],
  });
  await phone.sync();
  return {
    ...scene,
    saved,
    emma: objectIds[2],
    async wait(days) {
      world.pass(days * DAY_MS);
      await writeOutRetypes(world.server.context);
    },
    onServer: async () => JSON.stringify((await account.api.get('/changes')).body.objects),
  };
}

test('a change of type can be undone in full for 30 days', async () => {
  const { phone, saved, wait, rowsOnBoth } = await retypedTitles();
  await wait(29);
  await phone.sync();
  await phone.store.undo(saved);
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows.map(([title]) => title)),
    twice(['half', '1,234.5', 'Emma']),
  );
});

test('after that the cleared values leave the server and the devices, and the rest reads as before', async () => {
  const { account, phone, tablet, emma, wait, onServer, rowsOnBoth } = await retypedTitles();
  await wait(20);
  await account.api.delete(`/objects/${emma}`);
  await wait(11);
  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      [null, 1],
      [1234.5, 2],
    ]),
  );
  assert.doesNotMatch(await onServer(), /half|1,234|Emma/);
  for (const device of [phone, tablet]) {
    await device.restart();
    assert.doesNotMatch(JSON.stringify(device.store.state.mirror.objects.all()), /half|1,234|Emma/);
  }

  const { version } = (await account.api.get('/changes')).body;
  await wait(1);
  assert.equal((await account.api.get('/changes')).body.version, version);
});

test('a value that an offline device wrote in the old type is converted when it arrives', async () => {
  const { tablet, add, wait, onServer, rowsOnBoth } = await retypedTitles();
  await add(tablet, '$7.50');
  await wait(31);
  await tablet.sync();
  await wait(0);
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows[3]),
    twice([7.5, null]),
  );
  assert.doesNotMatch(await onServer(), /\$7/);
});

/** Release 1.0.0 sends the whole property, in the fields that it knows. */
function renamedByFirstRelease({ id, classId, type, order, retypes }) {
  world.pass(1_000);
  const stamp = { updatedAt: new Date(world.now()).toISOString(), changeId: 'first' };
  const known = retypes.map(({ id, from, notation }) => ({ id, from, notation }));
  return { id, classId, name: 'Renamed', type, order, retypes: known, ...stamp };
}

test('a rename by release 1.0.0 leaves converted values as they are', async () => {
  const { account, ids, rowsOnBoth } = await world.twoDevices([['1:30', 1]]);
  const duration = { type: 'double', format: { kind: 'duration' } };
  const { body: seen } = await account.api.patch(`/properties/${ids.Title}`, duration);
  const { name, format } = await account.api.mustPost('/properties', renamedByFirstRelease(seen));
  assert.deepEqual([name, format, await rowsOnBoth()], ['Renamed', duration.format, twice([[5_400, 1]])]);
});

test('release 1.0.0 takes back the whole of a change of format that it has not seen', async () => {
  const { account, ids, rowsOnBoth } = await world.twoDevices([['Dune', 15]]);
  const path = `/properties/${ids.Pages}`;
  const { body: seen } = await account.api.patch(path, { type: 'double' });
  await account.api.patch(path, { format: { kind: 'percent' } });
  const { format } = await account.api.mustPost('/properties', renamedByFirstRelease(seen));
  assert.deepEqual([format, await rowsOnBoth()], [null, twice([['Dune', 15]])]);
});
