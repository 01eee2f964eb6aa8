import { isCalculated, optionsOf, readerOf } from '@rowlark/core';
import { cardOf } from '../../test/support/answers';
import { openLocalStore } from '../../test/support/localStore';
import { buildGroupChart, buildSeriesChart, isGroupKind } from '../charts';
import { createI18n } from '../i18n';
import type { ClassData } from '../store/snapshot';
import { createViewEngine, isApplied } from '../views';
import { planTemplate, previewTemplate, TEMPLATE_NAMES, type TemplateName } from '.';

const { t } = createI18n('en-US');
const now = Date.parse('2025-03-20T12:00:00Z');

const preview = (name: TemplateName, regionCode = 'DE', at = now) =>
  previewTemplate(name, { t, regionCode, now: at });
const EXAMPLES = new Map(TEMPLATE_NAMES.flatMap((name) => preview(name)).map((one) => [one.name, one]));

function valuesOf({ properties, objects }: ClassData, name: string) {
  return objects.map(readerOf(properties.find((property) => property.name === name)!));
}

test.each(TEMPLATE_NAMES)('%s is stored as it is planned, in one save and with no objects', async (name) => {
  const store = await openLocalStore();
  const plan = planTemplate(name, { t, regionCode: 'US' });
  await store.save(plan.change);
  const { classes } = store.snapshot();
  expect(classes[0]?.id).toBe(plan.classId);
  expect(classes).toMatchObject(
    plan.classes.map(({ dataClass, views }) => ({ ...dataClass, views, objects: [] })),
  );
  expect(classes.some(({ properties }) => properties.some((property) => property.default))).toBe(true);
  for (const { properties } of classes) {
    expect(properties.some(isCalculated)).toBe(true);
    expect(properties.flatMap(({ calculation }) => calculation?.mistake() ?? [])).toEqual([]);
  }
});

test.each([
  ['Expenses', 'Share of month', [71.35 / 98.35, 27 / 98.35, 86.5 / 135.4, 48.9 / 135.4]],
  ['Pantry', 'To buy', [0, 0, 1, 0, 0, 0, 2]],
  ['Fuel', 'Unit price', [1.729, 1.75, 1.73]],
  ['Fuel', 'Distance', [null, 600, 620, 480]],
  // The fourth fill-up is a part one, so the fifth is 20 + 46 litres over 1,000 km.
  ['Fuel', 'Consumption', [null, 7, 6.7, null, 6.6, 6.8, 6.4]],
  ['Clients', 'Time', [4.5 * 3600, 11 * 3600, 4 * 3600]],
  ['Clients', 'Earned', [300, 935, 280]],
  ['Clients', 'Unbilled', [150, 425, 0]],
  ['Clients', 'Entries to bill', [1, 2, 0]],
  ['Hours', 'Pay', [280, 510, 150, 297.5, 150, 127.5]],
  ['Hours', 'Unbilled', [0, 0, 0, 297.5, 150, 127.5]],
  ['Weight', 'Change', [null, -0.5, 0.2, -0.9]],
  ['Weight', 'Smoothed', [81.4, 81.2, 81.1, 80.9]],
  ['Collection', 'Gain', [37, 45, -4, 80, -5]],
  ['Books', 'Reading time', [30, 12, 7, 25, 18, null]],
  ['Workouts', 'Speed', [5 / 0.55, 21.6, 6 / (38 / 60), null]],
  ['Blood pressure', 'Reading', ['142/91', '136/88']],
  ['Home inventory', 'Covered until', ['2024-10-02', '2026-02-14', '2028-07-19']],
])('%s works out %s', (className, name, first) => {
  expect(valuesOf(EXAMPLES.get(className)!, name).slice(0, first.length)).toEqual(
    first.map((value) => (typeof value === 'number' ? expect.closeTo(value, 9) : value)),
  );
});

