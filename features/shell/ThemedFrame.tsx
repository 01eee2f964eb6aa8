import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { useAppearance } from '../../context/appearance';
import { tintBrowser } from '../../services/platform/homeScreen';
import { PALETTES } from '../../theme';
import { PAPER_THEMES } from './paperTheme';

// Paper's own icons would be announced as pictures without a name.
const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons
      aria-hidden
      name={name as keyof typeof MaterialCommunityIcons.glyphMap}
      color={color}
      size={size}
    />
  ),
};

/** Gives the libraries that draw, and the system's own bars, the current scheme. */
export function ThemedFrame({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useAppearance();
  const background = PALETTES[scheme].ground;
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [background, scheme]);

  useEffect(() => void setBackgroundColorAsync(background), [background]);
  useEffect(() => tintBrowser(PALETTES[scheme].card), [scheme]);

  return (
    <GestureHandlerRootView>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <KeyboardProvider preload={false}>
        <PaperProvider theme={PAPER_THEMES[scheme]} settings={PAPER_SETTINGS}>
          <ActionSheetProvider>
            <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
          </ActionSheetProvider>
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
