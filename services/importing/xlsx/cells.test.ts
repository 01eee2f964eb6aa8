import { inspect } from '../../../dev/inspect/report';
import { inTimeZone } from '../../../test/support/timeZone';
import { workbookOf } from '../../../test/support/workbooks';

function readColumn(cells, { property = undefined, locale = 'en-US', ...workbook } = {}) {
  const rows = [['Name', 'Value'], ...cells.map((cell, row) => [`row ${'abcdef'[row]}`, cell])];
  const properties = property && [
    { name: 'Name', type: 'string' },
    { name: 'Value', ...property },
  ];
  const report = inTimeZone('Europe/Berlin', () =>
    inspect(workbookOf([{ rows }], workbook), { locale, properties }),
  );
  const { type, format } = report.properties[1];
  return { ...report, type, format, values: report.rows.map(([, value]) => value) };
}

const money = (currency) => ({ kind: 'money', currency });

it.each([
  ['General', [1.2, 1.234], 'double', undefined],
  ['General', [3, 1200], 'integer', undefined],
  ['0.00', [3, 12], 'double', undefined],
  ['0', [2.5, 3], 'double', undefined],
  ['#,##0;[Red]\\(#,##0\\)', [-1200, 5], 'integer', undefined],
  ['#\\ ##0', [1200, 5], 'integer', undefined],
  ['0.00E+00', [1.5e-7, 3e21], 'double', undefined],
  ['0.00E+00', [482_000, 5], 'integer', undefined],
  ['# ?/?', [1.5, 0.25], 'double', undefined],
  ['0.0,"K"', [1500, 2500.5], 'double', undefined],
  ['0.00" Cr";0.00" Dr"', [5, -7.5], 'double', undefined],
  ['Standard', [5, 45_352], 'integer', undefined],
  [9, [0.07, 1.1], 'double', { kind: 'percent' }],
  ['"$"#,##0.00', [-5, 1200.125], 'double', money('USD')],
  [44, [-5, 0], 'double', money('USD')],
  ['[$$-1009]#,##0.00', [-5, 0], 'double', money('CAD')],
  ['[$$-en-AU]#,##0', [-5, 7], 'double', money('AUD')],
  ['#,##0.00\\ [$kr-414]', [1.2, 7], 'double', money('NOK')],
  ['[$PEN]\\ 0.00', [1.2, 7], 'double', money('PEN')],
  ['#,##0.00 USD', [1.2, 7], 'double', money('USD')],
  ['_-* #,##0.00\\ "€"_-;\\-* #,##0.00\\ "€"_-;_-* "-"??\\ "€"_-;_-@_-', [-1.2, 0], 'double', money('EUR')],
  ['0.0 "kg"', [78.2, 80], 'double', { kind: 'unit', unit: 'kg' }],
  ['0 days', [3, 45_352], 'integer', { kind: 'unit', unit: 'days' }],
])('numbers in the format %s keep their values: %j', (code, values, type, format) => {
  const read = readColumn(values.map((value) => [value, code]));
  expect(read).toMatchObject({ values, type, format, messages: [] });
});

it.each([
  [14, 45_352.75, '2024-03-01'],
  [14, 45_351.999999999, '2024-03-01'],
  [57, 45_352, '2024-03-01'],
  ['[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy', 45_352, '2024-03-01'],
  ['[$-411]ggge"年"m"月"d"日";@', 45_352, '2024-03-01'],
  ['mmm\\-yy', 45_352, '2024-03-01'],
  ['DD.MM.YYYY', 59, '1900-02-28'],
  ['DD.MM.YYYY', 61, '1900-03-01'],
  ['DD.MM.YYYY', -1, '1899-12-29'],
  [22, 45_352.354167, '2024-03-01T07:30:00.000Z'],
  ['yyyy-mm-dd"T"hh:mm:ss.000', 45_352 + 1.25 / 86_400, '2024-02-29T23:00:01.250Z'],
  [18, 0.75, '6:00 PM'],
  ['hh:mm:ss', 0.999999999, '00:00:00'],
  [45, 90 / 86_400, 90],
  ['[h]:mm', -0.0625, -5400],
  ['00000\\-0000', 13_601_234, '01360-1234'],
  ['[<=9999999]###\\-####;\\(###\\)\\ ###\\-####', 2_125_550_123, '(212) 555-0123'],
  ['"INV-"0000', 7, 'INV-0007'],
  ['"TRUE";"TRUE";"FALSE"', 0, 0],
  ['0"%"', 15, 0.15],
  ['General', 0.1 + 0.2, 0.3],
  ['0.0%', 0.1 + 0.2, 0.3],
])('in the format %s, %d is %j', (code, value, stored) => {
  expect(readColumn([[value, code]]).values).toEqual([stored]);
});

