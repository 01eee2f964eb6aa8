import { readText } from '../../../test/support/importing';

const lines = (...all) => all.join('\r\n');

describe('bank statements', () => {
  const entries = [
    ['2024-03-01', 'Rent', -1200],
    ['2024-03-15', 'Bakery', -8.67],
  ];

  it.each([
    [
      'account details, semicolons and a closing balance',
      lines(
        '"Kontonummer:";"DE02 1203 0000";',
        '"Kontostand vom 31.03.2024:";"1.234,56 EUR";',
        '',
        '"Buchungstag";"Empfänger";"Betrag (EUR)";',
        '"01.03.2024";"Rent";"-1.200";',
        '"15.03.2024";"Bakery";"-8,67";',
        '"Endsaldo";"";"25,89";',
      ),
    ],
    [
      'balances with decimal commas right above the header',
      lines(
        'Saldo alt;1.234,56',
        'Saldo neu;25,89',
        'Tag;Text;Betrag',
        '01.03.24;Rent;-1200,00',
        '15.03.24;Bakery;-8,67',
      ),
    ],
    [
      'a title with a comma above semicolons',
      lines(
        'Export, March',
        'Date;Payee;Amount, EUR',
        '2024-03-01;Rent;-1 200,00',
        '2024-03-15;Bakery;-8,67',
      ),
    ],
    [
      'a summary table above the entries',
      lines(
        'Description,,Summary Amt.',
        'Beginning balance as of 03/01/2024,,"1,234.56"',
        'Total debits,,"-1,208.67"',
        'Total credits,,"0.00"',
        'Ending balance as of 03/31/2024,,"25.89"',
        '',
        'Date,Description,Amount',
        '03/01/2024,Rent,"-1,200.00"',
        '03/15/2024,Bakery,-8.67',
      ),
    ],
    [
      'a wider account table above the entries',
      lines(
        'Account,Holder,Currency,Balance',
        '4711,Jo Lee,GBP,25.89',
        '',
        'Date,Payee,Amount',
        '01 Mar 2024,Rent,"(1,200.00)"',
        '15 Mar 2024,Bakery,(8.67)',
      ),
    ],
    ['no header', lines('"03/01/2024","Rent","-1200.00"', '"03/15/2024","Bakery","-8.67"')],
    [
      'a title and no header',
      lines('Everyday account', '', '01/03/2024,Rent,1200.00 DR', '15/03/2024,Bakery,8.67 DR'),
    ],
    [
      'dates without separators',
      lines('Datum;Naam;Bedrag', '20240301;Rent;1200,00-', '20240315;Bakery;8,67-'),
    ],
    [
      'two downloads joined',
      lines('Date,Payee,Amount', '2024-03-01,Rent,-1200', 'Date,Payee,Amount', '2024-03-15,Bakery,-8.67'),
    ],
    [
      'two downloads joined with their byte order marks',
      '\ufeff"Date",Payee,Amount\n2024-03-01,Rent,-1200\n\ufeff"Date",Payee,Amount\n2024-03-15,Bakery,-8.67',
    ],
    [
      'a second table below',
      lines(
        'Date,Payee,Amount',
        '2024-03-01,Rent,-1200',
        '2024-03-15,Bakery,-8.67',
        '',
        'Interest',
        'From,Kind,Rate',
        '2024-01-01,Fixed,1.5',
      ),
    ],
    [
      'padding and a notice at the end',
      lines(
        'Date, Payee, Amount',
        '2024-03-01, "Rent    " , -1200',
        '2024-03-15, "Bakery", -8.67',
        '',
        'Please check this statement, and keep it.',
        'Page 1',
      ),
    ],
    [
      'a total without a label',
      lines('Date,Payee,Amount', '2024-03-01,Rent,-1200', '2024-03-15,Bakery,-8.67', ',,-1208.67'),
    ],
    ['doubled line ends', 'Date,Payee,Amount\r\r\n2024-03-01,Rent,-1200\r\r\n2024-03-15,Bakery,-8.67\r\r\n'],
    [
      'comments with commas',
      lines(
        '# Made by Ledger, version 2, on Monday, at noon',
        '# All amounts in EUR',
        'Date,Payee,Amount',
        '2024-03-01,Rent,-1200',
        '2024-03-15,Bakery,-8.67',
      ),
    ],
    [
      'group names and units around the header',
      lines(
        'Entry\t\tMoney',
        'Date\tPayee\tAmount',
        'yyyy-mm-dd\t\t[EUR]',
        '2024-03-01\tRent\t-1200',
        '2024-03-15\tBakery\t-8.67',
      ),
    ],
    [
      'a Markdown table from a chat',
      lines(
        'Here it is:',
        '```',
        '| Date | Payee | Amount |',
        '|---|:--|--:|',
        '| 2024-03-01 | Rent | -$1,200.00 |',
        '| 2024-03-15 | Bakery | -$8.67 |',
        '```',
        'Anything else?',
      ),
    ],
  ])('%s', (_, text) => expect(readText(text)).toMatchObject({ rows: entries, warnings: 0 }));
});

