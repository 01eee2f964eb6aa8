import { readText } from '../../../test/support/importing';
import { inTimeZone } from '../../../test/support/timeZone';

function readColumn(cells, { header = 'Value', type = '', locale = 'en-US', separator = '\t' } = {}) {
  const text = [`Name${separator}${header}`, ...cells.map((cell) => `x${separator}${cell}`)].join('\n');
  const report = readText(text, { locale, into: type && `Name:string,${header}:${type}` });
  return {
    ...report,
    type: report.properties[1].type,
    values: report.rows.map((row) => row[1]),
    asks: report.said.includes('what is'),
  };
}

describe('a column gets one format from all its cells', () => {
  it.each([
    [['-1.200', '8,67'], {}, [-1200, 8.67], false],
    [['-1.200', '8.67'], {}, [-1.2, 8.67], false],
    [['-1.200', '15'], {}, [-1.2, 15], true],
    [['-1.200', '15'], { locale: 'de-DE' }, [-1.2, 15], true],
    [['-1.200', '15'], { separator: ';' }, [-1200, 15], true],
    [['1.250', '2.500'], { type: 'integer' }, [null, null], true],
    [['5.0', '9007199254740993'], { type: 'integer' }, [5, null], false],
    [['1,200', '15'], {}, [1200, 15], true],
    [['1,200', '15'], { locale: 'fr-FR' }, [1.2, 15], true],
    [['4dr', '(1979)', 'RM 101', '8+'], { type: 'integer' }, [-4, -1979, 101, 8], false],
    [['€6', '$5', '7', 'USD 8'], { type: 'double' }, [null, 5, 7, 8], false],
    [
      ['29/2/2567', '1/3/2567', '๒/๓/๒๕๖๗'],
      { locale: 'th-TH' },
      ['2024-02-29', '2024-03-01', '2024-03-02'],
      true,
    ],
    [['2567-03-15'], { locale: 'th-TH' }, ['2024-03-15'], true],
    [['2567-03-15'], {}, ['2567-03-15'], true],
    [['3/14/49', '11/30/71'], {}, ['1949-03-14', '1971-11-30'], true],
    [['12 kg', '300 g', '7', '5 kg', '1kg'], { type: 'double' }, [12, null, 7, 5, 1], false],
    [['0.25', '5%', '0.5'], { type: 'double' }, [0.25, null, 0.5], false],
    [['$1,200.00', '$ -', '$(45.10)'], {}, [1200, 0, -45.1], false],
    [['2023010113'], { type: 'date' }, ['2023-01-01T13:00:00.000Z'], false],
    [['03/04/2024', '25/04/2024'], {}, ['2024-04-03', '2024-04-25'], false],
    [['03/04/2024', '05/04/2024'], {}, ['2024-03-04', '2024-05-04'], true],
    [['01/01/2024', '02/02/2024'], {}, ['2024-01-01', '2024-02-02'], false],
    [['25/03/24', '31/04/24', '02/05/24'], { type: 'date' }, ['2024-03-25', null, '2024-05-02'], false],
    [['24-03-01', '24-03-15'], { locale: 'sv-SE' }, ['2024-03-01', '2024-03-15'], true],
    [['24-03-01', '24-03-15'], { locale: 'en-GB' }, ['2001-03-24', '2015-03-24'], true],
    [['1709298000'], { type: 'date' }, ['2024-03-01T13:00:00.000Z'], false],
    [['1709298000250'], { type: 'date' }, ['2024-03-01T13:00:00.250Z'], false],
    [['45352', '45352.75'], { type: 'date' }, ['2024-03-01', '2024-03-01T18:00:00.000Z'], false],
    [['2024-03-01', '12345'], { type: 'date' }, ['2024-03-01', null], false],
    [['2024', '412'], { type: 'date' }, [null, null], false],
  ])('%j with %j', (cells, options, values, asks) => {
    expect(readColumn(cells, options)).toMatchObject({
      values,
      asks,
      warnings: values.filter((value) => value === null).length,
    });
  });

  it('heeds a cell far down the file', () => {
    expect(readColumn([...Array(5000).fill('1.200'), '0,5']).values[0]).toBe(1200);
    expect(readColumn([...Array(5000).fill('03/04/2024'), '13/04/2024']).values[0]).toBe('2024-04-03');
    expect(readColumn([...Array(5000).fill('12'), 'A12'])).toMatchObject({ type: 'string', warnings: 0 });
  });

  it('preselects the order that another column shows', () => {
    expect(readText('Booked,Valued\n25/03/2024,02/04/2024').rows).toEqual([['2024-03-25', '2024-04-02']]);
  });

  it('says what it leaves off the numbers', () => {
    expect(readColumn(['12%', '7.5%'], { type: 'double' })).toMatchObject({
      values: [12, 7.5],
      said: expect.stringContaining('“%”'),
    });
    expect(readColumn(['$5', '€6'], { type: 'double' }).said).toContain('mixes currencies ($, €)');
  });
});

