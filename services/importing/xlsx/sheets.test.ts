import { read, write } from '@e965/xlsx';
import { notationOfLocale } from '@rowlark/core';
import { inspect } from '../../../dev/inspect/report';
import { workbookOf, workbookParts, zipOf } from '../../../test/support/workbooks';
import { createI18n } from '../../i18n';
import { readImportNow } from '..';

const BOOKS = [
  ['Title', 'Pages'],
  ['Dune', 412],
  ['Emma', 474],
];
const OBJECTS = BOOKS.slice(1);
const target = { properties: [], notation: notationOfLocale('en-US'), t: createI18n('en-US').t };
const rowsOf = (sheet) => inspect(workbookOf([sheet])).rows;
const tableOf = (sheets, layout) => readImportNow(workbookOf(sheets), target, layout).reading.table;

describe('where cells are', () => {
  const text = (value) => `t="inlineStr"><is><t>${value}</t></is></c>`;

  it('follows rows and cells that do not say', () => {
    const rowsXml = `<row/><row><c ${text('Title')}<c/><c ${text('Pages')}</row><row><c ${text('Dune')}<c></c><c><v>412</v></c></row><row><c ${text('Emma')}<c t='n' r='C4'> <v> 474 </v> </c></row>`;
    expect(rowsOf({ rowsXml })).toEqual(OBJECTS);
    expect(tableOf([{ rowsXml }]).lines).toEqual([3, 4]);
  });

  it('takes any prefix, a byte order mark, and paths in any case or with backslashes', () => {
    const parts = Object.entries(workbookParts([{ rows: BOOKS }])).map(([path, xml]) => [
      path.replace('worksheets/0', 'Worksheets\\0'),
      `\ufeff<?xml version="1.0"?>\r\n${xml.replace(/<(\/?)/g, '<$1x:')}`,
    ]);
    expect(inspect(zipOf(Object.fromEntries(parts))).rows).toEqual(OBJECTS);
  });

  it('passes over many rows of formatting, and finds a row beneath them', () => {
    const [, filled] = /<sheetData>(.*)<\/sheetData>/.exec(
      workbookParts([{ rows: BOOKS }])['xl/worksheets/0.xml'],
    );
    const empty = '<row s="1"><c s="1"/></row>'.repeat(200_000);
    const table = tableOf([{ rowsXml: `${filled}${empty}<row><c ${text('Last')}<c><v>1</v></c></row>` }]);
    expect(table.lines).toEqual([2, 3, 200_004]);
    expect(table.leftOut).toMatchObject([{ reason: 'emptyLines', line: 4, lastLine: 200_003 }]);
  });

  it('reads hidden rows, and says so', () => {
    const parts = workbookParts([{ rows: BOOKS }]);
    parts['xl/worksheets/0.xml'] = parts['xl/worksheets/0.xml'].replace('<row r="3"', '$& hidden="1"');
    expect(inspect(zipOf(parts))).toMatchObject({
      rows: OBJECTS,
      messages: [expect.stringMatching(/^Line 3 is hidden/)],
    });
  });

  it('makes no object of a row that only makes merged cells taller', () => {
    const rows = [BOOKS[0], BOOKS[1], [], BOOKS[2], []];
    expect(rowsOf({ rows, merges: ['A2:A3', 'B2:B3', 'A4:A5', 'B4:B5'] })).toEqual(OBJECTS);
  });

  it('takes the lower tier of a header', () => {
    const rows = [
      ['Town', 'Rain', null],
      [null, 'May', 'June'],
      ['Leeds', 50, 61],
      ['York', 44, 52],
    ];
    const { properties } = inspect(workbookOf([{ rows, merges: ['A1:A2', 'B1:C1'] }]));
    expect(properties.map(({ name }) => name)).toEqual(['Town', 'May', 'June']);
  });

  it.each([
    [['Town', 2023, null, 2024, null], ['B1:C1', 'D1:E1'], 'Town,2023 Units,Price,2024 Units,Cost'],
    [['Sales'], ['A1:E1'], 'Town,Units,Price,Units (2),Cost'],
  ])('tells repeated names apart by the groups in %j', (upperTier, merges, names) => {
    const rows = [
      upperTier,
      ['Town', 'Units', 'Price', 'Units', 'Cost'],
      ['Leeds', 50, 1.5, 61, 2.5],
      ['York', 44, 1.75, 52, 2.25],
    ];
    const workbook = workbookOf([{ rows, merges }]);
    const { properties } = inspect(workbook);
    expect(properties.map(({ name }) => name).join()).toBe(names);
    const numbered = ['Units', 'Units (2)'].map((name) => ({ name, type: 'integer' }));
    expect(inspect(workbook, { properties: numbered }).rows[0]).toEqual([50, 61]);
  });
});

