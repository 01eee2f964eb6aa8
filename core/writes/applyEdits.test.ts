import fc from 'fast-check';
import {
  accountStateOf,
  applyEdits,
  assignIds,
  convertValue,
  newConversion,
  createRecordSets,
  NEUTRAL_NOTATION,
  readValue,
  retype,
  setOf,
  type Edit,
  type PropertyType,
  type RecordKind,
  type Value,
} from '..';

const convert = (value, from, to) =>
  convertValue(value, { type: from }, { type: to }, newConversion(NEUTRAL_NOTATION));
const SEEDED = { seed: 20_270_109, numRuns: 200 };

function createAccount(type: PropertyType) {
  const index = createRecordSets();
  const write = (kind: RecordKind, ...edits: Edit<RecordKind>[]) => {
    const account = accountStateOf(index, { isSubscribed: true, cap: 99 });
    const { writes, refused } = applyEdits(kind, assignIds(kind, edits), account, {
      updatedAt: '2024-01-01T00:00:00.000Z',
      changeId: 'now',
    });
    expect(refused).toEqual([]);
    for (const { after } of writes) setOf(index, kind).set(after.id, after);
  };
  write('classes', { id: 'c', name: 'Things' });
  write('properties', { id: 'p', classId: 'c', name: 'Value', type });
  return { index, write, shown: () => readValue(index.objects.get('o')!, index.properties.get('p')!) };
}

test('stamped writes give the same objects in any order, and however often each is repeated', () => {
  const write = fc.record({
    id: fc.constantFrom('a', 'b'),
    classId: fc.constant('c'),
    createdAt: fc.constant('2024-01-01T00:00:00.000Z'),
    updatedAt: fc.nat(3).map((ms) => new Date(ms).toISOString()),
    changeId: fc.nat(999).map(String),
    presence: fc.constantFrom('live', 'deleted', 'erased'),
    feedId: fc.constantFrom(null, null, 'c-feed'),
    values: fc.record({ p: fc.option(fc.nat(9)) }),
    writtenAs: fc.constant({}),
  });
  const twoOrders = fc
    .uniqueArray(write, { selector: ({ changeId }) => changeId })
    .chain((writes) =>
      fc.tuple(
        fc.constant(writes),
        fc.shuffledSubarray([...writes, ...writes], { minLength: 2 * writes.length }),
      ),
    );
  fc.assert(
    fc.property(twoOrders, (orders) => {
      const [first, second] = orders.map((writes) => {
        const account = createAccount('integer');
        for (const edit of writes) account.write('objects', edit);
        return account.index.objects.ofClass('c');
      });
      expect(second).toEqual(first);
    }),
    SEEDED,
  );
});

test('converting on reading shows what rewriting the object at each change of type would', () => {
  const type = fc.constantFrom<PropertyType>('integer', 'double', 'string', 'date', 'text', 'picture');
  const typed = fc.constantFrom(
    '007',
    '5.5',
    '5.0',
    'abc',
    '2024-03-01',
    '2024-03-01 13:00',
    'https://example.com/a.png',
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.record({ type }), fc.record({ typed })), { maxLength: 12 }), (steps) => {
      const { write, shown } = createAccount('string');
      write('objects', { id: 'o', classId: 'c' });
      let current: PropertyType = 'string';
      let expected: Value = null;
      for (const step of steps) {
        if ('type' in step) {
          [expected, current] = [convert(expected, current, step.type), step.type];
          write('properties', { id: 'p', type: current });
        } else {
          expected = convert(step.typed, 'string', current);
          write('objects', { id: 'o', values: { p: expected } });
        }
        expect(shown()).toBe(expected);
      }
    }),
    SEEDED,
  );
});

// Stored objects are converted each time they are read, so changing one of these results would change users' data.
test.each<[Value, PropertyType, PropertyType, Value]>([
  [5, 'double', 'integer', 5],
  [5.5, 'double', 'integer', null],
  [1.234, 'double', 'string', '1.234'],
  [2024, 'integer', 'date', null],
  ['1.234,5', 'string', 'double', 1234.5],
  ['9007199254740993', 'string', 'integer', null],
  ['12 pages', 'string', 'integer', null],
  ['03.04.2024', 'string', 'date', '2024-04-03'],
  ['2024-07-01 12:00', 'string', 'date', '2024-07-01T10:00:00.000Z'],
  ['2024-02-30', 'string', 'date', null],
  ['2024-03-01', 'date', 'string', '2024-03-01'],
  ['x'.repeat(2_001), 'text', 'string', null],
  ['file-0123456789abcdef', 'picture', 'string', null],
])('conversion %# from the notation pinned to the change', (value, from, to, expected) => {
  const { index, write, shown } = createAccount(from);
  write('objects', { id: 'o', classId: 'c', values: { p: value } });
  write('properties', {
    id: 'p',
    ...retype(
      index.properties.get('p')!,
      { type: to },
      { notation: { decimalMark: ',', dateOrder: 'dmy', offsets: [[0, 120]] } },
    ),
  });
  expect(shown()).toBe(expected);
});
