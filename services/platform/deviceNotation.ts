import { notationOfLocale, type Notation } from '@rowlark/core';
import { getLocales } from 'expo-localization';
import memoizeOne from 'memoize-one';
import { Platform } from 'react-native';

/** On iOS the keypad's decimal key follows the region and the number format, which Intl's locale may not show. */
export const deviceNotation = memoizeOne((locale: string): Notation => {
  const notation = notationOfLocale(locale);
  if (Platform.OS !== 'ios') return notation;
  return { ...notation, decimalMark: getLocales()[0].decimalSeparator === ',' ? ',' : '.' };
});
