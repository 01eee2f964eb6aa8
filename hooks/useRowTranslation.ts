import type { TFunction } from 'i18next';
import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

/**
 * `useTranslation` for what is drawn once for each row or cell. That one copies the whole i18next instance for each
 * caller and listens for a change of language, which the app never makes.
 */
export function useRowTranslation(): { t: TFunction } {
  return useContext(I18nContext).i18n;
}
