import { DAY_MS, type Answer, type Value, type ViewSetting } from '@rowlark/core';
import { createRandom } from '../../bench/data';
import { cardOf, newAnswerer } from '../../test/support/answers';
import { openLocalStore } from '../../test/support/localStore';
import { tableOf, viewOf } from '../../test/support/viewFixtures';
import { createI18n } from '../i18n';
import type { ClassData } from '../store/snapshot';
import { exampleObjectsOf, planTemplate, previewTemplate, TEMPLATE_NAMES } from '../templates';
import { createViewEngine } from '../views';
import { filterDigestOf } from '.';

const now = new Date(2025, 2, 20, 12).getTime();
const TYPES = { Date: 'date', Amount: { kind: 'money', currency: 'USD' }, Kind: 'string' } as const;
const ROWS: Value[][] = [
  ['2025-03-02', 10.1, 'Food'],
  ['2025-03-19', 5, 'Fun'],
  ['2025-03-19', 20.2, 'Food'],
  ['2025-03-20', null, 'Food'],
  ['2025-01-31', 7, 'Food'],
  [null, 100, 'Fun'],
];
const SUM: Answer = { viewIndex: 0, measure: 'sum', propertyId: 'Amount', datePropertyId: 'Date' };
const FOOD = { propertyId: 'Kind', op: 'eq', operand: 'Food' } as const;

function classWith(answer: Partial<Answer>, settings: Partial<ViewSetting> = {}, rows = ROWS) {
  const view = viewOf([null, 'Kind', { propertyId: 'Amount', aggregation: 'sum' }], settings);
  return { id: 'class', ...tableOf(TYPES, rows), views: [view], answer: { ...SUM, ...answer } } as ClassData;
}

const within = (operand: string) => ({ filters: [{ propertyId: 'Date', op: 'within' as const, operand }] });

test('a period narrows a total, those before it are its trend, and midnight moves both on', () => {
  const dataClass = classWith({ period: 'month' });
  const answerer = newAnswerer();
  expect(cardOf(dataClass, new Date(2025, 2, 31, 23, 59).getTime(), answerer)).toMatchObject({
    text: '$35.30',
    caption: 'Amount, this month',
    trend: [0, 0, 0, 0, 7, 0, 35.3],
  });
  expect(cardOf(dataClass, new Date(2025, 3, 1).getTime(), answerer)).toMatchObject({
    text: '$0.00',
    trend: [0, 0, 0, 7, 0, 35.3, 0],
  });
});

test.each([
  ['rounded', { propertyId: 'Weight', precision: 1 }, '2'],
  ['in full', null, '1'],
])('a condition on a number that the view shows %s lets the same objects pass', (_, slot, count) => {
  const view = viewOf([null, slot], { filters: [{ propertyId: 'Weight', op: 'gte', operand: '2.5' }] });
  const answer = { viewIndex: 0, measure: 'count', propertyId: 'Weight' };
  const table = tableOf({ Weight: 'double' }, [[2.499], [3]]);
  expect(cardOf({ id: 'class', ...table, views: [view], answer } as ClassData, now).text).toBe(count);
});

test.each([
  ['last month', '$0.00', [0, 0, 0, 0, 0, 7, 0]],
  ['last 10 days', '$25.20', [0, 0, 7, 0, 0, 10.1, 25.2]],
  ['next 7 days', undefined, []],
])('a view that is filtered to "%s" brings its own span', (span, text, trend) => {
  const card = cardOf(classWith({ datePropertyId: null }, within(span)), now);
  expect(card).toMatchObject({ text, trend, caption: `Amount, ${span}` });
});

test('a total over all time counts objects without a date, and an average of nothing is blank', () => {
  expect(cardOf(classWith({}), now)).toMatchObject({ text: '$142.30', trend: [0, 0, 0, 0, 7, 0, 35.3] });
  expect(cardOf(classWith({ measure: 'average', period: 'year' }), now + 365 * DAY_MS)).toMatchObject({
    text: undefined,
    caption: 'Amount average, this year',
    trend: [null, null, null, null, null, 10.58, null],
  });
});

test('the latest value passes over blanks, and of one day it is the one added last', () => {
  expect(cardOf(classWith({ measure: 'latest' }), now)).toMatchObject({
    text: '$20.20',
    caption: 'Amount, latest',
    trend: [7, 10.1, 5, 20.2],
  });
  const byAdding = classWith({ measure: 'latest', datePropertyId: null });
  expect(cardOf(byAdding, now)).toMatchObject({ text: '$100.00', trend: [] });
});

