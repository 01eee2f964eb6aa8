import { buffer } from 'node:stream/consumers';
import { read, utils } from '@e965/xlsx';
import { strFromU8, unzipSync } from 'fflate';
import { basicSheet, summarySheet, workbookFile, type ExportSheets } from '..';
import { inTimeZoneAsync } from '../../../test/support/timeZone';
import { tableOf, viewOf } from '../../../test/support/viewFixtures';
import { createI18n } from '../../i18n';
import { createViewEngine } from '../../views';
import { columnLetters } from './xml';

const { t } = createI18n('en-US');

function sheetOf(...table: Parameters<typeof tableOf>) {
  const { properties, objects } = tableOf(...table);
  return { name: 'Data', ...basicSheet(properties, objects) };
}

const bytesOf = (...sheets: ExportSheets) => buffer(workbookFile('Book', sheets).content);

/** As another program reads them: each cell's kind, and what it shows. */
async function cellsOf(type, values) {
  const { Sheets: sheets } = read(
    await bytesOf(
      sheetOf(
        { A: type },
        values.map((value) => [value]),
      ),
    ),
  );
  return values.map((_, row) => sheets.Data[`A${row + 2}`]).map((cell) => cell && `${cell.t} ${cell.w}`);
}

test.each([
  ['integer', [1965, -3, 0, null], ['n 1965', 'n -3', 'n 0', undefined]],
  ['integer', [9007199254740991, 12], ['s 9007199254740991', 'n 12']],
  ['double', [1234.5, 0.25], ['n 1,234.50', 'n 0.25']],
  ['double', [1 / 3], ['n 0.333333333']],
  [{ kind: 'yesNo' }, [1, 0], ['b TRUE', 'b FALSE']],
  [{ kind: 'rating', max: 5 }, [4], ['n 4 ★']],
  [{ kind: 'money', currency: 'EUR' }, [1200, -19.9], ['n €1,200.00', 'n -€19.90']],
  [{ kind: 'money', currency: 'CHF' }, [1.749], ['n CHF 1.749']],
  [{ kind: 'percent' }, [0.15, 0.075], ['n 15.0%', 'n 7.5%']],
  [{ kind: 'unit', unit: 'kg' }, [78.2], ['n 78.2 kg']],
  [{ kind: 'unit', unit: '"' }, [27], ['n 27 "']],
  [{ kind: 'duration' }, [5_400, 93_784, -60], ['n 1:30:00', 'n 26:03:04', 's -0:01:00']],
  ['date', ['2024-03-01', '1900-03-01'], ['n 2024-03-01', 'n 1900-03-01']],
  ['date', ['1900-02-28', '1815-06-18'], ['s 1900-02-28', 's 1815-06-18']],
])('%j is written as a number where one can hold it: %j', async (type, values, cells) => {
  expect(await cellsOf(type, values)).toEqual(cells);
});

test('text stays text', async () => {
  const texts = [
    '=1+1',
    '007',
    '1e3',
    "'quoted",
    '<b>&amp;',
    'a\u0001b',
    '_x0041_',
    '_x0041\u0002',
    '녹차 😀',
  ];
  expect(await cellsOf('string', texts)).toEqual(texts.map((text) => `s ${text}`));
});

test('instants are in local time and days stay days. The second of a repeated hour keeps its offset', async () => {
  const dates = ['2024-03-01', '2024-03-01T17:00:00.000Z', '2024-11-03T06:30:00.000Z'];
  expect(await inTimeZoneAsync('America/New_York', () => cellsOf('date', dates))).toEqual([
    'n 2024-03-01',
    'n 2024-03-01 12:00',
    's 2024-11-03T01:30:00-05:00',
  ]);
});

test('the header is frozen, and a column is as wide as its values, within bounds', async () => {
  const sheet = sheetOf({ A: 'string', B: 'string', C: 'double' }, [['x', 'y'.repeat(900), 123456789012.25]]);
  const bytes = await bytesOf(sheet);
  expect(read(bytes, { cellStyles: true }).Sheets.Data['!cols'].map(({ width }) => width)).toEqual([
    8, 50, 20,
  ]);
  expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).toMatch(/<pane ySplit="1"[^>]+"frozen"/);
});

test('sheets get names that Excel takes', async () => {
  const names = ['In/out: [50%]?', "'Tom's'", 'History', '***', 'x'.repeat(60), 'X'.repeat(40), 'R&D <1>'];
  const sheets: any = names.map((name) => ({ ...sheetOf({ A: 'string' }, []), name }));
  expect(read(await bytesOf(...sheets)).SheetNames).toEqual([
    'In out   50%',
    "Tom's",
    'History (2)',
    'Sheet',
    'x'.repeat(31),
    `${'X'.repeat(27)} (2)`,
    'R&D <1>',
  ]);
});

test('the summary’s groups and aggregates are numbers with their formats', async () => {
  const table = tableOf({ Tax: { kind: 'percent' }, Net: { kind: 'money', currency: 'USD' } }, [
    [0.07, 10],
    [0.07, 2.5],
    [null, 1],
  ]);
  const view = viewOf(['Tax', { propertyId: 'Net', aggregation: 'sum' }]);
  const summary = summarySheet(createViewEngine('en-US').run({ ...table, view }), t);
  const { Summary } = read(await bytesOf({ ...summary, name: 'Summary' })).Sheets;
  expect(utils.sheet_to_csv(Summary)).toBe('Tax,Count,Net sum\n7%,2,$12.50\n(empty),1,$1.00');
  expect([Summary.A2.v, Summary.C2.v]).toEqual([0.07, 12.5]);
});

test('a large sheet is written in parts, with progress that only rises, and stops when that throws', async () => {
  const rows = Array.from({ length: 3_000 }, (_, row) => [`Row ${row}`, row]);
  const sheet = sheetOf({ Name: 'string', Number: 'integer' }, rows);
  const reports: number[] = [];
  const bytes = await buffer(workbookFile('Book', [sheet], (done) => reports.push(done)).content);
  expect(utils.sheet_to_json(read(bytes).Sheets.Data, { header: 1 }).slice(1)).toEqual(rows);
  expect(reports).toEqual([...reports].sort((a, b) => a - b));
  expect(reports.indexOf(1)).toBeGreaterThan(5);

  const cancel = () => {
    throw new Error('cancelled');
  };
  await expect(buffer(workbookFile('Book', [sheet], cancel).content)).rejects.toThrow('cancelled');
});

test('even a small workbook is deflated', async () => {
  const rows = Array.from({ length: 500 }, (_, row) => [`${row}`.padEnd(200, 'y')]);
  const bytes = await bytesOf(sheetOf({ Name: 'string' }, rows));
  expect(bytes.length).toBeLessThan(15_000);
  expect(read(bytes).Sheets.Data.A501.v).toBe(rows[499][0]);
});

test('columns are lettered past Z', () => {
  expect([0, 25, 26, 199].map(columnLetters)).toEqual(['A', 'Z', 'AA', 'GR']);
});
