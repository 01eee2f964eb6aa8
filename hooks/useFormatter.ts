import { useRegion } from '../context/locale';
import { formatterFor, type Formatter } from '../services/views';

export function useFormatter(): Formatter {
  const { locale, firstWeekday } = useRegion();
  return formatterFor(locale, firstWeekday);
}
