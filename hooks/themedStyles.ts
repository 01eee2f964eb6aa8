import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/appearance';
import { PALETTES, type Palette, type Scheme } from '../theme';

/** Makes a hook that returns the styles for the current scheme. Each scheme's are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const { scheme } = useAppearance();
    return stylesFor(scheme);
  };

  function stylesFor(scheme: Scheme): T {
    return (built[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  }
}
