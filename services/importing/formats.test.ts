import { importPlanSchema, newConversion, NEUTRAL_NOTATION, notationOfLocale, retype } from '@rowlark/core';
import { createReader, readWithPlan } from '.';
import { propertiesOf, readText } from '../../test/support/importing';
import { createI18n } from '../i18n';
import { runNow } from '../async/steps';

const device = { notation: notationOfLocale('en-US'), locale: 'en-US', t: createI18n('en-US').t };
const tableOf = (cells: string) =>
  ['Name\tValue', ...cells.split('|').map((cell, row) => `Row ${row}\t${cell}`)].join('\n');

function inspectColumn(cells: string, holds = '', locale = 'en-US') {
  const report = readText(tableOf(cells), { locale, into: holds && `Name:string,Value:${holds}` });
  const { type, format } = report.properties[1] as any;
  return {
    ...report,
    holds: [type, format?.kind, format?.currency ?? format?.unit].filter(Boolean).join(' '),
    values: report.rows.map((row) => row[1]),
    asks: report.said.includes('what is'),
  };
}

function read(cells: string, properties, choice = {}) {
  const choices = { layout: {}, columns: new Map([['Value', choice]]) };
  return runNow(createReader(tableOf(cells))({ ...device, properties }, choices)).reading;
}

describe('cells are read into a property of any format', () => {
  it.each([
    ['yesNo', 'TRUE|no|1|WAHR|x|2|maybe', [1, 0, 1, 1, 1, null, null]],
    ['rating', '4|5.0|★★★☆☆|2/5|45|3.5|-1|7/10', [4, 5, 3, 2, null, null, null, null]],
    ['count', '12|1,234,567|(3)|2.5|$4', [12, 1_234_567, -3, null, null]],
    ['money EUR', '1.234,50 €|(8,67)|12,- EUR|3,10-|€ -|$5|5 kg', [1234.5, -8.67, 12, -3.1, 0, null, null]],
    ['money CAD', '$5.25|CA$6|C$7|$8 CAD|9.50 DR|US$5|$5 USD', [5.25, 6, 7, 8, -9.5, null, null]],
    ['money CHF', "Fr. 1'200.50|CHF 4.–", [1200.5, 4]],
    ['money INR', 'Rs.5.90|₹1,25,000.50', [5.9, 125_000.5]],
    ['money ZAR', 'R 12,50|R1 200,75', [12.5, 1200.75]],
    ['percent', '15%|7,5 %|(2,5%)|0|15 kg', [0.15, 0.075, -0.025, 0, null]],
    ['unit kg', '78,2 kg|80|1.200,5KG|172 lb|300 g|€5', [78.2, 80, 1200.5, null, null, null]],
    ['unit pcs', '2,5 pcs|4 pcs', [2.5, 4]],
    [
      'duration',
      '1:30:00|90m|1h 30m|26:15:00|-0:30:00|1:02,5|soon',
      [5400, 5400, 5400, 94_500, -1800, 62.5, null],
    ],
    ['choice', '007|Bread', ['007', 'Bread']],
    ['tags', 'b,a , b|c', ['b, a', 'c']],
    ['phone', "'+49 30 1234|ask", ['+49 30 1234', 'ask']],
  ])('%s takes %s', (holds, cells, values) => {
    const warnings = values.filter((value) => value === null).length;
    expect(inspectColumn(cells, holds)).toMatchObject({ values, warnings, asks: false });
  });

  it('names what the format cannot hold', () => {
    expect(inspectColumn('4|45', 'rating').said).toBe('Line 3, Value: “45” is not a rating from 0 to 5.');
    expect(inspectColumn('€4|$5', 'money EUR').said).toBe('Line 3, Value: “$5” is not an amount in EUR.');
  });

  it('takes a first row of nothing but a tick for no row of units', () => {
    expect(readText('Name,Done\n,TRUE\nTea,FALSE', { into: 'Name:string,Done:yesNo' }).rows).toHaveLength(2);
  });

  it('subtracts debits from credits in money', () => {
    const { rows, warnings } = readText('Credit,Debit\n€5.10,\n,€2.50\n,$9.00', { into: 'Amount:money EUR' });
    expect([rows.flat(), warnings]).toEqual([[5.1, -2.5, null], 1]);
  });

  it('widens a whole measure and keeps its unit', () => {
    const [kilos] = propertiesOf('Value:unit kg');
    expect(read('78.2 kg', [{ ...kilos, type: 'integer' }]).columns).toMatchObject([
      { property: kilos, values: [78.2] },
    ]);
  });
});

