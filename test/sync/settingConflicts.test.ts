import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, NEUTRAL_NOTATION, newConversion, retype, VIEW_DEFAULTS, viewIdOf } from '@rowlark/core';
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
  await tablet.store.save({
    properties: [{ id: pages.id, ...retype(pages, { type: 'string' }, newConversion(NEUTRAL_NOTATION)) }],
  });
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

test('a filter from one device and an order from another both stay', async () => {
  const { phone, tablet, classId, ids, syncBoth } = await world.twoDevices();
  const id = viewIdOf(classId, 0);
  await phone.store.save({ views: [{ classId, index: 0 }] });
  await syncBoth();
  const filters = [{ propertyId: ids.Pages, op: 'gte' as const, operand: '100' }];
  const rowOrder = { propertyId: ids.Pages, sort: 'desc' as const };
  await tablet.store.save({ views: [{ id, filters }] });
  world.pass(MINUTE_MS);
  await phone.store.save({ views: [{ id, rowOrder }] });
  await syncBoth();
  const views = [phone, tablet].map((device) => device.classOf(classId)!.views[0]!);
  assert.deepEqual(
    views.map((view) => [view.filters, view.rowOrder]),
    twice([filters, rowOrder]),
  );
});

for (const isStored of [true, false]) {
  test(`the filters and highlights that two devices add to a ${isStored ? 'stored' : 'standard'} view all stay`, async () => {
    for (const earlierArrivesFirst of [true, false]) {
      const { phone, tablet, classId, ids, syncBoth } = await world.twoDevices();
      const slotsWith = (settings) => VIEW_DEFAULTS.slots.with(1, { ...VIEW_DEFAULTS.slots[1], ...settings });
      const slots = slotsWith({ propertyId: ids.Pages });
      const standard = { id: viewIdOf(classId, 0), classId, index: 0, slots };
      if (isStored) await phone.store.save({ views: [standard] });
      await syncBoth();
      for (const [device, op] of [
        [tablet, 'gt'],
        [phone, 'lt'],
      ] as const) {
        const condition = { op, operand: '100' };
        const edit = {
          id: standard.id,
          filters: [{ ...condition, propertyId: ids.Title }],
          slots: slotsWith({
            ...slots[1],
            filters: [condition],
            highlights: [{ ...condition, color: '#DC2626' }],
          }),
        };
        await device.store.save({ views: isStored ? [edit] : [standard, edit] });
        world.pass(MINUTE_MS);
      }
      if (earlierArrivesFirst) await tablet.sync();
      await syncBoth();
      for (const device of [phone, tablet]) {
        const [
          {
            filters,
            slots: [, slot],
          },
        ] = device.classOf(classId).views;
        for (const list of [filters, slot.filters, slot.highlights])
          assert.deepEqual(
            list.map(({ op }) => op),
            ['gt', 'lt'],
          );
      }
    }
  });
}

test('of two edits to one filter the later wins, and a filter that one device removed stays away', async () => {
  const { phone, tablet, classId, ids, syncBoth } = await world.twoDevices();
  const saveFilters = (device, ...operands) => {
    const filters = operands.map((operand) => ({ propertyId: ids.Title, op: 'neq', operand }));
    world.pass(MINUTE_MS);
    return device.store.save({ views: [{ classId, index: 0, filters }] });
  };
  async function operandsOnBoth() {
    await syncBoth();
    return [phone, tablet].map((device) =>
      device.classOf(classId).views[0].filters.map(({ operand }) => operand),
    );
  }
  await saveFilters(phone, 'A');
  await syncBoth();
  await saveFilters(tablet, 'Earlier');
  await saveFilters(phone, 'Later');
  assert.deepEqual(await operandsOnBoth(), twice(['Later']));

  await saveFilters(tablet);
  await saveFilters(phone, 'Later', 'Added');
  assert.deepEqual(await operandsOnBoth(), twice(['Added']));
});

const namesOn = (devices, classId) =>
  devices.map((device) => device.classOf(classId)?.properties.map(({ name }) => name));

// In each row the phone and the tablet take turns at editing Pages, while apart.
for (const [title, edits, names] of [
  [
    'the later name stays, whoever reorders last',
    [{ name: 'Early' }, { name: 'Late' }, { order: -1 }],
    ['Late', 'Title'],
  ],
  ['a later reordering takes back no deletion', [{ presence: 'deleted' }, { order: -1 }], ['Title']],
  ['a later rename beats a deletion', [{ presence: 'deleted' }, { name: 'Kept' }], ['Title', 'Kept']],
  ['a later deletion beats a rename', [{ name: 'Gone' }, { presence: 'deleted' }], ['Title']],
] as const) {
  test(`${title}, whichever arrives first`, async () => {
    for (const tabletArrivesFirst of [true, false]) {
      const { phone, tablet, classId, ids, syncBoth } = await world.twoDevices();
      for (const [turn, edit] of edits.entries())
        await [phone, tablet][turn % 2].store.save({ properties: [{ id: ids.Pages, ...edit }] });
      if (tabletArrivesFirst) await tablet.sync();
      await syncBoth();
      assert.deepEqual(namesOn([phone, tablet], classId), twice(names));
    }
  });
}

