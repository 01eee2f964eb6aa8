import { csvText, unfiltered, WRITERS, type Dialect } from '../../services/exporting';
import { createI18n } from '../../services/i18n';
import { runNow } from '../../services/async/steps';
import { createViewEngine } from '../../services/views';
import { inTimeZone } from '../../test/support/timeZone';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { mayLeaveOut, prepareSheets, type ExportKind } from './exportModel';

const { t } = createI18n('en-US');

const parcels = tableOf(
  { Name: 'string', Carrier: 'string', Weight: 'double', Sent: 'date', Note: 'text', Photo: 'picture' },
  [
    ['Lamp', 'Post', 1.005, '2024-03-01T13:00:00.000Z', 'Fragile'],
    ['Book', '=Express', 0.25, '2024-03-20'],
    ['Desk', 'Post', 31.499, '2024-04-02'],
    ['Card', null, null, null],
  ],
);

function exported(
  slots: Parameters<typeof viewOf>[0],
  options: {
    kind?: ExportKind;
    isEverything?: boolean;
    search?: string;
    dialect?: Dialect;
    settings?: object;
  } = {},
) {
  const { search, dialect = 'comma', kind = 'objects', isEverything = false } = options;
  const query = { ...parcels, view: viewOf(slots, options.settings), search };
  return inTimeZone('America/New_York', () => {
    const choices = { className: 'Parcels', writer: WRITERS.csv, kind, isRounded: !isEverything };
    const [sheet] = runNow(
      prepareSheets(createViewEngine('en-US'), isEverything ? unfiltered(query) : query, choices, t),
    );
    return { lines: csvText(sheet, dialect).split('\r\n'), scope: sheet.scope };
  });
}

const heavy = { propertyId: 'Weight', sort: 'desc' as const, filters: [{ op: 'gt' as const, operand: '1' }] };

test('objects come filtered, sorted and rounded as the view shows them, with whole dates', () => {
  expect(exported([null, heavy, { propertyId: 'Sent', precision: 0 }])).toEqual({
    lines: [
      'Name,Carrier,Weight,Sent',
      'Desk,Post,31.5,2024-04-02',
      'Lamp,Post,1.01,2024-03-01T08:00:00-05:00',
    ],
    scope: '2 of 4 objects, Weight rounded, 2 properties left out',
  });
});

test('the search narrows the export, and a number in no slot is written raw', () => {
  expect(exported(['Carrier', 'Name'], { search: 'desk' }).lines.slice(1)).toEqual([
    'Desk,Post,31.499,2024-04-02',
  ]);
});

test('"All objects, unrounded" keeps only the order', () => {
  const { lines, scope } = exported(['Carrier', heavy], { search: 'desk', isEverything: true });
  expect(lines.map((line) => line.split(',')[2])).toEqual(['Weight', '0.25', '31.499', '1.005', '']);
  expect(scope).toBe('4 objects, 2 properties left out');
});

test('the view’s own filters and order hold, and "All objects" lifts the filters', () => {
  const settings = {
    filters: [{ propertyId: 'Carrier', op: 'notEmpty', operand: '' }],
    rowOrder: { propertyId: 'Sent', sort: 'desc' },
  };
  const { lines, scope } = exported([null, 'Name'], { settings });
  expect(lines.slice(1).map((line) => line.split(',')[0])).toEqual(['Desk', 'Book', 'Lamp']);
  expect(scope).toMatch(/^3 of 4 objects/);
  expect(exported([null, 'Name'], { settings, isEverything: true }).scope).toMatch(/^4 objects/);
});

test('a property in two slots takes the finer precision, and is called rounded only if a value changed', () => {
  const { lines, scope } = exported([
    null,
    { propertyId: 'Weight', precision: 3 },
    { propertyId: 'Weight', precision: 0 },
  ]);
  expect(lines[3]).toBe('Desk,Post,31.499,2024-04-02');
  expect(scope).not.toMatch('rounded');
});

test('the summary has each group’s value, count and aggregates', () => {
  const slots = [
    'Carrier',
    'Name',
    { propertyId: 'Weight', aggregation: 'average' },
    { propertyId: 'Sent', aggregation: 'count' },
  ] as const;
  expect(exported([...slots], { kind: 'summary' })).toEqual({
    lines: [
      'Carrier,Count,Weight average,Sent count',
      "'=Express,1,0.25,1",
      'Post,2,16.25,2',
      '(empty),1,,0',
    ],
    scope: '4 objects in 3 groups',
  });
});

test.each([
  [null, ['Group;Count', 'All;4']],
  [{ propertyId: 'Sent', precision: 1 }, ['Sent;Count', '2024-03;2', '2024-04;1', '(empty);1']],
  [{ propertyId: 'Weight', precision: 1 }, ['Weight;Count', '0,3;1', '1;1', '31,5;1', '(empty);1']],
])('the summary names the groups of %j', (group, lines) => {
  expect(exported([group], { kind: 'summary', dialect: 'semicolon' }).lines).toEqual(lines);
});

test('"All objects" is offered only where a search, a filter or rounding could change the file', () => {
  const plain = { ...parcels, view: viewOf([null, 'Name', 'Sent']) };
  const weighed = { ...parcels, view: viewOf([null, 'Weight']) };
  const filtered = viewOf([null, 'Name'], { filters: [{ propertyId: 'Name', op: 'eq', operand: 'Lamp' }] });
  expect([mayLeaveOut(plain, true), mayLeaveOut(weighed, false)]).toEqual([false, false]);
  expect(mayLeaveOut(weighed, true)).toBe(true);
  expect(mayLeaveOut({ ...plain, search: 'post' })).toBe(true);
  expect(mayLeaveOut({ ...plain, view: filtered })).toBe(true);
});
