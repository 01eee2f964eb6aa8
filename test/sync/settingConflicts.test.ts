import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, NEUTRAL_NOTATION, retype, viewIdOf } from '@rowlark/core';
import { notSavedOn, setUpWorld, twice } from './world';

const world = setUpWorld();
const importPlans = [{ layout: {}, columns: [], keyPropertyId: null }];

test('an import that remembers its plan, and its undo, leave a rename made elsewhere', async () => {
  const { phone, tablet, classId, syncBoth } = await world.twoDevices();
  await tablet.store.save({ classes: [{ id: classId, name: 'Novels' }] });
  world.pass(MINUTE_MS);
  await phone.store.undo(await phone.store.save({ classes: [{ id: classId, name: 'Books', importPlans }] }));
  await syncBoth();
  assert.deepEqual([phone.classOf(classId)?.name, tablet.classOf(classId)?.name], twice('Novels'));

  await phone.store.save({ classes: [{ id: classId, importPlans }] });
  await syncBoth();
  assert.deepEqual(tablet.classOf(classId)?.importPlans, importPlans);
});

test('an import does not revive a class that was deleted elsewhere', async () => {
  const { phone, tablet, classId, syncBoth } = await world.twoDevices();
  await tablet.store.save({ classes: [{ id: classId, presence: 'deleted' }] });
  await tablet.sync();
  world.pass(MINUTE_MS);
  await phone.store.save({ classes: [{ id: classId, importPlans }], objects: [{ classId }] });
  await syncBoth();
  assert.deepEqual([phone.classOf(classId), tablet.classOf(classId)], twice(undefined));
  assert.deepEqual(notSavedOn(phone), [['objects', 'classDeleted', 1]]);
});

test('reordering properties takes back no change of type, nor the values written under it', async () => {
  const { phone, tablet, classId, ids, setPages, rowsOnBoth } = await world.twoDevices();
  const pages = tablet.classOf(classId)!.properties[1]!;
  await tablet.store.save({ properties: [{ id: pages.id, ...retype(pages, 'string', NEUTRAL_NOTATION) }] });
  await setPages(tablet, 'xii + 412');
  world.pass(MINUTE_MS);
  await phone.store.save({ properties: [{ id: ids.Pages, classId, order: -1 }] });
  assert.deepEqual(await rowsOnBoth(), twice([['xii + 412', 'Dune']]));
});

test('switching to the chart leaves view settings that were changed elsewhere', async () => {
  const { phone, tablet, classId, syncBoth } = await world.twoDevices();
  const id = viewIdOf(classId, 0);
  await phone.store.save({ views: [{ classId, index: 0 }] });
  await syncBoth();
  await tablet.store.save({ views: [{ id, name: 'Unread' }] });
  world.pass(MINUTE_MS);
  await phone.store.save({ views: [{ id, displayMode: 'chart' }] });
  await syncBoth();
  const { name, displayMode } = tablet.classOf(classId)!.views[0]!;
  assert.deepEqual([name, displayMode], ['Unread', 'chart']);
});
