import { optionsOf, PLAIN, VIEW_DEFAULTS, viewIdOf } from '@rowlark/core';
import { savedDesignOf } from '../../features/classEditor/classForm';
import { openWork } from '../../test/support/classEditing';
import { changeSlot } from '../views';
import { addOptions, countLabels, findCaseVariants, rebaseDesign, relabelOption } from '.';

const labelsOf = (settings) => optionsOf(settings)!.map(({ label }) => label);

async function openList(kind, values, filters = []) {
  const work = await openWork(PLAIN.string, values);
  await work.save(work.as(kind));
  const slots = changeSlot(VIEW_DEFAULTS.slots, 1, { propertyId: 'a', filters });
  await work.store.save({ views: [{ id: viewIdOf('work', 0), slots }] });
  const view = () => work.classOf().views.find(({ index }) => index === 0)!;
  return { ...work, operands: () => view().slots[1].filters.map(({ operand }) => operand) };
}

test('a merge changes objects, deleted ones, filters and the default, and is undone whole', async () => {
  const { store, save, settings, shown, operands, classOf } = await openList(
    'choice',
    ['Red', 'Rot', 'White', 'Rot'],
    [
      { op: 'eq', operand: 'Rot' },
      { op: 'containedIn', operand: 'rot, White' },
      { op: 'containedIn', operand: 'Rot or White' },
      { op: 'neq', operand: 'White' },
    ],
  );
  await store.save({
    properties: [{ id: 'a', default: { kind: 'value', value: 'Rot' } }],
    objects: [{ id: 'work3', presence: 'deleted' }],
  });
  const state = () => [shown(), labelsOf(settings()), operands(), settings().default];
  const deletedAt = () => Date.parse(classOf().deletedObjects[0]!.updatedAt);
  const [before, wentAt] = [state(), deletedAt()];

  const saved = await save(relabelOption(settings(), ['Rot', 'Red']));
  expect(state()).toEqual([
    ['Red', 'Red', 'White', 'Red'],
    ['Red', 'White'],
    ['Red', 'Red, White', 'Rot or White, Red', 'White'],
    { kind: 'value', value: 'Red' },
  ]);
  expect(deletedAt()).toBe(wentAt + 1);
  await store.undo(saved);
  expect(state()).toEqual(before);
  expect(classOf().deletedObjects).toHaveLength(1);
});

test('two options can swap their labels', async () => {
  const { save, settings, shown } = await openList('choice', ['A', 'B']);
  await save(
    [
      ['A', 'X'],
      ['B', 'A'],
      ['X', 'B'],
    ].reduce(relabelOption, settings()),
  );
  expect([shown(), labelsOf(settings())]).toEqual([
    ['B', 'A'],
    ['B', 'A'],
  ]);
});

test('tags start from the values, and their spellings merge in the save that adds the format', async () => {
  const values = ['SciFi,classic', 'scifi, SciFi', 'SciFi', 'old'];
  const { save, as, shown, settings } = await openWork(PLAIN.string, values);
  const tags = as('tags');
  expect(labelsOf(tags)).toEqual(['classic', 'old', 'scifi', 'SciFi']);
  await save(findCaseVariants(optionsOf(tags)!, countLabels(tags, values)).reduce(relabelOption, tags));
  expect(shown()).toEqual(['SciFi, classic', 'SciFi', 'SciFi', 'old']);
  expect(new Set(optionsOf(settings())!.map(({ color }) => color)).size).toBe(3);
});

test('a tag that is removed everywhere leaves its conditions as they are', async () => {
  const { save, warning, settings, shown, operands } = await openList(
    'tags',
    ['old, rare', 'old'],
    [{ op: 'eq', operand: 'OLD, rare' }],
  );
  const changed = [
    ['old', null],
    ['rare', 'scarce'],
  ].reduce(relabelOption, settings());
  expect(warning(changed)).toEqual(['1 value will be cleared: “old”.']);
  await save(changed);
  expect([shown(), operands()]).toEqual([['scarce', ''], ['OLD, scarce']]);
});

describe('beside another device', () => {
  test('both keep their options and rules, and a rename reaches the objects that arrived', async () => {
    const { store, save, settings, shown, classOf } = await openList('choice', ['Red', 'White']);
    const opened = savedDesignOf(classOf());
    const mine = { ...relabelOption(settings(), ['Red', 'Ruby']), isTitle: true };
    await save([
      { ...addOptions(settings(), ['Rosé']), required: true },
      { ...settings(1), isTitle: true },
    ]);
    await store.save({ objects: [{ classId: 'work', values: { a: 'Red' } }] });
    await save(mine, opened);
    expect([shown(), labelsOf(settings())]).toEqual([
      ['Ruby', 'White', 'Ruby'],
      ['Ruby', 'White', 'Rosé'],
    ]);
    expect(classOf().properties).toMatchObject([{ required: true, isTitle: true }, { isTitle: null }]);
  });

  test('its change of type stands against settings for the old type', async () => {
    const { save, as, settings, classOf } = await openList('choice', ['1', '2']);
    const opened = savedDesignOf(classOf());
    const mine = { ...addOptions(settings(), ['many']), default: { kind: 'value', value: 'many' } };
    await save(as('integer'));
    await save(mine, opened);
    expect(settings()).toEqual({ id: 'a', name: 'a', type: 'integer' });
  });

  test('a restored draft keeps its renames', async () => {
    const { save, settings, classOf } = await openList('choice', ['Red']);
    const opened = savedDesignOf(classOf());
    const edited = { ...opened, properties: [relabelOption(settings(), ['Red', 'Ruby']), settings(1)] };
    await save(addOptions(settings(), ['White']));
    const [rebased] = rebaseDesign(opened, edited, savedDesignOf(classOf())).properties;
    expect([labelsOf(rebased), rebased!.relabels]).toEqual([['Ruby', 'White'], [['Red', 'Ruby']]]);
  });
});
