import { inTimeZone } from '../../test/support/timeZone';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { createViewEngine } from './engine';

function run(table, slots, query = {}, locale = 'en-US') {
  return createViewEngine(locale).run({ ...table, view: viewOf(slots), ...query });
}

/** Each group as its value, its count and its aggregates. */
function summaryOf({ groups, columns }) {
  const plain = (value, index) => (value === null ? null : columns[index].plain(value));
  return groups.map(({ key, count, aggregates }) => [
    plain(key, 0),
    count,
    ...aggregates.map(plain).filter((_, index) => columns[index]?.aggregation),
  ]);
}

const firstValues = ({ groups }) => groups.flatMap(({ rows }) => rows.map(({ keys }) => keys[1]));
const aggregating = (propertyId, ...aggregations) =>
  aggregations.map((aggregation) => ({ propertyId, aggregation }));
const where = (propertyId, op, operand, slot = {}) => ({ propertyId, filters: [{ op, operand }], ...slot });

describe('groups', () => {
  test('leave blanks out of the median, average and minimum, and count a real zero', () => {
    const table = tableOf({ Bed: 'string', Yield: 'integer' }, [
      ...[9, null, 100, 20, 11].map((value) => ['East', value]),
      ...[0, null, 5].map((value) => ['West', value]),
      [null, null],
    ]);
    expect(
      summaryOf(run(table, ['Bed', ...aggregating('Yield', 'sum', 'min', 'median', 'average')])),
    ).toEqual([
      ['East', 5, '140', '9', '15.5', '35'],
      ['West', 3, '5', '0', '2.5', '2.5'],
      [null, 1, null, null, null, null],
    ]);
  });

  test('round halves away from zero in decimal, with no -0 and no float noise', () => {
    const table = tableOf({ Reading: 'double', Amount: 'double' }, [
      [1.005, 0.1],
      [1.01, 0.2],
      [2.675, 1.1],
      [-2.675, 2.2],
      [-0.004, 0.3],
      [0.004, -0.1],
      [0, -0.2],
    ]);
    expect(summaryOf(run(table, ['Reading', ...aggregating('Amount', 'sum')]))).toEqual([
      ['-2.68', 1, '2.20'],
      ['0.00', 3, '0.00'],
      ['1.01', 2, '0.30'],
      ['2.68', 1, '1.10'],
    ]);
  });

  test('go by the month on the device, not in UTC', () => {
    const table = tableOf({ When: 'date', Cups: 'integer' }, [
      ['2024-02-01T02:30:00.000Z', 1],
      ['2024-02-01T03:00:00.000Z', 2],
      ['2024-02-01T05:15:00.000Z', 4],
      ['2024-02-01T05:15:00.000Z', 8],
      ['2024-03-01', 16],
    ]);
    const slots = [{ propertyId: 'When', precision: 1 }, ...aggregating('Cups', 'sum')];
    expect(inTimeZone('America/New_York', () => summaryOf(run(table, slots)))).toEqual([
      ['2024-01', 2, '3'],
      ['2024-02', 2, '12'],
      ['2024-03', 1, '16'],
    ]);
  });

  test('aggregate stored values and round once', () => {
    const table = tableOf({ Weight: 'double' }, [[0.4], [0.4], [0.4]]);
    expect(summaryOf(run(table, [null, { propertyId: 'Weight', precision: 0, aggregation: 'sum' }]))).toEqual(
      [[null, 3, '1']],
    );
  });
});

describe('filters', () => {
  const books = tableOf({ Title: 'string', Pages: 'integer', Read: 'date' }, [
    ['Book 10', 100, '2024-02-13'],
    ['Book 2', 300, '2024-03-14'],
    ['ΟΔΟΣ', null, null],
  ]);
  const now = Date.parse('2024-03-14T12:00:00Z');

  test.each([
    ['Title', 'contains', 'BOOK', ['Book 2', 'Book 10']],
    ['Title', 'contains', 'σ', ['ΟΔΟΣ']],
    ['Title', 'containedIn', 'book 2, book 3', ['Book 2']],
    ['Title', 'lt', 'Book 9', ['Book 2']],
    ['Title', 'eq', 'book 2', []],
    ['Pages', 'gt', '99.5', ['Book 2', 'Book 10']],
    ['Pages', 'neq', '100', ['Book 2', 'ΟΔΟΣ']],
    ['Read', 'eq', 'today', ['Book 2']],
    ['Read', 'gt', '30 days ago', ['Book 2']],
    ['Read', 'gt', '31 days ago', ['Book 2', 'Book 10']],
    ['Read', 'lt', '2024-03', ['Book 10']],
  ])('%s %s %s', (propertyId, op, operand, titles) => {
    expect(firstValues(run(books, [null, 'Title', where(propertyId, op, operand)], { now }))).toEqual(titles);
  });

  test.each([
    ['Pages', 'many'],
    ['Read', '2024-02-30'],
  ])('an operand that %s cannot read is flagged and not applied', (propertyId, operand) => {
    const { conditions, total } = run(books, [null, where(propertyId, 'gt', operand)]);
    expect([conditions[0].status, total.count]).toEqual(['unreadable', 3]);
  });
});

