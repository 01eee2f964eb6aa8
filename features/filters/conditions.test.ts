import { rulesOf } from '@rowlark/core';
import { createI18n } from '../../services/i18n';
import { conditionLabel, createPlanner, formatterFor, operatorLabel } from '../../services/views';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { countValues, listValues, objectsPassing } from './checklist';
import { correctionOf } from './corrections';
import { likelyOperator, withOperator } from './offers';

const { t } = createI18n('en-US');
const formatter = formatterFor('en-US');
const { properties, objects } = tableOf(
  {
    Title: 'string',
    Shop: 'string',
    Pages: 'integer',
    Read: 'date',
    Tags: { kind: 'tags', options: [{ label: 'new' }, { label: 'lent' }] },
    Done: { kind: 'yesNo' },
    Cover: 'picture',
  },
  [
    ['Dune', 'Café', 412, null, 'lent, old'],
    ['Emma', 'Café', 96, null, 'old'],
    ['Kim', 'Café', 412],
  ],
);
const named = (name: string) => properties.find(({ id }) => id === name);
const conditionsOf = (view) =>
  createPlanner(formatter)(view, properties, Date.UTC(2024, 2, 14, 12)).conditions;
const conditionOf = (propertyId, op, operand, operands?) =>
  conditionsOf(viewOf([], { filters: [{ propertyId, op, operand, operands }] }))[0];

test('each kind starts with a likely operator, and offers none twice', () => {
  const likely = properties.map((property) => likelyOperator(property, objects));
  expect(likely).toEqual(['contains', 'anyOf', 'gte', 'within', 'anyOf', 'eq', 'empty']);
  for (const property of properties) {
    const labels = rulesOf(property).operators.map((op) => operatorLabel(op, property, t));
    expect([...new Set(labels)]).toEqual(labels);
  }
});

test.each([
  [['Shop', 'eq', 'Café'], 'noneOf', { operand: '', operands: ['Café'] }],
  [['Tags', 'eq', 'lent, old'], 'anyOf', { operand: '', operands: ['lent', 'old'] }],
  [['Shop', 'anyOf', '', ['Café', '']], 'eq', { operand: 'Café' }],
  [['Shop', 'anyOf', '', ['Café', 'Bar']], 'eq', { operand: '' }],
  [['Pages', 'gt', 'many'], 'anyOf', { operand: '', operands: [] }],
  [['Pages', 'gt', '100'], 'lte', { operand: '100' }],
  [['Read', 'gt', '30 days ago'], 'within', { operand: '' }],
  [['Read', 'eq', 'This month'], 'within', { operand: 'this month' }],
])('%j as %s keeps %j', (filter, op, kept) => {
  expect(withOperator(conditionOf(...filter), op)).toEqual({ op, ...kept });
});

test.each([
  ['eq', 'cafe ', 'Café'],
  ['neq', 'CAFÉ', 'Café'],
  ['eq', 'Café', undefined],
  ['eq', 'caf', undefined],
  ['contains', 'cafe', undefined],
])('%s "%s" nearly meets %s', (op, operand, value) => {
  const correction = correctionOf(conditionOf('Shop', op, operand), objects);
  expect(correction?.filter).toEqual(value && { op, operand: value });
});

test.each([
  ['groceries, Childcare', ['Groceries', 'Childcare', 'GROCERIES'], 'Car'],
  ['Food, drink', undefined, undefined],
  ['Groceries, Car', undefined, undefined],
  ['The car went to childcare', undefined, undefined],
])('"is contained in %s" means the whole values %j, without %s', (operand, operands, leftOut) => {
  const labels = ['Groceries', 'Childcare', 'Car', 'GROCERIES', 'Food, drink', 'Food'];
  const held = tableOf(
    { Shop: 'string' },
    labels.map((label) => [label]),
  );
  const correction = correctionOf(conditionOf('Shop', 'containedIn', operand), held.objects);
  expect(correction).toEqual(
    leftOut && { kind: 'wholeValues', filter: { op: 'anyOf', operand: '', operands }, value: leftOut },
  );
});

test.each([
  ['Read', 'eq', 'This Month ', 'this month'],
  ['Read', 'gt', 'last 14 days', 'last 14 days'],
  ['Read', 'eq', 'today', undefined],
  ['Read', 'eq', 'this moth', undefined],
  ['Pages', 'eq', 'this month', undefined],
])('%s %s "%s" means within %s', (name, op, typed, operand) => {
  const correction = correctionOf(conditionOf(name, op, typed), objects);
  expect(correction?.filter).toEqual(operand && { op: 'within', operand });
});

test('a checklist has the options first, counts tags one by one, and goes by a slot’s conditions', () => {
  const listed = (name) => listValues(named(name), countValues(named(name), objects).keys(), formatter);
  expect(['Tags', 'Pages'].map((name) => listed(name).map(({ text }) => text))).toEqual([
    ['new', 'lent', 'old'],
    ['96', '412'],
  ]);
  const long = conditionsOf(viewOf([null, { propertyId: 'Pages', filters: [{ op: 'gt', operand: '100' }] }]));
  const counts = countValues(named('Tags'), objectsPassing(long, objects, formatter));
  expect(Object.fromEntries(counts)).toEqual({ lent: 1, old: 1, null: 1 });
});

test.each([
  [{ precision: 2 }, 'gt', '30 days ago', 'Read > 30 days ago'],
  [{ precision: 1 }, 'gt', '30 days ago', 'Read > Feb 2024'],
  [{ precision: 1 }, 'eq', 'today', 'Read = Mar 2024'],
  [{ precision: 2, period: 'week' }, 'eq', 'today', 'Read = Week of Mar 11, 2024'],
  [{ precision: 4 }, 'eq', 'today', 'Read = Mar 14, 2024, 12:00 AM'],
])('at %j, the chip for %s %s reads "%s"', (grain, op, operand, label) => {
  const [condition] = conditionsOf(viewOf([{ propertyId: 'Read', ...grain, filters: [{ op, operand }] }]));
  expect(conditionLabel(condition, t).replace(/\s/g, ' ')).toBe(label);
});
