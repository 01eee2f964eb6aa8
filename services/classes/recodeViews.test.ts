import { PLAIN, viewIdOf } from '@rowlark/core';
import { openWork } from '../../test/support/classEditing';
import { viewOf } from '../../test/support/viewFixtures';
import { createViewEngine } from '../views';
import { relabelOption } from './options';

async function openFiltered(shape, values, op, operand, rulers = []) {
  const work = await openWork(shape, values);
  await work.addClass('clients', [{ id: 'name', type: 'string' }], ['Acme', 'Bolt']);
  const { slots } = viewOf([null, 'b', { propertyId: 'a', filters: [{ op, operand }] }]);
  await work.store.save({ views: [{ id: viewIdOf('work', 0), slots, rulers }] });
  const view = () => work.classOf().views[0];
  const matches = () =>
    createViewEngine('en-US')
      .run({ ...work.classOf(), view: view() })
      .total.members.map(({ object }) => object.id);
  return { ...work, view, matches };
}

test.each([
  ['integer', [20, 45], 'gt', '30', 'duration'],
  ['double', [7.5, 15], 'gt', '12.5', 'percent'],
  ['string', ['yes', 'no'], 'eq', 'no', 'yesNo'],
  ['string', ['$5', '$7'], 'neq', '$5', 'money'],
  ['string', ['Acme', 'Bolt'], 'eq', 'Bolt', 'link'],
  ['string', ['Acme', 'Crane'], 'eq', 'Crane', 'link'],
  ['string', ['Acme', 'Bolt'], 'contains', 'ol', 'link'],
])('a view of the %ss %j that are %s %s finds the same as %s', async (type, values, op, operand, kind) => {
  const { save, as, matches } = await openFiltered(PLAIN[type], values, op, operand);
  await save(as(kind));
  expect(matches()).toEqual(['work1']);
});

/** The condition as a filter of the view, and as a highlight. */
async function openAsking(shape, values, filter) {
  const work = await openFiltered(shape, values, 'neq', '');
  const { slots } = viewOf([null, 'b', { propertyId: 'a', highlights: [{ ...filter, color: '#DC2626' }] }]);
  await work.store.save({
    views: [{ id: viewIdOf('work', 0), slots, filters: [{ ...filter, propertyId: 'a' }] }],
  });
  return { ...work, asked: () => [work.view().filters, work.view().slots[2].highlights] };
}

const anyOf = (...operands) => ({ op: 'anyOf', operand: '', operands });

test.each([
  ['integer', [20, 45], { op: 'gte', operand: '30' }, 'duration', { operand: '0:30' }],
  ['integer', [20, 45], { op: 'gte', operand: '30' }, 'string', null],
  ['integer', [20, 45], anyOf('45', ''), 'string', anyOf('45', '')],
  ['string', ['Acme', 'Bolt'], anyOf('Bolt', ''), 'link', anyOf('clients1', '')],
  ['string', ['5', 'n/a'], anyOf('5', 'n/a'), 'integer', null],
  ['string', ['a, b', 'c'], anyOf('a, b'), 'tags', null],
  ['string', ['a, b', 'c'], anyOf('c'), 'tags', anyOf('c')],
  ['date', ['2024-03-14'], { op: 'within', operand: 'today' }, 'string', null],
  ['date', ['2024-03-14'], { op: 'empty', operand: '' }, 'string', { op: 'empty' }],
])(
  'of the %ss %j, a filter or highlight %j becomes as %s %j',
  async (type, values, filter, kind, recoded) => {
    const { plan, save, as, asked } = await openAsking(PLAIN[type], values, filter);
    expect(plan(as(kind)).removedFilterCount).toBe(recoded ? 0 : 1);
    await save(as(kind));
    expect(asked()).toMatchObject(recoded ? [[recoded], [recoded]] : [[], []]);
  },
);

test('lists follow a merged option, and Undo takes that back', async () => {
  const { store, save, as, settings, asked } = await openAsking(
    PLAIN.string,
    ['Red', 'Rot'],
    anyOf('Rot', 'Red', ''),
  );
  await save(as('choice'));
  const before = asked();
  const saved = await save(relabelOption(settings(), ['Rot', 'Red']));
  expect(asked()).toMatchObject([[anyOf('Red', '')], [anyOf('Red', '')]]);
  await store.undo(saved);
  expect(asked()).toEqual(before);
});

test('a condition on a link goes back to its title', async () => {
  const { save, as, view } = await openFiltered(PLAIN.string, ['Acme', 'Bolt'], 'eq', 'Bolt');
  await save(as('link'));
  await save(as('string'));
  expect(view().slots[2].filters).toEqual([{ op: 'eq', operand: 'Bolt' }]);
});

test.each([
  ['integer', [20, 145], 'gt', '30', 'string'],
  ['string', ['yes', 'no'], 'contains', 'o', 'yesNo'],
  ['string', ['5', 'n/a'], 'eq', 'n/a', 'money'],
])('a view of the %ss %j that are %s %s loses that as %s', async (type, values, op, operand, kind) => {
  const { plan, save, as, view } = await openFiltered(PLAIN[type], values, op, operand);
  expect(plan(as(kind)).removedFilterCount).toBe(1);
  await save(as(kind));
  expect(view().slots[2].filters).toEqual([]);
});

test.each([
  ['duration', 1_350],
  ['percent', 0.225],
  ['money', 22.5],
])('a ruler keeps its height among the values as %s, and Undo puts it back', async (kind, value) => {
  const [across, upright] = ['y', 'x'].map((axis) => ({ axis, value: 22.5, label: '' }));
  const { store, save, as, view } = await openFiltered(PLAIN.integer, [20, 45], 'gt', '1', [across, upright]);
  const saved = await save(as(kind));
  expect(view().rulers).toEqual([{ ...across, value }, upright]);
  await store.undo(saved);
  expect(view().rulers).toEqual([across, upright]);
});