test('a rename whose answer was lost is not repeated after another device has taken it back', async () => {
  const { phone, tablet, classId, syncBoth } = await world.twoDevices();
  await phone.store.save({ classes: [{ id: classId, name: 'Boks' }] });
  phone.network.interfere({ loses: 'answer', times: 2 });
  await phone.round();
  await tablet.sync();
  await tablet.store.save({ classes: [{ id: classId, name: 'Books' }] });
  await tablet.sync();
  await syncBoth();
  assert.deepEqual([phone.classOf(classId)?.name, tablet.classOf(classId)?.name], twice('Books'));
});

test('the first changes that two devices make to a standard view both stay', async () => {
  const { phone, tablet, classId, syncBoth } = await world.twoDevices();
  const standard = { id: viewIdOf(classId, 0), classId, index: 0 };
  await phone.store.save({ views: [standard, { id: standard.id, name: 'Unread' }] });
  await tablet.store.save({ views: [standard, { id: standard.id, displayMode: 'chart' }] });
  await syncBoth();
  const { name, displayMode } = phone.classOf(classId)!.views[0]!;
  assert.deepEqual([name, displayMode], ['Unread', 'chart']);
});

test('a name that one property gave up is free for the next, although the first was changed elsewhere', async () => {
  const { phone, tablet, classId, ids, syncBoth } = await world.twoDevices();
  await tablet.store.save({ properties: [{ id: ids.Pages, order: -1 }] });
  await tablet.sync();
  await phone.store.save({ properties: [{ id: ids.Pages, name: 'Old' }] });
  await phone.store.save({ properties: [{ classId, name: 'Pages', type: 'string' }] });
  await phone.store.save({ properties: [{ id: ids.Pages, order: 9 }] });
  await syncBoth();
  assert.deepEqual(namesOn([phone, tablet], classId), twice(['Title', 'Pages', 'Old']));
});

test('a rename that waits in Not saved outlives a later import elsewhere', async () => {
  const { account, phone, tablet, classId, syncBoth } = await world.twoDevices();
  await phone.store.save({ classes: [{ id: classId, name: 'Novels' }] });
  await world.server.setPlan(account.id, 't99', -1);
  await phone.sync();
  assert.deepEqual(notSavedOn(phone), [['classes', 'lapsed', 1]]);
  await world.server.setPlan(account.id, 't99');
  await tablet.store.save({ classes: [{ id: classId, importPlans }] });
  await tablet.sync();
  await syncBoth();
  const merged = tablet.classOf(classId);
  assert.deepEqual([merged.name, merged.importPlans, notSavedOn(phone)], ['Novels', importPlans, []]);
});

const choiceOf = (...labels: string[]) => ({ kind: 'choice', options: labels.map((label) => ({ label })) });

for (const tabletArrivesFirst of [true, false]) {
  const order = `when the ${tabletArrivesFirst ? 'later' : 'earlier'} change arrives first`;

  /** The phone changes a choice, and then the tablet adds two options to it, while they are apart. */
  async function afterAddingOptions(changeOn) {
    const scene = await world.twoDevices();
    const { phone, tablet, classId, ids, syncBoth } = scene;
    const setFormat = ({ store }, format) => store.save({ properties: [{ id: ids.Title, format }] });
    await setFormat(phone, choiceOf('Dune', 'Emma'));
    await syncBoth();
    await phone.store.save(changeOn(scene));
    world.pass(MINUTE_MS);
    await setFormat(tablet, choiceOf('Dune', 'Emma', 'Kim'));
    await setFormat(tablet, choiceOf('Dune', 'Emma', 'Kim', 'Walden'));
    if (tabletArrivesFirst) await tablet.sync();
    const rows = await scene.rowsOnBoth();
    const formats = [phone, tablet].map((device) => device.classOf(classId).properties[0].format);
    return { ...scene, rows, formats };
  }

  test(`an option that one device renames and those that another adds all stay, ${order}`, async () => {
    const { rows, formats } = await afterAddingOptions(({ ids, dune }) => ({
      properties: [{ id: ids.Title, format: choiceOf('Duna', 'Emma') }],
      objects: [{ id: dune, values: { [ids.Title]: 'Duna' } }],
    }));
    assert.deepEqual(formats, twice(choiceOf('Duna', 'Emma', 'Kim', 'Walden')));
    assert.deepEqual(rows, twice([['Duna', 412]]));
  });

  test(`an added option takes back no change to a link, nor its values, ${order}`, async () => {
    const { rows, formats, classId, dune } = await afterAddingOptions(({ classId, ids, dune }) => ({
      properties: [{ id: ids.Title, format: { kind: 'link', classId } }],
      objects: [{ id: dune, values: { [ids.Title]: dune } }],
    }));
    assert.deepEqual(rows, twice([[dune, 412]]));
    assert.deepEqual(formats, twice({ kind: 'link', classId }));
  });
}
