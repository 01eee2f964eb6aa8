import fc from 'fast-check';
import { calculated, classOf, columnOf, EUROS, linkTo, tryFormula } from '../../test/support/formulas';
import { inTimeZone } from '../../test/support/timeZone';
import { compileFormula, createCatalog, FORMULA_FUNCTIONS, showFormula, writeReference } from '.';

const thing = classOf(
  'Things',
  { 'Unit price': 'double', None: 'double', Name: 'string', Nothing: 'string', Day: 'date', Never: 'date' },
  [[12.5, null, 'Olive oil', null, '2024-01-31', null]],
);
const resultOf = (formula: string, now?: number) => tryFormula(formula, [thing], now).values?.[0];
const gives = (title: string, cases: [string, unknown][]) =>
  describe(title, () =>
    test.each(cases)('%s gives %p', (formula, value) => expect(resultOf(formula)).toBe(value)),
  );

gives('values and operators', [
  ['[unit PRICE] * 2', 25],
  ['= round([Unit price])', 13],
  ['true + TRUE() + False', 2],
  ['"say ""hi"""', 'say "hi"'],
  ['“a” & „b“ & “” & "“c”"', 'ab“c”'],
  ['6 × 2 ÷ 3 − −1', 5],
  ['1\u00a0+\n2', 3],
  ['200 * 15%', 30],
  ['1 + 2 * 3 ^ 2', 19],
  ['-2 ^ 2', 4],
  ['2 ^ 3 ^ 2', 64],
  ['2 ^ -1', 0.5],
  ['1 + 2 & 3 = "33"', 1],
  ['[Day] - DATE(2023, 12, 31)', 31],
  ['[Day] + 30', '2024-03-01'],
  ['1 + [Day] - 2', '2024-01-30'],
  ['[Day] > "2024-01-30"', 1],
  ['[Day] & " " & (1 < 2) & " " & 0.1 * 3', '2024-01-31 TRUE 0.3'],
  ['[Name] = "OLIVE OIL"', 1],
  ['"apple" < "Banana"', 1],
  ['CONTAINS([Name], "OIL")', 1],
]);

gives('blanks', [
  ['[None] + 1', null],
  ['-[None]', null],
  ['[Never] + 1', null],
  ['LEN([Nothing])', null],
  ...['=', '<', '<=', '>', '>='].map((operator): [string, number] => [`[None] ${operator} [None]`, 0]),
  ['[None] <> 1', 1],
  ['[Nothing] & "a" & [None]', 'a'],
  [
    'SUM([None], 2, 4) & AVERAGE([None], 2, 4) & MIN([None], 2) & MAX([None], -4) & COUNT([None], [Name])',
    '632-41',
  ],
  ['SUM([None])', 0],
  ['AVERAGE([None])', null],
  ['IF(FALSE, 1)', null],
  ['IF([None], 1, 2)', 2],
  ['IF(TRUE, "", 2)', null],
  ['IF(FALSE, "", 2)', 2],
  ['IF(TRUE, 1, 1 / 0)', 1],
  ['AND(TRUE, [None]) & OR(TRUE, [None]) & NOT([None])', 'FALSETRUETRUE'],
  ['IFBLANK([None], 0)', 0],
  ['IFBLANK([Nothing] & [Nothing], "none")', 'none'],
  ['ISBLANK([Never]) & ISBLANK(0)', 'TRUEFALSE'],
  ['SWITCH([Nothing], "a", 1, 2)', 2],
]);