it('reads a statement of one entry and no header', () => {
  expect(readText('27 Feb 2024,Bakery,7.80').rows).toEqual([['2024-02-27', 'Bakery', 7.8]]);
});

describe('the separator', () => {
  it.each([
    [
      'bars inside cells',
      'Film,Genres\nUp,Family|Comedy|Drama\nJaws,Horror|Thriller|Sea',
      [
        ['Up', 'Family|Comedy|Drama'],
        ['Jaws', 'Horror|Thriller|Sea'],
      ],
    ],
    [
      'commas inside cells',
      'Name;Tags\nAnn;a,b,c\nBo;d,e,f',
      [
        ['Ann', 'a,b,c'],
        ['Bo', 'd,e,f'],
      ],
    ],
    ['one column of decimal commas', 'Weight\n1,5\n2,25\n3', [[1.5], [2.25], [3]]],
    ['one column of names', 'Author\nLee, Ann\nLi, Bo\nRay, Cy', [['Lee, Ann'], ['Li, Bo'], ['Ray, Cy']]],
    [
      'one column with a comma here and there',
      'Item\nMilk\nEggs, large\nTea',
      [['Milk'], ['Eggs, large'], ['Tea']],
    ],
    ['one column of dates', 'Seen\nMarch 1, 2024\nApril 2, 2024', [['2024-03-01'], ['2024-04-02']]],
  ])('is not misled by %s', (_, text, rows) => expect(readText(text).rows).toEqual(rows));
});

describe('rows that only look like something else stay', () => {
  it.each([
    ['a film called Total Recall', 'Film,Year\nUp,2009\nTotal Recall,1990'],
    [
      'Total Recall under titles that are numbers',
      'Film,Year,Rated\n1917,2019,R\n300,2006,R\nTotal Recall,1990,R',
    ],
    ['words right under the header', 'Date,Weight\nyesterday,skipped\n2024-03-05,79.7\n2024-03-06,79.5'],
    ['words after an empty first line', 'Date,Weight,Note\n\nyesterday,skipped,ill\n2024-03-05,79.7,ok'],
    [
      'short rows of words between empty lines',
      'Date,Weight,Note\n2024-03-10,80,ok\n\naway,no scales\nback,late\n\n2024-03-19,81,ok',
    ],
    ['words after a sparse row', 'Name,Score\nAnn,\nBo,absent\nCy,5'],
    [
      'words under the name of a group',
      'Title,Author,Pages\nDune,Herbert,412\n\nPoetry,,\nAriel,Plath,few\nHowl,Ginsberg,57',
    ],
    ['words under a header of one name', 'Name,,\nAnn,Oslo,Norway\nBo,Lyon,France\nCy,Cork,Ireland'],
    ['a petrol station called Total', 'Payee,Amount\nShell,40.5\nTotal,61.2'],
    ['a sparse row called Total', 'Payee,Note,Amount\nShell,fuel,40\nTotal,,0'],
    ['a Total with a gap that is no sum', 'Payee,Town,Amount\nShell,Ulm,40\nAral,Bonn,35\nTotal,,38'],
    ['a Total that equals the only other row', 'Payee,Amount\nShell,40\nTotal,40'],
    ['a department called Somme', 'Name,People\nOise,829000\nNord,2608000\nSomme,570000'],
    ['two unreadable cells after an empty line', 'Name,A,B\nx,1,2\ny,3,4\n\nz,abc,def\nw,5,6'],
    ['a category called Total', 'Sex,Year,Count\nTotal,2020,5\nMale,2021,2\nTotal,2021,'],
    ['a word in the first row of numbers', 'Title,Pages\nA,abc\nB,20\nC,30'],
    ['a remark in brackets', 'Title,Pages\nA,(none)\nB,20'],
    ['a word after an empty line', 'Title,Pages\nA,10\n\nB,many\nC,30\nD,40\nE,50'],
    ['a short last row after an empty line', 'Game,Players\nChess,2\n\nPatience'],
    ['rows under years', 'Country,2022,2023\nPeru,1999,2001\nChad,17.5,18'],
    ['rows under numbered columns', 'Name,1,2,3\nAnn,7,9,4\nBo,3,5,8'],
    ['rows under dates', 'Town,1/22/20,1/23/20\nOslo,0,1\nRome,2,5'],
    ['words under blank headers', 'Name,City,,\nAnn,Oslo,x,y\nBo,Rome,z,w'],
    ['a header that starts with #', '#,Name\n1,Ann\n2,Bo'],
    ['a size that is also a unit', 'Size,Stock\nM,\nL,4\nXL,2'],
  ])('%s', (_, text) => {
    expect(readText(text).rows).toHaveLength(text.split('\n').filter(Boolean).length - 1);
  });
});

