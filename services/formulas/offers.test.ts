import { classOf, EUROS, linkTo } from '../../test/support/formulas';
import { createI18n } from '../i18n';
import { formatterFor } from '../views';
import {
  createWorkbench,
  fillersOf,
  findOffers,
  formulaOf,
  offerTexts,
  recognizeOffer,
  referencesOf,
  resultText,
  resultTypeOf,
  type Trial,
} from '.';

const { t } = createI18n('en');
const unit = (name: string) => ({ kind: 'unit', unit: name }) as const;

/** Each offer as its row reads. */
function offersFor(dataClass, ...others) {
  const property = { id: 'new', classId: dataClass.id, name: 'New', type: 'string' } as const;
  const draft = { ...dataClass, properties: [...dataClass.properties, property] };
  const workbench = createWorkbench(property, draft, others, Date.parse('2024-04-01T15:00:00Z'));
  const fillers = fillersOf(referencesOf(workbench), t);
  return findOffers(workbench, fillers).map((offer) => {
    expect(recognizeOffer(formulaOf(offer), fillers)).toEqual(offer);
    const { type, evaluate } = workbench.tryOut(formulaOf(offer), resultTypeOf(offer)) as Trial;
    const latest = evaluate().values.at(-1) ?? '';
    const texts = [
      ...Object.values(offerTexts(offer, t)),
      latest === '' ? '' : resultText(type, latest, formatterFor('en')),
    ];
    return texts.filter(Boolean).join(' | ').replaceAll('\u00a0', ' ');
  });
}

const fillUps = [
  ['2024-03-01', 'Van', 1000, 40, 1.8],
  ['2024-03-05', 'Mini', 500, 30, 1.7],
  ['2024-03-10', 'Van', 1500, 45, 1.75],
  ['2024-03-25', 'Mini', 900, 32, 1.749],
];

test('a fuel log is offered its distance, consumption and cost, by its values and not its names', () => {
  const log = classOf('Log', { A: 'date', B: 'string', C: unit('km'), D: unit('L'), E: EUROS }, fillUps);
  expect(offersFor(log)).toEqual([
    'Change in C | by A, for each B | 400 km',
    'D per 100 km | by A, for each B | 8 L/100 km',
    'D × E | €55.97',
    'Running total of D | by A | 147 L',
    'Days since A | 7 days',
    'Running total of E | by A | €7.00',
    'Moving average of D | by A, for each B | 31 L',
    'Share of the total E | 24.99%',
    'E ÷ D | €0.05',
  ]);
  expect(offersFor({ ...log, objects: [] }).slice(0, 2)).toEqual([
    'Change in C | by A',
    'D per 100 km | by A',
  ]);
});

test('so is one without formats', () => {
  const rows = fillUps.map(([day, car, odometer, litres]) => [day, car, litres, odometer]);
  const log = classOf('Log', { Day: 'date', Car: 'string', Litres: 'double', Odometer: 'integer' }, rows);
  expect(offersFor(log)[1]).toBe('Litres per 100 Odometer | by Day, for each Car | 8');
});

test('a meter that rises over all objects is not split by who read it', () => {
  const rows = ['Ann', 'Bo', 'Ann', 'Bo'].map((reader, at) => [`2024-03-0${at + 1}`, reader, 100 + at * 7]);
  expect(offersFor(classOf('Meter', { Day: 'date', By: 'string', Reading: 'integer' }, rows))[0]).toBe(
    'Change in Reading | by Day | 7',
  );
});

test('a meter that stands still at night is a meter all the same', () => {
  const rows = [500, 500, 500, 504, 509].map((kWh, at) => [`2024-03-01T0${at}:00:00.000Z`, kWh, at % 2]);
  expect(offersFor(classOf('Sun', { Time: 'date', Meter: 'double', Power: 'integer' }, rows))[0]).toBe(
    'Change in Meter | by Time | 5',
  );
});

test('a class’s only number is offered its totals and average, even if it happens to rise', () => {
  const weights = classOf('Log', { Day: 'date', Kg: 'double' }, [
    ['2024-03-01', 70],
    ['2024-03-02', 71],
  ]);
  expect(offersFor(weights)).toEqual(
    expect.arrayContaining(['Running total of Kg | by Day | 141', 'Moving average of Kg | by Day | 70.5']),
  );
});

