import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance as NativeAppearance, Platform, useColorScheme } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '../theme';
import { usePreference } from './preference';
import { useRequiredContext } from './requiredContext';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Appearance {
  choice: ThemeChoice;
  choose(choice: ThemeChoice): void;
  scheme: Scheme;
}

const AppearanceContext = createContext<Appearance | undefined>(undefined);

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [choice, choose] = usePreference('rowlark.theme', THEME_CHOICES);
  const scheme = choice === 'system' ? systemScheme : choice;
  useEffect(() => {
    // Scroll bars, the keyboard, the pickers and the share sheet are the system's to draw.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else NativeAppearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice, scheme]);
  const appearance = useMemo<Appearance>(() => ({ choice, scheme, choose }), [choice, choose, scheme]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** For a surface that does not follow the chosen theme, such as the dark picture viewer. */
export function FixedAppearance({ scheme, children }: PropsWithChildren<{ scheme: Scheme }>): ReactNode {
  const appearance = useMemo<Appearance>(
    () => ({ scheme, choice: scheme, choose: () => undefined }),
    [scheme],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance().scheme];
}
