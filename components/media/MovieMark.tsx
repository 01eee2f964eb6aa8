import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { writeMovieLength } from '../../services/media/movieFrame';
import { CORNERS, PALETTES } from '../../theme';
import { Icon, Text } from '../ui';

const { text: INK, backdrop: SHADE } = PALETTES.dark;

/** The play sign and the length, over a movie's frame. */
export function MovieMark({ seconds, isSmall }: { seconds: number; isSmall?: boolean }): ReactNode {
  const length = seconds > 0 ? writeMovieLength(seconds) : undefined;
  return (
    <View style={[styles.mark, isSmall ? styles.strip : styles.pill]}>
      {isSmall && length ? null : <Icon name="play" size={isSmall ? 14 : 22} color={INK} />}
      {length ? (
        <Text
          variant={isSmall ? 'small' : 'strong'}
          isNumeric
          allowFontScaling={!isSmall}
          numberOfLines={1}
          style={styles.length}
        >
          {length}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', backgroundColor: SHADE },
  pill: { gap: 6, paddingHorizontal: 16, paddingVertical: 12, borderRadius: CORNERS.pill },
  strip: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  length: { color: INK },
});
