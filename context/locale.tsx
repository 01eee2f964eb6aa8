import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../services/i18n';
import { useRequiredContext } from './requiredContext';

const LocaleContext = createContext<string | undefined>(undefined);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const [locale] = useState(() => new Intl.DateTimeFormat().resolvedOptions().locale);
  const [i18n] = useState(() => createI18n(locale));
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

/** The device's locale, which decides how numbers and dates are read, written and sorted. */
export function useLocale(): string {
  return useRequiredContext(LocaleContext);
}
