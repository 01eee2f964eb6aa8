import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputIconProps } from 'react-native-paper';
import { SIZES } from '../../theme';

/** A button at the end of a text field. It is no component, because Paper knows the button by its element's type. */
export function fieldButton(props: TextInputIconProps): ReactNode {
  return <TextInput.Icon forceTextInputFocus={false} style={styles.target} {...props} />;
}

const styles = StyleSheet.create({ target: { width: SIZES.target, height: SIZES.target, margin: 0 } });
