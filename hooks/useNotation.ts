import type { Notation } from '@rowlark/core';
import { useLocale } from '../context/locale';
import { deviceNotation } from '../services/platform/deviceNotation';

/** How this device writes numbers and short dates. */
export function useNotation(): Notation {
  return deviceNotation(useLocale());
}