gives('no float noise', [
  ['0.1 + 0.2 = 0.3', 1],
  ['0.1 + 0.2', 0.3],
  ['0.1 + 0.2 - 0.3', 0],
  ['1000.1 - 1000', 0.1],
  ['12345678901.23 - 12345678901', 0.23],
  ['1.0000001 - 1', 1e-7],
  ['1.1 * 1.1 > 1.21', 0],
  ['1 / 3 * 3', 1],
  ['(1 - 2 / 3) * 3', 1],
  ['0 * -1', 0],
  ['9007199254740990 + 1', 9007199254740991],
  ['ROUND(1.005, 2)', 1.01],
  ['ROUND(-2.5)', -3],
  ['ROUND(1.15 * 3, 1)', 3.5],
  ['ROUNDUP(0.1 * 3, 1)', 0.3],
  ['INT(4.35 * 100)', 435],
  ['MOD(0.3, 0.1)', 0],
]);

gives('as in spreadsheets', [
  ['ROUND(1250, -2)', 1300],
  ['ROUNDUP(-17.5)', -18],
  ['ROUNDDOWN(-17.59, 1)', -17.5],
  ['INT(-1.5)', -2],
  ['(-8) ^ (1 / 3)', -2],
  ['0 ^ 0', 1],
  ['ROUND(2.46, 1.7)', 2.5],
  ['MOD(-7, 5) & " " & MOD(7, -5) & " " & MOD(-5.5, 2)', '3 -3 0.5'],
  ['ABS(-2) + SQRT(9) + LN(EXP(2))', 7],
  ['SWITCH("m", "S", 1, "M", 2)', 2],
  ['LEFT([Name]) & RIGHT([Name], 2.9) & MID([Name], 7, 99)', 'Oiloil'],
  ['RIGHT([Name], 0) & RIGHT("ab", 5)', 'ab'],
  ['LEN("a🙂") & LEFT("🙂a")', '2🙂'],
  ['"<" & TRIM("  a   b ") & ">"', '<a b>'],
  ['UPPER("é") & LOWER("É")', 'Éé'],
  ['SUBSTITUTE("a-A-a", "a", "$&")', '$&-A-$&'],
  ['SUBSTITUTE("a-b-c", "-", "", 2)', 'a-bc'],
  ['DATE(2024, 14, 0)', '2025-01-31'],
  ['YEAR([Day]) & MONTH([Day]) & DAY([Day]) & HOUR([Day])', '20241310'],
  ['WEEKDAY([Day]) & WEEKDAY([Day], 2) & WEEKDAY([Day], 3) & WEEKDAY([Day], 16)', '4325'],
  ['EDATE([Day], 1)', '2024-02-29'],
  ['EDATE([Day], -2.9)', '2023-11-30'],
  ['MAX([Day], [Never], DATE(2020, 1, 1))', '2024-01-31'],
  ['DATEDIF([Day], DATE(2024, 2, 29), "m")', 0],
  ['DATEDIF([Day], DATE(2026, 4, 5), "YM")', 2],
  ['DATEDIF([Day], DATE(2026, 4, 5), "MD")', 5],
  ['DATEDIF([Day], DATE(2026, 4, 5), "YD")', 64],
]);

test.each([
  ['1 / 0 + 1', 'divisionByZero'],
  ['MOD(1, 0)', 'divisionByZero'],
  ['SQRT(-1)', 'noSuchNumber'],
  ['LN(0)', 'noSuchNumber'],
  ['1e308 * 10', 'tooLarge'],
  ['[Day] + 1e9', 'noSuchDate'],
  ['DATEDIF([Day], [Day] - 1, "D")', 'startsAfterEnd'],
  ['DATEDIF([Day], [Day], "weeks")', 'noSuchUnit'],
  ['LEFT([Name], -1)', 'noSuchPosition'],
  ['SWITCH(1, 2, 3)', 'noCase'],
  ['IF(TRUE, 2 * [None], 1 / 0)', 'blankValue'],
  ['IFBLANK([None], 1 / 0)', 'divisionByZero'],
  ['[Nothing] & ""', 'emptyText'],
])('%s is blank, because of %s', (formula, cause) => {
  const { values, reasons } = tryFormula(formula, [thing]);
  expect([values, reasons()[0].cause]).toEqual([[null], cause]);
});

