import type { ReactNode, Ref } from 'react';
import { Platform, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { usePalette } from '../../context/appearance';
import { themedStyles } from '../../hooks/themedStyles';
import { CORNERS } from '../../theme';
import { Field, type FieldProps } from './Field';
import { memoWithHandlers } from './memoWithHandlers';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, keyof FieldProps | 'ref'> {
  ref?: Ref<NativeInput>;
  /** Outlines it in red where its error is written elsewhere. */
  isInvalid?: boolean;
  /** Shows a long line whole, on as many lines as it takes. The return key still submits. */
  wraps?: boolean;
}

// A phone's field of several lines grows by itself and follows submitBehavior. A browser's needs these.
const IN_BROWSER = Platform.OS === 'web';
const WRAPPING = {
  multiline: true,
  dense: true,
  scrollEnabled: false,
  ...(IN_BROWSER && { blurOnSubmit: true }),
};
const GROWING: object = IN_BROWSER ? { fieldSizing: 'content' } : {};

export const TextField = memoWithHandlers(function TextField({
  label,
  hidesLabel,
  hint,
  error,
  isInvalid,
  wraps,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error} style={style}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={isInvalid || Boolean(error)}
        placeholderTextColor={palette.muted}
        outlineStyle={styles.outline}
        style={[styles.input, !wraps && (input.multiline ? styles.lines : styles.line)]}
        {...(wraps && WRAPPING)}
        {...(input as TextInputProps)}
        contentStyle={[
          styles.content,
          input.multiline && styles.paragraph,
          wraps && styles.wrapped,
          input.contentStyle,
        ]}
      />
    </Field>
  );
});

const useStyles = themedStyles((palette) => ({
  // Under 16 points, a phone's browser zooms in on focus.
  input: { backgroundColor: palette.card, fontSize: 16 },
  line: { height: 48 },
  lines: { minHeight: 120 },
  outline: { borderRadius: CORNERS.input },
  content: { minWidth: 0 },
  wrapped: { ...GROWING, paddingTop: 14, paddingBottom: 14 },
  paragraph: { minHeight: 120, paddingTop: 12, paddingBottom: 12 },
}));
