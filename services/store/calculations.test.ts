import { allValuesOf, compileFormula, createCatalog, HOUR_MS, MINUTE_MS, showFormula } from '@rowlark/core';
import fc from 'fast-check';
import { calculated, classOf, columnOf, EUROS, linkTo } from '../../test/support/formulas';
import { inTimeZone } from '../../test/support/timeZone';
import { viewOf } from '../../test/support/viewFixtures';
import { createViewEngine, type ViewResult } from '../views';
import { createCalculations } from './calculations';
import type { ClassData } from './classData';
import { createLinker } from './links';

const integer = (formula: string) => ({ type: 'integer', formula }) as const;

function withValue(dataClass: ClassData, row: number, column: number, value): ClassData {
  const { id } = dataClass.properties[column];
  const objects = dataClass.objects.map((one, at) =>
    at === row ? { ...one, values: { ...one.values, [id]: value } } : one,
  );
  return { ...dataClass, objects };
}

const ledger = classOf(
  'Ledger',
  { Day: 'integer', Amount: 'integer', Note: 'string', Balance: integer('RUNNINGSUM([Amount], [Day])') },
  [
    [1, 100],
    [2, -30],
    [3, 5],
  ],
);

test('a class without formulas passes as it is, and no value is read until a result is', () => {
  const plain = classOf('Plain', { Name: 'string' });
  const read = jest.fn(() => ({}));
  const objects = [Object.defineProperty({ ...ledger.objects[0] }, 'values', { get: read })];
  const [first, second] = calculated([plain, { ...ledger, objects }]);
  expect(first).toBe(plain);
  expect(read).not.toHaveBeenCalled();
  columnOf(second, 'Balance');
  expect(read).toHaveBeenCalled();
});

test('an edit that a formula does not depend on leaves its results, and the properties, the same objects', () => {
  const calculations = createCalculations();
  const [before] = calculations.attach([ledger], 0);
  const results = before.properties[3].calculation.results();
  const [after] = calculations.attach([withValue(ledger, 1, 2, 'rent')], 0);
  expect(after.properties).toBe(before.properties);
  expect(after.properties[3].calculation.results()).toBe(results);
});

test('a view follows a balance in objects that did not change, and keeps the rows before the edit', () => {
  const [calculations, engine] = [createCalculations(), createViewEngine('en')];
  const view = viewOf([null, 'Ledger-0', 'Ledger-3']);
  const rowsOf = (dataClass) =>
    engine.run({ ...calculations.attach([dataClass], 0)[0], view }).groups[0].rows;
  const [before, after] = [rowsOf(ledger), rowsOf(withValue(ledger, 1, 1, -50))];
  expect(after.map(({ keys }) => keys[2])).toEqual([100, 50, 55]);
  expect(after[0]).toBe(before[0]);
});

test.each([
  ['a running sum', 'Ledger-3', [0, 1, 1, -50], ['Ledger0']],
  ['a link', 'Work-1', [1, 0, 1, 10], ['Work1']],
])('a filter on a result that is in no slot follows %s', (_, propertyId, [at, ...edit], passing) => {
  const [link, calculations, engine] = [createLinker(), createCalculations(), createViewEngine('en')];
  const clients = classOf('Clients', { Name: 'string', Rate: 'integer' }, [
    ['Acme', 80],
    ['Bolt', 90],
  ]);
  const work = classOf('Work', { Client: linkTo('Clients'), Fee: integer('[Client].[Rate]') }, [
    ['Clients0'],
    ['Clients1'],
  ]);
  const view = viewOf([], { filters: [{ propertyId, op: 'gte', operand: '70' }] });
  function passingIn(classes: ClassData[]) {
    const filtered = calculations.attach(link(classes), 0).find(({ id }) => propertyId.startsWith(id));
    return engine.run({ ...filtered, view }).total.members.map(({ object }) => object.id);
  }
  const classes = [ledger, clients, work];
  expect(passingIn(classes).length).toBeGreaterThan(1);
  expect(passingIn(classes.with(at, withValue(classes[at], ...edit)))).toEqual(passing);
});