it('keeps a number without a format in scale among percentages', () => {
  expect(readColumn([[0.1, 9], 0.5, [0.25, 10]])).toMatchObject({
    values: [0.1, 0.5, 0.25],
    format: { kind: 'percent' },
  });
});

it('reads dates that are written out, in the zone of the device', () => {
  const iso = (text) => ({ xml: ` s="1" t="d"><v>${text}</v></c>` });
  expect(
    readColumn([[45_352.5, 22], iso('2024-03-01T12:00:00.000Z'), iso('2024-03-01T12:00')]).values,
  ).toEqual(Array(3).fill('2024-03-01T11:00:00.000Z'));
});

it('reads text in every way that it is written', () => {
  const shared = (index) => ({ xml: ` t="s"><v>${index}</v></c>` });
  const strings = [
    '<r><t>東京</t></r><r><rPr><b/></rPr><t xml:space="preserve">駅</t></r><rPh sb="0" eb="2"><t>トウキョウ</t></rPh>',
    '<t>a_x000A_b _x005F_x000D_ &#128512; &amp;lt;</t>',
    "<t>'=1</t>",
    '<t>="007"</t>',
  ];
  const inCdata = { xml: ' t="inlineStr">\n<is>\n<t><![CDATA[a <b> & c]]></t>\n</is>\n</c>' };
  expect(readColumn([...[0, 1, 2, 3].map(shared), inCdata], { strings }).values).toEqual([
    '東京駅',
    'a\nb _x000D_ 😀 &lt;',
    "'=1",
    '="007"',
    'a <b> & c',
  ]);
});

it('reads numbers and dates that are stored as text, also among real ones', () => {
  expect(readColumn(['12.50', 1.234, '1,200.00']).values).toEqual([12.5, 1.234, 1200]);
  expect(readColumn(['12,50', 1.234, '1.200,00']).values).toEqual([12.5, 1.234, 1200]);
  expect(readColumn([[45_352, 14], '13/03/2024']).values).toEqual(['2024-03-01', '2024-03-13']);
  expect(readColumn([1.234, 1.2], { locale: 'de-DE' })).toMatchObject({ values: [1.234, 1.2], messages: [] });
  expect(readColumn([4, 5, 'soon'])).toMatchObject({ type: 'string', values: ['4', '5', 'soon'] });
});

it('keeps every digit of a long id, takes no blank for 0, and misses no cell for its attributes', () => {
  const id = '12345678901234567891';
  expect(readColumn([{ xml: `><v>${id}</v></c>` }]).values).toEqual([id]);
  const declaring = { xml: ' xmlns:a="http://example.com/a"><v>2</v></c>' };
  expect(readColumn([{ xml: '><v> </v></c>' }, declaring]).values).toEqual([null, 2]);
});

it('takes an error for a value in no kind of column', () => {
  const read = readColumn(['Leeds', { xml: ' t="e"><f>A1</f><v>#N/A</v></c>' }]);
  expect(read).toMatchObject({ values: ['Leeds', null], warnings: 1 });
  expect(read.messages).toEqual(['Line 3, Value: The sheet has the error #N/A here.']);
});

it('says that formulas were saved without their results, and takes no placeholder for one', () => {
  const formula = (result) => ({ xml: `><f>1+1</f>${result}</c>` });
  const settings = '<calcPr fullCalcOnLoad="1"/>';
  for (const result of ['', '<v/>', '<v></v>', '<v>0</v>']) {
    const { values, messages } = readColumn([3, formula(result)], { settings });
    expect([values, messages]).toEqual([
      [3, null],
      [expect.stringMatching(/line 3 was saved without its result/)],
    ]);
  }
  expect(readColumn([3, formula('<v>0</v>')]).values).toEqual([3, 0]);
  expect(readColumn([formula('<v>2</v>'), formula('<v>0</v>')], { settings }).values).toEqual([2, 0]);
});

it.each([
  [[0.15, '0%'], { type: 'double' }, 15],
  [[5, '"$"0.00'], { type: 'integer' }, 5],
  [[5, '0.00 "€"'], { type: 'double', format: money('USD') }, null],
  [[45_352, 14], { type: 'string' }, '2024-03-01'],
  [[45_352, 14], { type: 'integer' }, null],
  [45_352, { type: 'date' }, '2024-03-01'],
  [[0.0625, 'h:mm'], { type: 'double', format: { kind: 'duration' } }, 5400],
  [true, { type: 'string' }, 'TRUE'],
])('the cell %j goes into %j as its CSV would', (cell, property, stored) => {
  expect(readColumn([cell], { property }).values).toEqual([stored]);
});
