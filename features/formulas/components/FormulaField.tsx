import type { Span } from '@rowlark/core';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../../../components/ui';
import { usePalette } from '../../../context/appearance';
import { themedStyles } from '../../../hooks/themedStyles';
import { CORNERS, FONTS } from '../../../theme';

interface Props extends TextInputProps {
  value: string;
  /** Where the mistake is. */
  marked: Span | undefined;
  ref: Ref<TextInput>;
}

/**
 * A browser's field cannot colour a part of its text. So the same text lies unseen under the field, carries the mark,
 * and makes the field as tall as it needs to be.
 */
export function FormulaField({ value, marked, ...input }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const { start, end } = marked ?? { start: 0, end: 0 };
  return (
    <View style={[styles.box, isFocused && styles.focused, marked && styles.invalid]}>
      <View aria-hidden>
        <Text textBreakStrategy="simple" style={[styles.text, styles.unseen]}>
          {value.slice(0, start)}
          {marked ? (
            <Text testID="formula-mistake" style={[styles.letters, styles.unseen, styles.mark]}>
              {value.slice(start, end) || '\u00a0\u00a0'}
            </Text>
          ) : null}
          {`${value ? value.slice(end) : (input.placeholder ?? '')}\u200b`}
        </Text>
      </View>
      <TextInput
        {...input}
        value={value}
        multiline
        scrollEnabled={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        placeholderTextColor={palette.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => {
  // Under 16 points, a phone's browser zooms in on focus.
  const letters = { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 };
  return {
    box: {
      borderWidth: 1,
      borderRadius: CORNERS.input,
      borderColor: palette.outline,
      backgroundColor: palette.card,
    },
    focused: {
      borderColor: palette.primary,
      outlineColor: palette.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: palette.error, outlineColor: palette.error },
    letters,
    text: { ...letters, minHeight: 72, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 12 },
    unseen: { color: 'transparent' },
    mark: { backgroundColor: `${palette.error}40` },
    input: {
      color: palette.text,
      textAlignVertical: 'top',
      outlineStyle: 'solid',
      outlineWidth: 0,
      overflow: 'hidden',
    },
  };
});