describe('a number that leaves its size open is asked about', () => {
  it.each([
    ['percent', '15|7', [0.15, 0.07], { bareUnit: 'fraction' }, [15, 7]],
    ['percent', '0,15|1', [0.15, 1], { bareUnit: 'percent' }, [0.0015, 0.01]],
    ['duration', '1.5|8', [5400, 28_800], { bareUnit: 'minutes' }, [90, 480]],
    ['duration', '90|2h', [5400, 7200], { bareUnit: 'seconds' }, [90, 7200]],
    ['duration', '1,440 min|2 h', [86_400, 7200], { format: ',' }, [86.4, 7200]],
    ['duration', '3:45|0:04:10', [13_500, 250], { clockForm: 'minutesSeconds' }, [225, 250]],
  ])('%s with %s', (holds, cells, preselected, answer, answered) => {
    expect(inspectColumn(cells, holds)).toMatchObject({ values: preselected, asks: true });
    const properties = propertiesOf(`Value:${holds}`);
    const { columns, plan } = read(cells, properties, answer);
    const tick = runNow(
      readWithPlan(tableOf(cells), importPlanSchema.parse(plan), properties, device.notation),
    );
    expect([columns[0].values, tick.reading.columns[0].values]).toEqual([answered, answered]);
  });

  it('is read as the change to its format read it', () => {
    const [duration] = propertiesOf('Value:duration');
    const inMinutes = retype({ type: 'integer', retypes: [] }, duration, newConversion(NEUTRAL_NOTATION, 60));
    expect(read('5', [{ ...duration, ...inMinutes }]).columns[0].values).toEqual([300]);
  });

  it('stays blank in a feed that was never asked', () => {
    const properties = propertiesOf('Value:percent');
    const { plan } = read('5%', properties);
    const { reading } = runNow(readWithPlan(tableOf('0.5|6%'), plan, properties, device.notation));
    expect(reading.columns).toMatchObject([{ values: [null, 0.06], unreadable: [0] }]);
  });
});

describe('a new property', () => {
  it.each([
    ['TRUE|FALSE|', 'integer yesNo'],
    ['FALSE|FALSE', 'integer yesNo'],
    ['Y|N', 'integer yesNo'],
    ['NO|NO', 'string'],
    ['x|y', 'string'],
    ['yes|no|unknown', 'string'],
    ['1|0|1', 'integer'],
    ['€5|7.50 EUR|n/a', 'double money EUR'],
    ['$5|$6', 'double money USD'],
    ['A$5|$6', 'double money AUD'],
    ['$5|6', 'double'],
    ['$5|€6', 'string'],
    ['15%|7.5%', 'double percent'],
    ['15%|7.5%|3', 'double'],
    ['78.2 kg|80kg', 'double unit kg'],
    ['90 min|45 min', 'integer unit min'],
    ['90 min|45 min|2 h', 'double duration'],
    ['1h 30m|45m', 'double duration'],
    ['8:30|37:30', 'double duration'],
    ['1:32.5|1:31.9', 'double duration'],
    ['8:30|17:45|24:00', 'string'],
    ['14h30|9h', 'string'],
    ['100m|400m', 'string'],
    ['https://example.com/a|www.example.org', 'string web'],
    ['notes.txt|index.html', 'string'],
    ['jo@example.com|al@mail.example.org', 'string email'],
    ['jo@example.com|ask Al', 'string'],
    ['+49 30 1234567|+1 (555) 010-0199', 'string phone'],
    ['Red|White|Red|Rosé|White|Red', 'string choice'],
    ['Red|White|Red', 'string'],
    ['Tea|Tea|Tea|Tea|Tea|Jam|Gas|Rent', 'string'],
    ['dry, oak|oak|fruity, dry|oak, fruity', 'string tags'],
    ['Leeds, UK|York, UK|Leeds, UK|York, UK', 'string'],
  ])('of %s is %s', (cells, holds) => expect(inspectColumn(cells).holds).toBe(holds));

  it.each([
    ['$5', 'en-CA', 'double money CAD', false],
    ['$5', 'de-DE', 'double', true],
    ['12 kr', 'nb-NO', 'double money NOK', false],
    ['12 kr', 'en-US', 'double', true],
    ['6 Ft', 'en-US', 'double', true],
  ])('of %s in %s is %s', (cells, locale, holds, asks) =>
    expect(inspectColumn(cells, '', locale)).toMatchObject({ holds, asks }),
  );

  it.each([
    ['15%', 'double', {}, undefined, [15]],
    ['TRUE|FALSE', 'string', {}, undefined, ['TRUE', 'FALSE']],
    ['12 kr', undefined, { currency: 'SEK' }, { kind: 'money', currency: 'SEK' }, [12]],
    ['12', 'money', {}, undefined, [12]],
    ['12', 'unit', { unit: 'pcs' }, { kind: 'unit', unit: 'pcs' }, [12]],
    ['4|8', 'rating', {}, { kind: 'rating', max: 10 }, [4, 8]],
    [
      'b,a|b',
      'tags',
      {},
      { kind: 'tags', options: ['a', 'b'].map((label) => expect.objectContaining({ label })) },
      ['b, a', 'b'],
    ],
  ])('of %s can be made %s with %j', (cells, holds, settings, format, values) => {
    const column = read(cells, [], { destination: { kind: 'new', holds }, ...settings }).columns[1];
    expect([column.property.format, column.values]).toEqual([format, values]);
  });
});