it.each([
  'Statement,,\nAccount:,Household,\n,,\nDate,Payee,Amount\n2024-03-01,Bakery,-4.5\n2024-03-02,Employer,1200\nTotal,,1195.5',
  'Name,Weight,Height\n,kg,cm\nAda,61.5,170\nBob,80,182.5\n,,\nSource: the clinic,,',
  ',,\n,Town,Share\n,Leeds,15\n,York,7.5',
  'Title\nDune\nEmma',
  'Item,Paid,Price\nTea,TRUE,3.5\nJam,FALSE,12',
])('a sheet gives what its CSV gives: %j', (csv) => {
  const sheet = read(csv, { type: 'string', cellNF: true });
  const { properties, rows, warnings } = inspect(csv);
  expect(inspect(write(sheet, { type: 'buffer', bookSST: true }))).toMatchObject({
    properties,
    rows,
    warnings,
  });
});

describe('tables that a sheet defines', () => {
  it('leaves out what is under one, and takes in rows that a program has added', () => {
    const rows = [['Notes', 'up here'], ...BOOKS, ['Ulysses', 730], ['Some'], [null, 'notes']];
    const table = tableOf([{ rows, tables: ['ref="A2:B4"'] }]);
    expect(table.lines).toEqual([3, 4, 5]);
    expect(table.leftOut.map(({ reason }) => reason)).toEqual(['aboveHeader', 'closingNote', 'closingNote']);
  });

  it('knows its row of totals, which can be taken back in', () => {
    const sheets = [{ rows: [...BOOKS, ['Books', 2]], tables: ['ref="A1:B4" totalsRowCount="1"'] }];
    expect(tableOf(sheets).leftOut).toMatchObject([{ reason: 'totalRow', line: 4 }]);
    expect(tableOf(sheets, { keptLines: [4] }).lines).toEqual([2, 3, 4]);
  });

  it('offers each of those that lie side by side, and the whole sheet', () => {
    const rows = BOOKS.map((cells, row) => [...cells, null, ['Shelf', 'Hall'][row] ?? null]);
    const sheets = [
      { rows, tables: ['ref="D1:D2" displayName="Shelves"', 'ref="A1:B3" displayName="Books"'] },
    ];
    const { tables, columns } = tableOf(sheets);
    expect([tables.map(({ name }) => name), columns.length]).toEqual([['Shelves', 'Books', ''], 2]);
    expect(tables.map(({ layout }) => tableOf(sheets, layout).columns.length)).toEqual([1, 2, 3]);
  });
});

describe('the choice of sheet', () => {
  const cover = {
    name: 'Cover',
    rows: [['My library'], ['This workbook lists the books that I have read.']],
  };
  const loans = {
    name: 'Loans',
    rows: [
      ['Who', 'Weeks'],
      ['Ada', 2],
    ],
  };
  const bytes = workbookOf([
    cover,
    { ...loans, name: 'Old', state: 'veryHidden' },
    { name: 'Books', rows: BOOKS },
    loans,
  ]);

  it('passes over a cover and what is hidden', () => expect(inspect(bytes).rows).toEqual(OBJECTS));

  it("prefers the one with the class's names", () => {
    const properties = [
      { name: 'Who', type: 'string' },
      { name: 'Weeks', type: 'integer' },
    ];
    expect(inspect(bytes, { properties }).rows).toEqual([['Ada', 2]]);
  });

  it('reads the one that is chosen', () =>
    expect(inspect(bytes, { sheet: 'Old' }).rows).toEqual([['Ada', 2]]));

  it('stays open when one sheet is past a limit', () => {
    const wide = { rowsXml: `<row>${'<c><v>1</v></c>'.repeat(1_001)}</row>` };
    const both = workbookOf([wide, { name: 'Books', rows: BOOKS }]);
    expect(inspect(both).messages[0]).toMatch(/more than 1,000 columns/);
    expect(inspect(both, { sheet: 'Books' }).rows).toEqual(OBJECTS);
  });
});

it('passes over a cover with a title and a few details', () => {
  const cover = {
    name: 'About',
    rows: [['Our books'], [], ['Author', 'Jo'], ['Updated', 'March'], ['Version', 2]],
  };
  expect(inspect(workbookOf([cover, { name: 'Books', rows: BOOKS }])).rows).toEqual(OBJECTS);
});