describe('search', () => {
  const table = tableOf({ Name: 'string', Amount: 'double', Day: 'date', Note: 'text', Photo: 'picture' }, [
    ['Łódź café', 1234.5, '2024-03-14', 'paid in cash', 'file-0123456789abcdef'],
    ["Søren's", 7, '2024-05-01', 'next to the cafe', null],
  ]);
  const slots = [null, 'Name', 'Amount', 'Day', 'Photo'];

  test.each([
    ['en-US', 'LODZ', ['Łódź café']],
    ['en-US', 'soren’s', ["Søren's"]],
    ['en-US', '1,234.50', ['Łódź café']],
    ['en-US', '1234.5', ['Łódź café']],
    ['de-DE', '1.234,5 märz', ['Łódź café']],
    ['en-US', ' may  2024-05 ', ["Søren's"]],
    ['en-US', 'lodz may', []],
    ['en-US', 'file', []],
  ])('in %s, "%s" finds %j', (locale, search, names) => {
    expect(firstValues(run(table, slots, { search }, locale))).toEqual(names);
  });

  test.each([
    ['すずき', ['スズキ', 'ｽｽﾞｷ']],
    ['ヤマダ', ['やまだ']],
    ['IŞIK', ['ışık']],
    ['iznik', ['İznik']],
  ])('"%s" finds %j', (search, names) => {
    const rows = ['スズキ', 'ｽｽﾞｷ', 'ススキ', 'やまだ', 'ışık', 'İznik'].map((name) => [name]);
    const found = run(tableOf({ Name: 'string' }, rows), [null, 'Name'], { search });
    expect(firstValues(found).sort()).toEqual(names);
  });

  test('counts the objects that match in other properties, and shows them on request', () => {
    expect(run(table, slots, { search: 'cafe' })).toMatchObject({ total: { count: 1 }, matchesElsewhere: 1 });
    expect(firstValues(run(table, slots, { search: 'cash lodz', searchesAllProperties: true }))).toEqual([
      'Łódź café',
    ]);
  });

  test('never finds an object that the filters hide', () => {
    const filtered = [null, 'Name', where('Amount', 'gt', '10')];
    expect(run(table, filtered, { search: 'next' }).matchesElsewhere).toBe(0);
  });
});

test('an edit leaves the other groups as they were, and an earlier result intact', () => {
  const table = tableOf({ Shelf: 'string', Title: 'string' }, [
    ['A', 'Emma'],
    ['B', 'Dune'],
  ]);
  const engine = createViewEngine('en-US');
  const view = viewOf(['Shelf', 'Title']);
  const before = engine.run({ ...table, view });
  const [emma, dune] = table.objects;
  const after = engine.run({
    ...table,
    view,
    objects: [emma, { ...dune, values: { Shelf: 'B', Title: 'Kim' } }],
  });
  expect(after.groups[0]).toBe(before.groups[0]);
  expect([firstValues(after), firstValues(before)]).toEqual([
    ['Emma', 'Kim'],
    ['Emma', 'Dune'],
  ]);
});

test.each([
  ['eq', ['Dune']],
  ['neq', ['Dune Messiah']],
  ['lt', []],
  ['contains', ['Dune', 'Dune Messiah']],
] as const)('%s "Dune " with its trailing space gives %j', (op, titles) => {
  const { total } = createViewEngine('en-US').run({
    ...tableOf({ Title: 'string' }, [['Dune'], ['Dune Messiah']]),
    view: viewOf([null, { propertyId: 'Title', filters: [{ op, operand: 'Dune ' }] }]),
  });
  expect(total.members.map(({ object }) => object.values.Title)).toEqual(titles);
});

test('a search that outlasts its patience shows the earlier matches until it has been run to its end', () => {
  const notes = (word) => `${'lorem '.repeat(10_000)}${word}`;
  const table = tableOf({ Title: 'string', Notes: 'text' }, [
    ['Dune', notes('sand')],
    ['Emma', notes('letters')],
    ['Sanditon', notes('sea')],
  ]);
  const engine = createViewEngine('en-US');
  const query = { ...table, view: viewOf([null, 'Title']), searchesAllProperties: true };
  expect(engine.run(query, 0).unfinishedSearch).toBeUndefined();

  const soFar = engine.run({ ...query, search: 'sand' }, 0);
  expect(firstValues(soFar)).toEqual(['Dune', 'Emma', 'Sanditon']);
  expect(Array.from(soFar.unfinishedSearch)).toHaveLength(1);
  const finished = engine.run({ ...query, search: 'sand' }, 0);
  expect([firstValues(finished), finished.unfinishedSearch]).toEqual([['Dune', 'Sanditon'], undefined]);

  // An empty result would take the list off the screen after each edit, with its open cell.
  const afterEdit = engine.run({ ...query, objects: table.objects.slice(1), search: 'sand' }, 0);
  expect(afterEdit.unfinishedSearch).toBeDefined();
  expect(firstValues(afterEdit)).toEqual(['Dune', 'Sanditon']);
});
