import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance as NativeAppearance, Platform, useColorScheme } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '../theme';
import { useRequiredContext } from './requiredContext';
import { useServices } from './services';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

const CHOICE_KEY = 'rowlark.theme';

export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Appearance {
  choice: ThemeChoice;
  choose(choice: ThemeChoice): void;
  scheme: Scheme;
}

const AppearanceContext = createContext<Appearance | undefined>(undefined);

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { preferences } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [choice, setChoice] = useState(
    () => THEME_CHOICES.find((known) => known === preferences.get(CHOICE_KEY)) ?? 'system',
  );
  const scheme = choice === 'system' ? systemScheme : choice;
  useEffect(() => {
    // Scroll bars, the keyboard, the pickers and the share sheet are the system's to draw.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else NativeAppearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice, scheme]);
  const appearance = useMemo<Appearance>(
    () => ({
      choice,
      scheme,
      choose(chosen) {
        preferences.set(CHOICE_KEY, chosen);
        setChoice(chosen);
      },
    }),
    [choice, preferences, scheme],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** For a surface that is dark whatever the theme, such as a picture viewer. */
export function DarkAppearance({ children }: PropsWithChildren): ReactNode {
  return <AppearanceContext value={{ ...useAppearance(), scheme: 'dark' }}>{children}</AppearanceContext>;
}

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance().scheme];
}