test('days count by the device’s calendar, and durations by the time that passed', () =>
  inTimeZone('America/New_York', () => {
    const night = classOf('Nights', { Start: 'date', End: 'date' }, [
      ['2024-03-10T03:00:00.000Z', '2024-03-11T02:00:00.000Z'],
    ]);
    const formulas = {
      '[End] - [Start]': 1,
      'HOURS(DURATION([Start], [End]))': 23,
      'MINUTES(DURATION([Start], [End]))': 1380,
      '[Start] + 1': '2024-03-11T02:00:00.000Z',
      '[Start] + DURATION([Start], [End]) / 23': '2024-03-10T04:00:00.000Z',
      'DAY([Start]) & " " & HOUR([Start]) & " " & [Start]': '9 22 2024-03-09 22:00',
      '[Start] < DATE(2024, 3, 10)': 1,
      'TODAY()': '2024-02-29',
      'NOW()': '2024-03-01T03:30:00.000Z',
    };
    for (const [formula, value] of Object.entries(formulas))
      expect(tryFormula(formula, [night], Date.parse('2024-03-01T03:30:45Z')).values).toEqual([value]);
  }));

describe('across objects', () => {
  const log = classOf('Log', { Day: 'date', Car: 'string', N: 'integer' }, [
    ['2024-03-03', 'Van', 30],
    ['2024-03-01', 'van', 10],
    ['2024-03-02', 'Van', null],
    [null, 'Van', 7],
    ['2024-03-01', null, 30],
    ['2024-03-04', null, 1],
  ]);
  test.each([
    ['PREVIOUS([N], [Day])', [30, null, 30, null, 10, 30]],
    ['PREVIOUS([N] * 2, [Day], [Car])', [20, null, 20, null, null, 60]],
    ['RUNNINGSUM([N], [Day])', [70, 10, 40, null, 40, 71]],
    ['RUNNINGSUM(1, [Car])', [1, 2, 3, 4, null, null]],
    ['RUNNINGSUM([N], -[N], [Car])', [30, 40, null, 47, 30, 31]],
    ['MOVINGAVERAGE([N], 2, [Day])', [30, 10, 20, null, 20, 15.5]],
    ['MOVINGAVERAGE([N], 99, [Day], [Car])', [20, 10, 10, null, 30, 15.5]],
    ['TOTAL([N])', [78, 78, 78, 78, 78, 78]],
    ['TOTAL([N], [Car])', [47, 47, 47, 47, 31, 31]],
    ['RANK([N])', [1, 3, null, 4, 1, 5]],
    ['RANK([N], [Car])', [1, 2, null, 3, 1, 2]],
  ])('%s', (formula, values) => expect(tryFormula(formula, [log]).values).toEqual(values));

  test('the first object says that none is earlier, and one without an order says so', () => {
    const reasons = tryFormula('[N] - PREVIOUS([N], [Day])', [log]).reasons();
    expect([reasons[1], reasons[3]]).toEqual([{ cause: 'noEarlier' }, { cause: 'blankValue', name: 'Day' }]);
  });
});

const clients = classOf('Clients', { Name: 'string', Rate: EUROS, Parent: linkTo('Clients') }, [
  ['Acme', 80, null],
  ['Bolt', 50, 'Clients0'],
  ['Cog', null, null],
]);
const work = classOf(
  'Work',
  {
    Client: linkTo('Clients'),
    Payer: linkTo('Clients'),
    Time: { kind: 'duration' },
    Photo: 'picture',
    Pay: { type: 'double', format: EUROS, formula: 'HOURS([Time]) * [Client].[Rate]' },
  },
  [
    ['Clients0', 'Clients0', 5400],
    ['Clients1', 'Clients0', 3600],
    ['Clients0', null, 1800],
    ['gone', null, 60],
    [null, null, 60],
  ],
);

