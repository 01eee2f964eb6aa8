import { NAMED_PERIODS, OPERATOR_NAMES, PERIODS, rulesOf } from '@rowlark/core';
import fc from 'fast-check';
import { plainView } from '../../test/support/plainView';
import { inTimeZone } from '../../test/support/timeZone';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { createViewEngine } from './engine';

const TYPES = { Name: 'string', Note: 'text', Count: 'integer', Amount: 'double', When: 'date' };

// New Year, a leap day, and the nights on which the zones below change their clocks.
const TURNING_POINTS = ['2024-01-01', '2024-03-01', '2024-03-10', '2024-04-07', '2024-10-06', '2024-11-03'];

const text = fc.constantFrom(
  'Book 2',
  'book 2',
  'Book 10',
  'Book 02',
  'Zoë',
  'zoe k',
  'Ärk',
  'k',
  '__proto__',
);
const integer = fc.integer({ min: -3, max: 12 });
const double = fc
  .tuple(
    fc.oneof(fc.constantFrom(0, 5, -5, 1005, 2675, -4, 15), fc.integer({ min: -999, max: 999 })),
    fc.integer({ min: 1, max: 7 }),
  )
  .map(([digits, decimals]) => Number(`${digits}e-${decimals}`));
const date = fc
  .tuple(fc.constantFrom(...TURNING_POINTS), fc.integer({ min: -60, max: 60 }), fc.nat(59), fc.boolean())
  .map(([day, quarterHours, seconds, isInstant]) => {
    const instant = new Date(Date.parse(day) + quarterHours * 900_000 + seconds * 1000).toISOString();
    return isInstant ? instant : instant.slice(0, 10);
  });
const VALUES = { string: text, text, integer, double, date };

const row = fc.tuple(...Object.values(TYPES).map((type) => fc.option(VALUES[type])));

const span = fc.oneof(
  fc.constantFrom('today', 'yesterday', 'tomorrow'),
  fc
    .tuple(fc.constantFrom('last', 'this', 'next'), fc.constantFrom('week', 'month', 'quarter', 'year'))
    .map((words) => words.join(' ')),
  fc
    .tuple(fc.constantFrom('last', 'next'), fc.constantFrom(1, 2, 9, 28, 60))
    .map(([side, days]) => `${side} ${days} days`),
);

function filterOf(type) {
  const value = (type === 'integer' ? fc.oneof(integer, double) : VALUES[type]).map(String);
  const operand = fc.tuple(value, fc.constantFrom('', '', ' ')).map((parts) => parts.join(''));
  const operands = fc.array(fc.oneof({ weight: 3, arbitrary: value }, fc.constant('')), {
    minLength: 1,
    maxLength: 4,
  });
  const ops = OPERATOR_NAMES.filter((op) => op !== 'within');
  const compared = fc.record({ op: fc.constantFrom(...ops), operand, operands });
  return type === 'date'
    ? fc.oneof(compared, fc.record({ op: fc.constant('within'), operand: span }))
    : compared;
}

const someOf = (item) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant([]) }, fc.array(item, { minLength: 1, maxLength: 2 }));
const withFields = (item, fields) =>
  fc.tuple(item, fc.record(fields)).map((parts) => Object.assign({}, ...parts));

const sort = fc.constantFrom('asc', 'desc');
const anyProperty = fc.option(fc.constantFrom(...Object.keys(TYPES)));
const grain = fc.oneof(
  fc.record({ precision: fc.nat(6), period: fc.constantFrom(undefined, ...NAMED_PERIODS) }),
  fc.constantFrom(...NAMED_PERIODS.map((period) => PERIODS[period].grain)),
);

const ownFilter = fc.oneof(
  ...Object.entries(TYPES).map(([propertyId, type]) =>
    withFields(filterOf(type), { propertyId: fc.constant(propertyId) }).chain((filter) =>
      fc.oneof(
        fc.constant(filter),
        grain.map((kept) => ({ ...filter, ...kept })),
      ),
    ),
  ),
);

const layout = fc.array(withFields(grain, { propertyId: anyProperty, sort }), { minLength: 5, maxLength: 5 });

// Keywords that no shown date holds, since the plain version knows only the ISO form of a date.
const search = fc.constantFrom(
  '',
  '',
  'z',
  'z rk',
  'z ok',
  'bo',
  'book',
  'BOOK 1',
  'book 10',
  '2',
  '2.',
  '.0',
  '-0',
  '-03',
);

const onlyFilter = (filter) => filter.map((one) => ({ filters: [one] }));

/** The things that happen while a view is open. */
const CHANGES = [
  fc.record({ search }),
  fc.record({ layout }),
  fc.record({ now: date.map(Date.parse) }),
  fc.record({ filters: someOf(ownFilter) }),
  onlyFilter(span.map((operand) => ({ propertyId: 'When', op: 'within', operand }))),
  onlyFilter(grain.map((kept) => ({ propertyId: 'Amount', op: 'gt', operand: '0', ...kept }))),
  fc.record({ rowOrder: fc.record({ propertyId: fc.constant(null), sort }) }),
  fc.record({ rowOrder: fc.option(fc.record({ propertyId: anyProperty, sort })) }),
  fc.record({ groupOrder: fc.option(fc.record({ slot: fc.option(fc.integer({ min: 1, max: 4 })), sort })) }),
  sort.map((direction) => ({
    layout: [{ propertyId: 'Name' }, { propertyId: 'Amount' }],
    settings: { Amount: { aggregation: 'sum' } },
    groupOrder: { slot: 1, sort: direction },
  })),
  onlyFilter(text.map((operand) => ({ propertyId: 'Name', op: 'contains', operand }))),
  fc.record({ position: fc.nat(), row: fc.option(row) }),
  ...Object.entries(TYPES).map(([propertyId, type]) =>
    fc.record({
      propertyId: fc.constant(propertyId),
      filters: someOf(filterOf(type)),
      highlights: someOf(withFields(filterOf(type), { color: fc.constantFrom('#DC2626', '#047857') })),
      aggregation: fc.constantFrom(...rulesOf({ type }).aggregations),
    }),
  ),
];

