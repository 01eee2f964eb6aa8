import { notationOfLocale, PLAIN } from '@rowlark/core';
import fc from 'fast-check';
import { inTimeZone } from '../../test/support/timeZone';
import { createDrafts, joinDateDraft } from './drafts';

const LOCALES = 'en-US en-GB de-DE fr-FR fi-FI pl-PL ru-RU ja-JP ko-KR zh-TW ar-EG fa-IR th-TH hi-IN'.split(
  ' ',
);

const draftsIn = (locale: string) => createDrafts(locale, notationOfLocale(locale));

test.each(LOCALES)('every value that is written into a field reads back the same in %s', (locale) => {
  const { read, write } = draftsIn(locale);
  const dates = fc.date({ min: new Date('0100-01-02'), max: new Date('9999-12-30'), noInvalidDate: true });
  const doubles = fc.double({ noNaN: true, noDefaultInfinity: true });
  fc.assert(
    fc.property(
      fc.maxSafeInteger(),
      doubles,
      fc.nat(999_999),
      dates,
      (integer, double, thousandths, date) => {
        const minute = date.toISOString().replace(/:\d\d\.\d+Z/, ':00.000Z');
        expect(read(PLAIN.integer, write(PLAIN.integer, integer))).toBe(integer);
        for (const value of [double + 0, thousandths / 1000])
          expect(read(PLAIN.double, write(PLAIN.double, value))).toBe(value);
        for (const value of [minute, minute.slice(0, 10)])
          expect(read(PLAIN.date, write(PLAIN.date, value))).toBe(value);
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});

test("a number takes the device's decimal mark as well as the point", () => {
  const { read, write } = draftsIn('de-DE');
  expect([read(PLAIN.double, '-2,5'), read(PLAIN.double, '2.5'), write(PLAIN.double, 2.5)]).toEqual([
    -2.5,
    2.5,
    '2,5',
  ]);
});

test('blank is null, and what is no value is undefined', () => {
  const { read } = draftsIn('en-US');
  expect([read(PLAIN.integer, ' '), read(PLAIN.date, joinDateDraft('', ''))]).toEqual([null, null]);
  for (const draft of ['abc', '5.5', '-']) expect(read(PLAIN.integer, draft)).toBeUndefined();
  for (const draft of ['2/30/2024', joinDateDraft('', '9:30'), joinDateDraft('3/14/2024', '25')])
    expect(read(PLAIN.date, draft)).toBeUndefined();
});

test.each([
  ['9', '13:00'],
  ['930', '13:30'],
  ['9.30', '13:30'],
  ['1745', '21:45'],
  ['5 pm', '21:00'],
  ['12:15 AM', '04:15'],
])("the time %s is read in the device's zone", (time, utc) => {
  const read = () => draftsIn('en-US').read(PLAIN.date, joinDateDraft('Mar 14, 2024', time));
  expect(inTimeZone('America/New_York', read)).toBe(`2024-03-14T${utc}:00.000Z`);
});

test('a calendar day does not shift with the zone', () => {
  expect(inTimeZone('Pacific/Honolulu', () => draftsIn('en-GB').write(PLAIN.date, '2024-03-14'))).toBe(
    '14 Mar 2024',
  );
});

test.each([
  ['de-DE', '1.200', { value: '1200', other: '1,2' }],
  ['de-DE', '1.25', undefined],
  ['de-DE', '1,200', undefined],
  ['de-DE', '1.200,5', undefined],
  ['en-US', '1,000', undefined],
])('in %s, the two readings of %s are %j', (locale, draft, readings) => {
  expect(draftsIn(locale).readingsOf(PLAIN.double, draft)).toEqual(readings);
});
