import { createI18n } from '../../services/i18n';
import { conditionLabel, createViewEngine, figureOf, spoken } from '../../services/views';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import {
  aggregateFigures,
  groupId,
  itemKey,
  layOutList,
  listAround,
  placesOf,
  withShortCaption,
} from './listModel';

const { t } = createI18n('en-GB');
const table = tableOf({ Shelf: 'string', Weight: 'double', Added: 'date' }, [
  ['null', 1234.567, '2024-03-14'],
  ['null', 2, '2024-03-14T09:30:00.000Z'],
  [null, null, null],
]);
const run = (slots) => createViewEngine('en-GB').run({ ...table, view: viewOf(slots) });

test('a folded group keeps only its header, and no two items share a key', () => {
  const { groups } = run(['Shelf', 'Weight']);
  const { items, headerIndices } = layOutList(groups, new Set([groupId(groups[0])]));
  expect(items.map(({ kind }) => kind)).toEqual(['intro', 'header', 'header', 'row']);
  expect(headerIndices).toEqual([1, 2]);
  expect(new Set(items.map(itemKey)).size).toBe(4);
});

test('an opened row knows its place among the rows of all groups', () => {
  const result = run(['Shelf', 'Weight']);
  const { position, count, idAt } = listAround(result, null, result.groups[1].rows[0]);
  const [heavy, light, blank] = table.objects.map(({ id }) => id);
  expect([position, count]).toEqual([2, 3]);
  expect([-1, 0, 1, 2, 3].map(idAt)).toEqual([undefined, light, heavy, blank, undefined]);
});

test("an object's place counts the headers above it", () => {
  const { groups } = run(['Shelf', 'Weight']);
  expect([...table.objects, { id: 'gone' }].map(({ id }) => placesOf(groups, id))).toEqual([
    [2],
    [1],
    [4],
    [],
  ]);
});

test.each([
  ['Price per litre', 'Price per litre'],
  ['Distance from the observation post (m)', 'Distance … (m)'],
  ['relative_humidity_2m_mean', 'relative_humidity_2m_mean'],
])('a row captions %s as %s', (caption, shown) => {
  expect(withShortCaption({ column: run([null, 'Weight']).columns[1]!, caption, text: '1' }).caption).toBe(
    shown,
  );
});

test("a number carries its property's name, and a calendar day gets no time", () => {
  const { total, columns } = run([null, 'Weight', { propertyId: 'Added', precision: 4 }]);
  const shown = total.members
    .slice(0, 2)
    .map((row) => [1, 2].map((index) => spoken(figureOf(row, columns[index]))));
  expect(shown).toEqual([
    ['Weight 1,234.57', '14 Mar 2024'],
    ['Weight 2.00', '14 Mar 2024, 9:30'],
  ]);
});

test('a header counts no values as 0, and leaves their average out', () => {
  const { groups, columns } = run([
    'Shelf',
    ...['count', 'average'].map((aggregation) => ({ propertyId: 'Weight', aggregation })),
  ]);
  expect(groups.map((group) => aggregateFigures(group, columns, t).map(spoken))).toEqual([
    ['Weight count 2', 'Weight average 618.28'],
    ['Weight count 0'],
  ]);
});

test.each([
  ['Weight', 'gt', '2.45', 'Weight > 2.5'],
  ['Added', 'eq', '2024-03-14', 'Added = Mar 2024'],
  ['Added', 'contains', '-03', 'Added contains “-03”'],
])('the chip for %s %s %s shows what is compared', (propertyId, op, operand, label) => {
  const { conditions } = run([{ propertyId, precision: 1, filters: [{ op, operand }] }]);
  expect(conditionLabel(conditions[0], t)).toBe(label);
});

test('previous and next meet an object with several tags once, and keep the opened group whole', () => {
  const tagged = tableOf({ Name: 'string', Tags: { kind: 'tags', options: [] } }, [
    ['A', 'red'],
    ['B', 'blue, red'],
    ['C', 'blue'],
  ]);
  const result = createViewEngine('en-GB').run({ ...tagged, view: viewOf(['Tags', 'Name']) });
  const red = result.groups[1];
  const { position, count, idAt } = listAround(result, red.key, red.rows[1]);
  const [a, b, c] = tagged.objects.map(({ id }) => id);
  expect([position, count]).toEqual([2, 3]);
  expect([0, 1, 2, 3].map(idAt)).toEqual([c, a, b, undefined]);
});