// Each session keeps coming back to one thing, since that is where the engine builds on its last run.
const session = fc
  .constantFrom(...CHANGES)
  .chain((usual) => fc.array(fc.oneof(usual, fc.oneof(...CHANGES)), { minLength: 16, maxLength: 16 }));

function applyChange(state, { position, row, propertyId, ...rest }) {
  if (propertyId) return { ...state, settings: { ...state.settings, [propertyId]: rest } };
  if (position === undefined) return { ...state, ...rest };
  const [{ values, ...blank }] = tableOf(TYPES, [row ?? []]).objects;
  const index = position % (state.objects.length + 1);
  const id = state.objects[index]?.id ?? `${state.objects.at(-1)?.id}+`;
  const objects = [...state.objects];
  objects.splice(index, 1, ...(row ? [{ ...blank, id, values }] : []));
  return { ...state, objects };
}

test.each(['UTC', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'agrees with the plain rules after every change, in %s',
  (timeZone) => {
    const agrees = fc.property(
      fc.array(row, { maxLength: 25, size: 'max' }),
      layout,
      session,
      fc.constantFrom(0, 1, 6),
      (rows, firstLayout, changes, firstWeekday) => {
        const engine = createViewEngine('en-US', firstWeekday);
        let state = {
          ...tableOf(TYPES, rows),
          layout: firstLayout,
          settings: {},
          search: '',
          now: Date.parse('2024-03-10'),
        };
        for (const next of changes) {
          state = applyChange(state, next);
          const { filters, rowOrder, groupOrder } = state;
          const slots = state.layout.map((slot) => ({ ...slot, ...state.settings[slot.propertyId] }));
          const view = viewOf(slots, { filters, rowOrder, groupOrder });
          const { groups, total, columns, highlightOf } = engine.run({ ...state, view });
          expect({
            total: total.aggregates.slice(1),
            groups: groups.map((group) => ({
              value: group.key === null ? null : columns[0].plain(group.key),
              ids: group.rows.map(({ object }) => object.id),
              aggregates: group.aggregates.slice(1),
            })),
            highlights: Object.fromEntries(
              total.members.map((row) => [row.object.id, columns.map((column) => highlightOf(row, column))]),
            ),
          }).toEqual(plainView({ ...state, view, timeZone, firstWeekday }));
        }
      },
    );
    inTimeZone(timeZone, () => fc.assert(agrees, { seed: timeZone.length, numRuns: 60 }));
  },
);

test('conditions that are edited, added and removed in any order always let the right objects pass', () => {
  const table = tableOf({ Count: 'integer' }, [[0], [1], [2], [3], [4]]);
  const excluded = fc.array(fc.nat(4), { maxLength: 4 });
  fc.assert(
    fc.property(fc.array(excluded), (steps) => {
      const engine = createViewEngine('en-US');
      for (const counts of steps) {
        const filters = counts.map((count) => ({ op: 'neq', operand: String(count) }));
        const { total } = engine.run({ ...table, view: viewOf([null, { propertyId: 'Count', filters }]) });
        expect(total.members.map(({ keys }) => keys[1])).toEqual(
          [0, 1, 2, 3, 4].filter((count) => !counts.includes(count)),
        );
      }
    }),
    { seed: 1 },
  );
});

test('a long list has one order, whether its top is shown first, it is sorted in steps or it is sorted at once', () => {
  const agrees = fc.property(
    fc.array(fc.tuple(fc.option(text), fc.option(integer)), { minLength: 1_100, maxLength: 1_400 }),
    sort,
    fc.nat(4),
    (rows, direction, stepCount) => {
      const table = tableOf({ Name: 'string', Count: 'integer' }, rows);
      const view = viewOf([null, { propertyId: 'Name', sort: direction }, { propertyId: 'Count' }]);
      const engine = createViewEngine('en-US');
      // The second round follows a deletion, with whatever the first has left half sorted.
      for (const objects of [table.objects, table.objects.slice(1)]) {
        const query = { ...table, objects, view };
        const [atOnce] = createViewEngine('en-US').run(query).groups;
        const expected = atOnce.rows.map(({ object }) => object.id);
        const [group] = engine.run(query).groups;
        const shown = (count) => Array.from({ length: count }, (_, at) => group.rowAt(at).object.id);
        expect(shown(100)).toEqual(expected.slice(0, 100));
        const steps = group.finishSorting();
        for (let step = 0; step < stepCount; step++) steps.next();
        if (objects !== table.objects) expect(shown(group.count)).toEqual(expected);
      }
    },
  );
  fc.assert(agrees, { seed: 1, numRuns: 12 });
});
