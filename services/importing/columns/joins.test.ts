import { readText } from '../../../test/support/importing';

const into = 'Date:date,Amount:double';
const amountsOf = (text, options = {}) => readText(text, { into, ...options }).rows.map((row) => row[1]);

it.each([
  ['unsigned sides', 'Date,Paid out,Paid in\n14 Mar 2024,£6.40,\n15 Mar 2024,,£1250.00'],
  ['debits that have their minus', 'Datum;Soll;Haben\n14.03.2024;-6,40;\n15.03.2024;;1.250'],
  ['credits that have a minus', 'Date,Debit,Credit\n3/14/2024,6.40,\n3/15/2024,,-1250.00'],
  ['its direction in brackets', 'Date,Amount\n14-Mar-2024,6.40(Dr)\n15-Mar-2024,"1,250.00 (Cr)"'],
  ['zeros on the other side', 'Date,Outflow,Inflow\n3/14/2024,$6.40,$0.00\n3/15/2024,$0.00,$1250.00'],
  [
    'dashes on the other side',
    'Date,Withdrawals,Deposits\n3/14/2024,6.40,-\n3/15/2024,-,1250\nTotal,6.40,1250',
  ],
  ['a currency in the headers', 'Date;Débit euros;Crédit euros;\n14/03/2024;6,40;;\n15/03/2024;;1 250,00;'],
  [
    'a closing balance',
    'Datum;Wert;Soll;Haben\n14.03.2024;;6,40;\n15.03.2024;;;1250\nKontostand;31.03.2024;;9,99',
  ],
  ['words for the direction', 'Date,Amount,Transaction Type\n3/14/2024,6.40,debit\n3/15/2024,1250,credit'],
  ['plus and minus apart', 'Date,Amount,Flow\n3/14/2024,6.40,-\n3/15/2024,1250,+'],
  ['the direction first', 'Datum;Af Bij;Bedrag (EUR)\n20240314;Af;6,40\n20240315;Bij;1250,00'],
  ['a direction beside signed amounts', 'Details,Date,Amount\nDEBIT,3/14/2024,-6.40\nDEBIT,3/15/2024,1250'],
])('a statement with %s gives signed amounts', (_, text) => {
  expect(readText(text, { into })).toMatchObject({
    rows: [
      ['2024-03-14', -6.4],
      ['2024-03-15', 1250],
    ],
    warnings: 0,
  });
});

it('subtracts exactly, takes a minus among unsigned debits for a reversal, and warns of either side', () => {
  const text = 'Debit,Credit\n0.1,0.3\n-5,\n7,\nsoon,0\n,later';
  expect(amountsOf(text)).toEqual([0.2, 5, -7, null, null]);
  expect(amountsOf('Debit,Credit\n1000.00,1000.10')).toEqual([0.1]);
  expect(readText(text, { into }).warnings).toBe(2);
});

it('joins nothing that the class has a place for, or that may mean something else', () => {
  expect(amountsOf('Amount,Type\n5,debit', { into: `${into},Type:string` })).toEqual([5]);
  expect(amountsOf('Amount,Size\n5,S\n6,S')).toEqual([5, 6]);
  expect(readText('Date,Time,Amount\n2024-03-14,25:30,5\n2024-03-16,23:10,5', { into }).rows[1][0]).toBe(
    '2024-03-16',
  );
  expect(readText('Date,Time,Debit,Credit\n2024-03-14,9:30,5,').types).toBe(
    'Date:date,Time:string,Debit:double,Credit:double',
  );
});

it('gives each date the time beside it, and keeps the day where that is blank or unreadable', () => {
  const text = 'Start,Start time,End,End time\n2024-03-14,23:00,2024-03-15,0.15\n2024-03-16,,2024-03-17,late';
  expect(readText(text, { into: 'Start:date,End:date' })).toMatchObject({
    rows: [
      ['2024-03-14T23:00:00.000Z', '2024-03-15T00:15:00.000Z'],
      ['2024-03-16', '2024-03-17'],
    ],
    warnings: 1,
  });
});