test('links are offered hours times a rate, and its sum', () => {
  const clients = classOf('Clients', { Name: 'string', Age: 'integer', Rate: EUROS }, [['Acme', 3, 80]]);
  const kinds = { Client: linkTo('Clients'), Time: { kind: 'duration' } } as const;
  expect(offersFor(classOf('Work', kinds, [['Clients0', 5400]]), clients)[0]).toBe(
    'Time × Client › Rate | €120.00',
  );
  const pay = { type: 'double', format: EUROS, formula: 'HOURS([Time]) * [Client].[Rate]' } as const;
  expect(offersFor(clients, classOf('Work', { ...kinds, Pay: pay }, [['Clients0', 5400]]))[0]).toBe(
    'Sum of Work › Pay | €120.00',
  );
});

test('a statement is offered its balance first, and dates the time between them and until them', () => {
  const statement = classOf('Bank', { Day: 'date', Amount: EUROS }, [
    ['2024-03-01', 10],
    ['2024-03-02', 20.5],
  ]);
  expect(offersFor(statement)[0]).toBe('Running total of Amount | by Day | €30.50');
  const shifts = classOf('Shifts', { From: 'date', To: 'date' }, [
    ['2024-04-03T18:00:00.000Z', '2024-04-03T19:30:00.000Z'],
  ]);
  expect(offersFor(shifts)).toEqual(['Time from From to To | 1:30', 'Days until From | 2 days']);
  expect(offersFor(classOf('Notes', { Title: 'string' }))).toEqual([]);
});

test('among plain numbers, the one that keeps step with the meter is what is used up', () => {
  const kinds = { No: 'integer', Price: 'double', Litres: 'double', Km: 'integer', Day: 'date' } as const;
  const log = classOf('Log', kinds, [
    [1, 1.7, 40, 50_000, '2024-03-01'],
    [2, 1.75, 39, 50_600, '2024-03-10'],
    [3, 1.8, 19, 50_900, '2024-03-15'],
    [4, 1.72, 42, 51_600, '2024-03-29'],
  ]);
  expect(offersFor(log).slice(0, 4)).toEqual([
    'Change in Km | by Day | 700',
    'Litres per 100 Km | by Day | 6',
    'Litres × Price | 72.24',
    'Running total of Litres | by Day | 140',
  ]);
});

test.each([
  [
    'Balance of In minus Out | by Day | 64.5',
    [
      [null, 100],
      [30, null],
      [0.5, 0],
      [5, null],
    ],
  ],
  [
    'Balance of In plus Out | by Day | 64.5',
    [
      [null, 100],
      [-30, null],
      [-0.5, 0],
      [-5, null],
    ],
  ],
  [
    'Running total of In | by Day | 64.5',
    [
      [7, 100],
      [2, -30],
      [9, -0.5],
      [1, -5],
    ],
  ],
])('a numbered statement is first offered %s', (offer, amounts) => {
  const rows = amounts.map((pair, at) => [at + 1, `2024-03-0${at + 1}`, `2024-03-0${at + 2}`, ...pair]);
  const kinds = { No: 'integer', Day: 'date', Booked: 'date', Out: 'double', In: 'double' } as const;
  expect(offersFor(classOf('Bank', kinds, rows))[0]).toBe(offer);
});

test('a difference starts from the larger amount, and a time from the earlier date', () => {
  const kinds = { Repaid: EUROS, Lent: EUROS, Back: 'date', Given: 'date' } as const;
  const offers = offersFor(classOf('Loans', kinds, [[20, 50, '2024-03-09', '2024-03-02']]));
  expect(offers).toEqual(
    expect.arrayContaining(['Lent minus Repaid | €30.00', 'Time from Given to Back | 7 days']),
  );
});

test('a client’s number is not taken for its rate, and all that links here is counted', () => {
  const clients = classOf('Clients', { No: 'integer', Rate: 'integer' }, [
    [1, 80],
    [2, 50],
  ]);
  const work = classOf('Work', { Task: 'string', Hours: 'double', Client: linkTo('Clients') }, [
    ['Logo', 1.5, 'Clients0'],
    [null, 4, 'Clients1'],
  ]);
  expect(offersFor(work, clients)[0]).toBe('Hours × Client › Rate | 200');
  expect(offersFor(clients, work)).toContain('Count of Work › Client | 1');
});

test('quantities that happen to be 1 and 2 are still multiplied', () => {
  const order = classOf('Order', { Count: 'integer', Price: EUROS }, [
    [1, 4],
    [2, 3.5],
  ]);
  expect(offersFor(order)[0]).toBe('Count × Price | €7.00');
});
