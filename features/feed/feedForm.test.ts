import { notationOfLocale } from '@rowlark/core';
import { createI18n } from '../../services/i18n';
import { readImportNow } from '../../services/importing';
import { feedDraftOf, feedFormSchema, formatNamedIn, presetFor, propertyChoices } from './feedForm';

const parse = (fields: object) =>
  feedFormSchema.safeParse({ ...feedDraftOf(undefined), url: 'https://feed.invalid/a', ...fields });

test('a new feed appends, with every option off', () => {
  expect(parse({}).data).toMatchObject({
    mode: 'append',
    keyPropertyId: null,
    keepNewest: null,
    fetchTimePropertyId: null,
  });
});

test('settings are read as people paste and type them', () => {
  expect(
    parse({ url: ' http://sensor.invalid/now\n', intervalSec: '3600 ', keepNewest: '５' }).data,
  ).toMatchObject({
    url: 'http://sensor.invalid/now',
    intervalSec: 3_600,
    keepNewest: 5,
  });
});

test.each([
  ...['', '4', '3601', '5.5', 'soon'].map((text) => ['intervalSec', text]),
  ...['', '0', '10000'].map((text) => ['keepNewest', text]),
  ...['', 'feed.invalid', 'file:///data.csv'].map((text) => ['url', text]),
  ['keyPropertyId', ''],
])('%s refuses %j', (name, text) => {
  expect(parse({ [name]: text }).error?.issues[0]?.path).toEqual([name]);
});

test.each([
  ['https://feed.invalid/all_day.csv', 'csv'],
  ['https://feed.invalid/query?format=geojson&limit=5', 'json'],
  ['https://feed.invalid/pub?output=csv', 'csv'],
  ['https://api.csv.invalid/v1', undefined],
])('%s names the format %s', (url, format) => {
  expect(formatNamedIn(url)).toBe(format);
});

test.each([
  ['id,time\na,2024-03-01\nb,2024-03-02', 'keyPropertyId id'],
  ['co2,humidity\n614,44', 'fetchTimePropertyId Fetched at'],
  ['id,time\nhall,2024-03-01\nhall,2024-03-02', undefined],
  ['id,co2\nhall,614\nattic,520', undefined],
  ['id,time\nhall,2024-03-01', undefined],
])('the reply %j presets %s', (reply, expected) => {
  const target = { properties: [], notation: notationOfLocale('en-US'), t: createI18n('en-US').t };
  const { reading } = readImportNow(reply, target);
  const preset = presetFor(reading, propertyChoices(target, reading, { id: 'spare', name: 'Fetched at' }));
  expect(preset && `${preset.option} ${preset.property.name}`).toBe(expected);
});
