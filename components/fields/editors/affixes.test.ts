import { formatterFor } from '../../../services/views';
import { affixesOf } from './affixes';

test.each([
  ['en-US', { kind: 'money', currency: 'USD' }, '$', ''],
  ['de-DE', { kind: 'money', currency: 'EUR' }, '', '€'],
  ['en-US', { kind: 'money', currency: 'JPY' }, '¥', ''],
  ['da-DK', { kind: 'money', currency: 'DKK' }, '', 'kr.'],
  ['ar-EG', { kind: 'money', currency: 'EUR' }, '', '€'],
  ['tr-TR', { kind: 'percent' }, '%', ''],
  ['en-US', { kind: 'unit', unit: 'L/100 km' }, '', 'L/100 km'],
  ['en-US', null, '', ''],
] as const)(
  'in %s, a field for %j has "%s" before its number and "%s" after it',
  (locale, format, prefix, suffix) => {
    expect(affixesOf({ type: 'double', format }, formatterFor(locale))).toEqual({ prefix, suffix });
  },
);
