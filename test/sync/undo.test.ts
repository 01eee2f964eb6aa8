import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notSavedOn, numbered, setUpWorld, twice } from './world';

const world = setUpWorld();

test('undoing a change of type brings back the cleared values, and keeps edits to other properties', async () => {
  const { phone, tablet, ids, setPages, syncBoth, rowsOnBoth } = await world.twoDevices([
    ['Dune', 412],
    ['1984', 328],
  ]);
  const retyped = await phone.store.save({ properties: [{ id: ids.Title, type: 'integer' }] });
  await syncBoth();
  await setPages(tablet, 500);
  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      [null, 500],
      [1984, 328],
    ]),
  );
  await phone.store.undo(retyped);
  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      ['Dune', 500],
      ['1984', 328],
    ]),
  );
});

test('a value entered under a change of type is converted back when the change is undone', async () => {
  const { phone, ids, setPages, rowsOnBoth } = await world.twoDevices();
  const retyped = await phone.store.save({ properties: [{ id: ids.Pages, type: 'string' }] });
  await setPages(phone, '500');
  await phone.store.undo(retyped);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 500]]));
});

test('undoing a bulk edit leaves an object that was edited since', async () => {
  const { phone, ids, objectIds, setPages, rowsOnBoth } = await world.twoDevices([
    ['Dune', 412],
    ['Emma', null],
  ]);
  const edited = await phone.store.save({
    objects: objectIds.map((id) => ({ id, values: { [ids.Pages]: 1 } })),
  });
  await setPages(phone, 2);
  await phone.store.undo(edited);
  assert.deepEqual(
    await rowsOnBoth(),
    twice([
      ['Dune', 2],
      ['Emma', null],
    ]),
  );
});

test('undoing an import also takes back the rows that wait in Not saved, and Redo brings all back', async () => {
  const { account, phone, tablet, add, syncBoth, rowsOnBoth } = await world.twoDevices(numbered(97));
  await add(phone, 'A');
  const imported = await add(tablet, 'B', 'C');
  await syncBoth();
  const undone = await tablet.store.undo(imported);
  await world.server.setPlan(account.id, 't999');
  assert.deepEqual(
    (await rowsOnBoth()).map((rows) => rows.slice(97)),
    twice([['A', null]]),
  );
  assert.deepEqual([notSavedOn(tablet), tablet.store.state.conflicts], [[], []]);
  await tablet.store.undo(undone);
  assert.deepEqual(
    (await rowsOnBoth())[0].slice(97).map(([title]) => title),
    ['A', 'B', 'C'],
  );
});

test('deleting many objects is one request, and so is undoing it', async () => {
  const { phone, objectIds, rowsOnBoth } = await world.twoDevices(numbered(999), 't999');
  const deleted = await phone.store.save({ objects: objectIds.map((id) => ({ id, presence: 'deleted' })) });
  assert.deepEqual(await rowsOnBoth(), twice([]));
  await phone.store.undo(deleted);
  assert.deepEqual(await rowsOnBoth(), twice(numbered(999)));
  assert.equal(phone.network.requests.filter(({ method }) => method === 'POST').length, 2);
});

test('undoing an import keeps a property that it added while an edited object has a value for it', async () => {
  const { phone, classId, dune, rowsOnBoth } = await world.twoDevices();
  const imported = await phone.store.save({
    properties: [
      { id: 'isbn', classId, name: 'ISBN', type: 'string', order: 2 },
      { id: 'shelf', classId, name: 'Shelf', type: 'string', order: 3 },
    ],
    objects: [
      { id: dune, values: { isbn: '0441' } },
      { classId, values: { shelf: 'Hall' } },
    ],
  });
  await phone.store.save({ objects: [{ id: dune, values: { isbn: '0442' } }] });
  await phone.store.undo(imported);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 412, '0442']]));
});

const NEW_CLASS = {
  classes: [{ id: 'birds', name: 'Birds' }],
  properties: [{ id: 'name', classId: 'birds', name: 'Name', type: 'string' as const }],
  objects: [{ classId: 'birds', values: { name: 'Lark' } }],
};

test('undoing the import of a new class keeps the class for what was added to it since', async () => {
  const { phone, tablet, syncBoth } = await world.twoDevices();
  const imported = await phone.store.save(NEW_CLASS);
  await syncBoth();
  await tablet.store.save({ objects: [{ classId: 'birds', values: { name: 'Wren' } }] });
  await syncBoth();
  await phone.store.undo(imported);
  assert.deepEqual(phone.rows('birds'), [['Wren']]);
});

test('a class that an undo removed comes back with its properties, for the objects that missed it', async () => {
  const { phone, tablet, syncBoth } = await world.twoDevices();
  const imported = await phone.store.save(NEW_CLASS);
  await syncBoth();
  await tablet.store.save({ objects: [{ classId: 'birds', values: { name: 'Wren' } }] });
  await tablet.sync();
  await phone.store.undo(imported);
  await syncBoth();
  assert.equal(tablet.classOf('birds'), undefined);
  await tablet.store.save({ classes: [{ id: 'birds' }] });
  assert.deepEqual(tablet.rows('birds'), [['Wren']]);
});

test("after a merge each side's undo takes back its own change", async () => {
  const { phone, tablet, dune, setPages, rowsOnBoth } = await world.twoDevices();
  const edit = await setPages(phone, 1);
  const deletion = await tablet.store.save({ objects: [{ id: dune, presence: 'deleted' }] });
  await tablet.sync();
  await phone.sync();
  await phone.store.undo(edit);
  assert.deepEqual(await rowsOnBoth(), twice([]));
  await tablet.store.undo(deletion);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune', 412]]));
});

test('undoing a reordering revives no property that was deleted elsewhere', async () => {
  const { phone, tablet, ids, rowsOnBoth } = await world.twoDevices();
  await tablet.store.save({ properties: [{ id: ids.Pages, presence: 'deleted' }] });
  await tablet.sync();
  const reordering = await phone.store.save({ properties: [{ id: ids.Pages, order: -1 }] });
  await phone.sync();
  await phone.store.undo(reordering);
  assert.deepEqual(await rowsOnBoth(), twice([['Dune']]));
});