it.each([
  ['units in words', 'Item,Mass,Cost\nname,grams,euros\nA,1,5\nB,2,6'],
  ['units that no list has', 'Item,Flow,Haze\n,cfs,NTU\nA,1,5\nB,2,6'],
  ['two rows of units', 'Item,Mass,Cost\n,kg,EUR\n,Avg,Max\nA,1,5\nB,2,6'],
  ['a total that is not named first', 'Item,Mass,Cost\nA,1,5\nB,2,6\nMonthly total,3,11'],
  ['notes under a drawn line', 'Item;Mass;Cost\nA;1;5\nB;2;6\n________\nStatistics Office\nMarch 2024'],
  [
    'the frame of a query result',
    ' item | mass | cost\n------+------+-----\n A | 1 | 5\n B | 2 | 6\n(2 rows)',
  ],
  ['a long comment with commas', `${'# free, fair, open\n'.repeat(40)}Item,Mass,Cost\nA,1,5\nB,2,6`],
  [
    'a total in a file that quotes every cell',
    '"Item","Mass","Cost"\n"A","1","5"\n"B","2","6"\n"Total","3","11"',
  ],
  ['sums and averages', 'Item,Mass,Cost\nA,1,5\nB,2,6\nTotal for March,3,11\nAverage,1.5,5.5'],
  ['a separator of its own and Ctrl-Z', 'sep=^\nItem^Mass^Cost\nA^1^5\nB^2^6\n\x1a'],
])('leaves out %s', (_, text) => {
  expect(readText(text).rows.map(String)).toEqual(['A,1,5', 'B,2,6']);
});

it.each([
  [
    'details that look like rows',
    'Account:,Home\nFrom:,2024-03-01\n\nPayee,Booked\nA,2024-03-02\nB,2024-03-03',
    'Payee:string,Booked:date',
  ],
  ['names that could be units', 'Census\nYear,Hours\n2020,5\n2021,6', 'Year:integer,Hours:integer'],
  [
    'details as wide as it',
    'Name,Jo\nDevice,Watch\nDate,Steps\n2024-01-01,5\n2024-01-02,6',
    'Date:date,Steps:integer',
  ],
  [
    "a logger's wider first line",
    'TOA5,Roof,CR1000,1234\nAt,Volts\nTS,V\n2024-01-01,12.5\n2024-01-02,12.4',
    'At:date,Volts:double',
  ],
  [
    'a note above nothing but words',
    'Exported by Ledger, version 2\n\nName,City\nAnn,Rome\nBo,Oslo',
    'Name:string,City:string',
  ],
  [
    'a stray comma in the first row',
    'Game,Players\nGo, the game,2\nChess,2\nLudo,4',
    'Game:string,Players:integer',
  ],
  [
    'names that count up in steps',
    'Sample,400,450,500\nA,7,9,4\nB,3,4,8',
    'Sample:string,400:integer,450:integer,500:integer',
  ],
])('finds the header despite %s', (_, text, types) => {
  expect(readText(text)).toMatchObject({ types, rows: { length: 2 } });
});

describe('quotes', () => {
  it.each([
    ['12" pizza', '12" pizza'],
    ['"Weird Al" Yankovic', '"Weird Al" Yankovic'],
    ['"He said "hi" twice"', 'He said "hi" twice'],
    ['"a \\"b\\" c"', 'a "b" c'],
    ['"one\r\ntwo"', 'one\r\ntwo'],
    ["'=1+1", '=1+1'],
    ["'tis", "'tis"],
  ])('%j is %j', (cell, text) => {
    expect(readText(`Name,Count\n${cell},1\n"x, y",2`).rows).toEqual([
      [text, 1],
      ['x, y', 2],
    ]);
  });

  it('reads a stray quote beside a cell of two lines', () => {
    expect(readText('Name,Note\n"Weird Al" Y,"a\nb"\nBo,c').rows).toEqual([
      ['"Weird Al" Y', 'a\nb'],
      ['Bo', 'c'],
    ]);
  });

  it('names an unclosed quote even where a later one could close it', () => {
    expect(readText('Film,Year\n"Up,2009\nJaws,1975\n"Me, Myself",2000').messages).toEqual([
      expect.stringContaining('opens on line 2'),
    ]);
  });
});

