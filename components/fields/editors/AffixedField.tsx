import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { TextField, type TextFieldProps } from '../../ui';

interface Props extends TextFieldProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text field with signs and buttons inside its outline. Paper's own have room for only one on each side. */
export function AffixedField({ leading, trailing, ...field }: Props): ReactNode {
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      {...field}
      render={(input) => (
        <View style={styles.line}>
          {leading ? <View style={styles.leading}>{leading}</View> : null}
          <TextInput {...input} style={[input.style, styles.input, leading ? styles.led : null]} />
          {trailing}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  leading: { paddingLeft: 14 },
  input: { flexBasis: 0, flexShrink: 1, width: 0, paddingRight: 4 },
  led: { paddingLeft: 6 },
});
