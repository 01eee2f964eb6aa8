import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { createViewEngine } from './engine';
import { changeFilter, placeAfterChange, reassignSlot, removeFilter, withoutBlanks } from './filterEdits';

const table = tableOf({ Title: 'string', Price: 'double', Read: 'date' }, [
  ['Dune', 2.46, '2024-03-11'],
  ['Emma', 2.5, '2024-03-17'],
  ['Kim', 2.5, '2024-03-18'],
]);
const [title, price, read] = table.properties;
const titlesIn = (view) =>
  createViewEngine('en-GB')
    .run({ ...table, view })
    .total.members.map(({ object }) => object.values.Title)
    .sort();

const rounded = { propertyId: 'Price', precision: 1, filters: [{ op: 'eq', operand: '2.5' }] };
const weekly = { propertyId: 'Read', period: 'week', filters: [{ op: 'eq', operand: '2024-03-14' }] };
const view = viewOf([weekly, 'Title', rounded]);

test.each([
  ['another property', title],
  ['none', undefined],
])('a slot that is given %s leaves its filters on their property, with their meaning', (_, wanted) => {
  const first = { ...view, ...reassignSlot(view, 0, [read, wanted]) };
  const both = { ...first, ...reassignSlot(first, 2, [price, wanted]) };
  expect(both.slots.flatMap(({ filters }) => filters)).toEqual([]);
  expect(both.slots[0].period).toBeUndefined();
  expect([view, both].map(titlesIn)).toEqual([
    ['Dune', 'Emma'],
    ['Dune', 'Emma'],
  ]);
});

test('highlights go with their property, and never pass to another', () => {
  const highlights = [{ op: 'lt', operand: 'today', color: '#DC2626' }];
  const { slots } = reassignSlot(viewOf([null, { propertyId: 'Read', highlights }]), 1, [read, price]);
  expect(slots.filter((slot) => slot.highlights)).toMatchObject([{ propertyId: 'Read', highlights }]);
});

test('highlights outlast a swap of two slots, and the choice of the same property', () => {
  const highlights = [{ op: 'lt', operand: 'today', color: '#DC2626' }];
  const before = viewOf([null, 'Title', { propertyId: 'Read', highlights }, 'Price']);
  expect(reassignSlot(before, 2, [read, read])).toEqual({});
  const halfway = { ...before, ...reassignSlot(before, 3, [price, read]) };
  const { slots } = reassignSlot(halfway, 2, [read, price]);
  expect(slots.map((slot) => slot.highlights)).toEqual([
    undefined,
    undefined,
    undefined,
    highlights,
    undefined,
  ]);
});

test('a filter that its slot cannot hold becomes the view’s own, and rounds as the slot does', () => {
  const [place, atLeast] = [
    { slot: 2, position: 0 },
    { op: 'gte', operand: '2.5' },
  ];
  const moved = { ...view, ...changeFilter(view, place, atLeast) };
  expect([moved.slots[2].filters, moved.filters]).toEqual([[], [{ ...atLeast, propertyId: 'Price' }]]);
  expect(titlesIn(moved)).toEqual(['Dune', 'Emma']);
  expect(removeFilter(moved, placeAfterChange(place, atLeast))).toEqual({ filters: [] });
});

test('blank conditions are not saved, and one that needs no operand is', () => {
  const blank = { op: 'eq', operand: ' ' };
  const isEmpty = { op: 'empty', operand: '', propertyId: 'Read' };
  const draft = viewOf([{ propertyId: 'Read', filters: [blank], highlights: [blank] }], {
    filters: [{ op: 'anyOf', operand: '', operands: [], propertyId: 'Title' }, isEmpty],
  });
  expect(withoutBlanks(draft)).toStrictEqual({ slots: viewOf(['Read']).slots, filters: [isEmpty] });
});
