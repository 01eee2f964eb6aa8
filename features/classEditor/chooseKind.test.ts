import { LIMITS, optionsOf, PLAIN } from '@rowlark/core';
import { openWork } from '../../test/support/classEditing';
import { chooseKind, likeliestContact, unitQuestionOf } from './chooseKind';
import { nameOfCurrency, rankCurrencies } from '../../services/i18n/currencies';

test.each([
  ['en-GB', ['5'], 'money', { currency: 'GBP' }],
  ['de-CH', [], 'money', { currency: 'CHF' }],
  ['de-DE', ['$5', '$6', '7 €'], 'money', { currency: 'USD' }],
  ['en-CA', ['$5'], 'money', { currency: 'CAD' }],
  ['en-US', ['172 lb', '170 lb', '78 kg'], 'unit', { unit: 'lb' }],
  ['en-US', ['3', '45'], 'rating', { max: 5 }],
  ['en-US', ['3', '8'], 'rating', { max: 10 }],
])('in %s, %j as %s starts with %j', async (locale, values, kind, format) => {
  expect((await openWork(PLAIN.string, values, { locale })).as(kind).format).toMatchObject(format);
});

test("the account's newest currency comes before the region's, and each has a name", () => {
  expect(rankCurrencies(['SEK', 'CHF'], 'DE').slice(0, 3).map(nameOfCurrency)).toEqual([
    'Swiss franc',
    'Swedish krona',
    'Euro',
  ]);
});

test.each([
  [['ada1815@example.com', 'bob@example.com', '555 0100'], 'email'],
  [['+49 30 123456'], 'phone'],
  [[], 'web'],
])('the contacts %j are of the kind %s', async (values, kind) => {
  expect(likeliestContact((await openWork(PLAIN.string, values)).context())).toBe(kind);
});

test('of more values than a list holds, the most used become options and none is lost', async () => {
  const values = [...Array.from({ length: 600 }, (_, at) => `Shop ${at}`), 'Zoo', 'Zoo'];
  const { as, warning } = await openWork(PLAIN.string, values);
  expect(optionsOf(as('choice'))).toHaveLength(LIMITS.optionsPerProperty);
  expect([optionsOf(as('choice'))!.at(-1)!.label, warning(as('choice'))]).toEqual(['Zoo', []]);
});

test('what numbers count is asked with a value to which it matters, in both directions', async () => {
  const { as, save, context, shown } = await openWork(PLAIN.string, ['1:15', '90']);
  expect(unitQuestionOf(context(), as('duration'))).toMatchObject({
    example: '90',
    answers: [{ result: 324_000 }, { result: 5_400 }, { result: 90 }],
  });
  await save(as('duration'));
  expect(unitQuestionOf(context(), as('string'))).toBeUndefined();
  expect(unitQuestionOf(context(), as('double'))?.example).toBe(5_400);
  await save({ ...as('double'), unitSize: 3_600 });
  expect(shown()).toEqual(['1.25', '1.5']);
});

test('a default goes where it would mean something else, and comes back with the saved kind', async () => {
  const { as, save, context, settings } = await openWork(PLAIN.integer, []);
  const thirty = { kind: 'value', value: 30 } as const;
  await save({ ...settings(), default: thirty });
  expect(['money', 'duration', 'rating', 'date'].map((kind) => as(kind).default)).toEqual([
    thirty,
    null,
    null,
    null,
  ]);
  expect(chooseKind(as('duration'), 'integer', context())).toEqual(settings());
});
