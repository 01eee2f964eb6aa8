import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaThumbnail } from '../../../components/media';
import { Text } from '../../../components/ui';
import type { Tone } from '../../../theme';
import type { ShownValue } from '../naming';

export function ValueView({
  value,
  label,
  tone,
}: {
  value: ShownValue;
  label: string;
  tone?: Tone;
}): ReactNode {
  if (value.media) return <MediaThumbnail {...value.media} label={label} />;
  return (
    <Text selectable tone={tone} style={styles.text}>
      {value.text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