// For each view: how many objects it shows, and then its aggregates.
// prettier-ignore
test.each([
  ['Expenses', '€112.55', 'Amount, this month', [[8, 346.3], [8, 346.3], [8, 346.3]]],
  ['Pantry', '3', 'Expiring', [[7], [3], [2, 3]]],
  ['Fuel', '6.4 L/100 km', 'Consumption, latest', [[7, 471.1, 3430], [7, 6.7], [7, 471.1, 270.4]]],
  ['Clients', '2', 'To bill', [[3, 1515, 70200], [2, 575], [3, 1515, 70200]]],
  ['Hours', '€575.00', 'Pay, Unbilled', [[6, 70200], [3, 575, 25200], [6, 1515, 70200]]],
  ['Weight', '78.2 kg', 'Weight, latest', [[8, 80, -3.2], [8, 80, 80.7], [8, -3.2, 80]]],
  ['Collection', '€468.00', 'Worth', [[5, 468], [5, 153, 315], [5, 468]]],
  ['Books', '3', 'Read, this year', [[6, 4.4], [5, 1855], [6, 4.4]]],
  ['Workouts', '0:30', 'Time, this week', [[7, 21660, 85.9], [7, 21660], [7, 13.9]]],
  ['Blood pressure', '121/79', 'Reading, latest', [[6, 132, 85, 69], [6, 132, 85], [6]]],
  ['Home inventory', '€5,707.00', 'Value', [[6, 5707], [3, 2847], [6, 5707]]],
])('%s answers %s for "%s", and its views and charts have figures', (name, text, caption, totals) => {
  const dataClass = EXAMPLES.get(name)!;
  expect(cardOf(dataClass, now)).toMatchObject({ text, caption });
  for (const view of dataClass.views) {
    const result = createViewEngine('en-US').run({ ...dataClass, view, now });
    const { count, aggregates } = result.total;
    expect([count, ...aggregates.filter((value) => value !== null)]).toEqual(totals[view.index]);
    expect(result.conditions.every(isApplied)).toBe(true);
    // A list in groups has a chart too, behind the switch.
    if (view.displayMode !== 'chart' && !view.slots[0].propertyId) continue;
    const drawn = isGroupKind(view.chartKind)
      ? buildGroupChart(view, result).values
      : buildSeriesChart(view, result)!.series.flatMap(({ marks }) => marks);
    expect(drawn.length).toBeGreaterThan(1);
  }
});

test('money and units are those of the region', () => {
  const figureOf = (name: TemplateName, region: string) => cardOf(preview(name, region)[0]!, now).text;
  // 6.4 L/100 km
  expect(['US', 'GB'].map((region) => figureOf('fuel', region))).toEqual(['36.8 mpg', '44.2 mpg']);
  expect(figureOf('weight', 'US')).toBe('172 lb');
  expect(['US', 'JP'].map((region) => figureOf('expenses', region))).toEqual(['$112.55', '¥11,255']);
});

test('on the first day of a year, too, the examples give every card a figure', () => {
  const newYear = Date.parse('2029-01-01T12:00:00Z');
  for (const dataClass of TEMPLATE_NAMES.flatMap((name) => preview(name, 'DE', newYear)))
    expect(cardOf(dataClass, newYear).text).toMatch(/[1-9]/);
});

test('examples link by title, and choose from the lists that there are', () => {
  const hours = EXAMPLES.get('Hours')!;
  const { findTarget } = hours.properties.find(({ name }) => name === 'Client')!;
  expect(findTarget!(String(valuesOf(hours, 'Client')[0]))?.title).toBe('Riverside gym');
  for (const dataClass of EXAMPLES.values())
    for (const property of dataClass.properties.filter((one) => optionsOf(one)?.length))
      expect(optionsOf(property)!.map(({ label }) => label)).toEqual(
        expect.arrayContaining(valuesOf(dataClass, property.name)),
      );
});

test('a client without a rate is still to be billed', async () => {
  const store = await openLocalStore();
  await store.save(planTemplate('clients', { t, regionCode: 'US' }).change);
  const [clients, hours] = store.snapshot().classes as [ClassData, ClassData];
  const idOf = (name: string) => hours.properties.find((property) => property.name === name)!.id;
  const { objectIds } = await store.save({ objects: [{ classId: clients.id, values: {} }] });
  const values = { [idOf('Client')]: objectIds[0]!, [idOf('Time')]: 5400 };
  await store.save({ objects: [{ classId: hours.id, values }] });
  expect(cardOf(store.snapshot().classes[0]!, now)).toMatchObject({ text: '1', caption: 'To bill' });
});

test('a second class from the same template is numbered', () => {
  const { change } = planTemplate('clients', { t, regionCode: null, takenNames: ['hours'] });
  expect(change.classes).toMatchObject([{ name: 'Clients' }, { name: 'Hours (2)' }]);
});