describe('through links', () => {
  test.each([
    ['[Pay]', [120, 50, 40, null, null]],
    ['[Client].[Parent].[Rate]', [null, 80, null, null, null]],
    ['[Client] & "!"', ['Acme!', 'Bolt!', 'Acme!', '!', '!']],
    ['[Client] = "acme"', [1, 0, 1, 0, 0]],
    ['[Client] = [Payer]', [1, 0, 0, 0, 0]],
    ['TOTAL([Time], [Client])', [7200, 3600, 7200, 60, 60]],
  ])('%s', (formula, values) => expect(tryFormula(formula, [work, clients]).values).toEqual(values));

  test.each([
    ['SUM([Work].[Client].[Pay])', [160, 50, 0]],
    ['SUM([work].[Pay])', [210, 50, 0]],
    ['AVERAGE([Work].[Pay])', [70, 50, null]],
    ['MIN([Work].[Pay], [Rate])', [40, 50, null]],
    ['MAX([Work].[Pay])', [120, 50, null]],
    ['COUNT([Work].[Pay]) + COUNT([Clients].[Name])', [4, 1, 0]],
  ])('%s', (formula, values) => expect(tryFormula(formula, [clients, work]).values).toEqual(values));

  test('a link that is blank, or leads to a deleted object, says so', () =>
    expect(tryFormula('[Client].[Rate]', [work, clients]).reasons().slice(3)).toEqual([
      { cause: 'linkDeleted' },
      { cause: 'blankValue', name: 'Client' },
    ]));
});

test.each([
  [' ', 'empty', ' '],
  ['1 + [Hours]', 'unknownName', '[Hours]'],
  ['[Client].[Fee]', 'unknownName', '[Fee]'],
  ['[Time].[Rate]', 'notALink', '[Time]'],
  ['2 * Pay', 'bareWord', 'Pay'],
  ['Unit price / 2', 'bareWord', 'Unit price'],
  ['IF([Pay] > 1 and [Pay] < 3, 1)', 'joiningWord', 'and'],
  ['constructor(1)', 'unknownFunction', 'constructor'],
  ['[Client].[Name] * 2', 'textForNumber', '[Client].[Name]'],
  ['[Pay] > "5"', 'textForNumber', '"5"'],
  ['YEAR([Pay])', 'needsDate', '[Pay]'],
  ['IF("a", 1)', 'needsCondition', '"a"'],
  ['TODAY() + TODAY()', 'needsNumber', 'TODAY()'],
  ['[Photo]', 'givesMedia', '[Photo]'],
  ['1 + [Time] * [Client].[Rate]', 'useHours', '[Time] * [Client].[Rate]'],
  ['HOURS(NOW() - TODAY())', 'useDuration', 'HOURS(NOW() - TODAY())'],
  ['1 + ROUND()', 'wrongParts', 'ROUND()'],
  ['TODAY', 'wrongParts', 'TODAY'],
  ['1 +', 'missingValue', ''],
  ['1 + * 2', 'missingValue', '*'],
  ['SUM(1,)', 'missingValue', ')'],
  ['SUM(1,,2)', 'missingValue', ','],
  ['SUM(1 2)', 'missingOperator', '2'],
  ['2 (3)', 'missingOperator', '('],
  ['[Pay] * 1,5', 'strayComma', ','],
  ['(1,5)', 'strayComma', '(1,5)'],
  ['SUM(1; 2)', 'straySemicolon', ';'],
  ['(TODAY()', 'unclosed', '('],
  ['1 + [Pay', 'unclosed', '['],
  ['"a', 'unclosed', '"'],
  ['1)', 'unexpected', ')'],
  ['1 ? 2 : 3', 'unexpected', '?'],
])('%s is the mistake %s at %p', (formula, code, at) =>
  expect(tryFormula(formula, [work, clients])).toMatchObject({ code, at }),
);

