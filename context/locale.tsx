import { renewDeviceZone } from '@rowlark/core';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../services/i18n';
import { watchZone } from '../services/platform/deviceStatus';
import { deviceFirstWeekday } from '../services/platform/firstWeekday';
import { useRequiredContext } from './requiredContext';

export interface Region {
  locale: string;
  zone: string;
  /** Sunday is 0. */
  firstWeekday: number;
}

const RegionContext = createContext<Region | undefined>(undefined);

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const [locale] = useState(() => new Intl.DateTimeFormat().resolvedOptions().locale);
  const [i18n] = useState(() => createI18n(locale));
  const [firstWeekday] = useState(deviceFirstWeekday);
  const [zone, setZone] = useState(renewDeviceZone);
  useEffect(() => watchZone(setZone), []);
  const region = useMemo(() => ({ locale, zone, firstWeekday }), [locale, zone, firstWeekday]);
  return (
    <RegionContext value={region}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </RegionContext>
  );
}

/** It changes identity with the device's time zone. What keeps local times between renders depends on it. */
export function useRegion(): Region {
  return useRequiredContext(RegionContext);
}

/**
 * The device's locale, which decides how numbers and dates are read, written and sorted. The caller renders again in a
 * new time zone.
 */
export function useLocale(): string {
  return useRegion().locale;
}
