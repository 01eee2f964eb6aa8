import fc from 'fast-check';
import { readDate } from './dates';
import { notationOfLocale } from './localeNotation';

const oneHourAhead = (dateOrder) => ({ decimalMark: '.', dateOrder, offsets: [[0, 60]] });

it.each([
  ['mdy', '2024/3/1', '2024-03-01'],
  ['mdy', '20240301', '2024-03-01'],
  ['mdy', '2024-03', '2024-03-01'],
  ['mdy', '2024年3月1日', '2024-03-01'],
  ['mdy', '3/4/24', '2024-03-04'],
  ['dmy', '3/4/55', '1955-04-03'],
  ['dmy', '20122024', '2024-12-20'],
  ['ymd', '24-03-01', '2024-03-01'],
  ['mdy', '01-Mar-24', '2024-03-01'],
  ['mdy', 'Mar-01-2024', '2024-03-01'],
  ['dmy', 'Friday, March 1st, 2024', '2024-03-01'],
  ['mdy', '1. März 2024', '2024-03-01'],
  ['dmy', 'mar. 2 avr. 2024', '2024-04-02'],
  ['dmy', 'mar, 5 mar 2024', '2024-03-05'],
  ['dmy', 'mar. 02/04/2024', '2024-04-02'],
  ['dmy', 'Mar 2, 2024', '2024-03-02'],
  ['mdy', '14 juil. 2024', '2024-07-14'],
  ['mdy', '1 de agosto de 2024', '2024-08-01'],
  ['mdy', 'March 2024', '2024-03-01'],
  ['mdy', '3/1/2024 12:05 AM', '2024-02-29T23:05:00.000Z'],
  ['mdy', '3/1/24, 12:05\u202fp.m.', '2024-03-01T11:05:00.000Z'],
  ['mdy', 'Mar 1, 2024 at 3pm', '2024-03-01T14:00:00.000Z'],
  ['dmy', '01.03.2024 14:30 Uhr', '2024-03-01T13:30:00.000Z'],
  ['dmy', '1.3.2024 14.30', '2024-03-01T13:30:00.000Z'],
  ['dmy', '2024:03:01 14:30:00', '2024-03-01T13:30:00.000Z'],
  ['dmy', '2024-03-01 24:00', '2024-03-01T23:00:00.000Z'],
  ['dmy', '2024-03-01 10:00:00.123456+05:30', '2024-03-01T04:30:00.123Z'],
  ['dmy', '2024-03-01 10:00:00 -0800', '2024-03-01T18:00:00.000Z'],
  ['dmy', '20240301T101500Z', '2024-03-01T10:15:00.000Z'],
  ['dmy', '2024/03/01 3:04:05 PM EST', '2024-03-01T20:04:05.000Z'],
  ['dmy', 'Fri, 01 Mar 2024 10:00:00 GMT', '2024-03-01T10:00:00.000Z'],
  ['dmy', 'Fri Mar 01 10:00:00 +0000 2024', '2024-03-01T10:00:00.000Z'],
  ['dmy', 'Fri Mar 01 2024 10:00:00 GMT+0200 (Eastern European Time)', '2024-03-01T08:00:00.000Z'],
  ['dmy', '0050-03-01T10:00Z', '0050-03-01T10:00:00.000Z'],
])('in %s order, %s is %s', (order, text, stored) =>
  expect(readDate(text, oneHourAhead(order))).toBe(stored),
);

it.each([
  '2023-02-29',
  '2024-06-31',
  '2024-13-01',
  '0000-01-01',
  '25/03/2024',
  '010/09/2024',
  '3/4',
  '3/4/202',
  '3/4-2024',
  '2024',
  'Mar 24',
  '1 jui 2024',
  'about 3/4/2024',
  '3/4/2024 x',
  '2024-03-01 25:00',
  '2024-03-01 13:00 PM',
  '2024-03-01 10:60',
  '2024-03-01 10:005',
  '10:30',
  '9999-12-31T23:00-05:00',
])('%s is no date, month first', (text) => expect(readDate(text, oneHourAhead('mdy'))).toBeUndefined());

it.each(['en-US', 'en-GB', 'de-DE', 'nl-NL', 'sv-SE', 'hu-HU', 'hr-HR', 'bg-BG', 'ja-JP', 'ko-KR', 'ar-EG'])(
  'reads the short dates of %s',
  (locale) => {
    const { format } = new Intl.DateTimeFormat(locale, { dateStyle: 'short', timeZone: 'UTC' });
    const notation = notationOfLocale(locale);
    const days = fc.date({ min: new Date('1950-01-01'), max: new Date('2049-12-31'), noInvalidDate: true });
    fc.assert(
      fc.property(days, (day) => readDate(format(day), notation) === day.toISOString().slice(0, 10)),
      { seed: 1 },
    );
  },
);