test.each([
  ['IF([Name] = "", 1, 2)', 'comparesWithBlank'],
  ['[Paid] = FALSE', 'comparesTick'],
  ['1 < [Size] < 3', 'chainsComparisons'],
  ['[Size] / SUM([Size])', 'aggregatesOne'],
  ['MAX([Size], 1,000)', 'commaInNumber'],
  ['DATE(2024,3,14)', undefined],
  ['IF([Paid] = TRUE, SUM([Size], 1), "")', undefined],
  ['AND([Paid] > 0, [Size] = 0, ([Size] > 1) = FALSE, COUNT([Boxes].[Name]))', undefined],
])('%s works, with the pitfall %s', (formula, pitfall) => {
  const kinds = { Name: 'string', Size: 'double', Paid: { kind: 'yesNo' }, In: linkTo('Boxes') } as const;
  expect(tryFormula(formula, [classOf('Boxes', kinds)])).toMatchObject({
    pitfall,
    values: expect.any(Array),
  });
});

test('the values of many objects need an aggregate', () =>
  expect(tryFormula('[Work].[Pay] + 1', [clients, work]).message).toBe(
    '[Work].[Pay] is many values. Put it in SUM, AVERAGE, MIN, MAX or COUNT.',
  ));

test('a result becomes a value of its property, and other formulas read all its digits', () => {
  const [things] = calculated([
    classOf('Things', {
      Third: { type: 'double', formula: '1 / 3' },
      One: { type: 'double', formula: '[Third] * 3' },
      Whole: { type: 'integer', formula: '-5 / 2' },
      Text: { type: 'string', formula: '5 / 2' },
      Stars: { type: 'integer', format: { kind: 'rating', max: 5 }, formula: '6' },
      Day: { type: 'date', formula: '6' },
    }),
  ]);
  expect(things.properties.map(({ name }) => columnOf(things, name)[0])).toEqual([
    0.333333333333333,
    1,
    -3,
    '2.5',
    null,
    null,
  ]);
  expect(things.properties.at(-1).calculation.mistake().code).toBe('givesNumber');
});

test.each([
  ['HOURS([Time]) * [Client].[Rate]', 'double', 'money'],
  ['[Time] * 2 + [Time]', 'double', 'duration'],
  ['[Pay] / TOTAL([Pay])', 'double', undefined],
  ['[Pay] > 100', 'integer', 'yesNo'],
  ['ROUND(HOURS([Time]))', 'integer', undefined],
  ['IF([Pay] > 100, [Pay], 0)', 'double', 'money'],
  ['TODAY() + 7', 'date', undefined],
  ['[Client].[Parent]', 'string', 'link'],
])('%s is suggested as %s, %s', (formula, type, kind) => {
  const suggested = tryFormula(formula, [work, clients]).type;
  expect([suggested.type, suggested.format?.kind]).toEqual([type, kind]);
});

test('every function’s example works', () => {
  const numbers =
    'Food Drinks Hours Price Guests Year Days Amount Eggs Area Growth Discount Paid Time Odometer Weight';
  const kinds = (names: string, type) => Object.fromEntries(names.split(' ').map((name) => [name, type]));
  const classes = [
    classOf('Places', {
      ...kinds(numbers, 'double'),
      ...kinds('Date Start End', 'date'),
      ...kinds('Name Code Size Car', 'string'),
    }),
    classOf('Visits', { Place: linkTo('Places'), Rating: 'integer', Date: 'date' }),
  ];
  for (const [name, { example }] of Object.entries(FORMULA_FUNCTIONS)) {
    expect(example).toContain(`${name}(`);
    expect(tryFormula(example, classes).message).toBeUndefined();
  }
});

test('any name can be written, stored and shown again', () =>
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'[]\\"“{}:.a '), minLength: 1 }), (name) => {
      const catalog = createCatalog([classOf('Things', { [name]: 'double' })]);
      const formula = `"{Things-0:number}" & ${writeReference(name)}`;
      const { stored } = compileFormula(formula, 'Things', catalog);
      expect([stored, showFormula(stored, catalog)]).toEqual([
        '"{Things-0:number}" & {Things-0:number}',
        formula,
      ]);
    }),
    { seed: 1 },
  ));