it('skips a row with too many cells, and counts the lines inside cells', () => {
  const { rows, said } = readText('Item,Price\n"two\nlines",5\nSofa,1,200\nLamp,30');
  expect(rows).toEqual([
    ['two\nlines', 5],
    ['Lamp', 30],
  ]);
  expect(said).toContain('line 4 has more cells');
});

it('does not take a shifted cell for a column after a trailing comma', () => {
  expect(readText('Item,Price,\nSofa,1,200,\nLamp,30,').rows).toEqual([['Lamp', 30]]);
});

it("finds a header by the class's names where nothing else sets it apart", () => {
  expect(readText('Club,Rowers\nName,City\nAnn,Oslo', { into: 'Name:string,City:string' }).rows).toEqual([
    ['Ann', 'Oslo'],
  ]);
});

it('names a row that has fewer cells than the others, and no row where all end in a separator', () => {
  expect(readText('Item,Price,Note\nSofa,200,red\nLamp\nRug,30,blue').said).toContain(
    'line 3 has another number',
  );
  expect(readText('Item,Price\nSofa,200,\nRug,30,').messages).toEqual([]);
});

it('leaves out a subtotal where a date should be', () => {
  const text = 'Date,Cost\n2024-01-03,3\n2024-01-09,2\nSubtotal,5\n2024-02-03,4';
  expect(readText(text).rows.map(([, cost]) => cost)).toEqual([3, 2, 4]);
});

it('keeps the rows above an empty line and a row of words in a file without a header', () => {
  const text =
    '2024-03-01,80.1,ok\n2024-03-02,79.9,\n\nyesterday,skipped,ill\n2024-03-05,79.7,ok\n2024-03-06,79.5,ok';
  expect(readText(text).rows).toHaveLength(5);
});

it('keeps long titles without an author after an empty line', () => {
  const { rows } = readText('Title,Author\nEmma,Austen\nKim,Kipling\n\nThe Song of Roland,\nBeowulf,\n');
  expect(rows.map(([title]) => title)).toEqual(['Emma', 'Kim', 'The Song of Roland', 'Beowulf']);
});

it.each([
  [
    'Region,Rep,Sales\nEast,Al,10\nEast,Bo,20\nEast Total,,30\nWest,Cy,5\nWest Total,,5\nGrand Total,,35',
    [10, 20, 5],
  ],
  [
    'Region,Rep,Sales\nEast,Al,10\n,Al Total,10\nEast,Bo,7\n,Bo Total,7\nEast Total,,17\nWest,Cy,5\n,Cy Total,5\nWest Total,,5\nGrand Total,,22',
    [10, 7, 5],
  ],
  ['In,Sum,Out,Cost\nPay,100,Rent,50\nGift,20,Food,30\nTotal,120,Total,80', [50, 30]],
  ['Region,Sales\nEast,10\nEast,20\nTotal East,30\nWest,5\nTotal West,5\n\nSource: the till', [10, 20, 5]],
  ['Payee,Town,Paid\nShell,Ulm,40\nTotal,Bonn,40\nAral,Ulm,5\nTotal,Ulm,5\nEsso,Ulm,7', [40, 40, 5, 5, 7]],
  ['Region,Rep,Sales\nEast,Al,10\nEast Total,,30\nWest,Cy,5\nWest Total,,6', [10, 30, 5, 6]],
])('leaves out the totals under groups, if they add up and are no rows like the others: %j', (text, kept) => {
  expect(readText(text).rows.map((row) => row.at(-1))).toEqual(kept);
});

it('reads a table that starts in a later column like any other', () => {
  const text = ',,Stock,\n,,Item,Count\n,,Nut,3\n,,Bolt,4\n,,,\n,,* without the cellar,';
  expect(readText(text).rows.map(String)).toEqual(['Nut,3', 'Bolt,4']);
});

it('takes a column of mostly accounting zeros for amounts', () => {
  const text = 'Item,In,Out\nA, $-   ,-   €\nB, $5.50 ,5.50 €\nC, $-   ,-   €';
  expect(readText(text).rows.map(String)).toEqual(['A,0,0', 'B,5.5,5.5', 'C,0,0']);
});