test('an object can be tried out among the others without changing them', () => {
  const calculations = createCalculations();
  const [shown] = calculations.attach([ledger], 0);
  const { calculation } = shown.properties[3];
  const results = calculation.results();
  expect(calculation.tryOut({ id: 'new', values: { 'Ledger-0': 2, 'Ledger-1': 1 } })).toEqual({ value: 71 });
  expect(calculation.tryOut({ id: 'Ledger0', values: { 'Ledger-0': 9, 'Ledger-1': 1 } })).toEqual({
    value: -24,
  });
  calculations.attach([ledger], 1);
  expect(calculation.results()).toBe(results);
  expect(results.values).toEqual([100, 70, 75]);
});

test('TODAY moves at the device’s midnight and with its zone, and NOW each minute', () => {
  const clocks = classOf('Clocks', { Today: integer('DAY(TODAY())'), Hour: integer('HOUR(NOW())') });
  const calculations = createCalculations();
  const evening = Date.parse('2024-03-01T22:00:00Z');
  const [before] = calculations.attach([clocks], evening);
  expect(columnOf(before, 'Today')).toEqual([1]);
  expect([1, 2].map((hours) => calculations.areOutdatedAt(evening + hours * HOUR_MS))).toEqual([false, true]);
  expect(columnOf(before, 'Hour')).toEqual([23]);
  expect(calculations.areOutdatedAt(evening + HOUR_MS + MINUTE_MS)).toBe(true);

  const [after] = calculations.attach([clocks], evening + 2 * HOUR_MS);
  expect(after.objects).not.toBe(before.objects);
  expect(columnOf(after, 'Today')).toEqual([2]);
  inTimeZone('America/New_York', () => {
    expect(calculations.areOutdatedAt(evening + 2 * HOUR_MS)).toBe(true);
    const [abroad] = calculations.attach([clocks], evening + 2 * HOUR_MS);
    expect([columnOf(abroad, 'Today'), columnOf(abroad, 'Hour')]).toEqual([[1], [19]]);
  });
});

test('a formula that is first read a day after the last change knows that day', () => {
  const calculations = createCalculations();
  const [clocks] = calculations.attach([classOf('Clocks', { Today: integer('DAY(TODAY())') })], 0);
  expect(calculations.areOutdatedAt(24 * HOUR_MS)).toBe(false);
  expect(columnOf(clocks, 'Today')).toEqual([2]);
});

test('a link shows a calculated title', () => {
  const people = classOf(
    'People',
    { First: 'string', Full: { type: 'string', formula: '[First] & "!"', isTitle: true } },
    [['Ada']],
  );
  const [, loans] = createLinker()(calculated([people, classOf('Loans', { To: linkTo('People') })]));
  expect(loans.properties[0].findTarget('People0').title).toBe('Ada!');
});

describe('a stored formula', () => {
  const written = classOf(
    'Items',
    { Price: 'integer', Twice: integer('[price] * 2'), Safe: integer('IFBLANK([Twice], 0)') },
    [[4]],
  );
  const [price, twice, safe] = written.properties;
  const { stored } = compileFormula(twice.formula, 'Items', createCatalog([written]));

  function after(change: Partial<ClassData>) {
    const properties = [...(change.properties ?? []), { ...twice, formula: stored }, safe];
    const [items] = calculated([{ ...written, ...change, properties }]);
    return [
      showFormula(stored, createCatalog([items])),
      ...items.properties.slice(-2).map(({ calculation }) => calculation.mistake()?.code),
      columnOf(items, 'Safe')[0],
    ];
  }

  test('outlasts a rename, and a change that leaves its values as they were', () =>
    expect(after({ properties: [{ ...price, name: 'Fee', type: 'double', format: EUROS }] })).toEqual([
      '[Fee] * 2',
      undefined,
      undefined,
      8,
    ]));

  test('is flagged and blank once its property is deleted, as are those that use it', () => {
    expect(after({ deletedProperties: [price] })).toEqual(['[Price] * 2', 'deleted', 'usesBroken', null]);
    expect(after({})).toEqual(['[?] * 2', 'erased', 'usesBroken', null]);
  });

  test.each([{ type: 'string' }, { type: 'double', format: { kind: 'percent' } }] as const)(
    'or is retyped to %j',
    (kind) =>
      expect(after({ properties: [{ ...price, ...kind }] })).toEqual([
        '[Price] * 2',
        'retyped',
        'usesBroken',
        null,
      ]),
  );
});

