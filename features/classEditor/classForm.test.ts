import { blankRow, designOf, dropIndex, classFormOf } from './classForm';

test('rows that were removed or never filled in are not part of the design', () => {
  const form = classFormOf(undefined);
  const [named, removed] = [
    { ...blankRow(), name: 'Title' },
    { ...blankRow(), name: 'Pages' },
  ];
  const rows = { ...form.rows, [named.settings.id]: named, [removed.settings.id]: removed };
  expect(designOf({ ...form, rows, order: [...form.order, named.settings.id] }).properties).toEqual([
    { ...named.settings, name: 'Title' },
  ]);
});

test.each([
  [0, 1],
  [-20, 1],
  [-30, 0],
  [-500, 0],
  [45, 1],
  [55, 2],
  [130, 3],
  [500, 3],
])('the second row, dragged by %d, lands at %d', (distance, index) => {
  expect(dropIndex([50, 50, 100, 50], 1, distance)).toBe(index);
});
