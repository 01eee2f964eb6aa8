import { memoize } from '@rowlark/core';
import Color from 'color';
import type { TextStyle, ViewStyle } from 'react-native';

const light = {
  ground: '#F7F8FC',
  card: '#FFFFFF',
  tonal: '#E8EDF5',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#5B6B82',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryTint: '#DBEAFE',
  onPrimaryTint: '#1E3A8A',
  outline: '#D6DEEA',
  hairline: '#E3E8F2',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#A16207',
  warningTint: '#FFFBEB',
  error: '#DC2626',
  errorTint: '#FFF7F7',
  star: '#D97706',
  backdrop: 'rgba(15, 23, 42, 0.4)',
};

export type Palette = typeof light;
export type Tone = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ground: '#0F172A',
  card: '#192134',
  tonal: '#2A3650',
  text: '#FFFFFF',
  secondary: '#B9C5D8',
  muted: '#97A5BC',
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  primaryTint: '#1C3367',
  onPrimaryTint: '#BFDBFE',
  outline: '#3A4965',
  hairline: '#2A3650',
  success: '#34D399',
  successTint: '#10302F',
  warning: '#FBBF24',
  warningTint: '#302A1E',
  error: '#F87171',
  errorTint: '#341C2A',
  star: '#FBBF24',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

/** A phone picks a custom font's weight by its family, not by `fontWeight`. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: FONTS.heavy, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** How far a phone's text size may enlarge the labels that have to stay on one line. All other text grows freely. */
export const TEXT_GROWTH = { bar: 1.2, button: 1.4 } as const;

export const CORNERS = { input: 8, row: 12, card: 16, sheet: 28, pill: 999 } as const;

export const SIZES = {
  margin: 16,
  /** The least that a thumb can hit. */
  target: 44,
  /** Forms stay this narrow on a tablet or desktop. */
  readableWidth: 680,
} as const;

export const MOTION_MS = { quick: 180, slow: 320 } as const;

export function cardSurface(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: CORNERS.card,
  };
}

/** The colours that users choose for slots and classes, and that charts give to series. `light` is what is stored. */
export const ACCENTS = {
  blue: { light: light.primary, dark: dark.primary },
  amber: { light: '#B45309', dark: dark.warning },
  green: { light: light.success, dark: dark.success },
  red: { light: light.error, dark: dark.error },
  violet: { light: '#7C3AED', dark: '#A78BFA' },
  teal: { light: '#0E7490', dark: '#22D3EE' },
  pink: { light: '#BE185D', dark: '#F472B6' },
  olive: { light: '#4D7C0F', dark: '#A3E635' },
  ink: { light: light.text, dark: dark.text },
  slate: { light: light.secondary, dark: dark.secondary },
  grey: { light: light.muted, dark: dark.muted },
} satisfies Record<string, Record<Scheme, string>>;

/** A stored colour as it is shown in a scheme. One set through the API is shifted until it is readable. */
export function accentIn(scheme: Scheme, stored: string): string {
  const known = Object.values(ACCENTS).find((accent) => accent.light === stored.toUpperCase());
  if (known) return known[scheme];
  const { card, text } = PALETTES[scheme];
  let color = Color(stored);
  while (color.contrast(Color(card)) < 5) color = color.mix(Color(text), 0.1);
  return color.hex();
}

/** What choices and tags without a colour of their own take in turn. */
export const OPTION_ACCENTS = ['blue', 'green', 'amber', 'violet', 'teal', 'pink', 'olive', 'red'] as const;

type Tint = Record<'fill' | 'edge' | 'ink', string>;

const tintsOf = memoize((scheme: Scheme) =>
  memoize((stored: string): Tint => {
    const { card, text } = PALETTES[scheme];
    const accent = Color(accentIn(scheme, stored));
    const fill = Color(card).mix(accent, 0.15);
    let ink = accent;
    while (ink.contrast(fill) < 5) ink = ink.mix(Color(text), 0.1);
    return { fill: fill.hex(), edge: fill.mix(accent, 0.35).hex(), ink: ink.hex() };
  }),
);

/** A pill in a stored colour, with text that can be read on it. */
export function tintIn(scheme: Scheme, stored: string): Tint {
  return tintsOf(scheme)(stored);
}
