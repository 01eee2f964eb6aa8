import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS, mediaKeyForUrl, MINUTE_MS } from '@rowlark/core';
import { notSavedOn, setUpWorld, twice } from './world';

const world = setUpWorld();

test('of two changes to one object the later wins whole, whichever arrives first', async () => {
  const change = fc.oneof(
    fc.record(
      { Title: fc.constantFrom('A', 'B', null), Pages: fc.constantFrom(1, 2, null) },
      { requiredKeys: [] },
    ),
    fc.constant('delete'),
  );
  const pairs = fc.sample(fc.tuple(change, change), { seed: 2027, numRuns: 90 });
  // A deletion changes no value, so the deleted copy holds the earlier edit.
  const expected = pairs.map(([earlier, later]) => {
    const shown = [later, earlier].find((each) => each !== 'delete');
    return { presence: later === 'delete' ? 'deleted' : 'live', Title: 'Dune', Pages: 412, ...shown };
  });

  for (const laterArrivesFirst of [true, false]) {
    const { phone, tablet, ids, objectIds, syncBoth } = await world.twoDevices(
      pairs.map(() => ['Dune', 412]),
    );
    for (const [turn, { store }] of [phone, tablet].entries()) {
      world.pass(MINUTE_MS);
      const objects = pairs.map((pair, index) => {
        const values = Object.fromEntries(
          Object.entries(pair[turn]).map(([name, value]) => [ids[name], value]),
        );
        return { id: objectIds[index], ...(pair[turn] === 'delete' ? { presence: 'deleted' } : { values }) };
      });
      await store.save({ objects });
    }
    if (laterArrivesFirst) await tablet.sync();
    await syncBoth();
    for (const { store } of [phone, tablet]) {
      const outcome = objectIds.map((id) => {
        const { presence, values } = store.state.visible.objects.get(id);
        return { presence, Title: values[ids.Title], Pages: values[ids.Pages] };
      });
      assert.deepEqual(outcome, expected);
    }
  }
});

test('changes to different fields of a class are both kept', async () => {
  const { phone, tablet, classId, syncBoth } = await world.twoDevices();
  await tablet.store.save({ classes: [{ id: classId, name: 'Novels', color: '#111111' }] });
  await phone.store.save({ classes: [{ id: classId, icon: 'book', color: '#222222' }] });
  await syncBoth();
  const looks = [phone, tablet]
    .map((device) => device.classOf(classId))
    .map(({ name, icon, color }) => [name, icon, color]);
  assert.deepEqual(looks, twice(['Novels', 'book', '#222222']));
});

test('a change whose answer was lost is not repeated after another device has taken it back', async () => {
  const { phone, tablet, classId, setPages, rowsOnBoth } = await world.twoDevices();
  await setPages(phone, 1);
  await phone.store.save({ classes: [{ id: classId, presence: 'deleted' }] });
  phone.network.interfere({ loses: 'answer', times: 2 });
  await phone.round();
  await tablet.sync();
  await tablet.store.save({ classes: [{ id: classId, presence: 'live' }] });
  await setPages(tablet, 412);
  await tablet.sync();
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 412]]));
  assert.deepEqual(notSavedOn(phone), []);
});

test('a change to a property reaches its deleted copy, also in a deleted class', async () => {
  const { phone, tablet, classId, ids, syncBoth } = await world.twoDevices();
  await tablet.store.save({ properties: [{ id: ids.Pages, name: 'Length' }] });
  await phone.store.save({ properties: [{ id: ids.Pages, presence: 'deleted' }] });
  await phone.store.save({ classes: [{ id: classId, presence: 'deleted' }] });
  await syncBoth();
  const { name, presence } = phone.store.state.visible.properties.get(ids.Pages);
  assert.deepEqual([name, presence, tablet.store.snapshot().waiting], ['Length', 'deleted', 0]);
});

test("a picture's URL reaches the server when its save is merged into a later one", async () => {
  const { phone, tablet, classId, dune, setPages, syncBoth } = await world.twoDevices();
  await phone.store.save({ properties: [{ id: 'cover', classId, name: 'Cover', type: 'picture' }] });
  await syncBoth();
  await setPages(tablet, 1);
  await tablet.sync();
  const source = { kind: 'picture', sourceUrl: `${world.server.url}/cover.png` } as const;
  const key = mediaKeyForUrl(source);
  await phone.store.save({ objects: [{ id: dune, values: { cover: key } }], media: [source] });
  await setPages(phone, 2);
  phone.network.interfere({ pushing: 'objects', loses: 'request' });
  await syncBoth();
  assert.equal(tablet.classOf(classId).objects[0].values.cover, key);
  assert.equal(tablet.store.state.assets.get(key)?.sourceUrl, source.sourceUrl);
});

test('a clock that jumped ahead wins no conflict, also where the pull comes before the push', async () => {
  const { phone, tablet, setPages, rowsOnBoth } = await world.twoDevices();
  phone.clockSkew = 5 * HOUR_MS;
  await setPages(phone, 1);
  world.pass(MINUTE_MS);
  await setPages(tablet, 2);
  await tablet.sync();
  phone.network.interfere({ pushing: 'objects', loses: 'request' });
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 2]]));
});
