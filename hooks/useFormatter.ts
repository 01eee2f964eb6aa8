import { useLocale } from '../context/locale';
import { formatterFor, type Formatter } from '../services/views';

export function useFormatter(): Formatter {
  return formatterFor(useLocale());
}
