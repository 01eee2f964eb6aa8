import { notationOfLocale, PLAIN, toWallTime } from '@rowlark/core';
import { basicSheet, csvText } from '../../services/exporting';
import { formatterFor } from '../../services/views';
import { mockHermesDate, mockHermesIntl } from '../../test/support/hermes';
import { inTimeZone } from '../../test/support/timeZone';
import { tableOf } from '../../test/support/viewFixtures';
import { createDrafts, joinDateDraft } from './drafts';

const draftsIn = (locale: string) => createDrafts(locale, notationOfLocale(locale));

beforeEach(() => mockHermesIntl());
afterEach(() => jest.restoreAllMocks());

it('stores noon of a summer day in Vancouver as 19:00 UTC', () => {
  mockHermesDate(-6);
  const read = () => draftsIn('en-CA').read(PLAIN.date, joinDateDraft('2026-07-15', '12:00'));
  expect(inTimeZone('America/Vancouver', read)).toBe('2026-07-15T19:00:00.000Z');
});

it('shows, groups and exports a time in Almaty by the offset that it had then', () => {
  mockHermesDate(5);
  const stored = '2023-05-31T18:30:00.000Z';
  const { properties, objects } = tableOf({ At: 'date' }, [[stored]]);
  inTimeZone('Asia/Almaty', () => {
    expect(draftsIn('en-GB').write(PLAIN.date, stored)).toBe(joinDateDraft('1 Jun 2023', '0:30'));
    expect(formatterFor('en-GB').date(toWallTime(stored), 'month')).toBe('Jun 2023');
    expect(csvText(basicSheet(properties, objects), 'comma')).toContain('2023-06-01T00:30:00+06:00');
  });
});

describe.each([
  ['th-TH', '14/3/24'],
  ['th-TH', '๑๔/๓/๒๔'],
  ['fa-IR', '۲۴/۳/۱۴'],
  ['ps-AF', '24-3-14'],
  ['ar-SA-u-ca-islamic-umalqura', '١٤/٣/٢٤'],
  ['ar-EG', '١٤/٣/٢٤'],
  ['he-IL-u-ca-hebrew', '14.3.24'],
  ['en-US-u-ca-buddhist', '3/14/24'],
  ['bn-BD', '১৪/৩/২৪'],
  ['mr-IN', '१४/३/२४'],
  ['my-MM', '၁၄/၃/၂၄'],
])('a phone set to %s', (locale, typed) => {
  it(`reads ${typed} as 14 March 2024`, () =>
    expect(draftsIn(locale).read(PLAIN.date, typed)).toBe('2024-03-14'));

  it('shows that day by the Gregorian calendar, and reads back what it writes', () => {
    const shown = formatterFor(locale).value(PLAIN.date, '2024-03-14');
    expect(shown.match(/\p{Nd}+/gu)?.sort()).toEqual(['14', '2024']);
    const { read, write } = draftsIn(locale);
    expect(read(PLAIN.date, write(PLAIN.date, '2024-03-14T21:30:00.000Z'))).toBe('2024-03-14T21:30:00.000Z');
  });
});

describe('in 2026', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 5) }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['th-TH', '14/3/2567'],
    ['th-TH', '29/2/2567'],
    ['th-TH', '๑๔/๓/๖๗'],
    ['th-TH', '14 Mar 2567 9:30'],
    ['fa-IR', '۱۴۰۳/۱/۱'],
    ['ar-SA-u-ca-islamic-umalqura', '4/9/1445'],
  ])('a phone set to %s does not take %s for a Gregorian date', (locale, typed) => {
    expect(draftsIn(locale).read(PLAIN.date, typed)).toBeUndefined();
    expect(draftsIn(locale).isInLocalEra(typed)).toBe(true);
  });

  it.each([
    ['th-TH', '14/3/1967', '1967-03-14'],
    ['th-TH', '2567-03-14', '2567-03-14'],
    ['fa-IR', '1403-01-01', '1403-01-01'],
    ['en-GB', '14/3/67', '1967-03-14'],
    ['en-GB', '14/3/2567', '2567-03-14'],
  ])('a phone set to %s reads %s as %s, and reads back what it writes for that', (locale, typed, stored) => {
    const { read, write } = draftsIn(locale);
    expect([read(PLAIN.date, typed), read(PLAIN.date, write(PLAIN.date, stored))]).toEqual([stored, stored]);
  });
});
