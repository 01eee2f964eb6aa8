import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { FONTS, PALETTES, type Scheme } from '../../theme';

function inInter(fonts: MD3Theme['fonts']): MD3Theme['fonts'] {
  const entries = Object.entries(fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily: font.fontWeight === '400' ? FONTS.regular : FONTS.semibold,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  ]);
  return Object.fromEntries(entries) as MD3Theme['fonts'];
}

/** Sets every one of Paper's colours, so that none of its stock purple can show. */
function paperThemeFor(scheme: Scheme): MD3Theme {
  const palette = PALETTES[scheme];
  const inverse = PALETTES[scheme === 'dark' ? 'light' : 'dark'];
  const { card, primary, onPrimary, primaryTint, onPrimaryTint } = palette;
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: inInter(DefaultTheme.fonts),
    colors: {
      primary,
      onPrimary,
      primaryContainer: primaryTint,
      onPrimaryContainer: onPrimaryTint,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryTint,
      onSecondaryContainer: onPrimaryTint,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryTint,
      onTertiaryContainer: onPrimaryTint,
      error: palette.error,
      onError: onPrimary,
      errorContainer: palette.errorTint,
      onErrorContainer: palette.error,
      background: palette.ground,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.tonal,
      onSurfaceVariant: palette.secondary,
      surfaceDisabled: palette.tonal,
      onSurfaceDisabled: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      inverseSurface: inverse.card,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      shadow: DefaultTheme.colors.shadow,
      scrim: DefaultTheme.colors.scrim,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const PAPER_THEMES: Record<Scheme, MD3Theme> = {
  light: paperThemeFor('light'),
  dark: paperThemeFor('dark'),
};