test("a view's name stands for its filters only while they are those that were pinned", () => {
  const pinned = classWith({}, { filters: [FOOD] });
  const filterDigest = filterDigestOf(pinned.views[0]!, pinned.properties);
  const captionWith = (filters: ViewSetting['filters']) =>
    cardOf(classWith({ filterDigest }, { name: 'Meals', filters }), now).caption;
  expect(captionWith([FOOD])).toBe('Amount, Meals');
  expect(captionWith([{ ...FOOD, operand: 'Fun' }])).toBe('Amount, Kind = Fun');
  expect(captionWith([])).toBe('Amount');
});

test('an answer keeps its meaning when slots change, and says what is missing until that is undone', async () => {
  const store = await openLocalStore();
  const setting = { t: createI18n('en-US').t, regionCode: 'US', now };
  const plan = planTemplate('clients', setting);
  const objects = plan.classes.flatMap((one) => exampleObjectsOf(one.source.examples, one, plan, setting));
  await store.save({ ...plan.change, objects });
  const answerer = newAnswerer();
  const cards = () =>
    store.snapshot().classes.map((one) => {
      const { text, caption } = cardOf(one, now, answerer);
      return [text, caption].join(' ').trim();
    });
  const idOf = (name: string) => plan.change.properties!.findLast((one) => one.name === name)!.id;
  const asPinned = ['2 To bill', '$575.00 Pay, Unbilled'];

  await store.save({ views: [{ id: plan.classes[1]!.views[1]!.id, slots: viewOf([]).slots }] });
  expect(cards()).toEqual(asPinned);
  await store.save({ properties: [{ id: idOf('Pay'), presence: 'deleted' }] });
  expect(cards()).toEqual(['2 To bill', 'Pay was deleted. Tap to pin another answer.']);
  await store.save({ properties: [{ id: idOf('Pay'), presence: 'live' }] });
  expect(cards()).toEqual(asPinned);
  await store.save({ objects: [{ id: objects[1]!.id, values: { [idOf('Hourly rate')]: 100 } }] });
  expect(cards()[1]).toBe('$650.00 Pay, Unbilled');
  await store.save({ properties: [{ id: idOf('Billed'), presence: 'deleted' }] });
  expect(cards()).toEqual([
    'The formula of Entries to bill is broken. Tap to pin another answer.',
    '$1,680.00 Pay',
  ]);
  await store.save({ properties: [{ id: idOf('Pay'), type: 'string' }] });
  expect(cards()[1]).toBe('Pay has another type now. Tap to pin another answer.');
});

test('a caption works out no formula, so that it costs a launch nothing', () => {
  const setting = { t: createI18n('en-US').t, regionCode: 'US', now };
  const classes = TEMPLATE_NAMES.flatMap((name) => previewTemplate(name, setting));
  const reads = classes
    .flatMap(({ properties }) => properties)
    .flatMap(({ calculation }) => (calculation ? jest.spyOn(calculation, 'results') : []));
  const answerer = newAnswerer();
  expect(classes.map((one) => answerer.captionOf(one, now)?.text)).toContain('Consumption, latest');
  expect(reads.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('through random edits, an answer is the total that its view shows', () => {
  const random = createRandom(21);
  const below = (count: number) => Math.floor(random() * count);
  const answerer = newAnswerer();
  const rows = Array.from({ length: 60 }, () => [
    `2025-0${1 + below(3)}-1${below(10)}`,
    below(5) ? below(10_000) / 1_000 : null,
    below(2) ? 'Food' : 'Fun',
  ]);
  const all = classWith({}, {}, rows);
  for (let round = 0; round < 100; round++) {
    const aggregation = (['sum', 'average', 'median', 'min', 'max', 'count'] as const)[below(6)]!;
    const filters = [{ op: 'gt' as const, operand: `${below(5)}` }];
    const amount = { propertyId: 'Amount', aggregation, filters, precision: 2 + below(2) };
    const view = viewOf(['Kind', 'Date', amount], below(2) ? within('this month') : { filters: [FOOD] });
    const objects = all.objects.filter(() => below(10) > 0);
    const dataClass = { ...all, objects, views: [view], answer: { ...SUM, measure: aggregation } };
    const { total } = createViewEngine('en-US').run({ ...dataClass, view, now });
    expect(Number(cardOf(dataClass, now, answerer).text?.replace('$', ''))).toBe(total.aggregates[2]);
  }
});