describe('suggested types', () => {
  it.each([
    ['Value', ['1', '-', 'n/a', '#DIV/0!', '3'], 'integer'],
    ['Price', ['12.00', '5.00'], 'double'],
    ['Value', ['1.5e3', '2e3', '0.25'], 'double'],
    ['Value', ['482e3', '10E42'], 'string'],
    ['Value', ['1.2.12', '1.3.10'], 'string'],
    ['Version', ['1.10', '1.9'], 'string'],
    ['Value', ['+4917612345678', '+15551234567'], 'string'],
    ['Value', ['1400032717', '9781400032716'], 'string'],
    ['Order ID', ['4400032711', '44000327125'], 'string'],
    ['Mobile', ['612 345 678', '655 123 456'], 'string'],
    ['Value', ['-9007199254740993', '1'], 'string'],
    ['Value', ['9,007,199,254,740,993', '1'], 'string'],
    ['Years', ['2008-', '2001'], 'string'],
    ['State', ['21.5', 'unavailable', '<NA>'], 'double'],
    ['Id', ['1', '2'], 'integer'],
    ['Zip', ['94110', '10001'], 'string'],
    ['Sort code', ['20-11-05', '30-12-18'], 'string'],
    ['Room', ['RM101', 'RM102'], 'string'],
    ['Phone', ['29.99', '31.50'], 'double'],
    ['Population', ['7594270356', '7673533972'], 'integer'],
    ['GDP', ['21433226000000', '20936600000000'], 'integer'],
    ['Value', ['10:30', '11:45'], 'string'],
    ['Season', ['2011-12', '2012-13'], 'string'],
    ['created_at', ['1709298000', '1709384400'], 'date'],
    ['Date', ['45352', '45353'], 'date'],
    ['data.amount', ['43250.12'], 'double'],
    ['Sales to date', ['45352', '45353'], 'integer'],
    ['CO2 (t)', ['1709298001', '1709384400'], 'integer'],
    ['Host', ['192.168.100.200'], 'string'],
    ['Cover', ['https://example.com/b/1', ''], 'picture'],
    ['Value', ['https://example.com/a.mp4'], 'movie'],
    ['Value', ['https://example.com/a.jpg', 'b.jpg', 'https://example.com/c.png'], 'picture'],
    ['Value', ['8', '12', '18+'], 'string'],
    ['Installs', ['1,000+', '50,000+'], 'string'],
    ['Value', ['PHP 7', 'PHP 8'], 'string'],
    ['Value', ['120', '(45.10)'], 'double'],
    ['Value', ['1.1', '1.10'], 'string'],
    ['Value', ['1.1', '1.10', '2.05'], 'double'],
    ['Season', ['2009-10'], 'string'],
    ['Period', ['2009-10', '2009-11'], 'date'],
    ['Value', ['1403/01/15'], 'string'],
    ['Amount', ['200', '(150)'], 'double'],
    ['Value', ['$200', '$150'], 'double'],
    ['Credit', ['', ''], 'double'],
    ['Credits', ['3', '4'], 'integer'],
    ['Link', ['https://example.com/b/1'], 'string'],
    ['Review', ['Good.', 'Long. '.repeat(400)], 'text'],
  ])('%s with %j', (header, cells, type) => expect(readColumn(cells, { header }).type).toBe(type));

  it('names the cell that keeps numbers from being numbers', () => {
    expect(readColumn(['4', 'about 5', '6']).said).toContain('stays a string because it holds “about 5”');
  });
});

it.each([
  ['01:30 02:00 02:30 02:00 02:30 03:00', '23:30 00:00 00:30 01:00 01:30 02:00'],
  ['03:00 02:00 02:00 01:00', '02:00 01:00 00:00 23:00'],
  // Wholly within the two hours, as a feed of the latest readings is.
  ['02:45 02:00 02:15', '00:45 01:00 01:15'],
  ['02:30 02:45 02:00 02:15', '00:30 00:45 01:00 01:15'],
  ['02:15 02:00 02:45 02:30', '01:15 01:00 00:45 00:30'],
  ['02:45 02:00', '00:45 00:00'],
  ['02:30 02:30', '00:30 00:30'],
  // Two sensors, rows out of order, and times that name their zone.
  ['02:00 02:00 02:30 02:30', '00:00 00:00 00:30 00:30'],
  ['02:30 02:00 01:00 04:00', '00:30 00:00 23:00 03:00'],
  ['01:00+02:00 02:00+02:00 02:00+02:00', '23:00 00:00 00:00'],
])('in the night when the clocks go back, %s is %s UTC', (times, inUtc) => {
  const cells = times.split(' ').map((time) => `2026-10-25 ${time}`);
  const { values } = inTimeZone('Europe/Amsterdam', () => readColumn(cells));
  expect(values.map((value) => value.slice(11, 16)).join(' ')).toBe(inUtc);
});