describe('no formula can hang the app', () => {
  function expectResultOrMessage(formula: string) {
    const { message, values, reasons } = tryFormula(formula, [thing]);
    if (message) expect(message).not.toMatch(/\{\{name|undefined/);
    else if (values[0] === null) expect(reasons()[0].cause).toBeTruthy();
    else expect(typeof values[0] === 'string' || Number.isFinite(values[0])).toBe(true);
  }
  const values = [
    ...thing.properties.map(({ name }) => `[${name}]`),
    ...'0 1 -1 0.5 1e308 1.7976931348623157e308 -1e300 5e-324 "" "Y" TRUE'.split(' '),
  ];
  const operators = '+ - * / ^ & = <> < >='.split(' ');
  const names = Object.keys(FORMULA_FUNCTIONS);

  test('any text gives a result or a message', () => {
    const piece = fc.constantFrom(
      ...values,
      ...operators,
      ...names.map((name) => `${name}(`),
      ...'((()))[]{}",,,.;:?\\“%🙂 ',
    );
    const text = fc.oneof(fc.string({ unit: piece, maxLength: 12 }), fc.string({ unit: 'binary' }));
    fc.assert(fc.property(text, expectResultOrMessage), { seed: 2, numRuns: 2_000 });
  });

  test('so does any nesting of functions and extreme values', () => {
    const { formula } = fc.letrec<{ formula: string }>((tie) => ({
      formula: fc.oneof(
        { maxDepth: 2 },
        fc.constantFrom(...values),
        fc
          .tuple(tie('formula'), fc.constantFrom(...operators), tie('formula'))
          .map((parts) => parts.join(' ')),
        fc
          .tuple(fc.constantFrom(...names), fc.array(tie('formula'), { minLength: 1, maxLength: 3 }))
          .map(([name, parts]) => `${name}(${parts})`),
      ),
    }));
    fc.assert(fc.property(formula, expectResultOrMessage), { seed: 3, numRuns: 3_000 });
  });

  test('length and depth are limited', () => {
    expect(resultOf(`10${'+1'.repeat(999)}`)).toBe(1009);
    expect(tryFormula(`100${'+1'.repeat(999)}`).code).toBe('tooLong');
    for (const opening of ['(', '-', 'ABS('])
      expect(tryFormula(`${opening.repeat(400)}1`).code).toBe('tooDeep');
    for (const unit of ['[', '\\', '"', '“'])
      expect(tryFormula(`[${unit.repeat(1_998)}`).code).toBe('unclosed');
  });

  test('text stays bounded', () => {
    const tenfold = `${'SUBSTITUTE('.repeat(30)}"a"${', "a", "aaaaaaaaaa")'.repeat(30)}`;
    expect(tryFormula(tenfold).reasons()).toEqual([{ cause: 'tooLong' }]);
    const notes = classOf('Notes', { N: 'text' }, Array(100).fill(['a b'.repeat(30_000)]));
    expect(tryFormula('LEN(SUBSTITUTE([N], " ", ""))', [notes]).values[0]).toBe(60_000);
    expect(tryFormula(`LEN([N]${' & [N]'.repeat(300)})`, [notes]).reasons()[0]).toEqual({
      cause: 'tooMuchText',
    });
  });

  test('a chain of thousands of formulas is worked out', () => {
    const links = Array.from({ length: 20 }, (_, at) => {
      const chain = Array.from({ length: 199 }, (_, step) => {
        const last = at < 19 ? '[Next].[P0]' : '0';
        return [`P${step}`, { type: 'integer', formula: `${step < 198 ? `[P${step + 1}]` : last} + 1` }];
      });
      return classOf(`C${at}x`, { Next: linkTo(`C${at + 1}x`), ...Object.fromEntries(chain) }, [
        [`C${at + 1}x0`],
      ]);
    });
    expect(columnOf(calculated(links)[0], 'P0')).toEqual([20 * 199]);
  });
});
