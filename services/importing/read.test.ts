import { importPlanSchema, LIMITS, notationOfLocale, rulesOf } from '@rowlark/core';
import fc from 'fast-check';
import { propertiesOf } from '../../test/support/importing';
import { createI18n } from '../i18n';
import { runInSlices, runNow } from '../async/steps';
import {
  createReader,
  matchRows,
  newPropertiesOf,
  readImportNow,
  readWithPlan,
  NO_CHOICES,
  valuesAt,
} from '.';
import { decode } from './decode';

const device = { notation: notationOfLocale('en-US'), t: createI18n('en-US').t };
const properties = propertiesOf('Date:date,Payee:string,Amount:double');
const bytesOf = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const rowsOf = (reading) => reading.table.lines.map((_, row) => valuesAt(reading, row));

function read(text, { columns = {}, layout = {}, ...target } = {}) {
  const choices = { layout, columns: new Map(Object.entries(columns)) };
  return runNow(createReader(text)({ ...device, properties, ...target }, choices)).reading;
}

describe('any input', () => {
  const pieces = [
    ...',;\t|"\n\r []{}:-.=\'\\\0é\ud800',
    '""',
    '```',
    'sep=',
    'Date',
    'Total',
    'kg',
    '1',
    '1.200',
    '3/4/24',
    '10:30',
    'null',
    '"__proto__"',
    '1709298000',
  ];
  const sources = fc.oneof(fc.uint8Array(), fc.json(), {
    weight: 3,
    arbitrary: fc.array(fc.constantFrom(...pieces), { size: 'medium' }).map((parts) => parts.join('')),
  });

  it('gives a problem, or values and a plan that can be saved', () => {
    const layouts = fc.constantFrom(
      {},
      { encoding: 'windows-1252' },
      { format: 'json' },
      { headerLine: 2 },
      { headerLine: 0 },
    );
    fc.assert(
      fc.property(sources, fc.constantFrom([], properties), layouts, (source, given, layout) => {
        const { reading, problem } = readImportNow(source, { ...device, properties: given }, layout);
        if (problem) return;
        importPlanSchema.parse(reading.plan);
        for (const { property, values } of reading.columns) {
          expect(property.name).toMatch(/^\S.{0,39}$/s);
          expect(values).toHaveLength(reading.rowCount);
          expect(values.map((value) => value && rulesOf(property).check(value))).toEqual(values);
        }
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  // A pattern or a search that grew with the square of the size would take minutes on these.
  it.each([' ', '"', '" "', ',', '1', '1,', '\\', '\r', '"a"b,', ', ', '="', "'", '(', '/', '{}', '<a'])(
    'ends on a long run of %j',
    (unit) => {
      const run = unit.repeat(100_000);
      const outcomes = [run, `a,b\n${run}x,1`, `[{"a":"${run}"}]`, `[{"a":${run}}]`].map((text) =>
        readImportNow(text, { ...device, properties: [] }),
      );
      expect(outcomes.every(({ reading, problem }) => reading ?? problem)).toBe(true);
    },
  );

  it.each([
    ['damagedWorkbook', bytesOf('PK\x03\x04\x14\0')],
    ['notText', bytesOf('%PDF-1.7')],
    ['needsEncoding', bytesOf('a\0,\0b\0\n\0')],
    ['xml', '<?xml version="1.0"?><rows/>'],
    ['empty', ' \n'],
    ['tooLarge', new Uint8Array(LIMITS.importBytes + 1)],
    ['tooManyColumns', 'a,'.repeat(2000)],
  ])('refuses with %s', (code, source) => {
    expect(readImportNow(source, { ...device, properties }).problem.code).toBe(code);
  });

  it('can be cancelled', async () => {
    const steps = createReader('a\n1')({ ...device, properties }, NO_CHOICES);
    await expect(runInSlices(steps, { signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
  });
});

describe('choices', () => {
  it('set the header line and take a line back in', () => {
    const text = 'Payee,Amount\nName,Sum\nShell,5\nTotal,5';
    const reading = read(text, {
      properties: propertiesOf('Name:string'),
      layout: { headerLine: 2, keptLines: [4] },
    });
    expect(rowsOf(reading)).toEqual([{ Name: 'Shell' }, { Name: 'Total' }]);
  });

  it('offer each table of a file, the largest first unless another has the names of the class', () => {
    const text =
      'Body\nDate,Amount\n2024-03-01,71.8\n\nActivities\nDay,Kind,Steps\n2024-03-01,Walk,8120\n2024-03-02,Run,11004';
    const { tables } = read(text, { properties: [] }).table;
    expect(tables).toMatchObject([
      { name: 'Body', rowCount: 1, isChosen: false },
      { name: 'Activities', rowCount: 2, isChosen: true },
    ]);
    expect(read(text, { properties: [], layout: tables[0].layout }).table.lines).toEqual([3]);
    expect(rowsOf(read(text))).toEqual([{ Date: '2024-03-01', Amount: 71.8 }]);
  });

  it('join two columns into a new property', () => {
    const columns = { Out: { destination: { kind: 'join', key: 'In', role: 'minus' } } };
    expect(read('In,Out\n,1.5\n,2', { properties: [], columns }).columns).toMatchObject([
      { property: { name: 'In', type: 'double' }, values: [-1.5, -2] },
    ]);
  });

  it('decode a large file in steps, with no letter broken between two', () => {
    const steps = decode(new TextEncoder().encode('녹'.repeat(200_000)), undefined);
    expect([steps.next().done, steps.next().done]).toEqual([false, false]);
    expect(runNow(steps).text).toBe('녹'.repeat(200_000));
  });

  it('read Shift JIS once it is chosen', () => {
    expect(rowsOf(read(bytesOf('Payee\n\x93\x8c\x8b\x9e'), { layout: { encoding: 'shift-jis' } }))).toEqual([
      { Payee: '東京' },
    ]);
  });
});

describe('a better type for a property', () => {
  const whole = propertiesOf('Amount:integer');

  it('is preselected where a cell would stay blank, and can be declined', () => {
    const text = 'Amount\n200\n1.37';
    expect(read(text, { properties: whole })).toMatchObject({
      retypes: [{ to: { type: 'double' }, text: '1.37', isAccepted: true }],
      columns: [{ values: [200, 1.37] }],
    });
    expect(read(text, { properties: whole, columns: { Amount: { retypes: false } } })).toMatchObject({
      retypes: [{ isAccepted: false }],
      columns: [{ values: [200, null], unreadable: [1] }],
    });
    expect(read(`Payee\n${'x'.repeat(2001)}`).retypes).toMatchObject([
      { to: { type: 'text' }, isAccepted: true },
    ]);
  });

  it('is offered for a property that earlier files left blank, and for no other string', () => {
    const first = read('Payee,Cleared\nRent,', { properties: [] });
    const target = { properties: newPropertiesOf(first), plans: [first.plan] };
    const blankPropertyIds = [target.properties[1].id];
    const text = 'Payee,Cleared\nRent,25/03/2024';
    expect(read(text, { ...target, blankPropertyIds }).columns[1]).toMatchObject({
      property: { type: 'date' },
      values: ['2024-03-25'],
    });
    expect(read(text, target).retypes).toEqual([]);
    expect(read(text, { ...target, plans: [], blankPropertyIds }).retypes).toEqual([]);
  });
});

describe('plans', () => {
  const to = (propertyId) => ({ kind: 'property', propertyId });
  const { plan } = read('Booked,Text,Payee\n03/04/2024,Rent,x', {
    columns: { Booked: { destination: to('Date'), format: 'dmy' }, Text: { destination: to('Payee') } },
  });

  it('keep the mapping and formats of each set of headers apart', () => {
    const plans = [read('Date,Payee\n03/25/2024,Gas').plan, plan];
    expect(rowsOf(read('text,Payee,BOOKED\nTea,y,05/06/2024', { plans }))).toEqual([
      { Date: '2024-06-05', Payee: 'Tea' },
    ]);
    expect(rowsOf(read('Date,Payee\n05/06/2024,Tea', { plans }))).toEqual([
      { Date: '2024-05-06', Payee: 'Tea' },
    ]);
  });

  it('give way to the date order that a later file shows, and say so', () => {
    const later = (date) => read(`Booked,Text,Payee\n${date},Tea,y`, { plans: [plan] });
    const contradiction = expect.objectContaining({ code: 'otherOrder', earlierOrder: 'day first' });
    expect(rowsOf(later('05/26/2024'))[0].Date).toBe('2024-05-26');
    expect(later('05/26/2024').notices).toContainEqual(contradiction);
    expect(later('2024-05-26').notices).not.toContainEqual(contradiction);
  });

  it('remember an encoding for the same headers, also past a month in UTF-8', () => {
    const latin = bytesOf('Payee\nCaf\xe9');
    const first = read(latin, { layout: { encoding: 'windows-1252' } });
    const second = read(new TextEncoder().encode('Payee\nCafé'), { plans: [first.plan] });
    const third = read(latin, { plans: [second.plan] });
    expect([second, third].flatMap(rowsOf)).toEqual([{ Payee: 'Café' }, { Payee: 'Café' }]);
    const otherBank = readImportNow(bytesOf('Payee,Amount\n\xa3\xf3d\x9f,5'), {
      ...device,
      properties,
      plans: [first.plan],
    });
    expect(otherBank.problem.code).toBe('needsEncoding');
  });

  it('remember joined columns, for imports and for feeds', () => {
    const columns = {
      up: { destination: to('Amount') },
      down: { destination: { kind: 'join', key: 'up', role: 'minus' } },
    };
    const joined = importPlanSchema.parse(read('[{"down":1.5},{"up":2}]', { columns }).plan);
    expect(rowsOf(read('[{"up":4},{"down":3,"id":7}]', { plans: [joined] }))).toEqual([
      { Amount: 4 },
      { Amount: -3 },
    ]);
    const { reading } = runNow(readWithPlan('[{"down":3}]', joined, properties, device.notation));
    expect(rowsOf(reading)).toEqual([{ Amount: -3 }]);
  });

  it('match long headers to their shortened properties, with or without a plan', () => {
    const long = 'How satisfied were you with the service at ';
    const text = `${long}lunch,${long}dinner\n1,2`;
    const first = read(text, { properties: [] });
    const created = newPropertiesOf(first);
    expect(
      rowsOf(read(`${long}dinner,${long}lunch\n2,1`, { properties: created, plans: [first.plan] })),
    ).toEqual(rowsOf(first));
    expect(rowsOf(read(text, { properties: created }))).toEqual(rowsOf(first));
  });

  it('match headers in Turkish capitals', () => {
    const first = read('İsim,Sıcaklık\nİznik,1240', { properties: [] });
    const again = read('İSİM,SICAKLIK\nİznik,1240', { properties: newPropertiesOf(first) });
    expect(rowsOf(again)).toEqual(rowsOf(first));
  });

  describe('followed without asking', () => {
    const follow = (text, fixed) => runNow(readWithPlan(text, fixed, properties, device.notation));
    const jsonPlan = read('{"data":[{"Payee":"a","Date":null}]}').plan;

    it('never switch a format', () => {
      const { reading } = follow('Statement\nBooked,Text\n05/06/2024,Tea\n05/26/2024,Gas', plan);
      expect(rowsOf(reading).map((row) => row.Date)).toEqual(['2024-06-05', null]);
    });

    it('find the format of a column that was empty', () => {
      expect(rowsOf(follow('{"data":[{"Date":1709298000}]}', jsonPlan).reading)).toEqual([
        { Date: '2024-03-01T13:00:00.000Z' },
      ]);
    });

    it('tell an empty list from a reply without the table', () => {
      expect(follow('{"data":[]}', jsonPlan).reading.rowCount).toBe(0);
      expect(follow('{"error":"busy"}', jsonPlan).problem.code).toBe('tableMissing');
      expect(follow('{"data":[{"other":1}]}', jsonPlan).problem.code).toBe('nothingMapped');
      expect(follow('{"error":"busy"}', read('{"Payee":["a"],"Amount":[1]}').plan).problem.code).toBe(
        'tableMissing',
      );
      expect(follow('Too many requests', plan).problem.code).toBe('nothingMapped');
    });
  });
});

describe('matching rows to objects', () => {
  const objectsOf = (text) => rowsOf(read(text)).map((values) => ({ values }));

  it('counts occurrences, so that two equal fares both survive', () => {
    const match = runNow(
      matchRows(
        read('Payee,Amount\nTram,2.9\nTram,2.9\nTea,3'),
        objectsOf('Payee,Amount\nTram,2.9\nGas,9'),
        null,
      ),
    );
    expect(match).toMatchObject({ fresh: [1, 2], paired: [{ row: 0 }] });
  });

  it('pairs by a key the rows whose values differ', () => {
    const objects = objectsOf('Payee,Amount,Date\nRent,900,2024-03-01\nTea,3,2024-03-02');
    const match = runNow(matchRows(read('Payee,Amount\nRent,950\nTea,\nGas,9'), objects, 'Payee'));
    expect(match).toEqual({ fresh: [2], paired: objects.map((object, row) => ({ row, object })) });
  });

  it('finds nothing to do in the same rows again, whatever their order and keys', () => {
    const row = fc.tuple(fc.constantFrom('a', 'b', ''), fc.nat(3)).map((cells) => cells.join());
    fc.assert(
      fc.property(fc.array(row), fc.constantFrom('Payee', null), (rows, key) => {
        const again = read(
          JSON.stringify([['Payee', 'Amount'], ...[...rows].reverse().map((line) => line.split(','))]),
        );
        const objects = rowsOf(again)
          .reverse()
          .map((values) => ({ values }));
        expect(runNow(matchRows(again, objects, key))).toMatchObject({
          fresh: [],
          paired: rowsOf(again).map((values, row) => ({ row, object: { values } })),
        });
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['Buchung;Valuta;Auftraggeber/Empfänger;Saldo;Betrag (€)\n14.03.2024;15.03.2024;Bakery;90,00;-2,50'],
  ['Transaction Date,Post Date,Description,Amount\n03/14/2024,03/15/2024,Bakery,-2.50'],
  ['Posting Date,Date,Description,Payee,Amount\n2024-03-15,2024-03-14,Bread,Bakery,-2.50'],
])('maps the headers of %j by their meaning, after those that match by name', (statement) => {
  expect(rowsOf(read(statement))).toEqual([{ Date: '2024-03-14', Payee: 'Bakery', Amount: -2.5 }]);
});