test('a circle is flagged and blank, also one through two classes', () => {
  const classes = calculated([
    classOf('A', {
      Outside: integer('[Sum] + 1'),
      Sum: integer('SUM([B].[Share])'),
      Self: integer('PREVIOUS([Self], 1)'),
    }),
    classOf('B', { Owner: linkTo('A'), Share: integer('[Half]'), Half: integer('[Owner].[Sum] / 2') }, [
      ['A0'],
    ]),
  ]);
  const calculations = classes.flatMap(({ properties }) =>
    properties.flatMap(({ calculation }) => calculation ?? []),
  );
  expect(calculations.map((one) => one.mistake().code)).toEqual([
    'usesBroken',
    'circle',
    'circle',
    'circle',
    'circle',
  ]);
  expect(calculations.flatMap((one) => one.results().values)).toEqual(Array(5).fill(null));
});

describe('against a plain engine', () => {
  /** A formula, and the same worked out for one object with nothing kept. */
  interface Sample {
    text: string;
    of(object, log: ClassData, owners: ClassData): number | null;
  }
  const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
  const stored = (column: number, name: string): Sample => ({
    text: `[${name}]`,
    of: ({ values }) => values[`Log-${column}`] ?? null,
  });
  const ownerOf = (object, owners) => owners.objects.find(({ id }) => id === object.values['Log-2']);
  const leaves: Sample[] = [
    stored(0, 'A'),
    stored(1, 'B'),
    { text: '2', of: () => 2 },
    {
      text: '[Owner].[Rate]',
      of: (object, _log, owners) => ownerOf(object, owners)?.values['Owners-0'] ?? null,
    },
    {
      text: '[Owner].[Total]',
      of(object, log, owners) {
        const owner = ownerOf(object, owners);
        return owner
          ? sum(
              log.objects
                .filter((one) => ownerOf(one, owners) === owner)
                .map(({ values }) => values['Log-0'] ?? 0),
            )
          : null;
      },
    },
  ];

  const rowWise =
    (write, combine) =>
    (parts: Sample[]): Sample => ({
      text: write(...parts.map(({ text }) => text)),
      of: (...context) => combine(...parts.map((part) => part.of(...context))),
    });

  const across =
    (write, combine) =>
    ([value, order, per]: Sample[]): Sample => ({
      text: write(value.text, order.text, per.text),
      of(object, log, owners) {
        const at = (sample: Sample) => (one) => sample.of(one, log, owners);
        const group = log.objects.filter((one) => at(per)(one) === at(per)(object));
        const ordered = group
          .filter((one) => at(order)(one) !== null)
          .sort((a, b) => at(order)(a) - at(order)(b));
        const filled = (objects) => objects.map(at(value)).filter((one) => one !== null);
        const place = ordered.indexOf(object);
        const [earlier, soFar] =
          place < 0 ? [] : [place, place + 1].map((end) => filled(ordered.slice(0, end)));
        return combine({ own: at(value)(object), all: filled(group), earlier, soFar }) ?? null;
      },
    });

  const FORMS = [
    rowWise(
      (a, b) => `(${a} - ${b})`,
      (a, b) => (a === null || b === null ? null : a - b),
    ),
    rowWise(
      (a, b, c) => `IF(${a} > ${b}, ${c}, 1)`,
      (a, b, c) => (a !== null && b !== null && a > b ? c : 1),
    ),
    rowWise(
      (a, b, c) => `SUM(${a}, ${b}, ${c})`,
      (a, b, c) => a + b + c,
    ),
    across(
      (x, order, per) => `PREVIOUS(${x}, ${order}, ${per})`,
      ({ earlier }) => earlier?.at(-1),
    ),
    across(
      (x, order, per) => `RUNNINGSUM(${x}, ${order}, ${per})`,
      ({ soFar }) => soFar && sum(soFar),
    ),
    across(
      (x, order, per) => `ROUND(6 * MOVINGAVERAGE(${x}, 3, ${order}, ${per}))`,
      ({ soFar }) => (soFar?.length ? (6 * sum(soFar.slice(-3))) / soFar.slice(-3).length : null),
    ),
    across(
      (x, _order, per) => `TOTAL(${x}, ${per})`,
      ({ all }) => sum(all),
    ),
    across(
      (x, _order, per) => `RANK(${x}, ${per})`,
      ({ own, all }) => (own === null ? null : 1 + all.filter((one) => one > own).length),
    ),
  ];

  const sampleOver = (parts: fc.Arbitrary<Sample>) =>
    fc.tuple(fc.constantFrom(...FORMS), fc.tuple(parts, parts, parts)).map(([form, given]) => form(given));
  const leaf = fc.constantFrom(...leaves);
  const samples = sampleOver(fc.oneof(leaf, sampleOver(leaf))).chain((first) =>
    fc.tuple(fc.constant(first), sampleOver(fc.constantFrom(...leaves, { ...first, text: '[First]' }))),
  );
  const number = fc.option(fc.integer({ min: -3, max: 5 }));
  const row = fc.tuple(number, number, fc.option(fc.constantFrom('Owners0', 'Owners1')));
  const edit = fc.record({
    kind: fc.constantFrom('set', 'set', 'add', 'remove', 'rate', 'dropOwner'),
    at: fc.nat(7),
    row,
    isRead: fc.boolean(),
    search: fc.constantFrom('', '', '1'),
  });

  function edited([log, owners]: ClassData[], { kind, at, row: cells }, step: number): ClassData[] {
    if (kind === 'rate') return [log, withValue(owners, at % 2, 0, cells[0])];
    if (kind === 'dropOwner')
      return [log, { ...owners, objects: owners.objects.filter((_, place) => place !== at) }];
    if (kind === 'set') return [withValue(log, at, step % 3, cells[step % 3]), owners];
    const objects = [...log.objects];
    const values = Object.fromEntries(cells.map((value, column) => [`Log-${column}`, value]));
    if (kind === 'add') objects.splice(at, 0, { ...ledger.objects[0], id: `added${step}`, values });
    else objects.splice(at, 1);
    return [{ ...log, objects }, owners];
  }

  const outline = ({ groups, total, matchesElsewhere }: ViewResult) => [
    total.aggregates,
    matchesElsewhere,
    groups.map(({ key, rows, aggregates }) => [
      key,
      aggregates,
      rows.map(({ object, keys }) => [object.id, keys]),
    ]),
  ];
  const views = [
    viewOf(['Log-4', 'Log-0', { propertyId: 'Log-3', aggregation: 'sum' }]),
    viewOf([null, { propertyId: 'Log-3', filters: [{ op: 'neq', operand: '2' }] }], { index: 1 }),
    viewOf([null, 'Log-0'], { index: 2 }),
  ];

  test('results, and views of them, are right after every edit', () =>
    fc.assert(
      fc.property(
        samples,
        fc.array(row, { maxLength: 8 }),
        fc.array(edit, { minLength: 4, maxLength: 10 }),
        ([first, second], rows, edits) => {
          const [calculations, engine] = [createCalculations(), createViewEngine('en')];
          let classes = [
            classOf(
              'Log',
              {
                A: 'integer',
                B: 'integer',
                Owner: linkTo('Owners'),
                First: integer(first.text),
                Second: integer(second.text),
              },
              rows,
            ),
            classOf('Owners', { Rate: 'integer', Total: integer('SUM([Log].[A])') }, [[3], [null]]),
          ];
          edits.forEach((change, step) => {
            classes = edited(classes, change, step);
            const [log] = calculations.attach(classes, 0);
            if (!change.isRead && step % 2 === 1) return;
            const plainly = ({ of }: Sample) =>
              classes[0].objects.map((object) => of(object, classes[0], classes[1]));
            expect([columnOf(log, 'Second'), columnOf(log, 'First')]).toEqual([
              plainly(second),
              plainly(first),
            ]);

            const properties = log.properties.map((one) => ({
              ...one,
              formula: null,
              calculation: undefined,
            }));
            const objects = log.objects.map((one) => ({ ...one, values: allValuesOf(one, log.properties) }));
            for (const query of views.map((view) => ({ view, search: change.search })))
              expect(outline(engine.run({ ...log, ...query }))).toEqual(
                outline(createViewEngine('en').run({ properties, objects, ...query })),
              );
            log.properties[4].calculation.tryOut({
              id: `Log${change.at}`,
              values: { 'Log-0': 9, 'Log-1': 9 },
            });
          });
        },
      ),
      { seed: 4, numRuns: 120 },
    ));
});
