import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../context/locale';
import type { Language } from '../../services/charts';

export function useLanguage(): Language {
  const { t } = useTranslation();
  const locale = useLocale();
  return useMemo(() => ({ t, locale }), [t, locale]);
}
