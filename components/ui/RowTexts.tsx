import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../theme';
import { Text } from './Text';

interface Props {
  title: string;
  note?: string;
  tone?: Tone;
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function RowTexts({ title, note, tone, style, ...limits }: Props): ReactNode {
  return (
    <View style={style}>
      <Text variant="strong" tone={tone} {...limits}>
        {title}
      </Text>
      {note ? (
        <Text variant="caption" tone="muted" {...limits}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
