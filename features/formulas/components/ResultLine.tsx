import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../components/ui';
import type { Tone } from '../../../theme';

export interface ResultLineProps {
  title: string;
  text: string;
  /** For a text that is no result, but says why there is none. */
  tone?: Tone;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A text that has no room beside its title goes below it. */
export function ResultLine({ title, text, tone, leading, style }: ResultLineProps): ReactNode {
  return (
    <View accessible role="listitem" aria-label={`${title}: ${text}`} style={[styles.line, style]}>
      <View style={styles.heading}>
        {leading}
        <Text numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant={tone ? 'caption' : 'strong'} tone={tone} isNumeric style={styles.result}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 2 },
  heading: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  result: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
});
