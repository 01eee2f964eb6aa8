import { buffer } from 'node:stream/consumers';
import { basicSheet, csvFile, csvText, csvTextInTurns, fullSheet, type Dialect } from '..';
import { inTimeZone } from '../../../test/support/timeZone';
import { tableOf } from '../../../test/support/viewFixtures';
import { fileNameOf } from '../../files/files';

function sheetOf(...table: Parameters<typeof tableOf>) {
  const { properties, objects } = tableOf(...table);
  return basicSheet(properties, objects);
}

const linesOf = (sheet: ReturnType<typeof sheetOf>, dialect: Dialect = 'comma') =>
  csvText(sheet, dialect).split('\r\n');

test('text and headers that a spreadsheet would run get an apostrophe', () => {
  const texts = ['=1+1', '+extra', '-spare parts', '@home', 'a=b', "'=kept", "'tis", '＝1'];
  const sheet = sheetOf(
    { '=Label': 'string', Count: 'integer' },
    texts.map((text, i) => [text, i + 1]),
  );
  expect(linesOf(sheet)).toEqual([
    "'=Label,Count",
    "'=1+1,1",
    "'+extra,2",
    "'-spare parts,3",
    "'@home,4",
    'a=b,5',
    "''=kept,6",
    "'tis,7",
    "'＝1,8",
  ]);
});

test('negative numbers stay numbers, with either decimal mark', () => {
  const sheet = sheetOf({ Entry: 'string', Change: 'integer', Amount: 'double' }, [
    ['Return', -3, -41.5],
    ['-adjustment', -1, -0.02],
    ['Sale', 6, 120],
    ['v1.5', 0, 0],
  ]);
  expect(linesOf(sheet).slice(1)).toEqual([
    'Return,-3,-41.5',
    "'-adjustment,-1,-0.02",
    'Sale,6,120',
    'v1.5,0,0',
  ]);
  expect(linesOf(sheet, 'semicolon').slice(1)).toEqual([
    'Return;-3;-41,5',
    "'-adjustment;-1;-0,02",
    'Sale;6;120',
    'v1.5;0;0',
  ]);
});

test.each([
  ['America/Los_Angeles', '2024-03-01', '2024-03-01'],
  ['America/Los_Angeles', '2024-11-03', '2024-11-03'],
  ['Pacific/Kiritimati', '2024-12-31', '2024-12-31'],
  ['America/New_York', '2024-11-03T05:30:00.000Z', '2024-11-03T01:30:00-04:00'],
  ['America/New_York', '2024-11-03T06:30:00.000Z', '2024-11-03T01:30:00-05:00'],
  ['Asia/Kathmandu', '2024-12-31T20:00:01.250Z', '2025-01-01T01:45:01.250+05:45'],
  ['America/St_Johns', '2024-01-01T00:00:00.000Z', '2023-12-31T20:30:00-03:30'],
  ['Asia/Tokyo', '9999-12-31T23:00:00.000Z', '9999-12-31T23:00:00.000Z'],
])('in %s, %s is written %s', (zone, stored, written) => {
  expect(inTimeZone(zone, () => linesOf(sheetOf({ Due: 'date' }, [[stored]])))).toEqual(['Due', written]);
});

test('text is quoted when it holds a quote, a line break or any separator', () => {
  const sheet = sheetOf({ 'A;B': 'string', C: 'string' }, [
    ['say "hi"', 'two\nlines'],
    ['a,b', 'a|b'],
    [null, 'a\tb'],
  ]);
  expect(linesOf(sheet)).toEqual(['"A;B",C', '"say ""hi""","two\nlines"', '"a,b","a|b"', ',"a\tb"']);
});

test('a single column keeps its blank rows, and shows that its commas are decimal', () => {
  const sheet = sheetOf({ Weight: 'double' }, [[1.234], [null]]);
  expect(linesOf(sheet)).toEqual(['Weight', '1.234', '""']);
  expect(linesOf(sheet, 'semicolon')).toEqual(['Weight;', '1,234;', ';']);
});

test('a saved file is the copied text after a byte order mark, however many parts it takes', async () => {
  const rows = Array.from({ length: 7_001 }, (_, i) => [i % 2 ? '녹차' : 'Thé vert', i]);
  const sheet = sheetOf({ Tea: 'string', Grams: 'integer' }, rows);
  const text = ['Tea,Grams', ...rows].join('\r\n');
  expect(csvText(sheet, 'comma')).toBe(text);
  expect(String(await buffer(csvFile('Tea', sheet).content))).toBe(`\ufeff${text}`);
});

test('a full sheet adds text, and where each picture can be found', () => {
  const { properties, objects } = tableOf({ Note: 'text', Cover: 'picture' }, [
    ['=long', 'url-1'],
    [null, 'file-1'],
  ]);
  const sheet = fullSheet(properties, objects, (key) =>
    key === 'url-1' ? 'https://example.com/a,b.png' : undefined,
  );
  expect(linesOf(sheet)).toEqual(['Note,Cover', `'=long,"https://example.com/a,b.png"`, ',']);
});

test.each([
  ['Bücher 2024', 'Bücher 2024.csv'],
  ['../In/out: 50% #1?', 'In out 50 1.csv'],
  ['Area [m^2]', 'Area m 2.csv'],
  ['...', 'Rowlark.csv'],
])('the class %s is saved as %s', (title, name) => {
  expect(fileNameOf(csvFile(title, sheetOf({}, [])))).toBe(name);
});

test('long strings are written in small parts, which add up to the same text', async () => {
  const sheet = sheetOf(
    { Name: 'string' },
    Array.from({ length: 1_000 }, (_, row) => [`${row}`.padEnd(2_000, 'y')]),
  );
  for await (const { length } of csvFile('Long', sheet).content) expect(length).toBeLessThan(250_000);

  const reports: number[] = [];
  const text = await csvTextInTurns(sheet, 'comma', (done) => reports.push(done));
  expect(text.split('\r\n').map((line) => parseInt(line))).toEqual([NaN, ...sheet.items.keys()]);
  expect(reports.slice(-2).map((done) => done === 1)).toEqual([false, true]);
});
