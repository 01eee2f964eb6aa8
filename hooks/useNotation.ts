import { notationOfLocale, type Notation } from '@rowlark/core';
import memoizeOne from 'memoize-one';
import { useLocale } from '../context/locale';

const notationOf = memoizeOne(notationOfLocale);

/** How this device writes numbers and short dates. */
export function useNotation(): Notation {
  return notationOf(useLocale());
}
